paths:
  /invoices:
    get:
      operationId: listInvoices
      summary: Lists or searches the store's invoices, newest first.
      parameters:
        - $ref: './common.yaml#/components/parameters/StoreId'
        - { name: from, in: query, schema: { $ref: './common.yaml#/components/schemas/Day' } }
        - { name: to, in: query, schema: { $ref: './common.yaml#/components/schemas/Day' } }
        - name: search
          in: query
          description: An invoice number or its last digits, a total, a buyer tax ID, a carrier or an order number.
          allowReserved: true
          schema: { type: string, minLength: 1, maxLength: 64 }
        - {
            name: cursor,
            in: query,
            schema:
              {
                type: string,
                pattern: '^\d{1,14}-[A-Z]{2}\d{8}$',
                example: 1799388000000-AB00000001,
              },
          }
        - {
            name: limit,
            in: query,
            schema: { type: integer, minimum: 1, maximum: 200, default: 50 },
          }
      responses:
        '200':
          description: One page.
          content:
            application/json:
              schema: { $ref: '#/components/schemas/InvoicePage' }
        default: { $ref: './common.yaml#/components/responses/Error' }
    post:
      operationId: createInvoice
      summary: Stores an invoice that this phone issued from its number block.
      description: A removed member can still deliver the invoices they issued before the removal.
      parameters:
        - $ref: './common.yaml#/components/parameters/StoreId'
      requestBody:
        required: true
        content:
          application/json:
            schema: { $ref: '#/components/schemas/NewInvoice' }
      responses:
        '200':
          description: The same invoice was already stored.
          content:
            application/json:
              schema: { $ref: '#/components/schemas/Invoice' }
        '201':
          description: The invoice was stored.
          content:
            application/json:
              schema: { $ref: '#/components/schemas/Invoice' }
        default: { $ref: './common.yaml#/components/responses/Error' }

  /invoices/{id}:
    get:
      operationId: getInvoice
      summary: Returns an invoice with its lines, void record and allowances.
      parameters:
        - $ref: './common.yaml#/components/parameters/StoreId'
        - $ref: './common.yaml#/components/parameters/Id'
      responses:
        '200':
          description: The invoice.
          content:
            application/json:
              schema: { $ref: '#/components/schemas/Invoice' }
        default: { $ref: './common.yaml#/components/responses/Error' }

  /invoices/{id}/print-count:
    put:
      operationId: updatePrintCount
      summary: Raises the print count. A lower count changes nothing.
      parameters:
        - $ref: './common.yaml#/components/parameters/StoreId'
        - $ref: './common.yaml#/components/parameters/Id'
      requestBody:
        required: true
        content:
          application/json:
            schema: { $ref: '#/components/schemas/PrintCount' }
      responses:
        '200':
          description: The stored count.
          content:
            application/json:
              schema: { $ref: '#/components/schemas/PrintCount' }
        default: { $ref: './common.yaml#/components/responses/Error' }

