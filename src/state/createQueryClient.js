import { QueryClient } from '@tanstack/react-query';

const MAX_RETRY_COUNT = 2;
const FIRST_RETRY_DELAY_MS = 200;

/** Returns the key under which a store's query is cached. */
export function getStoreQueryKey(storeId, queryKey = []) {
  return ['store', storeId, ...queryKey];
}

// After a timeout, the user has already waited 15 seconds for the error.
function shouldRetry(failureCount, error) {
  return Boolean(error.isRetryable) && error.kind !== 'timeout' && failureCount < MAX_RETRY_COUNT;
}

/**
 * Creates the cache of server data. Offline requests fail instead of pausing: a write must never
 * run later without the user, and the sync coordinator refetches once it has sent the queue.
 */
export function createQueryClient() {
  return new QueryClient({
    defaultOptions: {
      queries: {
        networkMode: 'always',
        refetchOnWindowFocus: false,
        retry: shouldRetry,
        retryDelay: (failureCount) => FIRST_RETRY_DELAY_MS * 2 ** failureCount,
      },
      mutations: { networkMode: 'always', gcTime: 0 },
    },
  });
}
