paths:
  /materials:
    get:
      operationId: listMaterials
      summary: List materials by code, searching code, name, location and barcodes
      tags: [Materials, StockMoves, Users]
      x-roles: [everyRole]
      parameters:
        - $ref: "#/components/parameters/Limit"
        - $ref: "#/components/parameters/Cursor"
        - $ref: "#/components/parameters/UpdatedSince"
        - $ref: "#/components/parameters/Query"
        - {
            name: archived,
            in: query,
            description: "True lists the archived materials instead of the active ones.",
            schema: { type: boolean },
          }
      responses:
        "200":
          description: One page of materials.
          content:
            application/json:
              schema: { $ref: "#/components/schemas/MaterialPage" }
    post:
      operationId: createMaterial
      summary: Create a material with its opening stock
      tags: [Materials, StockMoves]
      x-roles: [lead, head, manager, admin]
      requestBody:
        required: true
        content:
          application/json:
            schema: { $ref: "#/components/schemas/MaterialInput" }
      responses:
        "201":
          description: The new material.
          content:
            application/json:
              schema: { $ref: "#/components/schemas/Material" }
        "200":
          description: The material that already has this id.
          content:
            application/json:
              schema: { $ref: "#/components/schemas/Material" }
  /materials/{id}:
    get:
      operationId: getMaterial
      summary: Read a material
      tags: [Materials, StockMoves, Users]
      x-roles: [everyRole]
      parameters:
        - $ref: "#/components/parameters/Id"
      responses:
        "200":
          description: The material.
          content:
            application/json:
              schema: { $ref: "#/components/schemas/Material" }
    patch:
      operationId: updateMaterial
      summary: Edit, archive or restore a material
      tags: [Materials]
      x-roles: [lead, head, manager, admin]
      parameters:
        - $ref: "#/components/parameters/Id"
      requestBody:
        required: true
        content:
          application/json:
            schema: { $ref: "#/components/schemas/MaterialPatch" }
      responses:
        "200":
          description: The updated material.
          content:
            application/json:
              schema: { $ref: "#/components/schemas/Material" }
  /material-changes:
    get:
      operationId: listMaterialChanges
      summary: Synchronise the offline material catalogue
      tags: [Materials, StockMoves]
      x-roles: [everyRole]
      parameters:
        - {
            name: cursor,
            in: query,
            description: "The nextCursor of the previous response.",
            schema: { type: string, maxLength: 20000 },
          }
        - { name: limit, in: query, schema: { type: integer, minimum: 1, maximum: 5000 } }
      responses:
        "200":
          description: The materials whose data or stock changed after the cursor.
          content:
            application/json:
              schema: { $ref: "#/components/schemas/MaterialChangePage" }
components:
  schemas:
    MaterialAction: { type: string, enum: [book, count, edit, archive, restore] }
    Material:
      type: object
      required:
        [
          id,
          code,
          name,
          unit,
          barcodes,
          onHand,
          leadTimeWeeks,
          safetyStock,
          lotMultiple,
          archived,
          version,
          updatedAt,
          allowedActions,
        ]
      properties:
        id: { type: string, format: uuid }
        code: { type: string }
        name: { type: string }
        unit: { type: string }
        location: { type: string }
        barcodes: { type: array, items: { type: string } }
        onHand: { type: integer }
        leadTimeWeeks: { type: integer }
        safetyStock: { type: number }
        lotMultiple: { type: number }
        archived: { type: boolean }
        version: { type: integer }
        updatedAt: { type: string, format: date-time }
        allowedActions: { type: array, items: { $ref: "#/components/schemas/MaterialAction" } }
    MaterialPage:
      type: object
      required: [items]
      properties:
        items: { type: array, items: { $ref: "#/components/schemas/Material" } }
        nextCursor: { type: string }
    MaterialInput:
      type: object
      required: [code, name]
      properties:
        id: { type: string, format: uuid }
        code: { $ref: "#/components/schemas/Title" }
        name: { $ref: "#/components/schemas/Title" }
        unit: { $ref: "#/components/schemas/ShortText" }
        location: { $ref: "#/components/schemas/ShortText" }
        barcodes: { type: array, maxItems: 50, items: { $ref: "#/components/schemas/Title" } }
        leadTimeWeeks: { type: integer, minimum: 0, maximum: 104 }
        safetyStock: { type: number, minimum: 0, maximum: 1000000000 }
        lotMultiple: { type: number, minimum: 0, exclusiveMinimum: true, maximum: 1000000000 }
        openingStock: { type: integer, minimum: 0, maximum: 1000000000 }
    MaterialPatch:
      type: object
      description: The barcodes replace the stored list. An empty location clears it.
      required: [version]
      properties:
        version: { $ref: "#/components/schemas/Version" }
        code: { $ref: "#/components/schemas/Title" }
        name: { $ref: "#/components/schemas/Title" }
        unit: { $ref: "#/components/schemas/ShortText" }
        location: { $ref: "#/components/schemas/ShortText" }
        barcodes: { type: array, maxItems: 50, items: { $ref: "#/components/schemas/Title" } }
        leadTimeWeeks: { type: integer, minimum: 0, maximum: 104 }
        safetyStock: { type: number, minimum: 0, maximum: 1000000000 }
        lotMultiple: { type: number, minimum: 0, exclusiveMinimum: true, maximum: 1000000000 }
        archived: { type: boolean }
    MaterialChange:
      type: object
      description: The current state of one catalogue row.
      required: [id, code, name, unit, barcodes, archived, onHand]
      properties:
        id: { type: string, format: uuid }
        code: { type: string }
        name: { type: string }
        unit: { type: string }
        location: { type: string }
        barcodes: { type: array, items: { type: string } }
        archived: { type: boolean }
        onHand: { type: integer }
    MaterialChangePage:
      type: object
      required: [items, nextCursor, hasMore, isReset]
      properties:
        items: { type: array, items: { $ref: "#/components/schemas/MaterialChange" } }
        nextCursor: { type: string, description: "Store it with the items and send it next time." }
        hasMore:
          { type: boolean, description: "True when the next page is to be requested at once." }
        isReset:
          {
            type: boolean,
            description: "True on the first page of a full download. Discard the stored catalogue.",
          }
