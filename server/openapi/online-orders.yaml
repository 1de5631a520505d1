paths:
  /order-imports:
    get:
      operationId: listOrderImports
      summary: List the store's last 20 order imports, newest first. Owner only.
      parameters:
        - $ref: './common.yaml#/components/parameters/StoreId'
      responses:
        '200':
          description: The imports.
          content:
            application/json:
              schema:
                type: array
                items: { $ref: '#/components/schemas/OrderImportSummary' }
        default: { $ref: './common.yaml#/components/responses/Error' }
    post:
      operationId: createOrderImport
      summary: Read an order file and keep its orders. Issues nothing. Owner only.
      parameters:
        - $ref: './common.yaml#/components/parameters/StoreId'
        - name: id
          in: query
          required: true
          schema: { $ref: './common.yaml#/components/schemas/Id' }
        - name: fileName
          in: query
          required: true
          allowReserved: true
          schema: { type: string, minLength: 1, maxLength: 255 }
        - name: X-File-Password
          in: header
          description: Base64 of the workbook's password in UTF-8. It is not stored or logged.
          schema: { type: string, maxLength: 1024 }
      requestBody:
        required: true
        content:
          application/octet-stream:
            schema: { type: string, format: binary }
      responses:
        '201':
          description: The import.
          content:
            application/json:
              schema:
                type: object
                required: [id]
                properties:
                  id: { $ref: './common.yaml#/components/schemas/Id' }
        default: { $ref: './common.yaml#/components/responses/Error' }
  /order-imports/{id}:
    get:
      operationId: getOrderImport
      summary: Get an import's orders with their present status. Owner only.
      parameters:
        - $ref: './common.yaml#/components/parameters/StoreId'
        - $ref: './common.yaml#/components/parameters/Id'
      responses:
        '200':
          description: The import.
          content:
            application/json:
              schema: { $ref: '#/components/schemas/OrderImport' }
        default: { $ref: './common.yaml#/components/responses/Error' }
  /order-imports/{id}/invoices:
    get:
      operationId: listOrderInvoices
      summary: List the invoices of an import's orders, without voided ones. Owner only.
      parameters:
        - $ref: './common.yaml#/components/parameters/StoreId'
        - $ref: './common.yaml#/components/parameters/Id'
      responses:
        '200':
          description: The invoices, in the file's order.
          content:
            application/json:
              schema:
                type: array
                items: { $ref: './invoices.yaml#/components/schemas/Invoice' }
        default: { $ref: './common.yaml#/components/responses/Error' }
    post:
      operationId: issueOrderBatch
      summary: Issue the next 200 of the given orders that have no invoice. Owner only.
      description: >
        Repeat the same request until `remainingCount` is 0. It is refused unless the store has
        unreserved numbers for all of the remaining orders, which it holds for the next request.
      parameters:
        - $ref: './common.yaml#/components/parameters/StoreId'
        - $ref: './common.yaml#/components/parameters/Id'
      requestBody:
        required: true
        content:
          application/json:
            schema: { $ref: '#/components/schemas/OrderIssueRequest' }
      responses:
        '200':
          description: The count of the given orders that still have no invoice.
          content:
            application/json:
              schema:
                type: object
                required: [remainingCount]
                properties:
                  remainingCount: { type: integer }
        default: { $ref: './common.yaml#/components/responses/Error' }
  /order-imports/{id}/buyers:
    put:
      operationId: setOrderBuyer
      summary: Replace the buyer fields of an order that has no invoice. Owner only.
      description: A tax ID that fails its checksum is accepted, so the app confirms it first.
      parameters:
        - $ref: './common.yaml#/components/parameters/StoreId'
        - $ref: './common.yaml#/components/parameters/Id'
      requestBody:
        required: true
        content:
          application/json:
            schema: { $ref: '#/components/schemas/OrderBuyer' }
      responses:
        '204': { description: The fields are saved. }
        default: { $ref: './common.yaml#/components/responses/Error' }
  /order-invoices/{id}:
    delete:
      operationId: detachOrderInvoice
      summary: Detach a voided invoice from its order, to invoice the order again. Owner only.
      parameters:
        - $ref: './common.yaml#/components/parameters/StoreId'
        - $ref: './common.yaml#/components/parameters/Id'
      responses:
        '204': { description: No order has this invoice. }
        default: { $ref: './common.yaml#/components/responses/Error' }
  /order-item-links:
    put:
      operationId: setOrderItemLink
      summary: Link an item to a product, or remove its link with a null productId. Owner only.
      parameters:
        - $ref: './common.yaml#/components/parameters/StoreId'
      requestBody:
        required: true
        content:
          application/json:
            schema: { $ref: '#/components/schemas/OrderItemLink' }
      responses:
        '204': { description: The link is saved. }
        default: { $ref: './common.yaml#/components/responses/Error' }
  /order-template:
    get:
      operationId: getOrderTemplate
      summary: Download the order template as an .xlsx workbook. Owner only.
      parameters:
        - $ref: './common.yaml#/components/parameters/StoreId'
        - name: language
          in: query
          schema: { type: string, enum: [zh-TW, en], default: zh-TW }
      responses:
        '200':
          description: The workbook.
          content:
            application/octet-stream:
              schema: { type: string, format: binary }
        default: { $ref: './common.yaml#/components/responses/Error' }
