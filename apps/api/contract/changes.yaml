paths:
  /changes:
    get:
      operationId: listChanges
      summary: List changes, newest first
      tags: [Changes, Users, Departments]
      x-roles: [everyRole]
      parameters:
        - $ref: "#/components/parameters/Limit"
        - $ref: "#/components/parameters/Cursor"
        - $ref: "#/components/parameters/UpdatedSince"
        - $ref: "#/components/parameters/Query"
        - { name: state, in: query, schema: { $ref: "#/components/schemas/ChangeState" } }
        - { name: type, in: query, schema: { $ref: "#/components/schemas/ChangeType" } }
        - name: productRef
          in: query
          description: Matches the whole value, ignoring case.
          schema: { $ref: "#/components/schemas/ShortText" }
        - { name: departmentId, in: query, schema: { type: string, format: uuid } }
        - name: mine
          in: query
          description: Keeps the changes that the caller created.
          schema: { type: boolean }
      responses:
        "200":
          description: One page of changes.
          content:
            application/json:
              schema: { $ref: "#/components/schemas/ChangePage" }
    post:
      operationId: createChange
      summary: Create a draft change
      tags: [Changes]
      x-roles: [everyRole]
      requestBody:
        required: true
        content:
          application/json:
            schema: { $ref: "#/components/schemas/ChangeInput" }
      responses:
        "201":
          description: The new change.
          content: &change
            application/json:
              schema: { $ref: "#/components/schemas/Change" }
        "200":
          description: The change that already has this id.
          content: *change
  /changes/{id}:
    get:
      operationId: getChange
      summary: Read a change with its checklist
      tags: [Changes, Users, Departments]
      x-roles: [everyRole]
      parameters:
        - $ref: "#/components/parameters/Id"
      responses:
        "200":
          description: The change.
          content: *change
    patch:
      operationId: updateChange
      summary: Edit a draft, or record the change point and product status of an approved change
      tags: [Changes]
      x-roles: [everyRole]
      parameters:
        - $ref: "#/components/parameters/Id"
      requestBody:
        required: true
        content:
          application/json:
            schema: { $ref: "#/components/schemas/ChangePatch" }
      responses:
        "200":
          description: The updated change.
          content: *change
  /changes/{id}/transitions:
    post:
      operationId: transitionChange
      summary: Submit, approve, reject, implement, close or revise a change
      tags: [Changes]
      x-roles: [everyRole]
      parameters:
        - $ref: "#/components/parameters/Id"
      requestBody:
        required: true
        content:
          application/json:
            schema: { $ref: "#/components/schemas/ChangeTransition" }
      responses:
        "200":
          description: The change in its new state.
          content: *change
  /changes/{id}/checklist/{itemId}:
    patch:
      operationId: tickChangeChecklistItem
      summary: Mark a related element as updated, or clear the mark
      tags: [Changes]
      x-roles: [everyRole]
      parameters:
        - $ref: "#/components/parameters/Id"
        - { name: itemId, in: path, required: true, schema: { type: string, format: uuid } }
      requestBody:
        required: true
        content:
          application/json:
            schema: { $ref: "#/components/schemas/ChangeChecklistItemPatch" }
      responses:
        "200":
          description: The change, with its version unchanged.
          content: *change
