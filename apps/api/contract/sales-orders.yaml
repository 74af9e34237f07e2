paths:
  /sales-orders:
    get:
      operationId: listSalesOrders
      summary: List sales orders by due date, searching number, customer and item
      tags: [SalesOrders, Materials, Users]
      x-roles: [everyRole]
      parameters:
        - $ref: "#/components/parameters/Limit"
        - $ref: "#/components/parameters/Cursor"
        - $ref: "#/components/parameters/UpdatedSince"
        - $ref: "#/components/parameters/Query"
        - {
            name: status,
            in: query,
            description: "Open orders come earliest first, and every other list latest first.",
            schema: { $ref: "#/components/schemas/SalesOrderStatus" },
          }
        - { name: materialId, in: query, schema: { type: string, format: uuid } }
      responses:
        "200":
          description: One page of orders.
          content:
            application/json:
              schema: { $ref: "#/components/schemas/SalesOrderPage" }
    post:
      operationId: createSalesOrder
      summary: Create a sales order
      tags: [SalesOrders]
      x-roles: [lead, head, manager, admin]
      requestBody:
        required: true
        content:
          application/json:
            schema: { $ref: "#/components/schemas/SalesOrderInput" }
      responses:
        "201":
          description: The new order.
          content:
            application/json:
              schema: { $ref: "#/components/schemas/SalesOrder" }
        "200":
          description: The order that already has this id.
          content:
            application/json:
              schema: { $ref: "#/components/schemas/SalesOrder" }
  /sales-orders/{id}:
    get:
      operationId: getSalesOrder
      summary: Read a sales order
      tags: [SalesOrders, Materials, Users]
      x-roles: [everyRole]
      parameters:
        - $ref: "#/components/parameters/Id"
      responses:
        "200":
          description: The order.
          content:
            application/json:
              schema: { $ref: "#/components/schemas/SalesOrder" }
    patch:
      operationId: updateSalesOrder
      summary: Edit an open sales order
      tags: [SalesOrders]
      x-roles: [lead, head, manager, admin]
      parameters:
        - $ref: "#/components/parameters/Id"
      requestBody:
        required: true
        content:
          application/json:
            schema: { $ref: "#/components/schemas/SalesOrderPatch" }
      responses:
        "200":
          description: The updated order.
          content:
            application/json:
              schema: { $ref: "#/components/schemas/SalesOrder" }
  /sales-orders/{id}/transitions:
    post:
      operationId: transitionSalesOrder
      summary: Ship or close a sales order
      tags: [SalesOrders]
      x-roles: [lead, head, manager, admin]
      parameters:
        - $ref: "#/components/parameters/Id"
      requestBody:
        required: true
        content:
          application/json:
            schema: { $ref: "#/components/schemas/SalesOrderTransition" }
      responses:
        "200":
          description: The updated order.
          content:
            application/json:
              schema: { $ref: "#/components/schemas/SalesOrder" }
components:
  schemas:
    SalesOrderStatus: { type: string, enum: [open, shipped, closed] }
    SalesOrderAction: { type: string, enum: [edit, ship, close] }
    SalesOrderQuantity: { type: number, minimum: 0, exclusiveMinimum: true, maximum: 1000000000 }
    SalesOrder:
      type: object
      required:
        [
          id,
          number,
          customer,
          materialId,
          itemCode,
          itemName,
          unit,
          quantity,
          dueDate,
          isOverdue,
          status,
          version,
          updatedAt,
          allowedActions,
        ]
      properties:
        id: { type: string, format: uuid }
        number: { type: string }
        customer: { type: string }
        materialId: { type: string, format: uuid }
        itemCode: { type: string }
        itemName: { type: string }
        unit: { type: string }
        quantity: { type: number }
        dueDate: { type: string, format: date }
        isOverdue: { type: boolean }
        status: { $ref: "#/components/schemas/SalesOrderStatus" }
        version: { type: integer }
        updatedAt: { type: string, format: date-time }
        allowedActions: { type: array, items: { $ref: "#/components/schemas/SalesOrderAction" } }
    SalesOrderPage:
      type: object
      required: [items, openCount]
      properties:
        items: { type: array, items: { $ref: "#/components/schemas/SalesOrder" } }
        nextCursor: { type: string }
        openCount:
          { type: integer, description: "The number of open orders, whatever the filters." }
    SalesOrderInput:
      type: object
      required: [number, customer, itemCode, quantity, dueDate]
      properties:
        id: { type: string, format: uuid }
        number: { $ref: "#/components/schemas/Title" }
        customer: { $ref: "#/components/schemas/Title" }
        itemCode: { $ref: "#/components/schemas/Title" }
        quantity: { $ref: "#/components/schemas/SalesOrderQuantity" }
        dueDate: { type: string, format: date }
    SalesOrderPatch:
      type: object
      required: [version]
      properties:
        version: { $ref: "#/components/schemas/Version" }
        number: { $ref: "#/components/schemas/Title" }
        customer: { $ref: "#/components/schemas/Title" }
        itemCode: { $ref: "#/components/schemas/Title" }
        quantity: { $ref: "#/components/schemas/SalesOrderQuantity" }
        dueDate: { type: string, format: date }
    SalesOrderTransition:
      type: object
      required: [state, version]
      properties:
        state: { $ref: "#/components/schemas/SalesOrderStatus" }
        version: { $ref: "#/components/schemas/Version" }
        comment: { $ref: "#/components/schemas/LongText" }
