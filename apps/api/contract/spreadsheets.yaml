paths:
  /imports/{importType}:
    post:
      operationId: importSpreadsheet
      summary: Preview or commit a CSV or xlsx file
      description: |
        With dryRun, nothing is stored, and issues and ambiguities are part of the 200 response.
        Without it, any issue or ambiguity refuses the whole file.
      tags: [Materials, StockMoves, SalesOrders, PlanLines, BomLines, MrpRuns]
      x-roles: [lead, head, manager, admin]
      parameters:
        - $ref: "#/components/parameters/ImportType"
        - { name: dryRun, in: query, schema: { type: boolean } }
      requestBody:
        required: true
        content:
          multipart/form-data:
            schema: { $ref: "#/components/schemas/ImportForm" }
      responses:
        "200":
          description: What the file changes, or has changed.
          content:
            application/json:
              schema: { $ref: "#/components/schemas/ImportResult" }
  /imports/{importType}/sample:
    get:
      operationId: getImportSample
      summary: Download an xlsx file with the expected columns and example rows
      tags: [Materials]
      x-roles: [lead, head, manager, admin]
      parameters:
        - $ref: "#/components/parameters/ImportType"
      responses:
        "200": &workbook
          description: An xlsx file.
          headers:
            Content-Disposition: { required: true, schema: { type: string } }
          content:
            application/vnd.openxmlformats-officedocument.spreadsheetml.sheet:
              schema: { type: string, format: binary }
  /exports/{resourceType}:
    get:
      operationId: exportSpreadsheet
      summary: Download a list as an xlsx file
      description: Each filter names the lists that it applies to. The others ignore it.
      tags:
        - Materials
        - StockMoves
        - SalesOrders
        - PlanLines
        - BomLines
        - MrpRuns
        - Records
        - Indicators
        - Changes
        - Topics
      x-roles: [everyRole]
      parameters:
        - name: resourceType
          in: path
          required: true
          schema: { $ref: "#/components/schemas/ExportType" }
        - name: query
          in: query
          description: materials, sales-orders, plan-lines, quality-records, changes, topics.
          schema: { type: string, maxLength: 200 }
        - name: materialId
          in: query
          description: bom-lines (the parent), sales-orders, plan-lines, quality-records, stock-moves, mrp-results.
          schema: { type: string, format: uuid }
        - name: departmentId
          in: query
          description: quality-records, actuals, changes, topics.
          schema: { type: string, format: uuid }
        - name: from
          in: query
          description: quality-records, stock-moves. Inclusive.
          schema: { type: string, format: date }
        - name: to
          in: query
          description: quality-records, stock-moves. Inclusive.
          schema: { type: string, format: date }
        - name: type
          in: query
          description: plan-lines.
          schema: { type: string, enum: [sop, forecast, mps, mrp] }
        - name: status
          in: query
          description: sales-orders.
          schema: { $ref: "#/components/schemas/SalesOrderStatus" }
        - name: outputId
          in: query
          description: quality-records. Gives each template field its own column.
          schema: { type: string, format: uuid }
        - name: lot
          in: query
          description: quality-records.
          schema: { type: string, maxLength: 200 }
        - name: verdict
          in: query
          description: quality-records.
          schema: { type: string, enum: [in_spec, out_of_spec, voided] }
        - name: awaitingReview
          in: query
          description: quality-records.
          schema: { type: boolean }
        - name: mine
          in: query
          description: quality-records, changes.
          schema: { type: boolean }
        - name: changeState
          in: query
          description: changes.
          schema: { $ref: "#/components/schemas/ChangeState" }
        - name: changeType
          in: query
          description: changes.
          schema: { $ref: "#/components/schemas/ChangeType" }
        - name: productRef
          in: query
          description: changes.
          schema: { $ref: "#/components/schemas/ShortText" }
        - name: module
          in: query
          description: topics.
          schema: { $ref: "#/components/schemas/TopicModule" }
        - name: kind
          in: query
          description: topics.
          schema: { $ref: "#/components/schemas/TopicKind" }
        - name: topicState
          in: query
          description: topics.
          schema: { $ref: "#/components/schemas/TopicState" }
        - name: unclosed
          in: query
          description: topics.
          schema: { type: boolean }
        - name: role
          in: query
          description: topics.
          schema: { $ref: "#/components/schemas/TopicRole" }
        - name: indicatorId
          in: query
          description: actuals.
          schema: { type: string, format: uuid }
        - name: runId
          in: query
          description: mrp-results. Defaults to the latest run.
          schema: { type: string, format: uuid }
      responses:
        "200": *workbook
