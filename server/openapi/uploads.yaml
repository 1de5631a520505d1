paths:
  /uploads/summary:
    get:
      operationId: getUploadSummary
      summary: Count the store's messages to the government platform.
      parameters:
        - $ref: './common.yaml#/components/parameters/StoreId'
      responses:
        '200':
          description: The counts.
          content:
            application/json:
              schema: { $ref: '#/components/schemas/UploadSummary' }
        default: { $ref: './common.yaml#/components/responses/Error' }
  /uploads/failed:
    get:
      operationId: listFailedUploads
      summary: List failed uploads, oldest first. Owner only.
      parameters:
        - $ref: './common.yaml#/components/parameters/StoreId'
        - name: isSettled
          in: query
          description: Lists the settled failures instead of the open ones.
          schema: { type: boolean }
        - name: cursor
          in: query
          schema: { type: integer, minimum: 0, maximum: 999999999999 }
      responses:
        '200':
          description: One page.
          content:
            application/json:
              schema: { $ref: '#/components/schemas/FailedUploadPage' }
        default: { $ref: './common.yaml#/components/responses/Error' }
  /uploads/retry:
    post:
      operationId: retryUploads
      summary: Make every failed or delayed upload due. Owner only.
      parameters:
        - $ref: './common.yaml#/components/parameters/StoreId'
      responses:
        '200':
          description: The counts afterwards.
          content:
            application/json:
              schema: { $ref: '#/components/schemas/UploadSummary' }
        default: { $ref: './common.yaml#/components/responses/Error' }
  /uploads/corrections:
    post:
      operationId: correctRejectedInvoice
      summary: Replace a rejected invoice's carrier and donation code, and resend it. Owner only.
      parameters:
        - $ref: './common.yaml#/components/parameters/StoreId'
      requestBody:
        required: true
        content:
          application/json:
            schema: { $ref: '#/components/schemas/UploadCorrection' }
      responses:
        '204':
          description: The invoice has these values.
        default: { $ref: './common.yaml#/components/responses/Error' }
  /uploads/settlement:
    put:
      operationId: updateUploadSettlement
      summary: Mark failed uploads as settled with the tax office, or reopen them. Owner only.
      parameters:
        - $ref: './common.yaml#/components/parameters/StoreId'
      requestBody:
        required: true
        content:
          application/json:
            schema: { $ref: '#/components/schemas/UploadSettlement' }
      responses:
        '204':
          description: Saved. The uploads stay failed.
        default: { $ref: './common.yaml#/components/responses/Error' }
  /unused-number-reports:
    get:
      operationId: listUnusedNumberReports
      summary: List the finished periods whose unused numbers are reported or queued. Owner only.
      parameters:
        - $ref: './common.yaml#/components/parameters/StoreId'
      responses:
        '200':
          description: One item per period, newest first.
          content:
            application/json:
              schema:
                type: array
                items: { $ref: '#/components/schemas/UnusedNumberReport' }
        default: { $ref: './common.yaml#/components/responses/Error' }
components:
  schemas:
    UploadSummary:
      type: object
      additionalProperties: false
      required:
        [pendingCount, failedCount, settledCount, uploadedCount, oldestUnsentAt, sellerApproved]
      properties:
        pendingCount: { type: integer }
        failedCount: { type: integer, description: Without the settled failures. }
        settledCount: { type: integer }
        uploadedCount: { type: integer, description: Of the current period. }
        oldestUnsentAt:
          type: string
          format: date-time
          nullable: true
          description: The time of the oldest document that is neither accepted nor settled.
        nextAttemptAt:
          type: string
          format: date-time
          nullable: true
          description: The earliest automatic retry after a transient error.
        sellerApproved: { type: boolean }
    FailedUploadPage:
      type: object
      additionalProperties: false
      required: [items, nextCursor]
      properties:
        items: { type: array, items: { $ref: '#/components/schemas/FailedUpload' } }
        nextCursor: { type: integer, nullable: true }
    FailedUpload:
      type: object
      additionalProperties: false
      required:
        - id
        - messageType
        - invoiceId
        - number
        - period
        - documentAt
        - amount
        - buyerTaxId
        - carrier
        - donationCode
        - errorCode
        - errorMessage
        - cause
        - isCorrectable
        - isSettleable
        - settledAt
      properties:
        id: { type: integer }
        messageType: { type: string, enum: [F0401, F0501, G0401, G0501, E0402] }
        invoiceId: { type: string, format: uuid, nullable: true }
        number: { type: string, description: The invoice's number. For E0402 it is the prefix. }
        period: { type: string }
        documentAt: { $ref: './common.yaml#/components/schemas/Timestamp' }
        amount: { type: integer, nullable: true }
        buyerTaxId: { type: string, nullable: true }
        carrier: { type: string, nullable: true }
        donationCode: { type: string, nullable: true }
        errorCode: { type: string }
        errorMessage: { type: string, nullable: true, description: Turnkey's own text. }
        cause:
          type: string
          enum:
            - fileLost
            - sellerNotConfigured
            - sellerNotApproved
            - invalidContent
            - duplicate
            - invoiceNotFound
            - expired
            - allowanceTooLarge
            - customsMarkMissing
            - certificateRefused
            - rangeNotAssigned
            - donationCodeInvalid
            - futureDate
            - originalSettled
            - reportedNumbersIssued
            - refused
        isCorrectable: { type: boolean }
        isSettleable: { type: boolean }
        settledAt: { type: string, format: date-time, nullable: true }
    UploadSettlement:
      type: object
      additionalProperties: false
      required: [uploadIds, isSettled]
      properties:
        uploadIds:
          type: array
          minItems: 1
          maxItems: 10000
          items: { type: integer, minimum: 1, maximum: 999999999999 }
        isSettled: { type: boolean }
    UploadCorrection:
      type: object
      additionalProperties: false
      required: [invoiceId, carrier, donationCode]
      properties:
        invoiceId: { $ref: './common.yaml#/components/schemas/Id' }
        carrier: { type: string, maxLength: 40, nullable: true }
        donationCode: { type: string, maxLength: 40, nullable: true }
    UnusedNumberReport:
      type: object
      additionalProperties: false
      required: [period, unusedCount, uploadState, isSettled]
      properties:
        period: { type: string }
        unusedCount: { type: integer }
        uploadState: { $ref: './invoices.yaml#/components/schemas/DocumentUploadState' }
        isSettled: { type: boolean }
