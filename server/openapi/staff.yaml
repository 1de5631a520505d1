paths:
  /staff:
    get:
      operationId: getStaff
      summary: Lists the store's members and open invites. Owner only.
      parameters:
        - $ref: './common.yaml#/components/parameters/StoreId'
      responses:
        '200':
          description: The staff.
          content:
            application/json:
              schema: { $ref: '#/components/schemas/Staff' }
        default: { $ref: './common.yaml#/components/responses/Error' }

  /members/{id}:
    delete:
      operationId: removeMember
      summary: Removes a cashier, with effect from their next request. Owner only.
      parameters:
        - $ref: './common.yaml#/components/parameters/StoreId'
        - $ref: './common.yaml#/components/parameters/Id'
      responses:
        '204': { description: The member is removed. }
        default: { $ref: './common.yaml#/components/responses/Error' }

  /invites:
    post:
      operationId: createInvite
      summary: Mails an invite to join as a cashier. Owner only.
      parameters:
        - $ref: './common.yaml#/components/parameters/StoreId'
      requestBody:
        required: true
        content:
          application/json:
            schema:
              type: object
              additionalProperties: false
              required: [id, email]
              properties:
                id: { $ref: './common.yaml#/components/schemas/Id' }
                email: { type: string, maxLength: 254, example: cashier@example.com }
      responses:
        '201': { $ref: '#/components/responses/Invite' }
        default: { $ref: './common.yaml#/components/responses/Error' }

  /invites/{id}:
    delete:
      operationId: cancelInvite
      summary: Cancels an open invite. Owner only.
      parameters:
        - $ref: './common.yaml#/components/parameters/StoreId'
        - $ref: './common.yaml#/components/parameters/Id'
      responses:
        '204': { description: The store has no open invite with this id. }
        default: { $ref: './common.yaml#/components/responses/Error' }

  /invites/{id}/resend:
    post:
      operationId: resendInvite
      summary: Mails a new code, which replaces the previous one. Owner only.
      parameters:
        - $ref: './common.yaml#/components/parameters/StoreId'
        - $ref: './common.yaml#/components/parameters/Id'
      responses:
        '200': { $ref: '#/components/responses/Invite' }
        default: { $ref: './common.yaml#/components/responses/Error' }

  /join:
    get:
      operationId: getInvitePage
      summary: The target of an invite link, a static page that forwards its URL fragment to the app.
      security: []
      # Mail and chat apps append tracking parameters to links.
      x-eov-allow-unknown-query-parameters: true
      responses:
        '200':
          description: The page.
          content:
            text/html:
              schema: { type: string }
        default: { $ref: './common.yaml#/components/responses/Error' }
    post:
      operationId: acceptInvite
      summary: Joins the store whose invite has this code and the user's address.
      requestBody:
        required: true
        content:
          application/json:
            schema:
              type: object
              additionalProperties: false
              required: [code]
              properties:
                code: { type: string, maxLength: 500, example: 3F9A-07C2-B41D-88E0-5A6C }
      responses:
        '200': { $ref: './stores.yaml#/components/responses/Store' }
        default: { $ref: './common.yaml#/components/responses/Error' }

components:
  responses:
    Invite:
      description: The invite. Its status is `failed` if the mail server did not accept the message.
      content:
        application/json:
          schema: { $ref: '#/components/schemas/Invite' }

  schemas:
    Staff:
      type: object
      additionalProperties: false
      required: [members, invites]
      properties:
        members:
          type: array
          items: { $ref: '#/components/schemas/Member' }
        invites:
          type: array
          items: { $ref: '#/components/schemas/Invite' }
    Member:
      type: object
      additionalProperties: false
      required: [id, userId, role, name, email]
      properties:
        id: { $ref: './common.yaml#/components/schemas/Id' }
        userId: { $ref: './common.yaml#/components/schemas/Id' }
        role: { type: string, enum: [owner, cashier] }
        name: { type: string }
        email: { type: string }
    Invite:
      type: object
      additionalProperties: false
      required: [id, email, status, expiresAt]
      properties:
        id: { $ref: './common.yaml#/components/schemas/Id' }
        email: { type: string }
        status: { type: string, enum: [sent, failed, expired] }
        expiresAt: { $ref: './common.yaml#/components/schemas/Timestamp' }
