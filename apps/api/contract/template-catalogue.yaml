paths:
  /template-catalogue/revision:
    get:
      operationId: getTemplateCatalogueRevision
      summary: Get a value that changes whenever the list of templates does
      description: A phone downloads the templates only when this differs from its stored copy's.
      tags: [Outputs, Files, Projects, Departments, Users]
      x-roles: [everyRole]
      responses:
        "200":
          description: The current revision.
          content:
            application/json:
              schema: { $ref: "#/components/schemas/CatalogueRevision" }
components:
  schemas:
    CatalogueRevision:
      type: object
      required: [revision]
      properties:
        revision: { type: string, format: uuid }
