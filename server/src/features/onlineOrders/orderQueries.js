import { executeStatement, queryRow, queryRows } from '../../db/query.js';

// Subqueries, not joins: a new import has no statistics, and a join can get a quadratic plan.
const INVOICE_ID = `(
  SELECT invoice_id FROM order_invoices
  WHERE order_invoices.store_id = $1 AND order_invoices.order_key = imported_orders.order_key
)`;

const ENTERED_BUYER = `(
  SELECT jsonb_build_object('buyer', buyer, 'isBuyerConfirmed', true) FROM order_buyers
  WHERE store_id = $1 AND order_buyers.order_key = imported_orders.order_key
    AND replaced_buyer = content->'buyer'
)`;

const IS_SUPERSEDED = `EXISTS (
  SELECT FROM imported_orders AS later_orders
  WHERE later_orders.import_id = ANY (ARRAY(
      SELECT id FROM order_imports
      WHERE store_id = $1 AND sequence > (SELECT sequence FROM order_imports WHERE id = $2)
    ))
    AND later_orders.order_key = imported_orders.order_key
    AND later_orders.content - 'rowNumber' <> imported_orders.content - 'rowNumber'
)`;

const ORDER_JSON = `content || coalesce(${ENTERED_BUYER}, '{}')
  || jsonb_build_object('isSuperseded', ${IS_SUPERSEDED})`;

const INVOICE_JSON = `json_build_object(
  'id', id, 'number', number, 'issuedAt', issued_at, 'total', total, 'status', status,
  'printCount', print_count, 'buyerTaxId', buyer_tax_id, 'carrier', carrier,
  'donationCode', donation_code,
  'includesShipping', (SELECT includes_shipping FROM order_invoices WHERE invoice_id = invoices.id),
  'allowanceTotal', (
    SELECT coalesce(sum(amount), 0) FROM allowances
    WHERE invoice_id = invoices.id AND allowances.status = 'issued'
  )
)`;

/** Returns `{ order, invoice }` for every order of the import, in the file's order. */
export function listOrders(db, storeId, importId) {
  return queryRows(
    db,
    `SELECT ${ORDER_JSON} AS order,
       (SELECT ${INVOICE_JSON} FROM invoices WHERE id = ${INVOICE_ID}) AS invoice
     FROM imported_orders WHERE import_id = $2 ORDER BY row_number`,
    [storeId, importId],
    { prepare: false },
  );
}

/** Returns the first `limit` orders among `orderKeys` that have no invoice, and the count of all. */
export async function listUninvoicedOrders(db, storeId, { importId, orderKeys, limit }) {
  const rows = await queryRows(
    db,
    `SELECT ${ORDER_JSON} AS order, count(*) OVER () AS total_count
     FROM imported_orders
     WHERE import_id = $2 AND order_key = ANY($3) AND ${INVOICE_ID} IS NULL
     ORDER BY row_number LIMIT $4`,
    [storeId, importId, orderKeys, limit],
    { prepare: false },
  );
  return { orders: rows.map((row) => row.order), totalCount: rows[0]?.totalCount ?? 0 };
}

/** Returns the order's `{ fileBuyer, invoiceId }`, or null if the import has no such order. */
export function findOrder(db, storeId, { importId, orderKey }) {
  return queryRow(
    db,
    `SELECT content->'buyer' AS file_buyer, ${INVOICE_ID} AS invoice_id
     FROM imported_orders WHERE import_id = $2 AND order_key = $3`,
    [storeId, importId, orderKey],
  );
}

export function upsertOrderBuyer(db, storeId, { orderKey, replacedBuyer, buyer }) {
  return executeStatement(
    db,
    `INSERT INTO order_buyers (store_id, order_key, replaced_buyer, buyer) VALUES ($1, $2, $3, $4)
     ON CONFLICT (store_id, order_key) DO UPDATE SET replaced_buyer = $3, buyer = $4`,
    [storeId, orderKey, replacedBuyer, buyer],
  );
}

export function insertOrderInvoices(db, storeId, { orders, invoices, includesShipping }) {
  const orderKeys = orders.map((order) => order.orderKey);
  const invoiceIds = invoices.map((invoice) => invoice.id);
  return executeStatement(
    db,
    `INSERT INTO order_invoices (store_id, includes_shipping, order_key, invoice_id)
     SELECT $1, $2, * FROM unnest($3::text[], $4::uuid[])`,
    [storeId, includesShipping, orderKeys, invoiceIds],
  );
}

export function deleteOrderInvoice(db, invoiceId) {
  return executeStatement(db, 'DELETE FROM order_invoices WHERE invoice_id = $1', [invoiceId]);
}

/** Serializes a store's batches, so that each one sees the invoices of the one before. */
export function lockOrderIssuing(db, storeId) {
  const sql = `SELECT pg_advisory_xact_lock(hashtextextended('order_issuing:' || $1, 0))`;
  return executeStatement(db, sql, [storeId]);
}
