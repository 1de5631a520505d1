paths:
  /auth/google:
    post:
      operationId: signInWithGoogle
      summary: Exchanges a Google ID token for a session token.
      description: A user with no store joins the stores that have invited their address.
      security: []
      requestBody:
        required: true
        content:
          application/json:
            schema: { $ref: '#/components/schemas/SignInRequest' }
      responses:
        '200':
          description: The new session.
          content:
            application/json:
              schema: { $ref: '#/components/schemas/SignInResult' }
        default: { $ref: './common.yaml#/components/responses/Error' }

  /auth/google/callback:
    get:
      operationId: getGoogleCallbackPage
      summary: Google's redirect URI, a static page that forwards its URL fragment to the app.
      security: []
      responses:
        '200':
          description: The page.
          content:
            text/html:
              schema: { type: string }
        default: { $ref: './common.yaml#/components/responses/Error' }

  /auth/session:
    delete:
      operationId: signOut
      summary: Revokes the request's session token.
      responses:
        '204': { description: The session has ended. }
        default: { $ref: './common.yaml#/components/responses/Error' }

components:
  schemas:
    SignInRequest:
      type: object
      additionalProperties: false
      required: [idToken, nonceSecret, installationId, deviceName]
      properties:
        idToken: { type: string, minLength: 1, maxLength: 8192 }
        nonceSecret:
          type: string
          minLength: 1
          maxLength: 128
          description: The text whose SHA-256, in hexadecimal, is the ID token's nonce.
        installationId: { $ref: './common.yaml#/components/schemas/Id' }
        deviceName: { type: string, maxLength: 255 }
        inviteCode:
          type: string
          maxLength: 500
          description: An invite to accept. If it is refused, so is the sign-in.
    SignInResult:
      type: object
      additionalProperties: false
      required: [token, firstSignIn, user, stores]
      properties:
        token: { type: string }
        firstSignIn: { type: boolean }
        joinedStoreId:
          type: string
          format: uuid
          description: The store of the request's inviteCode.
        user: { $ref: '#/components/schemas/User' }
        stores:
          type: array
          items: { $ref: './stores.yaml#/components/schemas/Store' }
    User:
      type: object
      additionalProperties: false
      required: [id, name, email]
      properties:
        id: { $ref: './common.yaml#/components/schemas/Id' }
        name: { type: string }
        email: { type: string }
