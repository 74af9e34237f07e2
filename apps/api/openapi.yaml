# Joined from contract/*.yaml by `npm run generate`. Edit those files.
openapi: 3.0.3
info:
  title: Rondel API
  version: 0.1.0
  description: >
    `x-roles` lists who may call an operation: roles, `everyRole` (any user of
    the organisation),

    `authenticated` (any account) or `public`.


    The first tag of an operation names its handler file. A read lists the tags
    that it depends on,

    and a write lists the tags that it changes. Clients refetch by these tags.
security:
  - bearerAuth: []
paths:
  /audit-entries:
    get:
      operationId: listAuditEntries
      summary: List the history of one resource, newest first
      tags:
        - AuditEntries
        - Users
        - Projects
        - Milestones
        - Nodes
        - Outputs
        - Files
        - Boards
        - Indicators
        - Changes
        - Topics
        - Materials
        - SalesOrders
        - Records
        - ControlCharts
        - Departments
        - Organisation
        - Invitations
        - PlanLines
        - BomLines
      x-roles:
        - everyRole
      parameters:
        - name: refType
          in: query
          required: true
          schema:
            $ref: "#/components/schemas/RefType"
        - name: refId
          in: query
          required: true
          schema:
            type: string
            format: uuid
        - $ref: "#/components/parameters/Limit"
        - $ref: "#/components/parameters/Cursor"
      responses:
        "200":
          description: One page of audit entries.
          content:
            application/json:
              schema:
                $ref: "#/components/schemas/AuditEntryPage"
        default:
          $ref: "#/components/responses/Error"
  /boards:
    get:
      operationId: listBoards
      summary: List boards by name, each with its last value
      tags:
        - Boards
        - Departments
      x-roles:
        - everyRole
      parameters:
        - $ref: "#/components/parameters/Limit"
        - $ref: "#/components/parameters/Cursor"
        - $ref: "#/components/parameters/UpdatedSince"
        - $ref: "#/components/parameters/Query"
        - name: departmentId
          in: query
          schema:
            type: string
            format: uuid
      responses:
        "200":
          description: One page of boards.
          content:
            application/json:
              schema:
                $ref: "#/components/schemas/BoardPage"
        default:
          $ref: "#/components/responses/Error"
    post:
      operationId: createBoard
      summary: Create a board
      tags:
        - Boards
      x-roles:
        - head
        - manager
        - admin
      requestBody:
        required: true
        content:
          application/json:
            schema:
              $ref: "#/components/schemas/BoardInput"
      responses:
        "200":
          description: The board that already has this id.
          content:
            application/json:
              schema:
                $ref: "#/components/schemas/Board"
        "201":
          description: The new board.
          content:
            application/json:
              schema:
                $ref: "#/components/schemas/Board"
        default:
          $ref: "#/components/responses/Error"
  /boards/{id}:
    get:
      operationId: getBoard
      summary: Read a board
      tags:
        - Boards
        - Departments
      x-roles:
        - everyRole
      parameters:
        - $ref: "#/components/parameters/Id"
      responses:
        "200":
          description: The board.
          content:
            application/json:
              schema:
                $ref: "#/components/schemas/Board"
        default:
          $ref: "#/components/responses/Error"
    patch:
      operationId: updateBoard
      summary: Edit a board
      tags:
        - Boards
      x-roles:
        - head
        - manager
        - admin
      parameters:
        - $ref: "#/components/parameters/Id"
      requestBody:
        required: true
        content:
          application/json:
            schema:
              $ref: "#/components/schemas/BoardPatch"
      responses:
        "200":
          description: The updated board.
          content:
            application/json:
              schema:
                $ref: "#/components/schemas/Board"
        default:
          $ref: "#/components/responses/Error"
    delete:
      operationId: deleteBoard
      summary: Delete a board with its history
      tags:
        - Boards
      x-roles:
        - head
        - manager
        - admin
      parameters:
        - $ref: "#/components/parameters/Id"
      responses:
        "204":
          description: The board no longer exists.
        default:
          $ref: "#/components/responses/Error"
  /boards/{id}/values:
    get:
      operationId: listBoardValues
      summary: List a board's values, newest first
      tags:
        - Boards
        - Users
      x-roles:
        - everyRole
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
              schema:
                $ref: "#/components/schemas/BoardValuePage"
        default:
          $ref: "#/components/responses/Error"
    post:
      operationId: createBoardValue
      summary: Enter a board value
      tags:
        - Boards
      x-roles:
        - everyRole
      parameters:
        - $ref: "#/components/parameters/Id"
      requestBody:
        required: true
        content:
          application/json:
            schema:
              $ref: "#/components/schemas/BoardValueInput"
      responses:
        "200":
          description: The value that already has this clientId.
          content:
            application/json:
              schema:
                $ref: "#/components/schemas/BoardValue"
        "201":
          description: The new value.
          content:
            application/json:
              schema:
                $ref: "#/components/schemas/BoardValue"
        default:
          $ref: "#/components/responses/Error"
  /bom-products:
    get:
      operationId: listBomProducts
      summary: List top-level products by code; query also finds subassemblies
      tags:
        - BomLines
        - Materials
      x-roles:
        - everyRole
      parameters:
        - $ref: "#/components/parameters/Limit"
        - $ref: "#/components/parameters/Cursor"
        - $ref: "#/components/parameters/Query"
      responses:
        "200":
          description: One page of products.
          content:
            application/json:
              schema:
                $ref: "#/components/schemas/BomProductPage"
        default:
          $ref: "#/components/responses/Error"
  /bom-lines:
    get:
      operationId: listBomLines
      summary: List an item's components (parentMaterialId) or where it is used
        (childMaterialId)
      description: With parentMaterialId, the order and query apply to the child;
        otherwise to the parent.
      tags:
        - BomLines
        - Materials
        - Users
      x-roles:
        - everyRole
      parameters:
        - $ref: "#/components/parameters/Limit"
        - $ref: "#/components/parameters/Cursor"
        - $ref: "#/components/parameters/UpdatedSince"
        - $ref: "#/components/parameters/Query"
        - name: parentMaterialId
          in: query
          schema:
            type: string
            format: uuid
        - name: childMaterialId
          in: query
          schema:
            type: string
            format: uuid
      responses:
        "200":
          description: One page of BOM lines.
          content:
            application/json:
              schema:
                $ref: "#/components/schemas/BomLinePage"
        default:
          $ref: "#/components/responses/Error"
    post:
      operationId: createBomLine
      summary: Add a component to an item
      tags:
        - BomLines
      x-roles:
        - lead
        - head
        - manager
        - admin
      requestBody:
        required: true
        content:
          application/json:
            schema:
              $ref: "#/components/schemas/BomLineInput"
      responses:
        "200":
          description: The BOM line that already has this id.
          content:
            application/json:
              schema:
                $ref: "#/components/schemas/BomLine"
        "201":
          description: The new BOM line.
          content:
            application/json:
              schema:
                $ref: "#/components/schemas/BomLine"
        default:
          $ref: "#/components/responses/Error"
  /bom-lines/{id}:
    get:
      operationId: getBomLine
      summary: Read a BOM line
      tags:
        - BomLines
        - Materials
        - Users
      x-roles:
        - everyRole
      parameters:
        - $ref: "#/components/parameters/Id"
      responses:
        "200":
          description: The BOM line.
          content:
            application/json:
              schema:
                $ref: "#/components/schemas/BomLine"
        default:
          $ref: "#/components/responses/Error"
    patch:
      operationId: updateBomLine
      summary: Change a BOM line's quantity
      tags:
        - BomLines
      x-roles:
        - lead
        - head
        - manager
        - admin
      parameters:
        - $ref: "#/components/parameters/Id"
      requestBody:
        required: true
        content:
          application/json:
            schema:
              $ref: "#/components/schemas/BomLinePatch"
      responses:
        "200":
          description: The updated BOM line.
          content:
            application/json:
              schema:
                $ref: "#/components/schemas/BomLine"
        default:
          $ref: "#/components/responses/Error"
    delete:
      operationId: deleteBomLine
      summary: Remove a component from an item
      tags:
        - BomLines
      x-roles:
        - lead
        - head
        - manager
        - admin
      parameters:
        - $ref: "#/components/parameters/Id"
      responses:
        "204":
          description: The BOM line no longer exists.
        default:
          $ref: "#/components/responses/Error"
  /changes:
    get:
      operationId: listChanges
      summary: List changes, newest first
      tags:
        - Changes
        - Users
        - Departments
      x-roles:
        - everyRole
      parameters:
        - $ref: "#/components/parameters/Limit"
        - $ref: "#/components/parameters/Cursor"
        - $ref: "#/components/parameters/UpdatedSince"
        - $ref: "#/components/parameters/Query"
        - name: state
          in: query
          schema:
            $ref: "#/components/schemas/ChangeState"
        - name: type
          in: query
          schema:
            $ref: "#/components/schemas/ChangeType"
        - name: productRef
          in: query
          description: Matches the whole value, ignoring case.
          schema:
            $ref: "#/components/schemas/ShortText"
        - name: departmentId
          in: query
          schema:
            type: string
            format: uuid
        - name: mine
          in: query
          description: Keeps the changes that the caller created.
          schema:
            type: boolean
      responses:
        "200":
          description: One page of changes.
          content:
            application/json:
              schema:
                $ref: "#/components/schemas/ChangePage"
        default:
          $ref: "#/components/responses/Error"
    post:
      operationId: createChange
      summary: Create a draft change
      tags:
        - Changes
      x-roles:
        - everyRole
      requestBody:
        required: true
        content:
          application/json:
            schema:
              $ref: "#/components/schemas/ChangeInput"
      responses:
        "200":
          description: The change that already has this id.
          content:
            application/json:
              schema:
                $ref: "#/components/schemas/Change"
        "201":
          description: The new change.
          content:
            application/json:
              schema:
                $ref: "#/components/schemas/Change"
        default:
          $ref: "#/components/responses/Error"
  /changes/{id}:
    get:
      operationId: getChange
      summary: Read a change with its checklist
      tags:
        - Changes
        - Users
        - Departments
      x-roles:
        - everyRole
      parameters:
        - $ref: "#/components/parameters/Id"
      responses:
        "200":
          description: The change.
          content:
            application/json:
              schema:
                $ref: "#/components/schemas/Change"
        default:
          $ref: "#/components/responses/Error"
    patch:
      operationId: updateChange
      summary: Edit a draft, or record the change point and product status of an
        approved change
      tags:
        - Changes
      x-roles:
        - everyRole
      parameters:
        - $ref: "#/components/parameters/Id"
      requestBody:
        required: true
        content:
          application/json:
            schema:
              $ref: "#/components/schemas/ChangePatch"
      responses:
        "200":
          description: The updated change.
          content:
            application/json:
              schema:
                $ref: "#/components/schemas/Change"
        default:
          $ref: "#/components/responses/Error"
  /changes/{id}/transitions:
    post:
      operationId: transitionChange
      summary: Submit, approve, reject, implement, close or revise a change
      tags:
        - Changes
      x-roles:
        - everyRole
      parameters:
        - $ref: "#/components/parameters/Id"
      requestBody:
        required: true
        content:
          application/json:
            schema:
              $ref: "#/components/schemas/ChangeTransition"
      responses:
        "200":
          description: The change in its new state.
          content:
            application/json:
              schema:
                $ref: "#/components/schemas/Change"
        default:
          $ref: "#/components/responses/Error"
  /changes/{id}/checklist/{itemId}:
    patch:
      operationId: tickChangeChecklistItem
      summary: Mark a related element as updated, or clear the mark
      tags:
        - Changes
      x-roles:
        - everyRole
      parameters:
        - $ref: "#/components/parameters/Id"
        - name: itemId
          in: path
          required: true
          schema:
            type: string
            format: uuid
      requestBody:
        required: true
        content:
          application/json:
            schema:
              $ref: "#/components/schemas/ChangeChecklistItemPatch"
      responses:
        "200":
          description: The change, with its version unchanged.
          content:
            application/json:
              schema:
                $ref: "#/components/schemas/Change"
        default:
          $ref: "#/components/responses/Error"
  /outputs/{id}/control-chart:
    get:
      operationId: getControlChart
      summary: Read the control chart of a template's number field
      tags:
        - ControlCharts
        - Records
        - Outputs
        - Projects
        - Users
      x-roles:
        - everyRole
      parameters:
        - $ref: "#/components/parameters/Id"
        - name: fieldKey
          in: query
          description: Defaults to the field of the latest rule violation message, else
            the first number field.
          schema:
            $ref: "#/components/schemas/ShortText"
        - name: limit
          in: query
          description: The number of latest points. Defaults to 100.
          schema:
            type: integer
            minimum: 1
            maximum: 500
        - name: from
          in: query
          schema:
            type: string
            format: date-time
        - name: to
          in: query
          schema:
            type: string
            format: date-time
      responses:
        "200":
          description: The chart.
          content:
            application/json:
              schema:
                $ref: "#/components/schemas/ControlChart"
        default:
          $ref: "#/components/responses/Error"
  /outputs/{id}/control-chart/baseline:
    post:
      operationId: fixControlChartBaseline
      summary: Fix the control limits from a baseline
      tags:
        - ControlCharts
      x-roles:
        - lead
        - head
        - manager
        - admin
      parameters:
        - $ref: "#/components/parameters/Id"
      requestBody:
        required: true
        content:
          application/json:
            schema:
              $ref: "#/components/schemas/ControlChartBaselineInput"
      responses:
        "200":
          description: The chart.
          content:
            application/json:
              schema:
                $ref: "#/components/schemas/ControlChart"
        default:
          $ref: "#/components/responses/Error"
    delete:
      operationId: releaseControlChartBaseline
      summary: Let the control limits follow the shown data again
      tags:
        - ControlCharts
      x-roles:
        - lead
        - head
        - manager
        - admin
      parameters:
        - $ref: "#/components/parameters/Id"
        - name: fieldKey
          in: query
          required: true
          schema:
            $ref: "#/components/schemas/ShortText"
      responses:
        "200":
          description: The chart.
          content:
            application/json:
              schema:
                $ref: "#/components/schemas/ControlChart"
        default:
          $ref: "#/components/responses/Error"
  /outputs/{id}/control-chart/rules:
    post:
      operationId: setControlChartRules
      summary: Choose the Nelson rules of a chart
      tags:
        - ControlCharts
      x-roles:
        - lead
        - head
        - manager
        - admin
      parameters:
        - $ref: "#/components/parameters/Id"
      requestBody:
        required: true
        content:
          application/json:
            schema:
              $ref: "#/components/schemas/ControlChartRulesInput"
      responses:
        "200":
          description: The chart.
          content:
            application/json:
              schema:
                $ref: "#/components/schemas/ControlChart"
        default:
          $ref: "#/components/responses/Error"
  /departments:
    get:
      operationId: listDepartments
      summary: List departments by name
      tags:
        - Departments
        - Users
      x-roles:
        - everyRole
      parameters:
        - $ref: "#/components/parameters/Limit"
        - $ref: "#/components/parameters/Cursor"
        - $ref: "#/components/parameters/UpdatedSince"
        - $ref: "#/components/parameters/Query"
      responses:
        "200":
          description: One page of departments.
          content:
            application/json:
              schema:
                $ref: "#/components/schemas/DepartmentPage"
        default:
          $ref: "#/components/responses/Error"
    post:
      operationId: createDepartment
      summary: Create a department
      tags:
        - Departments
      x-roles:
        - admin
      requestBody:
        required: true
        content:
          application/json:
            schema:
              $ref: "#/components/schemas/DepartmentInput"
      responses:
        "200":
          description: The department that already has this id.
          content:
            application/json:
              schema:
                $ref: "#/components/schemas/Department"
        "201":
          description: The new department.
          content:
            application/json:
              schema:
                $ref: "#/components/schemas/Department"
        default:
          $ref: "#/components/responses/Error"
  /departments/{id}:
    get:
      operationId: getDepartment
      summary: Read a department
      tags:
        - Departments
        - Users
      x-roles:
        - everyRole
      parameters:
        - $ref: "#/components/parameters/Id"
      responses:
        "200":
          description: The department.
          content:
            application/json:
              schema:
                $ref: "#/components/schemas/Department"
        default:
          $ref: "#/components/responses/Error"
    patch:
      operationId: updateDepartment
      summary: Rename a department or choose its head
      tags:
        - Departments
      x-roles:
        - admin
      parameters:
        - $ref: "#/components/parameters/Id"
      requestBody:
        required: true
        content:
          application/json:
            schema:
              $ref: "#/components/schemas/DepartmentPatch"
      responses:
        "200":
          description: The updated department.
          content:
            application/json:
              schema:
                $ref: "#/components/schemas/Department"
        default:
          $ref: "#/components/responses/Error"
    delete:
      operationId: deleteDepartment
      summary: Delete a department that has no members and no data
      tags:
        - Departments
      x-roles:
        - admin
      parameters:
        - $ref: "#/components/parameters/Id"
      responses:
        "204":
          description: The department no longer exists.
        default:
          $ref: "#/components/responses/Error"
  /files:
    get:
      operationId: listFiles
      summary: List the files of a resource, oldest first
      tags:
        - Files
        - Projects
        - Nodes
        - Outputs
        - Records
        - Topics
        - Changes
        - Users
      x-roles:
        - everyRole
      parameters:
        - name: parentType
          in: query
          required: true
          schema:
            $ref: "#/components/schemas/FileParentType"
        - name: parentId
          in: query
          required: true
          schema:
            type: string
            format: uuid
        - $ref: "#/components/parameters/Limit"
        - $ref: "#/components/parameters/Cursor"
        - $ref: "#/components/parameters/UpdatedSince"
      responses:
        "200":
          description: One page of files.
          content:
            application/json:
              schema:
                $ref: "#/components/schemas/FileRecordPage"
        default:
          $ref: "#/components/responses/Error"
    post:
      operationId: uploadFile
      summary: Attach a file of at most 20 MB
      tags:
        - Files
      x-roles:
        - everyRole
      requestBody:
        required: true
        content:
          multipart/form-data:
            schema:
              $ref: "#/components/schemas/FileInput"
      responses:
        "200":
          description: The file that already has this id.
          content:
            application/json:
              schema:
                $ref: "#/components/schemas/FileRecord"
        "201":
          description: The new file.
          content:
            application/json:
              schema:
                $ref: "#/components/schemas/FileRecord"
        default:
          $ref: "#/components/responses/Error"
  /files/{id}:
    delete:
      operationId: deleteFile
      summary: Delete a file
      tags:
        - Files
      x-roles:
        - everyRole
      parameters:
        - $ref: "#/components/parameters/Id"
      responses:
        "204":
          description: The file no longer exists.
        default:
          $ref: "#/components/responses/Error"
  /files/{id}/content:
    get:
      operationId: downloadFile
      summary: Download a file
      tags:
        - Files
      x-roles:
        - everyRole
      parameters:
        - $ref: "#/components/parameters/Id"
      responses:
        "200":
          description: The bytes, as an attachment with the stored media type.
          headers:
            Content-Disposition:
              required: true
              schema:
                type: string
            X-Content-Type-Options:
              required: true
              schema:
                type: string
          content:
            "*/*":
              schema:
                type: string
                format: binary
        default:
          $ref: "#/components/responses/Error"
  /health:
    get:
      operationId: getHealth
      summary: Report whether the server reaches its database
      tags:
        - Health
      x-roles:
        - public
      responses:
        "200":
          description: The server is ready.
          content:
            application/json:
              schema:
                type: object
                required:
                  - status
                properties:
                  status:
                    type: string
                    enum:
                      - ok
        default:
          $ref: "#/components/responses/Error"
      security: []
  /home:
    get:
      operationId: getHome
      summary: Read the counts, pending actions and set-up checklist of Home
      tags:
        - Home
        - Nodes
        - Projects
        - Outputs
        - Records
        - Boards
        - Indicators
        - StockMoves
        - Changes
        - Topics
        - Messages
        - Departments
        - Users
        - Invitations
        - Organisation
      x-roles:
        - everyRole
      responses:
        "200":
          description: The caller's Home.
          content:
            application/json:
              schema:
                $ref: "#/components/schemas/Home"
        default:
          $ref: "#/components/responses/Error"
  /pending-actions:
    get:
      operationId: listPendingActions
      summary: List what awaits the caller's decision, newest first
      tags:
        - Home
        - Records
        - Nodes
        - Projects
        - Changes
        - Topics
        - Departments
        - Users
        - Outputs
      x-roles:
        - everyRole
      parameters:
        - $ref: "#/components/parameters/Limit"
        - $ref: "#/components/parameters/Cursor"
      responses:
        "200":
          description: One page of pending actions.
          content:
            application/json:
              schema:
                $ref: "#/components/schemas/PendingActionPage"
        default:
          $ref: "#/components/responses/Error"
  /do-summary:
    get:
      operationId: getDoSummary
      summary: Read the figures of the Do tab
      tags:
        - Home
        - Records
        - Boards
        - Indicators
        - Changes
        - SalesOrders
        - Users
      x-roles:
        - everyRole
      responses:
        "200":
          description: Counts of what the caller may view.
          content:
            application/json:
              schema:
                $ref: "#/components/schemas/DoSummary"
        default:
          $ref: "#/components/responses/Error"
  /indicators:
    get:
      operationId: listIndicators
      summary: List indicators by name, each with up to 12 periods
      tags:
        - Indicators
        - Departments
      x-roles:
        - everyRole
      parameters:
        - $ref: "#/components/parameters/Limit"
        - $ref: "#/components/parameters/Cursor"
        - $ref: "#/components/parameters/UpdatedSince"
        - $ref: "#/components/parameters/Query"
        - name: departmentId
          in: query
          schema:
            type: string
            format: uuid
      responses:
        "200":
          description: One page of indicators.
          content:
            application/json:
              schema:
                $ref: "#/components/schemas/IndicatorPage"
        default:
          $ref: "#/components/responses/Error"
    post:
      operationId: createIndicator
      summary: Create an indicator
      tags:
        - Indicators
      x-roles:
        - head
        - manager
        - admin
      requestBody:
        required: true
        content:
          application/json:
            schema:
              $ref: "#/components/schemas/IndicatorInput"
      responses:
        "200":
          description: The indicator that already has this id.
          content:
            application/json:
              schema:
                $ref: "#/components/schemas/Indicator"
        "201":
          description: The new indicator.
          content:
            application/json:
              schema:
                $ref: "#/components/schemas/Indicator"
        default:
          $ref: "#/components/responses/Error"
  /indicators/{id}:
    get:
      operationId: getIndicator
      summary: Read an indicator with up to 36 periods
      tags:
        - Indicators
        - Departments
      x-roles:
        - everyRole
      parameters:
        - $ref: "#/components/parameters/Id"
      responses:
        "200":
          description: The indicator.
          content:
            application/json:
              schema:
                $ref: "#/components/schemas/Indicator"
        default:
          $ref: "#/components/responses/Error"
    patch:
      operationId: updateIndicator
      summary: Edit an indicator
      tags:
        - Indicators
      x-roles:
        - head
        - manager
        - admin
      parameters:
        - $ref: "#/components/parameters/Id"
      requestBody:
        required: true
        content:
          application/json:
            schema:
              $ref: "#/components/schemas/IndicatorPatch"
      responses:
        "200":
          description: The updated indicator.
          content:
            application/json:
              schema:
                $ref: "#/components/schemas/Indicator"
        default:
          $ref: "#/components/responses/Error"
    delete:
      operationId: deleteIndicator
      summary: Delete an indicator with its history
      tags:
        - Indicators
      x-roles:
        - head
        - manager
        - admin
      parameters:
        - $ref: "#/components/parameters/Id"
      responses:
        "204":
          description: The indicator no longer exists.
        default:
          $ref: "#/components/responses/Error"
  /indicators/{id}/actuals:
    get:
      operationId: listIndicatorActuals
      summary: List an indicator's actuals, latest period first
      tags:
        - Indicators
        - Users
      x-roles:
        - everyRole
      parameters:
        - $ref: "#/components/parameters/Id"
        - $ref: "#/components/parameters/Limit"
        - $ref: "#/components/parameters/Cursor"
        - $ref: "#/components/parameters/UpdatedSince"
        - name: includeReplaced
          in: query
          schema:
            type: boolean
      responses:
        "200":
          description: One page of actuals.
          content:
            application/json:
              schema:
                $ref: "#/components/schemas/IndicatorActualPage"
        default:
          $ref: "#/components/responses/Error"
    post:
      operationId: createIndicatorActual
      summary: Enter or replace the actual of a period
      tags:
        - Indicators
      x-roles:
        - everyRole
      parameters:
        - $ref: "#/components/parameters/Id"
      requestBody:
        required: true
        content:
          application/json:
            schema:
              $ref: "#/components/schemas/IndicatorActualInput"
      responses:
        "200":
          description: The actual that already has this clientId.
          content:
            application/json:
              schema:
                $ref: "#/components/schemas/IndicatorActual"
        "201":
          description: The new actual.
          content:
            application/json:
              schema:
                $ref: "#/components/schemas/IndicatorActual"
        default:
          $ref: "#/components/responses/Error"
  /invitations:
    get:
      operationId: listInvitations
      summary: List the invitations that are neither accepted nor revoked, newest first
      tags:
        - Invitations
        - Departments
      x-roles:
        - admin
      parameters:
        - $ref: "#/components/parameters/Limit"
        - $ref: "#/components/parameters/Cursor"
        - $ref: "#/components/parameters/UpdatedSince"
        - $ref: "#/components/parameters/Query"
      responses:
        "200":
          description: One page of invitations, without codes.
          content:
            application/json:
              schema:
                $ref: "#/components/schemas/InvitationPage"
        default:
          $ref: "#/components/responses/Error"
    post:
      operationId: createInvitation
      summary: Invite an e-mail address, replacing its earlier invitation
      tags:
        - Invitations
      x-roles:
        - admin
      requestBody:
        required: true
        content:
          application/json:
            schema:
              $ref: "#/components/schemas/InvitationInput"
      responses:
        "200":
          description: The invitation that already has this id, with a new code.
          content:
            application/json:
              schema:
                $ref: "#/components/schemas/IssuedInvitation"
        "201":
          description: The new invitation with its code.
          content:
            application/json:
              schema:
                $ref: "#/components/schemas/IssuedInvitation"
        default:
          $ref: "#/components/responses/Error"
  /invitations/{id}:
    delete:
      operationId: revokeInvitation
      summary: Revoke an invitation
      tags:
        - Invitations
      x-roles:
        - admin
      parameters:
        - $ref: "#/components/parameters/Id"
      responses:
        "204":
          description: The invitation no longer exists.
        default:
          $ref: "#/components/responses/Error"
  /invitations/{id}/reissue:
    post:
      operationId: reissueInvitation
      summary: Replace the code of an invitation and send it again
      tags:
        - Invitations
      x-roles:
        - admin
      parameters:
        - $ref: "#/components/parameters/Id"
      responses:
        "200":
          description: The invitation with its new code.
          content:
            application/json:
              schema:
                $ref: "#/components/schemas/IssuedInvitation"
        default:
          $ref: "#/components/responses/Error"
  /materials:
    get:
      operationId: listMaterials
      summary: List materials by code, searching code, name, location and barcodes
      tags:
        - Materials
        - StockMoves
        - Users
      x-roles:
        - everyRole
      parameters:
        - $ref: "#/components/parameters/Limit"
        - $ref: "#/components/parameters/Cursor"
        - $ref: "#/components/parameters/UpdatedSince"
        - $ref: "#/components/parameters/Query"
        - name: archived
          in: query
          description: True lists the archived materials instead of the active ones.
          schema:
            type: boolean
      responses:
        "200":
          description: One page of materials.
          content:
            application/json:
              schema:
                $ref: "#/components/schemas/MaterialPage"
        default:
          $ref: "#/components/responses/Error"
    post:
      operationId: createMaterial
      summary: Create a material with its opening stock
      tags:
        - Materials
        - StockMoves
      x-roles:
        - lead
        - head
        - manager
        - admin
      requestBody:
        required: true
        content:
          application/json:
            schema:
              $ref: "#/components/schemas/MaterialInput"
      responses:
        "200":
          description: The material that already has this id.
          content:
            application/json:
              schema:
                $ref: "#/components/schemas/Material"
        "201":
          description: The new material.
          content:
            application/json:
              schema:
                $ref: "#/components/schemas/Material"
        default:
          $ref: "#/components/responses/Error"
  /materials/{id}:
    get:
      operationId: getMaterial
      summary: Read a material
      tags:
        - Materials
        - StockMoves
        - Users
      x-roles:
        - everyRole
      parameters:
        - $ref: "#/components/parameters/Id"
      responses:
        "200":
          description: The material.
          content:
            application/json:
              schema:
                $ref: "#/components/schemas/Material"
        default:
          $ref: "#/components/responses/Error"
    patch:
      operationId: updateMaterial
      summary: Edit, archive or restore a material
      tags:
        - Materials
      x-roles:
        - lead
        - head
        - manager
        - admin
      parameters:
        - $ref: "#/components/parameters/Id"
      requestBody:
        required: true
        content:
          application/json:
            schema:
              $ref: "#/components/schemas/MaterialPatch"
      responses:
        "200":
          description: The updated material.
          content:
            application/json:
              schema:
                $ref: "#/components/schemas/Material"
        default:
          $ref: "#/components/responses/Error"
  /material-changes:
    get:
      operationId: listMaterialChanges
      summary: Synchronise the offline material catalogue
      tags:
        - Materials
        - StockMoves
      x-roles:
        - everyRole
      parameters:
        - name: cursor
          in: query
          description: The nextCursor of the previous response.
          schema:
            type: string
            maxLength: 20000
        - name: limit
          in: query
          schema:
            type: integer
            minimum: 1
            maximum: 5000
      responses:
        "200":
          description: The materials whose data or stock changed after the cursor.
          content:
            application/json:
              schema:
                $ref: "#/components/schemas/MaterialChangePage"
        default:
          $ref: "#/components/responses/Error"
  /messages:
    get:
      operationId: listMessages
      summary: List the caller's messages, newest first
      tags:
        - Messages
        - Projects
        - Nodes
        - Outputs
      x-roles:
        - everyRole
      parameters:
        - $ref: "#/components/parameters/Limit"
        - $ref: "#/components/parameters/Cursor"
        - $ref: "#/components/parameters/UpdatedSince"
        - name: module
          in: query
          schema:
            $ref: "#/components/schemas/MessageModule"
        - name: kind
          in: query
          schema:
            $ref: "#/components/schemas/MessageKind"
        - name: unread
          in: query
          schema:
            type: boolean
      responses:
        "200":
          description: One page of messages.
          content:
            application/json:
              schema:
                $ref: "#/components/schemas/MessagePage"
        default:
          $ref: "#/components/responses/Error"
  /messages/unread-count:
    get:
      operationId: getUnreadMessageCount
      summary: Count the caller's unread messages
      tags:
        - Messages
      x-roles:
        - everyRole
      responses:
        "200":
          description: The total and one entry for each module.
          content:
            application/json:
              schema:
                $ref: "#/components/schemas/MessageUnreadCount"
        default:
          $ref: "#/components/responses/Error"
  /messages/read:
    post:
      operationId: markMessagesRead
      summary: Mark the caller's messages read
      tags:
        - Messages
      x-roles:
        - everyRole
      requestBody:
        required: true
        content:
          application/json:
            schema:
              $ref: "#/components/schemas/MessageSelection"
      responses:
        "204":
          description: The selected messages are read.
        default:
          $ref: "#/components/responses/Error"
  /jobs/daily:
    post:
      operationId: runDailyJob
      summary: Send today's reminders now, and on a Monday the digest
      tags:
        - Messages
      x-roles:
        - admin
      responses:
        "200":
          description: What this run sent. An item that was reminded of earlier today is
            not counted.
          content:
            application/json:
              schema:
                $ref: "#/components/schemas/DailyJobResult"
        default:
          $ref: "#/components/responses/Error"
  /projects/{id}/milestones:
    get:
      operationId: listMilestones
      summary: List a project's milestones by due date
      tags:
        - Milestones
        - Nodes
        - Projects
      x-roles:
        - everyRole
      parameters:
        - $ref: "#/components/parameters/Id"
        - $ref: "#/components/parameters/Limit"
        - $ref: "#/components/parameters/Cursor"
        - $ref: "#/components/parameters/UpdatedSince"
      responses:
        "200":
          description: One page of milestones.
          content:
            application/json:
              schema:
                $ref: "#/components/schemas/MilestonePage"
        default:
          $ref: "#/components/responses/Error"
    post:
      operationId: createMilestone
      summary: Add a milestone to a project
      tags:
        - Milestones
      x-roles:
        - lead
        - head
        - manager
        - admin
      parameters:
        - $ref: "#/components/parameters/Id"
      requestBody:
        required: true
        content:
          application/json:
            schema:
              $ref: "#/components/schemas/MilestoneInput"
      responses:
        "200":
          description: The milestone that already has this id.
          content:
            application/json:
              schema:
                $ref: "#/components/schemas/Milestone"
        "201":
          description: The new milestone.
          content:
            application/json:
              schema:
                $ref: "#/components/schemas/Milestone"
        default:
          $ref: "#/components/responses/Error"
  /milestones/{id}:
    get:
      operationId: getMilestone
      summary: Read a milestone
      tags:
        - Milestones
        - Nodes
        - Projects
      x-roles:
        - everyRole
      parameters:
        - $ref: "#/components/parameters/Id"
      responses:
        "200":
          description: The milestone.
          content:
            application/json:
              schema:
                $ref: "#/components/schemas/Milestone"
        default:
          $ref: "#/components/responses/Error"
    patch:
      operationId: updateMilestone
      summary: Edit a milestone
      tags:
        - Milestones
      x-roles:
        - lead
        - head
        - manager
        - admin
      parameters:
        - $ref: "#/components/parameters/Id"
      requestBody:
        required: true
        content:
          application/json:
            schema:
              $ref: "#/components/schemas/MilestonePatch"
      responses:
        "200":
          description: The updated milestone.
          content:
            application/json:
              schema:
                $ref: "#/components/schemas/Milestone"
        default:
          $ref: "#/components/responses/Error"
    delete:
      operationId: deleteMilestone
      summary: Delete a milestone and keep its nodes
      tags:
        - Milestones
        - Nodes
      x-roles:
        - lead
        - head
        - manager
        - admin
      parameters:
        - $ref: "#/components/parameters/Id"
      responses:
        "204":
          description: The milestone no longer exists.
        default:
          $ref: "#/components/responses/Error"
  /monitoring/members:
    get:
      operationId: listMemberWorkloads
      summary: List a department's members with their node counts
      tags:
        - Monitoring
        - Nodes
        - Projects
        - Users
      x-roles:
        - lead
        - head
        - manager
        - admin
      parameters:
        - name: departmentId
          in: query
          description: Defaults to the caller's department.
          schema:
            type: string
            format: uuid
        - $ref: "#/components/parameters/Limit"
        - $ref: "#/components/parameters/Cursor"
      responses:
        "200":
          description: One page of members, by name.
          content:
            application/json:
              schema:
                $ref: "#/components/schemas/MemberWorkloadPage"
        default:
          $ref: "#/components/responses/Error"
  /monitoring/departments:
    get:
      operationId: listDepartmentPerformance
      summary: List participation and performance by department
      tags:
        - Monitoring
        - Nodes
        - Projects
        - Users
        - Departments
      x-roles:
        - manager
        - admin
      parameters:
        - $ref: "#/components/parameters/Limit"
        - $ref: "#/components/parameters/Cursor"
      responses:
        "200":
          description: One page of departments, by name.
          content:
            application/json:
              schema:
                $ref: "#/components/schemas/DepartmentPerformancePage"
        default:
          $ref: "#/components/responses/Error"
  /monitoring/quality:
    get:
      operationId: getQualityOverview
      summary: Read yield, Pareto, records awaiting review and rule violations
      tags:
        - Monitoring
        - Records
        - Outputs
        - ControlCharts
        - Users
      x-roles:
        - everyRole
      parameters:
        - name: departmentId
          in: query
          description: The templates' review department. Defaults to every department.
          schema:
            type: string
            format: uuid
        - name: dayCount
          in: query
          description: The length of the period, which ends today. Defaults to 30.
          schema:
            type: integer
            minimum: 1
            maximum: 92
        - name: violatingFieldLimit
          in: query
          description: The greatest length of `violatingFields`. Defaults to 10.
          schema:
            type: integer
            minimum: 1
            maximum: 500
      responses:
        "200":
          description: The overview.
          content:
            application/json:
              schema:
                $ref: "#/components/schemas/QualityOverview"
        default:
          $ref: "#/components/responses/Error"
  /mrp-runs:
    get:
      operationId: listMrpRuns
      summary: List the last five runs; the first is the latest
      tags:
        - MrpRuns
        - PlanLines
        - BomLines
        - Materials
        - StockMoves
        - Users
      x-roles:
        - everyRole
      responses:
        "200":
          description: Every retained run, newest first.
          content:
            application/json:
              schema:
                $ref: "#/components/schemas/MrpRunPage"
        default:
          $ref: "#/components/responses/Error"
    post:
      operationId: createMrpRun
      summary: Run MRP
      tags:
        - MrpRuns
      x-roles:
        - lead
        - head
        - manager
        - admin
      responses:
        "201":
          description: The finished run.
          content:
            application/json:
              schema:
                $ref: "#/components/schemas/MrpRun"
        default:
          $ref: "#/components/responses/Error"
  /mrp-runs/{id}:
    get:
      operationId: getMrpRun
      summary: Read a run
      tags:
        - MrpRuns
        - PlanLines
        - BomLines
        - Materials
        - StockMoves
        - Users
      x-roles:
        - everyRole
      parameters:
        - $ref: "#/components/parameters/Id"
      responses:
        "200":
          description: The run.
          content:
            application/json:
              schema:
                $ref: "#/components/schemas/MrpRun"
        default:
          $ref: "#/components/responses/Error"
  /mrp-runs/{id}/items:
    get:
      operationId: listMrpItems
      summary: List a run's items, earliest planned release first; isShort=true is the
        shortage list
      tags:
        - MrpRuns
      x-roles:
        - everyRole
      parameters:
        - $ref: "#/components/parameters/Id"
        - $ref: "#/components/parameters/Limit"
        - $ref: "#/components/parameters/Cursor"
        - $ref: "#/components/parameters/Query"
        - name: isShort
          in: query
          schema:
            type: boolean
        - name: isLate
          in: query
          schema:
            type: boolean
      responses:
        "200":
          description: One page of items.
          content:
            application/json:
              schema:
                $ref: "#/components/schemas/MrpItemPage"
        default:
          $ref: "#/components/responses/Error"
  /mrp-runs/{id}/items/{materialId}:
    get:
      operationId: getMrpItem
      summary: Read an item's weekly table, the parent demand behind it and its
        components
      tags:
        - MrpRuns
        - PlanLines
        - BomLines
        - Materials
        - StockMoves
        - Users
      x-roles:
        - everyRole
      parameters:
        - $ref: "#/components/parameters/Id"
        - name: materialId
          in: path
          required: true
          schema:
            type: string
            format: uuid
      responses:
        "200":
          description: The item's plan.
          content:
            application/json:
              schema:
                $ref: "#/components/schemas/MrpItemDetail"
        default:
          $ref: "#/components/responses/Error"
  /mrp-runs/{id}/items/{materialId}/demands:
    get:
      operationId: listMrpDemands
      summary: List the parents that cause an item's gross requirement
      tags:
        - MrpRuns
      x-roles:
        - everyRole
      parameters:
        - $ref: "#/components/parameters/Id"
        - name: materialId
          in: path
          required: true
          schema:
            type: string
            format: uuid
        - $ref: "#/components/parameters/Limit"
        - $ref: "#/components/parameters/Cursor"
      responses:
        "200":
          description: One page of demands.
          content:
            application/json:
              schema:
                $ref: "#/components/schemas/MrpDemandPage"
        default:
          $ref: "#/components/responses/Error"
  /nodes:
    get:
      operationId: listNodes
      summary: List nodes across projects by due date
      tags:
        - Nodes
        - Projects
        - Milestones
        - Users
        - Departments
      x-roles:
        - everyRole
      parameters:
        - $ref: "#/components/parameters/Limit"
        - $ref: "#/components/parameters/Cursor"
        - $ref: "#/components/parameters/UpdatedSince"
        - $ref: "#/components/parameters/Query"
        - name: ownerId
          in: query
          schema:
            type: string
            format: uuid
        - name: departmentId
          in: query
          description: The department of the node's owner.
          schema:
            type: string
            format: uuid
        - name: projectId
          in: query
          schema:
            type: string
            format: uuid
        - name: milestoneId
          in: query
          schema:
            type: string
            format: uuid
        - name: state
          in: query
          schema:
            $ref: "#/components/schemas/NodeState"
        - name: open
          in: query
          description: Whether the state is not done.
          schema:
            type: boolean
        - name: overdue
          in: query
          schema:
            type: boolean
        - name: unassigned
          in: query
          schema:
            type: boolean
        - name: due
          in: query
          description: Whether the node counts in a department's `dueCount`.
          schema:
            type: boolean
        - name: onTime
          in: query
          description: Whether the node counts in a department's `onTimeCount`.
          schema:
            type: boolean
      responses:
        "200":
          description: One page of nodes.
          content:
            application/json:
              schema:
                $ref: "#/components/schemas/NodePage"
        default:
          $ref: "#/components/responses/Error"
  /projects/{id}/nodes:
    get:
      operationId: listProjectNodes
      summary: List a project's nodes by due date
      tags:
        - Nodes
        - Projects
        - Milestones
        - Users
        - Departments
      x-roles:
        - everyRole
      parameters:
        - $ref: "#/components/parameters/Id"
        - $ref: "#/components/parameters/Limit"
        - $ref: "#/components/parameters/Cursor"
        - $ref: "#/components/parameters/UpdatedSince"
      responses:
        "200":
          description: One page of nodes.
          content:
            application/json:
              schema:
                $ref: "#/components/schemas/NodePage"
        default:
          $ref: "#/components/responses/Error"
    post:
      operationId: createNode
      summary: Add a node to a project
      tags:
        - Nodes
      x-roles:
        - lead
        - head
        - manager
        - admin
      parameters:
        - $ref: "#/components/parameters/Id"
      requestBody:
        required: true
        content:
          application/json:
            schema:
              $ref: "#/components/schemas/NodeInput"
      responses:
        "200":
          description: The node that already has this id.
          content:
            application/json:
              schema:
                $ref: "#/components/schemas/Node"
        "201":
          description: The new node.
          content:
            application/json:
              schema:
                $ref: "#/components/schemas/Node"
        default:
          $ref: "#/components/responses/Error"
  /nodes/{id}:
    get:
      operationId: getNode
      summary: Read a node
      tags:
        - Nodes
        - Projects
        - Milestones
        - Users
        - Departments
      x-roles:
        - everyRole
      parameters:
        - $ref: "#/components/parameters/Id"
      responses:
        "200":
          description: The node.
          content:
            application/json:
              schema:
                $ref: "#/components/schemas/Node"
        default:
          $ref: "#/components/responses/Error"
    patch:
      operationId: updateNode
      summary: Edit a node or its data, or reassign it by sending only ownerId
      tags:
        - Nodes
      x-roles:
        - everyRole
      parameters:
        - $ref: "#/components/parameters/Id"
      requestBody:
        required: true
        content:
          application/json:
            schema:
              $ref: "#/components/schemas/NodePatch"
      responses:
        "200":
          description: The updated node.
          content:
            application/json:
              schema:
                $ref: "#/components/schemas/Node"
        default:
          $ref: "#/components/responses/Error"
    delete:
      operationId: deleteNode
      summary: Delete a node with its files
      tags:
        - Nodes
        - Files
      x-roles:
        - lead
        - head
        - manager
        - admin
      parameters:
        - $ref: "#/components/parameters/Id"
      responses:
        "204":
          description: The node no longer exists.
        default:
          $ref: "#/components/responses/Error"
  /nodes/{id}/transitions:
    post:
      operationId: transitionNode
      summary: Move a node to its next state
      tags:
        - Nodes
      x-roles:
        - everyRole
      parameters:
        - $ref: "#/components/parameters/Id"
      requestBody:
        required: true
        content:
          application/json:
            schema:
              $ref: "#/components/schemas/NodeTransitionInput"
      responses:
        "200":
          description: The updated node.
          content:
            application/json:
              schema:
                $ref: "#/components/schemas/Node"
        default:
          $ref: "#/components/responses/Error"
  /team-board:
    get:
      operationId: getTeamBoard
      summary: List members by name, each with their nodes grouped by state
      tags:
        - Nodes
        - Projects
        - Users
      x-roles:
        - everyRole
      parameters:
        - $ref: "#/components/parameters/Limit"
        - $ref: "#/components/parameters/Cursor"
        - name: departmentId
          in: query
          description: Defaults to the caller's, unless projectId is given.
          schema:
            type: string
            format: uuid
        - name: projectId
          in: query
          schema:
            type: string
            format: uuid
      responses:
        "200":
          description: One page of members.
          content:
            application/json:
              schema:
                $ref: "#/components/schemas/TeamBoardMemberPage"
        default:
          $ref: "#/components/responses/Error"
  /organisation:
    post:
      operationId: createOrganisation
      summary: Create the organisation and become its administrator
      tags:
        - Organisation
        - Users
      x-roles:
        - authenticated
      requestBody:
        required: true
        content:
          application/json:
            schema:
              $ref: "#/components/schemas/OrganisationInput"
      responses:
        "200":
          description: The caller's organisation, which already has this id.
          content:
            application/json:
              schema:
                $ref: "#/components/schemas/Organisation"
        "201":
          description: The new organisation.
          content:
            application/json:
              schema:
                $ref: "#/components/schemas/Organisation"
        default:
          $ref: "#/components/responses/Error"
    get:
      operationId: getOrganisation
      summary: Read the organisation
      tags:
        - Organisation
      x-roles:
        - everyRole
      responses:
        "200":
          description: The organisation.
          content:
            application/json:
              schema:
                $ref: "#/components/schemas/Organisation"
        default:
          $ref: "#/components/responses/Error"
    patch:
      operationId: updateOrganisation
      summary: Change the name, support contact or time zone
      tags:
        - Organisation
      x-roles:
        - admin
      requestBody:
        required: true
        content:
          application/json:
            schema:
              $ref: "#/components/schemas/OrganisationPatch"
      responses:
        "200":
          description: The updated organisation.
          content:
            application/json:
              schema:
                $ref: "#/components/schemas/Organisation"
        default:
          $ref: "#/components/responses/Error"
  /outputs:
    get:
      operationId: listOutputs
      summary: List the outputs of every project by title
      tags:
        - Outputs
        - Files
        - Projects
        - Departments
        - Users
      x-roles:
        - everyRole
      parameters:
        - $ref: "#/components/parameters/Limit"
        - $ref: "#/components/parameters/Cursor"
        - $ref: "#/components/parameters/UpdatedSince"
        - $ref: "#/components/parameters/Query"
        - name: kind
          in: query
          schema:
            $ref: "#/components/schemas/OutputKind"
        - name: templatesOnly
          in: query
          description: Keeps the outputs that have fields.
          schema:
            type: boolean
        - name: archived
          in: query
          description: Lists the archived outputs instead of the others.
          schema:
            type: boolean
      responses:
        "200":
          description: One page of outputs.
          content:
            application/json:
              schema:
                $ref: "#/components/schemas/OutputPage"
        default:
          $ref: "#/components/responses/Error"
  /projects/{id}/outputs:
    get:
      operationId: listProjectOutputs
      summary: List a project's outputs by title, archived ones included
      tags:
        - Outputs
        - Files
        - Projects
        - Departments
        - Users
      x-roles:
        - everyRole
      parameters:
        - $ref: "#/components/parameters/Id"
        - $ref: "#/components/parameters/Limit"
        - $ref: "#/components/parameters/Cursor"
        - $ref: "#/components/parameters/UpdatedSince"
        - $ref: "#/components/parameters/Query"
        - name: kind
          in: query
          schema:
            $ref: "#/components/schemas/OutputKind"
      responses:
        "200":
          description: One page of outputs.
          content:
            application/json:
              schema:
                $ref: "#/components/schemas/OutputPage"
        default:
          $ref: "#/components/responses/Error"
    post:
      operationId: createOutput
      summary: Add an output to a project
      tags:
        - Outputs
      x-roles:
        - lead
        - head
        - manager
        - admin
      parameters:
        - $ref: "#/components/parameters/Id"
      requestBody:
        required: true
        content:
          application/json:
            schema:
              $ref: "#/components/schemas/OutputInput"
      responses:
        "200":
          description: The output that already has this id.
          content:
            application/json:
              schema:
                $ref: "#/components/schemas/Output"
        "201":
          description: The new output.
          content:
            application/json:
              schema:
                $ref: "#/components/schemas/Output"
        default:
          $ref: "#/components/responses/Error"
  /outputs/{id}:
    get:
      operationId: getOutput
      summary: Read an output with its current fields
      tags:
        - Outputs
        - Files
        - Projects
        - Departments
        - Users
      x-roles:
        - everyRole
      parameters:
        - $ref: "#/components/parameters/Id"
      responses:
        "200":
          description: The output.
          content:
            application/json:
              schema:
                $ref: "#/components/schemas/Output"
        default:
          $ref: "#/components/responses/Error"
    patch:
      operationId: updateOutput
      summary: Edit, archive or restore an output
      tags:
        - Outputs
      x-roles:
        - lead
        - head
        - manager
        - admin
      parameters:
        - $ref: "#/components/parameters/Id"
      requestBody:
        required: true
        content:
          application/json:
            schema:
              $ref: "#/components/schemas/OutputPatch"
      responses:
        "200":
          description: The updated output.
          content:
            application/json:
              schema:
                $ref: "#/components/schemas/Output"
        default:
          $ref: "#/components/responses/Error"
  /outputs/{id}/versions/{number}:
    get:
      operationId: getTemplateVersion
      summary: Read the fields of one version, also after the project was deleted
      tags:
        - Outputs
      x-roles:
        - everyRole
      parameters:
        - $ref: "#/components/parameters/Id"
        - name: number
          in: path
          required: true
          schema:
            $ref: "#/components/schemas/Version"
      responses:
        "200":
          description: The version.
          content:
            application/json:
              schema:
                $ref: "#/components/schemas/TemplateVersion"
        default:
          $ref: "#/components/responses/Error"
  /plan-lines:
    get:
      operationId: listPlanLines
      summary: List plan lines by period; query searches the item's code and name
      tags:
        - PlanLines
        - Materials
        - SalesOrders
        - Users
      x-roles:
        - everyRole
      parameters:
        - $ref: "#/components/parameters/Limit"
        - $ref: "#/components/parameters/Cursor"
        - $ref: "#/components/parameters/UpdatedSince"
        - $ref: "#/components/parameters/Query"
        - name: type
          in: query
          schema:
            $ref: "#/components/schemas/PlanLineType"
        - name: materialId
          in: query
          schema:
            type: string
            format: uuid
        - name: fromPeriodKey
          in: query
          schema:
            type: string
            maxLength: 20
        - name: toPeriodKey
          in: query
          schema:
            type: string
            maxLength: 20
        - name: isOpen
          in: query
          description: Whether the line has a remaining quantity.
          schema:
            type: boolean
      responses:
        "200":
          description: One page of plan lines.
          content:
            application/json:
              schema:
                $ref: "#/components/schemas/PlanLinePage"
        default:
          $ref: "#/components/responses/Error"
    post:
      operationId: createPlanLine
      summary: Create a plan line
      tags:
        - PlanLines
      x-roles:
        - lead
        - head
        - manager
        - admin
      requestBody:
        required: true
        content:
          application/json:
            schema:
              $ref: "#/components/schemas/PlanLineInput"
      responses:
        "200":
          description: The plan line that already has this id.
          content:
            application/json:
              schema:
                $ref: "#/components/schemas/PlanLine"
        "201":
          description: The new plan line.
          content:
            application/json:
              schema:
                $ref: "#/components/schemas/PlanLine"
        default:
          $ref: "#/components/responses/Error"
  /plan-lines/{id}:
    get:
      operationId: getPlanLine
      summary: Read a plan line
      tags:
        - PlanLines
        - Materials
        - SalesOrders
        - Users
      x-roles:
        - everyRole
      parameters:
        - $ref: "#/components/parameters/Id"
      responses:
        "200":
          description: The plan line.
          content:
            application/json:
              schema:
                $ref: "#/components/schemas/PlanLine"
        default:
          $ref: "#/components/responses/Error"
    patch:
      operationId: updatePlanLine
      summary: Change a plan line's period or quantities
      tags:
        - PlanLines
      x-roles:
        - lead
        - head
        - manager
        - admin
      parameters:
        - $ref: "#/components/parameters/Id"
      requestBody:
        required: true
        content:
          application/json:
            schema:
              $ref: "#/components/schemas/PlanLinePatch"
      responses:
        "200":
          description: The updated plan line.
          content:
            application/json:
              schema:
                $ref: "#/components/schemas/PlanLine"
        default:
          $ref: "#/components/responses/Error"
    delete:
      operationId: deletePlanLine
      summary: Delete a plan line
      tags:
        - PlanLines
      x-roles:
        - lead
        - head
        - manager
        - admin
      parameters:
        - $ref: "#/components/parameters/Id"
      responses:
        "204":
          description: The plan line no longer exists.
        default:
          $ref: "#/components/responses/Error"
  /projects:
    get:
      operationId: listProjects
      summary: List projects, newest first
      tags:
        - Projects
        - Milestones
        - Nodes
        - Outputs
        - Users
        - Departments
      x-roles:
        - everyRole
      parameters:
        - $ref: "#/components/parameters/Limit"
        - $ref: "#/components/parameters/Cursor"
        - $ref: "#/components/parameters/UpdatedSince"
        - $ref: "#/components/parameters/Query"
        - name: scope
          in: query
          schema:
            $ref: "#/components/schemas/ProjectScope"
        - name: departmentId
          in: query
          schema:
            type: string
            format: uuid
        - name: ownerId
          in: query
          schema:
            type: string
            format: uuid
        - name: unassigned
          in: query
          schema:
            type: boolean
      responses:
        "200":
          description: One page of projects.
          content:
            application/json:
              schema:
                $ref: "#/components/schemas/ProjectPage"
        default:
          $ref: "#/components/responses/Error"
    post:
      operationId: createProject
      summary: Create a project
      tags:
        - Projects
      x-roles:
        - lead
        - head
        - manager
        - admin
      requestBody:
        required: true
        content:
          application/json:
            schema:
              $ref: "#/components/schemas/ProjectInput"
      responses:
        "200":
          description: The project that already has this id.
          content:
            application/json:
              schema:
                $ref: "#/components/schemas/Project"
        "201":
          description: The new project.
          content:
            application/json:
              schema:
                $ref: "#/components/schemas/Project"
        default:
          $ref: "#/components/responses/Error"
  /projects/{id}:
    get:
      operationId: getProject
      summary: Read a project
      tags:
        - Projects
        - Milestones
        - Nodes
        - Outputs
        - Users
        - Departments
      x-roles:
        - everyRole
      parameters:
        - $ref: "#/components/parameters/Id"
      responses:
        "200":
          description: The project.
          content:
            application/json:
              schema:
                $ref: "#/components/schemas/Project"
        default:
          $ref: "#/components/responses/Error"
    patch:
      operationId: updateProject
      summary: Edit a project, or reassign it by sending only ownerId
      tags:
        - Projects
      x-roles:
        - lead
        - head
        - manager
        - admin
      parameters:
        - $ref: "#/components/parameters/Id"
      requestBody:
        required: true
        content:
          application/json:
            schema:
              $ref: "#/components/schemas/ProjectPatch"
      responses:
        "200":
          description: The updated project.
          content:
            application/json:
              schema:
                $ref: "#/components/schemas/Project"
        default:
          $ref: "#/components/responses/Error"
    delete:
      operationId: deleteProject
      summary: Delete a project with its milestones, nodes, outputs and files
      tags:
        - Projects
        - Milestones
        - Nodes
        - Outputs
        - Files
      x-roles:
        - lead
        - head
        - manager
        - admin
      parameters:
        - $ref: "#/components/parameters/Id"
      responses:
        "204":
          description: The project no longer exists. Its quality records remain.
        default:
          $ref: "#/components/responses/Error"
  /projects/{id}/deletion-preview:
    get:
      operationId: previewProjectDeletion
      summary: Count what deleting a project would remove
      tags:
        - Projects
        - Milestones
        - Nodes
        - Outputs
        - Files
      x-roles:
        - lead
        - head
        - manager
        - admin
      parameters:
        - $ref: "#/components/parameters/Id"
      responses:
        "200":
          description: The counts for the confirmation.
          content:
            application/json:
              schema:
                $ref: "#/components/schemas/ProjectDeletionPreview"
        default:
          $ref: "#/components/responses/Error"
  /quality-records:
    get:
      operationId: listQualityRecords
      summary: List quality records, newest first
      tags:
        - Records
        - Outputs
        - Projects
        - Departments
        - Users
        - Materials
      x-roles:
        - everyRole
      parameters:
        - $ref: "#/components/parameters/Limit"
        - $ref: "#/components/parameters/Cursor"
        - $ref: "#/components/parameters/UpdatedSince"
        - $ref: "#/components/parameters/Query"
        - name: outputId
          in: query
          schema:
            type: string
            format: uuid
        - name: materialId
          in: query
          schema:
            type: string
            format: uuid
        - name: departmentId
          in: query
          schema:
            type: string
            format: uuid
        - name: lot
          in: query
          schema:
            type: string
            maxLength: 200
        - name: from
          in: query
          schema:
            type: string
            format: date
          explode: false
        - name: to
          in: query
          schema:
            type: string
            format: date
          explode: false
        - name: verdict
          in: query
          schema:
            $ref: "#/components/schemas/QualityRecordVerdict"
        - name: awaitingReview
          in: query
          schema:
            type: boolean
        - name: mine
          in: query
          schema:
            type: boolean
      responses:
        "200":
          description: One page of records.
          content:
            application/json:
              schema:
                $ref: "#/components/schemas/QualityRecordPage"
        default:
          $ref: "#/components/responses/Error"
    post:
      operationId: createQualityRecord
      summary: Enter a record on a template
      tags:
        - Records
      x-roles:
        - everyRole
      requestBody:
        required: true
        content:
          application/json:
            schema:
              $ref: "#/components/schemas/QualityRecordInput"
      responses:
        "200":
          description: The record that already has this clientId.
          content:
            application/json:
              schema:
                $ref: "#/components/schemas/QualityRecord"
        "201":
          description: The new record.
          content:
            application/json:
              schema:
                $ref: "#/components/schemas/QualityRecord"
        default:
          $ref: "#/components/responses/Error"
  /quality-records/{id}:
    get:
      operationId: getQualityRecord
      summary: Read a record with the fields of its version
      tags:
        - Records
        - Outputs
        - Projects
        - Departments
        - Users
        - Materials
      x-roles:
        - everyRole
      parameters:
        - $ref: "#/components/parameters/Id"
      responses:
        "200":
          description: The record.
          content:
            application/json:
              schema:
                $ref: "#/components/schemas/QualityRecord"
        default:
          $ref: "#/components/responses/Error"
  /quality-records/{id}/review:
    post:
      operationId: reviewQualityRecord
      summary: Decide the disposition of a record that awaits review
      tags:
        - Records
      x-roles:
        - head
        - manager
        - admin
      parameters:
        - $ref: "#/components/parameters/Id"
      requestBody:
        required: true
        content:
          application/json:
            schema:
              $ref: "#/components/schemas/QualityRecordReviewInput"
      responses:
        "200":
          description: The reviewed record.
          content:
            application/json:
              schema:
                $ref: "#/components/schemas/QualityRecord"
        default:
          $ref: "#/components/responses/Error"
  /quality-records/{id}/void:
    post:
      operationId: voidQualityRecord
      summary: Void a record, which removes it from charts and counts
      tags:
        - Records
      x-roles:
        - everyRole
      parameters:
        - $ref: "#/components/parameters/Id"
      requestBody:
        required: true
        content:
          application/json:
            schema:
              $ref: "#/components/schemas/QualityRecordVoidInput"
      responses:
        "200":
          description: The voided record.
          content:
            application/json:
              schema:
                $ref: "#/components/schemas/QualityRecord"
        default:
          $ref: "#/components/responses/Error"
  /sales-orders:
    get:
      operationId: listSalesOrders
      summary: List sales orders by due date, searching number, customer and item
      tags:
        - SalesOrders
        - Materials
        - Users
      x-roles:
        - everyRole
      parameters:
        - $ref: "#/components/parameters/Limit"
        - $ref: "#/components/parameters/Cursor"
        - $ref: "#/components/parameters/UpdatedSince"
        - $ref: "#/components/parameters/Query"
        - name: status
          in: query
          description: Open orders come earliest first, and every other list latest first.
          schema:
            $ref: "#/components/schemas/SalesOrderStatus"
        - name: materialId
          in: query
          schema:
            type: string
            format: uuid
      responses:
        "200":
          description: One page of orders.
          content:
            application/json:
              schema:
                $ref: "#/components/schemas/SalesOrderPage"
        default:
          $ref: "#/components/responses/Error"
    post:
      operationId: createSalesOrder
      summary: Create a sales order
      tags:
        - SalesOrders
      x-roles:
        - lead
        - head
        - manager
        - admin
      requestBody:
        required: true
        content:
          application/json:
            schema:
              $ref: "#/components/schemas/SalesOrderInput"
      responses:
        "200":
          description: The order that already has this id.
          content:
            application/json:
              schema:
                $ref: "#/components/schemas/SalesOrder"
        "201":
          description: The new order.
          content:
            application/json:
              schema:
                $ref: "#/components/schemas/SalesOrder"
        default:
          $ref: "#/components/responses/Error"
  /sales-orders/{id}:
    get:
      operationId: getSalesOrder
      summary: Read a sales order
      tags:
        - SalesOrders
        - Materials
        - Users
      x-roles:
        - everyRole
      parameters:
        - $ref: "#/components/parameters/Id"
      responses:
        "200":
          description: The order.
          content:
            application/json:
              schema:
                $ref: "#/components/schemas/SalesOrder"
        default:
          $ref: "#/components/responses/Error"
    patch:
      operationId: updateSalesOrder
      summary: Edit an open sales order
      tags:
        - SalesOrders
      x-roles:
        - lead
        - head
        - manager
        - admin
      parameters:
        - $ref: "#/components/parameters/Id"
      requestBody:
        required: true
        content:
          application/json:
            schema:
              $ref: "#/components/schemas/SalesOrderPatch"
      responses:
        "200":
          description: The updated order.
          content:
            application/json:
              schema:
                $ref: "#/components/schemas/SalesOrder"
        default:
          $ref: "#/components/responses/Error"
  /sales-orders/{id}/transitions:
    post:
      operationId: transitionSalesOrder
      summary: Ship or close a sales order
      tags:
        - SalesOrders
      x-roles:
        - lead
        - head
        - manager
        - admin
      parameters:
        - $ref: "#/components/parameters/Id"
      requestBody:
        required: true
        content:
          application/json:
            schema:
              $ref: "#/components/schemas/SalesOrderTransition"
      responses:
        "200":
          description: The updated order.
          content:
            application/json:
              schema:
                $ref: "#/components/schemas/SalesOrder"
        default:
          $ref: "#/components/responses/Error"
  /auth/login:
    post:
      operationId: login
      summary: Start a session
      tags:
        - Session
      x-roles:
        - public
      requestBody:
        required: true
        content:
          application/json:
            schema:
              $ref: "#/components/schemas/Credentials"
      responses:
        "200":
          description: The new session.
          content:
            application/json:
              schema:
                $ref: "#/components/schemas/Session"
        default:
          $ref: "#/components/responses/Error"
      security: []
  /auth/refresh:
    post:
      operationId: refreshSession
      summary: Rotate the tokens of a session
      tags:
        - Session
      x-roles:
        - public
      requestBody:
        required: true
        content:
          application/json:
            schema:
              $ref: "#/components/schemas/RefreshTokenInput"
      responses:
        "200":
          description: The session with new tokens.
          content:
            application/json:
              schema:
                $ref: "#/components/schemas/Session"
        default:
          $ref: "#/components/responses/Error"
      security: []
  /auth/logout:
    post:
      operationId: logout
      summary: End the session of a refresh token
      tags:
        - Session
      x-roles:
        - public
      requestBody:
        required: true
        content:
          application/json:
            schema:
              $ref: "#/components/schemas/RefreshTokenInput"
      responses:
        "204":
          description: The session no longer exists.
        default:
          $ref: "#/components/responses/Error"
      security: []
  /auth/register:
    post:
      operationId: register
      summary: Create an account outside the organisation
      tags:
        - Session
      x-roles:
        - public
      requestBody:
        required: true
        content:
          application/json:
            schema:
              $ref: "#/components/schemas/Registration"
      responses:
        "201":
          description: The first session of the account.
          content:
            application/json:
              schema:
                $ref: "#/components/schemas/Session"
        default:
          $ref: "#/components/responses/Error"
      security: []
  /auth/accept-invitation:
    post:
      operationId: acceptInvitation
      summary: Join the organisation with an invitation code
      tags:
        - Session
      x-roles:
        - public
      requestBody:
        required: true
        content:
          application/json:
            schema:
              $ref: "#/components/schemas/InvitationAcceptance"
      responses:
        "200":
          description: The session of the new member.
          content:
            application/json:
              schema:
                $ref: "#/components/schemas/Session"
        default:
          $ref: "#/components/responses/Error"
      security: []
  /auth/request-password-reset:
    post:
      operationId: requestPasswordReset
      summary: Send a password reset code by e-mail
      tags:
        - Session
      x-roles:
        - public
      requestBody:
        required: true
        content:
          application/json:
            schema:
              $ref: "#/components/schemas/PasswordResetRequest"
      responses:
        "204":
          description: The same answer for a known and an unknown address.
        default:
          $ref: "#/components/responses/Error"
      security: []
  /auth/reset-password:
    post:
      operationId: resetPassword
      summary: Set a password with a reset code and end all earlier sessions
      tags:
        - Session
      x-roles:
        - public
      requestBody:
        required: true
        content:
          application/json:
            schema:
              $ref: "#/components/schemas/PasswordResetInput"
      responses:
        "200":
          description: A new session.
          content:
            application/json:
              schema:
                $ref: "#/components/schemas/Session"
        default:
          $ref: "#/components/responses/Error"
      security: []
  /auth/change-password:
    post:
      operationId: changePassword
      summary: Change the caller's password and end their other sessions
      tags:
        - Session
      x-roles:
        - authenticated
      requestBody:
        required: true
        content:
          application/json:
            schema:
              $ref: "#/components/schemas/PasswordChange"
      responses:
        "204":
          description: The password was changed.
        default:
          $ref: "#/components/responses/Error"
  /me:
    get:
      operationId: getMe
      summary: Read the caller's account
      tags:
        - Users
        - Organisation
        - Departments
      x-roles:
        - authenticated
      responses:
        "200":
          description: The caller.
          content:
            application/json:
              schema:
                $ref: "#/components/schemas/Me"
        default:
          $ref: "#/components/responses/Error"
  /imports/{importType}:
    post:
      operationId: importSpreadsheet
      summary: Preview or commit a CSV or xlsx file
      description: >
        With dryRun, nothing is stored, and issues and ambiguities are part of
        the 200 response.

        Without it, any issue or ambiguity refuses the whole file.
      tags:
        - Materials
        - StockMoves
        - SalesOrders
        - PlanLines
        - BomLines
        - MrpRuns
      x-roles:
        - lead
        - head
        - manager
        - admin
      parameters:
        - $ref: "#/components/parameters/ImportType"
        - name: dryRun
          in: query
          schema:
            type: boolean
      requestBody:
        required: true
        content:
          multipart/form-data:
            schema:
              $ref: "#/components/schemas/ImportForm"
      responses:
        "200":
          description: What the file changes, or has changed.
          content:
            application/json:
              schema:
                $ref: "#/components/schemas/ImportResult"
        default:
          $ref: "#/components/responses/Error"
  /imports/{importType}/sample:
    get:
      operationId: getImportSample
      summary: Download an xlsx file with the expected columns and example rows
      tags:
        - Materials
      x-roles:
        - lead
        - head
        - manager
        - admin
      parameters:
        - $ref: "#/components/parameters/ImportType"
      responses:
        "200":
          description: An xlsx file.
          headers:
            Content-Disposition:
              required: true
              schema:
                type: string
          content:
            application/vnd.openxmlformats-officedocument.spreadsheetml.sheet:
              schema:
                type: string
                format: binary
        default:
          $ref: "#/components/responses/Error"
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
      x-roles:
        - everyRole
      parameters:
        - name: resourceType
          in: path
          required: true
          schema:
            $ref: "#/components/schemas/ExportType"
        - name: query
          in: query
          description: materials, sales-orders, plan-lines, quality-records, changes,
            topics.
          schema:
            type: string
            maxLength: 200
        - name: materialId
          in: query
          description: bom-lines (the parent), sales-orders, plan-lines, quality-records,
            stock-moves, mrp-results.
          schema:
            type: string
            format: uuid
        - name: departmentId
          in: query
          description: quality-records, actuals, changes, topics.
          schema:
            type: string
            format: uuid
        - name: from
          in: query
          description: quality-records, stock-moves. Inclusive.
          schema:
            type: string
            format: date
          explode: false
        - name: to
          in: query
          description: quality-records, stock-moves. Inclusive.
          schema:
            type: string
            format: date
          explode: false
        - name: type
          in: query
          description: plan-lines.
          schema:
            type: string
            enum:
              - sop
              - forecast
              - mps
              - mrp
        - name: status
          in: query
          description: sales-orders.
          schema:
            $ref: "#/components/schemas/SalesOrderStatus"
        - name: outputId
          in: query
          description: quality-records. Gives each template field its own column.
          schema:
            type: string
            format: uuid
        - name: lot
          in: query
          description: quality-records.
          schema:
            type: string
            maxLength: 200
        - name: verdict
          in: query
          description: quality-records.
          schema:
            type: string
            enum:
              - in_spec
              - out_of_spec
              - voided
        - name: awaitingReview
          in: query
          description: quality-records.
          schema:
            type: boolean
        - name: mine
          in: query
          description: quality-records, changes.
          schema:
            type: boolean
        - name: changeState
          in: query
          description: changes.
          schema:
            $ref: "#/components/schemas/ChangeState"
        - name: changeType
          in: query
          description: changes.
          schema:
            $ref: "#/components/schemas/ChangeType"
        - name: productRef
          in: query
          description: changes.
          schema:
            $ref: "#/components/schemas/ShortText"
        - name: module
          in: query
          description: topics.
          schema:
            $ref: "#/components/schemas/TopicModule"
        - name: kind
          in: query
          description: topics.
          schema:
            $ref: "#/components/schemas/TopicKind"
        - name: topicState
          in: query
          description: topics.
          schema:
            $ref: "#/components/schemas/TopicState"
        - name: unclosed
          in: query
          description: topics.
          schema:
            type: boolean
        - name: role
          in: query
          description: topics.
          schema:
            $ref: "#/components/schemas/TopicRole"
        - name: indicatorId
          in: query
          description: actuals.
          schema:
            type: string
            format: uuid
        - name: runId
          in: query
          description: mrp-results. Defaults to the latest run.
          schema:
            type: string
            format: uuid
      responses:
        "200":
          description: An xlsx file.
          headers:
            Content-Disposition:
              required: true
              schema:
                type: string
          content:
            application/vnd.openxmlformats-officedocument.spreadsheetml.sheet:
              schema:
                type: string
                format: binary
        default:
          $ref: "#/components/responses/Error"
  /stock-moves:
    get:
      operationId: listStockMoves
      summary: List stock moves, newest first
      tags:
        - StockMoves
        - Materials
        - Users
      x-roles:
        - everyRole
      parameters:
        - $ref: "#/components/parameters/Limit"
        - $ref: "#/components/parameters/Cursor"
        - $ref: "#/components/parameters/UpdatedSince"
        - name: materialId
          in: query
          schema:
            type: string
            format: uuid
        - name: by
          in: query
          schema:
            type: string
            format: uuid
        - name: comment
          in: query
          description: The whole comment; needs materialId. A sales order's moves have its
            number as their comment.
          schema:
            $ref: "#/components/schemas/Title"
      responses:
        "200":
          description: One page of moves.
          content:
            application/json:
              schema:
                $ref: "#/components/schemas/StockMovePage"
        default:
          $ref: "#/components/responses/Error"
    post:
      operationId: createStockMove
      summary: Book stock in or out
      tags:
        - StockMoves
      x-roles:
        - everyRole
      requestBody:
        required: true
        content:
          application/json:
            schema:
              $ref: "#/components/schemas/StockMoveInput"
      responses:
        "200":
          description: The move that already has this clientId.
          content:
            application/json:
              schema:
                $ref: "#/components/schemas/StockMove"
        "201":
          description: The new move.
          content:
            application/json:
              schema:
                $ref: "#/components/schemas/StockMove"
        default:
          $ref: "#/components/responses/Error"
  /materials/{id}/counts:
    post:
      operationId: createStockCount
      summary: Book the difference between counted and shown stock
      tags:
        - StockMoves
      x-roles:
        - lead
        - head
        - manager
        - admin
      parameters:
        - $ref: "#/components/parameters/Id"
      requestBody:
        required: true
        content:
          application/json:
            schema:
              $ref: "#/components/schemas/StockCountInput"
      responses:
        "200":
          description: The count that already has this id.
          content:
            application/json:
              schema:
                $ref: "#/components/schemas/StockCount"
        "201":
          description: The new count.
          content:
            application/json:
              schema:
                $ref: "#/components/schemas/StockCount"
        default:
          $ref: "#/components/responses/Error"
  /template-catalogue/revision:
    get:
      operationId: getTemplateCatalogueRevision
      summary: Get a value that changes whenever the list of templates does
      description: A phone downloads the templates only when this differs from its
        stored copy's.
      tags:
        - Outputs
        - Files
        - Projects
        - Departments
        - Users
      x-roles:
        - everyRole
      responses:
        "200":
          description: The current revision.
          content:
            application/json:
              schema:
                $ref: "#/components/schemas/CatalogueRevision"
        default:
          $ref: "#/components/responses/Error"
  /topics/{id}/effect:
    get:
      operationId: getTopicEffect
      summary: Compare a topic's source before and after its last corrective task
      tags:
        - TopicEffects
        - Topics
        - Records
        - Outputs
        - Indicators
        - Boards
      x-roles:
        - everyRole
      parameters:
        - $ref: "#/components/parameters/Id"
      responses:
        "200":
          description: The evidence. `comparison` is absent when the topic has no source
            with data.
          content:
            application/json:
              schema:
                $ref: "#/components/schemas/TopicEffect"
        default:
          $ref: "#/components/responses/Error"
  /topics:
    get:
      operationId: listTopics
      summary: List the improvement topics that the caller may view, newest first
      tags:
        - Topics
        - Users
        - Departments
      x-roles:
        - everyRole
      parameters:
        - $ref: "#/components/parameters/Limit"
        - $ref: "#/components/parameters/Cursor"
        - $ref: "#/components/parameters/UpdatedSince"
        - $ref: "#/components/parameters/Query"
        - name: module
          in: query
          schema:
            $ref: "#/components/schemas/TopicModule"
        - name: kind
          in: query
          schema:
            $ref: "#/components/schemas/TopicKind"
        - name: state
          in: query
          schema:
            $ref: "#/components/schemas/TopicState"
        - name: unclosed
          in: query
          schema:
            type: boolean
        - name: role
          in: query
          schema:
            $ref: "#/components/schemas/TopicRole"
        - name: departmentId
          in: query
          schema:
            type: string
            format: uuid
        - name: sourceType
          in: query
          schema:
            $ref: "#/components/schemas/TopicSourceType"
        - name: sourceId
          in: query
          schema:
            type: string
            format: uuid
        - name: sourceKey
          in: query
          schema:
            $ref: "#/components/schemas/ShortText"
      responses:
        "200":
          description: One page of topics.
          content:
            application/json:
              schema:
                $ref: "#/components/schemas/TopicPage"
        default:
          $ref: "#/components/responses/Error"
    post:
      operationId: createTopic
      summary: Create a topic
      tags:
        - Topics
      x-roles:
        - everyRole
      requestBody:
        required: true
        content:
          application/json:
            schema:
              $ref: "#/components/schemas/TopicInput"
      responses:
        "200":
          description: The topic that already has this id.
          content:
            application/json:
              schema:
                $ref: "#/components/schemas/Topic"
        "201":
          description: The new topic.
          content:
            application/json:
              schema:
                $ref: "#/components/schemas/Topic"
        default:
          $ref: "#/components/responses/Error"
  /topic-defaults:
    get:
      operationId: getTopicDefaults
      summary: Suggest the first values of a new topic, from its source if it has one
      tags:
        - Topics
        - Departments
      x-roles:
        - everyRole
      parameters:
        - name: sourceType
          in: query
          schema:
            $ref: "#/components/schemas/TopicSourceType"
        - name: sourceId
          in: query
          schema:
            type: string
            format: uuid
        - name: sourceKey
          in: query
          schema:
            $ref: "#/components/schemas/ShortText"
      responses:
        "200":
          description: The suggested values.
          content:
            application/json:
              schema:
                $ref: "#/components/schemas/TopicDefaults"
        default:
          $ref: "#/components/responses/Error"
  /topics/{id}:
    get:
      operationId: getTopic
      summary: Read a topic with its source, participants and tasks
      tags:
        - Topics
        - Users
        - Departments
        - Projects
        - Nodes
        - Outputs
        - Boards
        - Indicators
      x-roles:
        - everyRole
      parameters:
        - $ref: "#/components/parameters/Id"
      responses:
        "200":
          description: The topic.
          content:
            application/json:
              schema:
                $ref: "#/components/schemas/Topic"
        default:
          $ref: "#/components/responses/Error"
    patch:
      operationId: updateTopic
      summary: Edit a topic, or replace its deactivated owner or reviewer
      tags:
        - Topics
      x-roles:
        - everyRole
      parameters:
        - $ref: "#/components/parameters/Id"
      requestBody:
        required: true
        content:
          application/json:
            schema:
              $ref: "#/components/schemas/TopicPatch"
      responses:
        "200":
          description: The updated topic.
          content:
            application/json:
              schema:
                $ref: "#/components/schemas/Topic"
        default:
          $ref: "#/components/responses/Error"
  /topics/{id}/transitions:
    post:
      operationId: transitionTopic
      summary: Start, submit, close or return a topic
      tags:
        - Topics
      x-roles:
        - everyRole
      parameters:
        - $ref: "#/components/parameters/Id"
      requestBody:
        required: true
        content:
          application/json:
            schema:
              $ref: "#/components/schemas/TopicTransition"
      responses:
        "200":
          description: The topic in its new state.
          content:
            application/json:
              schema:
                $ref: "#/components/schemas/Topic"
        default:
          $ref: "#/components/responses/Error"
  /topics/{id}/tasks:
    get:
      operationId: listTopicTasks
      summary: List the tasks of a topic, oldest first
      tags:
        - Topics
        - Users
      x-roles:
        - everyRole
      parameters:
        - $ref: "#/components/parameters/Id"
        - $ref: "#/components/parameters/Limit"
        - $ref: "#/components/parameters/Cursor"
        - $ref: "#/components/parameters/UpdatedSince"
      responses:
        "200":
          description: One page of tasks.
          content:
            application/json:
              schema:
                $ref: "#/components/schemas/TopicTaskPage"
        default:
          $ref: "#/components/responses/Error"
    post:
      operationId: createTopicTask
      summary: Add a task to a topic
      tags:
        - Topics
      x-roles:
        - everyRole
      parameters:
        - $ref: "#/components/parameters/Id"
      requestBody:
        required: true
        content:
          application/json:
            schema:
              $ref: "#/components/schemas/TopicTaskInput"
      responses:
        "200":
          description: The task that already has this id.
          content:
            application/json:
              schema:
                $ref: "#/components/schemas/TopicTask"
        "201":
          description: The new task.
          content:
            application/json:
              schema:
                $ref: "#/components/schemas/TopicTask"
        default:
          $ref: "#/components/responses/Error"
  /topic-tasks/{id}:
    patch:
      operationId: updateTopicTask
      summary: Edit, reassign, complete or reopen a task
      tags:
        - Topics
      x-roles:
        - everyRole
      parameters:
        - $ref: "#/components/parameters/Id"
      requestBody:
        required: true
        content:
          application/json:
            schema:
              $ref: "#/components/schemas/TopicTaskPatch"
      responses:
        "200":
          description: The updated task.
          content:
            application/json:
              schema:
                $ref: "#/components/schemas/TopicTask"
        default:
          $ref: "#/components/responses/Error"
    delete:
      operationId: deleteTopicTask
      summary: Delete a task
      tags:
        - Topics
      x-roles:
        - everyRole
      parameters:
        - $ref: "#/components/parameters/Id"
      responses:
        "204":
          description: The task no longer exists.
        default:
          $ref: "#/components/responses/Error"
  /users:
    get:
      operationId: listUsers
      summary: List the organisation's users by name
      tags:
        - Users
        - Departments
      x-roles:
        - everyRole
      parameters:
        - $ref: "#/components/parameters/Limit"
        - $ref: "#/components/parameters/Cursor"
        - $ref: "#/components/parameters/UpdatedSince"
        - $ref: "#/components/parameters/Query"
        - name: departmentId
          in: query
          schema:
            type: string
            format: uuid
        - name: role
          in: query
          schema:
            $ref: "#/components/schemas/Role"
        - name: excludedRole
          in: query
          description: Omits the users with this role.
          schema:
            $ref: "#/components/schemas/Role"
        - name: active
          in: query
          schema:
            type: boolean
      responses:
        "200":
          description: One page of users.
          content:
            application/json:
              schema:
                $ref: "#/components/schemas/UserPage"
        default:
          $ref: "#/components/responses/Error"
  /users/{id}:
    get:
      operationId: getUser
      summary: Read a user
      tags:
        - Users
        - Departments
      x-roles:
        - everyRole
      parameters:
        - $ref: "#/components/parameters/Id"
      responses:
        "200":
          description: The user.
          content:
            application/json:
              schema:
                $ref: "#/components/schemas/User"
        default:
          $ref: "#/components/responses/Error"
    patch:
      operationId: updateUser
      summary: Change a user's name, role or department, or deactivate or reactivate
        them
      tags:
        - Users
        - Departments
        - Invitations
        - Projects
        - Nodes
        - Topics
      x-roles:
        - admin
      parameters:
        - $ref: "#/components/parameters/Id"
      requestBody:
        required: true
        content:
          application/json:
            schema:
              $ref: "#/components/schemas/UserPatch"
      responses:
        "200":
          description: The updated user.
          content:
            application/json:
              schema:
                $ref: "#/components/schemas/User"
        default:
          $ref: "#/components/responses/Error"
  /users/{id}/password-reset:
    post:
      operationId: issuePasswordReset
      summary: Issue a password reset code for the administrator to hand over
      tags:
        - Users
      x-roles:
        - admin
      parameters:
        - $ref: "#/components/parameters/Id"
      responses:
        "201":
          description: The code, which no other response holds.
          content:
            application/json:
              schema:
                $ref: "#/components/schemas/IssuedPasswordReset"
        default:
          $ref: "#/components/responses/Error"
  /users/{id}/open-work:
    get:
      operationId: listOpenWork
      summary: List the unfinished items that a user owns or reviews, by due date
      tags:
        - Users
        - Projects
        - Nodes
        - Topics
      x-roles:
        - admin
      parameters:
        - $ref: "#/components/parameters/Id"
        - $ref: "#/components/parameters/Limit"
        - $ref: "#/components/parameters/Cursor"
      responses:
        "200":
          description: One page of items.
          content:
            application/json:
              schema:
                $ref: "#/components/schemas/OpenWorkPage"
        default:
          $ref: "#/components/responses/Error"
