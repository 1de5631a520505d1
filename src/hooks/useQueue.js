import { sumBy } from '@palmtill/domain';
import { useMemo } from 'react';
import { useStore } from 'zustand';
import { useServices } from '../context/ServicesContext';
import { selectInvoiceEntries, selectPrintCount } from '../services/offline/invoiceQueue';
import {
  describeEntry,
  findLocalInvoice,
  listLocalInvoices,
} from '../services/offline/localInvoices';
import { useActiveStoreId } from './useActiveStore';
import { useSession } from './useSession';

function applyPrintCount(queueState, invoice) {
  return { ...invoice, printCount: selectPrintCount(queueState, invoice) };
}

/** Returns the active store's unsent invoices as `{ invoice, status, error }`, oldest first. */
export function useQueueEntries() {
  const entries = useStore(useServices().queue, (state) => state.entries);
  const storeId = useActiveStoreId();
  return useMemo(
    () => selectInvoiceEntries({ entries }, storeId).map(describeEntry),
    [entries, storeId],
  );
}

export function useQueueSummary() {
  const entries = useQueueEntries();
  const failedCount = entries.filter((entry) => entry.status === 'failed').length;
  return {
    pendingCount: entries.length - failedCount,
    failedCount,
    oldestIssuedAt: entries[0]?.invoice.issuedAt ?? null,
  };
}

/** Counts the unsent invoices of all the user's stores. */
export function useUnsentCount() {
  const { stores } = useSession();
  return useStore(useServices().queue, (state) =>
    sumBy(stores, (store) => selectInvoiceEntries(state, store.id).length),
  );
}

/** Returns this phone's invoices that a query with `dataUpdatedAt` can lack. Merge them by `id`. */
export function useLocalInvoices(dataUpdatedAt = 0) {
  const queueState = useStore(useServices().queue);
  const storeId = useActiveStoreId();
  return useMemo(
    () =>
      listLocalInvoices(queueState, storeId, dataUpdatedAt).map((invoice) =>
        applyPrintCount(queueState, invoice),
      ),
    [queueState, storeId, dataUpdatedAt],
  );
}

/** Returns a queued or recently synced invoice, or undefined. */
export function useLocalInvoice(invoiceId) {
  const queueState = useStore(useServices().queue);
  const storeId = useActiveStoreId();
  return useMemo(() => {
    const invoice = invoiceId ? findLocalInvoice(queueState, storeId, invoiceId) : undefined;
    return invoice && applyPrintCount(queueState, invoice);
  }, [queueState, storeId, invoiceId]);
}

/** Returns the invoice's print count, including prints that the server does not know yet. */
export function usePrintCount(invoice) {
  return useStore(useServices().queue, (state) => selectPrintCount(state, invoice));
}

/** Returns the count of this phone's invoice records that cannot be parsed, of any store. */
export function useDamagedInvoices() {
  const { queue } = useServices();
  const damagedCount = useStore(queue, (state) => state.damagedInvoiceKeys.length);
  return { damagedCount, acknowledgeDamage: queue.acknowledgeDamagedInvoices };
}

export function useQueueActions() {
  const { queue, sync, recordPrintCount } = useServices();
  return useMemo(
    () => ({
      retryQueue: sync.retryQueue,
      syncInvoice: sync.syncInvoice,
      recordPrintCount,
      getPrintCount: (invoice) => selectPrintCount(queue.getState(), invoice),
    }),
    [queue, sync, recordPrintCount],
  );
}
