import { executeStatement, queryRows } from '../../db/query.js';

export function listMatchableProducts(db, storeId) {
  const sql =
    'SELECT id, name, sku, barcode, tax_exempt FROM products WHERE store_id = $1 AND active';
  return queryRows(db, sql, [storeId]);
}

export function listItemLinks(db, storeId) {
  const sql = 'SELECT item_key, product_id FROM order_item_links WHERE store_id = $1';
  return queryRows(db, sql, [storeId]);
}

/** Returns false if `productId` is not an active product of the store. */
export async function upsertItemLink(db, storeId, { itemKey, productId }) {
  const rowCount = await executeStatement(
    db,
    `INSERT INTO order_item_links (store_id, item_key, product_id)
     SELECT store_id, $2, id FROM products WHERE id = $3 AND store_id = $1 AND active
     ON CONFLICT (store_id, item_key) DO UPDATE SET product_id = excluded.product_id`,
    [storeId, itemKey, productId],
  );
  return rowCount > 0;
}

export function deleteItemLink(db, storeId, itemKey) {
  const sql = 'DELETE FROM order_item_links WHERE store_id = $1 AND item_key = $2';
  return executeStatement(db, sql, [storeId, itemKey]);
}
