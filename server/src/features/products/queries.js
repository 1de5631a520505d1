import { executeStatement, queryRow, queryRows } from '../../db/query.js';
import { getCodeKey } from './productCodes.js';

export const PRODUCT_COLUMNS = `
  products.id, products.category_id, products.chain_product_id, products.name, products.barcode,
  products.sku, products.price, products.cost, products.stock, products.track_stock,
  products.tax_exempt, products.photo_id, products.active, products.updated_at`;

export const CATEGORY_NAME_COLUMN = `
  (SELECT name FROM categories WHERE id = products.category_id) AS category_name`;

const ACTIVE_PRODUCTS_SQL = `
  SELECT ${PRODUCT_COLUMNS}, ${CATEGORY_NAME_COLUMN}
  FROM products WHERE store_id = $1 AND active`;

const WRITTEN_COLUMNS = `
  id, category_id, chain_product_id, name, barcode, barcode_key, sku, sku_key, price, cost,
  track_stock, tax_exempt, photo_id`;

const WRITTEN_ROWS = `
  unnest(
    $1::uuid[], $2::uuid[], $3::uuid[], $4::text[], $5::text[], $6::text[], $7::text[], $8::text[],
    $9::int[], $10::int[], $11::boolean[], $12::boolean[], $13::uuid[]
  ) AS input (${WRITTEN_COLUMNS})`;

function toColumnArrays(products) {
  return [
    products.map((product) => product.id),
    products.map((product) => product.categoryId),
    products.map((product) => product.chainProductId),
    products.map((product) => product.name),
    products.map((product) => product.barcode),
    products.map((product) => getCodeKey(product, 'barcode')),
    products.map((product) => product.sku),
    products.map((product) => getCodeKey(product, 'sku')),
    products.map((product) => product.price),
    products.map((product) => product.cost),
    products.map((product) => product.trackStock),
    products.map((product) => product.taxExempt),
    products.map((product) => product.photoId),
  ];
}

/** Lists the store's active products by name, each with its `categoryName`. */
export function listActiveProducts(db, storeId) {
  return queryRows(db, `${ACTIVE_PRODUCTS_SQL} ORDER BY name, id`, [storeId]);
}

export function lockActiveProducts(db, storeId) {
  return queryRows(db, `${ACTIVE_PRODUCTS_SQL} ORDER BY id FOR NO KEY UPDATE`, [storeId]);
}

export async function countActiveProducts(db, storeId) {
  const sql = `SELECT count(*) FROM products WHERE store_id = $1 AND active`;
  return (await queryRow(db, sql, [storeId])).count;
}

export function findProduct(db, storeId, id) {
  const sql = `SELECT ${PRODUCT_COLUMNS} FROM products WHERE store_id = $1 AND id = $2`;
  return queryRow(db, sql, [storeId, id]);
}

export async function getOpeningStock(db, productId) {
  const sql = `SELECT delta FROM stock_moves WHERE product_id = $1 AND reason = 'opening'`;
  return (await queryRow(db, sql, [productId]))?.delta ?? 0;
}

/** Returns `{ name, field }` of another active product with this product's barcode or SKU. */
export function findCodeConflict(db, storeId, product) {
  return queryRow(
    db,
    `SELECT name, CASE WHEN barcode_key = $3 THEN 'barcode' ELSE 'sku' END AS field
     FROM products
     WHERE store_id = $1 AND id <> $2 AND active AND (barcode_key = $3 OR sku_key = $4)
     LIMIT 1`,
    [storeId, product.id, getCodeKey(product, 'barcode'), getCodeKey(product, 'sku')],
  );
}

/** Inserts products with stock 0, except those whose `id` is taken. Returns the row count. */
export function insertProducts(db, { storeId, now }, products) {
  return executeStatement(
    db,
    `INSERT INTO products (${WRITTEN_COLUMNS}, store_id, updated_at)
     SELECT input.*, $14, $15 FROM ${WRITTEN_ROWS}
     ON CONFLICT (id) DO NOTHING`,
    [...toColumnArrays(products), storeId, now],
  );
}

/** Writes every editable field, so the products must have been read under a row lock. */
export function updateProducts(db, products, now) {
  return executeStatement(
    db,
    `UPDATE products
     SET category_id = input.category_id, name = input.name, barcode = input.barcode,
         barcode_key = input.barcode_key, sku = input.sku, sku_key = input.sku_key,
         price = input.price, cost = input.cost, track_stock = input.track_stock,
         tax_exempt = input.tax_exempt, photo_id = input.photo_id, updated_at = $14
     FROM ${WRITTEN_ROWS}
     WHERE products.id = input.id`,
    [...toColumnArrays(products), now],
    { prepare: false },
  );
}

/** Unique indexes are checked row by row, so products can only swap codes after this. */
export function clearCodeKeys(db, productIds) {
  const sql = `UPDATE products SET barcode_key = NULL, sku_key = NULL WHERE id = ANY($1::uuid[])`;
  return executeStatement(db, sql, [productIds]);
}

/** Returns false if the store has no such product. */
export async function deactivateProduct(db, { storeId, id, now }) {
  const sql = `UPDATE products SET active = false, updated_at = $3, photo_id = NULL
               WHERE store_id = $1 AND id = $2`;
  return (await executeStatement(db, sql, [storeId, id, now])) === 1;
}
