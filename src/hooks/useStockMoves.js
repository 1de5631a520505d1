import { useStoreMutation } from './useStoreMutation';
import { useStorePagedQuery } from './useStorePagedQuery';

export function useStockMoves(productId) {
  return useStorePagedQuery({
    queryKey: ['stockMoves', productId],
    fetchPage: (api, cursor) => api.stockMoves.listMoves(productId, cursor),
  });
}

export function useAdjustStock() {
  return useStoreMutation({
    mutationFn: (api, adjustment) => api.stockMoves.adjustStock(adjustment),
    refreshCatalog: true,
  });
}
