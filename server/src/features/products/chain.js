import { randomUUID } from 'node:crypto';
import { ApiError } from '../../errors/ApiError.js';
import { DEFAULT_CATEGORY_NAMES, ensureCategories } from '../categories/service.js';
import { findStore, lockOwner } from '../stores/queries.js';
import { withCatalogTransaction } from './catalogTransaction.js';
import { listProductLinks, listSourceProducts, mergeChainProducts } from './chainQueries.js';
import { matchProducts } from './matchProducts.js';
import { getCodeKey, indexByCode } from './productCodes.js';
import { insertProducts, listActiveProducts } from './queries.js';
import { assertProductCount } from './service.js';

/** A deleted product can outlive its category. */
function fillCategoryName(product) {
  return { ...product, categoryName: product.categoryName ?? DEFAULT_CATEGORY_NAMES['zh-TW'] };
}

/** A copy leaves out a barcode or SKU that another product of the target store has. */
async function insertCopies(db, { storeId, now }, sources, targets) {
  assertProductCount(targets.length + sources.length);
  const categoryNames = sources.map((source) => source.categoryName);
  const categoryIds = await ensureCategories(db, storeId, categoryNames);
  const targetsByCode = indexByCode(targets);
  const getAvailableCode = (source, field) =>
    targetsByCode[field].has(getCodeKey(source, field)) ? null : source[field];
  const copies = sources.map((source) => ({
    ...source,
    id: randomUUID(),
    categoryId: categoryIds.get(source.categoryName),
    barcode: getAvailableCode(source, 'barcode'),
    sku: getAvailableCode(source, 'sku'),
  }));
  await insertProducts(db, { storeId, now }, copies);
}

/** Links the products in `productIds`, or all without it, and copies those that have no match. */
async function linkOrCopyProducts(db, { ownerId, sourceStoreId, targetStoreId, productIds, now }) {
  const catalog = await listSourceProducts(db, sourceStoreId, productIds ?? []);
  const sources = catalog.map(fillCategoryName);
  const targets = await listActiveProducts(db, targetStoreId);
  // Matching the whole catalog keeps a target from being taken from the product it is linked to.
  const { productByInput: targetBySource } = matchProducts(sources, targets);
  const selectedSources = sources.filter(({ id }) => !productIds || productIds.includes(id));

  const merges = selectedSources
    .map((source) => ({
      oldId: targetBySource.get(source)?.chainProductId,
      newId: source.chainProductId,
    }))
    .filter(({ oldId, newId }) => oldId && oldId !== newId);
  await mergeChainProducts(db, ownerId, merges);

  const missingSources = selectedSources.filter((source) => !targetBySource.has(source));
  await insertCopies(db, { storeId: targetStoreId, now }, missingSources, targets);
  return {
    copiedCount: missingSources.length,
    existingCount: selectedSources.length - missingSources.length,
  };
}

/**
 * Returns a map from each of `productIds` to its counterpart in another store of the same owner,
 * which is created with stock 0 if needed. Call it before locking any product.
 */
export async function linkProductsToStore(db, { sourceStoreId, targetStoreId, productIds, now }) {
  const selection = { sourceStoreId, targetStoreId, productIds };
  let links = await listProductLinks(db, selection);
  if (links.length < productIds.length) {
    const { ownerId } = await findStore(db, targetStoreId);
    await lockOwner(db, ownerId);
    await linkOrCopyProducts(db, { ...selection, ownerId, now });
    links = await listProductLinks(db, selection);
  }
  return new Map(links.map(({ sourceId, targetId }) => [sourceId, targetId]));
}

/** Gives the target store the products it lacks. Those it has keep their prices and stock. */
export function copyCatalog({ pool, clock }, actor, { targetStoreId }) {
  return withCatalogTransaction(pool, actor, async (db) => {
    const targetStore = await findStore(db, targetStoreId);
    if (targetStore?.ownerId !== actor.userId || targetStoreId === actor.storeId) {
      throw new ApiError('COPY_TARGET_INVALID');
    }
    const stores = { ownerId: actor.userId, sourceStoreId: actor.storeId, targetStoreId };
    return linkOrCopyProducts(db, { ...stores, now: clock.now() });
  });
}
