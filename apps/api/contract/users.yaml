paths:
  /users:
    get:
      operationId: listUsers
      summary: List the organisation's users by name
      tags: [Users, Departments]
      x-roles: [everyRole]
      parameters:
        - $ref: "#/components/parameters/Limit"
        - $ref: "#/components/parameters/Cursor"
        - $ref: "#/components/parameters/UpdatedSince"
        - $ref: "#/components/parameters/Query"
        - { name: departmentId, in: query, schema: { type: string, format: uuid } }
        - { name: role, in: query, schema: { $ref: "#/components/schemas/Role" } }
        - name: excludedRole
          in: query
          description: Omits the users with this role.
          schema: { $ref: "#/components/schemas/Role" }
        - { name: active, in: query, schema: { type: boolean } }
      responses:
        "200":
          description: One page of users.
          content:
            application/json:
              schema: { $ref: "#/components/schemas/UserPage" }
  /users/{id}:
    get:
      operationId: getUser
      summary: Read a user
      tags: [Users, Departments]
      x-roles: [everyRole]
      parameters:
        - $ref: "#/components/parameters/Id"
      responses:
        "200":
          description: The user.
          content:
            application/json:
              schema: { $ref: "#/components/schemas/User" }
    patch:
      operationId: updateUser
      summary: Change a user's name, role or department, or deactivate or reactivate them
      tags: [Users, Departments, Invitations, Projects, Nodes, Topics]
      x-roles: [admin]
      parameters:
        - $ref: "#/components/parameters/Id"
      requestBody:
        required: true
        content:
          application/json:
            schema: { $ref: "#/components/schemas/UserPatch" }
      responses:
        "200":
          description: The updated user.
          content:
            application/json:
              schema: { $ref: "#/components/schemas/User" }
  /users/{id}/password-reset:
    post:
      operationId: issuePasswordReset
      summary: Issue a password reset code for the administrator to hand over
      tags: [Users]
      x-roles: [admin]
      parameters:
        - $ref: "#/components/parameters/Id"
      responses:
        "201":
          description: The code, which no other response holds.
          content:
            application/json:
              schema: { $ref: "#/components/schemas/IssuedPasswordReset" }
  /users/{id}/open-work:
    get:
      operationId: listOpenWork
      summary: List the unfinished items that a user owns or reviews, by due date
      tags: [Users, Projects, Nodes, Topics]
      x-roles: [admin]
      parameters:
        - $ref: "#/components/parameters/Id"
        - $ref: "#/components/parameters/Limit"
        - $ref: "#/components/parameters/Cursor"
      responses:
        "200":
          description: One page of items.
          content:
            application/json:
              schema: { $ref: "#/components/schemas/OpenWorkPage" }
components:
  schemas:
    User:
      type: object
      required: [id, displayName, role, active, version, updatedAt, allowedActions]
      properties:
        id: { type: string, format: uuid }
        orgId: { type: string, format: uuid }
        displayName: { type: string }
        email: { type: string, description: Present for administrators only. }
        role: { $ref: "#/components/schemas/Role" }
        departmentId: { type: string, format: uuid }
        departmentName: { type: string }
        active: { type: boolean }
        version: { type: integer }
        updatedAt: { type: string, format: date-time }
        allowedActions: { type: array, items: { $ref: "#/components/schemas/UserAction" } }
    UserAction:
      type: string
      description: edit covers the name and the department.
      enum: [edit, changeRole, deactivate, reactivate, resetPassword]
    UserPatch:
      type: object
      required: [version]
      properties:
        version: { $ref: "#/components/schemas/Version" }
        displayName: { $ref: "#/components/schemas/Title" }
        role: { $ref: "#/components/schemas/Role" }
        departmentId: { type: string, format: uuid, nullable: true }
        active: { type: boolean }
    IssuedPasswordReset:
      type: object
      required: [code, expiresAt]
      properties:
        code: { type: string }
        expiresAt: { type: string, format: date-time }
    UserPage:
      type: object
      required: [items]
      properties:
        items: { type: array, items: { $ref: "#/components/schemas/User" } }
        nextCursor: { type: string }
    OpenWorkType:
      type: string
      description: review is a topic that the user reviews and does not own.
      enum: [project, node, topic, review, task]
    OpenWorkItem:
      type: object
      required: [id, type, refId, title, number, dueDate]
      properties:
        id: { type: string, format: uuid }
        type: { $ref: "#/components/schemas/OpenWorkType" }
        refId: { type: string, format: uuid, description: "A task's topic, and otherwise id." }
        title: { type: string }
        number: { type: integer, description: Of the project or the topic. }
        dueDate: { type: string, format: date }
    OpenWorkPage:
      type: object
      required: [items]
      properties:
        items: { type: array, items: { $ref: "#/components/schemas/OpenWorkItem" } }
        nextCursor: { type: string }
