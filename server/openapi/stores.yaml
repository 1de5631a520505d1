paths:
  /stores:
    get:
      operationId: listStores
      summary: Lists the stores of which the user is a member.
      responses:
        '200':
          description: The stores, in the order in which the user joined them.
          content:
            application/json:
              schema:
                type: array
                items: { $ref: '#/components/schemas/Store' }
        default: { $ref: './common.yaml#/components/responses/Error' }
    post:
      operationId: createStore
      summary: Creates a store that the user owns. A repeated id updates that store instead.
      requestBody:
        required: true
        content:
          application/json:
            schema: { $ref: '#/components/schemas/NewStore' }
      responses:
        '201': { $ref: '#/components/responses/Store' }
        default: { $ref: './common.yaml#/components/responses/Error' }

  /stores/current:
    patch:
      operationId: updateStore
      summary: Changes the given fields of the selected store. Owner only.
      parameters:
        - $ref: './common.yaml#/components/parameters/StoreId'
      requestBody:
        required: true
        content:
          application/json:
            schema: { $ref: '#/components/schemas/StoreChanges' }
      responses:
        '200': { $ref: '#/components/responses/Store' }
        default: { $ref: './common.yaml#/components/responses/Error' }

  /stores/current/printer:
    put:
      operationId: recordPrinter
      summary: Records the printer that a member paired last, or null when it is forgotten.
      parameters:
        - $ref: './common.yaml#/components/parameters/StoreId'
      requestBody:
        required: true
        content:
          application/json:
            schema:
              type: object
              additionalProperties: false
              required: [printerAddress]
              properties:
                printerAddress: { type: string, minLength: 1, maxLength: 100, nullable: true }
      responses:
        '200': { $ref: '#/components/responses/Store' }
        default: { $ref: './common.yaml#/components/responses/Error' }

components:
  responses:
    Store:
      description: The store.
      content:
        application/json:
          schema: { $ref: '#/components/schemas/Store' }

  schemas:
    NewStore:
      type: object
      additionalProperties: false
      required: [id, name, taxId, taxType, printerType]
      properties:
        id: { $ref: './common.yaml#/components/schemas/Id' }
        name: { type: string, maxLength: 60 }
        taxId: { type: string, maxLength: 20, example: '12345675' }
        taxType: { type: string, enum: [taxable, zero] }
        printerType: { type: string, enum: [none, bluetooth] }
    StoreChanges:
      type: object
      additionalProperties: false
      properties:
        name: { type: string, maxLength: 60 }
        taxId: { type: string, maxLength: 20, example: '12345675' }
        taxType: { type: string, enum: [taxable, zero] }
        lowStockThreshold: { type: integer, minimum: 0, maximum: 9999 }
        cashierCanVoid: { type: boolean }
        registeredName: { type: string, maxLength: 60, nullable: true }
        address: { type: string, maxLength: 100, nullable: true }
        personInCharge: { type: string, maxLength: 30, nullable: true }
        telephone: { type: string, maxLength: 26, nullable: true }
        customsClearanceMark: { type: string, pattern: '^[12]$', nullable: true, example: '1' }
        zeroTaxRateReason: { type: string, pattern: '^7[1-9]$', nullable: true, example: '71' }
        qrKey:
          type: string
          maxLength: 100
          nullable: true
          example: 6647A889B4B5912BECB5D01065CCD670
        collectsShipping: { type: boolean, nullable: true }
    Store:
      type: object
      additionalProperties: false
      required:
        - id
        - ownerId
        - role
        - name
        - taxId
        - isTaxIdLocked
        - taxType
        - printerType
        - printerAddress
        - lowStockThreshold
        - cashierCanVoid
        - registeredName
        - address
        - personInCharge
        - telephone
        - customsClearanceMark
        - zeroTaxRateReason
        - qrKey
        - collectsShipping
      properties:
        id: { $ref: './common.yaml#/components/schemas/Id' }
        ownerId: { $ref: './common.yaml#/components/schemas/Id' }
        role: { type: string, enum: [owner, cashier], description: The requesting user's role. }
        name: { type: string }
        taxId: { type: string }
        isTaxIdLocked: { type: boolean, description: True once the store has a number range. }
        taxType: { type: string, enum: [taxable, zero] }
        printerType: { type: string, enum: [none, bluetooth] }
        printerAddress: { type: string, nullable: true }
        lowStockThreshold: { type: integer }
        cashierCanVoid: { type: boolean }
        registeredName: { type: string, nullable: true }
        address: { type: string, nullable: true }
        personInCharge: { type: string, nullable: true }
        telephone: { type: string, nullable: true }
        customsClearanceMark: { type: string, nullable: true }
        zeroTaxRateReason: { type: string, nullable: true }
        qrKey:
          type: string
          nullable: true
          description: Every member receives it, to print offline. It belongs in secure storage.
        collectsShipping:
          type: boolean
          nullable: true
          description: Whether the invoice of an online order includes shipping. Null until asked.
