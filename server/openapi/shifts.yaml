paths:
  /shifts:
    get:
      operationId: listShifts
      summary: Lists shifts, newest first. A cashier receives only their own.
      parameters:
        - $ref: './common.yaml#/components/parameters/StoreId'
        - $ref: './stock.yaml#/components/parameters/DocumentCursor'
      responses:
        '200':
          description: A page of shifts.
          content:
            application/json:
              schema: { $ref: '#/components/schemas/ShiftPage' }
        default: { $ref: './common.yaml#/components/responses/Error' }
    post:
      operationId: openShift
      summary: Opens a shift for the calling user and device. Safe to repeat with the same id.
      parameters:
        - $ref: './common.yaml#/components/parameters/StoreId'
      requestBody:
        required: true
        content:
          application/json:
            schema: { $ref: '#/components/schemas/ShiftOpening' }
      responses:
        '201': { $ref: '#/components/responses/Shift' }
        default: { $ref: './common.yaml#/components/responses/Error' }

  /shifts/current:
    get:
      operationId: getCurrentShift
      summary: Returns the calling user's open shift on the calling device.
      parameters:
        - $ref: './common.yaml#/components/parameters/StoreId'
      responses:
        '200':
          description: The shift property is absent when no shift is open.
          content:
            application/json:
              schema:
                type: object
                properties:
                  shift: { $ref: '#/components/schemas/Shift' }
        default: { $ref: './common.yaml#/components/responses/Error' }

  /shifts/{id}:
    get:
      operationId: getShift
      summary: Returns a shift to its user or to the owner.
      parameters:
        - $ref: './common.yaml#/components/parameters/StoreId'
        - $ref: './common.yaml#/components/parameters/Id'
      responses:
        '200': { $ref: '#/components/responses/Shift' }
        default: { $ref: './common.yaml#/components/responses/Error' }

  /shifts/{id}/cash-moves:
    post:
      operationId: addCashMove
      summary: Records cash put in or taken out. Safe to repeat with the same id.
      parameters:
        - $ref: './common.yaml#/components/parameters/StoreId'
        - $ref: './common.yaml#/components/parameters/Id'
      requestBody:
        required: true
        content:
          application/json:
            schema: { $ref: '#/components/schemas/CashMoveInput' }
      responses:
        '201': { $ref: '#/components/responses/Shift' }
        default: { $ref: './common.yaml#/components/responses/Error' }

  /shifts/{id}/close:
    post:
      operationId: closeShift
      summary: Closes a shift. Safe to repeat with the same countedCash.
      parameters:
        - $ref: './common.yaml#/components/parameters/StoreId'
        - $ref: './common.yaml#/components/parameters/Id'
      requestBody:
        required: true
        content:
          application/json:
            schema: { $ref: '#/components/schemas/ShiftClosing' }
      responses:
        '200': { $ref: '#/components/responses/Shift' }
        default: { $ref: './common.yaml#/components/responses/Error' }

components:
  responses:
    Shift:
      description: The shift.
      content:
        application/json:
          schema: { $ref: '#/components/schemas/Shift' }

  schemas:
    ShiftOpening:
      type: object
      additionalProperties: false
      required: [id, openingFloat]
      properties:
        id: { $ref: './common.yaml#/components/schemas/Id' }
        openingFloat: { type: integer, minimum: 0, maximum: 99999999 }
    ShiftClosing:
      type: object
      additionalProperties: false
      required: [countedCash]
      properties:
        countedCash: { type: integer, minimum: 0, maximum: 99999999 }
    CashMoveInput:
      type: object
      additionalProperties: false
      required: [id, direction, amount, reason]
      properties:
        id: { $ref: './common.yaml#/components/schemas/Id' }
        direction: { type: string, enum: [in, out] }
        amount: { type: integer, minimum: 1, maximum: 99999999 }
        reason: { type: string, minLength: 1, maxLength: 40 }
    CashMove:
      type: object
      required: [id, direction, amount, reason, at]
      properties:
        id: { $ref: './common.yaml#/components/schemas/Id' }
        direction: { type: string, enum: [in, out] }
        amount: { type: integer }
        reason: { type: string }
        at: { $ref: './common.yaml#/components/schemas/Timestamp' }
    ShiftPayment:
      type: object
      required: [paymentMethod, invoiceCount, salesTotal, voidTotal, allowanceTotal, netTotal]
      properties:
        paymentMethod: { type: string, enum: [cash, card, mobile, transfer] }
        invoiceCount: { type: integer }
        salesTotal:
          type: integer
          description: Invoices issued in the shift, including those voided afterwards.
        voidTotal:
          type: integer
          description: Invoices voided in the shift, whenever they were issued.
        allowanceTotal:
          type: integer
          description: Allowances given in the shift, minus allowances voided in it.
        netTotal: { type: integer }
    Shift:
      type: object
      required:
        [
          id,
          userId,
          userName,
          deviceName,
          openedAt,
          openingFloat,
          closedAt,
          countedCash,
          cashMoves,
          report,
        ]
      properties:
        id: { $ref: './common.yaml#/components/schemas/Id' }
        userId: { $ref: './common.yaml#/components/schemas/Id' }
        userName: { type: string }
        deviceName: { type: string }
        openedAt: { $ref: './common.yaml#/components/schemas/Timestamp' }
        openingFloat: { type: integer }
        closedAt: { type: string, format: date-time, nullable: true }
        countedCash: { type: integer, nullable: true }
        cashMoves:
          type: array
          items: { $ref: '#/components/schemas/CashMove' }
        report:
          type: object
          nullable: true
          description: Null until the shift is closed, so that the cash is counted without a target.
          required: [payments, cashIn, cashOut, expectedCash, difference]
          properties:
            payments:
              type: array
              items: { $ref: '#/components/schemas/ShiftPayment' }
            cashIn: { type: integer }
            cashOut: { type: integer }
            expectedCash: { type: integer }
            difference: { type: integer, description: countedCash minus expectedCash. }
    ShiftPage:
      type: object
      required: [items, nextCursor]
      properties:
        items:
          type: array
          items: { $ref: '#/components/schemas/Shift' }
        nextCursor: { type: string, nullable: true }
