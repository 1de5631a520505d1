import { executeStatement, queryRows } from '../../db/query.js';
import { CATEGORY_NAME_COLUMN, PRODUCT_COLUMNS } from './queries.js';

// Product $2 of store $1, and the products linked with it in the same owner's stores.
const LINKED_PRODUCTS = `
  products AS origin
  JOIN stores AS origin_store ON origin_store.id = origin.store_id
  JOIN stores ON stores.owner_id = origin_store.owner_id
  JOIN products ON products.store_id = stores.id
    AND products.chain_product_id = origin.chain_product_id AND products.active
  WHERE origin.store_id = $1 AND origin.id = $2 AND origin.active`;

/** Locks an active product, and with `includeLinked` its counterparts in the other stores. */
export function lockLinkedProducts(db, { storeId, id, includeLinked }) {
  return queryRows(
    db,
    `SELECT ${PRODUCT_COLUMNS}, products.store_id, stores.name AS store_name
     FROM ${LINKED_PRODUCTS} AND (products.id = $2 OR $3)
     ORDER BY products.id
     FOR NO KEY UPDATE OF products`,
    [storeId, id, includeLinked],
  );
}

export function listChainStock(db, storeId, productId) {
  return queryRows(
    db,
    `SELECT products.store_id, stores.name AS store_name, products.stock, products.track_stock
     FROM ${LINKED_PRODUCTS} AND products.id <> $2
     ORDER BY stores.created_at, stores.name`,
    [storeId, productId],
  );
}

/** Returns `{ sourceId, targetId }` for those of `productIds` that the target store has. */
export function listProductLinks(db, { sourceStoreId, targetStoreId, productIds }) {
  return queryRows(
    db,
    `SELECT source.id AS source_id, target.id AS target_id
     FROM products AS source JOIN products AS target USING (chain_product_id)
     WHERE source.store_id = $1 AND source.id = ANY($3::uuid[])
       AND target.store_id = $2 AND target.active`,
    [sourceStoreId, targetStoreId, productIds],
  );
}

/** Lists the store's active products in category order, then the inactive ones in `productIds`. */
export function listSourceProducts(db, storeId, productIds) {
  return queryRows(
    db,
    `SELECT ${PRODUCT_COLUMNS}, ${CATEGORY_NAME_COLUMN} FROM products
     WHERE store_id = $1 AND (active OR id = ANY($2::uuid[]))
     ORDER BY active DESC, (SELECT sort FROM categories WHERE id = products.category_id), id`,
    [storeId, productIds],
  );
}

/** Replaces each `{ oldId, newId }` chainProductId in the owner's stores that lack the new one. */
export function mergeChainProducts(db, ownerId, merges) {
  return executeStatement(
    db,
    `WITH locked AS (
       SELECT products.id, merges.new_id
       FROM unnest($2::uuid[], $3::uuid[]) AS merges (old_id, new_id)
       JOIN products ON products.chain_product_id = merges.old_id AND products.active
       JOIN stores ON stores.id = products.store_id AND stores.owner_id = $1
       WHERE NOT EXISTS (
         SELECT FROM products AS linked
         WHERE linked.chain_product_id = merges.new_id AND linked.store_id = stores.id
           AND linked.active
       )
       ORDER BY products.id
       FOR NO KEY UPDATE OF products
     )
     UPDATE products SET chain_product_id = locked.new_id FROM locked WHERE products.id = locked.id`,
    [ownerId, merges.map((merge) => merge.oldId), merges.map((merge) => merge.newId)],
    { prepare: false },
  );
}
