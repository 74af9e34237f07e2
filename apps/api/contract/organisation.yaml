paths:
  /organisation:
    post:
      operationId: createOrganisation
      summary: Create the organisation and become its administrator
      tags: [Organisation, Users]
      x-roles: [authenticated]
      requestBody:
        required: true
        content:
          application/json:
            schema: { $ref: "#/components/schemas/OrganisationInput" }
      responses:
        "201":
          description: The new organisation.
          content:
            application/json:
              schema: { $ref: "#/components/schemas/Organisation" }
        "200":
          description: The caller's organisation, which already has this id.
          content:
            application/json:
              schema: { $ref: "#/components/schemas/Organisation" }
    get:
      operationId: getOrganisation
      summary: Read the organisation
      tags: [Organisation]
      x-roles: [everyRole]
      responses:
        "200":
          description: The organisation.
          content:
            application/json:
              schema: { $ref: "#/components/schemas/Organisation" }
    patch:
      operationId: updateOrganisation
      summary: Change the name, support contact or time zone
      tags: [Organisation]
      x-roles: [admin]
      requestBody:
        required: true
        content:
          application/json:
            schema: { $ref: "#/components/schemas/OrganisationPatch" }
      responses:
        "200":
          description: The updated organisation.
          content:
            application/json:
              schema: { $ref: "#/components/schemas/Organisation" }
components:
  schemas:
    Organisation:
      type: object
      required: [id, name, supportContact, timeZone, version, createdAt]
      properties:
        id: { type: string, format: uuid }
        name: { type: string }
        supportContact: { type: string }
        timeZone: { type: string }
        version: { type: integer }
        createdAt: { type: string, format: date-time }
    TimeZone: { type: string, description: An IANA name., minLength: 1, maxLength: 100 }
    OrganisationInput:
      type: object
      required: [name, timeZone]
      properties:
        id: { type: string, format: uuid }
        name: { $ref: "#/components/schemas/Title" }
        timeZone: { $ref: "#/components/schemas/TimeZone" }
        supportContact: { $ref: "#/components/schemas/LongText" }
    OrganisationPatch:
      type: object
      required: [version]
      properties:
        version: { $ref: "#/components/schemas/Version" }
        name: { $ref: "#/components/schemas/Title" }
        timeZone: { $ref: "#/components/schemas/TimeZone" }
        supportContact: { $ref: "#/components/schemas/LongText" }
