paths:
  /audit-entries:
    get:
      operationId: listAuditEntries
      summary: List the history of one resource, newest first
      tags:
        - AuditEntries
        - Users
        - Projects
        - Milestones
        - Nodes
        - Outputs
        - Files
        - Boards
        - Indicators
        - Changes
        - Topics
        - Materials
        - SalesOrders
        - Records
        - ControlCharts
        - Departments
        - Organisation
        - Invitations
        - PlanLines
        - BomLines
      x-roles: [everyRole]
      parameters:
        - name: refType
          in: query
          required: true
          schema: { $ref: "#/components/schemas/RefType" }
        - { name: refId, in: query, required: true, schema: { type: string, format: uuid } }
        - $ref: "#/components/parameters/Limit"
        - $ref: "#/components/parameters/Cursor"
      responses:
        "200":
          description: One page of audit entries.
          content:
            application/json:
              schema: { $ref: "#/components/schemas/AuditEntryPage" }
components:
  schemas:
    AuditEntry:
      type: object
      required: [id, action, actor, createdAt]
      properties:
        id: { type: string, format: uuid }
        action: { type: string, enum: [created, updated, deleted, added, removed] }
        actor: { $ref: "#/components/schemas/UserSummary" }
        field: { type: string }
        before: { type: string, description: An ID is replaced with the name that it refers to. }
        after: { type: string, description: An ID is replaced with the name that it refers to. }
        comment: { type: string }
        createdAt: { type: string, format: date-time }
    AuditEntryPage:
      type: object
      required: [items]
      properties:
        items: { type: array, items: { $ref: "#/components/schemas/AuditEntry" } }
        nextCursor: { type: string }
