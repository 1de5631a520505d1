import { isAlreadyPostedError } from './useSavedDraft';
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

/** Posts the purchase draft. If an earlier version was posted, the draft becomes its correction. */
export function usePostPurchase() {
  const draft = useStockDraft('purchase');
  const { id, replacedPurchaseId, supplierId, note, lines } = draft;
  return useStoreMutation({
    mutationFn: (api, { receivedAt }) =>
      api.purchases.postPurchase({
        id,
        receivedAt,
        replacedPurchaseId,
        supplierId,
        note,
        lines: lines.map(({ productId, qty, unitCost }) => ({ productId, qty, unitCost })),
      }),
    refreshCatalog: true,
    onSuccess: draft.discardDraft,
    onError: (error) => {
      if (isAlreadyPostedError(error)) draft.renewId({ replacedPurchaseId: id });
    },
  });
}

export function useReversePurchase(purchaseId) {
  return useStoreMutation({
    mutationFn: (api) => api.purchases.reversePurchase(purchaseId),
    refreshCatalog: true,
  });
}

/** Fills the purchase draft with the products that need restocking. */
export function useStartRestock() {
  const { renewId } = useStockDraft('purchase');
  return useStoreMutation({
    mutationFn: (api) => api.purchases.listSuggestions(),
    invalidates: [],
    onSuccess: (lines) => renewId({ lines, replacedPurchaseId: null }),
  });
}
