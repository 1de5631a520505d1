import { useMemo } from 'react';
import { useServices } from '../context/ServicesContext';
import { useProducts } from './useCatalog';
import { isAlreadyPostedError } from './useSavedDraft';
import { useStockDraft } from './useStockDraft';
import { useStoreMutation } from './useStoreMutation';
import { useStorePagedQuery } from './useStorePagedQuery';
import { useStoreQuery } from './useStoreQuery';

export function useStockCounts() {
  return useStorePagedQuery({
    queryKey: ['stockCounts'],
    fetchPage: (api, cursor) => api.stockCounts.listCounts(cursor),
  });
}

export function useStockCount(stockCountId) {
  return useStoreQuery({
    queryKey: ['stockCounts', stockCountId],
    queryFn: (api) => api.stockCounts.getCount(stockCountId),
  });
}

/** Returns the tracked products of the count's category that have no line in `draft` yet. */
export function useUncountedProducts({ categoryId, linesByProductId }) {
  const products = useProducts({ categoryId });
  return useMemo(
    () => products.filter((product) => product.trackStock && !linesByProductId.has(product.id)),
    [products, linesByProductId],
  );
}

/** Queries the differences of the count draft. */
export function useStockCountPreview() {
  const { clock } = useServices();
  const draft = useStockDraft('count');
  return useStoreQuery({
    queryKey: ['stockCountPreview', draft.id, draft.revision],
    queryFn: (api) => api.stockCounts.previewCount(buildCountInput(draft, clock.now())),
    enabled: draft.lines.length > 0,
    gcTime: 0,
  });
}

/** Posts the count draft, then discards it. */
export function usePostStockCount() {
  const { clock } = useServices();
  const draft = useStockDraft('count');
  return useStoreMutation({
    mutationFn: (api) => api.stockCounts.postCount(buildCountInput(draft, clock.now())),
    invalidates: [['stockCounts'], ['stockMoves']],
    refreshCatalog: true,
    onSuccess: draft.discardDraft,
    onError: (error) => {
      if (isAlreadyPostedError(error)) draft.renewId();
    },
  });
}

function buildCountInput({ id, categoryName, lines }, now) {
  return {
    id,
    categoryName,
    sentAt: now.toISOString(),
    lines: lines.map(({ productId, qty, enteredAt }) => ({ productId, qty, countedAt: enteredAt })),
  };
}
