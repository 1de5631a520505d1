import { randomUUID } from 'node:crypto';
import { categoryInputSchema, MAX_CATEGORY_COUNT, normalizeSearchText } from '@palmtill/domain';
import { ApiError } from '../../errors/ApiError.js';
import { parseInput } from '../../http/parseInput.js';
import { withCatalogTransaction } from '../products/catalogTransaction.js';
import {
  deleteCategoryRow,
  insertCategories,
  listCategories,
  lockCategoryProducts,
  moveCategoryProducts,
  updateCategoryName,
  updateCategoryOrder,
} from './queries.js';

/** The category of a product that arrives without one, by language. */
export const DEFAULT_CATEGORY_NAMES = { en: 'Uncategorized', 'zh-TW': '未分類' };

function assertNameAvailable(categories, { id, name }) {
  const nameKey = normalizeSearchText(name);
  if (categories.some((other) => other.id !== id && normalizeSearchText(other.name) === nameKey)) {
    throw new ApiError('CATEGORY_NAME_IN_USE', { field: 'name' });
  }
}

export function assertCategoryCount(categoryCount) {
  if (categoryCount > MAX_CATEGORY_COUNT) throw new ApiError('CATEGORY_LIMIT_REACHED');
}

/** Inserts `inputs`, each `{ id, name }`, after the store's `categories`. */
async function appendCategories(db, storeId, categories, inputs) {
  assertCategoryCount(categories.length + inputs.length);
  const nextSort = Math.max(-1, ...categories.map((category) => category.sort)) + 1;
  const nextToneIndex = Math.max(-1, ...categories.map((category) => category.toneIndex)) + 1;
  const newCategories = inputs.map((input, index) => ({
    ...input,
    sort: nextSort + index,
    toneIndex: nextToneIndex + index,
  }));
  const rowCount = await insertCategories(db, storeId, newCategories);
  if (rowCount < inputs.length) throw new ApiError('ID_CONFLICT');
  return newCategories;
}

/** Returns those of `names` that no category has, each in its first spelling. */
export function findNewCategoryNames(categories, names) {
  const nameKeys = new Set(categories.map((category) => normalizeSearchText(category.name)));
  const newNames = [];
  for (const name of new Set(names)) {
    const nameKey = normalizeSearchText(name);
    if (!nameKeys.has(nameKey)) newNames.push(name);
    nameKeys.add(nameKey);
  }
  return newNames;
}

/** Creates the categories that are missing, and returns a map from each of `names` to its id. */
export async function ensureCategories(db, storeId, names) {
  const categories = await listCategories(db, storeId);
  const inputs = findNewCategoryNames(categories, names).map((name) => ({
    id: randomUUID(),
    name,
  }));
  const newCategories = await appendCategories(db, storeId, categories, inputs);
  const idByNameKey = new Map(
    [...categories, ...newCategories].map(({ id, name }) => [normalizeSearchText(name), id]),
  );
  return new Map(
    [...new Set(names)].map((name) => [name, idByNameKey.get(normalizeSearchText(name))]),
  );
}

export function createCategory({ pool }, actor, input) {
  const { id } = input;
  const { name } = parseInput(categoryInputSchema, input);
  return withCatalogTransaction(pool, actor, async (db) => {
    const categories = await listCategories(db, actor.storeId);
    const storedCategory = categories.find((other) => other.id === id && other.name === name);
    if (storedCategory) return storedCategory;
    assertNameAvailable(categories, { id, name });
    const [category] = await appendCategories(db, actor.storeId, categories, [{ id, name }]);
    return category;
  });
}

export function renameCategory({ pool }, actor, input) {
  const { id } = input;
  const { name } = parseInput(categoryInputSchema, input);
  return withCatalogTransaction(pool, actor, async (db) => {
    const categories = await listCategories(db, actor.storeId);
    const category = categories.find((other) => other.id === id);
    if (!category) throw new ApiError('CATEGORY_NOT_FOUND');
    assertNameAvailable(categories, { id, name });
    await updateCategoryName(db, id, name);
    return { ...category, name };
  });
}

export function reorderCategories({ pool }, actor, { categoryIds }) {
  return withCatalogTransaction(pool, actor, async (db) => {
    await updateCategoryOrder(db, actor.storeId, categoryIds);
    return listCategories(db, actor.storeId);
  });
}

/** Deletes a category. Its products, if it has any, move to `targetCategoryId`. */
export function deleteCategory({ pool, clock }, actor, { id, targetCategoryId }) {
  return withCatalogTransaction(pool, actor, async (db) => {
    const categoryIds = (await listCategories(db, actor.storeId)).map((category) => category.id);
    if (!categoryIds.includes(id)) return;

    const products = await lockCategoryProducts(db, id);
    if (products.some((product) => product.active)) {
      if (!targetCategoryId || targetCategoryId === id) throw new ApiError('CATEGORY_NOT_EMPTY');
      if (!categoryIds.includes(targetCategoryId)) throw new ApiError('CATEGORY_NOT_FOUND');
      await moveCategoryProducts(db, { categoryId: id, targetCategoryId, now: clock.now() });
    }
    await deleteCategoryRow(db, id);
  });
}
