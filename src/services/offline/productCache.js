import { ignoreError } from './concurrency';
import { getCacheKey } from './records';

// The last two hex digits of a UUID give 256 buckets: about 30 KB each at 20,000 products.
const BUCKET_NAME_LENGTH = 2;

function getBucketName(productId) {
  return productId.slice(-BUCKET_NAME_LENGTH);
}

/**
 * Creates the saved copy of one store's catalog. Products are split into buckets, because Android
 * cannot read a value over 2 MB, and so that a sync rewrites only the buckets that changed.
 */
export function createProductCache(records, storeId) {
  const keyPrefix = getCacheKey(storeId, 'catalog:');
  const headerKey = `${keyPrefix}header`;
  const bucketKeyPrefix = `${keyPrefix}bucket:`;
  let isWritable = true;

  const removeAll = () => records.removeByPrefix(keyPrefix).catch(ignoreError);

  async function readCatalog() {
    const header = await records.read(headerKey);
    const products = (await records.readByPrefix(bucketKeyPrefix)).flatMap(([, bucket]) => bucket);
    return header?.productCount === products.length ? { ...header, products } : null;
  }

  async function writeCatalog({ cursor, categories, productsById }, changedIds) {
    const wasEvicted = (await records.read(headerKey)) === null;
    const dirtyIds = wasEvicted ? [...changedIds, ...productsById.keys()] : changedIds;
    const buckets = new Map(dirtyIds.map((id) => [getBucketName(id), []]));
    productsById.forEach((product, id) => buckets.get(getBucketName(id))?.push(product));
    // The header goes last: after a crash, its older cursor fetches the same changes again.
    const writes = [
      ...[...buckets].map(([name, products]) => [bucketKeyPrefix + name, products]),
      [headerKey, { cursor, categories, productCount: productsById.size }],
    ];
    for (const [key, data] of writes) {
      if (isWritable) await records.writeCache(key, data);
    }
  }

  return {
    /** Resolves to `{ cursor, categories, products }`, or to null without a complete copy. */
    async loadCatalog() {
      const catalog = await readCatalog().catch(() => null);
      if (!catalog) await removeAll();
      return catalog;
    },

    /** Gives the cache up if storage is full, which leaves the space to carts and invoices. */
    async saveCatalog(catalog, changedIds) {
      if (!isWritable) return;
      try {
        await writeCatalog(catalog, changedIds);
      } catch {
        isWritable = false;
        await removeAll();
      }
    },

    stopWriting() {
      isWritable = false;
    },
  };
}
