paths:
  /stock-moves:
    get:
      operationId: listStockMoves
      summary: List stock moves, newest first
      tags: [StockMoves, Materials, Users]
      x-roles: [everyRole]
      parameters:
        - $ref: "#/components/parameters/Limit"
        - $ref: "#/components/parameters/Cursor"
        - $ref: "#/components/parameters/UpdatedSince"
        - { name: materialId, in: query, schema: { type: string, format: uuid } }
        - { name: by, in: query, schema: { type: string, format: uuid } }
        - {
            name: comment,
            in: query,
            description: "The whole comment; needs materialId. A sales order's moves have its number as their comment.",
            schema: { $ref: "#/components/schemas/Title" },
          }
      responses:
        "200":
          description: One page of moves.
          content:
            application/json:
              schema: { $ref: "#/components/schemas/StockMovePage" }
    post:
      operationId: createStockMove
      summary: Book stock in or out
      tags: [StockMoves]
      x-roles: [everyRole]
      requestBody:
        required: true
        content:
          application/json:
            schema: { $ref: "#/components/schemas/StockMoveInput" }
      responses:
        "201":
          description: The new move.
          content:
            application/json:
              schema: { $ref: "#/components/schemas/StockMove" }
        "200":
          description: The move that already has this clientId.
          content:
            application/json:
              schema: { $ref: "#/components/schemas/StockMove" }
  /materials/{id}/counts:
    post:
      operationId: createStockCount
      summary: Book the difference between counted and shown stock
      tags: [StockMoves]
      x-roles: [lead, head, manager, admin]
      parameters:
        - $ref: "#/components/parameters/Id"
      requestBody:
        required: true
        content:
          application/json:
            schema: { $ref: "#/components/schemas/StockCountInput" }
      responses:
        "201":
          description: The new count.
          content:
            application/json:
              schema: { $ref: "#/components/schemas/StockCount" }
        "200":
          description: The count that already has this id.
          content:
            application/json:
              schema: { $ref: "#/components/schemas/StockCount" }
components:
  schemas:
    StockMoveDirection: { type: string, enum: [in, out] }
    StockMoveReason: { type: string, enum: [booking, opening, count] }
    StockMove:
      type: object
      required:
        [
          id,
          clientId,
          materialId,
          materialCode,
          materialName,
          unit,
          onHand,
          direction,
          quantity,
          reason,
          by,
          author,
          at,
          receivedAt,
        ]
      properties:
        id: { type: string, format: uuid }
        clientId: { type: string, format: uuid }
        materialId: { type: string, format: uuid }
        materialCode: { type: string }
        materialName: { type: string }
        unit: { type: string }
        onHand: { type: integer, description: "The material's stock at the time of this response." }
        direction: { $ref: "#/components/schemas/StockMoveDirection" }
        quantity: { type: integer }
        reason: { $ref: "#/components/schemas/StockMoveReason" }
        comment: { type: string }
        by: { type: string, format: uuid }
        author: { $ref: "#/components/schemas/UserSummary" }
        at: { type: string, format: date-time }
        receivedAt: { type: string, format: date-time }
    StockMovePage:
      type: object
      required: [items]
      properties:
        items: { type: array, items: { $ref: "#/components/schemas/StockMove" } }
        nextCursor: { type: string }
    StockMoveInput:
      type: object
      required: [clientId, materialId, direction, quantity]
      properties:
        clientId: { type: string, format: uuid }
        materialId: { type: string, format: uuid }
        direction: { $ref: "#/components/schemas/StockMoveDirection" }
        quantity: { type: integer, minimum: 1, maximum: 1000000000 }
        at: { type: string, format: date-time }
        comment: { $ref: "#/components/schemas/LongText" }
    StockCount:
      type: object
      description: A count that equals the stock has no move.
      required: [onHand]
      properties:
        onHand: { type: integer }
        move: { $ref: "#/components/schemas/StockMove" }
    StockCountInput:
      type: object
      required: [countedQuantity, onHand]
      properties:
        id: { type: string, format: uuid }
        countedQuantity: { type: integer, minimum: 0, maximum: 1000000000 }
        onHand:
          {
            type: integer,
            minimum: 0,
            maximum: 9007199254740991,
            description: "The stock shown to the user. Any other current stock is a version_conflict.",
          }
        comment: { $ref: "#/components/schemas/LongText" }
