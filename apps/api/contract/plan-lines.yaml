paths:
  /plan-lines:
    get:
      operationId: listPlanLines
      summary: List plan lines by period; query searches the item's code and name
      tags: [PlanLines, Materials, SalesOrders, Users]
      x-roles: [everyRole]
      parameters:
        - $ref: "#/components/parameters/Limit"
        - $ref: "#/components/parameters/Cursor"
        - $ref: "#/components/parameters/UpdatedSince"
        - $ref: "#/components/parameters/Query"
        - { name: type, in: query, schema: { $ref: "#/components/schemas/PlanLineType" } }
        - { name: materialId, in: query, schema: { type: string, format: uuid } }
        - { name: fromPeriodKey, in: query, schema: { type: string, maxLength: 20 } }
        - { name: toPeriodKey, in: query, schema: { type: string, maxLength: 20 } }
        - name: isOpen
          in: query
          description: Whether the line has a remaining quantity.
          schema: { type: boolean }
      responses:
        "200":
          description: One page of plan lines.
          content:
            application/json:
              schema: { $ref: "#/components/schemas/PlanLinePage" }
    post:
      operationId: createPlanLine
      summary: Create a plan line
      tags: [PlanLines]
      x-roles: [lead, head, manager, admin]
      requestBody:
        required: true
        content:
          application/json:
            schema: { $ref: "#/components/schemas/PlanLineInput" }
      responses:
        "201":
          description: The new plan line.
          content: &planLine
            application/json:
              schema: { $ref: "#/components/schemas/PlanLine" }
        "200":
          description: The plan line that already has this id.
          content: *planLine
  /plan-lines/{id}:
    get:
      operationId: getPlanLine
      summary: Read a plan line
      tags: [PlanLines, Materials, SalesOrders, Users]
      x-roles: [everyRole]
      parameters:
        - $ref: "#/components/parameters/Id"
      responses:
        "200":
          description: The plan line.
          content: *planLine
    patch:
      operationId: updatePlanLine
      summary: Change a plan line's period or quantities
      tags: [PlanLines]
      x-roles: [lead, head, manager, admin]
      parameters:
        - $ref: "#/components/parameters/Id"
      requestBody:
        required: true
        content:
          application/json:
            schema: { $ref: "#/components/schemas/PlanLinePatch" }
      responses:
        "200":
          description: The updated plan line.
          content: *planLine
    delete:
      operationId: deletePlanLine
      summary: Delete a plan line
      tags: [PlanLines]
      x-roles: [lead, head, manager, admin]
      parameters:
        - $ref: "#/components/parameters/Id"
      responses:
        "204":
          description: The plan line no longer exists.
components:
  schemas:
    PlanLineType: { type: string, enum: [sop, forecast, mps, mrp] }
    PlanLineAction: { type: string, enum: [edit, delete] }
    PlanLineQuantity: { type: number, minimum: 0, maximum: 1000000000000000 }
    PlanLinePeriodKey:
      type: string
      maxLength: 20
      description: A month (2027-03) for sop and forecast, an ISO week (2027-W09) for mps and mrp.
    PlanLine:
      type: object
      required:
        [
          id,
          type,
          materialId,
          itemCode,
          itemName,
          unit,
          periodKey,
          quantity,
          completedQuantity,
          remainingQuantity,
          isOverdue,
          allowedActions,
          version,
          updatedAt,
        ]
      properties:
        id: { type: string, format: uuid }
        type: { $ref: "#/components/schemas/PlanLineType" }
        materialId: { type: string, format: uuid }
        itemCode: { type: string }
        itemName: { type: string }
        unit: { type: string }
        periodKey: { type: string }
        quantity: { type: number }
        completedQuantity: { type: number }
        remainingQuantity: { type: number }
        isOverdue:
          { type: boolean, description: An mps or mrp line of a past week has a remainder. }
        forecastPeriodKey:
          { type: string, description: On mps lines; the month of the week's Thursday. }
        forecastQuantity: { type: number, description: On mps lines whose month has a forecast. }
        openOrderQuantity:
          { type: number, description: On mps lines; open sales orders due in the week. }
        allowedActions: { type: array, items: { $ref: "#/components/schemas/PlanLineAction" } }
        version: { type: integer }
        updatedAt: { type: string, format: date-time }
    PlanLinePage:
      type: object
      required: [items]
      properties:
        items: { type: array, items: { $ref: "#/components/schemas/PlanLine" } }
        nextCursor: { type: string }
    PlanLineInput:
      type: object
      required: [type, itemCode, periodKey, quantity]
      properties:
        id: { type: string, format: uuid }
        type: { $ref: "#/components/schemas/PlanLineType" }
        itemCode: { $ref: "#/components/schemas/Title" }
        periodKey: { $ref: "#/components/schemas/PlanLinePeriodKey" }
        quantity: { $ref: "#/components/schemas/PlanLineQuantity" }
        completedQuantity: { $ref: "#/components/schemas/PlanLineQuantity" }
    PlanLinePatch:
      type: object
      required: [version]
      properties:
        version: { $ref: "#/components/schemas/Version" }
        periodKey: { $ref: "#/components/schemas/PlanLinePeriodKey" }
        quantity: { $ref: "#/components/schemas/PlanLineQuantity" }
        completedQuantity: { $ref: "#/components/schemas/PlanLineQuantity" }
