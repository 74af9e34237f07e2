openapi: 3.0.3
info:
  title: Rondel API
  version: 0.1.0
  description: |
    `x-roles` lists who may call an operation: roles, `everyRole` (any user of the organisation),
    `authenticated` (any account) or `public`.

    The first tag of an operation names its handler file. A read lists the tags that it depends on,
    and a write lists the tags that it changes. Clients refetch by these tags.
security:
  - bearerAuth: []
components:
  securitySchemes:
    bearerAuth: { type: http, scheme: bearer, bearerFormat: JWT }
  parameters:
    Id: { name: id, in: path, required: true, schema: { type: string, format: uuid } }
    Limit: { name: limit, in: query, schema: { type: integer, minimum: 1, maximum: 500 } }
    Cursor: { name: cursor, in: query, schema: { type: string, maxLength: 2000 } }
    UpdatedSince: { name: updatedSince, in: query, schema: { type: string, format: date-time } }
    Query: { name: query, in: query, schema: { type: string, maxLength: 200 } }
  responses:
    Error:
      description: A refusal or failure.
      content:
        application/json:
          schema: { $ref: "#/components/schemas/Error" }
  schemas:
    Error:
      type: object
      required: [code, message]
      properties:
        code:
          type: string
          enum:
            - validation_failed
            - unauthenticated
            - invalid_credentials
            - forbidden
            - account_deactivated
            - not_found
            - insufficient_stock
            - actual_exists
            - invalid_transition
            - version_conflict
            - bom_cycle
            - duplicate_key
            - resource_in_use
            - payload_too_large
            - rate_limited
            - internal_error
            - unavailable
        message: { type: string, description: Shown to the user as it is. }
        fields:
          type: object
          description: A message for each invalid field, keyed by its dotted path.
          additionalProperties: { type: string }
    Title: { type: string, minLength: 1, maxLength: 200, pattern: "\\S" }
    ShortText: { type: string, maxLength: 200 }
    LongText: { type: string, maxLength: 10000 }
    Decimal: { type: number, minimum: -1000000000000000, maximum: 1000000000000000 }
    Version: { type: integer, minimum: 1, maximum: 2147483647 }
    Role: { type: string, enum: [member, lead, head, manager, admin] }
    RefType:
      type: string
      enum:
        - organisation
        - department
        - user
        - project
        - node
        - output
        - record
        - board
        - indicator
        - change
        - topic
        - material
        - sales_order
        - plan_line
        - bom_line
    UserSummary:
      type: object
      required: [id, displayName, active]
      properties:
        id: { type: string, format: uuid }
        displayName: { type: string }
        active: { type: boolean }
