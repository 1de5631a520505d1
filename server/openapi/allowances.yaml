paths:
  /invoices/{id}/allowances:
    post:
      operationId: createAllowance
      summary: Refunds part of an invoice and restores the returned quantities. Owner only.
      parameters:
        - $ref: './common.yaml#/components/parameters/StoreId'
        - $ref: './common.yaml#/components/parameters/Id'
      requestBody:
        required: true
        content:
          application/json:
            schema: { $ref: '#/components/schemas/NewAllowance' }
      responses:
        '200':
          description: The invoice, which already had this allowance.
          content:
            application/json:
              schema: { $ref: './invoices.yaml#/components/schemas/Invoice' }
        '201':
          description: The invoice with the new allowance.
          content:
            application/json:
              schema: { $ref: './invoices.yaml#/components/schemas/Invoice' }
        default: { $ref: './common.yaml#/components/responses/Error' }

  /allowances/{id}/void:
    post:
      operationId: voidAllowance
      summary: Voids an allowance and reverses its stock moves. Owner only.
      parameters:
        - $ref: './common.yaml#/components/parameters/StoreId'
        - $ref: './common.yaml#/components/parameters/Id'
      requestBody:
        required: true
        content:
          application/json:
            schema: { $ref: '#/components/schemas/NewAllowanceVoid' }
      responses:
        '200':
          description: The allowance's invoice.
          content:
            application/json:
              schema: { $ref: './invoices.yaml#/components/schemas/Invoice' }
        default: { $ref: './common.yaml#/components/responses/Error' }

components:
  schemas:
    NewAllowance:
      type: object
      additionalProperties: false
      required: [id, lines]
      properties:
        id: { $ref: './common.yaml#/components/schemas/Id' }
        lines:
          type: array
          minItems: 1
          maxItems: 200
          items:
            type: object
            additionalProperties: false
            required: [lineId, qty, amount]
            properties:
              lineId: { type: integer, minimum: 1, maximum: 200 }
              qty:
                { type: integer, minimum: 0, maximum: 9999, description: 0 is a price reduction. }
              amount: { $ref: './invoices.yaml#/components/schemas/InvoiceAmount' }

    NewAllowanceVoid:
      type: object
      additionalProperties: false
      required: [id, reason]
      properties:
        id: { $ref: './common.yaml#/components/schemas/Id' }
        reason: { $ref: './voids.yaml#/components/schemas/VoidReason' }

    AllowanceLine:
      type: object
      required: [lineId, productId, name, qty, amount, taxAmount, taxType]
      properties:
        lineId: { type: integer }
        productId: { type: string, format: uuid, nullable: true }
        name: { type: string }
        qty: { type: integer }
        amount: { $ref: './invoices.yaml#/components/schemas/InvoiceAmount' }
        taxAmount: { $ref: './invoices.yaml#/components/schemas/InvoiceAmount' }
        taxType: { type: string, enum: [taxable, zero, exempt] }

    Allowance:
      type: object
      description: Amounts include tax.
      required:
        [
          id,
          invoiceId,
          number,
          at,
          amount,
          taxAmount,
          lines,
          userId,
          shiftId,
          status,
          uploadState,
          voidRecord,
        ]
      properties:
        id: { $ref: './common.yaml#/components/schemas/Id' }
        invoiceId: { $ref: './common.yaml#/components/schemas/Id' }
        number: { type: string }
        at: { $ref: './common.yaml#/components/schemas/Timestamp' }
        amount: { $ref: './invoices.yaml#/components/schemas/InvoiceAmount' }
        taxAmount: { $ref: './invoices.yaml#/components/schemas/InvoiceAmount' }
        lines:
          type: array
          items: { $ref: '#/components/schemas/AllowanceLine' }
        userId: { $ref: './common.yaml#/components/schemas/Id' }
        shiftId: { type: string, format: uuid, nullable: true }
        status: { $ref: './invoices.yaml#/components/schemas/DocumentStatus' }
        uploadState: { $ref: './invoices.yaml#/components/schemas/DocumentUploadState' }
        voidRecord: { $ref: './voids.yaml#/components/schemas/VoidRecord' }
