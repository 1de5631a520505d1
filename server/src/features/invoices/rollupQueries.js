import { executeStatement } from '../../db/query.js';

// Rows are upserted in key order, so that concurrent batches cannot deadlock.
function updateInvoiceRollups(db, invoiceIds, { salesFactor, voidFactor }) {
  return executeStatement(
    db,
    `WITH lines AS (
       SELECT store_id, local_time::date AS day, extract(hour FROM local_time) AS hour,
         payment_method, invoice_id, product_id, qty, discounted_amount, invoice_lines.tax_amount,
         qty * unit_cost::bigint AS cost
       FROM invoices
       JOIN invoice_lines ON invoice_id = invoices.id
       CROSS JOIN timezone('Asia/Taipei', issued_at) AS local_time
       WHERE invoices.id = ANY($1) AND invoice_id = ANY($1)
     ), hourly AS (
       INSERT INTO hourly_sales AS stored (
         store_id, day, hour, payment_method, invoice_count, sales_total, tax_total, void_count,
         void_total, gross_profit, uncosted_sales_total
       )
       SELECT store_id, day, hour, payment_method,
         $2::integer * count(DISTINCT invoice_id),
         $2 * sum(discounted_amount),
         $2 * sum(tax_amount),
         $3::integer * count(DISTINCT invoice_id),
         $3 * sum(discounted_amount),
         $2 * coalesce(sum(discounted_amount - tax_amount - cost), 0),
         $2 * coalesce(sum(discounted_amount) FILTER (WHERE cost IS NULL), 0)
       FROM lines
       GROUP BY store_id, day, hour, payment_method
       ORDER BY store_id, day, hour, payment_method
       ON CONFLICT (store_id, day, hour, payment_method) DO UPDATE SET
         invoice_count = stored.invoice_count + excluded.invoice_count,
         sales_total = stored.sales_total + excluded.sales_total,
         tax_total = stored.tax_total + excluded.tax_total,
         void_count = stored.void_count + excluded.void_count,
         void_total = stored.void_total + excluded.void_total,
         gross_profit = stored.gross_profit + excluded.gross_profit,
         uncosted_sales_total = stored.uncosted_sales_total + excluded.uncosted_sales_total
     )
     INSERT INTO daily_product_sales AS stored (store_id, day, product_id, qty, sales_total)
     SELECT store_id, day, product_id, $2 * sum(qty), $2 * sum(discounted_amount)
     FROM lines
     WHERE product_id IS NOT NULL
     GROUP BY store_id, day, product_id
     ORDER BY store_id, day, product_id
     ON CONFLICT (store_id, day, product_id) DO UPDATE SET
       qty = stored.qty + excluded.qty,
       sales_total = stored.sales_total + excluded.sales_total`,
    [invoiceIds, salesFactor, voidFactor],
  );
}

/** Adds newly stored invoices to the report roll-ups. */
export function addSalesToRollups(db, invoiceIds) {
  return updateInvoiceRollups(db, invoiceIds, { salesFactor: 1, voidFactor: 0 });
}

/** Moves an invoice from the sales to the voids of the hour in which it was issued. */
export function addVoidToRollups(db, invoiceId) {
  return updateInvoiceRollups(db, [invoiceId], { salesFactor: -1, voidFactor: 1 });
}

function updateAllowanceRollup(db, allowanceId, factor) {
  return executeStatement(
    db,
    `INSERT INTO hourly_sales AS stored (
       store_id, day, hour, payment_method, allowance_count, allowance_total, allowance_tax_total,
       gross_profit
     )
     SELECT allowances.store_id, local_time::date, extract(hour FROM local_time), payment_method,
       $2::integer, $2 * allowances.amount, $2 * allowances.tax_amount,
       -$2 * (
         SELECT coalesce(sum(refund.amount - refund."taxAmount" - refund.qty * unit_cost), 0)
         FROM jsonb_to_recordset(allowances.lines)
           AS refund ("lineId" integer, qty bigint, amount integer, "taxAmount" integer)
         JOIN invoice_lines ON invoice_id = invoices.id AND invoice_lines.id = refund."lineId"
       )
     FROM allowances
     JOIN invoices ON invoices.id = allowances.invoice_id
     CROSS JOIN timezone('Asia/Taipei', allowances.at) AS local_time
     WHERE allowances.id = $1
     ON CONFLICT (store_id, day, hour, payment_method) DO UPDATE SET
       allowance_count = stored.allowance_count + excluded.allowance_count,
       allowance_total = stored.allowance_total + excluded.allowance_total,
       allowance_tax_total = stored.allowance_tax_total + excluded.allowance_tax_total,
       gross_profit = stored.gross_profit + excluded.gross_profit`,
    [allowanceId, factor],
  );
}

export function addAllowanceToRollups(db, allowanceId) {
  return updateAllowanceRollup(db, allowanceId, 1);
}

export function removeAllowanceFromRollups(db, allowanceId) {
  return updateAllowanceRollup(db, allowanceId, -1);
}
