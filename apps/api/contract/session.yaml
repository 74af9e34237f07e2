paths:
  /auth/login:
    post:
      operationId: login
      summary: Start a session
      tags: [Session]
      x-roles: [public]
      requestBody:
        required: true
        content:
          application/json:
            schema: { $ref: "#/components/schemas/Credentials" }
      responses:
        "200":
          description: The new session.
          content:
            application/json:
              schema: { $ref: "#/components/schemas/Session" }
  /auth/refresh:
    post:
      operationId: refreshSession
      summary: Rotate the tokens of a session
      tags: [Session]
      x-roles: [public]
      requestBody:
        required: true
        content:
          application/json:
            schema: { $ref: "#/components/schemas/RefreshTokenInput" }
      responses:
        "200":
          description: The session with new tokens.
          content:
            application/json:
              schema: { $ref: "#/components/schemas/Session" }
  /auth/logout:
    post:
      operationId: logout
      summary: End the session of a refresh token
      tags: [Session]
      x-roles: [public]
      requestBody:
        required: true
        content:
          application/json:
            schema: { $ref: "#/components/schemas/RefreshTokenInput" }
      responses:
        "204":
          description: The session no longer exists.
  /me:
    get:
      operationId: getMe
      summary: Read the caller's account
      tags: [Users, Organisation, Departments]
      x-roles: [authenticated]
      responses:
        "200":
          description: The caller.
          content:
            application/json:
              schema: { $ref: "#/components/schemas/Me" }
components:
  schemas:
    Credentials:
      type: object
      required: [email, password]
      properties:
        email: { type: string, minLength: 1, maxLength: 254 }
        password: { type: string, minLength: 1, maxLength: 200 }
    RefreshTokenInput:
      type: object
      required: [refreshToken]
      properties:
        refreshToken: { type: string, maxLength: 2000 }
    Session:
      type: object
      required: [accessToken, refreshToken, user]
      properties:
        accessToken: { type: string }
        refreshToken: { type: string }
        user: { $ref: "#/components/schemas/Me" }
    Me:
      type: object
      description: An account outside the organisation has no orgId, role or organisation.
      required: [id, email, displayName, active, allowedActions]
      properties:
        id: { type: string, format: uuid }
        email: { type: string }
        displayName: { type: string }
        active: { type: boolean }
        orgId: { type: string, format: uuid }
        role: { $ref: "#/components/schemas/Role" }
        departmentId: { type: string, format: uuid }
        departmentName: { type: string }
        organisation: { $ref: "#/components/schemas/Organisation" }
        allowedActions:
          type: array
          description: The IDs of the operations that the caller's role may call.
          items: { type: string }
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
