paths:
  /health:
    get:
      operationId: getHealth
      summary: Report whether the server reaches its database
      tags: [Health]
      x-roles: [public]
      responses:
        "200":
          description: The server is ready.
          content:
            application/json:
              schema:
                type: object
                required: [status]
                properties:
                  status: { type: string, enum: [ok] }