components:
  schemas:
    OrderImportSummary:
      type: object
      additionalProperties: false
      required: [id, fileName, createdAt, orderCount, invoicedCount]
      properties:
        id: { $ref: './common.yaml#/components/schemas/Id' }
        fileName: { type: string }
        createdAt: { $ref: './common.yaml#/components/schemas/Timestamp' }
        orderCount: { type: integer }
        invoicedCount: { type: integer }
    OrderImport:
      type: object
      additionalProperties: false
      required:
        [id, fileName, createdAt, ignoredHeaders, collectsShipping, availableNumberCount, orders]
      properties:
        id: { $ref: './common.yaml#/components/schemas/Id' }
        fileName: { type: string }
        createdAt: { $ref: './common.yaml#/components/schemas/Timestamp' }
        ignoredHeaders: { type: array, items: { type: string } }
        collectsShipping:
          type: boolean
          nullable: true
          description: The store's setting that the amounts follow. Null until the owner chooses.
        availableNumberCount: { type: integer }
        orders:
          type: array
          items: { $ref: '#/components/schemas/OnlineOrder' }
    OnlineOrder:
      type: object
      additionalProperties: false
      required:
        [
          orderKey,
          orderNumber,
          status,
          items,
          itemsTotal,
          discount,
          shipping,
          total,
          buyer,
          invoice,
        ]
      properties:
        orderKey: { type: string }
        orderNumber: { type: string }
        status: { type: string, enum: [ready, invoiced, needsCorrection, voided, skipped, faulty] }
        cause:
          type: object
          additionalProperties: false
          required: [code]
          properties:
            code: { type: string }
            rowNumber: { type: integer }
            field: { type: string }
            text: { type: string }
        correction: { type: string, enum: [void, allowance, buyer] }
        items:
          type: array
          items: { $ref: '#/components/schemas/OnlineOrderItem' }
        itemsTotal: { type: integer }
        discount: { type: integer }
        shipping: { type: integer }
        total: { type: integer }
        buyer:
          type: object
          additionalProperties: false
          description: The fields of a faulty order can be invalid.
          required: [buyerTaxId, carrier, donationCode]
          properties:
            buyerTaxId: { type: string, nullable: true }
            carrier: { type: string, nullable: true }
            donationCode: { type: string, nullable: true }
        invoice: { $ref: '#/components/schemas/OnlineOrderInvoice' }
    OnlineOrderItem:
      type: object
      additionalProperties: false
      required: [itemKey, name, qty, unitPrice, productName, isLinked]
      properties:
        itemKey: { type: string }
        name: { type: string }
        qty: { type: integer }
        unitPrice: { type: integer }
        productName: { type: string, nullable: true, description: Null if no product matches. }
        isLinked: { type: boolean }
    OnlineOrderInvoice:
      type: object
      nullable: true
      additionalProperties: false
      required: [id, number, issuedAt, total, status, printCount, allowanceTotal, includesShipping]
      properties:
        id: { $ref: './common.yaml#/components/schemas/Id' }
        number: { $ref: './invoices.yaml#/components/schemas/InvoiceNumber' }
        issuedAt: { $ref: './common.yaml#/components/schemas/Timestamp' }
        total: { type: integer }
        status: { $ref: './invoices.yaml#/components/schemas/DocumentStatus' }
        printCount: { type: integer }
        allowanceTotal: { type: integer }
        includesShipping: { type: boolean }
        buyerTaxId: { $ref: './invoices.yaml#/components/schemas/BuyerCode' }
        carrier: { $ref: './invoices.yaml#/components/schemas/BuyerCode' }
        donationCode: { $ref: './invoices.yaml#/components/schemas/BuyerCode' }
    OrderIssueRequest:
      type: object
      additionalProperties: false
      required: [orderKeys, collectsShipping]
      properties:
        orderKeys:
          type: array
          minItems: 1
          maxItems: 5000
          items: { type: string, maxLength: 120 }
        collectsShipping: { type: boolean, description: The value that the confirmed preview had. }
    OrderBuyer:
      type: object
      additionalProperties: false
      required: [orderKey]
      properties:
        orderKey: { type: string, maxLength: 120 }
        buyerTaxId: { $ref: './invoices.yaml#/components/schemas/BuyerCode' }
        carrier: { $ref: './invoices.yaml#/components/schemas/BuyerCode' }
        donationCode: { $ref: './invoices.yaml#/components/schemas/BuyerCode' }
    OrderItemLink:
      type: object
      additionalProperties: false
      required: [itemKey, productId]
      properties:
        itemKey: { type: string, minLength: 1, maxLength: 43 }
        productId: { type: string, format: uuid, nullable: true }
