paths:
  /nodes:
    get:
      operationId: listNodes
      summary: List nodes across projects by due date
      tags: [Nodes, Projects, Milestones, Users, Departments]
      x-roles: [everyRole]
      parameters:
        - $ref: "#/components/parameters/Limit"
        - $ref: "#/components/parameters/Cursor"
        - $ref: "#/components/parameters/UpdatedSince"
        - $ref: "#/components/parameters/Query"
        - name: ownerId
          in: query
          schema: { type: string, format: uuid }
        - name: departmentId
          in: query
          description: The department of the node's owner.
          schema: { type: string, format: uuid }
        - name: projectId
          in: query
          schema: { type: string, format: uuid }
        - name: milestoneId
          in: query
          schema: { type: string, format: uuid }
        - name: state
          in: query
          schema: { $ref: "#/components/schemas/NodeState" }
        - name: open
          in: query
          description: Whether the state is not done.
          schema: { type: boolean }
        - name: overdue
          in: query
          schema: { type: boolean }
        - name: unassigned
          in: query
          schema: { type: boolean }
        - name: due
          in: query
          description: Whether the node counts in a department's `dueCount`.
          schema: { type: boolean }
        - name: onTime
          in: query
          description: Whether the node counts in a department's `onTimeCount`.
          schema: { type: boolean }
      responses:
        "200":
          description: One page of nodes.
          content:
            application/json:
              schema: { $ref: "#/components/schemas/NodePage" }
  /projects/{id}/nodes:
    get:
      operationId: listProjectNodes
      summary: List a project's nodes by due date
      tags: [Nodes, Projects, Milestones, Users, Departments]
      x-roles: [everyRole]
      parameters:
        - $ref: "#/components/parameters/Id"
        - $ref: "#/components/parameters/Limit"
        - $ref: "#/components/parameters/Cursor"
        - $ref: "#/components/parameters/UpdatedSince"
      responses:
        "200":
          description: One page of nodes.
          content:
            application/json:
              schema: { $ref: "#/components/schemas/NodePage" }
    post:
      operationId: createNode
      summary: Add a node to a project
      tags: [Nodes]
      x-roles: [lead, head, manager, admin]
      parameters:
        - $ref: "#/components/parameters/Id"
      requestBody:
        required: true
        content:
          application/json:
            schema: { $ref: "#/components/schemas/NodeInput" }
      responses:
        "201":
          description: The new node.
          content:
            application/json:
              schema: { $ref: "#/components/schemas/Node" }
        "200":
          description: The node that already has this id.
          content:
            application/json:
              schema: { $ref: "#/components/schemas/Node" }
  /nodes/{id}:
    get:
      operationId: getNode
      summary: Read a node
      tags: [Nodes, Projects, Milestones, Users, Departments]
      x-roles: [everyRole]
      parameters:
        - $ref: "#/components/parameters/Id"
      responses:
        "200":
          description: The node.
          content:
            application/json:
              schema: { $ref: "#/components/schemas/Node" }
    patch:
      operationId: updateNode
      summary: Edit a node or its data, or reassign it by sending only ownerId
      tags: [Nodes]
      x-roles: [everyRole]
      parameters:
        - $ref: "#/components/parameters/Id"
      requestBody:
        required: true
        content:
          application/json:
            schema: { $ref: "#/components/schemas/NodePatch" }
      responses:
        "200":
          description: The updated node.
          content:
            application/json:
              schema: { $ref: "#/components/schemas/Node" }
    delete:
      operationId: deleteNode
      summary: Delete a node with its files
      tags: [Nodes, Files]
      x-roles: [lead, head, manager, admin]
      parameters:
        - $ref: "#/components/parameters/Id"
      responses:
        "204":
          description: The node no longer exists.
  /nodes/{id}/transitions:
    post:
      operationId: transitionNode
      summary: Move a node to its next state
      tags: [Nodes]
      x-roles: [everyRole]
      parameters:
        - $ref: "#/components/parameters/Id"
      requestBody:
        required: true
        content:
          application/json:
            schema: { $ref: "#/components/schemas/NodeTransitionInput" }
      responses:
        "200":
          description: The updated node.
          content:
            application/json:
              schema: { $ref: "#/components/schemas/Node" }
  /team-board:
    get:
      operationId: getTeamBoard
      summary: List members by name, each with their nodes grouped by state
      tags: [Nodes, Projects, Users]
      x-roles: [everyRole]
      parameters:
        - $ref: "#/components/parameters/Limit"
        - $ref: "#/components/parameters/Cursor"
        - name: departmentId
          in: query
          description: Defaults to the caller's, unless projectId is given.
          schema: { type: string, format: uuid }
        - name: projectId
          in: query
          schema: { type: string, format: uuid }
      responses:
        "200":
          description: One page of members.
          content:
            application/json:
              schema: { $ref: "#/components/schemas/TeamBoardMemberPage" }
