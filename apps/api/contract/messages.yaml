paths:
  /messages:
    get:
      operationId: listMessages
      summary: List the caller's messages, newest first
      tags: [Messages, Projects, Nodes, Outputs]
      x-roles: [everyRole]
      parameters:
        - $ref: "#/components/parameters/Limit"
        - $ref: "#/components/parameters/Cursor"
        - $ref: "#/components/parameters/UpdatedSince"
        - { name: module, in: query, schema: { $ref: "#/components/schemas/MessageModule" } }
        - { name: kind, in: query, schema: { $ref: "#/components/schemas/MessageKind" } }
        - { name: unread, in: query, schema: { type: boolean } }
      responses:
        "200":
          description: One page of messages.
          content:
            application/json:
              schema: { $ref: "#/components/schemas/MessagePage" }
  /messages/unread-count:
    get:
      operationId: getUnreadMessageCount
      summary: Count the caller's unread messages
      tags: [Messages]
      x-roles: [everyRole]
      responses:
        "200":
          description: The total and one entry for each module.
          content:
            application/json:
              schema: { $ref: "#/components/schemas/MessageUnreadCount" }
  /messages/read:
    post:
      operationId: markMessagesRead
      summary: Mark the caller's messages read
      tags: [Messages]
      x-roles: [everyRole]
      requestBody:
        required: true
        content:
          application/json:
            schema: { $ref: "#/components/schemas/MessageSelection" }
      responses:
        "204":
          description: The selected messages are read.
  /jobs/daily:
    post:
      operationId: runDailyJob
      summary: Send today's reminders now, and on a Monday the digest
      tags: [Messages]
      x-roles: [admin]
      responses:
        "200":
          description: What this run sent. An item that was reminded of earlier today is not counted.
          content:
            application/json:
              schema: { $ref: "#/components/schemas/DailyJobResult" }
components:
  schemas:
    MessageKind:
      type: string
      enum:
        [
          review_request,
          pending_approval,
          task_digest,
          reminder,
          assignment,
          status_change,
          rule_violation,
        ]
    MessageModule:
      type: string
      enum: [project, quality_improvement, rd_improvement, change, other]
    Message:
      type: object
      description: |
        A reminder of an improvement task refers to its topic. A digest refers to its recipient and
        has several lines.
      required:
        [id, userId, kind, module, refType, refId, text, read, isItemDeleted, createdAt, updatedAt]
      properties:
        id: { type: string, format: uuid }
        userId: { type: string, format: uuid }
        kind: { $ref: "#/components/schemas/MessageKind" }
        module: { $ref: "#/components/schemas/MessageModule" }
        refType: { $ref: "#/components/schemas/RefType" }
        refId: { type: string, format: uuid }
        fieldKey: { type: string, description: The template field of a rule violation. }
        text: { type: string }
        read: { type: boolean }
        isItemDeleted: { type: boolean }
        createdAt: { type: string, format: date-time }
        updatedAt: { type: string, format: date-time }
    MessagePage:
      type: object
      required: [items]
      properties:
        items: { type: array, items: { $ref: "#/components/schemas/Message" } }
        nextCursor: { type: string }
    MessageSelection:
      type: object
      description: Each field narrows the selection, so an empty object selects every message.
      additionalProperties: false
      properties:
        ids: { type: array, minItems: 1, maxItems: 500, items: { type: string, format: uuid } }
        module: { $ref: "#/components/schemas/MessageModule" }
        kind: { $ref: "#/components/schemas/MessageKind" }
    MessageUnreadCount:
      type: object
      required: [total, modules]
      properties:
        total: { type: integer }
        modules: { type: array, items: { $ref: "#/components/schemas/MessageModuleCount" } }
    MessageModuleCount:
      type: object
      required: [module, unreadCount, unreadReminderCount]
      properties:
        module: { $ref: "#/components/schemas/MessageModule" }
        unreadCount: { type: integer }
        unreadReminderCount: { type: integer }
    DailyJobResult:
      type: object
      required: [reminderCount, digestCount]
      properties:
        reminderCount: { type: integer }
        digestCount: { type: integer }
