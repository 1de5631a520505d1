paths:
  /categories:
    get:
      operationId: listCategories
      summary: List the store's categories in display order.
      parameters:
        - $ref: './common.yaml#/components/parameters/StoreId'
      responses:
        '200':
          description: The categories.
          content:
            application/json:
              schema: { $ref: '#/components/schemas/CategoryList' }
        default: { $ref: './common.yaml#/components/responses/Error' }
    post:
      operationId: createCategory
      summary: Add a category after the existing ones. Owner only.
      parameters:
        - $ref: './common.yaml#/components/parameters/StoreId'
      requestBody:
        required: true
        content:
          application/json:
            schema: { $ref: '#/components/schemas/NewCategory' }
      responses:
        '201':
          description: The category.
          content:
            application/json:
              schema: { $ref: '#/components/schemas/Category' }
        default: { $ref: './common.yaml#/components/responses/Error' }
  /categories/{id}:
    patch:
      operationId: renameCategory
      summary: Rename a category. Owner only.
      parameters:
        - $ref: './common.yaml#/components/parameters/StoreId'
        - $ref: './common.yaml#/components/parameters/Id'
      requestBody:
        required: true
        content:
          application/json:
            schema: { $ref: '#/components/schemas/CategoryChanges' }
      responses:
        '200':
          description: The category.
          content:
            application/json:
              schema: { $ref: '#/components/schemas/Category' }
        default: { $ref: './common.yaml#/components/responses/Error' }
    delete:
      operationId: deleteCategory
      summary: Delete a category. Owner only.
      parameters:
        - $ref: './common.yaml#/components/parameters/StoreId'
        - $ref: './common.yaml#/components/parameters/Id'
        - name: targetCategoryId
          in: query
          description: Receives the category's products. Required when it has any.
          schema: { $ref: './common.yaml#/components/schemas/Id' }
      responses:
        '204':
          description: The category does not exist any more.
        default: { $ref: './common.yaml#/components/responses/Error' }
  /category-order:
    put:
      operationId: reorderCategories
      summary: Set the display order. Unlisted categories follow the listed ones. Owner only.
      parameters:
        - $ref: './common.yaml#/components/parameters/StoreId'
      requestBody:
        required: true
        content:
          application/json:
            schema: { $ref: '#/components/schemas/CategoryOrder' }
      responses:
        '200':
          description: The categories in their new order.
          content:
            application/json:
              schema: { $ref: '#/components/schemas/CategoryList' }
        default: { $ref: './common.yaml#/components/responses/Error' }
components:
  schemas:
    Category:
      type: object
      additionalProperties: false
      required: [id, name, sort, toneIndex]
      properties:
        id: { $ref: './common.yaml#/components/schemas/Id' }
        name: { type: string }
        sort: { type: integer }
        toneIndex: { type: integer, description: Selects the tint of the category's products. }
    CategoryList:
      type: array
      items: { $ref: '#/components/schemas/Category' }
    NewCategory:
      type: object
      additionalProperties: false
      required: [id, name]
      properties:
        id: { $ref: './common.yaml#/components/schemas/Id' }
        name: { type: string, maxLength: 30 }
    CategoryChanges:
      type: object
      additionalProperties: false
      required: [name]
      properties:
        name: { type: string, maxLength: 30 }
    CategoryOrder:
      type: object
      additionalProperties: false
      required: [categoryIds]
      properties:
        categoryIds:
          type: array
          maxItems: 500
          items: { $ref: './common.yaml#/components/schemas/Id' }