components:
  schemas:
    NodeState:
      type: string
      enum: [todo, in_progress, submitted, done, rejected]
    NodeAction:
      type: string
      description: edit covers the title, milestone, owner and due date. editData covers data and files.
      enum: [edit, editData, delete, reassign, start, submit, resume, accept, reject]
    NodeData:
      type: object
      description: Values by field name. A name has 1 to 200 characters.
      maxProperties: 100
      additionalProperties: { $ref: "#/components/schemas/LongText" }
    Node:
      type: object
      required:
        [
          id,
          projectId,
          projectNumber,
          projectTitle,
          title,
          ownerId,
          owner,
          unassigned,
          dueDate,
          daysUntilDue,
          overdue,
          state,
          data,
          dataKeys,
          isYourTurn,
          allowedActions,
          version,
          updatedAt,
        ]
      properties:
        id: { type: string, format: uuid }
        projectId: { type: string, format: uuid }
        projectNumber: { type: integer }
        projectTitle: { type: string }
        milestoneId: { type: string, format: uuid }
        milestoneTitle: { type: string }
        title: { type: string }
        ownerId: { type: string, format: uuid }
        owner: { $ref: "#/components/schemas/UserSummary" }
        unassigned: { type: boolean, description: "The node is open and its owner is deactivated." }
        dueDate: { type: string, format: date }
        daysUntilDue:
          {
            type: integer,
            description: "From the organisation's today. Negative after the due date.",
          }
        overdue: { type: boolean }
        state: { $ref: "#/components/schemas/NodeState" }
        data: { $ref: "#/components/schemas/NodeData" }
        dataKeys:
          {
            type: array,
            items: { type: string },
            description: The keys of data in the order of entry.,
          }
        rejectionComment:
          { type: string, description: "Present from a rejection until the next submission." }
        completedAt: { type: string, format: date-time }
        waitingFor: { $ref: "#/components/schemas/UserSummary" }
        needsProjectOwner:
          type: boolean
          description: Present while the node waits for a lead and its project has none.
        isYourTurn: { type: boolean }
        allowedActions: { type: array, items: { $ref: "#/components/schemas/NodeAction" } }
        version: { type: integer }
        updatedAt: { type: string, format: date-time }
    NodePage:
      type: object
      required: [items]
      properties:
        items: { type: array, items: { $ref: "#/components/schemas/Node" } }
        nextCursor: { type: string }
    NodeInput:
      type: object
      required: [title]
      properties:
        id: { type: string, format: uuid }
        title: { $ref: "#/components/schemas/Title" }
        milestoneId: { type: string, format: uuid }
        ownerId: { type: string, format: uuid }
        dueDate:
          {
            type: string,
            format: date,
            description: "Defaults to the milestone's, or else the project's.",
          }
        data: { $ref: "#/components/schemas/NodeData" }
    NodePatch:
      type: object
      description: data replaces every field.
      required: [version]
      properties:
        version: { $ref: "#/components/schemas/Version" }
        title: { $ref: "#/components/schemas/Title" }
        milestoneId: { type: string, format: uuid, nullable: true }
        ownerId: { type: string, format: uuid }
        dueDate: { type: string, format: date }
        data: { $ref: "#/components/schemas/NodeData" }
        dataKeys:
          type: array
          description: The order of the keys of data. It is ignored without data.
          maxItems: 100
          items: { $ref: "#/components/schemas/Title" }
    NodeTransitionInput:
      type: object
      description: A rejection needs a comment.
      required: [state, version]
      properties:
        state: { $ref: "#/components/schemas/NodeState" }
        version: { $ref: "#/components/schemas/Version" }
        comment: { $ref: "#/components/schemas/LongText" }
    TeamBoardNode:
      type: object
      required: [id, projectId, projectTitle, title, dueDate, daysUntilDue, overdue]
      properties:
        id: { type: string, format: uuid }
        projectId: { type: string, format: uuid }
        projectTitle: { type: string }
        title: { type: string }
        dueDate: { type: string, format: date }
        daysUntilDue: { type: integer }
        overdue: { type: boolean }
        completedAt: { type: string, format: date-time }
    TeamBoardGroup:
      type: object
      description: nodes holds at most 5. listNodes with ownerId and state returns all of them.
      required: [state, nodeCount, nodes]
      properties:
        state: { $ref: "#/components/schemas/NodeState" }
        nodeCount: { type: integer }
        nodes: { type: array, items: { $ref: "#/components/schemas/TeamBoardNode" } }
    TeamBoardMember:
      type: object
      description: groups is in workflow order and omits states without nodes.
      required: [user, nodeCount, doneNodeCount, overdueNodeCount, groups]
      properties:
        user: { $ref: "#/components/schemas/UserSummary" }
        nodeCount: { type: integer }
        doneNodeCount: { type: integer }
        overdueNodeCount: { type: integer }
        groups: { type: array, items: { $ref: "#/components/schemas/TeamBoardGroup" } }
    TeamBoardMemberPage:
      type: object
      required: [items]
      properties:
        items: { type: array, items: { $ref: "#/components/schemas/TeamBoardMember" } }
        nextCursor: { type: string }
