import { useMutation } from '@tanstack/react-query';
import { useServices } from '../context/ServicesContext';
import { getStoreQueryKey } from '../state/createQueryClient';
import { useActiveStoreId } from './useActiveStore';

const ALL_QUERY_KEYS = [[]];

/**
 * `useMutation` for a write to the active store, as `mutationFn(api, variables)`. It then refetches
 * the queries under the keys in `invalidates`. `refreshCatalog` also waits for changed products.
 */
export function useStoreMutation({
  mutationFn,
  invalidates = ALL_QUERY_KEYS,
  refreshCatalog = false,
  ...options
}) {
  const { getStoreApi, queryClient, sync } = useServices();
  const storeId = useActiveStoreId();
  return useMutation({
    ...options,
    mutationFn: async (variables) => {
      const result = await mutationFn(getStoreApi(storeId), variables);
      for (const queryKey of invalidates) {
        queryClient.invalidateQueries({ queryKey: getStoreQueryKey(storeId, queryKey) });
      }
      if (refreshCatalog) await sync.refreshCatalog();
      return result;
    },
  });
}
