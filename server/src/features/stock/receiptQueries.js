import { toColumns } from '../../db/columns.js';
import { executeStatement, queryRows } from '../../db/query.js';

const RECEIPT_KEYS = ['productId', 'qty', 'unitCost', 'previousStock', 'previousCost', 'countedAt'];

export function insertReceipts(db, purchaseId, receipts) {
  return executeStatement(
    db,
    `INSERT INTO stock_receipts
       (purchase_id, product_id, qty, unit_cost, previous_stock, previous_cost, counted_at)
     SELECT $1, * FROM unnest(
       $2::uuid[], $3::integer[], $4::integer[], $5::bigint[], $6::integer[], $7::timestamptz[]
     )`,
    [purchaseId, ...toColumns(receipts, RECEIPT_KEYS)],
  );
}

/** Deletes a purchase's receipts. Returns each with its product's `currentCost` and later receipts. */
export function deletePurchaseReceipts(db, purchase) {
  return queryRows(
    db,
    `DELETE FROM stock_receipts AS removed WHERE purchase_id = $1
     RETURNING product_id, qty, unit_cost, previous_stock, previous_cost,
       (SELECT cost FROM products WHERE id = removed.product_id) AS current_cost,
       ARRAY(
         SELECT json_build_object(
           'id', id, 'qty', qty, 'unitCost', unit_cost,
           'previousStock', previous_stock, 'previousCost', previous_cost,
           'isRecounted', coalesce(counted_at > $2, false)
         )
         FROM stock_receipts WHERE product_id = removed.product_id AND id > removed.id
         ORDER BY id
       ) AS later_receipts`,
    [purchase.id, purchase.receivedAt],
  );
}

export function updateReceiptInputs(db, receipts) {
  return executeStatement(
    db,
    `UPDATE stock_receipts SET previous_stock = inputs.stock, previous_cost = inputs.cost
     FROM unnest($1::bigint[], $2::bigint[], $3::integer[]) AS inputs (id, stock, cost)
     WHERE stock_receipts.id = inputs.id`,
    toColumns(receipts, ['id', 'previousStock', 'previousCost']),
  );
}

export function updateProductCosts(db, costs, now) {
  return executeStatement(
    db,
    `UPDATE products SET cost = costs.cost, updated_at = $1
     FROM unnest($2::uuid[], $3::integer[]) AS costs (product_id, cost)
     WHERE products.id = costs.product_id AND products.cost IS DISTINCT FROM costs.cost`,
    [now, ...toColumns(costs, ['productId', 'cost'])],
  );
}
