paths:
  /home:
    get:
      operationId: getHome
      summary: Read the counts, pending actions and set-up checklist of Home
      tags:
        [
          Home,
          Nodes,
          Projects,
          Outputs,
          Records,
          Boards,
          Indicators,
          StockMoves,
          Changes,
          Topics,
          Messages,
          Departments,
          Users,
          Invitations,
          Organisation,
        ]
      x-roles: [everyRole]
      responses:
        "200":
          description: The caller's Home.
          content:
            application/json:
              schema: { $ref: "#/components/schemas/Home" }
  /pending-actions:
    get:
      operationId: listPendingActions
      summary: List what awaits the caller's decision, newest first
      tags: [Home, Records, Nodes, Projects, Changes, Topics, Departments, Users, Outputs]
      x-roles: [everyRole]
      parameters:
        - $ref: "#/components/parameters/Limit"
        - $ref: "#/components/parameters/Cursor"
      responses:
        "200":
          description: One page of pending actions.
          content:
            application/json:
              schema: { $ref: "#/components/schemas/PendingActionPage" }
  /do-summary:
    get:
      operationId: getDoSummary
      summary: Read the figures of the Do tab
      tags: [Home, Records, Boards, Indicators, Changes, SalesOrders, Users]
      x-roles: [everyRole]
      responses:
        "200":
          description: Counts of what the caller may view.
          content:
            application/json:
              schema: { $ref: "#/components/schemas/DoSummary" }
components:
  schemas:
    Home:
      type: object
      required:
        [
          today,
          openNodeCount,
          todayEntryCount,
          openTopicCount,
          unreadMessageCount,
          pendingActions,
          pendingActionCount,
        ]
      properties:
        today: { type: string, format: date }
        openNodeCount: { type: integer }
        todayEntryCount: { type: integer }
        openTopicCount: { type: integer }
        unreadMessageCount: { type: integer }
        pendingActions:
          type: array
          description: The newest five.
          items: { $ref: "#/components/schemas/PendingAction" }
        pendingActionCount: { type: integer }
        setupChecklist:
          type: array
          description: Present for an administrator until every step is done.
          items: { $ref: "#/components/schemas/SetupStep" }
    SetupStepKey:
      type: string
      enum: [create_department, invite_people, set_support_contact, create_project, create_template]
    SetupStep:
      type: object
      required: [key, isDone]
      properties:
        key: { $ref: "#/components/schemas/SetupStepKey" }
        isDone: { type: boolean }
    PendingActionRefType: { type: string, enum: [record, node, change, topic] }
    PendingAction:
      type: object
      description: A record to review, a change to approve, or a node or topic to decide on or reassign.
      required: [refType, refId, title, waitingSince, requester]
      properties:
        refType: { $ref: "#/components/schemas/PendingActionRefType" }
        refId: { type: string, format: uuid }
        title: { type: string, description: "For a record, the title of its template." }
        waitingSince: { type: string, format: date-time }
        requester: { $ref: "#/components/schemas/UserSummary" }
        number: { type: integer, description: "Of the change, the topic or the node's project." }
        projectTitle: { type: string }
        changeType: { type: string }
        topicKind: { type: string }
        lot: { type: string }
        needsNewOwner:
          type: boolean
          description: Present for an unassigned node or topic. `requester` is its deactivated owner.
        failedField: { $ref: "#/components/schemas/PendingActionField" }
    PendingActionField:
      type: object
      description: A record's first out-of-spec field. `readings` is empty for a yes/no field.
      required: [key, label, readings]
      properties:
        key: { type: string }
        label: { type: string }
        unit: { type: string }
        readings: { type: array, items: { type: number, format: double } }
    PendingActionPage:
      type: object
      required: [items, totalCount]
      properties:
        items: { type: array, items: { $ref: "#/components/schemas/PendingAction" } }
        totalCount: { type: integer }
        nextCursor: { type: string }
    DoSummary:
      type: object
      required:
        - todayRecordCount
        - awaitingReviewCount
        - boardCount
        - periodKey
        - indicatorCount
        - reportedIndicatorCount
        - metIndicatorCount
        - changeUnderReviewCount
        - openOrderCount
      properties:
        todayRecordCount: { type: integer }
        awaitingReviewCount: { type: integer }
        boardCount: { type: integer }
        periodKey:
          type: string
          description: The previous month. A quarterly indicator is judged by the previous quarter.
        indicatorCount: { type: integer }
        reportedIndicatorCount:
          { type: integer, description: Indicators with an actual for that period. }
        metIndicatorCount: { type: integer }
        changeUnderReviewCount: { type: integer }
        openOrderCount: { type: integer }
