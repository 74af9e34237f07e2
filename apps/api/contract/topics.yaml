paths:
  /topics:
    get:
      operationId: listTopics
      summary: List the improvement topics that the caller may view, newest first
      tags: [Topics, Users, Departments]
      x-roles: [everyRole]
      parameters:
        - $ref: "#/components/parameters/Limit"
        - $ref: "#/components/parameters/Cursor"
        - $ref: "#/components/parameters/UpdatedSince"
        - $ref: "#/components/parameters/Query"
        - { name: module, in: query, schema: { $ref: "#/components/schemas/TopicModule" } }
        - { name: kind, in: query, schema: { $ref: "#/components/schemas/TopicKind" } }
        - { name: state, in: query, schema: { $ref: "#/components/schemas/TopicState" } }
        - { name: unclosed, in: query, schema: { type: boolean } }
        - { name: role, in: query, schema: { $ref: "#/components/schemas/TopicRole" } }
        - { name: departmentId, in: query, schema: { type: string, format: uuid } }
        - { name: sourceType, in: query, schema: { $ref: "#/components/schemas/TopicSourceType" } }
        - { name: sourceId, in: query, schema: { type: string, format: uuid } }
        - { name: sourceKey, in: query, schema: { $ref: "#/components/schemas/ShortText" } }
      responses:
        "200":
          description: One page of topics.
          content:
            application/json:
              schema: { $ref: "#/components/schemas/TopicPage" }
    post:
      operationId: createTopic
      summary: Create a topic
      tags: [Topics]
      x-roles: [everyRole]
      requestBody:
        required: true
        content:
          application/json:
            schema: { $ref: "#/components/schemas/TopicInput" }
      responses:
        "201":
          description: The new topic.
          content: &topic
            application/json:
              schema: { $ref: "#/components/schemas/Topic" }
        "200":
          description: The topic that already has this id.
          content: *topic
  /topic-defaults:
    get:
      operationId: getTopicDefaults
      summary: Suggest the first values of a new topic, from its source if it has one
      tags: [Topics, Departments]
      x-roles: [everyRole]
      parameters:
        - { name: sourceType, in: query, schema: { $ref: "#/components/schemas/TopicSourceType" } }
        - { name: sourceId, in: query, schema: { type: string, format: uuid } }
        - { name: sourceKey, in: query, schema: { $ref: "#/components/schemas/ShortText" } }
      responses:
        "200":
          description: The suggested values.
          content:
            application/json:
              schema: { $ref: "#/components/schemas/TopicDefaults" }
  /topics/{id}:
    get:
      operationId: getTopic
      summary: Read a topic with its source, participants and tasks
      tags: [Topics, Users, Departments, Projects, Nodes, Outputs, Boards, Indicators]
      x-roles: [everyRole]
      parameters:
        - $ref: "#/components/parameters/Id"
      responses:
        "200":
          description: The topic.
          content: *topic
    patch:
      operationId: updateTopic
      summary: Edit a topic, or replace its deactivated owner or reviewer
      tags: [Topics]
      x-roles: [everyRole]
      parameters:
        - $ref: "#/components/parameters/Id"
      requestBody:
        required: true
        content:
          application/json:
            schema: { $ref: "#/components/schemas/TopicPatch" }
      responses:
        "200":
          description: The updated topic.
          content: *topic
  /topics/{id}/transitions:
    post:
      operationId: transitionTopic
      summary: Start, submit, close or return a topic
      tags: [Topics]
      x-roles: [everyRole]
      parameters:
        - $ref: "#/components/parameters/Id"
      requestBody:
        required: true
        content:
          application/json:
            schema: { $ref: "#/components/schemas/TopicTransition" }
      responses:
        "200":
          description: The topic in its new state.
          content: *topic
  /topics/{id}/tasks:
    get:
      operationId: listTopicTasks
      summary: List the tasks of a topic, oldest first
      tags: [Topics, Users]
      x-roles: [everyRole]
      parameters:
        - $ref: "#/components/parameters/Id"
        - $ref: "#/components/parameters/Limit"
        - $ref: "#/components/parameters/Cursor"
        - $ref: "#/components/parameters/UpdatedSince"
      responses:
        "200":
          description: One page of tasks.
          content:
            application/json:
              schema: { $ref: "#/components/schemas/TopicTaskPage" }
    post:
      operationId: createTopicTask
      summary: Add a task to a topic
      tags: [Topics]
      x-roles: [everyRole]
      parameters:
        - $ref: "#/components/parameters/Id"
      requestBody:
        required: true
        content:
          application/json:
            schema: { $ref: "#/components/schemas/TopicTaskInput" }
      responses:
        "201":
          description: The new task.
          content: &task
            application/json:
              schema: { $ref: "#/components/schemas/TopicTask" }
        "200":
          description: The task that already has this id.
          content: *task
  /topic-tasks/{id}:
    patch:
      operationId: updateTopicTask
      summary: Edit, reassign, complete or reopen a task
      tags: [Topics]
      x-roles: [everyRole]
      parameters:
        - $ref: "#/components/parameters/Id"
      requestBody:
        required: true
        content:
          application/json:
            schema: { $ref: "#/components/schemas/TopicTaskPatch" }
      responses:
        "200":
          description: The updated task.
          content: *task
    delete:
      operationId: deleteTopicTask
      summary: Delete a task
      tags: [Topics]
      x-roles: [everyRole]
      parameters:
        - $ref: "#/components/parameters/Id"
      responses:
        "204":
          description: The task no longer exists.
