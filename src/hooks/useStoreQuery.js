import { useInfiniteQuery, useQuery } from '@tanstack/react-query';
import { useStore } from 'zustand';
import { useServices } from '../context/ServicesContext';
import { getStoreQueryKey } from '../state/createQueryClient';
import { useActiveStoreId } from './useActiveStore';

function useStoreQueryOptions({ queryKey, queryFn, persist = false, enabled = true, ...options }) {
  const { getStoreApi, session, sync } = useServices();
  const storeId = useActiveStoreId();
  const hasActiveStore = useStore(session, (state) => state.activeStoreId !== null);
  return {
    ...(persist && { gcTime: Infinity, meta: { persistedStoreId: storeId } }),
    ...options,
    enabled: hasActiveStore && enabled,
    queryKey: getStoreQueryKey(storeId, queryKey),
    queryFn: async (context) => {
      await sync.waitForDueEntries();
      return queryFn(getStoreApi(storeId), context);
    },
  };
}

/**
 * `useQuery` for data of the active store. `queryFn(api, context)` waits briefly for the queue.
 * With `persist`, the last result is also available after an offline start.
 */
export function useStoreQuery(options) {
  return useQuery(useStoreQueryOptions(options));
}

/** Like `useStoreQuery`, for a paged list. `persist` saves its first page. */
export function useStoreInfiniteQuery(options) {
  return useInfiniteQuery(useStoreQueryOptions(options));
}
