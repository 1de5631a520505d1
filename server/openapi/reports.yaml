paths:
  /sales-summary:
    get:
      operationId: getSalesSummary
      summary: Returns the sales of a date range by day and by hour, for Home.
      parameters:
        - $ref: './common.yaml#/components/parameters/StoreId'
        - $ref: '#/components/parameters/FirstDay'
        - $ref: '#/components/parameters/LastDay'
        - name: queuedInvoiceIds
          in: query
          description: Invoices in the phone's queue, which the server may have stored already.
          style: form
          explode: false
          allowReserved: true
          schema:
            type: array
            maxItems: 100
            items: { $ref: './common.yaml#/components/schemas/Id' }
      responses:
        '200':
          description: The summary.
          content:
            application/json:
              schema: { $ref: '#/components/schemas/SalesSummary' }
        default: { $ref: './common.yaml#/components/responses/Error' }

  /reports:
    get:
      operationId: getReport
      summary: Returns the report of a date range. Owners only.
      parameters:
        - $ref: './common.yaml#/components/parameters/StoreId'
        - $ref: '#/components/parameters/FirstDay'
        - $ref: '#/components/parameters/LastDay'
        - $ref: '#/components/parameters/ReportScope'
      responses:
        '200':
          description: The report.
          content:
            application/json:
              schema: { $ref: '#/components/schemas/Report' }
        default: { $ref: './common.yaml#/components/responses/Error' }

  /reports/export:
    get:
      operationId: exportReport
      summary: Returns the invoices, voids and allowances of a date range as a workbook. Owners only.
      parameters:
        - $ref: './common.yaml#/components/parameters/StoreId'
        - $ref: '#/components/parameters/FirstDay'
        - $ref: '#/components/parameters/LastDay'
        - $ref: '#/components/parameters/ReportScope'
        - name: language
          in: query
          schema: { type: string, enum: [zh-TW, en], default: zh-TW }
      responses:
        '200':
          description: An .xlsx workbook.
          content:
            application/octet-stream:
              schema: { type: string, format: binary }
        default: { $ref: './common.yaml#/components/responses/Error' }

components:
  parameters:
    FirstDay:
      name: from
      in: query
      required: true
      schema: { $ref: './common.yaml#/components/schemas/Day' }
    LastDay:
      name: to
      in: query
      required: true
      description: Inclusive.
      schema: { $ref: './common.yaml#/components/schemas/Day' }
    ReportScope:
      name: scope
      in: query
      description: The selected store, or all stores that the user owns.
      schema: { type: string, enum: [store, all], default: store }

  schemas:
    DaySales:
      type: object
      required: [day, salesTotal, invoiceCount]
      properties:
        day: { $ref: './common.yaml#/components/schemas/Day' }
        salesTotal: { type: integer }
        invoiceCount: { type: integer }
    HourSales:
      type: object
      required: [hour, salesTotal, invoiceCount]
      properties:
        hour: { type: integer, minimum: 0, maximum: 23 }
        salesTotal: { type: integer }
        invoiceCount: { type: integer }
    PreviousSalesTotal:
      type: integer
      description: >-
        Sales of the equally long range just before. When the range ends today, the previous one
        ends at the same hour.
    SalesSummary:
      type: object
      required: [days, hours, previousSalesTotal, countedInvoiceIds, hasInvoices]
      properties:
        days: { type: array, items: { $ref: '#/components/schemas/DaySales' } }
        hours: { type: array, items: { $ref: '#/components/schemas/HourSales' } }
        previousSalesTotal: { $ref: '#/components/schemas/PreviousSalesTotal' }
        countedInvoiceIds:
          type: array
          description: Those of queuedInvoiceIds that the sums already include.
          items: { $ref: './common.yaml#/components/schemas/Id' }
        hasInvoices: { type: boolean, description: Whether the store ever issued an invoice. }
    ReportTotals:
      type: object
      required:
        [
          salesTotal,
          taxTotal,
          invoiceCount,
          voidTotal,
          voidCount,
          allowanceTotal,
          allowanceTaxTotal,
          allowanceCount,
          grossProfit,
          uncostedSalesTotal,
        ]
      properties:
        salesTotal: { type: integer, description: Issued invoices by issue date. }
        taxTotal: { type: integer }
        invoiceCount: { type: integer }
        voidTotal: { type: integer, description: Voided invoices by issue date. }
        voidCount: { type: integer }
        allowanceTotal: { type: integer, description: Allowances by their own date. }
        allowanceTaxTotal: { type: integer }
        allowanceCount: { type: integer }
        grossProfit: { type: integer, description: Of the lines that have a cost. Excludes tax. }
        uncostedSalesTotal: { type: integer, description: The part of salesTotal without a cost. }
    Report:
      type: object
      required:
        [
          totals,
          previousSalesTotal,
          days,
          hours,
          paymentMethods,
          stores,
          topProducts,
          lowStockProducts,
          lowStockCount,
        ]
      properties:
        totals: { $ref: '#/components/schemas/ReportTotals' }
        previousSalesTotal: { $ref: '#/components/schemas/PreviousSalesTotal' }
        days: { type: array, items: { $ref: '#/components/schemas/DaySales' } }
        hours: { type: array, items: { $ref: '#/components/schemas/HourSales' } }
        paymentMethods:
          type: array
          items:
            type: object
            required: [paymentMethod, salesTotal, invoiceCount]
            properties:
              paymentMethod: { type: string }
              salesTotal: { type: integer }
              invoiceCount: { type: integer }
        stores:
          type: array
          items:
            type: object
            required: [storeId, name, salesTotal]
            properties:
              storeId: { $ref: './common.yaml#/components/schemas/Id' }
              name: { type: string }
              salesTotal: { type: integer }
        topProducts:
          type: array
          description: The ten best sellers by sales. A chain's linked products count as one.
          items:
            type: object
            required: [chainProductId, name, qty, salesTotal]
            properties:
              chainProductId: { $ref: './common.yaml#/components/schemas/Id' }
              name: { type: string }
              qty: { type: integer }
              salesTotal: { type: integer }
        lowStockProducts:
          type: array
          description: The 50 with the least stock, of lowStockCount.
          items:
            type: object
            required: [id, name, storeName, stock]
            properties:
              id: { $ref: './common.yaml#/components/schemas/Id' }
              name: { type: string }
              storeName: { type: string }
              stock: { type: integer }
        lowStockCount: { type: integer }
