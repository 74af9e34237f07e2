paths:
  /outputs/{id}/control-chart:
    get:
      operationId: getControlChart
      summary: Read the control chart of a template's number field
      tags: [ControlCharts, Records, Outputs, Projects, Users]
      x-roles: [everyRole]
      parameters:
        - $ref: "#/components/parameters/Id"
        - name: fieldKey
          in: query
          description: Defaults to the field of the latest rule violation message, else the first number field.
          schema: { $ref: "#/components/schemas/ShortText" }
        - name: limit
          in: query
          description: The number of latest points. Defaults to 100.
          schema: { type: integer, minimum: 1, maximum: 500 }
        - { name: from, in: query, schema: { type: string, format: date-time } }
        - { name: to, in: query, schema: { type: string, format: date-time } }
      responses:
        "200": &chart
          description: The chart.
          content:
            application/json:
              schema: { $ref: "#/components/schemas/ControlChart" }
  /outputs/{id}/control-chart/baseline:
    post:
      operationId: fixControlChartBaseline
      summary: Fix the control limits from a baseline
      tags: [ControlCharts]
      x-roles: [lead, head, manager, admin]
      parameters:
        - $ref: "#/components/parameters/Id"
      requestBody:
        required: true
        content:
          application/json:
            schema: { $ref: "#/components/schemas/ControlChartBaselineInput" }
      responses:
        "200": *chart
    delete:
      operationId: releaseControlChartBaseline
      summary: Let the control limits follow the shown data again
      tags: [ControlCharts]
      x-roles: [lead, head, manager, admin]
      parameters:
        - $ref: "#/components/parameters/Id"
        - name: fieldKey
          in: query
          required: true
          schema: { $ref: "#/components/schemas/ShortText" }
      responses:
        "200": *chart
  /outputs/{id}/control-chart/rules:
    post:
      operationId: setControlChartRules
      summary: Choose the Nelson rules of a chart
      tags: [ControlCharts]
      x-roles: [lead, head, manager, admin]
      parameters:
        - $ref: "#/components/parameters/Id"
      requestBody:
        required: true
        content:
          application/json:
            schema: { $ref: "#/components/schemas/ControlChartRulesInput" }
      responses:
        "200": *chart
components:
  schemas:
    NelsonRule: { type: integer, minimum: 1, maximum: 8 }
    ControlChartType: { type: string, enum: [individuals, xbar_r] }
    ControlChartAction: { type: string, enum: [fix_baseline, release_baseline, choose_rules] }
    ControlChart:
      type: object
      description: The control limits are absent while there is no baseline and under two readings.
      required:
        - outputId
        - outputTitle
        - reviewDepartmentId
        - templateVersion
        - field
        - numberFields
        - chartType
        - subgroupSize
        - points
        - histogram
        - rules
        - ruleViolations
        - capability
        - allowedActions
      properties:
        outputId: { type: string, format: uuid }
        outputTitle: { type: string }
        projectTitle: { type: string }
        reviewDepartmentId: { type: string, format: uuid }
        templateVersion: { type: integer }
        field: { $ref: "#/components/schemas/ControlChartField" }
        numberFields:
          type: array
          description: Every field of the template that has a chart.
          items: { $ref: "#/components/schemas/ControlChartField" }
        chartType: { $ref: "#/components/schemas/ControlChartType" }
        subgroupSize: { type: integer }
        centerLine: &double { type: number, format: double }
        lowerControlLimit: *double
        upperControlLimit: *double
        lowerSpecificationLimit: *double
        upperSpecificationLimit: *double
        rangeChart: { $ref: "#/components/schemas/ControlChartRangeLimits" }
        points:
          type: array
          description: Oldest first.
          items: { $ref: "#/components/schemas/ControlChartPoint" }
        histogram: { type: array, items: { $ref: "#/components/schemas/HistogramBin" } }
        rules: { type: array, items: { $ref: "#/components/schemas/NelsonRule" } }
        ruleViolations:
          type: array
          description: Ordered by pointIndex, then by rule.
          items: { $ref: "#/components/schemas/RuleViolation" }
        capability: { $ref: "#/components/schemas/Capability" }
        baseline: { $ref: "#/components/schemas/ControlChartBaseline" }
        allowedActions: { type: array, items: { $ref: "#/components/schemas/ControlChartAction" } }
    ControlChartField:
      type: object
      required: [key, label]
      properties:
        key: { type: string }
        label: { type: string }
        unit: { type: string }
    ControlChartRangeLimits:
      type: object
      description: The lines of the moving range or R chart, whose values are `points[].range`.
      required: [centerLine, lowerControlLimit, upperControlLimit]
      properties:
        centerLine: *double
        lowerControlLimit: *double
        upperControlLimit: *double
    ControlChartPoint:
      type: object
      description: "`value` is the mean of `readings`. The first point of an individuals chart has no `range`."
      required:
        [
          recordId,
          enteredAt,
          templateVersion,
          value,
          readings,
          outOfSpec,
          isRangeOutOfControl,
          violatedRules,
        ]
      properties:
        recordId: { type: string, format: uuid }
        enteredAt: { type: string, format: date-time }
        lot: { type: string }
        templateVersion: { type: integer }
        value: *double
        readings: { type: array, items: *double }
        range: *double
        outOfSpec:
          { type: boolean, description: By the limits of the record's own template version. }
        isRangeOutOfControl: { type: boolean }
        violatedRules: { type: array, items: { $ref: "#/components/schemas/NelsonRule" } }
    HistogramBin:
      type: object
      description: From `lower`, inclusive, to `upper`, exclusive. Constant readings give one bin with equal bounds.
      required: [lower, upper, count]
      properties:
        lower: *double
        upper: *double
        count: { type: integer }
    RuleViolation:
      type: object
      description: A pattern over `points` from `startIndex` to `pointIndex`, both 0-based and inclusive.
      required: [rule, startIndex, pointIndex, recordId, isUpward]
      properties:
        rule: { $ref: "#/components/schemas/NelsonRule" }
        startIndex: { type: integer }
        pointIndex: { type: integer }
        recordId: { type: string, format: uuid }
        isUpward:
          { type: boolean, description: "Rising for rule 3; otherwise above the centre line." }
    Capability:
      type: object
      description: A value that the readings and specification limits cannot define is absent.
      required: [readingCount, isPreliminary]
      properties:
        readingCount: { type: integer }
        isPreliminary: { type: boolean }
        mean: *double
        sigmaWithin: *double
        sigmaOverall: *double
        cp: *double
        cpk: *double
        pp: *double
        ppk: *double
    ControlChartBaseline:
      type: object
      required: [readingCount, from, to, fixedBy, fixedAt]
      properties:
        readingCount: { type: integer }
        from: { type: string, format: date-time }
        to: { type: string, format: date-time }
        fixedBy: { $ref: "#/components/schemas/UserSummary" }
        fixedAt: { type: string, format: date-time }
    ControlChartBaselineInput:
      type: object
      description: The latest 100 points up to `to` or, with `from`, the latest 500 between the two.
      required: [fieldKey]
      properties:
        fieldKey: { $ref: "#/components/schemas/ShortText" }
        from: { type: string, format: date-time }
        to: { type: string, format: date-time }
        excludedRecordIds: { type: array, maxItems: 500, items: { type: string, format: uuid } }
    ControlChartRulesInput:
      type: object
      required: [fieldKey, rules]
      properties:
        fieldKey: { $ref: "#/components/schemas/ShortText" }
        rules:
          type: array
          maxItems: 8
          uniqueItems: true
          items: { $ref: "#/components/schemas/NelsonRule" }
