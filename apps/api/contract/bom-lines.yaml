paths:
  /bom-products:
    get:
      operationId: listBomProducts
      summary: List top-level products by code; query also finds subassemblies
      tags: [BomLines, Materials]
      x-roles: [everyRole]
      parameters:
        - $ref: "#/components/parameters/Limit"
        - $ref: "#/components/parameters/Cursor"
        - $ref: "#/components/parameters/Query"
      responses:
        "200":
          description: One page of products.
          content:
            application/json:
              schema: { $ref: "#/components/schemas/BomProductPage" }
  /bom-lines:
    get:
      operationId: listBomLines
      summary: List an item's components (parentMaterialId) or where it is used (childMaterialId)
      description: With parentMaterialId, the order and query apply to the child; otherwise to the parent.
      tags: [BomLines, Materials, Users]
      x-roles: [everyRole]
      parameters:
        - $ref: "#/components/parameters/Limit"
        - $ref: "#/components/parameters/Cursor"
        - $ref: "#/components/parameters/UpdatedSince"
        - $ref: "#/components/parameters/Query"
        - { name: parentMaterialId, in: query, schema: { type: string, format: uuid } }
        - { name: childMaterialId, in: query, schema: { type: string, format: uuid } }
      responses:
        "200":
          description: One page of BOM lines.
          content:
            application/json:
              schema: { $ref: "#/components/schemas/BomLinePage" }
    post:
      operationId: createBomLine
      summary: Add a component to an item
      tags: [BomLines]
      x-roles: [lead, head, manager, admin]
      requestBody:
        required: true
        content:
          application/json:
            schema: { $ref: "#/components/schemas/BomLineInput" }
      responses:
        "201":
          description: The new BOM line.
          content: &bomLine
            application/json:
              schema: { $ref: "#/components/schemas/BomLine" }
        "200":
          description: The BOM line that already has this id.
          content: *bomLine
  /bom-lines/{id}:
    get:
      operationId: getBomLine
      summary: Read a BOM line
      tags: [BomLines, Materials, Users]
      x-roles: [everyRole]
      parameters:
        - $ref: "#/components/parameters/Id"
      responses:
        "200":
          description: The BOM line.
          content: *bomLine
    patch:
      operationId: updateBomLine
      summary: Change a BOM line's quantity
      tags: [BomLines]
      x-roles: [lead, head, manager, admin]
      parameters:
        - $ref: "#/components/parameters/Id"
      requestBody:
        required: true
        content:
          application/json:
            schema: { $ref: "#/components/schemas/BomLinePatch" }
      responses:
        "200":
          description: The updated BOM line.
          content: *bomLine
    delete:
      operationId: deleteBomLine
      summary: Remove a component from an item
      tags: [BomLines]
      x-roles: [lead, head, manager, admin]
      parameters:
        - $ref: "#/components/parameters/Id"
      responses:
        "204":
          description: The BOM line no longer exists.
components:
  schemas:
    BomLineAction: { type: string, enum: [edit, delete] }
    BomLineQuantity: { type: number, minimum: 0, exclusiveMinimum: true, maximum: 1000000000000000 }
    BomProduct:
      type: object
      required: [materialId, itemCode, itemName, unit, componentCount, hasParents]
      properties:
        materialId: { type: string, format: uuid }
        itemCode: { type: string }
        itemName: { type: string }
        unit: { type: string }
        componentCount: { type: integer }
        hasParents: { type: boolean }
    BomProductPage:
      type: object
      required: [items]
      properties:
        items: { type: array, items: { $ref: "#/components/schemas/BomProduct" } }
        nextCursor: { type: string }
    BomLine:
      type: object
      required:
        [
          id,
          parentMaterialId,
          parentItemCode,
          parentItemName,
          childMaterialId,
          childItemCode,
          childItemName,
          childUnit,
          qtyPer,
          hasChildren,
          hasParents,
          allowedActions,
          version,
          updatedAt,
        ]
      properties:
        id: { type: string, format: uuid }
        parentMaterialId: { type: string, format: uuid }
        parentItemCode: { type: string }
        parentItemName: { type: string }
        childMaterialId: { type: string, format: uuid }
        childItemCode: { type: string }
        childItemName: { type: string }
        childUnit: { type: string }
        qtyPer: { type: number }
        hasChildren: { type: boolean, description: The child has components of its own. }
        hasParents: { type: boolean, description: The parent is a component of another item. }
        allowedActions: { type: array, items: { $ref: "#/components/schemas/BomLineAction" } }
        version: { type: integer }
        updatedAt: { type: string, format: date-time }
    BomLinePage:
      type: object
      required: [items]
      properties:
        items: { type: array, items: { $ref: "#/components/schemas/BomLine" } }
        nextCursor: { type: string }
    BomLineInput:
      type: object
      required: [parentItemCode, childItemCode, qtyPer]
      properties:
        id: { type: string, format: uuid }
        parentItemCode: { $ref: "#/components/schemas/Title" }
        childItemCode: { $ref: "#/components/schemas/Title" }
        qtyPer: { $ref: "#/components/schemas/BomLineQuantity" }
    BomLinePatch:
      type: object
      required: [version]
      properties:
        version: { $ref: "#/components/schemas/Version" }
        qtyPer: { $ref: "#/components/schemas/BomLineQuantity" }
