paths:
  /monitoring/members:
    get:
      operationId: listMemberWorkloads
      summary: List a department's members with their node counts
      tags: [Monitoring, Nodes, Projects, Users]
      x-roles: [lead, head, manager, admin]
      parameters:
        - name: departmentId
          in: query
          description: Defaults to the caller's department.
          schema: { type: string, format: uuid }
        - $ref: "#/components/parameters/Limit"
        - $ref: "#/components/parameters/Cursor"
      responses:
        "200":
          description: One page of members, by name.
          content:
            application/json:
              schema: { $ref: "#/components/schemas/MemberWorkloadPage" }
  /monitoring/departments:
    get:
      operationId: listDepartmentPerformance
      summary: List participation and performance by department
      tags: [Monitoring, Nodes, Projects, Users, Departments]
      x-roles: [manager, admin]
      parameters:
        - $ref: "#/components/parameters/Limit"
        - $ref: "#/components/parameters/Cursor"
      responses:
        "200":
          description: One page of departments, by name.
          content:
            application/json:
              schema: { $ref: "#/components/schemas/DepartmentPerformancePage" }
  /monitoring/quality:
    get:
      operationId: getQualityOverview
      summary: Read yield, Pareto, records awaiting review and rule violations
      tags: [Monitoring, Records, Outputs, ControlCharts, Users]
      x-roles: [everyRole]
      parameters:
        - name: departmentId
          in: query
          description: The templates' review department. Defaults to every department.
          schema: { type: string, format: uuid }
        - name: dayCount
          in: query
          description: The length of the period, which ends today. Defaults to 30.
          schema: { type: integer, minimum: 1, maximum: 92 }
        - name: violatingFieldLimit
          in: query
          description: The greatest length of `violatingFields`. Defaults to 10.
          schema: { type: integer, minimum: 1, maximum: 500 }
      responses:
        "200":
          description: The overview.
          content:
            application/json:
              schema: { $ref: "#/components/schemas/QualityOverview" }
components:
  schemas:
    MemberWorkload:
      type: object
      required: [user, role, assignedCount, completedCount, overdueCount]
      properties:
        user: { $ref: "#/components/schemas/UserSummary" }
        role: { $ref: "#/components/schemas/Role" }
        assignedCount: { type: integer }
        completedCount: { type: integer }
        overdueCount: { type: integer }
    MemberWorkloadPage:
      type: object
      required: [items]
      properties:
        items: { type: array, items: { $ref: "#/components/schemas/MemberWorkload" } }
        nextCursor: { type: string }
    DepartmentPerformance:
      type: object
      description: A percentage is absent when its denominator, `memberCount` or `dueCount`, is 0.
      required:
        - departmentId
        - departmentName
        - memberCount
        - participantCount
        - assignedCount
        - completedCount
        - overdueCount
        - dueCount
        - onTimeCount
      properties:
        departmentId: { type: string, format: uuid }
        departmentName: { type: string }
        memberCount: { type: integer }
        participantCount: { type: integer }
        participationPercent: &double { type: number, format: double }
        assignedCount: { type: integer }
        completedCount: { type: integer }
        overdueCount: { type: integer }
        dueCount: { type: integer }
        onTimeCount: { type: integer }
        performancePercent: *double
    DepartmentPerformancePage:
      type: object
      required: [items]
      properties:
        items: { type: array, items: { $ref: "#/components/schemas/DepartmentPerformance" } }
        nextCursor: { type: string }
    QualityOverview:
      type: object
      required:
        [
          recordCount,
          outOfSpecCount,
          days,
          pareto,
          awaitingReviewCount,
          awaitingReview,
          violatingFieldCount,
          violatingFields,
        ]
      properties:
        recordCount: { type: integer }
        outOfSpecCount: { type: integer }
        firstPassYieldPercent: *double
        days:
          type: array
          description: One item per day, oldest first.
          items: { $ref: "#/components/schemas/DailyYield" }
        pareto:
          type: array
          description: The ten fields that were out of spec most often.
          items: { $ref: "#/components/schemas/ParetoItem" }
        awaitingReviewCount: { type: integer }
        awaitingReview:
          type: array
          description: The newest five, whatever the period.
          items: { $ref: "#/components/schemas/PendingAction" }
        violatingFieldCount: { type: integer }
        violatingFields:
          type: array
          description: Latest violation first, up to `violatingFieldLimit`.
          items: { $ref: "#/components/schemas/ViolatingField" }
    DailyYield:
      type: object
      description: A day without records has no percentage.
      required: [date, recordCount, outOfSpecCount]
      properties:
        date: { type: string, format: date }
        recordCount: { type: integer }
        outOfSpecCount: { type: integer }
        firstPassYieldPercent: *double
    ParetoItem:
      type: object
      required:
        [
          outputId,
          outputTitle,
          fieldKey,
          fieldLabel,
          hasControlChart,
          outOfSpecCount,
          cumulativePercent,
        ]
      properties:
        outputId: { type: string, format: uuid }
        outputTitle: { type: string }
        fieldKey: { type: string }
        fieldLabel: { type: string }
        hasControlChart: { type: boolean }
        outOfSpecCount: { type: integer }
        cumulativePercent: *double
    ViolatingField:
      type: object
      description: "`rule`, `isUpward`, `value` and `enteredAt` describe the latest of the `pointCount` violating points."
      required:
        [outputId, outputTitle, field, hasBaseline, pointCount, rule, isUpward, value, enteredAt]
      properties:
        outputId: { type: string, format: uuid }
        outputTitle: { type: string }
        field: { $ref: "#/components/schemas/ControlChartField" }
        hasBaseline: { type: boolean }
        pointCount: { type: integer }
        rule: { $ref: "#/components/schemas/NelsonRule" }
        isUpward: { type: boolean }
        value: *double
        enteredAt: { type: string, format: date-time }
