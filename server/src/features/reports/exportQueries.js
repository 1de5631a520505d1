import { queryRows } from '../../db/query.js';

/** Lists the store's invoices with `status` that were issued in `[start, end)`. */
export function listExportInvoices(db, { storeId, start, end }, status) {
  return queryRows(
    db,
    `SELECT number, issued_at AS at, buyer_tax_id, tax_type, total, tax_amount, payment_method,
       carrier, donation_code, order_number,
       void_records.at AS voided_at, void_records.reason AS void_reason,
       (SELECT coalesce(sum(discounted_amount), 0) FROM invoice_lines
        WHERE invoice_id = invoices.id AND tax_exempt) AS exempt_line_total
     FROM invoices LEFT JOIN void_records ON void_records.invoice_id = invoices.id
     WHERE invoices.store_id = $1 AND issued_at >= $2 AND issued_at < $3 AND status = $4
     ORDER BY issued_at, number`,
    [storeId, start, end, status],
  );
}

/** Lists the store's allowances of `[start, end)`, without the voided ones. */
export function listExportAllowances(db, { storeId, start, end }) {
  return queryRows(
    db,
    `SELECT allowances.number, at, amount AS total, allowances.tax_amount,
       invoices.number AS invoice_number, issued_at, buyer_tax_id
     FROM allowances JOIN invoices ON invoices.id = invoice_id
     WHERE allowances.store_id = $1 AND at >= $2 AND at < $3 AND allowances.status = 'issued'
     ORDER BY at, allowances.number`,
    [storeId, start, end],
  );
}
