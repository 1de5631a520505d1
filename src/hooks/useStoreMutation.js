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

  // A lost response or a refusal can also mean that the server's data has changed.
  async function sendWrite(variables) {
    try {
      return await mutationFn(getStoreApi(storeId), variables);
    } catch (error) {
      if (refreshCatalog) sync.refreshCatalog();
      throw error;
    } finally {
      for (const queryKey of invalidates) {
        queryClient.invalidateQueries({ queryKey: getStoreQueryKey(storeId, queryKey) });
      }
    }
  }

  return useMutation({
    ...options,
    mutationFn: async (variables) => {
      const result = await sendWrite(variables);
      if (refreshCatalog) await sync.refreshCatalog();
      return result;
    },
  });
}
