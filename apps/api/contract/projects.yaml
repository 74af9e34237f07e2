paths:
  /projects:
    get:
      operationId: listProjects
      summary: List projects, newest first
      tags: [Projects, Milestones, Nodes, Outputs, Users, Departments]
      x-roles: [everyRole]
      parameters:
        - $ref: "#/components/parameters/Limit"
        - $ref: "#/components/parameters/Cursor"
        - $ref: "#/components/parameters/UpdatedSince"
        - $ref: "#/components/parameters/Query"
        - name: scope
          in: query
          schema: { $ref: "#/components/schemas/ProjectScope" }
        - name: departmentId
          in: query
          schema: { type: string, format: uuid }
        - name: ownerId
          in: query
          schema: { type: string, format: uuid }
        - name: unassigned
          in: query
          schema: { type: boolean }
      responses:
        "200":
          description: One page of projects.
          content:
            application/json:
              schema: { $ref: "#/components/schemas/ProjectPage" }
    post:
      operationId: createProject
      summary: Create a project
      tags: [Projects]
      x-roles: [lead, head, manager, admin]
      requestBody:
        required: true
        content:
          application/json:
            schema: { $ref: "#/components/schemas/ProjectInput" }
      responses:
        "201":
          description: The new project.
          content:
            application/json:
              schema: { $ref: "#/components/schemas/Project" }
        "200":
          description: The project that already has this id.
          content:
            application/json:
              schema: { $ref: "#/components/schemas/Project" }
  /projects/{id}:
    get:
      operationId: getProject
      summary: Read a project
      tags: [Projects, Milestones, Nodes, Outputs, Users, Departments]
      x-roles: [everyRole]
      parameters:
        - $ref: "#/components/parameters/Id"
      responses:
        "200":
          description: The project.
          content:
            application/json:
              schema: { $ref: "#/components/schemas/Project" }
    patch:
      operationId: updateProject
      summary: Edit a project, or reassign it by sending only ownerId
      tags: [Projects]
      x-roles: [lead, head, manager, admin]
      parameters:
        - $ref: "#/components/parameters/Id"
      requestBody:
        required: true
        content:
          application/json:
            schema: { $ref: "#/components/schemas/ProjectPatch" }
      responses:
        "200":
          description: The updated project.
          content:
            application/json:
              schema: { $ref: "#/components/schemas/Project" }
    delete:
      operationId: deleteProject
      summary: Delete a project with its milestones, nodes, outputs and files
      tags: [Projects, Milestones, Nodes, Outputs, Files]
      x-roles: [lead, head, manager, admin]
      parameters:
        - $ref: "#/components/parameters/Id"
      responses:
        "204":
          description: The project no longer exists. Its quality records remain.
  /projects/{id}/deletion-preview:
    get:
      operationId: previewProjectDeletion
      summary: Count what deleting a project would remove
      tags: [Projects, Milestones, Nodes, Outputs, Files]
      x-roles: [lead, head, manager, admin]
      parameters:
        - $ref: "#/components/parameters/Id"
      responses:
        "200":
          description: The counts for the confirmation.
          content:
            application/json:
              schema: { $ref: "#/components/schemas/ProjectDeletionPreview" }
components:
  schemas:
    ProjectScope:
      type: string
      description: "mine is what the caller owns or has a node in; team, the default, is all they may view."
      enum: [mine, team]
    ProjectAction:
      type: string
      enum: [edit, delete, reassign, createMilestone, createNode, createOutput]
    Project:
      type: object
      required:
        [
          id,
          orgId,
          number,
          title,
          departmentId,
          departmentName,
          ownerId,
          owner,
          unassigned,
          startDate,
          dueDate,
          overdue,
          percentComplete,
          nodeCount,
          doneNodeCount,
          overdueNodeCount,
          outputCount,
          allowedActions,
          version,
          updatedAt,
        ]
      properties:
        id: { type: string, format: uuid }
        orgId: { type: string, format: uuid }
        number: { type: integer, description: "Shown as PR-8." }
        title: { type: string }
        departmentId: { type: string, format: uuid }
        departmentName: { type: string }
        ownerId: { type: string, format: uuid }
        owner: { $ref: "#/components/schemas/UserSummary" }
        unassigned: { type: boolean, description: "The owner is deactivated, or is now a member." }
        startDate: { type: string, format: date }
        dueDate: { type: string, format: date }
        overdue: { type: boolean }
        percentComplete: { type: integer }
        nodeCount: { type: integer }
        doneNodeCount: { type: integer }
        overdueNodeCount: { type: integer }
        outputCount: { type: integer }
        nextMilestone: { $ref: "#/components/schemas/MilestoneSummary" }
        allowedActions: { type: array, items: { $ref: "#/components/schemas/ProjectAction" } }
        version: { type: integer }
        updatedAt: { type: string, format: date-time }
    ProjectPage:
      type: object
      required: [items]
      properties:
        items: { type: array, items: { $ref: "#/components/schemas/Project" } }
        nextCursor: { type: string }
    ProjectInput:
      type: object
      required: [title, dueDate]
      properties:
        id: { type: string, format: uuid }
        title: { $ref: "#/components/schemas/Title" }
        departmentId: { type: string, format: uuid }
        ownerId: { type: string, format: uuid }
        startDate:
          {
            type: string,
            format: date,
            description: "Defaults to today, or to an earlier dueDate.",
          }
        dueDate: { type: string, format: date }
    ProjectPatch:
      type: object
      required: [version]
      properties:
        version: { $ref: "#/components/schemas/Version" }
        title: { $ref: "#/components/schemas/Title" }
        departmentId: { type: string, format: uuid }
        ownerId: { type: string, format: uuid }
        startDate: { type: string, format: date }
        dueDate: { type: string, format: date }
    ProjectDeletionPreview:
      type: object
      required: [milestoneCount, nodeCount, outputCount, fileCount]
      properties:
        milestoneCount: { type: integer }
        nodeCount: { type: integer }
        outputCount: { type: integer }
        fileCount: { type: integer }