components:
  securitySchemes:
    bearerAuth:
      type: http
      scheme: bearer
      bearerFormat: JWT
  parameters:
    Id:
      name: id
      in: path
      required: true
      schema:
        type: string
        format: uuid
    Limit:
      name: limit
      in: query
      schema:
        type: integer
        minimum: 1
        maximum: 500
    Cursor:
      name: cursor
      in: query
      schema:
        type: string
        maxLength: 2000
    UpdatedSince:
      name: updatedSince
      in: query
      schema:
        type: string
        format: date-time
    Query:
      name: query
      in: query
      schema:
        type: string
        maxLength: 200
    ImportType:
      name: importType
      in: path
      required: true
      schema:
        $ref: "#/components/schemas/ImportType"
  responses:
    Error:
      description: A refusal or failure.
      content:
        application/json:
          schema:
            $ref: "#/components/schemas/Error"
  schemas:
    Error:
      type: object
      required:
        - code
        - message
      properties:
        code:
          type: string
          enum:
            - validation_failed
            - unauthenticated
            - invalid_credentials
            - forbidden
            - account_deactivated
            - not_found
            - insufficient_stock
            - actual_exists
            - invalid_transition
            - version_conflict
            - bom_cycle
            - duplicate_key
            - resource_in_use
            - payload_too_large
            - rate_limited
            - internal_error
            - unavailable
        message:
          type: string
          description: Shown to the user as it is.
        fields:
          type: object
          description: A message for each invalid field, keyed by its dotted path.
          additionalProperties:
            type: string
    Title:
      type: string
      minLength: 1
      maxLength: 200
      pattern: \S
    ShortText:
      type: string
      maxLength: 200
    LongText:
      type: string
      maxLength: 10000
    Decimal:
      type: number
      minimum: -1000000000000000
      maximum: 1000000000000000
    Version:
      type: integer
      minimum: 1
      maximum: 2147483647
    Role:
      type: string
      enum:
        - member
        - lead
        - head
        - manager
        - admin
    RefType:
      type: string
      enum:
        - organisation
        - department
        - user
        - project
        - node
        - output
        - record
        - board
        - indicator
        - change
        - topic
        - material
        - sales_order
        - plan_line
        - bom_line
    UserSummary:
      type: object
      required:
        - id
        - displayName
        - active
      properties:
        id:
          type: string
          format: uuid
        displayName:
          type: string
        active:
          type: boolean
    AuditEntry:
      type: object
      required:
        - id
        - action
        - actor
        - createdAt
      properties:
        id:
          type: string
          format: uuid
        action:
          type: string
          enum:
            - created
            - updated
            - deleted
            - added
            - removed
        actor:
          $ref: "#/components/schemas/UserSummary"
        field:
          type: string
        before:
          type: string
          description: An ID is replaced with the name that it refers to.
        after:
          type: string
          description: An ID is replaced with the name that it refers to.
        comment:
          type: string
        createdAt:
          type: string
          format: date-time
    AuditEntryPage:
      type: object
      required:
        - items
      properties:
        items:
          type: array
          items:
            $ref: "#/components/schemas/AuditEntry"
        nextCursor:
          type: string
    BoardStatus:
      type: string
      enum:
        - green
        - amber
        - red
    BoardAction:
      type: string
      enum:
        - enterValue
        - edit
        - delete
        - startTopic
    Board:
      type: object
      description: The status and the last value are absent until a value is entered.
      required:
        - id
        - departmentId
        - departmentName
        - name
        - unit
        - direction
        - version
        - updatedAt
        - allowedActions
      properties:
        id:
          type: string
          format: uuid
        departmentId:
          type: string
          format: uuid
        departmentName:
          type: string
        name:
          type: string
        unit:
          type: string
        direction:
          $ref: "#/components/schemas/TargetDirection"
        amberThreshold:
          type: number
        redThreshold:
          type: number
        status:
          $ref: "#/components/schemas/BoardStatus"
        lastValue:
          type: number
        lastEnteredAt:
          type: string
          format: date-time
        version:
          type: integer
        updatedAt:
          type: string
          format: date-time
        allowedActions:
          type: array
          items:
            $ref: "#/components/schemas/BoardAction"
    BoardPage:
      type: object
      required:
        - items
      properties:
        items:
          type: array
          items:
            $ref: "#/components/schemas/Board"
        nextCursor:
          type: string
    BoardInput:
      type: object
      required:
        - name
      properties:
        id:
          type: string
          format: uuid
        departmentId:
          type: string
          format: uuid
        name:
          $ref: "#/components/schemas/Title"
        unit:
          $ref: "#/components/schemas/ShortText"
        direction:
          $ref: "#/components/schemas/TargetDirection"
        amberThreshold:
          $ref: "#/components/schemas/Decimal"
        redThreshold:
          $ref: "#/components/schemas/Decimal"
    BoardPatch:
      type: object
      required:
        - version
      properties:
        version:
          $ref: "#/components/schemas/Version"
        departmentId:
          type: string
          format: uuid
        name:
          $ref: "#/components/schemas/Title"
        unit:
          $ref: "#/components/schemas/ShortText"
        direction:
          $ref: "#/components/schemas/TargetDirection"
        amberThreshold:
          type: number
          nullable: true
          minimum: -1000000000000000
          maximum: 1000000000000000
        redThreshold:
          type: number
          nullable: true
          minimum: -1000000000000000
          maximum: 1000000000000000
    BoardValue:
      type: object
      required:
        - id
        - clientId
        - boardId
        - value
        - status
        - enteredBy
        - author
        - enteredAt
        - receivedAt
      properties:
        id:
          type: string
          format: uuid
        clientId:
          type: string
          format: uuid
        boardId:
          type: string
          format: uuid
        value:
          type: number
        status:
          $ref: "#/components/schemas/BoardStatus"
        enteredBy:
          type: string
          format: uuid
        author:
          $ref: "#/components/schemas/UserSummary"
        enteredAt:
          type: string
          format: date-time
        receivedAt:
          type: string
          format: date-time
    BoardValuePage:
      type: object
      required:
        - items
      properties:
        items:
          type: array
          items:
            $ref: "#/components/schemas/BoardValue"
        nextCursor:
          type: string
    BoardValueInput:
      type: object
      description: The status is required for a board without thresholds, and ignored
        otherwise.
      required:
        - clientId
        - value
      properties:
        clientId:
          type: string
          format: uuid
        value:
          $ref: "#/components/schemas/Decimal"
        status:
          $ref: "#/components/schemas/BoardStatus"
        enteredAt:
          type: string
          format: date-time
    BomLineAction:
      type: string
      enum:
        - edit
        - delete
    BomLineQuantity:
      type: number
      minimum: 0
      exclusiveMinimum: true
      maximum: 1000000000000000
    BomProduct:
      type: object
      required:
        - materialId
        - itemCode
        - itemName
        - unit
        - componentCount
        - hasParents
      properties:
        materialId:
          type: string
          format: uuid
        itemCode:
          type: string
        itemName:
          type: string
        unit:
          type: string
        componentCount:
          type: integer
        hasParents:
          type: boolean
    BomProductPage:
      type: object
      required:
        - items
      properties:
        items:
          type: array
          items:
            $ref: "#/components/schemas/BomProduct"
        nextCursor:
          type: string
    BomLine:
      type: object
      required:
        - id
        - parentMaterialId
        - parentItemCode
        - parentItemName
        - childMaterialId
        - childItemCode
        - childItemName
        - childUnit
        - qtyPer
        - hasChildren
        - hasParents
        - allowedActions
        - version
        - updatedAt
      properties:
        id:
          type: string
          format: uuid
        parentMaterialId:
          type: string
          format: uuid
        parentItemCode:
          type: string
        parentItemName:
          type: string
        childMaterialId:
          type: string
          format: uuid
        childItemCode:
          type: string
        childItemName:
          type: string
        childUnit:
          type: string
        qtyPer:
          type: number
        hasChildren:
          type: boolean
          description: The child has components of its own.
        hasParents:
          type: boolean
          description: The parent is a component of another item.
        allowedActions:
          type: array
          items:
            $ref: "#/components/schemas/BomLineAction"
        version:
          type: integer
        updatedAt:
          type: string
          format: date-time
    BomLinePage:
      type: object
      required:
        - items
      properties:
        items:
          type: array
          items:
            $ref: "#/components/schemas/BomLine"
        nextCursor:
          type: string
    BomLineInput:
      type: object
      required:
        - parentItemCode
        - childItemCode
        - qtyPer
      properties:
        id:
          type: string
          format: uuid
        parentItemCode:
          $ref: "#/components/schemas/Title"
        childItemCode:
          $ref: "#/components/schemas/Title"
        qtyPer:
          $ref: "#/components/schemas/BomLineQuantity"
    BomLinePatch:
      type: object
      required:
        - version
      properties:
        version:
          $ref: "#/components/schemas/Version"
        qtyPer:
          $ref: "#/components/schemas/BomLineQuantity"
    ChangeType:
      type: string
      enum:
        - product
        - process
        - material
        - document
    ChangeState:
      type: string
      enum:
        - draft
        - under_review
        - approved
        - implemented
        - closed
        - rejected
    ChangeAction:
      type: string
      enum:
        - edit
        - record_change_point
        - tick_checklist
        - submit
        - approve
        - reject
        - implement
        - close
        - revise
    ChangeChecklistTitles:
      type: array
      description: The related elements to update, in order. Replaces the whole checklist.
      maxItems: 50
      items:
        $ref: "#/components/schemas/Title"
    ChangeSummary:
      type: object
      required:
        - id
        - number
        - title
        - type
        - productRef
        - element
        - state
        - departmentId
        - departmentName
        - createdBy
        - author
        - isYourTurn
        - allowedActions
        - version
        - createdAt
        - updatedAt
      properties:
        id:
          type: string
          format: uuid
        number:
          type: integer
          description: Shown as CH-14.
        title:
          type: string
        type:
          $ref: "#/components/schemas/ChangeType"
        productRef:
          type: string
        element:
          type: string
        state:
          $ref: "#/components/schemas/ChangeState"
        departmentId:
          type: string
          format: uuid
        departmentName:
          type: string
        effectiveDate:
          type: string
          format: date
        createdBy:
          type: string
          format: uuid
        author:
          $ref: "#/components/schemas/UserSummary"
        isYourTurn:
          type: boolean
        allowedActions:
          type: array
          items:
            $ref: "#/components/schemas/ChangeAction"
        version:
          type: integer
        createdAt:
          type: string
          format: date-time
        updatedAt:
          type: string
          format: date-time
    ChangePage:
      type: object
      required:
        - items
        - underReviewCount
      properties:
        items:
          type: array
          items:
            $ref: "#/components/schemas/ChangeSummary"
        nextCursor:
          type: string
        underReviewCount:
          type: integer
          description: In the organisation, whatever the filters.
    Change:
      x-go-type: ChangeWithDetail
      allOf:
        - $ref: "#/components/schemas/ChangeSummary"
        - $ref: "#/components/schemas/ChangeDetail"
    ChangeDetail:
      type: object
      required:
        - description
        - firstLot
        - productStatus
        - checklist
        - waitingFor
      properties:
        description:
          type: string
        firstLot:
          type: string
        productStatus:
          type: string
        checklist:
          type: array
          items:
            $ref: "#/components/schemas/ChangeChecklistItem"
        decision:
          $ref: "#/components/schemas/ChangeDecision"
        waitingFor:
          type: array
          description: Any one of them takes the next step. Empty when closed or nobody is
            active.
          items:
            $ref: "#/components/schemas/UserSummary"
        blockedReason:
          type: string
          description: Why the change cannot be decided or closed yet.
    ChangeDecision:
      type: object
      description: The approval or rejection. A rejection stays until the change is
        submitted again.
      required:
        - isApproved
        - decidedBy
        - decidedAt
      properties:
        isApproved:
          type: boolean
        decidedBy:
          $ref: "#/components/schemas/UserSummary"
        decidedAt:
          type: string
          format: date-time
        comment:
          type: string
    ChangeChecklistItem:
      type: object
      required:
        - id
        - title
        - done
      properties:
        id:
          type: string
          format: uuid
        title:
          type: string
        done:
          type: boolean
        completedBy:
          $ref: "#/components/schemas/UserSummary"
        completedAt:
          type: string
          format: date-time
    ChangeChecklistItemPatch:
      type: object
      required:
        - done
      properties:
        done:
          type: boolean
    ChangeInput:
      type: object
      required:
        - title
        - type
        - productRef
        - element
      properties:
        id:
          type: string
          format: uuid
        title:
          $ref: "#/components/schemas/Title"
        type:
          $ref: "#/components/schemas/ChangeType"
        productRef:
          $ref: "#/components/schemas/Title"
        element:
          $ref: "#/components/schemas/Title"
        departmentId:
          type: string
          format: uuid
        description:
          $ref: "#/components/schemas/LongText"
        effectiveDate:
          type: string
          format: date
        firstLot:
          $ref: "#/components/schemas/ShortText"
        productStatus:
          $ref: "#/components/schemas/ShortText"
        checklistTitles:
          $ref: "#/components/schemas/ChangeChecklistTitles"
    ChangePatch:
      type: object
      description: After approval only effectiveDate, firstLot and productStatus are
        accepted.
      required:
        - version
      properties:
        version:
          $ref: "#/components/schemas/Version"
        title:
          $ref: "#/components/schemas/Title"
        type:
          $ref: "#/components/schemas/ChangeType"
        productRef:
          $ref: "#/components/schemas/Title"
        element:
          $ref: "#/components/schemas/Title"
        departmentId:
          type: string
          format: uuid
        description:
          $ref: "#/components/schemas/LongText"
        effectiveDate:
          type: string
          format: date
          nullable: true
        firstLot:
          $ref: "#/components/schemas/ShortText"
        productStatus:
          $ref: "#/components/schemas/ShortText"
        checklistTitles:
          $ref: "#/components/schemas/ChangeChecklistTitles"
    ChangeTransition:
      type: object
      required:
        - state
        - version
      properties:
        state:
          $ref: "#/components/schemas/ChangeState"
        version:
          $ref: "#/components/schemas/Version"
        comment:
          $ref: "#/components/schemas/LongText"
    NelsonRule:
      type: integer
      minimum: 1
      maximum: 8
    ControlChartType:
      type: string
      enum:
        - individuals
        - xbar_r
    ControlChartAction:
      type: string
      enum:
        - fix_baseline
        - release_baseline
        - choose_rules
    ControlChart:
      type: object
      description: The control limits are absent while there is no baseline and under
        two readings.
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
        outputId:
          type: string
          format: uuid
        outputTitle:
          type: string
        projectTitle:
          type: string
        reviewDepartmentId:
          type: string
          format: uuid
        templateVersion:
          type: integer
        field:
          $ref: "#/components/schemas/ControlChartField"
        numberFields:
          type: array
          description: Every field of the template that has a chart.
          items:
            $ref: "#/components/schemas/ControlChartField"
        chartType:
          $ref: "#/components/schemas/ControlChartType"
        subgroupSize:
          type: integer
        centerLine:
          type: number
          format: double
        lowerControlLimit:
          type: number
          format: double
        upperControlLimit:
          type: number
          format: double
        lowerSpecificationLimit:
          type: number
          format: double
        upperSpecificationLimit:
          type: number
          format: double
        rangeChart:
          $ref: "#/components/schemas/ControlChartRangeLimits"
        points:
          type: array
          description: Oldest first.
          items:
            $ref: "#/components/schemas/ControlChartPoint"
        histogram:
          type: array
          items:
            $ref: "#/components/schemas/HistogramBin"
        rules:
          type: array
          items:
            $ref: "#/components/schemas/NelsonRule"
        ruleViolations:
          type: array
          description: Ordered by pointIndex, then by rule.
          items:
            $ref: "#/components/schemas/RuleViolation"
        capability:
          $ref: "#/components/schemas/Capability"
        baseline:
          $ref: "#/components/schemas/ControlChartBaseline"
        allowedActions:
          type: array
          items:
            $ref: "#/components/schemas/ControlChartAction"
    ControlChartField:
      type: object
      required:
        - key
        - label
      properties:
        key:
          type: string
        label:
          type: string
        unit:
          type: string
    ControlChartRangeLimits:
      type: object
      description: The lines of the moving range or R chart, whose values are
        `points[].range`.
      required:
        - centerLine
        - lowerControlLimit
        - upperControlLimit
      properties:
        centerLine:
          type: number
          format: double
        lowerControlLimit:
          type: number
          format: double
        upperControlLimit:
          type: number
          format: double
    ControlChartPoint:
      type: object
      description: "`value` is the mean of `readings`. The first point of an
        individuals chart has no `range`."
      required:
        - recordId
        - enteredAt
        - templateVersion
        - value
        - readings
        - outOfSpec
        - isRangeOutOfControl
        - violatedRules
      properties:
        recordId:
          type: string
          format: uuid
        enteredAt:
          type: string
          format: date-time
        lot:
          type: string
        templateVersion:
          type: integer
        value:
          type: number
          format: double
        readings:
          type: array
          items:
            type: number
            format: double
        range:
          type: number
          format: double
        outOfSpec:
          type: boolean
          description: By the limits of the record's own template version.
        isRangeOutOfControl:
          type: boolean
        violatedRules:
          type: array
          items:
            $ref: "#/components/schemas/NelsonRule"
    HistogramBin:
      type: object
      description: From `lower`, inclusive, to `upper`, exclusive. Constant readings
        give one bin with equal bounds.
      required:
        - lower
        - upper
        - count
      properties:
        lower:
          type: number
          format: double
        upper:
          type: number
          format: double
        count:
          type: integer
    RuleViolation:
      type: object
      description: A pattern over `points` from `startIndex` to `pointIndex`, both
        0-based and inclusive.
      required:
        - rule
        - startIndex
        - pointIndex
        - recordId
        - isUpward
      properties:
        rule:
          $ref: "#/components/schemas/NelsonRule"
        startIndex:
          type: integer
        pointIndex:
          type: integer
        recordId:
          type: string
          format: uuid
        isUpward:
          type: boolean
          description: Rising for rule 3; otherwise above the centre line.
    Capability:
      type: object
      description: A value that the readings and specification limits cannot define is
        absent.
      required:
        - readingCount
        - isPreliminary
      properties:
        readingCount:
          type: integer
        isPreliminary:
          type: boolean
        mean:
          type: number
          format: double
        sigmaWithin:
          type: number
          format: double
        sigmaOverall:
          type: number
          format: double
        cp:
          type: number
          format: double
        cpk:
          type: number
          format: double
        pp:
          type: number
          format: double
        ppk:
          type: number
          format: double
    ControlChartBaseline:
      type: object
      required:
        - readingCount
        - from
        - to
        - fixedBy
        - fixedAt
      properties:
        readingCount:
          type: integer
        from:
          type: string
          format: date-time
        to:
          type: string
          format: date-time
        fixedBy:
          $ref: "#/components/schemas/UserSummary"
        fixedAt:
          type: string
          format: date-time
    ControlChartBaselineInput:
      type: object
      description: The latest 100 points up to `to` or, with `from`, the latest 500
        between the two.
      required:
        - fieldKey
      properties:
        fieldKey:
          $ref: "#/components/schemas/ShortText"
        from:
          type: string
          format: date-time
        to:
          type: string
          format: date-time
        excludedRecordIds:
          type: array
          maxItems: 500
          items:
            type: string
            format: uuid
    ControlChartRulesInput:
      type: object
      required:
        - fieldKey
        - rules
      properties:
        fieldKey:
          $ref: "#/components/schemas/ShortText"
        rules:
          type: array
          maxItems: 8
          uniqueItems: true
          items:
            $ref: "#/components/schemas/NelsonRule"
    Department:
      type: object
      required:
        - id
        - orgId
        - name
        - memberCount
        - version
        - updatedAt
      properties:
        id:
          type: string
          format: uuid
        orgId:
          type: string
          format: uuid
        name:
          type: string
        headUserId:
          type: string
          format: uuid
        head:
          $ref: "#/components/schemas/UserSummary"
        memberCount:
          type: integer
        version:
          type: integer
        updatedAt:
          type: string
          format: date-time
    DepartmentPage:
      type: object
      required:
        - items
      properties:
        items:
          type: array
          items:
            $ref: "#/components/schemas/Department"
        nextCursor:
          type: string
    DepartmentInput:
      type: object
      required:
        - name
      properties:
        id:
          type: string
          format: uuid
        name:
          $ref: "#/components/schemas/Title"
    DepartmentPatch:
      type: object
      required:
        - version
      properties:
        version:
          $ref: "#/components/schemas/Version"
        name:
          $ref: "#/components/schemas/Title"
        headUserId:
          type: string
          format: uuid
          nullable: true
    FileParentType:
      type: string
      enum:
        - node
        - output
        - record
        - topic
        - change
    FileAction:
      type: string
      enum:
        - delete
    FileListAction:
      type: string
      enum:
        - upload
    FileRecord:
      type: object
      required:
        - id
        - parentType
        - parentId
        - name
        - mime
        - sizeBytes
        - url
        - uploadedBy
        - uploader
        - uploadedAt
        - allowedActions
      properties:
        id:
          type: string
          format: uuid
        parentType:
          $ref: "#/components/schemas/FileParentType"
        parentId:
          type: string
          format: uuid
        name:
          type: string
          description: Display text, which may contain path separators.
        mime:
          type: string
        sizeBytes:
          type: integer
        url:
          type: string
          description: Relative to the server's address. Needs the bearer token.
        uploadedBy:
          type: string
          format: uuid
        uploader:
          $ref: "#/components/schemas/UserSummary"
        uploadedAt:
          type: string
          format: date-time
        allowedActions:
          type: array
          items:
            $ref: "#/components/schemas/FileAction"
    FileRecordPage:
      type: object
      required:
        - items
        - allowedActions
      properties:
        items:
          type: array
          items:
            $ref: "#/components/schemas/FileRecord"
        nextCursor:
          type: string
        allowedActions:
          type: array
          items:
            $ref: "#/components/schemas/FileListAction"
    FileInput:
      type: object
      required:
        - parentType
        - parentId
        - file
      properties:
        id:
          type: string
          format: uuid
        parentType:
          $ref: "#/components/schemas/FileParentType"
        parentId:
          type: string
          format: uuid
        name:
          type: string
          maxLength: 200
          description: Replaces the part's file name, which some clients percent-encode.
        file:
          type: string
          format: binary
    Home:
      type: object
      required:
        - today
        - openNodeCount
        - todayEntryCount
        - openTopicCount
        - unreadMessageCount
        - pendingActions
        - pendingActionCount
      properties:
        today:
          type: string
          format: date
        openNodeCount:
          type: integer
        todayEntryCount:
          type: integer
        openTopicCount:
          type: integer
        unreadMessageCount:
          type: integer
        pendingActions:
          type: array
          description: The newest five.
          items:
            $ref: "#/components/schemas/PendingAction"
        pendingActionCount:
          type: integer
        setupChecklist:
          type: array
          description: Present for an administrator until every step is done.
          items:
            $ref: "#/components/schemas/SetupStep"
    SetupStepKey:
      type: string
      enum:
        - create_department
        - invite_people
        - set_support_contact
        - create_project
        - create_template
    SetupStep:
      type: object
      required:
        - key
        - isDone
      properties:
        key:
          $ref: "#/components/schemas/SetupStepKey"
        isDone:
          type: boolean
    PendingActionRefType:
      type: string
      enum:
        - record
        - node
        - change
        - topic
    PendingAction:
      type: object
      description: A record to review, a change to approve, or a node or topic to
        decide on or reassign.
      required:
        - refType
        - refId
        - title
        - waitingSince
        - requester
      properties:
        refType:
          $ref: "#/components/schemas/PendingActionRefType"
        refId:
          type: string
          format: uuid
        title:
          type: string
          description: For a record, the title of its template.
        waitingSince:
          type: string
          format: date-time
        requester:
          $ref: "#/components/schemas/UserSummary"
        number:
          type: integer
          description: Of the change, the topic or the node's project.
        projectTitle:
          type: string
        changeType:
          type: string
        topicKind:
          type: string
        lot:
          type: string
        needsNewOwner:
          type: boolean
          description: Present for an unassigned node or topic. `requester` is its
            deactivated owner.
        failedField:
          $ref: "#/components/schemas/PendingActionField"
    PendingActionField:
      type: object
      description: A record's first out-of-spec field. `readings` is empty for a
        yes/no field.
      required:
        - key
        - label
        - readings
      properties:
        key:
          type: string
        label:
          type: string
        unit:
          type: string
        readings:
          type: array
          items:
            type: number
            format: double
    PendingActionPage:
      type: object
      required:
        - items
        - totalCount
      properties:
        items:
          type: array
          items:
            $ref: "#/components/schemas/PendingAction"
        totalCount:
          type: integer
        nextCursor:
          type: string
    DoSummary:
      type: object
      required:
        - todayRecordCount
        - awaitingReviewCount
        - boardCount
        - periodKey
        - indicatorCount
        - reportedIndicatorCount
        - metIndicatorCount
        - changeUnderReviewCount
        - openOrderCount
      properties:
        todayRecordCount:
          type: integer
        awaitingReviewCount:
          type: integer
        boardCount:
          type: integer
        periodKey:
          type: string
          description: The previous month. A quarterly indicator is judged by the previous
            quarter.
        indicatorCount:
          type: integer
        reportedIndicatorCount:
          type: integer
          description: Indicators with an actual for that period.
        metIndicatorCount:
          type: integer
        changeUnderReviewCount:
          type: integer
        openOrderCount:
          type: integer
    TargetDirection:
      type: string
      enum:
        - higher
        - lower
    IndicatorPeriod:
      type: string
      enum:
        - month
        - quarter
    IndicatorAction:
      type: string
      enum:
        - enterActual
        - edit
        - delete
        - startTopic
    Indicator:
      type: object
      required:
        - id
        - departmentId
        - departmentName
        - name
        - unit
        - target
        - direction
        - period
        - currentPeriodKey
        - series
        - version
        - updatedAt
        - allowedActions
      properties:
        id:
          type: string
          format: uuid
        departmentId:
          type: string
          format: uuid
        departmentName:
          type: string
        name:
          type: string
        unit:
          type: string
        target:
          type: number
        direction:
          $ref: "#/components/schemas/TargetDirection"
        period:
          $ref: "#/components/schemas/IndicatorPeriod"
        currentPeriodKey:
          type: string
          description: The latest period that accepts an actual.
        latest:
          $ref: "#/components/schemas/IndicatorPoint"
        series:
          type: array
          items:
            $ref: "#/components/schemas/IndicatorPoint"
          description: Six or more consecutive periods, oldest first.
        version:
          type: integer
        updatedAt:
          type: string
          format: date-time
        allowedActions:
          type: array
          items:
            $ref: "#/components/schemas/IndicatorAction"
    IndicatorPage:
      type: object
      required:
        - items
      properties:
        items:
          type: array
          items:
            $ref: "#/components/schemas/Indicator"
        nextCursor:
          type: string
    IndicatorPoint:
      type: object
      description: A period without an actual has no value and no verdict, and the
        current target.
      required:
        - periodKey
        - target
      properties:
        periodKey:
          type: string
        target:
          type: number
        value:
          type: number
        isTargetMet:
          type: boolean
    IndicatorInput:
      type: object
      required:
        - name
        - target
        - direction
      properties:
        id:
          type: string
          format: uuid
        departmentId:
          type: string
          format: uuid
        name:
          $ref: "#/components/schemas/Title"
        unit:
          $ref: "#/components/schemas/ShortText"
        target:
          $ref: "#/components/schemas/Decimal"
        direction:
          $ref: "#/components/schemas/TargetDirection"
        period:
          $ref: "#/components/schemas/IndicatorPeriod"
    IndicatorPatch:
      type: object
      required:
        - version
      properties:
        version:
          $ref: "#/components/schemas/Version"
        departmentId:
          type: string
          format: uuid
        name:
          $ref: "#/components/schemas/Title"
        unit:
          $ref: "#/components/schemas/ShortText"
        target:
          $ref: "#/components/schemas/Decimal"
        direction:
          $ref: "#/components/schemas/TargetDirection"
        period:
          $ref: "#/components/schemas/IndicatorPeriod"
    IndicatorActual:
      type: object
      required:
        - id
        - clientId
        - indicatorId
        - periodKey
        - value
        - target
        - isTargetMet
        - enteredBy
        - author
        - enteredAt
        - receivedAt
      properties:
        id:
          type: string
          format: uuid
        clientId:
          type: string
          format: uuid
        indicatorId:
          type: string
          format: uuid
        periodKey:
          type: string
        value:
          type: number
        target:
          type: number
        isTargetMet:
          type: boolean
        enteredBy:
          type: string
          format: uuid
        author:
          $ref: "#/components/schemas/UserSummary"
        enteredAt:
          type: string
          format: date-time
        receivedAt:
          type: string
          format: date-time
        replacedAt:
          type: string
          format: date-time
    IndicatorActualPage:
      type: object
      required:
        - items
      properties:
        items:
          type: array
          items:
            $ref: "#/components/schemas/IndicatorActual"
        nextCursor:
          type: string
    IndicatorActualInput:
      type: object
      required:
        - clientId
        - periodKey
        - value
      properties:
        clientId:
          type: string
          format: uuid
        periodKey:
          $ref: "#/components/schemas/ShortText"
        value:
          $ref: "#/components/schemas/Decimal"
        replaceExisting:
          type: boolean
        enteredAt:
          type: string
          format: date-time
    Invitation:
      type: object
      required:
        - id
        - email
        - role
        - isExpired
        - expiresAt
        - createdAt
      properties:
        id:
          type: string
          format: uuid
        email:
          type: string
        role:
          $ref: "#/components/schemas/Role"
        departmentId:
          type: string
          format: uuid
        departmentName:
          type: string
        isExpired:
          type: boolean
        expiresAt:
          type: string
          format: date-time
        createdAt:
          type: string
          format: date-time
    IssuedInvitation:
      type: object
      description: The only response that holds the code.
      required:
        - id
        - email
        - role
        - code
        - isEmailSent
        - expiresAt
      properties:
        id:
          type: string
          format: uuid
        email:
          type: string
        role:
          $ref: "#/components/schemas/Role"
        departmentId:
          type: string
          format: uuid
        code:
          type: string
        isEmailSent:
          type: boolean
        expiresAt:
          type: string
          format: date-time
    InvitationPage:
      type: object
      required:
        - items
      properties:
        items:
          type: array
          items:
            $ref: "#/components/schemas/Invitation"
        nextCursor:
          type: string
    InvitationInput:
      type: object
      required:
        - email
        - role
      properties:
        id:
          type: string
          format: uuid
        email:
          $ref: "#/components/schemas/EmailAddress"
        role:
          $ref: "#/components/schemas/Role"
        departmentId:
          type: string
          format: uuid
          description: Defaults to the caller's.
    MaterialAction:
      type: string
      enum:
        - book
        - count
        - edit
        - archive
        - restore
    Material:
      type: object
      required:
        - id
        - code
        - name
        - unit
        - barcodes
        - onHand
        - leadTimeWeeks
        - safetyStock
        - lotMultiple
        - archived
        - version
        - updatedAt
        - allowedActions
      properties:
        id:
          type: string
          format: uuid
        code:
          type: string
        name:
          type: string
        unit:
          type: string
        location:
          type: string
        barcodes:
          type: array
          items:
            type: string
        onHand:
          type: integer
        leadTimeWeeks:
          type: integer
        safetyStock:
          type: number
        lotMultiple:
          type: number
        archived:
          type: boolean
        version:
          type: integer
        updatedAt:
          type: string
          format: date-time
        allowedActions:
          type: array
          items:
            $ref: "#/components/schemas/MaterialAction"
    MaterialPage:
      type: object
      required:
        - items
      properties:
        items:
          type: array
          items:
            $ref: "#/components/schemas/Material"
        nextCursor:
          type: string
    MaterialInput:
      type: object
      required:
        - code
        - name
      properties:
        id:
          type: string
          format: uuid
        code:
          $ref: "#/components/schemas/Title"
        name:
          $ref: "#/components/schemas/Title"
        unit:
          $ref: "#/components/schemas/ShortText"
        location:
          $ref: "#/components/schemas/ShortText"
        barcodes:
          type: array
          maxItems: 50
          items:
            $ref: "#/components/schemas/Title"
        leadTimeWeeks:
          type: integer
          minimum: 0
          maximum: 104
        safetyStock:
          type: number
          minimum: 0
          maximum: 1000000000
        lotMultiple:
          type: number
          minimum: 0
          exclusiveMinimum: true
          maximum: 1000000000
        openingStock:
          type: integer
          minimum: 0
          maximum: 1000000000
    MaterialPatch:
      type: object
      description: The barcodes replace the stored list. An empty location clears it.
      required:
        - version
      properties:
        version:
          $ref: "#/components/schemas/Version"
        code:
          $ref: "#/components/schemas/Title"
        name:
          $ref: "#/components/schemas/Title"
        unit:
          $ref: "#/components/schemas/ShortText"
        location:
          $ref: "#/components/schemas/ShortText"
        barcodes:
          type: array
          maxItems: 50
          items:
            $ref: "#/components/schemas/Title"
        leadTimeWeeks:
          type: integer
          minimum: 0
          maximum: 104
        safetyStock:
          type: number
          minimum: 0
          maximum: 1000000000
        lotMultiple:
          type: number
          minimum: 0
          exclusiveMinimum: true
          maximum: 1000000000
        archived:
          type: boolean
    MaterialChange:
      type: object
      description: The current state of one catalogue row.
      required:
        - id
        - code
        - name
        - unit
        - barcodes
        - archived
        - onHand
      properties:
        id:
          type: string
          format: uuid
        code:
          type: string
        name:
          type: string
        unit:
          type: string
        location:
          type: string
        barcodes:
          type: array
          items:
            type: string
        archived:
          type: boolean
        onHand:
          type: integer
    MaterialChangePage:
      type: object
      required:
        - items
        - nextCursor
        - hasMore
        - isReset
      properties:
        items:
          type: array
          items:
            $ref: "#/components/schemas/MaterialChange"
        nextCursor:
          type: string
          description: Store it with the items and send it next time.
        hasMore:
          type: boolean
          description: True when the next page is to be requested at once.
        isReset:
          type: boolean
          description: True on the first page of a full download. Discard the stored
            catalogue.
    MessageKind:
      type: string
      enum:
        - review_request
        - pending_approval
        - task_digest
        - reminder
        - assignment
        - status_change
        - rule_violation
    MessageModule:
      type: string
      enum:
        - project
        - quality_improvement
        - rd_improvement
        - change
        - other
    Message:
      type: object
      description: >
        A reminder of an improvement task refers to its topic. A digest refers
        to its recipient and

        has several lines.
      required:
        - id
        - userId
        - kind
        - module
        - refType
        - refId
        - text
        - read
        - isItemDeleted
        - createdAt
        - updatedAt
      properties:
        id:
          type: string
          format: uuid
        userId:
          type: string
          format: uuid
        kind:
          $ref: "#/components/schemas/MessageKind"
        module:
          $ref: "#/components/schemas/MessageModule"
        refType:
          $ref: "#/components/schemas/RefType"
        refId:
          type: string
          format: uuid
        fieldKey:
          type: string
          description: The template field of a rule violation.
        text:
          type: string
        read:
          type: boolean
        isItemDeleted:
          type: boolean
        createdAt:
          type: string
          format: date-time
        updatedAt:
          type: string
          format: date-time
    MessagePage:
      type: object
      required:
        - items
      properties:
        items:
          type: array
          items:
            $ref: "#/components/schemas/Message"
        nextCursor:
          type: string
    MessageSelection:
      type: object
      description: Each field narrows the selection, so an empty object selects every
        message.
      additionalProperties: false
      properties:
        ids:
          type: array
          minItems: 1
          maxItems: 500
          items:
            type: string
            format: uuid
        module:
          $ref: "#/components/schemas/MessageModule"
        kind:
          $ref: "#/components/schemas/MessageKind"
    MessageUnreadCount:
      type: object
      required:
        - total
        - modules
      properties:
        total:
          type: integer
        modules:
          type: array
          items:
            $ref: "#/components/schemas/MessageModuleCount"
    MessageModuleCount:
      type: object
      required:
        - module
        - unreadCount
        - unreadReminderCount
      properties:
        module:
          $ref: "#/components/schemas/MessageModule"
        unreadCount:
          type: integer
        unreadReminderCount:
          type: integer
    DailyJobResult:
      type: object
      required:
        - reminderCount
        - digestCount
      properties:
        reminderCount:
          type: integer
        digestCount:
          type: integer
    MilestoneAction:
      type: string
      enum:
        - edit
        - delete
    Milestone:
      type: object
      required:
        - id
        - projectId
        - title
        - dueDate
        - done
        - overdue
        - nodeCount
        - doneNodeCount
        - allowedActions
        - version
        - updatedAt
      properties:
        id:
          type: string
          format: uuid
        projectId:
          type: string
          format: uuid
        title:
          type: string
        dueDate:
          type: string
          format: date
        done:
          type: boolean
        overdue:
          type: boolean
        nodeCount:
          type: integer
        doneNodeCount:
          type: integer
        allowedActions:
          type: array
          items:
            $ref: "#/components/schemas/MilestoneAction"
        version:
          type: integer
        updatedAt:
          type: string
          format: date-time
    MilestoneSummary:
      type: object
      required:
        - id
        - title
        - dueDate
        - overdue
      properties:
        id:
          type: string
          format: uuid
        title:
          type: string
        dueDate:
          type: string
          format: date
        overdue:
          type: boolean
    MilestonePage:
      type: object
      required:
        - items
      properties:
        items:
          type: array
          items:
            $ref: "#/components/schemas/Milestone"
        nextCursor:
          type: string
    MilestoneInput:
      type: object
      required:
        - title
        - dueDate
      properties:
        id:
          type: string
          format: uuid
        title:
          $ref: "#/components/schemas/Title"
        dueDate:
          type: string
          format: date
    MilestonePatch:
      type: object
      required:
        - version
      properties:
        version:
          $ref: "#/components/schemas/Version"
        title:
          $ref: "#/components/schemas/Title"
        dueDate:
          type: string
          format: date
    MemberWorkload:
      type: object
      required:
        - user
        - role
        - assignedCount
        - completedCount
        - overdueCount
      properties:
        user:
          $ref: "#/components/schemas/UserSummary"
        role:
          $ref: "#/components/schemas/Role"
        assignedCount:
          type: integer
        completedCount:
          type: integer
        overdueCount:
          type: integer
    MemberWorkloadPage:
      type: object
      required:
        - items
      properties:
        items:
          type: array
          items:
            $ref: "#/components/schemas/MemberWorkload"
        nextCursor:
          type: string
    DepartmentPerformance:
      type: object
      description: A percentage is absent when its denominator, `memberCount` or
        `dueCount`, is 0.
      required:
        - departmentId
        - departmentName
        - memberCount
        - participantCount
        - assignedCount
        - completedCount
        - overdueCount
        - dueCount
        - onTimeCount
      properties:
        departmentId:
          type: string
          format: uuid
        departmentName:
          type: string
        memberCount:
          type: integer
        participantCount:
          type: integer
        participationPercent:
          type: number
          format: double
        assignedCount:
          type: integer
        completedCount:
          type: integer
        overdueCount:
          type: integer
        dueCount:
          type: integer
        onTimeCount:
          type: integer
        performancePercent:
          type: number
          format: double
    DepartmentPerformancePage:
      type: object
      required:
        - items
      properties:
        items:
          type: array
          items:
            $ref: "#/components/schemas/DepartmentPerformance"
        nextCursor:
          type: string
    QualityOverview:
      type: object
      required:
        - recordCount
        - outOfSpecCount
        - days
        - pareto
        - awaitingReviewCount
        - awaitingReview
        - violatingFieldCount
        - violatingFields
      properties:
        recordCount:
          type: integer
        outOfSpecCount:
          type: integer
        firstPassYieldPercent:
          type: number
          format: double
        days:
          type: array
          description: One item per day, oldest first.
          items:
            $ref: "#/components/schemas/DailyYield"
        pareto:
          type: array
          description: The ten fields that were out of spec most often.
          items:
            $ref: "#/components/schemas/ParetoItem"
        awaitingReviewCount:
          type: integer
        awaitingReview:
          type: array
          description: The newest five, whatever the period.
          items:
            $ref: "#/components/schemas/PendingAction"
        violatingFieldCount:
          type: integer
        violatingFields:
          type: array
          description: Latest violation first, up to `violatingFieldLimit`.
          items:
            $ref: "#/components/schemas/ViolatingField"
    DailyYield:
      type: object
      description: A day without records has no percentage.
      required:
        - date
        - recordCount
        - outOfSpecCount
      properties:
        date:
          type: string
          format: date
        recordCount:
          type: integer
        outOfSpecCount:
          type: integer
        firstPassYieldPercent:
          type: number
          format: double
    ParetoItem:
      type: object
      required:
        - outputId
        - outputTitle
        - fieldKey
        - fieldLabel
        - hasControlChart
        - outOfSpecCount
        - cumulativePercent
      properties:
        outputId:
          type: string
          format: uuid
        outputTitle:
          type: string
        fieldKey:
          type: string
        fieldLabel:
          type: string
        hasControlChart:
          type: boolean
        outOfSpecCount:
          type: integer
        cumulativePercent:
          type: number
          format: double
    ViolatingField:
      type: object
      description: "`rule`, `isUpward`, `value` and `enteredAt` describe the latest of
        the `pointCount` violating points."
      required:
        - outputId
        - outputTitle
        - field
        - hasBaseline
        - pointCount
        - rule
        - isUpward
        - value
        - enteredAt
      properties:
        outputId:
          type: string
          format: uuid
        outputTitle:
          type: string
        field:
          $ref: "#/components/schemas/ControlChartField"
        hasBaseline:
          type: boolean
        pointCount:
          type: integer
        rule:
          $ref: "#/components/schemas/NelsonRule"
        isUpward:
          type: boolean
        value:
          type: number
          format: double
        enteredAt:
          type: string
          format: date-time
    MrpStaleReason:
      type: string
      description: What has changed since the run; the first that applies, in this order.
      enum:
        - superseded
        - plan
        - bom
        - material
        - stock
        - week
    MrpRun:
      type: object
      required:
        - id
        - number
        - startPeriodKey
        - periodCount
        - itemCount
        - shortageCount
        - lateCount
        - isStale
        - createdBy
        - createdAt
      properties:
        id:
          type: string
          format: uuid
        number:
          type: integer
        startPeriodKey:
          type: string
        periodCount:
          type: integer
        itemCount:
          type: integer
        shortageCount:
          type: integer
        lateCount:
          type: integer
        isStale:
          type: boolean
        staleReason:
          $ref: "#/components/schemas/MrpStaleReason"
        createdBy:
          $ref: "#/components/schemas/UserSummary"
        createdAt:
          type: string
          format: date-time
    MrpRunPage:
      type: object
      required:
        - items
      properties:
        items:
          type: array
          items:
            $ref: "#/components/schemas/MrpRun"
    MrpItem:
      type: object
      description: A material as the run read it, with the totals of its plan.
      required:
        - materialId
        - itemCode
        - itemName
        - unit
        - onHand
        - leadTimeWeeks
        - safetyStock
        - lotMultiple
        - lowLevelCode
        - totalNetRequirement
        - isShort
        - isLate
      properties:
        materialId:
          type: string
          format: uuid
        itemCode:
          type: string
        itemName:
          type: string
        unit:
          type: string
        onHand:
          type: integer
        leadTimeWeeks:
          type: integer
        safetyStock:
          type: number
        lotMultiple:
          type: number
        lowLevelCode:
          type: integer
        totalNetRequirement:
          type: number
        firstReleasePeriodKey:
          type: string
          description: The week of the first planned release.
        isShort:
          type: boolean
          description: Parent demand or safety stock needs a planned order.
        isLate:
          type: boolean
          description: The first week holds an order that was due earlier.
    MrpItemPage:
      type: object
      required:
        - items
      properties:
        items:
          type: array
          items:
            $ref: "#/components/schemas/MrpItem"
        nextCursor:
          type: string
    MrpPeriod:
      type: object
      required:
        - periodKey
        - masterSchedule
        - grossRequirement
        - firmReceipt
        - projectedOnHand
        - netRequirement
        - plannedReceipt
        - plannedRelease
        - isLate
      properties:
        periodKey:
          type: string
        masterSchedule:
          type: number
          description: The part of grossRequirement that is the item's own MPS.
        grossRequirement:
          type: number
        firmReceipt:
          type: number
        projectedOnHand:
          type: number
        netRequirement:
          type: number
        plannedReceipt:
          type: number
        plannedRelease:
          type: number
        isLate:
          type: boolean
    MrpDemandPeriod:
      type: object
      required:
        - periodKey
        - parentQuantity
        - quantity
      properties:
        periodKey:
          type: string
        parentQuantity:
          type: number
          description: The parent's planned and firm releases.
        quantity:
          type: number
          description: parentQuantity times qtyPer.
    MrpDemand:
      type: object
      required:
        - parent
        - qtyPer
        - totalQuantity
        - periods
      properties:
        parent:
          $ref: "#/components/schemas/MrpItem"
        qtyPer:
          type: number
        totalQuantity:
          type: number
        periods:
          type: array
          items:
            $ref: "#/components/schemas/MrpDemandPeriod"
    MrpDemandPage:
      type: object
      required:
        - items
      properties:
        items:
          type: array
          items:
            $ref: "#/components/schemas/MrpDemand"
        nextCursor:
          type: string
    MrpComponent:
      type: object
      required:
        - item
        - qtyPer
      properties:
        item:
          $ref: "#/components/schemas/MrpItem"
        qtyPer:
          type: number
    MrpItemDetail:
      type: object
      required:
        - run
        - item
        - periods
        - demands
        - components
      properties:
        run:
          $ref: "#/components/schemas/MrpRun"
        item:
          $ref: "#/components/schemas/MrpItem"
        periods:
          type: array
          items:
            $ref: "#/components/schemas/MrpPeriod"
        demands:
          $ref: "#/components/schemas/MrpDemandPage"
        components:
          type: array
          items:
            $ref: "#/components/schemas/MrpComponent"
    NodeState:
      type: string
      enum:
        - todo
        - in_progress
        - submitted
        - done
        - rejected
    NodeAction:
      type: string
      description: edit covers the title, milestone, owner and due date. editData
        covers data and files.
      enum:
        - edit
        - editData
        - delete
        - reassign
        - start
        - submit
        - resume
        - accept
        - reject
    NodeData:
      type: object
      description: Values by field name. A name has 1 to 200 characters.
      maxProperties: 100
      additionalProperties:
        $ref: "#/components/schemas/LongText"
    Node:
      type: object
      required:
        - id
        - projectId
        - projectNumber
        - projectTitle
        - title
        - ownerId
        - owner
        - unassigned
        - dueDate
        - daysUntilDue
        - overdue
        - state
        - data
        - dataKeys
        - isYourTurn
        - allowedActions
        - version
        - updatedAt
      properties:
        id:
          type: string
          format: uuid
        projectId:
          type: string
          format: uuid
        projectNumber:
          type: integer
        projectTitle:
          type: string
        milestoneId:
          type: string
          format: uuid
        milestoneTitle:
          type: string
        title:
          type: string
        ownerId:
          type: string
          format: uuid
        owner:
          $ref: "#/components/schemas/UserSummary"
        unassigned:
          type: boolean
          description: The node is open and its owner is deactivated.
        dueDate:
          type: string
          format: date
        daysUntilDue:
          type: integer
          description: From the organisation's today. Negative after the due date.
        overdue:
          type: boolean
        state:
          $ref: "#/components/schemas/NodeState"
        data:
          $ref: "#/components/schemas/NodeData"
        dataKeys:
          type: array
          items:
            type: string
          description: The keys of data in the order of entry.
        rejectionComment:
          type: string
          description: Present from a rejection until the next submission.
        completedAt:
          type: string
          format: date-time
        waitingFor:
          $ref: "#/components/schemas/UserSummary"
        needsProjectOwner:
          type: boolean
          description: Present while the node waits for a lead and its project has none.
        isYourTurn:
          type: boolean
        allowedActions:
          type: array
          items:
            $ref: "#/components/schemas/NodeAction"
        version:
          type: integer
        updatedAt:
          type: string
          format: date-time
    NodePage:
      type: object
      required:
        - items
      properties:
        items:
          type: array
          items:
            $ref: "#/components/schemas/Node"
        nextCursor:
          type: string
    NodeInput:
      type: object
      required:
        - title
      properties:
        id:
          type: string
          format: uuid
        title:
          $ref: "#/components/schemas/Title"
        milestoneId:
          type: string
          format: uuid
        ownerId:
          type: string
          format: uuid
        dueDate:
          type: string
          format: date
          description: Defaults to the milestone's, or else the project's.
        data:
          $ref: "#/components/schemas/NodeData"
    NodePatch:
      type: object
      description: data replaces every field.
      required:
        - version
      properties:
        version:
          $ref: "#/components/schemas/Version"
        title:
          $ref: "#/components/schemas/Title"
        milestoneId:
          type: string
          format: uuid
          nullable: true
        ownerId:
          type: string
          format: uuid
        dueDate:
          type: string
          format: date
        data:
          $ref: "#/components/schemas/NodeData"
        dataKeys:
          type: array
          description: The order of the keys of data. It is ignored without data.
          maxItems: 100
          items:
            $ref: "#/components/schemas/Title"
    NodeTransitionInput:
      type: object
      description: A rejection needs a comment.
      required:
        - state
        - version
      properties:
        state:
          $ref: "#/components/schemas/NodeState"
        version:
          $ref: "#/components/schemas/Version"
        comment:
          $ref: "#/components/schemas/LongText"
    TeamBoardNode:
      type: object
      required:
        - id
        - projectId
        - projectTitle
        - title
        - dueDate
        - daysUntilDue
        - overdue
      properties:
        id:
          type: string
          format: uuid
        projectId:
          type: string
          format: uuid
        projectTitle:
          type: string
        title:
          type: string
        dueDate:
          type: string
          format: date
        daysUntilDue:
          type: integer
        overdue:
          type: boolean
        completedAt:
          type: string
          format: date-time
    TeamBoardGroup:
      type: object
      description: nodes holds at most 5. listNodes with ownerId and state returns all
        of them.
      required:
        - state
        - nodeCount
        - nodes
      properties:
        state:
          $ref: "#/components/schemas/NodeState"
        nodeCount:
          type: integer
        nodes:
          type: array
          items:
            $ref: "#/components/schemas/TeamBoardNode"
    TeamBoardMember:
      type: object
      description: groups is in workflow order and omits states without nodes.
      required:
        - user
        - nodeCount
        - doneNodeCount
        - overdueNodeCount
        - groups
      properties:
        user:
          $ref: "#/components/schemas/UserSummary"
        nodeCount:
          type: integer
        doneNodeCount:
          type: integer
        overdueNodeCount:
          type: integer
        groups:
          type: array
          items:
            $ref: "#/components/schemas/TeamBoardGroup"
    TeamBoardMemberPage:
      type: object
      required:
        - items
      properties:
        items:
          type: array
          items:
            $ref: "#/components/schemas/TeamBoardMember"
        nextCursor:
          type: string
    Organisation:
      type: object
      required:
        - id
        - name
        - supportContact
        - timeZone
        - version
        - createdAt
      properties:
        id:
          type: string
          format: uuid
        name:
          type: string
        supportContact:
          type: string
        timeZone:
          type: string
        version:
          type: integer
        createdAt:
          type: string
          format: date-time
    TimeZone:
      type: string
      description: An IANA name.
      minLength: 1
      maxLength: 100
    OrganisationInput:
      type: object
      required:
        - name
        - timeZone
      properties:
        id:
          type: string
          format: uuid
        name:
          $ref: "#/components/schemas/Title"
        timeZone:
          $ref: "#/components/schemas/TimeZone"
        supportContact:
          $ref: "#/components/schemas/LongText"
    OrganisationPatch:
      type: object
      required:
        - version
      properties:
        version:
          $ref: "#/components/schemas/Version"
        name:
          $ref: "#/components/schemas/Title"
        timeZone:
          $ref: "#/components/schemas/TimeZone"
        supportContact:
          $ref: "#/components/schemas/LongText"
    OutputKind:
      type: string
      enum:
        - standard
        - document
        - dataflow
    OutputAction:
      type: string
      enum:
        - edit
        - archive
        - restore
        - attachFile
        - enterRecord
    TemplateFieldType:
      type: string
      enum:
        - number
        - text
        - bool
    TemplateField:
      type: object
      required:
        - key
        - label
        - type
        - required
      properties:
        key:
          type: string
        label:
          type: string
        type:
          $ref: "#/components/schemas/TemplateFieldType"
        required:
          type: boolean
        unit:
          type: string
        min:
          type: number
          description: Inclusive.
        max:
          type: number
          description: Inclusive.
        expectedAnswer:
          type: boolean
          description: The other answer is out of spec.
        subgroupSize:
          type: integer
          description: The value is an array of this many readings.
    TemplateFieldInput:
      type: object
      required:
        - label
        - type
      properties:
        key:
          type: string
          maxLength: 64
          pattern: ^[A-Za-z0-9_-]+$
          description: Omit it for a new field; the server then derives an unused key from
            the label.
        label:
          $ref: "#/components/schemas/Title"
        type:
          $ref: "#/components/schemas/TemplateFieldType"
        required:
          type: boolean
        unit:
          type: string
          maxLength: 20
        min:
          $ref: "#/components/schemas/Decimal"
        max:
          $ref: "#/components/schemas/Decimal"
        expectedAnswer:
          type: boolean
        subgroupSize:
          type: integer
          minimum: 2
          maximum: 10
    TemplateVersion:
      type: object
      required:
        - outputId
        - number
        - templateFields
        - createdAt
      properties:
        outputId:
          type: string
          format: uuid
        number:
          type: integer
        templateFields:
          type: array
          items:
            $ref: "#/components/schemas/TemplateField"
        createdAt:
          type: string
          format: date-time
    Output:
      type: object
      required:
        - id
        - projectId
        - projectTitle
        - kind
        - title
        - templateVersion
        - templateFields
        - reviewDepartmentId
        - reviewDepartmentName
        - reviewers
        - fileCount
        - archived
        - allowedActions
        - version
        - updatedAt
      properties:
        id:
          type: string
          format: uuid
        projectId:
          type: string
          format: uuid
        projectTitle:
          type: string
        kind:
          $ref: "#/components/schemas/OutputKind"
        title:
          type: string
        templateVersion:
          type: integer
        templateFields:
          type: array
          description: Empty unless the output is a record template.
          items:
            $ref: "#/components/schemas/TemplateField"
        reviewDepartmentId:
          type: string
          format: uuid
        reviewDepartmentName:
          type: string
        reviewers:
          type: array
          description: Who is asked to review an out-of-spec record.
          items:
            $ref: "#/components/schemas/UserSummary"
        fileId:
          type: string
          format: uuid
          description: The newest file.
        fileName:
          type: string
        fileCount:
          type: integer
        archived:
          type: boolean
        allowedActions:
          type: array
          items:
            $ref: "#/components/schemas/OutputAction"
        version:
          type: integer
        updatedAt:
          type: string
          format: date-time
    OutputPage:
      type: object
      required:
        - items
      properties:
        items:
          type: array
          items:
            $ref: "#/components/schemas/Output"
        nextCursor:
          type: string
    OutputInput:
      type: object
      required:
        - kind
        - title
      properties:
        id:
          type: string
          format: uuid
        kind:
          $ref: "#/components/schemas/OutputKind"
        title:
          $ref: "#/components/schemas/Title"
        reviewDepartmentId:
          type: string
          format: uuid
          description: Defaults to the project's department.
        templateFields:
          type: array
          maxItems: 100
          items:
            $ref: "#/components/schemas/TemplateFieldInput"
    OutputPatch:
      type: object
      required:
        - version
      properties:
        version:
          $ref: "#/components/schemas/Version"
        kind:
          $ref: "#/components/schemas/OutputKind"
        title:
          $ref: "#/components/schemas/Title"
        reviewDepartmentId:
          type: string
          format: uuid
        archived:
          type: boolean
        templateFields:
          type: array
          description: Replaces every field. A difference creates the next template version.
          maxItems: 100
          items:
            $ref: "#/components/schemas/TemplateFieldInput"
    PlanLineType:
      type: string
      enum:
        - sop
        - forecast
        - mps
        - mrp
    PlanLineAction:
      type: string
      enum:
        - edit
        - delete
    PlanLineQuantity:
      type: number
      minimum: 0
      maximum: 1000000000000000
    PlanLinePeriodKey:
      type: string
      maxLength: 20
      description: A month (2027-03) for sop and forecast, an ISO week (2027-W09) for
        mps and mrp.
    PlanLine:
      type: object
      required:
        - id
        - type
        - materialId
        - itemCode
        - itemName
        - unit
        - periodKey
        - quantity
        - completedQuantity
        - remainingQuantity
        - isOverdue
        - allowedActions
        - version
        - updatedAt
      properties:
        id:
          type: string
          format: uuid
        type:
          $ref: "#/components/schemas/PlanLineType"
        materialId:
          type: string
          format: uuid
        itemCode:
          type: string
        itemName:
          type: string
        unit:
          type: string
        periodKey:
          type: string
        quantity:
          type: number
        completedQuantity:
          type: number
        remainingQuantity:
          type: number
        isOverdue:
          type: boolean
          description: An mps or mrp line of a past week has a remainder.
        forecastPeriodKey:
          type: string
          description: On mps lines; the month of the week's Thursday.
        forecastQuantity:
          type: number
          description: On mps lines whose month has a forecast.
        openOrderQuantity:
          type: number
          description: On mps lines; open sales orders due in the week.
        allowedActions:
          type: array
          items:
            $ref: "#/components/schemas/PlanLineAction"
        version:
          type: integer
        updatedAt:
          type: string
          format: date-time
    PlanLinePage:
      type: object
      required:
        - items
      properties:
        items:
          type: array
          items:
            $ref: "#/components/schemas/PlanLine"
        nextCursor:
          type: string
    PlanLineInput:
      type: object
      required:
        - type
        - itemCode
        - periodKey
        - quantity
      properties:
        id:
          type: string
          format: uuid
        type:
          $ref: "#/components/schemas/PlanLineType"
        itemCode:
          $ref: "#/components/schemas/Title"
        periodKey:
          $ref: "#/components/schemas/PlanLinePeriodKey"
        quantity:
          $ref: "#/components/schemas/PlanLineQuantity"
        completedQuantity:
          $ref: "#/components/schemas/PlanLineQuantity"
    PlanLinePatch:
      type: object
      required:
        - version
      properties:
        version:
          $ref: "#/components/schemas/Version"
        periodKey:
          $ref: "#/components/schemas/PlanLinePeriodKey"
        quantity:
          $ref: "#/components/schemas/PlanLineQuantity"
        completedQuantity:
          $ref: "#/components/schemas/PlanLineQuantity"
    ProjectScope:
      type: string
      description: mine is what the caller owns or has a node in; team, the default,
        is all they may view.
      enum:
        - mine
        - team
    ProjectAction:
      type: string
      enum:
        - edit
        - delete
        - reassign
        - createMilestone
        - createNode
        - createOutput
    Project:
      type: object
      required:
        - id
        - orgId
        - number
        - title
        - departmentId
        - departmentName
        - ownerId
        - owner
        - unassigned
        - startDate
        - dueDate
        - overdue
        - percentComplete
        - nodeCount
        - doneNodeCount
        - overdueNodeCount
        - outputCount
        - allowedActions
        - version
        - updatedAt
      properties:
        id:
          type: string
          format: uuid
        orgId:
          type: string
          format: uuid
        number:
          type: integer
          description: Shown as PR-8.
        title:
          type: string
        departmentId:
          type: string
          format: uuid
        departmentName:
          type: string
        ownerId:
          type: string
          format: uuid
        owner:
          $ref: "#/components/schemas/UserSummary"
        unassigned:
          type: boolean
          description: The owner is deactivated, or is now a member.
        startDate:
          type: string
          format: date
        dueDate:
          type: string
          format: date
        overdue:
          type: boolean
        percentComplete:
          type: integer
        nodeCount:
          type: integer
        doneNodeCount:
          type: integer
        overdueNodeCount:
          type: integer
        outputCount:
          type: integer
        nextMilestone:
          $ref: "#/components/schemas/MilestoneSummary"
        allowedActions:
          type: array
          items:
            $ref: "#/components/schemas/ProjectAction"
        version:
          type: integer
        updatedAt:
          type: string
          format: date-time
    ProjectPage:
      type: object
      required:
        - items
      properties:
        items:
          type: array
          items:
            $ref: "#/components/schemas/Project"
        nextCursor:
          type: string
    ProjectInput:
      type: object
      required:
        - title
        - dueDate
      properties:
        id:
          type: string
          format: uuid
        title:
          $ref: "#/components/schemas/Title"
        departmentId:
          type: string
          format: uuid
        ownerId:
          type: string
          format: uuid
        startDate:
          type: string
          format: date
          description: Defaults to today, or to an earlier dueDate.
        dueDate:
          type: string
          format: date
    ProjectPatch:
      type: object
      required:
        - version
      properties:
        version:
          $ref: "#/components/schemas/Version"
        title:
          $ref: "#/components/schemas/Title"
        departmentId:
          type: string
          format: uuid
        ownerId:
          type: string
          format: uuid
        startDate:
          type: string
          format: date
        dueDate:
          type: string
          format: date
    ProjectDeletionPreview:
      type: object
      required:
        - milestoneCount
        - nodeCount
        - outputCount
        - fileCount
      properties:
        milestoneCount:
          type: integer
        nodeCount:
          type: integer
        outputCount:
          type: integer
        fileCount:
          type: integer
    QualityRecordVerdict:
      type: string
      enum:
        - in_spec
        - out_of_spec
        - voided
    QualityRecordDisposition:
      type: string
      enum:
        - use_as_is
        - rework
        - scrap
        - measurement_error
    QualityRecordAction:
      type: string
      enum:
        - review
        - void
        - reenter
        - attachFile
        - openTopic
    QualityRecordReadings:
      type: array
      maxItems: 10
      items:
        $ref: "#/components/schemas/Decimal"
    QualityRecordValue:
      x-go-type: json.RawMessage
      oneOf:
        - $ref: "#/components/schemas/Decimal"
        - $ref: "#/components/schemas/QualityRecordReadings"
        - $ref: "#/components/schemas/LongText"
        - type: boolean
    QualityRecordValues:
      type: object
      description: The value of each field by its key. A blank field has no key.
      maxProperties: 100
      additionalProperties:
        $ref: "#/components/schemas/QualityRecordValue"
    QualityRecordMaterial:
      type: object
      required:
        - id
        - code
        - name
      properties:
        id:
          type: string
          format: uuid
        code:
          type: string
        name:
          type: string
    QualityRecordReview:
      type: object
      required:
        - disposition
        - reviewer
        - reviewedAt
      properties:
        disposition:
          $ref: "#/components/schemas/QualityRecordDisposition"
        comment:
          type: string
        reviewer:
          $ref: "#/components/schemas/UserSummary"
        reviewedAt:
          type: string
          format: date-time
    QualityRecordVoiding:
      type: object
      required:
        - reason
        - voider
        - voidedAt
      properties:
        reason:
          type: string
        voider:
          $ref: "#/components/schemas/UserSummary"
        voidedAt:
          type: string
          format: date-time
    QualityRecordSummary:
      type: object
      required:
        - id
        - clientId
        - outputId
        - outputTitle
        - templateVersion
        - headline
        - outOfSpec
        - verdict
        - awaitingReview
        - isYourTurn
        - enteredBy
        - author
        - enteredAt
      properties:
        id:
          type: string
          format: uuid
        clientId:
          type: string
          format: uuid
        outputId:
          type: string
          format: uuid
        outputTitle:
          type: string
        templateVersion:
          type: integer
        headline:
          type: string
          description: The first out-of-spec value, or else the first number, or else the
            first value, as "Bore diameter 12.08 mm".
        lot:
          type: string
        material:
          $ref: "#/components/schemas/QualityRecordMaterial"
        outOfSpec:
          type: boolean
        verdict:
          $ref: "#/components/schemas/QualityRecordVerdict"
        awaitingReview:
          type: boolean
        isYourTurn:
          type: boolean
          description: The record awaits the caller's review.
        disposition:
          $ref: "#/components/schemas/QualityRecordDisposition"
        enteredBy:
          type: string
          format: uuid
        author:
          $ref: "#/components/schemas/UserSummary"
        enteredAt:
          type: string
          format: date-time
    QualityRecordPage:
      type: object
      required:
        - items
      properties:
        items:
          type: array
          items:
            $ref: "#/components/schemas/QualityRecordSummary"
        nextCursor:
          type: string
    QualityRecord:
      type: object
      required:
        - id
        - clientId
        - outputId
        - outputTitle
        - templateVersion
        - currentTemplateVersion
        - templateFields
        - departmentId
        - departmentName
        - values
        - headline
        - outOfSpec
        - outOfSpecKeys
        - failedCurrentFields
        - verdict
        - awaitingReview
        - isYourTurn
        - waitingFor
        - enteredBy
        - author
        - enteredAt
        - receivedAt
        - allowedActions
        - updatedAt
      properties:
        id:
          type: string
          format: uuid
        clientId:
          type: string
          format: uuid
        outputId:
          type: string
          format: uuid
        outputTitle:
          type: string
        projectTitle:
          type: string
          description: Absent after the project was deleted.
        templateVersion:
          type: integer
        currentTemplateVersion:
          type: integer
        templateFields:
          type: array
          description: The fields of templateVersion.
          items:
            $ref: "#/components/schemas/TemplateField"
        departmentId:
          type: string
          format: uuid
        departmentName:
          type: string
        values:
          $ref: "#/components/schemas/QualityRecordValues"
        headline:
          type: string
        lot:
          type: string
        material:
          $ref: "#/components/schemas/QualityRecordMaterial"
        outOfSpec:
          type: boolean
        outOfSpecKeys:
          type: array
          items:
            type: string
        failedCurrentFields:
          type: array
          description: For a record entered on a superseded version, the fields current on
            receipt whose limits it fails.
          items:
            $ref: "#/components/schemas/TemplateField"
        verdict:
          $ref: "#/components/schemas/QualityRecordVerdict"
        awaitingReview:
          type: boolean
        isYourTurn:
          type: boolean
          description: The record awaits the caller's review.
        waitingFor:
          type: array
          description: Who is asked to review. Empty unless awaitingReview.
          items:
            $ref: "#/components/schemas/UserSummary"
        review:
          $ref: "#/components/schemas/QualityRecordReview"
        voiding:
          $ref: "#/components/schemas/QualityRecordVoiding"
        enteredBy:
          type: string
          format: uuid
        author:
          $ref: "#/components/schemas/UserSummary"
        enteredAt:
          type: string
          format: date-time
        receivedAt:
          type: string
          format: date-time
        allowedActions:
          type: array
          items:
            $ref: "#/components/schemas/QualityRecordAction"
        updatedAt:
          type: string
          format: date-time
    QualityRecordInput:
      type: object
      required:
        - clientId
        - outputId
        - values
      properties:
        clientId:
          type: string
          format: uuid
        outputId:
          type: string
          format: uuid
        templateVersion:
          $ref: "#/components/schemas/Version"
        values:
          $ref: "#/components/schemas/QualityRecordValues"
        lot:
          $ref: "#/components/schemas/ShortText"
        materialId:
          type: string
          format: uuid
        enteredAt:
          type: string
          format: date-time
    QualityRecordReviewInput:
      type: object
      required:
        - disposition
      properties:
        disposition:
          $ref: "#/components/schemas/QualityRecordDisposition"
        comment:
          $ref: "#/components/schemas/LongText"
    QualityRecordVoidInput:
      type: object
      required:
        - reason
      properties:
        reason:
          type: string
          minLength: 1
          maxLength: 10000
          pattern: \S
    SalesOrderStatus:
      type: string
      enum:
        - open
        - shipped
        - closed
    SalesOrderAction:
      type: string
      enum:
        - edit
        - ship
        - close
    SalesOrderQuantity:
      type: number
      minimum: 0
      exclusiveMinimum: true
      maximum: 1000000000
    SalesOrder:
      type: object
      required:
        - id
        - number
        - customer
        - materialId
        - itemCode
        - itemName
        - unit
        - quantity
        - dueDate
        - isOverdue
        - status
        - version
        - updatedAt
        - allowedActions
      properties:
        id:
          type: string
          format: uuid
        number:
          type: string
        customer:
          type: string
        materialId:
          type: string
          format: uuid
        itemCode:
          type: string
        itemName:
          type: string
        unit:
          type: string
        quantity:
          type: number
        dueDate:
          type: string
          format: date
        isOverdue:
          type: boolean
        status:
          $ref: "#/components/schemas/SalesOrderStatus"
        version:
          type: integer
        updatedAt:
          type: string
          format: date-time
        allowedActions:
          type: array
          items:
            $ref: "#/components/schemas/SalesOrderAction"
    SalesOrderPage:
      type: object
      required:
        - items
        - openCount
      properties:
        items:
          type: array
          items:
            $ref: "#/components/schemas/SalesOrder"
        nextCursor:
          type: string
        openCount:
          type: integer
          description: The number of open orders, whatever the filters.
    SalesOrderInput:
      type: object
      required:
        - number
        - customer
        - itemCode
        - quantity
        - dueDate
      properties:
        id:
          type: string
          format: uuid
        number:
          $ref: "#/components/schemas/Title"
        customer:
          $ref: "#/components/schemas/Title"
        itemCode:
          $ref: "#/components/schemas/Title"
        quantity:
          $ref: "#/components/schemas/SalesOrderQuantity"
        dueDate:
          type: string
          format: date
    SalesOrderPatch:
      type: object
      required:
        - version
      properties:
        version:
          $ref: "#/components/schemas/Version"
        number:
          $ref: "#/components/schemas/Title"
        customer:
          $ref: "#/components/schemas/Title"
        itemCode:
          $ref: "#/components/schemas/Title"
        quantity:
          $ref: "#/components/schemas/SalesOrderQuantity"
        dueDate:
          type: string
          format: date
    SalesOrderTransition:
      type: object
      required:
        - state
        - version
      properties:
        state:
          $ref: "#/components/schemas/SalesOrderStatus"
        version:
          $ref: "#/components/schemas/Version"
        comment:
          $ref: "#/components/schemas/LongText"
    Credentials:
      type: object
      required:
        - email
        - password
      properties:
        email:
          type: string
          minLength: 1
          maxLength: 254
        password:
          type: string
          minLength: 1
          maxLength: 200
    RefreshTokenInput:
      type: object
      required:
        - refreshToken
      properties:
        refreshToken:
          type: string
          maxLength: 2000
    Session:
      type: object
      required:
        - accessToken
        - refreshToken
        - user
      properties:
        accessToken:
          type: string
        refreshToken:
          type: string
        user:
          $ref: "#/components/schemas/Me"
    Me:
      type: object
      description: An account outside the organisation has no orgId, role,
        hasPlantWideAccess or organisation.
      required:
        - id
        - email
        - displayName
        - active
        - allowedActions
      properties:
        id:
          type: string
          format: uuid
        email:
          type: string
        displayName:
          type: string
        active:
          type: boolean
        orgId:
          type: string
          format: uuid
        role:
          $ref: "#/components/schemas/Role"
        hasPlantWideAccess:
          type: boolean
          description: Whether the caller may access every department, not only their own.
        departmentId:
          type: string
          format: uuid
        departmentName:
          type: string
        organisation:
          $ref: "#/components/schemas/Organisation"
        allowedActions:
          type: array
          description: >
            The IDs of the operations that the caller's role may call.
            createOrganisation is listed

            only while no organisation exists.
          items:
            type: string
    EmailAddress:
      type: string
      format: email
      minLength: 1
      maxLength: 254
    NewPassword:
      type: string
      description: 10 characters to 72 bytes.
      minLength: 10
      maxLength: 200
    SingleUseCode:
      type: string
      description: Issued as XXXX-XXXX-XXXX. Case, spaces and hyphens are ignored.
      minLength: 1
      maxLength: 100
    Registration:
      type: object
      required:
        - email
        - password
        - displayName
      properties:
        email:
          $ref: "#/components/schemas/EmailAddress"
        password:
          $ref: "#/components/schemas/NewPassword"
        displayName:
          $ref: "#/components/schemas/Title"
    InvitationAcceptance:
      type: object
      required:
        - code
        - password
        - displayName
      properties:
        code:
          $ref: "#/components/schemas/SingleUseCode"
        password:
          $ref: "#/components/schemas/NewPassword"
        displayName:
          $ref: "#/components/schemas/Title"
    PasswordResetRequest:
      type: object
      required:
        - email
      properties:
        email:
          $ref: "#/components/schemas/EmailAddress"
    PasswordResetInput:
      type: object
      required:
        - code
        - password
      properties:
        code:
          $ref: "#/components/schemas/SingleUseCode"
        password:
          $ref: "#/components/schemas/NewPassword"
    PasswordChange:
      type: object
      required:
        - currentPassword
        - newPassword
      properties:
        currentPassword:
          type: string
          minLength: 1
          maxLength: 200
        newPassword:
          $ref: "#/components/schemas/NewPassword"
    ImportType:
      type: string
      enum:
        - materials
        - bom-lines
        - sales-orders
        - plan-lines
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
      required:
        - file
      properties:
        file:
          type: string
          format: binary
        mapping:
          type: string
          description: >
            A JSON object from field key to column index or header, such as
            {"code":2,"name":"Title"}.

            It replaces the suggested mapping, so a field that it omits is not
            imported.
        excludedRows:
          type: string
          description: Row numbers, such as 19,47.
        encoding:
          type: string
          description: A choice of the encoding ambiguity.
        decimalSeparator:
          type: string
          description: point or comma.
        dateOrder:
          type: string
          description: dmy, mdy or ymd.
        sheet:
          type: string
          description: One of sheetNames.
        headerRow:
          type: string
          description: A row number, or 0 for a file without a header.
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
        canCommit:
          type: boolean
          description: There is no issue and no ambiguity.
        isCommitted:
          type: boolean
        sheet:
          type: string
        sheetNames:
          type: array
          items:
            type: string
        headerRow:
          type: integer
        columns:
          type: array
          items:
            $ref: "#/components/schemas/ImportColumn"
        fields:
          type: array
          items:
            $ref: "#/components/schemas/ImportField"
        ambiguities:
          type: array
          items:
            $ref: "#/components/schemas/ImportAmbiguity"
        issues:
          type: array
          description: The first 200, by row.
          items:
            $ref: "#/components/schemas/ImportIssue"
        issueCount:
          type: integer
        issueRows:
          type: array
          description: Every row that has an issue.
          items:
            type: integer
        notices:
          type: array
          description: Remarks that do not block.
          items:
            type: string
        rowCount:
          type: integer
          description: Non-blank rows below the header.
        newCount:
          type: integer
        changedCount:
          type: integer
        unchangedCount:
          type: integer
        duplicateCount:
          type: integer
          description: Rows that repeat an earlier row.
        excludedCount:
          type: integer
    ImportColumn:
      type: object
      required:
        - index
        - header
        - samples
      properties:
        index:
          type: integer
          description: 0-based.
        header:
          type: string
          description: Column C when the file gives none.
        samples:
          type: array
          items:
            type: string
    ImportField:
      type: object
      required:
        - key
        - label
        - required
      properties:
        key:
          type: string
        label:
          type: string
        required:
          type: boolean
        columnIndex:
          type: integer
          description: "The column in use: suggested, or from mapping."
    ImportAmbiguity:
      type: object
      description: Send the request again with a choice's value in the form part that
        option names.
      required:
        - option
        - message
        - choices
      properties:
        option:
          type: string
          enum:
            - encoding
            - decimalSeparator
            - dateOrder
        message:
          type: string
        choices:
          type: array
          items:
            $ref: "#/components/schemas/ImportChoice"
    ImportChoice:
      type: object
      required:
        - value
        - label
      properties:
        value:
          type: string
        label:
          type: string
    ImportIssue:
      type: object
      description: An issue without a row concerns the mapping or the whole file.
      required:
        - message
      properties:
        row:
          type: integer
          description: The row number that a spreadsheet program shows.
        field:
          type: string
        column:
          type: string
          description: The column's header.
        value:
          type: string
        message:
          type: string
    StockMoveDirection:
      type: string
      enum:
        - in
        - out
    StockMoveReason:
      type: string
      enum:
        - booking
        - opening
        - count
    StockMove:
      type: object
      required:
        - id
        - clientId
        - materialId
        - materialCode
        - materialName
        - unit
        - onHand
        - direction
        - quantity
        - reason
        - by
        - author
        - at
        - receivedAt
      properties:
        id:
          type: string
          format: uuid
        clientId:
          type: string
          format: uuid
        materialId:
          type: string
          format: uuid
        materialCode:
          type: string
        materialName:
          type: string
        unit:
          type: string
        onHand:
          type: integer
          description: The material's stock at the time of this response.
        direction:
          $ref: "#/components/schemas/StockMoveDirection"
        quantity:
          type: integer
        reason:
          $ref: "#/components/schemas/StockMoveReason"
        comment:
          type: string
        by:
          type: string
          format: uuid
        author:
          $ref: "#/components/schemas/UserSummary"
        at:
          type: string
          format: date-time
        receivedAt:
          type: string
          format: date-time
    StockMovePage:
      type: object
      required:
        - items
      properties:
        items:
          type: array
          items:
            $ref: "#/components/schemas/StockMove"
        nextCursor:
          type: string
    StockMoveInput:
      type: object
      required:
        - clientId
        - materialId
        - direction
        - quantity
      properties:
        clientId:
          type: string
          format: uuid
        materialId:
          type: string
          format: uuid
        direction:
          $ref: "#/components/schemas/StockMoveDirection"
        quantity:
          type: integer
          minimum: 1
          maximum: 1000000000
        at:
          type: string
          format: date-time
        comment:
          $ref: "#/components/schemas/LongText"
    StockCount:
      type: object
      description: A count that equals the stock has no move.
      required:
        - onHand
      properties:
        onHand:
          type: integer
        move:
          $ref: "#/components/schemas/StockMove"
    StockCountInput:
      type: object
      required:
        - countedQuantity
        - onHand
      properties:
        id:
          type: string
          format: uuid
        countedQuantity:
          type: integer
          minimum: 0
          maximum: 1000000000
        onHand:
          type: integer
          minimum: 0
          maximum: 9007199254740991
          description: The stock shown to the user. Any other current stock is a
            version_conflict.
        comment:
          $ref: "#/components/schemas/LongText"
    CatalogueRevision:
      type: object
      required:
        - revision
      properties:
        revision:
          type: string
          format: uuid
    TopicEffect:
      type: object
      properties:
        correctedAt:
          type: string
          format: date-time
          description: When the last corrective task was done. Until then, `after` has no
            points.
        comparison:
          $ref: "#/components/schemas/EffectComparison"
    EffectMetric:
      type: string
      enum:
        - ppk
        - mean
        - pass_percent
    EffectComparison:
      type: object
      required:
        - label
        - metric
        - before
        - after
      properties:
        label:
          type: string
          description: The name of the field, template, indicator or board.
        unit:
          type: string
        metric:
          $ref: "#/components/schemas/EffectMetric"
        lowerSpecificationLimit:
          type: number
          format: double
        upperSpecificationLimit:
          type: number
          format: double
        target:
          type: number
          format: double
        before:
          $ref: "#/components/schemas/EffectSample"
        after:
          $ref: "#/components/schemas/EffectSample"
        isImproved:
          type: boolean
          description: Absent unless both sides have a value.
    EffectSample:
      type: object
      description: "`value` is the figure that `metric` names. Only a template's
        number field has `capability`."
      required:
        - points
      properties:
        value:
          type: number
          format: double
        mean:
          type: number
          format: double
        passPercent:
          type: number
          format: double
        capability:
          $ref: "#/components/schemas/Capability"
        points:
          type: array
          description: Oldest first.
          items:
            $ref: "#/components/schemas/EffectPoint"
    EffectPoint:
      type: object
      description: "`isPassing` means in spec, target met or green. Without a number
        field, `value` is 1 or 0."
      required:
        - enteredAt
        - value
        - isPassing
      properties:
        enteredAt:
          type: string
          format: date-time
        value:
          type: number
          format: double
        isPassing:
          type: boolean
        recordId:
          type: string
          format: uuid
        periodKey:
          type: string
    TopicKind:
      type: string
      enum:
        - rd_schedule
        - rd_design
        - process
        - inspection
        - indicator
    TopicModule:
      type: string
      enum:
        - rd_improvement
        - quality_improvement
    TopicState:
      type: string
      enum:
        - open
        - in_progress
        - in_review
        - closed
    TopicRole:
      type: string
      description: The caller's part in a topic. The owner of one of its tasks is a
        participant.
      enum:
        - owner
        - participant
        - reviewer
    TopicAction:
      type: string
      enum:
        - edit
        - reassign
        - add_task
        - start
        - submit
        - close
        - return
    TopicSourceType:
      type: string
      enum:
        - record
        - control_chart
        - indicator
        - node
        - board
    TopicTaskType:
      type: string
      enum:
        - containment
        - corrective
        - preventive
    TopicTaskAction:
      type: string
      enum:
        - edit
        - reassign
        - complete
        - reopen
        - delete
    TopicParticipantIds:
      type: array
      maxItems: 50
      items:
        type: string
        format: uuid
    TopicRootCauseSteps:
      type: array
      description: The answers to successive whys. The last is the root cause.
      maxItems: 10
      items:
        type: string
        minLength: 1
        maxLength: 1000
        pattern: \S
    TopicSummary:
      type: object
      required:
        - id
        - number
        - title
        - kind
        - module
        - state
        - departmentId
        - departmentName
        - ownerId
        - owner
        - reviewerId
        - reviewer
        - dueDate
        - isOverdue
        - isUnassigned
        - isYourTurn
        - taskCount
        - doneTaskCount
        - allowedActions
        - version
        - updatedAt
      properties:
        id:
          type: string
          format: uuid
        number:
          type: integer
          description: Shown as IT-21.
        title:
          type: string
        kind:
          $ref: "#/components/schemas/TopicKind"
        module:
          $ref: "#/components/schemas/TopicModule"
        state:
          $ref: "#/components/schemas/TopicState"
        departmentId:
          type: string
          format: uuid
        departmentName:
          type: string
        ownerId:
          type: string
          format: uuid
        owner:
          $ref: "#/components/schemas/UserSummary"
        reviewerId:
          type: string
          format: uuid
        reviewer:
          $ref: "#/components/schemas/UserSummary"
        dueDate:
          type: string
          format: date
        isOverdue:
          type: boolean
        isUnassigned:
          type: boolean
          description: It is not closed and its owner is deactivated.
        isYourTurn:
          type: boolean
        isEffective:
          type: boolean
        taskCount:
          type: integer
        doneTaskCount:
          type: integer
        allowedActions:
          type: array
          items:
            $ref: "#/components/schemas/TopicAction"
        version:
          type: integer
        updatedAt:
          type: string
          format: date-time
    TopicPage:
      type: object
      required:
        - items
      properties:
        items:
          type: array
          items:
            $ref: "#/components/schemas/TopicSummary"
        nextCursor:
          type: string
    Topic:
      x-go-type: TopicWithDetail
      allOf:
        - $ref: "#/components/schemas/TopicSummary"
        - $ref: "#/components/schemas/TopicDetail"
    TopicDetail:
      type: object
      required:
        - participantIds
        - participants
        - problemStatement
        - rootCauseSteps
        - tasks
        - createdAt
      properties:
        participantIds:
          type: array
          items:
            type: string
            format: uuid
        participants:
          type: array
          items:
            $ref: "#/components/schemas/UserSummary"
        waitingFor:
          $ref: "#/components/schemas/UserSummary"
        blockedReason:
          type: string
          description: Why the topic cannot be submitted yet.
        problemStatement:
          type: string
        rootCauseSteps:
          type: array
          items:
            type: string
        source:
          $ref: "#/components/schemas/TopicSource"
        tasks:
          type: array
          items:
            $ref: "#/components/schemas/TopicTask"
        reviewComment:
          type: string
          description: Given when it was last returned or closed.
        closedBy:
          $ref: "#/components/schemas/UserSummary"
        closedAt:
          type: string
          format: date-time
        createdAt:
          type: string
          format: date-time
    TopicSource:
      type: object
      description: The source as it read when the topic was raised.
      required:
        - type
        - id
        - title
        - detail
        - canOpen
      properties:
        type:
          $ref: "#/components/schemas/TopicSourceType"
        id:
          type: string
          format: uuid
        key:
          type: string
        title:
          type: string
          description: The name of the template, indicator, node or board.
        detail:
          type: string
          description: Such as Bore diameter 12.08 mm. May be empty.
        enteredAt:
          type: string
          format: date-time
          description: When the value was entered.
        canOpen:
          type: boolean
          description: It still exists and the caller may view it.
    TopicSourceInput:
      type: object
      required:
        - type
        - id
      properties:
        type:
          $ref: "#/components/schemas/TopicSourceType"
        id:
          type: string
          format: uuid
          description: For a control chart, the id of its output.
        key:
          type: string
          maxLength: 200
          description: >
            The field key of a control chart (required) or record (by default
            its first out-of-spec

            field), or the period key of an indicator (by default its latest
            actual).
    TopicDefaults:
      type: object
      description: "`title`, `kind` and `source` need `sourceType` and `sourceId`."
      required:
        - canChooseDepartment
      properties:
        title:
          type: string
        kind:
          $ref: "#/components/schemas/TopicKind"
        source:
          $ref: "#/components/schemas/TopicSource"
        departmentId:
          type: string
          format: uuid
        departmentName:
          type: string
        canChooseDepartment:
          type: boolean
    TopicInput:
      type: object
      required:
        - title
        - kind
        - dueDate
      properties:
        id:
          type: string
          format: uuid
        title:
          $ref: "#/components/schemas/Title"
        kind:
          $ref: "#/components/schemas/TopicKind"
        dueDate:
          type: string
          format: date
        departmentId:
          type: string
          format: uuid
        ownerId:
          type: string
          format: uuid
        reviewerId:
          type: string
          format: uuid
          description: By default the head, a manager or an administrator who is not the
            owner.
        participantIds:
          $ref: "#/components/schemas/TopicParticipantIds"
        problemStatement:
          $ref: "#/components/schemas/LongText"
        rootCauseSteps:
          $ref: "#/components/schemas/TopicRootCauseSteps"
        source:
          $ref: "#/components/schemas/TopicSourceInput"
    TopicPatch:
      type: object
      required:
        - version
      properties:
        version:
          $ref: "#/components/schemas/Version"
        title:
          $ref: "#/components/schemas/Title"
        kind:
          $ref: "#/components/schemas/TopicKind"
        dueDate:
          type: string
          format: date
        ownerId:
          type: string
          format: uuid
        reviewerId:
          type: string
          format: uuid
        participantIds:
          $ref: "#/components/schemas/TopicParticipantIds"
        problemStatement:
          $ref: "#/components/schemas/LongText"
        rootCauseSteps:
          $ref: "#/components/schemas/TopicRootCauseSteps"
    TopicTransition:
      type: object
      required:
        - state
        - version
      properties:
        state:
          $ref: "#/components/schemas/TopicState"
        version:
          $ref: "#/components/schemas/Version"
        comment:
          $ref: "#/components/schemas/LongText"
        isEffective:
          type: boolean
          description: The reviewer's verdict when closing.
    TopicTask:
      type: object
      required:
        - id
        - topicId
        - title
        - type
        - ownerId
        - owner
        - dueDate
        - done
        - isOverdue
        - isUnassigned
        - allowedActions
        - version
        - updatedAt
      properties:
        id:
          type: string
          format: uuid
        topicId:
          type: string
          format: uuid
        title:
          type: string
        type:
          $ref: "#/components/schemas/TopicTaskType"
        ownerId:
          type: string
          format: uuid
        owner:
          $ref: "#/components/schemas/UserSummary"
        dueDate:
          type: string
          format: date
        done:
          type: boolean
        completedAt:
          type: string
          format: date-time
        isOverdue:
          type: boolean
        isUnassigned:
          type: boolean
          description: It is not done and its owner is deactivated.
        allowedActions:
          type: array
          items:
            $ref: "#/components/schemas/TopicTaskAction"
        version:
          type: integer
        updatedAt:
          type: string
          format: date-time
    TopicTaskPage:
      type: object
      required:
        - items
      properties:
        items:
          type: array
          items:
            $ref: "#/components/schemas/TopicTask"
        nextCursor:
          type: string
    TopicTaskInput:
      type: object
      description: By default a task is corrective, the caller's, and due with its topic.
      required:
        - title
      properties:
        id:
          type: string
          format: uuid
        title:
          $ref: "#/components/schemas/Title"
        type:
          $ref: "#/components/schemas/TopicTaskType"
        ownerId:
          type: string
          format: uuid
        dueDate:
          type: string
          format: date
    TopicTaskPatch:
      type: object
      required:
        - version
      properties:
        version:
          $ref: "#/components/schemas/Version"
        title:
          $ref: "#/components/schemas/Title"
        type:
          $ref: "#/components/schemas/TopicTaskType"
        ownerId:
          type: string
          format: uuid
        dueDate:
          type: string
          format: date
        done:
          type: boolean
    User:
      type: object
      required:
        - id
        - displayName
        - role
        - active
        - version
        - updatedAt
        - allowedActions
      properties:
        id:
          type: string
          format: uuid
        orgId:
          type: string
          format: uuid
        displayName:
          type: string
        email:
          type: string
          description: Present for administrators only.
        role:
          $ref: "#/components/schemas/Role"
        departmentId:
          type: string
          format: uuid
        departmentName:
          type: string
        active:
          type: boolean
        version:
          type: integer
        updatedAt:
          type: string
          format: date-time
        allowedActions:
          type: array
          items:
            $ref: "#/components/schemas/UserAction"
    UserAction:
      type: string
      description: edit covers the name and the department.
      enum:
        - edit
        - changeRole
        - deactivate
        - reactivate
        - resetPassword
    UserPatch:
      type: object
      required:
        - version
      properties:
        version:
          $ref: "#/components/schemas/Version"
        displayName:
          $ref: "#/components/schemas/Title"
        role:
          $ref: "#/components/schemas/Role"
        departmentId:
          type: string
          format: uuid
          nullable: true
        active:
          type: boolean
    IssuedPasswordReset:
      type: object
      required:
        - code
        - expiresAt
      properties:
        code:
          type: string
        expiresAt:
          type: string
          format: date-time
    UserPage:
      type: object
      required:
        - items
      properties:
        items:
          type: array
          items:
            $ref: "#/components/schemas/User"
        nextCursor:
          type: string
    OpenWorkType:
      type: string
      description: review is a topic that the user reviews and does not own.
      enum:
        - project
        - node
        - topic
        - review
        - task
    OpenWorkItem:
      type: object
      required:
        - id
        - type
        - refId
        - title
        - number
        - dueDate
      properties:
        id:
          type: string
          format: uuid
        type:
          $ref: "#/components/schemas/OpenWorkType"
        refId:
          type: string
          format: uuid
          description: A task's topic, and otherwise id.
        title:
          type: string
        number:
          type: integer
          description: Of the project or the topic.
        dueDate:
          type: string
          format: date
    OpenWorkPage:
      type: object
      required:
        - items
      properties:
        items:
          type: array
          items:
            $ref: "#/components/schemas/OpenWorkItem"
        nextCursor:
          type: string
