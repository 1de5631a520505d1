import { useEffect } from 'react';
import { useStore } from 'zustand';
import { useServices } from '../context/ServicesContext';
import { hasDraftLines } from '../state/stockDraftStore';

const DRAFT_KINDS = ['purchase', 'count', 'transfer'];

/** Whether any of the user's stores has an unposted purchase, count or transfer on this phone. */
export function useHasStockDrafts() {
  const { session, stockDrafts } = useServices();
  const stores = useStore(session, (state) => state.stores);

  useEffect(() => {
    for (const store of stores) stockDrafts.loadDrafts(store.id);
  }, [stockDrafts, stores]);

  return useStore(stockDrafts, (state) =>
    stores.some((store) => DRAFT_KINDS.some((kind) => hasDraftLines(state, store.id, kind))),
  );
}
