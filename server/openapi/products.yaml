paths:
  /products:
    get:
      operationId: listProductChanges
      summary: List the products that changed since a cursor, or all of them, one page at a time.
      parameters:
        - $ref: './common.yaml#/components/parameters/StoreId'
        - name: cursor
          in: query
          description: The cursor of the previous response.
          schema: { type: string, maxLength: 8000 }
      responses:
        '200':
          description: One page of changes.
          content:
            application/json:
              schema: { $ref: '#/components/schemas/ProductChangePage' }
        default: { $ref: './common.yaml#/components/responses/Error' }
    post:
      operationId: createProduct
      summary: Add a product. Owner only.
      parameters:
        - $ref: './common.yaml#/components/parameters/StoreId'
      requestBody:
        required: true
        content:
          application/json:
            schema: { $ref: '#/components/schemas/NewProduct' }
      responses:
        '201':
          description: The product.
          content:
            application/json:
              schema: { $ref: '#/components/schemas/Product' }
        default: { $ref: './common.yaml#/components/responses/Error' }
  /products/{id}:
    patch:
      operationId: updateProduct
      summary: Change the given fields of a product. Owner only.
      parameters:
        - $ref: './common.yaml#/components/parameters/StoreId'
        - $ref: './common.yaml#/components/parameters/Id'
      requestBody:
        required: true
        content:
          application/json:
            schema: { $ref: '#/components/schemas/ProductChanges' }
      responses:
        '200':
          description: The product.
          content:
            application/json:
              schema: { $ref: '#/components/schemas/Product' }
        default: { $ref: './common.yaml#/components/responses/Error' }
    delete:
      operationId: deleteProduct
      summary: Make a product inactive. Owner only.
      parameters:
        - $ref: './common.yaml#/components/parameters/StoreId'
        - $ref: './common.yaml#/components/parameters/Id'
      responses:
        '204':
          description: The product is inactive.
        default: { $ref: './common.yaml#/components/responses/Error' }
  /products/{id}/chain-stock:
    get:
      operationId: listChainStock
      summary: List the product's stock in the owner's other stores. Owner only.
      parameters:
        - $ref: './common.yaml#/components/parameters/StoreId'
        - $ref: './common.yaml#/components/parameters/Id'
      responses:
        '200':
          description: One entry per store that has the product.
          content:
            application/json:
              schema: { $ref: '#/components/schemas/ChainStockList' }
        default: { $ref: './common.yaml#/components/responses/Error' }
  /catalog-copies:
    post:
      operationId: copyCatalog
      summary: Give another of the owner's stores the products it lacks, with stock 0. Owner only.
      parameters:
        - $ref: './common.yaml#/components/parameters/StoreId'
      requestBody:
        required: true
        content:
          application/json:
            schema: { $ref: '#/components/schemas/CatalogCopyRequest' }
      responses:
        '200':
          description: What the target store received.
          content:
            application/json:
              schema: { $ref: '#/components/schemas/CatalogCopyResult' }
        default: { $ref: './common.yaml#/components/responses/Error' }
  /product-photos/{id}:
    get:
      operationId: getProductPhoto
      summary: Download the photo of one of the store's products.
      parameters:
        - $ref: './common.yaml#/components/parameters/StoreId'
        - $ref: './common.yaml#/components/parameters/Id'
      responses:
        '200':
          description: The photo. Its content never changes.
          content:
            image/jpeg:
              schema: { type: string, format: binary }
        default: { $ref: './common.yaml#/components/responses/Error' }
    put:
      operationId: uploadProductPhoto
      summary: Store a JPEG of at most 512 KB, for use as a product's photoId. Owner only.
      parameters:
        - $ref: './common.yaml#/components/parameters/StoreId'
        - $ref: './common.yaml#/components/parameters/Id'
      requestBody:
        required: true
        content:
          application/octet-stream:
            schema: { type: string, format: binary }
      responses:
        '204':
          description: The photo is stored.
        default: { $ref: './common.yaml#/components/responses/Error' }
