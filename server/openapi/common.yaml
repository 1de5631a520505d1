paths:
  /health:
    get:
      operationId: getHealth
      summary: Reports whether the server can reach its database.
      security: []
      responses:
        '200':
          description: The server is ready.
          content:
            application/json:
              schema:
                type: object
                required: [status]
                properties:
                  status: { type: string, enum: [ok] }
        default: { $ref: '#/components/responses/Error' }

components:
  parameters:
    StoreId:
      name: X-Store-Id
      in: header
      required: true
      schema: { $ref: '#/components/schemas/Id' }
    Id:
      name: id
      in: path
      required: true
      schema: { $ref: '#/components/schemas/Id' }

  responses:
    Error:
      description: A refusal or a server failure.
      content:
        application/json:
          schema: { $ref: '#/components/schemas/Error' }

  schemas:
    Id:
      type: string
      format: uuid
      description: A UUID in lower case.
    Timestamp:
      type: string
      format: date-time
    Day:
      type: string
      format: date
    Error:
      type: object
      required: [code, message]
      properties:
        code: { type: string }
        message: { type: string }
        details: { type: object, additionalProperties: true }
