const FORMAT_VERSION = 1;
const KEY_PATTERN = /^store:([^:]+):checkout$/;

const getKey = (storeId) => `store:${storeId}:checkout`;

/**
 * Persists one checkout record per store. The cart and the held carts share a key, so that holding
 * or resuming a sale is a single write.
 */
export function createCartStorage(storage) {
  const savedRecords = new Map();
  let lastWrite = Promise.resolve();

  /** Returns the records by store ID. */
  async function loadRecords() {
    const keys = (await storage.getAllKeys()).filter((key) => KEY_PATTERN.test(key));
    for (const key of keys) {
      const { version, record } = JSON.parse(await storage.getItem(key));
      if (version === FORMAT_VERSION) {
        savedRecords.set(KEY_PATTERN.exec(key)[1], record);
      }
    }
    return Object.fromEntries(savedRecords);
  }

  async function writeRecord(storeId, record) {
    if (record === savedRecords.get(storeId)) {
      return;
    }
    await (record
      ? storage.setItem(getKey(storeId), JSON.stringify({ version: FORMAT_VERSION, record }))
      : storage.removeItem(getKey(storeId)));
    savedRecords.set(storeId, record);
  }

  /** Writes `getRecord()` after all earlier writes, unless it is saved already. Undefined deletes. */
  function saveRecord(storeId, getRecord) {
    const writeLatestRecord = () => writeRecord(storeId, getRecord());
    lastWrite = lastWrite.then(writeLatestRecord, writeLatestRecord);
    return lastWrite;
  }

  return { loadRecords, saveRecord };
}
