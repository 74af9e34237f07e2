# Joined from contract/*.yaml by `npm run generate`. Edit those files.
openapi: 3.0.3
info:
  title: Rondel API
  version: 0.1.0
  description: >
    `x-roles` lists who may call an operation: roles, `everyRole` (any user of
    the organisation),

    `authenticated` (any account) or `public`.


    The first tag of an operation names its handler file. A read lists the tags
    that it depends on,

    and a write lists the tags that it changes. Clients refetch by these tags.
security:
  - bearerAuth: []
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
      x-roles:
        - everyRole
      parameters:
        - name: refType
          in: query
          required: true
          schema:
            $ref: "#/components/schemas/RefType"
        - name: refId
          in: query
          required: true
          schema:
            type: string
            format: uuid
        - $ref: "#/components/parameters/Limit"
        - $ref: "#/components/parameters/Cursor"
      responses:
        "200":
          description: One page of audit entries.
          content:
            application/json:
              schema:
                $ref: "#/components/schemas/AuditEntryPage"
        default:
          $ref: "#/components/responses/Error"
  /departments:
    get:
      operationId: listDepartments
      summary: List departments by name
      tags:
        - Departments
        - Users
      x-roles:
        - everyRole
      parameters:
        - $ref: "#/components/parameters/Limit"
        - $ref: "#/components/parameters/Cursor"
        - $ref: "#/components/parameters/UpdatedSince"
        - $ref: "#/components/parameters/Query"
      responses:
        "200":
          description: One page of departments.
          content:
            application/json:
              schema:
                $ref: "#/components/schemas/DepartmentPage"
        default:
          $ref: "#/components/responses/Error"
    post:
      operationId: createDepartment
      summary: Create a department
      tags:
        - Departments
      x-roles:
        - admin
      requestBody:
        required: true
        content:
          application/json:
            schema:
              $ref: "#/components/schemas/DepartmentInput"
      responses:
        "200":
          description: The department that already has this id.
          content:
            application/json:
              schema:
                $ref: "#/components/schemas/Department"
        "201":
          description: The new department.
          content:
            application/json:
              schema:
                $ref: "#/components/schemas/Department"
        default:
          $ref: "#/components/responses/Error"
  /departments/{id}:
    get:
      operationId: getDepartment
      summary: Read a department
      tags:
        - Departments
        - Users
      x-roles:
        - everyRole
      parameters:
        - $ref: "#/components/parameters/Id"
      responses:
        "200":
          description: The department.
          content:
            application/json:
              schema:
                $ref: "#/components/schemas/Department"
        default:
          $ref: "#/components/responses/Error"
    patch:
      operationId: updateDepartment
      summary: Rename a department or choose its head
      tags:
        - Departments
      x-roles:
        - admin
      parameters:
        - $ref: "#/components/parameters/Id"
      requestBody:
        required: true
        content:
          application/json:
            schema:
              $ref: "#/components/schemas/DepartmentPatch"
      responses:
        "200":
          description: The updated department.
          content:
            application/json:
              schema:
                $ref: "#/components/schemas/Department"
        default:
          $ref: "#/components/responses/Error"
    delete:
      operationId: deleteDepartment
      summary: Delete a department that has no members and no data
      tags:
        - Departments
      x-roles:
        - admin
      parameters:
        - $ref: "#/components/parameters/Id"
      responses:
        "204":
          description: The department no longer exists.
        default:
          $ref: "#/components/responses/Error"
  /health:
    get:
      operationId: getHealth
      summary: Report whether the server reaches its database
      tags:
        - Health
      x-roles:
        - public
      responses:
        "200":
          description: The server is ready.
          content:
            application/json:
              schema:
                type: object
                required:
                  - status
                properties:
                  status:
                    type: string
                    enum:
                      - ok
        default:
          $ref: "#/components/responses/Error"
      security: []
  /auth/login:
    post:
      operationId: login
      summary: Start a session
      tags:
        - Session
      x-roles:
        - public
      requestBody:
        required: true
        content:
          application/json:
            schema:
              $ref: "#/components/schemas/Credentials"
      responses:
        "200":
          description: The new session.
          content:
            application/json:
              schema:
                $ref: "#/components/schemas/Session"
        default:
          $ref: "#/components/responses/Error"
      security: []
  /auth/refresh:
    post:
      operationId: refreshSession
      summary: Rotate the tokens of a session
      tags:
        - Session
      x-roles:
        - public
      requestBody:
        required: true
        content:
          application/json:
            schema:
              $ref: "#/components/schemas/RefreshTokenInput"
      responses:
        "200":
          description: The session with new tokens.
          content:
            application/json:
              schema:
                $ref: "#/components/schemas/Session"
        default:
          $ref: "#/components/responses/Error"
      security: []
  /auth/logout:
    post:
      operationId: logout
      summary: End the session of a refresh token
      tags:
        - Session
      x-roles:
        - public
      requestBody:
        required: true
        content:
          application/json:
            schema:
              $ref: "#/components/schemas/RefreshTokenInput"
      responses:
        "204":
          description: The session no longer exists.
        default:
          $ref: "#/components/responses/Error"
      security: []
  /me:
    get:
      operationId: getMe
      summary: Read the caller's account
      tags:
        - Users
        - Organisation
        - Departments
      x-roles:
        - authenticated
      responses:
        "200":
          description: The caller.
          content:
            application/json:
              schema:
                $ref: "#/components/schemas/Me"
        default:
          $ref: "#/components/responses/Error"
  /users:
    get:
      operationId: listUsers
      summary: List the organisation's users by name
      tags:
        - Users
        - Departments
      x-roles:
        - everyRole
      parameters:
        - $ref: "#/components/parameters/Limit"
        - $ref: "#/components/parameters/Cursor"
        - $ref: "#/components/parameters/UpdatedSince"
        - $ref: "#/components/parameters/Query"
        - name: departmentId
          in: query
          schema:
            type: string
            format: uuid
        - name: role
          in: query
          schema:
            $ref: "#/components/schemas/Role"
        - name: active
          in: query
          schema:
            type: boolean
      responses:
        "200":
          description: One page of users.
          content:
            application/json:
              schema:
                $ref: "#/components/schemas/UserPage"
        default:
          $ref: "#/components/responses/Error"
