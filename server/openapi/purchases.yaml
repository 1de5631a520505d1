paths:
  /purchases:
    get:
      operationId: listPurchases
      summary: List purchases, newest first (owner)
      parameters:
        - $ref: './common.yaml#/components/parameters/StoreId'
        - $ref: './stock.yaml#/components/parameters/DocumentCursor'
      responses:
        '200':
          description: A page of purchases.
          content:
            application/json:
              schema: { $ref: '#/components/schemas/PurchasePage' }
        default: { $ref: './common.yaml#/components/responses/Error' }
    post:
      operationId: postPurchase
      summary: Receive goods and update their moving-average costs (owner)
      parameters:
        - $ref: './common.yaml#/components/parameters/StoreId'
      requestBody:
        required: true
        content:
          application/json:
            schema: { $ref: '#/components/schemas/PurchaseInput' }
      responses:
        '201':
          description: The purchase. Repeating the request changes nothing.
          content:
            application/json:
              schema: { $ref: '#/components/schemas/Purchase' }
        default: { $ref: './common.yaml#/components/responses/Error' }
  /purchases/{id}:
    get:
      operationId: getPurchase
      summary: Get a purchase with its lines (owner)
      parameters:
        - $ref: './common.yaml#/components/parameters/StoreId'
        - $ref: './common.yaml#/components/parameters/Id'
      responses:
        '200':
          description: The purchase.
          content:
            application/json:
              schema: { $ref: '#/components/schemas/Purchase' }
        default: { $ref: './common.yaml#/components/responses/Error' }
  /purchases/{id}/reverse:
    post:
      operationId: reversePurchase
      summary: Undo a purchase's effect on stock and costs (owner)
      description: A product that has been counted since the purchase keeps its stock.
      parameters:
        - $ref: './common.yaml#/components/parameters/StoreId'
        - $ref: './common.yaml#/components/parameters/Id'
      responses:
        '200':
          description: The reversed purchase. Repeating the request changes nothing.
          content:
            application/json:
              schema: { $ref: '#/components/schemas/Purchase' }
        default: { $ref: './common.yaml#/components/responses/Error' }
  /purchase-suggestions:
    get:
      operationId: listPurchaseSuggestions
      summary: Suggest a quantity for each product that needs restocking (owner)
      parameters:
        - $ref: './common.yaml#/components/parameters/StoreId'
      responses:
        '200':
          description: At most 500 suggestions, best sellers first.
          content:
            application/json:
              schema: { type: array, items: { $ref: '#/components/schemas/PurchaseSuggestion' } }
        default: { $ref: './common.yaml#/components/responses/Error' }
components:
  schemas:
    PurchaseLineInput:
      type: object
      additionalProperties: false
      required: [productId, qty, unitCost]
      properties:
        productId: { $ref: './common.yaml#/components/schemas/Id' }
        qty: { type: integer, minimum: 1, maximum: 999999 }
        unitCost: { type: integer, minimum: 0, maximum: 9999999 }
    PurchaseInput:
      type: object
      additionalProperties: false
      required: [id, lines]
      properties:
        id: { $ref: './common.yaml#/components/schemas/Id' }
        replacedPurchaseId:
          type: string
          format: uuid
          nullable: true
          maxLength: 36
          description: A wrong purchase. It is reversed, and this one's stock moves take its date.
        receivedAt: { $ref: './stock.yaml#/components/schemas/StockReceivedAt' }
        supplierId: { type: string, format: uuid, nullable: true, maxLength: 36 }
        note: { type: string, nullable: true, maxLength: 200 }
        lines:
          type: array
          minItems: 1
          maxItems: 500
          items: { $ref: '#/components/schemas/PurchaseLineInput' }
    PurchaseSummary:
      type: object
      required:
        [
          id,
          number,
          postedAt,
          userName,
          lineCount,
          supplierId,
          supplierName,
          note,
          total,
          reversedAt,
          isReplaced,
        ]
      properties:
        id: { $ref: './common.yaml#/components/schemas/Id' }
        number: { type: integer }
        postedAt: { $ref: './common.yaml#/components/schemas/Timestamp' }
        userName: { type: string }
        lineCount: { type: integer }
        supplierId: { type: string, nullable: true }
        supplierName: { type: string, nullable: true }
        note: { type: string, nullable: true }
        total: { type: integer }
        reversedAt: { type: string, format: date-time, nullable: true }
        isReplaced: { type: boolean }
    PurchaseLine:
      type: object
      required: [productId, name, qty, unitCost]
      properties:
        productId: { $ref: './common.yaml#/components/schemas/Id' }
        name: { type: string }
        qty: { type: integer }
        unitCost: { type: integer }
    Purchase:
      allOf:
        - $ref: '#/components/schemas/PurchaseSummary'
        - type: object
          required: [lines]
          properties:
            lines:
              type: array
              items: { $ref: '#/components/schemas/PurchaseLine' }
    PurchasePage:
      type: object
      required: [items, nextCursor]
      properties:
        items:
          type: array
          items: { $ref: '#/components/schemas/PurchaseSummary' }
        nextCursor: { type: string, nullable: true }
    PurchaseSuggestion:
      type: object
      required: [productId, qty, unitCost]
      properties:
        productId: { $ref: './common.yaml#/components/schemas/Id' }
        qty: { type: integer }
        unitCost:
          type: integer
          nullable: true
          description: The last purchase's unit cost, or else the product's cost.
