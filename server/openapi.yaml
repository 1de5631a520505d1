openapi: 3.0.3
info:
  title: Palmtill API
  version: 0.1.0
  description: |
    The `X-Store-Id` header selects the store. Money is whole NT$. Days are Taipei days.
    A refusal is a 4xx response with `{code, message}`. Every response carries the server's clock in
    `X-Server-Time`.
servers:
  - url: /
security:
  - sessionToken: []
paths:
  /invoices/{id}/allowances:
    $ref: './openapi/allowances.yaml#/paths/~1invoices~1{id}~1allowances'
  /allowances/{id}/void:
    $ref: './openapi/allowances.yaml#/paths/~1allowances~1{id}~1void'
  /auth/google:
    $ref: './openapi/auth.yaml#/paths/~1auth~1google'
  /auth/google/callback:
    $ref: './openapi/auth.yaml#/paths/~1auth~1google~1callback'
  /auth/session:
    $ref: './openapi/auth.yaml#/paths/~1auth~1session'
  /categories:
    $ref: './openapi/categories.yaml#/paths/~1categories'
  /categories/{id}:
    $ref: './openapi/categories.yaml#/paths/~1categories~1{id}'
  /category-order:
    $ref: './openapi/categories.yaml#/paths/~1category-order'
  /health:
    $ref: './openapi/common.yaml#/paths/~1health'
  /devices:
    $ref: './openapi/devices.yaml#/paths/~1devices'
  /devices/{id}/revoke:
    $ref: './openapi/devices.yaml#/paths/~1devices~1{id}~1revoke'
  /invoices:
    $ref: './openapi/invoices.yaml#/paths/~1invoices'
  /invoices/{id}:
    $ref: './openapi/invoices.yaml#/paths/~1invoices~1{id}'
  /invoices/{id}/print-count:
    $ref: './openapi/invoices.yaml#/paths/~1invoices~1{id}~1print-count'
  /number-ranges:
    $ref: './openapi/numbers.yaml#/paths/~1number-ranges'
  /number-ranges/reserve:
    $ref: './openapi/numbers.yaml#/paths/~1number-ranges~1reserve'
  /number-ranges/{id}:
    $ref: './openapi/numbers.yaml#/paths/~1number-ranges~1{id}'
  /number-blocks/{id}/return:
    $ref: './openapi/numbers.yaml#/paths/~1number-blocks~1{id}~1return'
  /number-availability:
    $ref: './openapi/numbers.yaml#/paths/~1number-availability'
  /order-imports:
    $ref: './openapi/online-orders.yaml#/paths/~1order-imports'
  /order-imports/{id}:
    $ref: './openapi/online-orders.yaml#/paths/~1order-imports~1{id}'
  /order-imports/{id}/invoices:
    $ref: './openapi/online-orders.yaml#/paths/~1order-imports~1{id}~1invoices'
  /order-imports/{id}/buyers:
    $ref: './openapi/online-orders.yaml#/paths/~1order-imports~1{id}~1buyers'
  /order-invoices/{id}:
    $ref: './openapi/online-orders.yaml#/paths/~1order-invoices~1{id}'
  /order-item-links:
    $ref: './openapi/online-orders.yaml#/paths/~1order-item-links'
  /order-template:
    $ref: './openapi/online-orders.yaml#/paths/~1order-template'
  /product-imports/preview:
    $ref: './openapi/product-files.yaml#/paths/~1product-imports~1preview'
  /product-imports:
    $ref: './openapi/product-files.yaml#/paths/~1product-imports'
  /product-exports:
    $ref: './openapi/product-files.yaml#/paths/~1product-exports'
  /products:
    $ref: './openapi/products.yaml#/paths/~1products'
  /products/{id}:
    $ref: './openapi/products.yaml#/paths/~1products~1{id}'
  /products/{id}/chain-stock:
    $ref: './openapi/products.yaml#/paths/~1products~1{id}~1chain-stock'
  /catalog-copies:
    $ref: './openapi/products.yaml#/paths/~1catalog-copies'
  /product-photos/{id}:
    $ref: './openapi/products.yaml#/paths/~1product-photos~1{id}'
  /purchases:
    $ref: './openapi/purchases.yaml#/paths/~1purchases'
  /purchases/{id}:
    $ref: './openapi/purchases.yaml#/paths/~1purchases~1{id}'
  /purchases/{id}/reverse:
    $ref: './openapi/purchases.yaml#/paths/~1purchases~1{id}~1reverse'
  /purchase-suggestions:
    $ref: './openapi/purchases.yaml#/paths/~1purchase-suggestions'
  /range-imports/preview:
    $ref: './openapi/range-imports.yaml#/paths/~1range-imports~1preview'
  /range-imports:
    $ref: './openapi/range-imports.yaml#/paths/~1range-imports'
  /sales-summary:
    $ref: './openapi/reports.yaml#/paths/~1sales-summary'
  /reports:
    $ref: './openapi/reports.yaml#/paths/~1reports'
  /reports/export:
    $ref: './openapi/reports.yaml#/paths/~1reports~1export'
  /shifts:
    $ref: './openapi/shifts.yaml#/paths/~1shifts'
  /shifts/current:
    $ref: './openapi/shifts.yaml#/paths/~1shifts~1current'
  /shifts/{id}:
    $ref: './openapi/shifts.yaml#/paths/~1shifts~1{id}'
  /shifts/{id}/cash-moves:
    $ref: './openapi/shifts.yaml#/paths/~1shifts~1{id}~1cash-moves'
  /shifts/{id}/close:
    $ref: './openapi/shifts.yaml#/paths/~1shifts~1{id}~1close'
  /staff:
    $ref: './openapi/staff.yaml#/paths/~1staff'
  /members/{id}:
    $ref: './openapi/staff.yaml#/paths/~1members~1{id}'
  /invites:
    $ref: './openapi/staff.yaml#/paths/~1invites'
  /invites/{id}:
    $ref: './openapi/staff.yaml#/paths/~1invites~1{id}'
  /invites/{id}/resend:
    $ref: './openapi/staff.yaml#/paths/~1invites~1{id}~1resend'
  /join:
    $ref: './openapi/staff.yaml#/paths/~1join'
  /stock-counts:
    $ref: './openapi/stock-counts.yaml#/paths/~1stock-counts'
  /stock-count-previews:
    $ref: './openapi/stock-counts.yaml#/paths/~1stock-count-previews'
  /stock-counts/{id}:
    $ref: './openapi/stock-counts.yaml#/paths/~1stock-counts~1{id}'
  /stock-transfers:
    $ref: './openapi/stock-transfers.yaml#/paths/~1stock-transfers'
  /stock-transfers/{id}:
    $ref: './openapi/stock-transfers.yaml#/paths/~1stock-transfers~1{id}'
  /stock-transfers/{id}/receive:
    $ref: './openapi/stock-transfers.yaml#/paths/~1stock-transfers~1{id}~1receive'
  /stock-transfers/{id}/cancel:
    $ref: './openapi/stock-transfers.yaml#/paths/~1stock-transfers~1{id}~1cancel'
  /stock-moves:
    $ref: './openapi/stock.yaml#/paths/~1stock-moves'
  /stores:
    $ref: './openapi/stores.yaml#/paths/~1stores'
  /stores/current:
    $ref: './openapi/stores.yaml#/paths/~1stores~1current'
  /stores/current/printer:
    $ref: './openapi/stores.yaml#/paths/~1stores~1current~1printer'
  /suppliers:
    $ref: './openapi/suppliers.yaml#/paths/~1suppliers'
  /suppliers/{id}:
    $ref: './openapi/suppliers.yaml#/paths/~1suppliers~1{id}'
  /uploads/summary:
    $ref: './openapi/uploads.yaml#/paths/~1uploads~1summary'
  /uploads/failed:
    $ref: './openapi/uploads.yaml#/paths/~1uploads~1failed'
  /uploads/retry:
    $ref: './openapi/uploads.yaml#/paths/~1uploads~1retry'
  /uploads/corrections:
    $ref: './openapi/uploads.yaml#/paths/~1uploads~1corrections'
  /uploads/settlement:
    $ref: './openapi/uploads.yaml#/paths/~1uploads~1settlement'
  /unused-number-reports:
    $ref: './openapi/uploads.yaml#/paths/~1unused-number-reports'
  /invoices/{id}/void:
    $ref: './openapi/voids.yaml#/paths/~1invoices~1{id}~1void'
components:
  securitySchemes:
    sessionToken:
      type: http
      scheme: bearer
