paths:
  /number-ranges:
    get:
      operationId: listNumberRanges
      summary: Lists the store's ranges, latest period first.
      parameters:
        - $ref: './common.yaml#/components/parameters/StoreId'
      responses:
        '200':
          description: The ranges.
          content:
            application/json:
              schema:
                type: array
                items: { $ref: '#/components/schemas/NumberRange' }
        default: { $ref: './common.yaml#/components/responses/Error' }
    post:
      operationId: createNumberRange
      summary: Adds a range (owner).
      parameters:
        - $ref: './common.yaml#/components/parameters/StoreId'
      requestBody:
        required: true
        content:
          application/json:
            schema: { $ref: '#/components/schemas/NewNumberRange' }
      responses:
        '201':
          description: The range, also for a repeated request.
          content:
            application/json:
              schema: { $ref: '#/components/schemas/NumberRange' }
        default: { $ref: './common.yaml#/components/responses/Error' }

  /number-ranges/reserve:
    post:
      operationId: reserveNumberBlock
      summary: Reserves up to 50 numbers for the calling phone.
      parameters:
        - $ref: './common.yaml#/components/parameters/StoreId'
      requestBody:
        required: true
        content:
          application/json:
            schema: { $ref: '#/components/schemas/NumberBlockRequest' }
      responses:
        '201':
          description: The block, also for a repeated request.
          content:
            application/json:
              schema: { $ref: '#/components/schemas/NumberBlock' }
        default: { $ref: './common.yaml#/components/responses/Error' }

  /number-ranges/{id}:
    put:
      operationId: updateNumberRange
      summary: Corrects a range with no issued or reserved number (owner).
      parameters:
        - $ref: './common.yaml#/components/parameters/StoreId'
        - $ref: './common.yaml#/components/parameters/Id'
      requestBody:
        required: true
        content:
          application/json:
            schema: { $ref: '#/components/schemas/NumberRangeChanges' }
      responses:
        '200':
          description: The corrected range.
          content:
            application/json:
              schema: { $ref: '#/components/schemas/NumberRange' }
        default: { $ref: './common.yaml#/components/responses/Error' }
    delete:
      operationId: deleteNumberRange
      summary: Deletes a range with no issued or reserved number (owner).
      parameters:
        - $ref: './common.yaml#/components/parameters/StoreId'
        - $ref: './common.yaml#/components/parameters/Id'
      responses:
        '204':
          description: The store has no such range any more.
        default: { $ref: './common.yaml#/components/responses/Error' }

  /number-blocks/{id}/return:
    post:
      operationId: returnNumberBlock
      summary: Returns the unissued end of one of the calling phone's blocks.
      parameters:
        - $ref: './common.yaml#/components/parameters/StoreId'
        - $ref: './common.yaml#/components/parameters/Id'
      requestBody:
        required: true
        content:
          application/json:
            schema: { $ref: '#/components/schemas/NumberBlockReturn' }
      responses:
        '204':
          description: The numbers are available again.
        default: { $ref: './common.yaml#/components/responses/Error' }

  /number-availability:
    get:
      operationId: getNumberAvailability
      summary: Reports the server's time and who holds the unissued numbers.
      parameters:
        - $ref: './common.yaml#/components/parameters/StoreId'
      responses:
        '200':
          description: The counts of the current and the next period.
          content:
            application/json:
              schema: { $ref: '#/components/schemas/NumberAvailability' }
        default: { $ref: './common.yaml#/components/responses/Error' }

components:
  schemas:
    NumberPeriod:
      type: string
      description: The year and the odd first month of a two-month period.
      pattern: '^20[0-9]{2}(01|03|05|07|09|11)$'
      maxLength: 6
      example: '202701'
    NumberPrefix:
      type: string
      pattern: '^[A-Z]{2}$'
      maxLength: 2
      example: AB
    NumberSerial:
      type: integer
      description: The eight digits of an invoice number.
      minimum: 0
      maximum: 99999999
    NumberRange:
      type: object
      required: [id, storeId, period, prefix, start, end, next, remaining, unreservedCount]
      properties:
        id: { $ref: './common.yaml#/components/schemas/Id' }
        storeId: { $ref: './common.yaml#/components/schemas/Id' }
        period: { $ref: '#/components/schemas/NumberPeriod' }
        prefix: { $ref: '#/components/schemas/NumberPrefix' }
        start: { $ref: '#/components/schemas/NumberSerial' }
        end: { $ref: '#/components/schemas/NumberSerial' }
        next: { type: integer, description: 'The lowest unissued number, or end + 1.' }
        remaining: { type: integer, description: 'Unissued numbers, reserved ones included.' }
        unreservedCount: { type: integer }
    NewNumberRange:
      type: object
      additionalProperties: false
      required: [id, period, prefix, start, end]
      properties:
        id: { $ref: './common.yaml#/components/schemas/Id' }
        period: { $ref: '#/components/schemas/NumberPeriod' }
        prefix: { $ref: '#/components/schemas/NumberPrefix' }
        start: { $ref: '#/components/schemas/NumberSerial' }
        end: { $ref: '#/components/schemas/NumberSerial' }
        seller:
          type: object
          description: Store fields that the government requires, saved with the range.
          additionalProperties: false
          properties:
            registeredName: { type: string, maxLength: 60, nullable: true }
            address: { type: string, maxLength: 100, nullable: true }
            customsClearanceMark: { type: string, maxLength: 1, nullable: true, example: '1' }
            zeroTaxRateReason: { type: string, maxLength: 2, nullable: true, example: '71' }
    NumberRangeChanges:
      type: object
      additionalProperties: false
      required: [period, prefix, start, end]
      properties:
        period: { $ref: '#/components/schemas/NumberPeriod' }
        prefix: { $ref: '#/components/schemas/NumberPrefix' }
        start: { $ref: '#/components/schemas/NumberSerial' }
        end: { $ref: '#/components/schemas/NumberSerial' }
    NumberBlockRequest:
      type: object
      additionalProperties: false
      required: [id, period]
      properties:
        id: { $ref: './common.yaml#/components/schemas/Id' }
        period: { $ref: '#/components/schemas/NumberPeriod' }
        canTakeLastBlock:
          type: boolean
          description: If false, the request is refused when 50 or fewer numbers are unreserved.
    NumberBlock:
      type: object
      required: [id, rangeId, period, prefix, start, end]
      properties:
        id: { $ref: './common.yaml#/components/schemas/Id' }
        rangeId: { $ref: './common.yaml#/components/schemas/Id' }
        period: { $ref: '#/components/schemas/NumberPeriod' }
        prefix: { $ref: '#/components/schemas/NumberPrefix' }
        start: { $ref: '#/components/schemas/NumberSerial' }
        end: { type: integer, description: Below start once the whole block was returned. }
    NumberBlockReturn:
      type: object
      additionalProperties: false
      required: [next]
      properties:
        next: { $ref: '#/components/schemas/NumberSerial' }
    NumberAvailability:
      type: object
      required: [serverTime, periods]
      properties:
        serverTime: { $ref: './common.yaml#/components/schemas/Timestamp' }
        periods:
          type: array
          items:
            type: object
            required: [period, unreservedCount, deviceCount, otherDeviceCount]
            properties:
              period: { $ref: '#/components/schemas/NumberPeriod' }
              unreservedCount: { type: integer }
              deviceCount: { type: integer, description: Unissued numbers of the calling phone. }
              otherDeviceCount: { type: integer, description: Unissued numbers of other phones. }
