import { randomUUID } from 'node:crypto';
import { ensureCategories } from '../categories/service.js';
import { CODE_FIELDS } from '../products/productCodes.js';
import { clearCodeKeys, insertProducts, updateProducts } from '../products/queries.js';
import { applyStockMoves } from '../stock/ledger.js';
import { changesField } from './rowConflicts.js';

function assignIds(result, categoryIds) {
  const id = result.id ?? randomUUID();
  return { chainProductId: id, ...result, id, categoryId: categoryIds.get(result.categoryName) };
}

function buildStockMove({ product, result }, userId) {
  return {
    productId: result.id,
    delta: (result.stock ?? 0) - (product?.stock ?? 0),
    reason: product ? 'import' : 'opening',
    userId,
  };
}

/** Writes the new and changed rows of `planImport`. The store's products must be locked. */
export async function saveImport(db, { storeId, userId, now }, plannedRows) {
  const writtenRows = plannedRows.filter((row) => row.result);
  const categoryNames = writtenRows.map((row) => row.result.categoryName);
  const categoryIds = await ensureCategories(db, storeId, categoryNames);
  const rows = writtenRows.map((row) => ({ ...row, result: assignIds(row.result, categoryIds) }));
  const listResults = (status) =>
    rows.filter((row) => row.status === status).map((row) => row.result);

  const recodedIds = rows
    .filter((row) => CODE_FIELDS.some((field) => changesField(row, field)))
    .map((row) => row.product.id);
  await clearCodeKeys(db, recodedIds);
  await updateProducts(db, listResults('changed'), now);
  await insertProducts(db, { storeId, now }, listResults('new'));
  const moves = rows.map((row) => buildStockMove(row, userId));
  await applyStockMoves(db, { storeId, now }, moves);
}
