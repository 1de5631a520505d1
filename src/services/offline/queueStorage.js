import { ApiError } from '../api/ApiError';
import { ignoreError } from './concurrency';

const KEY_PREFIX = 'queue:';
const INVOICE_KEY_PREFIX = `${KEY_PREFIX}invoice:`;
const REFUSAL_KEY_PREFIX = 'refusal:';
const DAMAGED_KEY_PREFIX = 'damaged:';

/** Returns the storage key of a queue record. */
export function getEntryKey({ type, invoiceId }) {
  return `${KEY_PREFIX}${type}:${invoiceId}`;
}

/** Persists the queue. An invoice's record is written once, so its refusal has a key of its own. */
export function createQueueStorage(records) {
  return {
    /** Resolves to the records, oldest first and each with its `refusal`, and the damaged keys. */
    async readQueue() {
      const pairs = await records.readIncludingDamaged(KEY_PREFIX);
      const refusals = new Map(await records.readByPrefix(REFUSAL_KEY_PREFIX));
      const addRefusal = (record) => {
        const refusal = record.invoice && refusals.get(REFUSAL_KEY_PREFIX + record.invoiceId);
        return { ...record, refusal: refusal ? new ApiError(refusal) : null };
      };
      return {
        savedRecords: pairs
          .flatMap(([, record]) => record ?? [])
          .sort((left, right) => left.sequence - right.sequence)
          .map(addRefusal),
        damagedInvoiceKeys: pairs
          .filter(([key, record]) => !record && key.startsWith(INVOICE_KEY_PREFIX))
          .map(([key]) => key),
      };
    },

    async writeInvoice(record) {
      try {
        await records.write(getEntryKey(record), record);
      } catch (error) {
        // On iOS, AsyncStorage keeps a rejected value in memory and persists it with a later write.
        await records.remove(getEntryKey(record)).catch(ignoreError);
        throw error;
      }
    },

    writePrintCount: (record) => records.write(getEntryKey(record), record),

    writeRefusal: (invoiceId, { kind, code, message, status, details }) =>
      records.writeCache(REFUSAL_KEY_PREFIX + invoiceId, { kind, code, message, status, details }),

    async removeEntry({ key, invoiceId, refusal }) {
      if (refusal) await records.remove(REFUSAL_KEY_PREFIX + invoiceId);
      await records.remove(key);
    },

    archiveDamagedRecord: (key) => records.renameKey(key, DAMAGED_KEY_PREFIX + key),
  };
}
