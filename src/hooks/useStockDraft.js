import { MAX_STOCK_COUNT_LINE_COUNT, MAX_STOCK_DOCUMENT_LINE_COUNT } from '@palmtill/domain';
import { useMemo } from 'react';
import { useStore } from 'zustand';
import { useServices } from '../context/ServicesContext';
import { getProduct } from '../services/offline/productIndex';
import {
  addUnit,
  assertLineCount,
  enterLines,
  removeLine,
  upsertLines,
} from '../state/stockDraftLines';
import { useSavedDraft } from './useSavedDraft';

/**
 * Returns the fields and actions of the unposted document of `kind`. Each of its `lines` has its
 * `product`; a line whose product has since been deleted or made untracked is omitted.
 * `addProduct` and `enterLines` throw an `ApiError` if they refuse a line.
 * @param {'purchase' | 'count' | 'transfer'} kind
 */
export function useStockDraft(kind) {
  const { clock, random } = useServices();
  const { draft, updateDraft, ...savedDraft } = useSavedDraft(kind);
  const maxLineCount =
    kind === 'count' ? MAX_STOCK_COUNT_LINE_COUNT : MAX_STOCK_DOCUMENT_LINE_COUNT;

  function updateLines(getLines) {
    return updateDraft((currentDraft) => {
      const lines = getLines(currentDraft.lines, clock.now().toISOString());
      assertLineCount(lines, maxLineCount);
      return { lines };
    }).lines;
  }

  /** Adds one unit of `product` and returns its new quantity. */
  function addProduct(product) {
    const newLines = updateLines((lines, now) => addUnit(lines, product, now));
    return newLines.find((line) => line.productId === product.id).qty;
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
    maxLineCount,
    setFields: (fields) => updateDraft(() => fields),
    renewId: (fields) => updateDraft(() => ({ ...fields, id: random.createId() })),
    enterLines: (changes) => updateLines((lines, now) => enterLines(lines, changes, now)),
    addProduct,
    changeQty,
  };
}

function useLinesWithProducts(savedLines) {
  const productIndex = useStore(useServices().catalog, (state) => state.productIndex);
  return useMemo(() => {
    const linesByProductId = new Map();
    for (const { productId, qty, unitCost, enteredAt } of savedLines) {
      const product = getProduct(productIndex, productId);
      if (product?.trackStock) {
        linesByProductId.set(productId, { productId, qty, unitCost, enteredAt, product });
      }
    }
    return { lines: [...linesByProductId.values()], linesByProductId };
  }, [savedLines, productIndex]);
}
