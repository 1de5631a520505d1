import { useQueueActions, useQueueEntries, useQueueSummary } from './useQueue';
import { useStoreMutation } from './useStoreMutation';
import { useStorePagedQuery } from './useStorePagedQuery';
import { useStoreQuery } from './useStoreQuery';
import { useUploadPolling } from './useUploadPolling';

function useUploadSummary() {
  return useStoreQuery({
    queryKey: ['uploadSummary'],
    queryFn: (api) => api.uploads.getSummary(),
    refetchInterval: useUploadPolling((summary) => summary.pendingCount > 0),
    persist: true,
  });
}

/** Combines this phone's queue with the server's summary, which is in `query`. */
export function useUploadStatus() {
  const query = useUploadSummary();
  const queue = useQueueSummary();
  const summary = query.data;
  const [oldestUnsentAt] = [queue.oldestIssuedAt, summary?.oldestUnsentAt].filter(Boolean).sort();
  return {
    query,
    queuedCount: queue.pendingCount,
    pendingCount: queue.pendingCount + (summary?.pendingCount ?? 0),
    failedCount: queue.failedCount + (summary?.failedCount ?? 0),
    settledCount: summary?.settledCount ?? 0,
    oldestUnsentAt,
  };
}

/** Presents a queue entry that our server refused like an upload that the platform refused. */
function toFailedUpload({ invoice, error }) {
  return {
    id: invoice.id,
    invoiceId: invoice.id,
    messageType: 'F0401',
    number: invoice.number,
    documentAt: invoice.issuedAt,
    amount: invoice.total,
    syncError: error,
  };
}

/** Returns the settled or the open failures as `uploads`, and the server's paged `query`. */
export function useFailedUploads({ isSettled }) {
  const query = useStorePagedQuery({
    queryKey: ['failedUploads', { isSettled }],
    fetchPage: (api, cursor) => api.uploads.listFailedUploads({ cursor, isSettled }),
    // A retried upload can fail again.
    refetchInterval: useUploadPolling(() => true),
  });
  const refusedEntries = useQueueEntries().filter(
    ({ status }) => !isSettled && status === 'failed',
  );
  return { query, uploads: [...refusedEntries.map(toFailedUpload), ...(query.data ?? [])] };
}

/** Sends this phone's queue, then has the server repeat its failed and delayed uploads. */
export function useRetryUploads() {
  const { retryQueue } = useQueueActions();
  return useStoreMutation({
    mutationFn: async (api) => {
      await retryQueue();
      return api.uploads.retryUploads();
    },
  });
}

export function useCorrectInvoice() {
  return useStoreMutation({
    mutationFn: (api, correction) => api.uploads.correctInvoice(correction),
  });
}

/** Takes `{ uploadIds, isSettled }`. */
export function useUpdateSettlement() {
  return useStoreMutation({
    mutationFn: (api, settlement) => api.uploads.updateSettlement(settlement),
  });
}

export function useUnusedNumberReports() {
  return useStoreQuery({
    queryKey: ['unusedNumberReports'],
    queryFn: (api) => api.uploads.listUnusedNumberReports(),
    refetchInterval: useUploadPolling((reports) =>
      reports.some((report) => report.uploadState === 'pending'),
    ),
    persist: true,
  });
}
