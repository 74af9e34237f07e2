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
        - { name: active, in: query, schema: { type: boolean } }
      responses:
        "200":
          description: One page of users.
          content:
            application/json:
              schema: { $ref: "#/components/schemas/UserPage" }
components:
  schemas:
    User:
      type: object
      required: [id, displayName, role, active, version, updatedAt]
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
    UserPage:
      type: object
      required: [items]
      properties:
        items: { type: array, items: { $ref: "#/components/schemas/User" } }
        nextCursor: { type: string }
