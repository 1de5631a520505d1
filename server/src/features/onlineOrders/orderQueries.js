import { executeStatement, queryRows } from '../../db/query.js';

// A subquery, not a join: a new import has no statistics, and a join can get a quadratic plan.
const INVOICE_ID = `(
  SELECT invoice_id FROM order_invoices
  WHERE order_invoices.store_id = $1 AND order_invoices.order_key = imported_orders.order_key
)`;

const INVOICE_JSON = `json_build_object(
  'id', id, 'number', number, 'issuedAt', issued_at, 'total', total, 'status', status,
  'printCount', print_count, 'buyerTaxId', buyer_tax_id, 'carrier', carrier,
  'donationCode', donation_code,
  'allowanceTotal', (
    SELECT coalesce(sum(amount), 0) FROM allowances
    WHERE invoice_id = invoices.id AND allowances.status = 'issued'
  )
)`;

/** Returns `{ order, invoice }` for every order of the import, in the file's order. */
export function listOrders(db, storeId, importId) {
  return queryRows(
    db,
    `SELECT content AS order, (SELECT ${INVOICE_JSON} FROM invoices WHERE id = ${INVOICE_ID}) AS invoice
     FROM imported_orders WHERE import_id = $2 ORDER BY row_number`,
    [storeId, importId],
    { prepare: false },
  );
}

/** Returns the first `limit` orders among `orderKeys` that have no invoice, and the count of all. */
export async function listUninvoicedOrders(db, storeId, { importId, orderKeys, limit }) {
  const rows = await queryRows(
    db,
    `SELECT content, count(*) OVER () AS total_count
     FROM imported_orders
     WHERE import_id = $2 AND order_key = ANY($3) AND ${INVOICE_ID} IS NULL
     ORDER BY row_number LIMIT $4`,
    [storeId, importId, orderKeys, limit],
    { prepare: false },
  );
  return { orders: rows.map((row) => row.content), totalCount: rows[0]?.totalCount ?? 0 };
}

export function insertOrderInvoices(db, storeId, orders, invoices) {
  return executeStatement(
    db,
    `INSERT INTO order_invoices (store_id, order_key, invoice_id)
     SELECT $1, * FROM unnest($2::text[], $3::uuid[])`,
    [storeId, orders.map((order) => order.orderKey), invoices.map((invoice) => invoice.id)],
  );
}

/** Serializes a store's batches, so that each one sees the invoices of the one before. */
export function lockOrderIssuing(db, storeId) {
  const sql = `SELECT pg_advisory_xact_lock(hashtextextended('order_issuing:' || $1, 0))`;
  return executeStatement(db, sql, [storeId]);
}
