import { getRetryDelayMs } from '@palmtill/domain';
import { createStore } from 'zustand/vanilla';
import { createMutex, ignoreError } from './concurrency';
import { createQueueStorage, getEntryKey } from './queueStorage';

const MAX_SYNCED_INVOICE_COUNT = 500;

// `error` is the last attempt's failure. `refusal` outlasts later failures to reach the server.
const UNATTEMPTED = { failureCount: 0, retryAtMs: 0, error: null, refusal: null };

function createEntry(record) {
  return { ...UNATTEMPTED, ...record, key: getEntryKey(record) };
}

/** Returns the store's entries that hold an invoice, oldest first. */
export function selectInvoiceEntries({ entries }, storeId) {
  return entries.filter((entry) => entry.type === 'invoice' && entry.storeId === storeId);
}

/** Returns the larger of the invoice's print count and the one recorded on this phone. */
export function selectPrintCount({ printCounts }, invoice) {
  return Math.max(invoice.printCount ?? 0, printCounts[invoice.id] ?? 0);
}

/**
 * Creates the store of everything that waits to be sent: one entry, and one storage key, per issued
 * invoice and per print count. `syncedInvoices` covers the time between a sync and the next fetch.
 */
export function createInvoiceQueue({ records, clock }) {
  const state = createStore(() => ({
    entries: [],
    printCounts: {},
    syncedInvoices: [],
    damagedInvoiceKeys: [],
  }));
  const storage = createQueueStorage(records);
  // Keeps the removal of a sent print count from deleting a higher count under the same key.
  const runExclusive = createMutex();

  function createRecord(fields) {
    return { ...fields, sequence: (state.getState().entries.at(-1)?.sequence ?? 0) + 1 };
  }

  function getOtherEntries(key) {
    return state.getState().entries.filter((entry) => entry.key !== key);
  }

  return {
    ...state,

    async loadEntries() {
      const { savedRecords, damagedInvoiceKeys } = await storage.readQueue();
      const entries = savedRecords.map(createEntry);
      const printCounts = entries
        .filter((entry) => entry.type === 'printCount')
        .map((entry) => [entry.invoiceId, entry.printCount]);
      state.setState({ entries, printCounts: Object.fromEntries(printCounts), damagedInvoiceKeys });
    },

    /** Commits a sale. The invoice exists once this resolves, and does not if it rejects. */
    async addInvoice(invoice) {
      const { id: invoiceId, storeId, userId } = invoice;
      const record = createRecord({ type: 'invoice', invoiceId, storeId, userId, invoice });
      await storage.writeInvoice(record);
      state.setState(({ entries }) => ({ entries: [...entries, createEntry(record)] }));
    },

    /** Queues `{ invoiceId, storeId, userId, printCount }`, also if storage is full. */
    addPrintCount(fields) {
      const record = createRecord({ type: 'printCount', ...fields });
      const entry = createEntry(record);
      state.setState(({ printCounts }) => ({
        entries: [...getOtherEntries(entry.key), entry],
        printCounts: { ...printCounts, [entry.invoiceId]: entry.printCount },
      }));
      return runExclusive(() => storage.writePrintCount(record)).catch(ignoreError);
    },

    async removeInvoice(entry, storedInvoice) {
      await storage.removeEntry(entry);
      // Date.now() is the clock of react-query's dataUpdatedAt, which this time is compared with.
      const synced = { invoice: storedInvoice, syncedAtMs: Date.now() };
      state.setState(({ syncedInvoices }) => ({
        entries: getOtherEntries(entry.key),
        syncedInvoices: [...syncedInvoices, synced].slice(-MAX_SYNCED_INVOICE_COUNT),
      }));
    },

    async removePrintCount({ key, invoiceId, printCount }) {
      if (state.getState().printCounts[invoiceId] > printCount) return;
      state.setState({ entries: getOtherEntries(key) });
      await runExclusive(() => storage.removeEntry({ key })).catch(ignoreError);
    },

    /** Records `error` on the entries and starts their next backoff interval. */
    recordFailure(failedEntries, error) {
      const failedKeys = new Set(failedEntries.map((entry) => entry.key));
      const nowMs = clock.now().getTime();
      const entries = state.getState().entries.map((entry) => {
        if (!failedKeys.has(entry.key)) return entry;
        const failureCount = entry.failureCount + 1;
        return { ...entry, error, failureCount, retryAtMs: nowMs + getRetryDelayMs(failureCount) };
      });
      state.setState({ entries });
    },

    /** Marks an invoice as failed until the server stores it. */
    async recordRefusal({ key, invoiceId }, refusal) {
      state.setState(({ entries }) => ({
        entries: entries.map((entry) => (entry.key === key ? { ...entry, refusal } : entry)),
      }));
      await storage.writeRefusal(invoiceId, refusal).catch(ignoreError);
    },

    /** Stops reporting the invoice records that cannot be parsed. Their text stays in storage. */
    async acknowledgeDamagedInvoices() {
      const { damagedInvoiceKeys } = state.getState();
      state.setState({ damagedInvoiceKeys: [] });
      await Promise.allSettled(damagedInvoiceKeys.map(storage.archiveDamagedRecord));
    },

    clearSyncedInvoices: () => state.setState({ syncedInvoices: [] }),
  };
}
