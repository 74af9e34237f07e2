paths:
  /departments:
    get:
      operationId: listDepartments
      summary: List departments by name
      tags: [Departments, Users]
      x-roles: [everyRole]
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
              schema: { $ref: "#/components/schemas/DepartmentPage" }
    post:
      operationId: createDepartment
      summary: Create a department
      tags: [Departments]
      x-roles: [admin]
      requestBody:
        required: true
        content:
          application/json:
            schema: { $ref: "#/components/schemas/DepartmentInput" }
      responses:
        "201":
          description: The new department.
          content: &department
            application/json:
              schema: { $ref: "#/components/schemas/Department" }
        "200":
          description: The department that already has this id.
          content: *department
  /departments/{id}:
    get:
      operationId: getDepartment
      summary: Read a department
      tags: [Departments, Users]
      x-roles: [everyRole]
      parameters:
        - $ref: "#/components/parameters/Id"
      responses:
        "200":
          description: The department.
          content: *department
    patch:
      operationId: updateDepartment
      summary: Rename a department or choose its head
      tags: [Departments]
      x-roles: [admin]
      parameters:
        - $ref: "#/components/parameters/Id"
      requestBody:
        required: true
        content:
          application/json:
            schema: { $ref: "#/components/schemas/DepartmentPatch" }
      responses:
        "200":
          description: The updated department.
          content: *department
    delete:
      operationId: deleteDepartment
      summary: Delete a department that has no members and no data
      tags: [Departments]
      x-roles: [admin]
      parameters:
        - $ref: "#/components/parameters/Id"
      responses:
        "204":
          description: The department no longer exists.
components:
  schemas:
    Department:
      type: object
      required: [id, orgId, name, memberCount, version, updatedAt]
      properties:
        id: { type: string, format: uuid }
        orgId: { type: string, format: uuid }
        name: { type: string }
        headUserId: { type: string, format: uuid }
        head: { $ref: "#/components/schemas/UserSummary" }
        memberCount: { type: integer }
        version: { type: integer }
        updatedAt: { type: string, format: date-time }
    DepartmentPage:
      type: object
      required: [items]
      properties:
        items: { type: array, items: { $ref: "#/components/schemas/Department" } }
        nextCursor: { type: string }
    DepartmentInput:
      type: object
      required: [name]
      properties:
        id: { type: string, format: uuid }
        name: { $ref: "#/components/schemas/Title" }
    DepartmentPatch:
      type: object
      required: [version]
      properties:
        version: { $ref: "#/components/schemas/Version" }
        name: { $ref: "#/components/schemas/Title" }
        headUserId: { type: string, format: uuid, nullable: true }
