paths:
  /boards:
    get:
      operationId: listBoards
      summary: List boards by name, each with its last value
      tags: [Boards, Departments]
      x-roles: [everyRole]
      parameters:
        - $ref: "#/components/parameters/Limit"
        - $ref: "#/components/parameters/Cursor"
        - $ref: "#/components/parameters/UpdatedSince"
        - $ref: "#/components/parameters/Query"
        - { name: departmentId, in: query, schema: { type: string, format: uuid } }
      responses:
        "200":
          description: One page of boards.
          content:
            application/json:
              schema: { $ref: "#/components/schemas/BoardPage" }
    post:
      operationId: createBoard
      summary: Create a board
      tags: [Boards]
      x-roles: [head, manager, admin]
      requestBody:
        required: true
        content:
          application/json:
            schema: { $ref: "#/components/schemas/BoardInput" }
      responses:
        "201":
          description: The new board.
          content:
            application/json:
              schema: { $ref: "#/components/schemas/Board" }
        "200":
          description: The board that already has this id.
          content:
            application/json:
              schema: { $ref: "#/components/schemas/Board" }
  /boards/{id}:
    get:
      operationId: getBoard
      summary: Read a board
      tags: [Boards, Departments]
      x-roles: [everyRole]
      parameters:
        - $ref: "#/components/parameters/Id"
      responses:
        "200":
          description: The board.
          content:
            application/json:
              schema: { $ref: "#/components/schemas/Board" }
    patch:
      operationId: updateBoard
      summary: Edit a board
      tags: [Boards]
      x-roles: [head, manager, admin]
      parameters:
        - $ref: "#/components/parameters/Id"
      requestBody:
        required: true
        content:
          application/json:
            schema: { $ref: "#/components/schemas/BoardPatch" }
      responses:
        "200":
          description: The updated board.
          content:
            application/json:
              schema: { $ref: "#/components/schemas/Board" }
    delete:
      operationId: deleteBoard
      summary: Delete a board with its history
      tags: [Boards]
      x-roles: [head, manager, admin]
      parameters:
        - $ref: "#/components/parameters/Id"
      responses:
        "204":
          description: The board no longer exists.
  /boards/{id}/values:
    get:
      operationId: listBoardValues
      summary: List a board's values, newest first
      tags: [Boards, Users]
      x-roles: [everyRole]
      parameters:
        - $ref: "#/components/parameters/Id"
        - $ref: "#/components/parameters/Limit"
        - $ref: "#/components/parameters/Cursor"
        - $ref: "#/components/parameters/UpdatedSince"
      responses:
        "200":
          description: One page of values.
          content:
            application/json:
              schema: { $ref: "#/components/schemas/BoardValuePage" }
    post:
      operationId: createBoardValue
      summary: Enter a board value
      tags: [Boards]
      x-roles: [everyRole]
      parameters:
        - $ref: "#/components/parameters/Id"
      requestBody:
        required: true
        content:
          application/json:
            schema: { $ref: "#/components/schemas/BoardValueInput" }
      responses:
        "201":
          description: The new value.
          content:
            application/json:
              schema: { $ref: "#/components/schemas/BoardValue" }
        "200":
          description: The value that already has this clientId.
          content:
            application/json:
              schema: { $ref: "#/components/schemas/BoardValue" }
components:
  schemas:
    BoardStatus: { type: string, enum: [green, amber, red] }
    BoardAction: { type: string, enum: [enterValue, edit, delete, startTopic] }
    Board:
      type: object
      description: The status and the last value are absent until a value is entered.
      required:
        [
          id,
          departmentId,
          departmentName,
          name,
          unit,
          direction,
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
        direction: { $ref: "#/components/schemas/TargetDirection" }
        amberThreshold: { type: number }
        redThreshold: { type: number }
        status: { $ref: "#/components/schemas/BoardStatus" }
        lastValue: { type: number }
        lastEnteredAt: { type: string, format: date-time }
        version: { type: integer }
        updatedAt: { type: string, format: date-time }
        allowedActions: { type: array, items: { $ref: "#/components/schemas/BoardAction" } }
    BoardPage:
      type: object
      required: [items]
      properties:
        items: { type: array, items: { $ref: "#/components/schemas/Board" } }
        nextCursor: { type: string }
    BoardInput:
      type: object
      required: [name]
      properties:
        id: { type: string, format: uuid }
        departmentId: { type: string, format: uuid }
        name: { $ref: "#/components/schemas/Title" }
        unit: { $ref: "#/components/schemas/ShortText" }
        direction: { $ref: "#/components/schemas/TargetDirection" }
        amberThreshold: { $ref: "#/components/schemas/Decimal" }
        redThreshold: { $ref: "#/components/schemas/Decimal" }
    BoardPatch:
      type: object
      required: [version]
      properties:
        version: { $ref: "#/components/schemas/Version" }
        departmentId: { type: string, format: uuid }
        name: { $ref: "#/components/schemas/Title" }
        unit: { $ref: "#/components/schemas/ShortText" }
        direction: { $ref: "#/components/schemas/TargetDirection" }
        amberThreshold:
          { type: number, nullable: true, minimum: -1000000000000000, maximum: 1000000000000000 }
        redThreshold:
          { type: number, nullable: true, minimum: -1000000000000000, maximum: 1000000000000000 }
    BoardValue:
      type: object
      required: [id, clientId, boardId, value, status, enteredBy, author, enteredAt, receivedAt]
      properties:
        id: { type: string, format: uuid }
        clientId: { type: string, format: uuid }
        boardId: { type: string, format: uuid }
        value: { type: number }
        status: { $ref: "#/components/schemas/BoardStatus" }
        enteredBy: { type: string, format: uuid }
        author: { $ref: "#/components/schemas/UserSummary" }
        enteredAt: { type: string, format: date-time }
        receivedAt: { type: string, format: date-time }
    BoardValuePage:
      type: object
      required: [items]
      properties:
        items: { type: array, items: { $ref: "#/components/schemas/BoardValue" } }
        nextCursor: { type: string }
    BoardValueInput:
      type: object
      description: The status is required for a board without thresholds, and ignored otherwise.
      required: [clientId, value]
      properties:
        clientId: { type: string, format: uuid }
        value: { $ref: "#/components/schemas/Decimal" }
        status: { $ref: "#/components/schemas/BoardStatus" }
        enteredAt: { type: string, format: date-time }
