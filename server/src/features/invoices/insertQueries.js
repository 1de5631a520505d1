import { queryRows } from '../../db/query.js';

/**
 * Inserts invoices with their lines, and returns the ids of those that conflict with no stored one.
 * A shift or product that is not the store's is stored as null, because it must not block a sale.
 */
export async function insertInvoiceRows(db, storeId, { invoiceRows, lineRows }) {
  const insertedRows = await queryRows(
    db,
    `WITH inserted_invoices AS (
       INSERT INTO invoices (
         id, store_id, user_id, issued_at, period, number, random_code, tax_type,
         customs_clearance_mark, zero_tax_rate_reason, subtotal, discount, discount_percent,
         tax_amount, total, buyer_tax_id, carrier, donation_code, payment_method, cash_received,
         order_number, content_hash, shift_id
       )
       SELECT id, $1, "userId", "issuedAt", period, number, "randomCode", "taxType",
         "customsClearanceMark", "zeroTaxRateReason", subtotal, discount, "discountPercent",
         "taxAmount", total, "buyerTaxId", carrier, "donationCode", "paymentMethod", "cashReceived",
         "orderNumber", decode("contentHash", 'hex'),
         (SELECT shifts.id FROM shifts WHERE shifts.id = "shiftId" AND store_id = $1)
       FROM json_to_recordset($2) AS invoice (
         id uuid, "userId" uuid, "issuedAt" timestamptz, period text, number text,
         "randomCode" text, "taxType" text, "customsClearanceMark" text, "zeroTaxRateReason" text,
         subtotal integer, discount integer, "discountPercent" numeric, "taxAmount" integer,
         total integer, "buyerTaxId" text, carrier text, "donationCode" text, "paymentMethod" text,
         "cashReceived" integer, "orderNumber" text, "contentHash" text, "shiftId" uuid
       )
       ON CONFLICT DO NOTHING
       RETURNING id
     ), inserted_lines AS (
       INSERT INTO invoice_lines (
         invoice_id, id, product_id, name, qty, unit_price, amount, tax_exempt, discounted_amount,
         tax_amount, unit_cost
       )
       SELECT "invoiceId", line.id, product.id, name, qty, "unitPrice", amount, "taxExempt",
         "discountedAmount", "taxAmount", product.cost
       FROM json_to_recordset($3) AS line (
         "invoiceId" uuid, id integer, "productId" uuid, name text, qty integer,
         "unitPrice" integer, amount integer, "taxExempt" boolean, "discountedAmount" integer,
         "taxAmount" integer
       )
       -- LIMIT makes this one index lookup per line instead of a join with the whole catalog.
       LEFT JOIN LATERAL (
         SELECT id, cost FROM products WHERE id = "productId" AND store_id = $1 LIMIT 1
       ) AS product ON true
       WHERE "invoiceId" IN (SELECT id FROM inserted_invoices)
     )
     SELECT id FROM inserted_invoices`,
    [storeId, JSON.stringify(invoiceRows), JSON.stringify(lineRows)],
  );
  return insertedRows.map((row) => row.id);
}

/** Returns `{ storedContentHash, isOrderInvoiced }` for each of `invoices`, in the same order. */
export function findConflicts(db, storeId, invoices) {
  return queryRows(
    db,
    `SELECT
       (SELECT encode(content_hash, 'hex') FROM invoices WHERE id = candidate.id)
         AS stored_content_hash,
       EXISTS (
         SELECT FROM invoices
         WHERE store_id = $1 AND order_number = candidate.order_number AND status = 'issued'
       ) AS is_order_invoiced
     FROM unnest($2::uuid[], $3::text[]) WITH ORDINALITY AS candidate (id, order_number, position)
     ORDER BY position`,
    [storeId, invoices.map(({ id }) => id), invoices.map(({ orderNumber }) => orderNumber)],
  );
}
