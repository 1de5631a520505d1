paths:
  /stock-transfers:
    get:
      operationId: listStockTransfers
      summary: List transfers from and to the store, those in transit first (owner)
      parameters:
        - $ref: './common.yaml#/components/parameters/StoreId'
        - $ref: './stock.yaml#/components/parameters/DocumentCursor'
      responses:
        '200':
          description: A page of transfers.
          content:
            application/json:
              schema: { $ref: '#/components/schemas/StockTransferPage' }
        default: { $ref: './common.yaml#/components/responses/Error' }
    post:
      operationId: sendStockTransfer
      summary: Send goods to another of the owner's stores (owner)
      parameters:
        - $ref: './common.yaml#/components/parameters/StoreId'
      requestBody:
        required: true
        content:
          application/json:
            schema: { $ref: '#/components/schemas/StockTransferInput' }
      responses:
        '201':
          description: The transfer. Repeating the request changes nothing.
          content:
            application/json:
              schema: { $ref: '#/components/schemas/StockTransfer' }
        default: { $ref: './common.yaml#/components/responses/Error' }
  /stock-transfers/{id}:
    get:
      operationId: getStockTransfer
      summary: Get a transfer with its lines (owner)
      parameters:
        - $ref: './common.yaml#/components/parameters/StoreId'
        - $ref: './common.yaml#/components/parameters/Id'
      responses:
        '200':
          description: The transfer.
          content:
            application/json:
              schema: { $ref: '#/components/schemas/StockTransfer' }
        default: { $ref: './common.yaml#/components/responses/Error' }
  /stock-transfers/{id}/receive:
    post:
      operationId: receiveStockTransfer
      summary: Add the quantities that arrived to the destination's stock (owner)
      parameters:
        - $ref: './common.yaml#/components/parameters/StoreId'
        - $ref: './common.yaml#/components/parameters/Id'
      requestBody:
        required: true
        content:
          application/json:
            schema: { $ref: '#/components/schemas/StockTransferReceiptInput' }
      responses:
        '200':
          description: The received transfer. Repeating the request changes nothing.
          content:
            application/json:
              schema: { $ref: '#/components/schemas/StockTransfer' }
        default: { $ref: './common.yaml#/components/responses/Error' }
  /stock-transfers/{id}/cancel:
    post:
      operationId: cancelStockTransfer
      summary: Return goods in transit to the sender's stock (owner)
      parameters:
        - $ref: './common.yaml#/components/parameters/StoreId'
        - $ref: './common.yaml#/components/parameters/Id'
      requestBody:
        required: true
        content:
          application/json:
            schema: { $ref: '#/components/schemas/StockTransferCancellationInput' }
      responses:
        '200':
          description: The cancelled transfer. Repeating the request changes nothing.
          content:
            application/json:
              schema: { $ref: '#/components/schemas/StockTransfer' }
        default: { $ref: './common.yaml#/components/responses/Error' }
components:
  schemas:
    StockTransferLineInput:
      type: object
      additionalProperties: false
      required: [productId, qty]
      properties:
        productId: { $ref: './common.yaml#/components/schemas/Id' }
        qty: { type: integer, minimum: 1, maximum: 999999 }
    StockTransferInput:
      type: object
      additionalProperties: false
      required: [id, destinationStoreId, lines]
      properties:
        id: { $ref: './common.yaml#/components/schemas/Id' }
        destinationStoreId: { $ref: './common.yaml#/components/schemas/Id' }
        note: { type: string, nullable: true, maxLength: 200 }
        lines:
          type: array
          minItems: 1
          maxItems: 500
          items: { $ref: '#/components/schemas/StockTransferLineInput' }
    StockTransferReceiptLineInput:
      type: object
      additionalProperties: false
      required: [productId, receivedQty]
      properties:
        productId: { $ref: './common.yaml#/components/schemas/Id' }
        receivedQty: { type: integer, minimum: 0, maximum: 999999 }
    StockTransferReceiptInput:
      type: object
      additionalProperties: false
      required: [lines]
      properties:
        receivedAt: { $ref: './stock.yaml#/components/schemas/StockReceivedAt' }
        lines:
          type: array
          minItems: 1
          maxItems: 500
          items: { $ref: '#/components/schemas/StockTransferReceiptLineInput' }
    StockTransferCancellationInput:
      type: object
      additionalProperties: false
      required: [isReturned]
      properties:
        isReturned:
          type: boolean
          description: True if the goods left and came back, so that a count made meanwhile lacks them.
    StockTransferSummary:
      type: object
      required:
        [
          id,
          number,
          postedAt,
          userName,
          lineCount,
          status,
          sourceStoreId,
          sourceStoreName,
          destinationStoreId,
          destinationStoreName,
          note,
          closedAt,
        ]
      properties:
        id: { $ref: './common.yaml#/components/schemas/Id' }
        number: { type: integer, description: Sequential in the sending store. }
        postedAt: { $ref: './common.yaml#/components/schemas/Timestamp' }
        userName: { type: string }
        lineCount: { type: integer }
        status: { type: string, enum: [inTransit, received, cancelled] }
        sourceStoreId: { $ref: './common.yaml#/components/schemas/Id' }
        sourceStoreName: { type: string }
        destinationStoreId: { $ref: './common.yaml#/components/schemas/Id' }
        destinationStoreName: { type: string }
        note: { type: string, nullable: true }
        closedAt: { type: string, format: date-time, nullable: true }
    StockTransferLine:
      type: object
      required: [productId, destinationProductId, name, qty, receivedQty, unitCost]
      properties:
        productId:
          type: string
          description: The sending store's product.
        destinationProductId: { type: string, nullable: true }
        name: { type: string }
        qty: { type: integer }
        receivedQty: { type: integer, nullable: true }
        unitCost: { type: integer, nullable: true }
    StockTransfer:
      allOf:
        - $ref: '#/components/schemas/StockTransferSummary'
        - type: object
          required: [lines]
          properties:
            lines:
              type: array
              items: { $ref: '#/components/schemas/StockTransferLine' }
    StockTransferPage:
      type: object
      required: [items, nextCursor]
      properties:
        items:
          type: array
          items: { $ref: '#/components/schemas/StockTransferSummary' }
        nextCursor: { type: string, nullable: true }
