paths:
  /files:
    get:
      operationId: listFiles
      summary: List the files of a resource, oldest first
      tags: [Files, Projects, Nodes, Outputs, Records, Topics, Changes, Users]
      x-roles: [everyRole]
      parameters:
        - name: parentType
          in: query
          required: true
          schema: { $ref: "#/components/schemas/FileParentType" }
        - name: parentId
          in: query
          required: true
          schema: { type: string, format: uuid }
        - $ref: "#/components/parameters/Limit"
        - $ref: "#/components/parameters/Cursor"
        - $ref: "#/components/parameters/UpdatedSince"
      responses:
        "200":
          description: One page of files.
          content:
            application/json:
              schema: { $ref: "#/components/schemas/FileRecordPage" }
    post:
      operationId: uploadFile
      summary: Attach a file of at most 20 MB
      tags: [Files]
      x-roles: [everyRole]
      requestBody:
        required: true
        content:
          multipart/form-data:
            schema: { $ref: "#/components/schemas/FileInput" }
      responses:
        "201":
          description: The new file.
          content:
            application/json:
              schema: { $ref: "#/components/schemas/FileRecord" }
        "200":
          description: The file that already has this id.
          content:
            application/json:
              schema: { $ref: "#/components/schemas/FileRecord" }
  /files/{id}:
    delete:
      operationId: deleteFile
      summary: Delete a file
      tags: [Files]
      x-roles: [everyRole]
      parameters:
        - $ref: "#/components/parameters/Id"
      responses:
        "204":
          description: The file no longer exists.
  /files/{id}/content:
    get:
      operationId: downloadFile
      summary: Download a file
      tags: [Files]
      x-roles: [everyRole]
      parameters:
        - $ref: "#/components/parameters/Id"
      responses:
        "200":
          description: The bytes, as an attachment with the stored media type.
          headers:
            Content-Disposition: { required: true, schema: { type: string } }
            X-Content-Type-Options: { required: true, schema: { type: string } }
          content:
            "*/*":
              schema: { type: string, format: binary }
components:
  schemas:
    FileParentType:
      type: string
      enum: [node, output, record, topic, change]
    FileAction:
      type: string
      enum: [delete]
    FileListAction:
      type: string
      enum: [upload]
    FileRecord:
      type: object
      required:
        [
          id,
          parentType,
          parentId,
          name,
          mime,
          sizeBytes,
          url,
          uploadedBy,
          uploader,
          uploadedAt,
          allowedActions,
        ]
      properties:
        id: { type: string, format: uuid }
        parentType: { $ref: "#/components/schemas/FileParentType" }
        parentId: { type: string, format: uuid }
        name: { type: string, description: "Display text, which may contain path separators." }
        mime: { type: string }
        sizeBytes: { type: integer }
        url:
          { type: string, description: "Relative to the server's address. Needs the bearer token." }
        uploadedBy: { type: string, format: uuid }
        uploader: { $ref: "#/components/schemas/UserSummary" }
        uploadedAt: { type: string, format: date-time }
        allowedActions: { type: array, items: { $ref: "#/components/schemas/FileAction" } }
    FileRecordPage:
      type: object
      required: [items, allowedActions]
      properties:
        items: { type: array, items: { $ref: "#/components/schemas/FileRecord" } }
        nextCursor: { type: string }
        allowedActions: { type: array, items: { $ref: "#/components/schemas/FileListAction" } }
    FileInput:
      type: object
      required: [parentType, parentId, file]
      properties:
        id: { type: string, format: uuid }
        parentType: { $ref: "#/components/schemas/FileParentType" }
        parentId: { type: string, format: uuid }
        name:
          {
            type: string,
            maxLength: 200,
            description: "Replaces the part's file name, which some clients percent-encode.",
          }
        file: { type: string, format: binary }
