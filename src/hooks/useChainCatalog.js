import { useServices } from '../context/ServicesContext';
import { useActiveStoreId } from './useActiveStore';
import { useSession } from './useSession';
import { useStoreMutation } from './useStoreMutation';
import { useStoreQuery } from './useStoreQuery';

/** Returns the stores that the user owns, except the active one. */
export function useOtherOwnedStores() {
  const activeStoreId = useActiveStoreId();
  return useSession().stores.filter(({ id, role }) => role === 'owner' && id !== activeStoreId);
}

export function useChainStock(productId) {
  return useStoreQuery({
    queryKey: ['chainStock', productId],
    queryFn: (api) => api.products.listChainStock(productId),
  });
}

export function useCopyCatalog(options) {
  const { getStoreApi } = useServices();
  return useStoreMutation({
    ...options,
    refreshCatalog: true,
    mutationFn: (api, { sourceStoreId, targetStoreId }) =>
      getStoreApi(sourceStoreId).products.copyCatalog(targetStoreId),
  });
}
