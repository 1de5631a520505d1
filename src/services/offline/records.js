import { ApiError } from '../api/ApiError';
import { parseRecord, serializeRecord } from './recordFormat';

const CACHE_KEY_PREFIX = 'cache:';
const STORE_DATA_KEY_PATTERN = /^(?:cache|store):([^:]+):/;

/** Returns the storage key of data that the server can supply again. */
export function getCacheKey(storeId, name) {
  return `${CACHE_KEY_PREFIX}${storeId}:${name}`;
}

/** Wraps AsyncStorage with versioned JSON records. */
export function createRecords(storage) {
  let isClosed = false;

  function writeText(key, text) {
    return isClosed ? new Promise(() => {}) : storage.setItem(key, text);
  }

  async function readIncludingDamaged(prefix) {
    const keys = (await storage.getAllKeys()).filter((key) => key.startsWith(prefix));
    const pairs = keys.length > 0 ? await storage.multiGet(keys) : [];
    return pairs.map(([key, text]) => [key, parseRecord(key, text)]);
  }

  async function removeMatching(isMatch) {
    const keys = (await storage.getAllKeys()).filter(isMatch);
    if (keys.length > 0) await storage.multiRemove(keys);
  }

  async function writeAfterEviction(key, text) {
    try {
      await removeMatching((storedKey) => storedKey.startsWith(CACHE_KEY_PREFIX));
      await writeText(key, text);
    } catch (error) {
      const message = `Writing key "${key}" failed: ${error.message}`;
      throw new ApiError({ kind: 'storage', code: 'STORAGE_FULL', message });
    }
  }

  return {
    read: async (key) => parseRecord(key, await storage.getItem(key)),

    /** Resolves to `[key, data]` for every readable record whose key starts with `prefix`. */
    readByPrefix: async (prefix) => (await readIncludingDamaged(prefix)).filter(([, data]) => data),

    /** Like `readByPrefix`, plus `[key, null]` for each damaged record. */
    readIncludingDamaged,

    /** Writes data that exists only on this phone. Evicts every cache if storage is full. */
    async write(key, data) {
      const text = serializeRecord(data);
      await writeText(key, text).catch(() => writeAfterEviction(key, text));
    },

    /** Writes data that the server can supply again. Evicts nothing. */
    writeCache: (key, data) => writeText(key, serializeRecord(data)),
    remove: (key) => storage.removeItem(key),
    removeByPrefix: (prefix) => removeMatching((key) => key.startsWith(prefix)),

    async renameKey(key, newKey) {
      await writeText(newKey, await storage.getItem(key));
      await storage.removeItem(key);
    },

    /** Erases the data of every store outside `keptStoreIds`, except blocks and queue entries. */
    eraseStoreData: (keptStoreIds) =>
      removeMatching((key) => {
        const storeId = STORE_DATA_KEY_PATTERN.exec(key)?.[1];
        return storeId !== undefined && !keptStoreIds.includes(storeId);
      }),

    /**
     * Later writes neither happen nor settle, as after a crash. Android can remount the app in the
     * same process, and a late response must not overwrite what the next runtime has saved.
     */
    close() {
      isClosed = true;
    },
  };
}