components:
  parameters:
    ImportType:
      name: importType
      in: path
      required: true
      schema: { $ref: "#/components/schemas/ImportType" }
  schemas:
    ImportType: { type: string, enum: [materials, bom-lines, sales-orders, plan-lines] }
    ExportType:
      type: string
      enum:
        - materials
        - bom-lines
        - sales-orders
        - plan-lines
        - quality-records
        - stock-moves
        - actuals
        - changes
        - topics
        - mrp-results
    ImportForm:
      type: object
      description: Every part except file is optional text.
      required: [file]
      properties:
        file: { type: string, format: binary }
        mapping:
          type: string
          description: |
            A JSON object from field key to column index or header, such as {"code":2,"name":"Title"}.
            It replaces the suggested mapping, so a field that it omits is not imported.
        excludedRows: { type: string, description: "Row numbers, such as 19,47." }
        encoding: { type: string, description: A choice of the encoding ambiguity. }
        decimalSeparator: { type: string, description: point or comma. }
        dateOrder: { type: string, description: "dmy, mdy or ymd." }
        sheet: { type: string, description: One of sheetNames. }
        headerRow: { type: string, description: "A row number, or 0 for a file without a header." }
        planType:
          type: string
          description: sop, forecast, mps or mrp, for plan lines whose row has no type.
    ImportResult:
      type: object
      required:
        - canCommit
        - isCommitted
        - sheetNames
        - headerRow
        - columns
        - fields
        - ambiguities
        - issues
        - issueCount
        - issueRows
        - notices
        - rowCount
        - newCount
        - changedCount
        - unchangedCount
        - duplicateCount
        - excludedCount
      properties:
        canCommit: { type: boolean, description: There is no issue and no ambiguity. }
        isCommitted: { type: boolean }
        sheet: { type: string }
        sheetNames: { type: array, items: { type: string } }
        headerRow: { type: integer }
        columns: { type: array, items: { $ref: "#/components/schemas/ImportColumn" } }
        fields: { type: array, items: { $ref: "#/components/schemas/ImportField" } }
        ambiguities: { type: array, items: { $ref: "#/components/schemas/ImportAmbiguity" } }
        issues:
          type: array
          description: The first 200, by row.
          items: { $ref: "#/components/schemas/ImportIssue" }
        issueCount: { type: integer }
        issueRows:
          type: array
          description: Every row that has an issue.
          items: { type: integer }
        notices: { type: array, description: Remarks that do not block., items: { type: string } }
        rowCount: { type: integer, description: Non-blank rows below the header. }
        newCount: { type: integer }
        changedCount: { type: integer }
        unchangedCount: { type: integer }
        duplicateCount: { type: integer, description: Rows that repeat an earlier row. }
        excludedCount: { type: integer }
    ImportColumn:
      type: object
      required: [index, header, samples]
      properties:
        index: { type: integer, description: 0-based. }
        header: { type: string, description: "Column C when the file gives none." }
        samples: { type: array, items: { type: string } }
    ImportField:
      type: object
      required: [key, label, required]
      properties:
        key: { type: string }
        label: { type: string }
        required: { type: boolean }
        columnIndex:
          { type: integer, description: "The column in use: suggested, or from mapping." }
    ImportAmbiguity:
      type: object
      description: Send the request again with a choice's value in the form part that option names.
      required: [option, message, choices]
      properties:
        option: { type: string, enum: [encoding, decimalSeparator, dateOrder] }
        message: { type: string }
        choices: { type: array, items: { $ref: "#/components/schemas/ImportChoice" } }
    ImportChoice:
      type: object
      required: [value, label]
      properties:
        value: { type: string }
        label: { type: string }
    ImportIssue:
      type: object
      description: An issue without a row concerns the mapping or the whole file.
      required: [message]
      properties:
        row: { type: integer, description: The row number that a spreadsheet program shows. }
        field: { type: string }
        column: { type: string, description: The column's header. }
        value: { type: string }
        message: { type: string }
