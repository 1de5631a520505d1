import { useStockDraft } from './useStockDraft';
import { useStoreMutation } from './useStoreMutation';
import { useStorePagedQuery } from './useStorePagedQuery';
import { useStoreQuery } from './useStoreQuery';

export function usePurchases() {
  return useStorePagedQuery({
    queryKey: ['purchases'],
    fetchPage: (api, cursor) => api.purchases.listPurchases(cursor),
  });
}

export function usePurchase(purchaseId) {
  return useStoreQuery({
    queryKey: ['purchases', purchaseId],
    queryFn: (api) => api.purchases.getPurchase(purchaseId),
  });
}

/** Posts the purchase draft, then discards it. */
export function usePostPurchase() {
  const { id, supplierId, note, lines, discardDraft } = useStockDraft('purchase');
  return useStoreMutation({
    mutationFn: (api) =>
      api.purchases.postPurchase({
        id,
        supplierId,
        note,
        lines: lines.map(({ productId, qty, unitCost }) => ({ productId, qty, unitCost })),
      }),
    refreshCatalog: true,
    onSuccess: discardDraft,
  });
}

export function useReversePurchase(purchaseId) {
  return useStoreMutation({
    mutationFn: (api) => api.purchases.reversePurchase(purchaseId),
    refreshCatalog: true,
  });
}

/** Adds the products that need restocking to the purchase draft. Its existing lines stay. */
export function useAddSuggestedLines() {
  const { addLines } = useStockDraft('purchase');
  return useStoreMutation({
    mutationFn: (api) => api.purchases.listSuggestions(),
    invalidates: [],
    onSuccess: (suggestions) => addLines(suggestions),
  });
}
