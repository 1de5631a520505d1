paths:
  /stock-counts:
    get:
      operationId: listStockCounts
      summary: List posted stock counts, newest first (owner)
      parameters:
        - $ref: './common.yaml#/components/parameters/StoreId'
        - $ref: './stock.yaml#/components/parameters/DocumentCursor'
      responses:
        '200':
          description: A page of counts.
          content:
            application/json:
              schema: { $ref: '#/components/schemas/StockCountPage' }
        default: { $ref: './common.yaml#/components/responses/Error' }
    post:
      operationId: postStockCount
      summary: Post a count, moving each product's stock by its difference (owner)
      parameters:
        - $ref: './common.yaml#/components/parameters/StoreId'
      requestBody:
        required: true
        content:
          application/json:
            schema: { $ref: '#/components/schemas/StockCountInput' }
      responses:
        '201':
          description: The count. Repeating the request changes nothing.
          content:
            application/json:
              schema: { $ref: '#/components/schemas/StockCount' }
        default: { $ref: './common.yaml#/components/responses/Error' }
  /stock-count-previews:
    post:
      operationId: previewStockCount
      summary: Calculate a count's differences without posting it (owner)
      parameters:
        - $ref: './common.yaml#/components/parameters/StoreId'
      requestBody:
        required: true
        content:
          application/json:
            schema: { $ref: '#/components/schemas/StockCountInput' }
      responses:
        '200':
          description: The differences.
          content:
            application/json:
              schema: { $ref: '#/components/schemas/StockCountPreview' }
        default: { $ref: './common.yaml#/components/responses/Error' }
  /stock-counts/{id}:
    get:
      operationId: getStockCount
      summary: Get a stock count with its lines (owner)
      parameters:
        - $ref: './common.yaml#/components/parameters/StoreId'
        - $ref: './common.yaml#/components/parameters/Id'
      responses:
        '200':
          description: The count.
          content:
            application/json:
              schema: { $ref: '#/components/schemas/StockCount' }
        default: { $ref: './common.yaml#/components/responses/Error' }
components:
  schemas:
    StockCountLineInput:
      type: object
      additionalProperties: false
      required: [productId, qty, countedAt]
      properties:
        productId: { $ref: './common.yaml#/components/schemas/Id' }
        qty: { type: integer, minimum: 0, maximum: 999999 }
        countedAt: { $ref: './common.yaml#/components/schemas/Timestamp' }
    StockCountInput:
      type: object
      additionalProperties: false
      required: [id, sentAt, lines]
      properties:
        id: { $ref: './common.yaml#/components/schemas/Id' }
        categoryName:
          type: string
          nullable: true
          maxLength: 30
          description: Null for a full count.
        sentAt:
          allOf: [{ $ref: './common.yaml#/components/schemas/Timestamp' }]
          description: The phone's time of sending. Each countedAt is corrected by its offset from the server's.
        lines:
          type: array
          minItems: 1
          maxItems: 10000
          items: { $ref: '#/components/schemas/StockCountLineInput' }
    StockCountLine:
      type: object
      required: [productId, name, countedQty, expectedQty, unitCost]
      properties:
        productId: { $ref: './common.yaml#/components/schemas/Id' }
        name: { type: string }
        countedQty: { type: integer }
        expectedQty:
          type: integer
          description: The recorded stock at the time of counting.
        unitCost: { type: integer, nullable: true }
    StockCountPreview:
      type: object
      required: [lines]
      properties:
        lines:
          type: array
          items: { $ref: '#/components/schemas/StockCountLine' }
    StockCountSummary:
      type: object
      required: [id, number, startedAt, postedAt, userName, lineCount, categoryName, differenceCost]
      properties:
        id: { $ref: './common.yaml#/components/schemas/Id' }
        number: { type: integer }
        startedAt: { $ref: './common.yaml#/components/schemas/Timestamp' }
        postedAt: { $ref: './common.yaml#/components/schemas/Timestamp' }
        userName: { type: string }
        lineCount: { type: integer }
        categoryName: { type: string, nullable: true }
        differenceCost:
          type: integer
          description: The cost of the surplus minus the cost of the shortage.
    StockCount:
      allOf:
        - $ref: '#/components/schemas/StockCountSummary'
        - type: object
          required: [lines]
          properties:
            lines:
              type: array
              items: { $ref: '#/components/schemas/StockCountLine' }
    StockCountPage:
      type: object
      required: [items, nextCursor]
      properties:
        items:
          type: array
          items: { $ref: '#/components/schemas/StockCountSummary' }
        nextCursor: { type: string, nullable: true }
