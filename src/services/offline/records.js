import { ApiError } from '../api/ApiError';

const FORMAT_VERSION = 1;
const CACHE_KEY_PREFIX = 'cache:';
const STORE_DATA_KEY_PATTERN = /^(?:cache|store):([^:]+):/;

/** Serializes `data` together with the format version. */
export function serializeRecord(data) {
  return JSON.stringify({ version: FORMAT_VERSION, data });
}

/** Returns null for a missing or damaged record, and for one in another format version. */
export function parseRecord(text) {
  try {
    const { version, data } = JSON.parse(text);
    return version === FORMAT_VERSION ? data : null;
  } catch {
    return null;
  }
}

/** Returns the storage key of data that the server can supply again. */
export function getCacheKey(storeId, name) {
  return `${CACHE_KEY_PREFIX}${storeId}:${name}`;
}

/** Wraps AsyncStorage with versioned JSON records. */
export function createRecords(storage) {
  async function removeMatching(isMatch) {
    const keys = (await storage.getAllKeys()).filter(isMatch);
    if (keys.length > 0) await storage.multiRemove(keys);
  }

  async function writeAfterEviction(key, text) {
    try {
      await removeMatching((storedKey) => storedKey.startsWith(CACHE_KEY_PREFIX));
      await storage.setItem(key, text);
    } catch (error) {
      const message = `Writing key "${key}" failed: ${error.message}`;
      throw new ApiError({ kind: 'storage', code: 'STORAGE_FULL', message });
    }
  }

  return {
    read: async (key) => parseRecord(await storage.getItem(key)),

    /** Resolves to `[key, data]` for every readable record whose key starts with `prefix`. */
    async readByPrefix(prefix) {
      const keys = (await storage.getAllKeys()).filter((key) => key.startsWith(prefix));
      const pairs = keys.length > 0 ? await storage.multiGet(keys) : [];
      return pairs.map(([key, text]) => [key, parseRecord(text)]).filter(([, data]) => data);
    },

    /** Writes data that exists only on this phone. Evicts every cache if storage is full. */
    async write(key, data) {
      const text = serializeRecord(data);
      await storage.setItem(key, text).catch(() => writeAfterEviction(key, text));
    },

    writeCache: (key, data) => storage.setItem(key, serializeRecord(data)),
    remove: (key) => storage.removeItem(key),
    removeByPrefix: (prefix) => removeMatching((key) => key.startsWith(prefix)),

    /** Erases the data of every store outside `keptStoreIds`, except blocks and queue entries. */
    eraseStoreData: (keptStoreIds) =>
      removeMatching((key) => {
        const storeId = STORE_DATA_KEY_PATTERN.exec(key)?.[1];
        return storeId !== undefined && !keptStoreIds.includes(storeId);
      }),
  };
}
