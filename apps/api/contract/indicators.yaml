paths:
  /indicators:
    get:
      operationId: listIndicators
      summary: List indicators by name, each with up to 12 periods
      tags: [Indicators, Departments]
      x-roles: [everyRole]
      parameters:
        - $ref: "#/components/parameters/Limit"
        - $ref: "#/components/parameters/Cursor"
        - $ref: "#/components/parameters/UpdatedSince"
        - $ref: "#/components/parameters/Query"
        - { name: departmentId, in: query, schema: { type: string, format: uuid } }
      responses:
        "200":
          description: One page of indicators.
          content:
            application/json:
              schema: { $ref: "#/components/schemas/IndicatorPage" }
    post:
      operationId: createIndicator
      summary: Create an indicator
      tags: [Indicators]
      x-roles: [head, manager, admin]
      requestBody:
        required: true
        content:
          application/json:
            schema: { $ref: "#/components/schemas/IndicatorInput" }
      responses:
        "201":
          description: The new indicator.
          content:
            application/json:
              schema: { $ref: "#/components/schemas/Indicator" }
        "200":
          description: The indicator that already has this id.
          content:
            application/json:
              schema: { $ref: "#/components/schemas/Indicator" }
  /indicators/{id}:
    get:
      operationId: getIndicator
      summary: Read an indicator with up to 36 periods
      tags: [Indicators, Departments]
      x-roles: [everyRole]
      parameters:
        - $ref: "#/components/parameters/Id"
      responses:
        "200":
          description: The indicator.
          content:
            application/json:
              schema: { $ref: "#/components/schemas/Indicator" }
    patch:
      operationId: updateIndicator
      summary: Edit an indicator
      tags: [Indicators]
      x-roles: [head, manager, admin]
      parameters:
        - $ref: "#/components/parameters/Id"
      requestBody:
        required: true
        content:
          application/json:
            schema: { $ref: "#/components/schemas/IndicatorPatch" }
      responses:
        "200":
          description: The updated indicator.
          content:
            application/json:
              schema: { $ref: "#/components/schemas/Indicator" }
    delete:
      operationId: deleteIndicator
      summary: Delete an indicator with its history
      tags: [Indicators]
      x-roles: [head, manager, admin]
      parameters:
        - $ref: "#/components/parameters/Id"
      responses:
        "204":
          description: The indicator no longer exists.
  /indicators/{id}/actuals:
    get:
      operationId: listIndicatorActuals
      summary: List an indicator's actuals, latest period first
      tags: [Indicators, Users]
      x-roles: [everyRole]
      parameters:
        - $ref: "#/components/parameters/Id"
        - $ref: "#/components/parameters/Limit"
        - $ref: "#/components/parameters/Cursor"
        - $ref: "#/components/parameters/UpdatedSince"
        - { name: includeReplaced, in: query, schema: { type: boolean } }
      responses:
        "200":
          description: One page of actuals.
          content:
            application/json:
              schema: { $ref: "#/components/schemas/IndicatorActualPage" }
    post:
      operationId: createIndicatorActual
      summary: Enter or replace the actual of a period
      tags: [Indicators]
      x-roles: [everyRole]
      parameters:
        - $ref: "#/components/parameters/Id"
      requestBody:
        required: true
        content:
          application/json:
            schema: { $ref: "#/components/schemas/IndicatorActualInput" }
      responses:
        "201":
          description: The new actual.
          content:
            application/json:
              schema: { $ref: "#/components/schemas/IndicatorActual" }
        "200":
          description: The actual that already has this clientId.
          content:
            application/json:
              schema: { $ref: "#/components/schemas/IndicatorActual" }
components:
  schemas:
    TargetDirection: { type: string, enum: [higher, lower] }
    IndicatorPeriod: { type: string, enum: [month, quarter] }
    IndicatorAction: { type: string, enum: [enterActual, edit, delete, startTopic] }
    Indicator:
      type: object
      required:
        [
          id,
          departmentId,
          departmentName,
          name,
          unit,
          target,
          direction,
          period,
          currentPeriodKey,
          series,
          version,
          updatedAt,
          allowedActions,
        ]
      properties:
        id: { type: string, format: uuid }
        departmentId: { type: string, format: uuid }
        departmentName: { type: string }
        name: { type: string }
        unit: { type: string }
        target: { type: number }
        direction: { $ref: "#/components/schemas/TargetDirection" }
        period: { $ref: "#/components/schemas/IndicatorPeriod" }
        currentPeriodKey: { type: string, description: "The latest period that accepts an actual." }
        latest: { $ref: "#/components/schemas/IndicatorPoint" }
        series:
          {
            type: array,
            items: { $ref: "#/components/schemas/IndicatorPoint" },
            description: "Six or more consecutive periods, oldest first.",
          }
        version: { type: integer }
        updatedAt: { type: string, format: date-time }
        allowedActions: { type: array, items: { $ref: "#/components/schemas/IndicatorAction" } }
    IndicatorPage:
      type: object
      required: [items]
      properties:
        items: { type: array, items: { $ref: "#/components/schemas/Indicator" } }
        nextCursor: { type: string }
    IndicatorPoint:
      type: object
      description: A period without an actual has no value and no verdict, and the current target.
      required: [periodKey, target]
      properties:
        periodKey: { type: string }
        target: { type: number }
        value: { type: number }
        isTargetMet: { type: boolean }
    IndicatorInput:
      type: object
      required: [name, target, direction]
      properties:
        id: { type: string, format: uuid }
        departmentId: { type: string, format: uuid }
        name: { $ref: "#/components/schemas/Title" }
        unit: { $ref: "#/components/schemas/ShortText" }
        target: { $ref: "#/components/schemas/Decimal" }
        direction: { $ref: "#/components/schemas/TargetDirection" }
        period: { $ref: "#/components/schemas/IndicatorPeriod" }
    IndicatorPatch:
      type: object
      required: [version]
      properties:
        version: { $ref: "#/components/schemas/Version" }
        departmentId: { type: string, format: uuid }
        name: { $ref: "#/components/schemas/Title" }
        unit: { $ref: "#/components/schemas/ShortText" }
        target: { $ref: "#/components/schemas/Decimal" }
        direction: { $ref: "#/components/schemas/TargetDirection" }
        period: { $ref: "#/components/schemas/IndicatorPeriod" }
    IndicatorActual:
      type: object
      required:
        [
          id,
          clientId,
          indicatorId,
          periodKey,
          value,
          target,
          isTargetMet,
          enteredBy,
          author,
          enteredAt,
          receivedAt,
        ]
      properties:
        id: { type: string, format: uuid }
        clientId: { type: string, format: uuid }
        indicatorId: { type: string, format: uuid }
        periodKey: { type: string }
        value: { type: number }
        target: { type: number }
        isTargetMet: { type: boolean }
        enteredBy: { type: string, format: uuid }
        author: { $ref: "#/components/schemas/UserSummary" }
        enteredAt: { type: string, format: date-time }
        receivedAt: { type: string, format: date-time }
        replacedAt: { type: string, format: date-time }
    IndicatorActualPage:
      type: object
      required: [items]
      properties:
        items: { type: array, items: { $ref: "#/components/schemas/IndicatorActual" } }
        nextCursor: { type: string }
    IndicatorActualInput:
      type: object
      required: [clientId, periodKey, value]
      properties:
        clientId: { type: string, format: uuid }
        periodKey: { $ref: "#/components/schemas/ShortText" }
        value: { $ref: "#/components/schemas/Decimal" }
        replaceExisting: { type: boolean }
        enteredAt: { type: string, format: date-time }
