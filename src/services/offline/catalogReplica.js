import { replaceEqualDeep } from '@tanstack/react-query';
import { createProductCache } from './productCache';

async function fetchPages(api, cursor) {
  const pages = [await api.products.listChanges(cursor)];
  while (pages.at(-1).hasMore) pages.push(await api.products.listChanges(pages.at(-1).cursor));
  return pages;
}

/** Creates this phone's copy of one store's categories and products, as the server last sent them. */
export function createCatalogReplica({ records, api, storeId }) {
  const cache = createProductCache(records, storeId);
  const productsById = new Map();
  let categories = [];
  let cursor;

  function applyPage({ reset, products, deletedProductIds }) {
    const removedIds = (reset ? [...productsById.keys()] : deletedProductIds).filter((id) =>
      productsById.delete(id),
    );
    for (const product of products) productsById.set(product.id, product);
    return [...removedIds, ...products.map((product) => product.id)];
  }

  return {
    storeId,
    productsById,
    getCategories: () => categories,
    close: cache.stopWriting,

    /** Resolves to whether a saved copy exists. */
    async loadSavedCopy() {
      const saved = await cache.loadCatalog();
      if (!saved) return false;
      ({ categories, cursor } = saved);
      for (const product of saved.products) productsById.set(product.id, product);
      return true;
    },

    /** Applies all changes since the last call at once, calls `onApplied(changedIds)`, and saves. */
    async fetchChanges(onApplied) {
      const pages = await fetchPages(api, cursor);
      const changedIds = pages.flatMap(applyPage);
      const previousCategories = categories;
      categories = replaceEqualDeep(categories, pages.at(-1).categories);
      cursor = pages.at(-1).cursor;
      onApplied(changedIds);
      if (pages[0].reset || changedIds.length > 0 || categories !== previousCategories) {
        await cache.saveCatalog({ cursor, categories, productsById }, changedIds);
      }
    },
  };
}
