import { createMutex } from '../services/offline/concurrency';

const KEY_PATTERN = /^store:([^:]+):checkout$/;

const getKey = (storeId) => `store:${storeId}:checkout`;

/**
 * Persists one checkout record per store. The cart and the held carts share a key, so that holding
 * or resuming a sale is a single write.
 */
export function createCartStorage(records) {
  const savedRecords = new Map();
  const runExclusive = createMutex();

  /** Returns the records by store ID. */
  async function loadRecords() {
    for (const [key, record] of await records.readByPrefix('store:')) {
      const storeId = KEY_PATTERN.exec(key)?.[1];
      if (storeId) {
        savedRecords.set(storeId, record);
      }
    }
    return Object.fromEntries(savedRecords);
  }

  async function writeRecord(storeId, record) {
    if (record === savedRecords.get(storeId)) {
      return;
    }
    await (record ? records.write(getKey(storeId), record) : records.remove(getKey(storeId)));
    savedRecords.set(storeId, record);
  }

  /** Writes `getRecord()` after all earlier writes, unless it is saved already. Undefined deletes. */
  function saveRecord(storeId, getRecord) {
    return runExclusive(() => writeRecord(storeId, getRecord()));
  }

  return { loadRecords, saveRecord };
}
