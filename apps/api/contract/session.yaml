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
  /auth/register:
    post:
      operationId: register
      summary: Create an account outside the organisation
      tags: [Session]
      x-roles: [public]
      requestBody:
        required: true
        content:
          application/json:
            schema: { $ref: "#/components/schemas/Registration" }
      responses:
        "201":
          description: The first session of the account.
          content:
            application/json:
              schema: { $ref: "#/components/schemas/Session" }
  /auth/accept-invitation:
    post:
      operationId: acceptInvitation
      summary: Join the organisation with an invitation code
      tags: [Session]
      x-roles: [public]
      requestBody:
        required: true
        content:
          application/json:
            schema: { $ref: "#/components/schemas/InvitationAcceptance" }
      responses:
        "200":
          description: The session of the new member.
          content:
            application/json:
              schema: { $ref: "#/components/schemas/Session" }
  /auth/request-password-reset:
    post:
      operationId: requestPasswordReset
      summary: Send a password reset code by e-mail
      tags: [Session]
      x-roles: [public]
      requestBody:
        required: true
        content:
          application/json:
            schema: { $ref: "#/components/schemas/PasswordResetRequest" }
      responses:
        "204":
          description: The same answer for a known and an unknown address.
  /auth/reset-password:
    post:
      operationId: resetPassword
      summary: Set a password with a reset code and end all earlier sessions
      tags: [Session]
      x-roles: [public]
      requestBody:
        required: true
        content:
          application/json:
            schema: { $ref: "#/components/schemas/PasswordResetInput" }
      responses:
        "200":
          description: A new session.
          content:
            application/json:
              schema: { $ref: "#/components/schemas/Session" }
  /auth/change-password:
    post:
      operationId: changePassword
      summary: Change the caller's password and end their other sessions
      tags: [Session]
      x-roles: [authenticated]
      requestBody:
        required: true
        content:
          application/json:
            schema: { $ref: "#/components/schemas/PasswordChange" }
      responses:
        "204":
          description: The password was changed.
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
      description: An account outside the organisation has no orgId, role, hasPlantWideAccess or organisation.
      required: [id, email, displayName, active, allowedActions]
      properties:
        id: { type: string, format: uuid }
        email: { type: string }
        displayName: { type: string }
        active: { type: boolean }
        orgId: { type: string, format: uuid }
        role: { $ref: "#/components/schemas/Role" }
        hasPlantWideAccess:
          type: boolean
          description: Whether the caller may access every department, not only their own.
        departmentId: { type: string, format: uuid }
        departmentName: { type: string }
        organisation: { $ref: "#/components/schemas/Organisation" }
        allowedActions:
          type: array
          description: |
            The IDs of the operations that the caller's role may call. createOrganisation is listed
            only while no organisation exists.
          items: { type: string }
    EmailAddress: { type: string, format: email, minLength: 1, maxLength: 254 }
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
      required: [email, password, displayName]
      properties:
        email: { $ref: "#/components/schemas/EmailAddress" }
        password: { $ref: "#/components/schemas/NewPassword" }
        displayName: { $ref: "#/components/schemas/Title" }
    InvitationAcceptance:
      type: object
      required: [code, password, displayName]
      properties:
        code: { $ref: "#/components/schemas/SingleUseCode" }
        password: { $ref: "#/components/schemas/NewPassword" }
        displayName: { $ref: "#/components/schemas/Title" }
    PasswordResetRequest:
      type: object
      required: [email]
      properties:
        email: { $ref: "#/components/schemas/EmailAddress" }
    PasswordResetInput:
      type: object
      required: [code, password]
      properties:
        code: { $ref: "#/components/schemas/SingleUseCode" }
        password: { $ref: "#/components/schemas/NewPassword" }
    PasswordChange:
      type: object
      required: [currentPassword, newPassword]
      properties:
        currentPassword: { type: string, minLength: 1, maxLength: 200 }
        newPassword: { $ref: "#/components/schemas/NewPassword" }
