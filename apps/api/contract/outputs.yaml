paths:
  /outputs:
    get:
      operationId: listOutputs
      summary: List the outputs of every project by title
      tags: &outputReadTags [Outputs, Files, Projects, Departments, Users]
      x-roles: [everyRole]
      parameters:
        - $ref: "#/components/parameters/Limit"
        - $ref: "#/components/parameters/Cursor"
        - $ref: "#/components/parameters/UpdatedSince"
        - $ref: "#/components/parameters/Query"
        - &kindFilter { name: kind, in: query, schema: { $ref: "#/components/schemas/OutputKind" } }
        - name: templatesOnly
          in: query
          description: Keeps the outputs that have fields.
          schema: { type: boolean }
        - name: archived
          in: query
          description: Lists the archived outputs instead of the others.
          schema: { type: boolean }
      responses:
        "200":
          description: One page of outputs.
          content: &outputPage
            application/json:
              schema: { $ref: "#/components/schemas/OutputPage" }
  /projects/{id}/outputs:
    get:
      operationId: listProjectOutputs
      summary: List a project's outputs by title, archived ones included
      tags: *outputReadTags
      x-roles: [everyRole]
      parameters:
        - $ref: "#/components/parameters/Id"
        - $ref: "#/components/parameters/Limit"
        - $ref: "#/components/parameters/Cursor"
        - $ref: "#/components/parameters/UpdatedSince"
        - $ref: "#/components/parameters/Query"
        - *kindFilter
      responses:
        "200":
          description: One page of outputs.
          content: *outputPage
    post:
      operationId: createOutput
      summary: Add an output to a project
      tags: [Outputs]
      x-roles: [lead, head, manager, admin]
      parameters:
        - $ref: "#/components/parameters/Id"
      requestBody:
        required: true
        content:
          application/json:
            schema: { $ref: "#/components/schemas/OutputInput" }
      responses:
        "201":
          description: The new output.
          content: &output
            application/json:
              schema: { $ref: "#/components/schemas/Output" }
        "200":
          description: The output that already has this id.
          content: *output
  /outputs/{id}:
    get:
      operationId: getOutput
      summary: Read an output with its current fields
      tags: *outputReadTags
      x-roles: [everyRole]
      parameters:
        - $ref: "#/components/parameters/Id"
      responses:
        "200":
          description: The output.
          content: *output
    patch:
      operationId: updateOutput
      summary: Edit, archive or restore an output
      tags: [Outputs]
      x-roles: [lead, head, manager, admin]
      parameters:
        - $ref: "#/components/parameters/Id"
      requestBody:
        required: true
        content:
          application/json:
            schema: { $ref: "#/components/schemas/OutputPatch" }
      responses:
        "200":
          description: The updated output.
          content: *output
  /outputs/{id}/versions/{number}:
    get:
      operationId: getTemplateVersion
      summary: Read the fields of one version, also after the project was deleted
      tags: [Outputs]
      x-roles: [everyRole]
      parameters:
        - $ref: "#/components/parameters/Id"
        - name: number
          in: path
          required: true
          schema: { $ref: "#/components/schemas/Version" }
      responses:
        "200":
          description: The version.
          content:
            application/json:
              schema: { $ref: "#/components/schemas/TemplateVersion" }
components:
  schemas:
    OutputKind: { type: string, enum: [standard, document, dataflow] }
    OutputAction: { type: string, enum: [edit, archive, restore, attachFile, enterRecord] }
    TemplateFieldType: { type: string, enum: [number, text, bool] }
    TemplateField:
      type: object
      required: [key, label, type, required]
      properties:
        key: { type: string }
        label: { type: string }
        type: { $ref: "#/components/schemas/TemplateFieldType" }
        required: { type: boolean }
        unit: { type: string }
        min: { type: number, description: Inclusive. }
        max: { type: number, description: Inclusive. }
        expectedAnswer: { type: boolean, description: The other answer is out of spec. }
        subgroupSize: { type: integer, description: The value is an array of this many readings. }
    TemplateFieldInput:
      type: object
      required: [label, type]
      properties:
        key:
          type: string
          maxLength: 64
          pattern: "^[A-Za-z0-9_-]+$"
          description: Omit it for a new field; the server then derives an unused key from the label.
        label: { $ref: "#/components/schemas/Title" }
        type: { $ref: "#/components/schemas/TemplateFieldType" }
        required: { type: boolean }
        unit: { type: string, maxLength: 20 }
        min: { $ref: "#/components/schemas/Decimal" }
        max: { $ref: "#/components/schemas/Decimal" }
        expectedAnswer: { type: boolean }
        subgroupSize: { type: integer, minimum: 2, maximum: 10 }
    TemplateVersion:
      type: object
      required: [outputId, number, templateFields, createdAt]
      properties:
        outputId: { type: string, format: uuid }
        number: { type: integer }
        templateFields: { type: array, items: { $ref: "#/components/schemas/TemplateField" } }
        createdAt: { type: string, format: date-time }
    Output:
      type: object
      required:
        - id
        - projectId
        - projectTitle
        - kind
        - title
        - templateVersion
        - templateFields
        - reviewDepartmentId
        - reviewDepartmentName
        - reviewers
        - fileCount
        - archived
        - allowedActions
        - version
        - updatedAt
      properties:
        id: { type: string, format: uuid }
        projectId: { type: string, format: uuid }
        projectTitle: { type: string }
        kind: { $ref: "#/components/schemas/OutputKind" }
        title: { type: string }
        templateVersion: { type: integer }
        templateFields:
          type: array
          description: Empty unless the output is a record template.
          items: { $ref: "#/components/schemas/TemplateField" }
        reviewDepartmentId: { type: string, format: uuid }
        reviewDepartmentName: { type: string }
        reviewers:
          type: array
          description: Who is asked to review an out-of-spec record.
          items: { $ref: "#/components/schemas/UserSummary" }
        fileId: { type: string, format: uuid, description: The newest file. }
        fileName: { type: string }
        fileCount: { type: integer }
        archived: { type: boolean }
        allowedActions: { type: array, items: { $ref: "#/components/schemas/OutputAction" } }
        version: { type: integer }
        updatedAt: { type: string, format: date-time }
    OutputPage:
      type: object
      required: [items]
      properties:
        items: { type: array, items: { $ref: "#/components/schemas/Output" } }
        nextCursor: { type: string }
    OutputInput:
      type: object
      required: [kind, title]
      properties:
        id: { type: string, format: uuid }
        kind: { $ref: "#/components/schemas/OutputKind" }
        title: { $ref: "#/components/schemas/Title" }
        reviewDepartmentId:
          { type: string, format: uuid, description: Defaults to the project's department. }
        templateFields:
          type: array
          maxItems: 100
          items: { $ref: "#/components/schemas/TemplateFieldInput" }
    OutputPatch:
      type: object
      required: [version]
      properties:
        version: { $ref: "#/components/schemas/Version" }
        kind: { $ref: "#/components/schemas/OutputKind" }
        title: { $ref: "#/components/schemas/Title" }
        reviewDepartmentId: { type: string, format: uuid }
        archived: { type: boolean }
        templateFields:
          type: array
          description: Replaces every field. A difference creates the next template version.
          maxItems: 100
          items: { $ref: "#/components/schemas/TemplateFieldInput" }