components:
  schemas:
    Product:
      type: object
      additionalProperties: false
      required:
        [
          id,
          categoryId,
          chainProductId,
          name,
          barcode,
          sku,
          price,
          stock,
          trackStock,
          taxExempt,
          photoId,
          active,
          updatedAt,
        ]
      properties:
        id: { $ref: './common.yaml#/components/schemas/Id' }
        categoryId: { $ref: './common.yaml#/components/schemas/Id' }
        chainProductId: { $ref: './common.yaml#/components/schemas/Id' }
        name: { type: string }
        barcode: { type: string, nullable: true }
        sku: { type: string, nullable: true }
        price: { type: integer }
        cost: { type: integer, nullable: true, description: Absent for cashiers. }
        stock: { type: integer }
        trackStock: { type: boolean }
        taxExempt: { type: boolean }
        photoId: { type: string, format: uuid, nullable: true }
        active: { type: boolean }
        updatedAt: { $ref: './common.yaml#/components/schemas/Timestamp' }
    NewProduct:
      type: object
      additionalProperties: false
      required: [id, categoryId, name, price]
      properties:
        id: { $ref: './common.yaml#/components/schemas/Id' }
        categoryId: { $ref: './common.yaml#/components/schemas/Id' }
        name: { type: string, maxLength: 60 }
        barcode: { type: string, maxLength: 64, nullable: true }
        sku: { type: string, maxLength: 64, nullable: true }
        price: { type: integer, minimum: 0, maximum: 9999999 }
        cost: { type: integer, minimum: 0, maximum: 9999999, nullable: true }
        trackStock: { type: boolean }
        taxExempt: { type: boolean }
        photoId: { type: string, format: uuid, nullable: true }
        stock: { type: integer, minimum: 0, maximum: 999999, description: The opening stock. }
    ProductChanges:
      type: object
      additionalProperties: false
      properties:
        categoryId: { $ref: './common.yaml#/components/schemas/Id' }
        name: { type: string, maxLength: 60 }
        barcode: { type: string, maxLength: 64, nullable: true }
        sku: { type: string, maxLength: 64, nullable: true }
        price: { type: integer, minimum: 0, maximum: 9999999 }
        cost: { type: integer, minimum: 0, maximum: 9999999, nullable: true }
        trackStock: { type: boolean }
        taxExempt: { type: boolean }
        photoId: { type: string, format: uuid, nullable: true }
        applyToAllStores:
          type: boolean
          description: Also applies the changes, except cost, in the owner's other stores.
    ProductChangePage:
      type: object
      additionalProperties: false
      required: [products, deletedProductIds, categories, cursor, hasMore, reset]
      properties:
        products:
          type: array
          items: { $ref: '#/components/schemas/Product' }
        deletedProductIds:
          type: array
          items: { $ref: './common.yaml#/components/schemas/Id' }
        categories: { $ref: './categories.yaml#/components/schemas/CategoryList' }
        cursor: { type: string }
        hasMore: { type: boolean }
        reset:
          type: boolean
          description: This page starts a listing of the whole catalog, which replaces any cache.
    ChainStockList:
      type: array
      items:
        type: object
        additionalProperties: false
        required: [storeId, storeName, stock, trackStock]
        properties:
          storeId: { $ref: './common.yaml#/components/schemas/Id' }
          storeName: { type: string }
          stock: { type: integer }
          trackStock: { type: boolean }
    CatalogCopyRequest:
      type: object
      additionalProperties: false
      required: [targetStoreId]
      properties:
        targetStoreId: { $ref: './common.yaml#/components/schemas/Id' }
    CatalogCopyResult:
      type: object
      additionalProperties: false
      required: [copiedCount, existingCount]
      properties:
        copiedCount: { type: integer }
        existingCount: { type: integer }