components:
  schemas:
    ChangeType: { type: string, enum: [product, process, material, document] }
    ChangeState:
      type: string
      enum: [draft, under_review, approved, implemented, closed, rejected]
    ChangeAction:
      type: string
      enum:
        - edit
        - record_change_point
        - tick_checklist
        - submit
        - approve
        - reject
        - implement
        - close
        - revise
    ChangeChecklistTitles:
      type: array
      description: The related elements to update, in order. Replaces the whole checklist.
      maxItems: 50
      items: { $ref: "#/components/schemas/Title" }
    ChangeSummary:
      type: object
      required:
        - id
        - number
        - title
        - type
        - productRef
        - element
        - state
        - departmentId
        - departmentName
        - createdBy
        - author
        - isYourTurn
        - allowedActions
        - version
        - createdAt
        - updatedAt
      properties:
        id: { type: string, format: uuid }
        number: { type: integer, description: Shown as CH-14. }
        title: { type: string }
        type: { $ref: "#/components/schemas/ChangeType" }
        productRef: { type: string }
        element: { type: string }
        state: { $ref: "#/components/schemas/ChangeState" }
        departmentId: { type: string, format: uuid }
        departmentName: { type: string }
        effectiveDate: { type: string, format: date }
        createdBy: { type: string, format: uuid }
        author: { $ref: "#/components/schemas/UserSummary" }
        isYourTurn: { type: boolean }
        allowedActions: { type: array, items: { $ref: "#/components/schemas/ChangeAction" } }
        version: { type: integer }
        createdAt: { type: string, format: date-time }
        updatedAt: { type: string, format: date-time }
    ChangePage:
      type: object
      required: [items, underReviewCount]
      properties:
        items: { type: array, items: { $ref: "#/components/schemas/ChangeSummary" } }
        nextCursor: { type: string }
        underReviewCount:
          { type: integer, description: "In the organisation, whatever the filters." }
    Change:
      x-go-type: ChangeWithDetail
      allOf:
        - $ref: "#/components/schemas/ChangeSummary"
        - $ref: "#/components/schemas/ChangeDetail"
    ChangeDetail:
      type: object
      required:
        - description
        - firstLot
        - productStatus
        - checklist
        - waitingFor
      properties:
        description: { type: string }
        firstLot: { type: string }
        productStatus: { type: string }
        checklist: { type: array, items: { $ref: "#/components/schemas/ChangeChecklistItem" } }
        decision: { $ref: "#/components/schemas/ChangeDecision" }
        waitingFor:
          type: array
          description: Any one of them takes the next step. Empty when closed or nobody is active.
          items: { $ref: "#/components/schemas/UserSummary" }
        blockedReason:
          { type: string, description: Why the change cannot be decided or closed yet. }
    ChangeDecision:
      type: object
      description: The approval or rejection. A rejection stays until the change is submitted again.
      required: [isApproved, decidedBy, decidedAt]
      properties:
        isApproved: { type: boolean }
        decidedBy: { $ref: "#/components/schemas/UserSummary" }
        decidedAt: { type: string, format: date-time }
        comment: { type: string }
    ChangeChecklistItem:
      type: object
      required: [id, title, done]
      properties:
        id: { type: string, format: uuid }
        title: { type: string }
        done: { type: boolean }
        completedBy: { $ref: "#/components/schemas/UserSummary" }
        completedAt: { type: string, format: date-time }
    ChangeChecklistItemPatch:
      type: object
      required: [done]
      properties:
        done: { type: boolean }
    ChangeInput:
      type: object
      required: [title, type, productRef, element]
      properties:
        id: { type: string, format: uuid }
        title: { $ref: "#/components/schemas/Title" }
        type: { $ref: "#/components/schemas/ChangeType" }
        productRef: { $ref: "#/components/schemas/Title" }
        element: { $ref: "#/components/schemas/Title" }
        departmentId: { type: string, format: uuid }
        description: { $ref: "#/components/schemas/LongText" }
        effectiveDate: { type: string, format: date }
        firstLot: { $ref: "#/components/schemas/ShortText" }
        productStatus: { $ref: "#/components/schemas/ShortText" }
        checklistTitles: { $ref: "#/components/schemas/ChangeChecklistTitles" }
    ChangePatch:
      type: object
      description: After approval only effectiveDate, firstLot and productStatus are accepted.
      required: [version]
      properties:
        version: { $ref: "#/components/schemas/Version" }
        title: { $ref: "#/components/schemas/Title" }
        type: { $ref: "#/components/schemas/ChangeType" }
        productRef: { $ref: "#/components/schemas/Title" }
        element: { $ref: "#/components/schemas/Title" }
        departmentId: { type: string, format: uuid }
        description: { $ref: "#/components/schemas/LongText" }
        effectiveDate: { type: string, format: date, nullable: true }
        firstLot: { $ref: "#/components/schemas/ShortText" }
        productStatus: { $ref: "#/components/schemas/ShortText" }
        checklistTitles: { $ref: "#/components/schemas/ChangeChecklistTitles" }
    ChangeTransition:
      type: object
      required: [state, version]
      properties:
        state: { $ref: "#/components/schemas/ChangeState" }
        version: { $ref: "#/components/schemas/Version" }
        comment: { $ref: "#/components/schemas/LongText" }