components:
  schemas:
    TopicKind: { type: string, enum: [rd_schedule, rd_design, process, inspection, indicator] }
    TopicModule: { type: string, enum: [rd_improvement, quality_improvement] }
    TopicState: { type: string, enum: [open, in_progress, in_review, closed] }
    TopicRole:
      type: string
      description: The caller's part in a topic. The owner of one of its tasks is a participant.
      enum: [owner, participant, reviewer]
    TopicAction: { type: string, enum: [edit, reassign, add_task, start, submit, close, return] }
    TopicSourceType: { type: string, enum: [record, control_chart, indicator, node, board] }
    TopicTaskType: { type: string, enum: [containment, corrective, preventive] }
    TopicTaskAction: { type: string, enum: [edit, reassign, complete, reopen, delete] }
    TopicParticipantIds: { type: array, maxItems: 50, items: { type: string, format: uuid } }
    TopicRootCauseSteps:
      type: array
      description: The answers to successive whys. The last is the root cause.
      maxItems: 10
      items: { type: string, minLength: 1, maxLength: 1000, pattern: "\\S" }
    TopicSummary:
      type: object
      required:
        - id
        - number
        - title
        - kind
        - module
        - state
        - departmentId
        - departmentName
        - ownerId
        - owner
        - reviewerId
        - reviewer
        - dueDate
        - isOverdue
        - isUnassigned
        - isYourTurn
        - taskCount
        - doneTaskCount
        - allowedActions
        - version
        - updatedAt
      properties:
        id: { type: string, format: uuid }
        number: { type: integer, description: Shown as IT-21. }
        title: { type: string }
        kind: { $ref: "#/components/schemas/TopicKind" }
        module: { $ref: "#/components/schemas/TopicModule" }
        state: { $ref: "#/components/schemas/TopicState" }
        departmentId: { type: string, format: uuid }
        departmentName: { type: string }
        ownerId: { type: string, format: uuid }
        owner: { $ref: "#/components/schemas/UserSummary" }
        reviewerId: { type: string, format: uuid }
        reviewer: { $ref: "#/components/schemas/UserSummary" }
        dueDate: { type: string, format: date }
        isOverdue: { type: boolean }
        isUnassigned: { type: boolean, description: It is not closed and its owner is deactivated. }
        isYourTurn: { type: boolean }
        isEffective: { type: boolean }
        taskCount: { type: integer }
        doneTaskCount: { type: integer }
        allowedActions: { type: array, items: { $ref: "#/components/schemas/TopicAction" } }
        version: { type: integer }
        updatedAt: { type: string, format: date-time }
    TopicPage:
      type: object
      required: [items]
      properties:
        items: { type: array, items: { $ref: "#/components/schemas/TopicSummary" } }
        nextCursor: { type: string }
    Topic:
      x-go-type: TopicWithDetail
      allOf:
        - $ref: "#/components/schemas/TopicSummary"
        - $ref: "#/components/schemas/TopicDetail"
    TopicDetail:
      type: object
      required:
        - participantIds
        - participants
        - problemStatement
        - rootCauseSteps
        - tasks
        - createdAt
      properties:
        participantIds: { type: array, items: { type: string, format: uuid } }
        participants: { type: array, items: { $ref: "#/components/schemas/UserSummary" } }
        waitingFor: { $ref: "#/components/schemas/UserSummary" }
        blockedReason: { type: string, description: Why the topic cannot be submitted yet. }
        problemStatement: { type: string }
        rootCauseSteps: { type: array, items: { type: string } }
        source: { $ref: "#/components/schemas/TopicSource" }
        tasks: { type: array, items: { $ref: "#/components/schemas/TopicTask" } }
        reviewComment: { type: string, description: Given when it was last returned or closed. }
        closedBy: { $ref: "#/components/schemas/UserSummary" }
        closedAt: { type: string, format: date-time }
        createdAt: { type: string, format: date-time }
    TopicSource:
      type: object
      description: The source as it read when the topic was raised.
      required: [type, id, title, detail, canOpen]
      properties:
        type: { $ref: "#/components/schemas/TopicSourceType" }
        id: { type: string, format: uuid }
        key: { type: string }
        title: { type: string, description: "The name of the template, indicator, node or board." }
        detail: { type: string, description: "Such as Bore diameter 12.08 mm. May be empty." }
        enteredAt: { type: string, format: date-time, description: When the value was entered. }
        canOpen: { type: boolean, description: It still exists and the caller may view it. }
    TopicSourceInput:
      type: object
      required: [type, id]
      properties:
        type: { $ref: "#/components/schemas/TopicSourceType" }
        id:
          { type: string, format: uuid, description: "For a control chart, the id of its output." }
        key:
          type: string
          maxLength: 200
          description: |
            The field key of a control chart (required) or record (by default its first out-of-spec
            field), or the period key of an indicator (by default its latest actual).
    TopicDefaults:
      type: object
      description: "`title`, `kind` and `source` need `sourceType` and `sourceId`."
      required: [canChooseDepartment]
      properties:
        title: { type: string }
        kind: { $ref: "#/components/schemas/TopicKind" }
        source: { $ref: "#/components/schemas/TopicSource" }
        departmentId: { type: string, format: uuid }
        departmentName: { type: string }
        canChooseDepartment: { type: boolean }
    TopicInput:
      type: object
      required: [title, kind, dueDate]
      properties:
        id: { type: string, format: uuid }
        title: { $ref: "#/components/schemas/Title" }
        kind: { $ref: "#/components/schemas/TopicKind" }
        dueDate: { type: string, format: date }
        departmentId: { type: string, format: uuid }
        ownerId: { type: string, format: uuid }
        reviewerId:
          type: string
          format: uuid
          description: By default the head, a manager or an administrator who is not the owner.
        participantIds: { $ref: "#/components/schemas/TopicParticipantIds" }
        problemStatement: { $ref: "#/components/schemas/LongText" }
        rootCauseSteps: { $ref: "#/components/schemas/TopicRootCauseSteps" }
        source: { $ref: "#/components/schemas/TopicSourceInput" }
    TopicPatch:
      type: object
      required: [version]
      properties:
        version: { $ref: "#/components/schemas/Version" }
        title: { $ref: "#/components/schemas/Title" }
        kind: { $ref: "#/components/schemas/TopicKind" }
        dueDate: { type: string, format: date }
        ownerId: { type: string, format: uuid }
        reviewerId: { type: string, format: uuid }
        participantIds: { $ref: "#/components/schemas/TopicParticipantIds" }
        problemStatement: { $ref: "#/components/schemas/LongText" }
        rootCauseSteps: { $ref: "#/components/schemas/TopicRootCauseSteps" }
    TopicTransition:
      type: object
      required: [state, version]
      properties:
        state: { $ref: "#/components/schemas/TopicState" }
        version: { $ref: "#/components/schemas/Version" }
        comment: { $ref: "#/components/schemas/LongText" }
        isEffective: { type: boolean, description: The reviewer's verdict when closing. }
    TopicTask:
      type: object
      required:
        - id
        - topicId
        - title
        - type
        - ownerId
        - owner
        - dueDate
        - done
        - isOverdue
        - isUnassigned
        - allowedActions
        - version
        - updatedAt
      properties:
        id: { type: string, format: uuid }
        topicId: { type: string, format: uuid }
        title: { type: string }
        type: { $ref: "#/components/schemas/TopicTaskType" }
        ownerId: { type: string, format: uuid }
        owner: { $ref: "#/components/schemas/UserSummary" }
        dueDate: { type: string, format: date }
        done: { type: boolean }
        completedAt: { type: string, format: date-time }
        isOverdue: { type: boolean }
        isUnassigned: { type: boolean, description: It is not done and its owner is deactivated. }
        allowedActions: { type: array, items: { $ref: "#/components/schemas/TopicTaskAction" } }
        version: { type: integer }
        updatedAt: { type: string, format: date-time }
    TopicTaskPage:
      type: object
      required: [items]
      properties:
        items: { type: array, items: { $ref: "#/components/schemas/TopicTask" } }
        nextCursor: { type: string }
    TopicTaskInput:
      type: object
      description: By default a task is corrective, the caller's, and due with its topic.
      required: [title]
      properties:
        id: { type: string, format: uuid }
        title: { $ref: "#/components/schemas/Title" }
        type: { $ref: "#/components/schemas/TopicTaskType" }
        ownerId: { type: string, format: uuid }
        dueDate: { type: string, format: date }
    TopicTaskPatch:
      type: object
      required: [version]
      properties:
        version: { $ref: "#/components/schemas/Version" }
        title: { $ref: "#/components/schemas/Title" }
        type: { $ref: "#/components/schemas/TopicTaskType" }
        ownerId: { type: string, format: uuid }
        dueDate: { type: string, format: date }
        done: { type: boolean }
