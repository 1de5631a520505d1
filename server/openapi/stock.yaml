paths:
  /stock-moves:
    get:
      operationId: listStockMoves
      summary: List a product's stock moves, newest first (owner)
      parameters:
        - $ref: './common.yaml#/components/parameters/StoreId'
        - name: productId
          in: query
          required: true
          schema: { $ref: './common.yaml#/components/schemas/Id' }
        - name: cursor
          in: query
          description: The previous page's nextCursor.
          schema: { type: integer, minimum: 1, maximum: 9007199254740991 }
      responses:
        '200':
          description: A page of moves.
          content:
            application/json:
              schema: { $ref: '#/components/schemas/StockMovePage' }
        default: { $ref: './common.yaml#/components/responses/Error' }
    post:
      operationId: adjustStock
      summary: Change a product's stock by a signed quantity (owner)
      parameters:
        - $ref: './common.yaml#/components/parameters/StoreId'
      requestBody:
        required: true
        content:
          application/json:
            schema: { $ref: '#/components/schemas/StockAdjustmentInput' }
      responses:
        '201':
          description: The stock after the adjustment. Repeating the request changes nothing.
          content:
            application/json:
              schema: { $ref: '#/components/schemas/StockBalance' }
        default: { $ref: './common.yaml#/components/responses/Error' }
components:
  parameters:
    DocumentCursor:
      name: cursor
      in: query
      description: The previous page's nextCursor.
      schema: { $ref: './common.yaml#/components/schemas/Id' }
  schemas:
    StockReceivedAt:
      type: string
      format: date-time
      nullable: true
      maxLength: 40
      description: When the goods arrived, if before now. A product counted since keeps its stock.
    StockAdjustmentInput:
      type: object
      additionalProperties: false
      required: [id, productId, delta, note]
      properties:
        id: { $ref: './common.yaml#/components/schemas/Id' }
        productId: { $ref: './common.yaml#/components/schemas/Id' }
        delta: { type: integer, minimum: -999999, maximum: 999999, example: -3 }
        note: { type: string, minLength: 1, maxLength: 200, example: Damaged }
    StockBalance:
      type: object
      required: [productId, stock]
      properties:
        productId: { $ref: './common.yaml#/components/schemas/Id' }
        stock: { type: integer }
    StockMove:
      type: object
      required:
        [
          id,
          productId,
          delta,
          reason,
          note,
          at,
          balance,
          userId,
          userName,
          invoiceId,
          documentId,
          documentNumber,
          otherStoreName,
        ]
      properties:
        id: { type: integer }
        productId: { $ref: './common.yaml#/components/schemas/Id' }
        delta: { type: integer }
        reason:
          type: string
          enum: [sale, adjust, void, allowance, purchase, count, transfer, opening, import]
        note: { type: string, nullable: true }
        at: { $ref: './common.yaml#/components/schemas/Timestamp' }
        balance:
          type: integer
          description: The stock after this move.
        userId: { $ref: './common.yaml#/components/schemas/Id' }
        userName: { type: string }
        invoiceId: { type: string, nullable: true }
        documentId:
          type: string
          nullable: true
          description: The adjustment, purchase, stock count or stock transfer.
        documentNumber:
          type: string
          nullable: true
          description: The number of the invoice or document.
        otherStoreName:
          type: string
          nullable: true
          description: The store that a transfer went to or came from. Null for its cancellation.
    StockMovePage:
      type: object
      required: [items, nextCursor]
      properties:
        items:
          type: array
          items: { $ref: '#/components/schemas/StockMove' }
        nextCursor: { type: integer, nullable: true }
