paths:
  /suppliers:
    get:
      operationId: listSuppliers
      summary: List suppliers by name (owner)
      parameters:
        - $ref: './common.yaml#/components/parameters/StoreId'
      responses:
        '200':
          description: The suppliers.
          content:
            application/json:
              schema: { type: array, items: { $ref: '#/components/schemas/Supplier' } }
        default: { $ref: './common.yaml#/components/responses/Error' }
  /suppliers/{id}:
    put:
      operationId: saveSupplier
      summary: Create or replace a supplier (owner)
      parameters:
        - $ref: './common.yaml#/components/parameters/StoreId'
        - $ref: './common.yaml#/components/parameters/Id'
      requestBody:
        required: true
        content:
          application/json:
            schema: { $ref: '#/components/schemas/SupplierInput' }
      responses:
        '200':
          description: The supplier.
          content:
            application/json:
              schema: { $ref: '#/components/schemas/Supplier' }
        default: { $ref: './common.yaml#/components/responses/Error' }
    delete:
      operationId: deleteSupplier
      summary: Delete a supplier; its purchases keep its name (owner)
      parameters:
        - $ref: './common.yaml#/components/parameters/StoreId'
        - $ref: './common.yaml#/components/parameters/Id'
      responses:
        '204':
          description: The supplier is deleted.
        default: { $ref: './common.yaml#/components/responses/Error' }
components:
  schemas:
    SupplierInput:
      type: object
      additionalProperties: false
      required: [name]
      properties:
        name: { type: string, minLength: 1, maxLength: 60 }
        contactName: { type: string, nullable: true, maxLength: 60 }
        phone: { type: string, nullable: true, maxLength: 30 }
        note: { type: string, nullable: true, maxLength: 200 }
    Supplier:
      type: object
      required: [id, name, contactName, phone, note]
      properties:
        id: { $ref: './common.yaml#/components/schemas/Id' }
        name: { type: string }
        contactName: { type: string, nullable: true }
        phone: { type: string, nullable: true }
        note: { type: string, nullable: true }
