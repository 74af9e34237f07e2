paths:
  /mrp-runs:
    get:
      operationId: listMrpRuns
      summary: List the last five runs; the first is the latest
      tags: &runTags [MrpRuns, PlanLines, BomLines, Materials, StockMoves, Users]
      x-roles: [everyRole]
      responses:
        "200":
          description: Every retained run, newest first.
          content:
            application/json:
              schema: { $ref: "#/components/schemas/MrpRunPage" }
    post:
      operationId: createMrpRun
      summary: Run MRP
      tags: [MrpRuns]
      x-roles: [lead, head, manager, admin]
      responses:
        "201":
          description: The finished run.
          content: &run
            application/json:
              schema: { $ref: "#/components/schemas/MrpRun" }
  /mrp-runs/{id}:
    get:
      operationId: getMrpRun
      summary: Read a run
      tags: *runTags
      x-roles: [everyRole]
      parameters:
        - $ref: "#/components/parameters/Id"
      responses:
        "200":
          description: The run.
          content: *run
  /mrp-runs/{id}/items:
    get:
      operationId: listMrpItems
      summary: List a run's items, earliest planned release first; isShort=true is the shortage list
      tags: [MrpRuns]
      x-roles: [everyRole]
      parameters:
        - $ref: "#/components/parameters/Id"
        - $ref: "#/components/parameters/Limit"
        - $ref: "#/components/parameters/Cursor"
        - $ref: "#/components/parameters/Query"
        - { name: isShort, in: query, schema: { type: boolean } }
        - { name: isLate, in: query, schema: { type: boolean } }
      responses:
        "200":
          description: One page of items.
          content:
            application/json:
              schema: { $ref: "#/components/schemas/MrpItemPage" }
  /mrp-runs/{id}/items/{materialId}:
    get:
      operationId: getMrpItem
      summary: Read an item's weekly table, the parent demand behind it and its components
      tags: *runTags
      x-roles: [everyRole]
      parameters:
        - $ref: "#/components/parameters/Id"
        - &materialId {
            name: materialId,
            in: path,
            required: true,
            schema: { type: string, format: uuid },
          }
      responses:
        "200":
          description: The item's plan.
          content:
            application/json:
              schema: { $ref: "#/components/schemas/MrpItemDetail" }
  /mrp-runs/{id}/items/{materialId}/demands:
    get:
      operationId: listMrpDemands
      summary: List the parents that cause an item's gross requirement
      tags: [MrpRuns]
      x-roles: [everyRole]
      parameters:
        - $ref: "#/components/parameters/Id"
        - *materialId
        - $ref: "#/components/parameters/Limit"
        - $ref: "#/components/parameters/Cursor"
      responses:
        "200":
          description: One page of demands.
          content:
            application/json:
              schema: { $ref: "#/components/schemas/MrpDemandPage" }
components:
  schemas:
    MrpStaleReason:
      type: string
      description: What has changed since the run; the first that applies, in this order.
      enum: [superseded, plan, bom, material, stock, week]
    MrpRun:
      type: object
      required:
        [
          id,
          number,
          startPeriodKey,
          periodCount,
          itemCount,
          shortageCount,
          lateCount,
          isStale,
          createdBy,
          createdAt,
        ]
      properties:
        id: { type: string, format: uuid }
        number: { type: integer }
        startPeriodKey: { type: string }
        periodCount: { type: integer }
        itemCount: { type: integer }
        shortageCount: { type: integer }
        lateCount: { type: integer }
        isStale: { type: boolean }
        staleReason: { $ref: "#/components/schemas/MrpStaleReason" }
        createdBy: { $ref: "#/components/schemas/UserSummary" }
        createdAt: { type: string, format: date-time }
    MrpRunPage:
      type: object
      required: [items]
      properties:
        items: { type: array, items: { $ref: "#/components/schemas/MrpRun" } }
    MrpItem:
      type: object
      description: A material as the run read it, with the totals of its plan.
      required:
        [
          materialId,
          itemCode,
          itemName,
          unit,
          onHand,
          leadTimeWeeks,
          safetyStock,
          lotMultiple,
          lowLevelCode,
          totalNetRequirement,
          isShort,
          isLate,
        ]
      properties:
        materialId: { type: string, format: uuid }
        itemCode: { type: string }
        itemName: { type: string }
        unit: { type: string }
        onHand: { type: integer }
        leadTimeWeeks: { type: integer }
        safetyStock: { type: number }
        lotMultiple: { type: number }
        lowLevelCode: { type: integer }
        totalNetRequirement: { type: number }
        firstReleasePeriodKey: { type: string, description: The week of the first planned release. }
        isShort:
          { type: boolean, description: Parent demand or safety stock needs a planned order. }
        isLate: { type: boolean, description: The first week holds an order that was due earlier. }
    MrpItemPage:
      type: object
      required: [items]
      properties:
        items: { type: array, items: { $ref: "#/components/schemas/MrpItem" } }
        nextCursor: { type: string }
    MrpPeriod:
      type: object
      required:
        [
          periodKey,
          masterSchedule,
          grossRequirement,
          firmReceipt,
          projectedOnHand,
          netRequirement,
          plannedReceipt,
          plannedRelease,
          isLate,
        ]
      properties:
        periodKey: { type: string }
        masterSchedule:
          { type: number, description: The part of grossRequirement that is the item's own MPS. }
        grossRequirement: { type: number }
        firmReceipt: { type: number }
        projectedOnHand: { type: number }
        netRequirement: { type: number }
        plannedReceipt: { type: number }
        plannedRelease: { type: number }
        isLate: { type: boolean }
    MrpDemandPeriod:
      type: object
      required: [periodKey, parentQuantity, quantity]
      properties:
        periodKey: { type: string }
        parentQuantity: { type: number, description: The parent's planned and firm releases. }
        quantity: { type: number, description: parentQuantity times qtyPer. }
    MrpDemand:
      type: object
      required: [parent, qtyPer, totalQuantity, periods]
      properties:
        parent: { $ref: "#/components/schemas/MrpItem" }
        qtyPer: { type: number }
        totalQuantity: { type: number }
        periods: { type: array, items: { $ref: "#/components/schemas/MrpDemandPeriod" } }
    MrpDemandPage:
      type: object
      required: [items]
      properties:
        items: { type: array, items: { $ref: "#/components/schemas/MrpDemand" } }
        nextCursor: { type: string }
    MrpComponent:
      type: object
      required: [item, qtyPer]
      properties:
        item: { $ref: "#/components/schemas/MrpItem" }
        qtyPer: { type: number }
    MrpItemDetail:
      type: object
      required: [run, item, periods, demands, components]
      properties:
        run: { $ref: "#/components/schemas/MrpRun" }
        item: { $ref: "#/components/schemas/MrpItem" }
        periods: { type: array, items: { $ref: "#/components/schemas/MrpPeriod" } }
        demands: { $ref: "#/components/schemas/MrpDemandPage" }
        components: { type: array, items: { $ref: "#/components/schemas/MrpComponent" } }
