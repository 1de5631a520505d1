import { useIsFocused } from '@react-navigation/native';
import { useQueueActions, useQueueSummary } from './useQueue';
import { useStoreMutation } from './useStoreMutation';
import { useStorePagedQuery } from './useStorePagedQuery';
import { useStoreQuery } from './useStoreQuery';

const PENDING_POLL_INTERVAL_MS = 2000;
const IDLE_POLL_INTERVAL_MS = 60_000;

function getPollInterval(hasPendingUpload) {
  return hasPendingUpload ? PENDING_POLL_INTERVAL_MS : IDLE_POLL_INTERVAL_MS;
}

function useUploadSummary() {
  const isFocused = useIsFocused();
  return useStoreQuery({
    queryKey: ['uploadSummary'],
    queryFn: (api) => api.uploads.getSummary(),
    refetchInterval: ({ state }) => isFocused && getPollInterval(state.data?.pendingCount > 0),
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
    oldestUnsentAt,
  };
}

/** Lists the server's failed uploads. It polls, because a retried upload can fail again. */
export function useFailedUploads() {
  const isFocused = useIsFocused();
  return useStorePagedQuery({
    queryKey: ['failedUploads'],
    fetchPage: (api, cursor) => api.uploads.listFailedUploads(cursor),
    refetchInterval: ({ state }) =>
      isFocused && PENDING_POLL_INTERVAL_MS * (state.data?.pages.length ?? 1),
  });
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

export function useUnusedNumberReports() {
  const isFocused = useIsFocused();
  return useStoreQuery({
    queryKey: ['unusedNumberReports'],
    queryFn: (api) => api.uploads.listUnusedNumberReports(),
    refetchInterval: ({ state }) =>
      isFocused && getPollInterval(state.data?.some((report) => report.uploadState === 'pending')),
    persist: true,
  });
}