components:
  schemas:
    InvoiceAmount: { type: integer, minimum: 0, maximum: 99999999, description: 'Whole NT$.' }
    InvoiceNumber: { type: string, pattern: '^[A-Z]{2}\d{8}$', example: AB00000001 }
    PaymentMethod: { type: string, enum: [cash, card, mobile, transfer] }
    BuyerCode: { type: string, maxLength: 32, nullable: true }
    DocumentStatus: { type: string, enum: [issued, voided] }
    DocumentUploadState: { type: string, enum: [pending, uploaded, failed] }

    InvoiceLine:
      type: object
      additionalProperties: false
      required: [id, productId, name, qty, unitPrice, amount, taxExempt]
      properties:
        id:
          {
            type: integer,
            minimum: 1,
            maximum: 200,
            description: The 1-based position in the invoice.,
          }
        productId: { type: string, format: uuid, nullable: true }
        name: { type: string, minLength: 1, maxLength: 60 }
        qty: { type: integer, minimum: 1, maximum: 9999 }
        unitPrice: { $ref: '#/components/schemas/InvoiceAmount' }
        amount: { $ref: '#/components/schemas/InvoiceAmount' }
        taxExempt: { type: boolean }

    NewInvoice:
      type: object
      additionalProperties: false
      required:
        &newInvoiceFields [
          id,
          storeId,
          userId,
          shiftId,
          number,
          issuedAt,
          randomCode,
          taxType,
          customsClearanceMark,
          zeroTaxRateReason,
          lines,
          subtotal,
          discount,
          discountPercent,
          taxAmount,
          total,
          buyerTaxId,
          carrier,
          donationCode,
          paymentMethod,
          cashReceived,
          orderNumber,
        ]
      properties: &newInvoiceProperties
        id: { $ref: './common.yaml#/components/schemas/Id' }
        storeId: { $ref: './common.yaml#/components/schemas/Id' }
        userId: { $ref: './common.yaml#/components/schemas/Id' }
        shiftId: { type: string, format: uuid, nullable: true }
        number: { $ref: '#/components/schemas/InvoiceNumber' }
        issuedAt:
          type: string
          format: date-time
          pattern: '^2\d{3}-\d\d-\d\dT\d\d:\d\d:[0-5]\d(\.\d{1,3})?Z$'
          example: '2027-01-08T06:00:00.000Z'
        randomCode: { type: string, pattern: '^\d{4}$', example: '0042' }
        taxType: { type: string, enum: [taxable, zero] }
        customsClearanceMark: { type: string, pattern: '^[12]$', nullable: true, example: '1' }
        zeroTaxRateReason: { type: string, pattern: '^7[1-9]$', nullable: true, example: '71' }
        lines:
          type: array
          minItems: 1
          maxItems: 200
          items: { $ref: '#/components/schemas/InvoiceLine' }
        subtotal: { $ref: '#/components/schemas/InvoiceAmount' }
        discount: { $ref: '#/components/schemas/InvoiceAmount' }
        discountPercent: { type: number, minimum: 0, maximum: 100, nullable: true }
        taxAmount: { $ref: '#/components/schemas/InvoiceAmount' }
        total: { $ref: '#/components/schemas/InvoiceAmount' }
        buyerTaxId: { $ref: '#/components/schemas/BuyerCode' }
        carrier: { $ref: '#/components/schemas/BuyerCode' }
        donationCode: { $ref: '#/components/schemas/BuyerCode' }
        paymentMethod: { $ref: '#/components/schemas/PaymentMethod' }
        cashReceived: { type: integer, minimum: 0, maximum: 99999999, nullable: true }
        orderNumber: { type: string, minLength: 1, maxLength: 40, nullable: true }

    Invoice:
      allOf:
        - type: object
          required: *newInvoiceFields
          properties: *newInvoiceProperties
        - type: object
          required: [printCount, status, uploadState, voidRecord, allowances]
          properties:
            printCount: { type: integer }
            status: { $ref: '#/components/schemas/DocumentStatus' }
            uploadState: { $ref: '#/components/schemas/DocumentUploadState' }
            voidRecord: { $ref: './voids.yaml#/components/schemas/VoidRecord' }
            allowances:
              type: array
              items: { $ref: './allowances.yaml#/components/schemas/Allowance' }

    InvoiceSummary:
      type: object
      additionalProperties: false
      required:
        [
          id,
          number,
          issuedAt,
          randomCode,
          total,
          paymentMethod,
          buyerTaxId,
          carrier,
          donationCode,
          orderNumber,
          printCount,
          status,
          uploadState,
          allowanceTotal,
        ]
      properties:
        id: { $ref: './common.yaml#/components/schemas/Id' }
        number: { $ref: '#/components/schemas/InvoiceNumber' }
        issuedAt: { $ref: './common.yaml#/components/schemas/Timestamp' }
        randomCode: { type: string }
        total: { $ref: '#/components/schemas/InvoiceAmount' }
        paymentMethod: { $ref: '#/components/schemas/PaymentMethod' }
        buyerTaxId: { $ref: '#/components/schemas/BuyerCode' }
        carrier: { $ref: '#/components/schemas/BuyerCode' }
        donationCode: { $ref: '#/components/schemas/BuyerCode' }
        orderNumber: { type: string, nullable: true }
        printCount: { type: integer }
        status: { $ref: '#/components/schemas/DocumentStatus' }
        uploadState: { $ref: '#/components/schemas/DocumentUploadState' }
        allowanceTotal: { $ref: '#/components/schemas/InvoiceAmount' }

    InvoicePage:
      type: object
      required: [items, nextCursor]
      properties:
        items:
          type: array
          items: { $ref: '#/components/schemas/InvoiceSummary' }
        nextCursor: { type: string, nullable: true }

    PrintCount:
      type: object
      additionalProperties: false
      required: [printCount]
      properties:
        printCount: { type: integer, minimum: 0, maximum: 9999 }
