paths:
  /quality-records:
    get:
      operationId: listQualityRecords
      summary: List quality records, newest first
      tags: &recordReadTags [Records, Outputs, Projects, Departments, Users, Materials]
      x-roles: [everyRole]
      parameters:
        - $ref: "#/components/parameters/Limit"
        - $ref: "#/components/parameters/Cursor"
        - $ref: "#/components/parameters/UpdatedSince"
        - $ref: "#/components/parameters/Query"
        - { name: outputId, in: query, schema: { type: string, format: uuid } }
        - { name: materialId, in: query, schema: { type: string, format: uuid } }
        - { name: departmentId, in: query, schema: { type: string, format: uuid } }
        - { name: lot, in: query, schema: { type: string, maxLength: 200 } }
        - { name: from, in: query, schema: { type: string, format: date } }
        - { name: to, in: query, schema: { type: string, format: date } }
        - name: verdict
          in: query
          schema: { $ref: "#/components/schemas/QualityRecordVerdict" }
        - { name: awaitingReview, in: query, schema: { type: boolean } }
        - { name: mine, in: query, schema: { type: boolean } }
      responses:
        "200":
          description: One page of records.
          content:
            application/json:
              schema: { $ref: "#/components/schemas/QualityRecordPage" }
    post:
      operationId: createQualityRecord
      summary: Enter a record on a template
      tags: [Records]
      x-roles: [everyRole]
      requestBody:
        required: true
        content:
          application/json:
            schema: { $ref: "#/components/schemas/QualityRecordInput" }
      responses:
        "201":
          description: The new record.
          content: &qualityRecord
            application/json:
              schema: { $ref: "#/components/schemas/QualityRecord" }
        "200":
          description: The record that already has this clientId.
          content: *qualityRecord
  /quality-records/{id}:
    get:
      operationId: getQualityRecord
      summary: Read a record with the fields of its version
      tags: *recordReadTags
      x-roles: [everyRole]
      parameters:
        - $ref: "#/components/parameters/Id"
      responses:
        "200":
          description: The record.
          content: *qualityRecord
  /quality-records/{id}/review:
    post:
      operationId: reviewQualityRecord
      summary: Decide the disposition of a record that awaits review
      tags: [Records]
      x-roles: [head, manager, admin]
      parameters:
        - $ref: "#/components/parameters/Id"
      requestBody:
        required: true
        content:
          application/json:
            schema: { $ref: "#/components/schemas/QualityRecordReviewInput" }
      responses:
        "200":
          description: The reviewed record.
          content: *qualityRecord
  /quality-records/{id}/void:
    post:
      operationId: voidQualityRecord
      summary: Void a record, which removes it from charts and counts
      tags: [Records]
      x-roles: [everyRole]
      parameters:
        - $ref: "#/components/parameters/Id"
      requestBody:
        required: true
        content:
          application/json:
            schema: { $ref: "#/components/schemas/QualityRecordVoidInput" }
      responses:
        "200":
          description: The voided record.
          content: *qualityRecord
