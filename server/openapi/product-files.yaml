paths:
  /product-imports/preview:
    post:
      operationId: previewProductImport
      summary: Report what importing a CSV or .xlsx file would do. Owner only.
      parameters:
        - $ref: './common.yaml#/components/parameters/StoreId'
        - $ref: '#/components/parameters/FileLanguage'
        - $ref: '#/components/parameters/UpdateStock'
      requestBody:
        required: true
        content:
          application/octet-stream:
            schema: { type: string, format: binary }
      responses:
        '200':
          description: What the import would do.
          content:
            application/json:
              schema: { $ref: '#/components/schemas/ProductImportPreview' }
        default: { $ref: './common.yaml#/components/responses/Error' }
  /product-imports:
    post:
      operationId: importProducts
      summary: Import a CSV or .xlsx file in one transaction. Safe to repeat. Owner only.
      parameters:
        - $ref: './common.yaml#/components/parameters/StoreId'
        - $ref: '#/components/parameters/FileLanguage'
        - $ref: '#/components/parameters/UpdateStock'
        - name: id
          in: query
          required: true
          description: A repeated request with this id returns the first result.
          schema: { $ref: './common.yaml#/components/schemas/Id' }
      requestBody:
        required: true
        content:
          application/octet-stream:
            schema: { type: string, format: binary }
      responses:
        '200':
          description: What the import did.
          content:
            application/json:
              schema: { $ref: '#/components/schemas/ProductImportCounts' }
        default: { $ref: './common.yaml#/components/responses/Error' }
  /product-exports:
    get:
      operationId: exportProducts
      summary: Download the store's products, or an import template. Owner only.
      parameters:
        - $ref: './common.yaml#/components/parameters/StoreId'
        - $ref: '#/components/parameters/FileLanguage'
        - name: format
          in: query
          schema: { type: string, enum: [xlsx, csv], default: xlsx }
        - name: template
          in: query
          schema: { type: boolean, default: false }
      responses:
        '200':
          description: The file.
          content:
            application/octet-stream:
              schema: { type: string, format: binary }
        default: { $ref: './common.yaml#/components/responses/Error' }
components:
  parameters:
    FileLanguage:
      name: language
      in: query
      description: The language of written headers, and of the category for rows without one.
      schema: { type: string, enum: [zh-TW, en], default: zh-TW }
    UpdateStock:
      name: updateStock
      in: query
      description: Whether the file's stock also replaces the stock of existing products.
      schema: { type: boolean, default: false }
  schemas:
    ProductImportCounts:
      type: object
      additionalProperties: false
      required: [new, changed, unchanged, refused]
      properties:
        new: { type: integer }
        changed: { type: integer }
        unchanged: { type: integer }
        refused: { type: integer }
    ProductImportPreview:
      type: object
      additionalProperties: false
      required: [counts, rows, newCategoryNames, ignoredHeaders, stockDifferenceCount]
      properties:
        counts: { $ref: '#/components/schemas/ProductImportCounts' }
        rows:
          type: array
          description: Every row except the unchanged ones.
          items: { $ref: '#/components/schemas/ProductImportRow' }
        newCategoryNames: { type: array, items: { type: string } }
        ignoredHeaders: { type: array, items: { type: string } }
        stockDifferenceCount:
          type: integer
          description: The number of existing products whose stock differs from the file's.
    ProductImportRow:
      type: object
      additionalProperties: false
      required: [rowNumber, status, name]
      properties:
        rowNumber: { type: integer }
        status: { type: string, enum: [new, changed, refused] }
        name: { type: string }
        categoryName: { type: string }
        price: { type: integer }
        stock: { type: integer }
        changes:
          type: array
          items:
            type: object
            additionalProperties: false
            required: [field, from, to]
            properties:
              field: { type: string }
              from: {}
              to: {}
        error:
          type: object
          additionalProperties: false
          required: [code]
          properties:
            code: { type: string }
            field: { type: string }
            text: { type: string, description: The start of the refused cell. }
            details: { type: object, additionalProperties: true }
