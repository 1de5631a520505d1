import { upsertLines } from '../state/stockDraftLines';
import { isAlreadyPostedError, useSavedDraft } from './useSavedDraft';
import { useStockDraft } from './useStockDraft';
import { useStoreMutation } from './useStoreMutation';
import { useStorePagedQuery } from './useStorePagedQuery';
import { useStoreQuery } from './useStoreQuery';

export function useStockTransfers() {
  return useStorePagedQuery({
    queryKey: ['stockTransfers'],
    fetchPage: (api, cursor) => api.stockTransfers.listTransfers(cursor),
  });
}

export function useStockTransfer(transferId) {
  return useStoreQuery({
    queryKey: ['stockTransfers', transferId],
    queryFn: (api) => api.stockTransfers.getTransfer(transferId),
  });
}

/** Sends the transfer draft, then discards it. */
export function useSendTransfer(destinationStoreId) {
  const { id, note, lines, discardDraft, renewId } = useStockDraft('transfer');
  return useStoreMutation({
    mutationFn: (api) =>
      api.stockTransfers.sendTransfer({
        id,
        destinationStoreId,
        note,
        lines: lines.map(({ productId, qty }) => ({ productId, qty })),
      }),
    refreshCatalog: true,
    onSuccess: discardDraft,
    onError: (error) => {
      if (isAlreadyPostedError(error)) renewId();
    },
  });
}

/** Keeps the quantities that arrived as a draft. Each starts as the `qty` of its sent line. */
export function useTransferReceipt(transferId, sentLines) {
  const { draft, updateDraft, discardDraft } = useSavedDraft(`receipt-${transferId}`);
  const lines = sentLines.map((line) => ({
    ...line,
    receivedQty: draft.lines.find(({ productId }) => productId === line.productId)?.qty ?? line.qty,
  }));
  const receivedLines = lines.map(({ productId, receivedQty }) => ({ productId, receivedQty }));
  const receiveTransfer = useStoreMutation({
    mutationFn: (api, { receivedAt }) =>
      api.stockTransfers.receiveTransfer(transferId, { receivedAt, lines: receivedLines }),
    refreshCatalog: true,
    onSuccess: discardDraft,
  });

  function setReceivedQty(productId, qty) {
    updateDraft((current) => ({ lines: upsertLines(current.lines, [{ productId, qty }]) }));
  }

  return { lines, setReceivedQty, receiveTransfer };
}

export function useCancelTransfer(transferId) {
  return useStoreMutation({
    mutationFn: (api, input) => api.stockTransfers.cancelTransfer(transferId, input),
    refreshCatalog: true,
  });
}
