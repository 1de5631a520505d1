paths:
  /devices:
    get:
      operationId: listDevices
      summary: Lists the phones that have opened the store, last synced first. Owner only.
      parameters:
        - $ref: './common.yaml#/components/parameters/StoreId'
      responses:
        '200':
          description: The phones.
          content:
            application/json:
              schema:
                type: array
                items: { $ref: '#/components/schemas/Device' }
        default: { $ref: './common.yaml#/components/responses/Error' }

  /devices/{id}/revoke:
    post:
      operationId: revokeDevice
      summary: Signs out a lost phone. Its numbers stay reserved and are never reused. Owner only.
      parameters:
        - $ref: './common.yaml#/components/parameters/StoreId'
        - $ref: './common.yaml#/components/parameters/Id'
      responses:
        '204': { description: The phone is signed out. }
        default: { $ref: './common.yaml#/components/responses/Error' }

components:
  schemas:
    Device:
      type: object
      additionalProperties: false
      required: [id, name, userName, lastSyncAt, revokedAt, isCurrent, blocks]
      properties:
        id: { $ref: './common.yaml#/components/schemas/Id' }
        name: { type: string }
        userName: { type: string, description: The member who used the phone last. }
        lastSyncAt: { $ref: './common.yaml#/components/schemas/Timestamp' }
        revokedAt: { type: string, format: date-time, nullable: true }
        isCurrent: { type: boolean }
        blocks:
          type: array
          description: The phone's blocks with unissued numbers, from the current period on.
          items: { $ref: '#/components/schemas/DeviceBlock' }
    DeviceBlock:
      type: object
      additionalProperties: false
      required: [period, prefix, start, end, remaining]
      properties:
        period: { type: string }
        prefix: { type: string }
        start: { type: integer }
        end: { type: integer }
        remaining: { type: integer }
