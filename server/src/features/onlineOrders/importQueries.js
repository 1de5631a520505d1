import { executeStatement, queryRow, queryRows } from '../../db/query.js';

/** Inserts the import with its `orders`. Returns false if its id is already in use. */
export async function insertImport(
  db,
  { id, storeId, fileName, ignoredHeaders, createdAt },
  orders,
) {
  const insertedOrderCount = await executeStatement(
    db,
    `WITH inserted AS (
       INSERT INTO order_imports (id, store_id, file_name, ignored_headers, created_at)
       VALUES ($1, $2, $3, $4, $5) ON CONFLICT DO NOTHING RETURNING id
     )
     INSERT INTO imported_orders (import_id, order_key, row_number, content)
     SELECT inserted.id, content->>'orderKey', (content->>'rowNumber')::integer, content
     FROM inserted, jsonb_array_elements($6) AS content`,
    [id, storeId, fileName, ignoredHeaders, createdAt, JSON.stringify(orders)],
  );
  return insertedOrderCount > 0;
}

export function deleteOldImports(db, storeId, keptCount) {
  return executeStatement(
    db,
    `DELETE FROM order_imports WHERE id IN (
       SELECT id FROM order_imports WHERE store_id = $1 ORDER BY sequence DESC OFFSET $2
     )`,
    [storeId, keptCount],
  );
}

export function findImport(db, storeId, importId) {
  return queryRow(
    db,
    `SELECT id, file_name, ignored_headers, created_at
     FROM order_imports WHERE id = $2 AND store_id = $1`,
    [storeId, importId],
  );
}

export function listImports(db, storeId) {
  return queryRows(
    db,
    `SELECT id, file_name, created_at, count(*) AS order_count, count(invoice_id) AS invoiced_count
     FROM order_imports
     JOIN imported_orders ON import_id = id
     LEFT JOIN order_invoices USING (store_id, order_key)
     WHERE store_id = $1
     GROUP BY id ORDER BY sequence DESC`,
    [storeId],
    { prepare: false },
  );
}
