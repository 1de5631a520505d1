import { normalizeSearchText } from '@palmtill/domain';
import { executeStatement, queryRows } from '../../db/query.js';

export function listCategories(db, storeId) {
  return queryRows(
    db,
    `SELECT id, name, sort, tone_index FROM categories WHERE store_id = $1 ORDER BY sort`,
    [storeId],
  );
}

/** Returns the number of inserted rows. A category whose `id` is taken is left out. */
export function insertCategories(db, storeId, categories) {
  return executeStatement(
    db,
    `INSERT INTO categories (store_id, id, name, name_key, sort, tone_index)
     SELECT $1, * FROM unnest($2::uuid[], $3::text[], $4::text[], $5::int[], $6::int[])
     ON CONFLICT (id) DO NOTHING`,
    [
      storeId,
      categories.map((category) => category.id),
      categories.map((category) => category.name),
      categories.map((category) => normalizeSearchText(category.name)),
      categories.map((category) => category.sort),
      categories.map((category) => category.toneIndex),
    ],
  );
}

export function updateCategoryName(db, id, name) {
  return executeStatement(db, `UPDATE categories SET name = $2, name_key = $3 WHERE id = $1`, [
    id,
    name,
    normalizeSearchText(name),
  ]);
}

export function updateCategoryOrder(db, storeId, categoryIds) {
  return executeStatement(
    db,
    `UPDATE categories SET sort = ordered.sort
     FROM (
       SELECT id, row_number() OVER (ORDER BY array_position($2::uuid[], id), sort) - 1 AS sort
       FROM categories WHERE store_id = $1
     ) AS ordered
     WHERE categories.id = ordered.id`,
    [storeId, categoryIds],
  );
}

/** Returns `{ active }` for each product of the category. */
export function lockCategoryProducts(db, categoryId) {
  return queryRows(
    db,
    `SELECT active FROM products WHERE category_id = $1 ORDER BY id FOR NO KEY UPDATE`,
    [categoryId],
  );
}

export function moveCategoryProducts(db, { categoryId, targetCategoryId, now }) {
  return executeStatement(
    db,
    `UPDATE products SET category_id = $2, updated_at = $3 WHERE category_id = $1`,
    [categoryId, targetCategoryId, now],
  );
}

export function deleteCategoryRow(db, id) {
  return executeStatement(db, `DELETE FROM categories WHERE id = $1`, [id]);
}
