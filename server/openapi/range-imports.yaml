paths:
  /range-imports/preview:
    post:
      operationId: previewRangeImport
      summary: Read the platform's range file (CSV or .xlsx) without saving it. Owner only.
      parameters:
        - $ref: './common.yaml#/components/parameters/StoreId'
      requestBody:
        required: true
        content:
          application/octet-stream:
            schema: { type: string, format: binary }
      responses:
        '200':
          description: The file's rows.
          content:
            application/json:
              schema: { $ref: '#/components/schemas/RangeImportPreview' }
        default: { $ref: './common.yaml#/components/responses/Error' }
  /range-imports:
    post:
      operationId: importRanges
      summary: Add ranges to stores with the same tax ID, all or none. Safe to repeat. Owner only.
      parameters:
        - $ref: './common.yaml#/components/parameters/StoreId'
      requestBody:
        required: true
        content:
          application/json:
            schema: { $ref: '#/components/schemas/RangeImport' }
      responses:
        '201':
          description: The stored ranges.
          content:
            application/json:
              schema:
                type: array
                items: { $ref: './numbers.yaml#/components/schemas/NumberRange' }
        default: { $ref: './common.yaml#/components/responses/Error' }
components:
  schemas:
    RangeImportPreview:
      type: object
      additionalProperties: false
      required: [rows]
      properties:
        rows: { type: array, items: { $ref: '#/components/schemas/RangeImportRow' } }
    RangeImportRow:
      type: object
      additionalProperties: false
      required: [rowNumber, status]
      properties:
        rowNumber: { type: integer }
        status: { type: string, enum: [new, existing, refused] }
        range: { $ref: './numbers.yaml#/components/schemas/NumberRangeChanges' }
        error:
          type: object
          additionalProperties: false
          required: [code]
          properties:
            code: { type: string }
            column: { type: string, description: The header of the refused cell. }
            text: { type: string, description: The start of the refused cell. }
            details: { type: object, additionalProperties: true }
    RangeImport:
      type: object
      additionalProperties: false
      required: [ranges]
      properties:
        ranges:
          type: array
          minItems: 1
          maxItems: 500
          items:
            type: object
            additionalProperties: false
            required: [id, storeId, period, prefix, start, end]
            properties:
              id: { $ref: './common.yaml#/components/schemas/Id' }
              storeId: { $ref: './common.yaml#/components/schemas/Id' }
              period: { $ref: './numbers.yaml#/components/schemas/NumberPeriod' }
              prefix: { $ref: './numbers.yaml#/components/schemas/NumberPrefix' }
              start: { $ref: './numbers.yaml#/components/schemas/NumberSerial' }
              end: { $ref: './numbers.yaml#/components/schemas/NumberSerial' }
        seller: { $ref: './numbers.yaml#/components/schemas/NewNumberRange/properties/seller' }
