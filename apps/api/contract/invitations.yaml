paths:
  /invitations:
    get:
      operationId: listInvitations
      summary: List the invitations that are neither accepted nor revoked, newest first
      tags: [Invitations, Departments]
      x-roles: [admin]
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
              schema: { $ref: "#/components/schemas/InvitationPage" }
    post:
      operationId: createInvitation
      summary: Invite an e-mail address, replacing its earlier invitation
      tags: [Invitations]
      x-roles: [admin]
      requestBody:
        required: true
        content:
          application/json:
            schema: { $ref: "#/components/schemas/InvitationInput" }
      responses:
        "201":
          description: The new invitation with its code.
          content:
            application/json:
              schema: { $ref: "#/components/schemas/IssuedInvitation" }
        "200":
          description: The invitation that already has this id, with a new code.
          content:
            application/json:
              schema: { $ref: "#/components/schemas/IssuedInvitation" }
  /invitations/{id}:
    delete:
      operationId: revokeInvitation
      summary: Revoke an invitation
      tags: [Invitations]
      x-roles: [admin]
      parameters:
        - $ref: "#/components/parameters/Id"
      responses:
        "204":
          description: The invitation no longer exists.
  /invitations/{id}/reissue:
    post:
      operationId: reissueInvitation
      summary: Replace the code of an invitation and send it again
      tags: [Invitations]
      x-roles: [admin]
      parameters:
        - $ref: "#/components/parameters/Id"
      responses:
        "200":
          description: The invitation with its new code.
          content:
            application/json:
              schema: { $ref: "#/components/schemas/IssuedInvitation" }
components:
  schemas:
    Invitation:
      type: object
      required: [id, email, role, isExpired, expiresAt, createdAt]
      properties:
        id: { type: string, format: uuid }
        email: { type: string }
        role: { $ref: "#/components/schemas/Role" }
        departmentId: { type: string, format: uuid }
        departmentName: { type: string }
        isExpired: { type: boolean }
        expiresAt: { type: string, format: date-time }
        createdAt: { type: string, format: date-time }
    IssuedInvitation:
      type: object
      description: The only response that holds the code.
      required: [id, email, role, code, isEmailSent, expiresAt]
      properties:
        id: { type: string, format: uuid }
        email: { type: string }
        role: { $ref: "#/components/schemas/Role" }
        departmentId: { type: string, format: uuid }
        code: { type: string }
        isEmailSent: { type: boolean }
        expiresAt: { type: string, format: date-time }
    InvitationPage:
      type: object
      required: [items]
      properties:
        items: { type: array, items: { $ref: "#/components/schemas/Invitation" } }
        nextCursor: { type: string }
    InvitationInput:
      type: object
      required: [email, role]
      properties:
        id: { type: string, format: uuid }
        email: { $ref: "#/components/schemas/EmailAddress" }
        role: { $ref: "#/components/schemas/Role" }
        departmentId: { type: string, format: uuid, description: Defaults to the caller's. }
