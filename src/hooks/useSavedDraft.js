import { useEffect } from 'react';
import { useStore } from 'zustand';
import { useServices } from '../context/ServicesContext';
import { getStockDraftKey, hasDraftLines, selectDraft } from '../state/stockDraftStore';
import { useActiveStoreId } from './useActiveStore';

/** Whether an earlier request, whose response was lost, posted the same `id` with other content. */
export function isAlreadyPostedError(error) {
  return error?.code === 'STOCK_DOCUMENT_ALREADY_POSTED';
}

/** Loads the active store's drafts and returns `selectValue(state, storeId)`. */
function useDraftState(selectValue) {
  const { stockDrafts } = useServices();
  const storeId = useActiveStoreId();

  useEffect(() => {
    stockDrafts.loadDrafts(storeId);
  }, [stockDrafts, storeId]);

  return useStore(stockDrafts, (state) => selectValue(state, storeId));
}

/** Whether the draft named `draftName` has lines. Editing them causes no render. */
export function useHasDraft(draftName) {
  return useDraftState((state, storeId) => hasDraftLines(state, storeId, draftName));
}

/** Returns the active store's saved draft named `draftName`, and the functions that change it. */
export function useSavedDraft(draftName) {
  const { stockDrafts, random } = useServices();
  const storeId = useActiveStoreId();
  const key = getStockDraftKey(storeId, draftName);

  /** Merges `getChanges(draft)` into the draft and returns the result. */
  function updateDraft(getChanges) {
    const draft = selectDraft(stockDrafts.getState(), storeId, draftName);
    // The id outlives a failed request, so that sending it again cannot post the document twice.
    const id = draft.lines.length > 0 ? draft.id : random.createId();
    const updatedDraft = { ...draft, id, ...getChanges(draft), revision: draft.revision + 1 };
    stockDrafts.saveDraft(key, updatedDraft);
    return updatedDraft;
  }

  function discardDraft() {
    stockDrafts.saveDraft(key, null);
  }

  return {
    draft: useDraftState((state) => selectDraft(state, storeId, draftName)),
    isLoaded: useStore(stockDrafts, (state) => state.loadedStoreIds.includes(storeId)),
    hasStorageError: useStore(stockDrafts, (state) => state.hasStorageError),
    updateDraft,
    discardDraft,
  };
}
