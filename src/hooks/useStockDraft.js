import { MAX_STOCK_COUNT_LINE_COUNT, MAX_STOCK_DOCUMENT_LINE_COUNT } from '@palmtill/domain';
import { useEffect, useMemo } from 'react';
import { useTranslation } from 'react-i18next';
import { useStore } from 'zustand';
import { useServices } from '../context/ServicesContext';
import { getProduct } from '../services/offline/productIndex';
import { addUnit, appendMissingLines, removeLine, upsertLines } from '../state/stockDraftLines';
import { getStockDraftKey } from '../state/stockDraftStore';
import { formatNumber } from '../utils/formatNumber';
import { useActiveStoreId } from './useActiveStore';
import { useToast } from './useToast';

const EMPTY_DRAFT = { id: null, revision: 0, lines: [] };

/** Returns the active store's saved draft named `draftName`, and the functions that change it. */
export function useSavedDraft(draftName) {
  const { stockDrafts, random } = useServices();
  const storeId = useActiveStoreId();
  const key = getStockDraftKey(storeId, draftName);
  const selectDraft = (state) => state.draftsByKey[key] ?? EMPTY_DRAFT;

  useEffect(() => {
    stockDrafts.loadDrafts(storeId);
  }, [stockDrafts, storeId]);

  /** Merges `getChanges(draft)` into the draft and returns the result. */
  function updateDraft(getChanges) {
    const draft = selectDraft(stockDrafts.getState());
    // The id outlives a failed request, so that sending it again cannot post the document twice.
    const id = draft.lines.length > 0 ? draft.id : random.createId();
    const updatedDraft = { ...draft, ...getChanges(draft), id, revision: draft.revision + 1 };
    stockDrafts.saveDraft(key, updatedDraft);
    return updatedDraft;
  }

  function discardDraft() {
    stockDrafts.saveDraft(key, null);
  }

  return {
    draft: useStore(stockDrafts, selectDraft),
    isLoaded: useStore(stockDrafts, (state) => state.loadedStoreIds.includes(storeId)),
    hasStorageError: useStore(stockDrafts, (state) => state.hasStorageError),
    updateDraft,
    discardDraft,
  };
}

/**
 * Returns the fields and actions of the unposted document of `kind`. Each of its `lines` has its
 * `product`; a line whose product has since been deleted or made untracked is omitted.
 * @param {'purchase' | 'count' | 'transfer'} kind
 */
export function useStockDraft(kind) {
  const { t } = useTranslation();
  const { clock } = useServices();
  const toast = useToast();
  const { draft, updateDraft, ...savedDraft } = useSavedDraft(kind);
  const maxLineCount =
    kind === 'count' ? MAX_STOCK_COUNT_LINE_COUNT : MAX_STOCK_DOCUMENT_LINE_COUNT;

  function updateLines(getLines) {
    return updateDraft((currentDraft) => {
      const lines = getLines(currentDraft.lines);
      if (lines.length > maxLineCount) {
        toast.showWarning(t('stock.lineLimitReached', { max: formatNumber(maxLineCount) }));
      }
      return { lines: lines.slice(0, maxLineCount) };
    }).lines;
  }

  function enterLines(changes) {
    const enteredAt = clock.now().toISOString();
    const datedChanges = changes.map((change) => ({ ...change, enteredAt }));
    updateLines((lines) => upsertLines(lines, datedChanges));
  }

  /** Adds one unit of `product` and returns its new quantity. */
  function addProduct(product) {
    const newLines = updateLines((lines) => addUnit(lines, product, clock.now().toISOString()));
    return newLines.find((line) => line.productId === product.id)?.qty ?? 0;
  }

  function changeQty(productId, qty) {
    updateLines((lines) =>
      qty === 0 ? removeLine(lines, productId) : upsertLines(lines, [{ productId, qty }]),
    );
  }

  return {
    ...draft,
    ...savedDraft,
    ...useLinesWithProducts(draft.lines),
    kind,
    setFields: (fields) => updateDraft(() => fields),
    addLines: (newLines) => updateLines((lines) => appendMissingLines(lines, newLines)),
    enterLines,
    addProduct,
    changeQty,
  };
}

function useLinesWithProducts(savedLines) {
  const productIndex = useStore(useServices().catalog, (state) => state.productIndex);
  return useMemo(() => {
    const lines = savedLines
      .map((line) => ({ ...line, product: getProduct(productIndex, line.productId) }))
      .filter((line) => line.product?.trackStock);
    const quantities = Object.fromEntries(lines.map((line) => [line.productId, line.qty]));
    return { lines, quantities };
  }, [savedLines, productIndex]);
}