components:
  schemas:
    QualityRecordVerdict: { type: string, enum: [in_spec, out_of_spec, voided] }
    QualityRecordDisposition: { type: string, enum: [use_as_is, rework, scrap, measurement_error] }
    QualityRecordAction: { type: string, enum: [review, void, reenter, attachFile, openTopic] }
    QualityRecordReadings:
      type: array
      maxItems: 10
      items: { $ref: "#/components/schemas/Decimal" }
    QualityRecordValue:
      x-go-type: json.RawMessage
      oneOf:
        - $ref: "#/components/schemas/Decimal"
        - $ref: "#/components/schemas/QualityRecordReadings"
        - $ref: "#/components/schemas/LongText"
        - type: boolean
    QualityRecordValues:
      type: object
      description: The value of each field by its key. A blank field has no key.
      maxProperties: 100
      additionalProperties: { $ref: "#/components/schemas/QualityRecordValue" }
    QualityRecordMaterial:
      type: object
      required: [id, code, name]
      properties:
        id: { type: string, format: uuid }
        code: { type: string }
        name: { type: string }
    QualityRecordReview:
      type: object
      required: [disposition, reviewer, reviewedAt]
      properties:
        disposition: { $ref: "#/components/schemas/QualityRecordDisposition" }
        comment: { type: string }
        reviewer: { $ref: "#/components/schemas/UserSummary" }
        reviewedAt: { type: string, format: date-time }
    QualityRecordVoiding:
      type: object
      required: [reason, voider, voidedAt]
      properties:
        reason: { type: string }
        voider: { $ref: "#/components/schemas/UserSummary" }
        voidedAt: { type: string, format: date-time }
    QualityRecordSummary:
      type: object
      required:
        - id
        - clientId
        - outputId
        - outputTitle
        - templateVersion
        - headline
        - outOfSpec
        - verdict
        - awaitingReview
        - isYourTurn
        - enteredBy
        - author
        - enteredAt
      properties:
        id: { type: string, format: uuid }
        clientId: { type: string, format: uuid }
        outputId: { type: string, format: uuid }
        outputTitle: { type: string }
        templateVersion: { type: integer }
        headline:
          type: string
          description: The first out-of-spec value, or else the first number, or else the first value, as "Bore diameter 12.08 mm".
        lot: { type: string }
        material: { $ref: "#/components/schemas/QualityRecordMaterial" }
        outOfSpec: { type: boolean }
        verdict: { $ref: "#/components/schemas/QualityRecordVerdict" }
        awaitingReview: { type: boolean }
        isYourTurn: { type: boolean, description: The record awaits the caller's review. }
        disposition: { $ref: "#/components/schemas/QualityRecordDisposition" }
        enteredBy: { type: string, format: uuid }
        author: { $ref: "#/components/schemas/UserSummary" }
        enteredAt: { type: string, format: date-time }
    QualityRecordPage:
      type: object
      required: [items]
      properties:
        items: { type: array, items: { $ref: "#/components/schemas/QualityRecordSummary" } }
        nextCursor: { type: string }
    QualityRecord:
      type: object
      required:
        - id
        - clientId
        - outputId
        - outputTitle
        - templateVersion
        - currentTemplateVersion
        - templateFields
        - departmentId
        - departmentName
        - values
        - headline
        - outOfSpec
        - outOfSpecKeys
        - failedCurrentFields
        - verdict
        - awaitingReview
        - isYourTurn
        - waitingFor
        - enteredBy
        - author
        - enteredAt
        - receivedAt
        - allowedActions
        - updatedAt
      properties:
        id: { type: string, format: uuid }
        clientId: { type: string, format: uuid }
        outputId: { type: string, format: uuid }
        outputTitle: { type: string }
        projectTitle: { type: string, description: Absent after the project was deleted. }
        templateVersion: { type: integer }
        currentTemplateVersion: { type: integer }
        templateFields:
          type: array
          description: The fields of templateVersion.
          items: { $ref: "#/components/schemas/TemplateField" }
        departmentId: { type: string, format: uuid }
        departmentName: { type: string }
        values: { $ref: "#/components/schemas/QualityRecordValues" }
        headline: { type: string }
        lot: { type: string }
        material: { $ref: "#/components/schemas/QualityRecordMaterial" }
        outOfSpec: { type: boolean }
        outOfSpecKeys: { type: array, items: { type: string } }
        failedCurrentFields:
          type: array
          description: For a record entered on a superseded version, the fields current on receipt whose limits it fails.
          items: { $ref: "#/components/schemas/TemplateField" }
        verdict: { $ref: "#/components/schemas/QualityRecordVerdict" }
        awaitingReview: { type: boolean }
        isYourTurn: { type: boolean, description: The record awaits the caller's review. }
        waitingFor:
          type: array
          description: Who is asked to review. Empty unless awaitingReview.
          items: { $ref: "#/components/schemas/UserSummary" }
        review: { $ref: "#/components/schemas/QualityRecordReview" }
        voiding: { $ref: "#/components/schemas/QualityRecordVoiding" }
        enteredBy: { type: string, format: uuid }
        author: { $ref: "#/components/schemas/UserSummary" }
        enteredAt: { type: string, format: date-time }
        receivedAt: { type: string, format: date-time }
        allowedActions: { type: array, items: { $ref: "#/components/schemas/QualityRecordAction" } }
        updatedAt: { type: string, format: date-time }
    QualityRecordInput:
      type: object
      required: [clientId, outputId, values]
      properties:
        clientId: { type: string, format: uuid }
        outputId: { type: string, format: uuid }
        templateVersion: { $ref: "#/components/schemas/Version" }
        values: { $ref: "#/components/schemas/QualityRecordValues" }
        lot: { $ref: "#/components/schemas/ShortText" }
        materialId: { type: string, format: uuid }
        enteredAt: { type: string, format: date-time }
    QualityRecordReviewInput:
      type: object
      required: [disposition]
      properties:
        disposition: { $ref: "#/components/schemas/QualityRecordDisposition" }
        comment: { $ref: "#/components/schemas/LongText" }
    QualityRecordVoidInput:
      type: object
      required: [reason]
      properties:
        reason: { type: string, minLength: 1, maxLength: 10000, pattern: "\\S" }