components:
  securitySchemes:
    bearerAuth:
      type: http
      scheme: bearer
      bearerFormat: JWT
  parameters:
    Id:
      name: id
      in: path
      required: true
      schema:
        type: string
        format: uuid
    Limit:
      name: limit
      in: query
      schema:
        type: integer
        minimum: 1
        maximum: 500
    Cursor:
      name: cursor
      in: query
      schema:
        type: string
        maxLength: 2000
    UpdatedSince:
      name: updatedSince
      in: query
      schema:
        type: string
        format: date-time
    Query:
      name: query
      in: query
      schema:
        type: string
        maxLength: 200
  responses:
    Error:
      description: A refusal or failure.
      content:
        application/json:
          schema:
            $ref: "#/components/schemas/Error"
  schemas:
    Error:
      type: object
      required:
        - code
        - message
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
        message:
          type: string
          description: Shown to the user as it is.
        fields:
          type: object
          description: A message for each invalid field, keyed by its dotted path.
          additionalProperties:
            type: string
    Title:
      type: string
      minLength: 1
      maxLength: 200
      pattern: \S
    ShortText:
      type: string
      maxLength: 200
    LongText:
      type: string
      maxLength: 10000
    Decimal:
      type: number
      minimum: -1000000000000000
      maximum: 1000000000000000
    Version:
      type: integer
      minimum: 1
      maximum: 2147483647
    Role:
      type: string
      enum:
        - member
        - lead
        - head
        - manager
        - admin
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
      required:
        - id
        - displayName
        - active
      properties:
        id:
          type: string
          format: uuid
        displayName:
          type: string
        active:
          type: boolean
    AuditEntry:
      type: object
      required:
        - id
        - action
        - actor
        - createdAt
      properties:
        id:
          type: string
          format: uuid
        action:
          type: string
          enum:
            - created
            - updated
            - deleted
            - added
            - removed
        actor:
          $ref: "#/components/schemas/UserSummary"
        field:
          type: string
        before:
          type: string
          description: An ID is replaced with the name that it refers to.
        after:
          type: string
          description: An ID is replaced with the name that it refers to.
        comment:
          type: string
        createdAt:
          type: string
          format: date-time
    AuditEntryPage:
      type: object
      required:
        - items
      properties:
        items:
          type: array
          items:
            $ref: "#/components/schemas/AuditEntry"
        nextCursor:
          type: string
    Department:
      type: object
      required:
        - id
        - orgId
        - name
        - memberCount
        - version
        - updatedAt
      properties:
        id:
          type: string
          format: uuid
        orgId:
          type: string
          format: uuid
        name:
          type: string
        headUserId:
          type: string
          format: uuid
        head:
          $ref: "#/components/schemas/UserSummary"
        memberCount:
          type: integer
        version:
          type: integer
        updatedAt:
          type: string
          format: date-time
    DepartmentPage:
      type: object
      required:
        - items
      properties:
        items:
          type: array
          items:
            $ref: "#/components/schemas/Department"
        nextCursor:
          type: string
    DepartmentInput:
      type: object
      required:
        - name
      properties:
        id:
          type: string
          format: uuid
        name:
          $ref: "#/components/schemas/Title"
    DepartmentPatch:
      type: object
      required:
        - version
      properties:
        version:
          $ref: "#/components/schemas/Version"
        name:
          $ref: "#/components/schemas/Title"
        headUserId:
          type: string
          format: uuid
          nullable: true
    Credentials:
      type: object
      required:
        - email
        - password
      properties:
        email:
          type: string
          minLength: 1
          maxLength: 254
        password:
          type: string
          minLength: 1
          maxLength: 200
    RefreshTokenInput:
      type: object
      required:
        - refreshToken
      properties:
        refreshToken:
          type: string
          maxLength: 2000
    Session:
      type: object
      required:
        - accessToken
        - refreshToken
        - user
      properties:
        accessToken:
          type: string
        refreshToken:
          type: string
        user:
          $ref: "#/components/schemas/Me"
    Me:
      type: object
      description: An account outside the organisation has no orgId, role or organisation.
      required:
        - id
        - email
        - displayName
        - active
        - allowedActions
      properties:
        id:
          type: string
          format: uuid
        email:
          type: string
        displayName:
          type: string
        active:
          type: boolean
        orgId:
          type: string
          format: uuid
        role:
          $ref: "#/components/schemas/Role"
        departmentId:
          type: string
          format: uuid
        departmentName:
          type: string
        organisation:
          $ref: "#/components/schemas/Organisation"
        allowedActions:
          type: array
          description: The IDs of the operations that the caller's role may call.
          items:
            type: string
    Organisation:
      type: object
      required:
        - id
        - name
        - supportContact
        - timeZone
        - version
        - createdAt
      properties:
        id:
          type: string
          format: uuid
        name:
          type: string
        supportContact:
          type: string
        timeZone:
          type: string
        version:
          type: integer
        createdAt:
          type: string
          format: date-time
    User:
      type: object
      required:
        - id
        - displayName
        - role
        - active
        - version
        - updatedAt
      properties:
        id:
          type: string
          format: uuid
        orgId:
          type: string
          format: uuid
        displayName:
          type: string
        email:
          type: string
          description: Present for administrators only.
        role:
          $ref: "#/components/schemas/Role"
        departmentId:
          type: string
          format: uuid
        departmentName:
          type: string
        active:
          type: boolean
        version:
          type: integer
        updatedAt:
          type: string
          format: date-time
    UserPage:
      type: object
      required:
        - items
      properties:
        items:
          type: array
          items:
            $ref: "#/components/schemas/User"
        nextCursor:
          type: string
