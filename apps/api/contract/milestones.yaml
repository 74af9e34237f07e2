paths:
  /projects/{id}/milestones:
    get:
      operationId: listMilestones
      summary: List a project's milestones by due date
      tags: [Milestones, Nodes, Projects]
      x-roles: [everyRole]
      parameters:
        - $ref: "#/components/parameters/Id"
        - $ref: "#/components/parameters/Limit"
        - $ref: "#/components/parameters/Cursor"
        - $ref: "#/components/parameters/UpdatedSince"
      responses:
        "200":
          description: One page of milestones.
          content:
            application/json:
              schema: { $ref: "#/components/schemas/MilestonePage" }
    post:
      operationId: createMilestone
      summary: Add a milestone to a project
      tags: [Milestones]
      x-roles: [lead, head, manager, admin]
      parameters:
        - $ref: "#/components/parameters/Id"
      requestBody:
        required: true
        content:
          application/json:
            schema: { $ref: "#/components/schemas/MilestoneInput" }
      responses:
        "201":
          description: The new milestone.
          content:
            application/json:
              schema: { $ref: "#/components/schemas/Milestone" }
        "200":
          description: The milestone that already has this id.
          content:
            application/json:
              schema: { $ref: "#/components/schemas/Milestone" }
  /milestones/{id}:
    get:
      operationId: getMilestone
      summary: Read a milestone
      tags: [Milestones, Nodes, Projects]
      x-roles: [everyRole]
      parameters:
        - $ref: "#/components/parameters/Id"
      responses:
        "200":
          description: The milestone.
          content:
            application/json:
              schema: { $ref: "#/components/schemas/Milestone" }
    patch:
      operationId: updateMilestone
      summary: Edit a milestone
      tags: [Milestones]
      x-roles: [lead, head, manager, admin]
      parameters:
        - $ref: "#/components/parameters/Id"
      requestBody:
        required: true
        content:
          application/json:
            schema: { $ref: "#/components/schemas/MilestonePatch" }
      responses:
        "200":
          description: The updated milestone.
          content:
            application/json:
              schema: { $ref: "#/components/schemas/Milestone" }
    delete:
      operationId: deleteMilestone
      summary: Delete a milestone and keep its nodes
      tags: [Milestones, Nodes]
      x-roles: [lead, head, manager, admin]
      parameters:
        - $ref: "#/components/parameters/Id"
      responses:
        "204":
          description: The milestone no longer exists.
components:
  schemas:
    MilestoneAction:
      type: string
      enum: [edit, delete]
    Milestone:
      type: object
      required:
        [
          id,
          projectId,
          title,
          dueDate,
          done,
          overdue,
          nodeCount,
          doneNodeCount,
          allowedActions,
          version,
          updatedAt,
        ]
      properties:
        id: { type: string, format: uuid }
        projectId: { type: string, format: uuid }
        title: { type: string }
        dueDate: { type: string, format: date }
        done: { type: boolean }
        overdue: { type: boolean }
        nodeCount: { type: integer }
        doneNodeCount: { type: integer }
        allowedActions: { type: array, items: { $ref: "#/components/schemas/MilestoneAction" } }
        version: { type: integer }
        updatedAt: { type: string, format: date-time }
    MilestoneSummary:
      type: object
      required: [id, title, dueDate, overdue]
      properties:
        id: { type: string, format: uuid }
        title: { type: string }
        dueDate: { type: string, format: date }
        overdue: { type: boolean }
    MilestonePage:
      type: object
      required: [items]
      properties:
        items: { type: array, items: { $ref: "#/components/schemas/Milestone" } }
        nextCursor: { type: string }
    MilestoneInput:
      type: object
      required: [title, dueDate]
      properties:
        id: { type: string, format: uuid }
        title: { $ref: "#/components/schemas/Title" }
        dueDate: { type: string, format: date }
    MilestonePatch:
      type: object
      required: [version]
      properties:
        version: { $ref: "#/components/schemas/Version" }
        title: { $ref: "#/components/schemas/Title" }
        dueDate: { type: string, format: date }
