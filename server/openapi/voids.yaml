paths:
  /invoices/{id}/void:
    post:
      operationId: voidInvoice
      summary: Voids an invoice and restores its stock. Repeating the same void id changes nothing.
      description: A cashier can void only today's invoices, and only if the store allows it.
      parameters:
        - $ref: './common.yaml#/components/parameters/StoreId'
        - $ref: './common.yaml#/components/parameters/Id'
      requestBody:
        required: true
        content:
          application/json:
            schema: { $ref: '#/components/schemas/NewInvoiceVoid' }
      responses:
        '200':
          description: The voided invoice.
          content:
            application/json:
              schema: { $ref: './invoices.yaml#/components/schemas/Invoice' }
        default: { $ref: './common.yaml#/components/responses/Error' }

components:
  schemas:
    VoidReason: { type: string, minLength: 1, maxLength: 20 }

    NewInvoiceVoid:
      type: object
      additionalProperties: false
      required: [id, reason]
      properties:
        id: { $ref: './common.yaml#/components/schemas/Id' }
        reason: { $ref: '#/components/schemas/VoidReason' }
        isProofReturned: { type: boolean, description: Must be true if the proof was printed. }

    VoidRecord:
      type: object
      nullable: true
      required: [id, reason, at, userId, shiftId]
      properties:
        id: { $ref: './common.yaml#/components/schemas/Id' }
        reason: { $ref: '#/components/schemas/VoidReason' }
        at: { $ref: './common.yaml#/components/schemas/Timestamp' }
        userId: { $ref: './common.yaml#/components/schemas/Id' }
        shiftId: { type: string, format: uuid, nullable: true }
