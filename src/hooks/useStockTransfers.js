import { useActiveStoreId } from './useActiveStore';
import { useSession } from './useSession';
import { useStockDraft } from './useStockDraft';
import { useStoreMutation } from './useStoreMutation';
import { useStorePagedQuery } from './useStorePagedQuery';
import { useStoreQuery } from './useStoreQuery';

/** Returns the user's other own stores, to which goods can be sent. */
export function useTransferDestinations() {
  const activeStoreId = useActiveStoreId();
  const { stores } = useSession();
  return stores.filter((store) => store.role === 'owner' && store.id !== activeStoreId);
}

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
  const { id, note, lines, discardDraft } = useStockDraft('transfer');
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
  });
}

/** Receives a transfer whose `lines` each have a `receivedQty`. */
export function useReceiveTransfer(transferId, lines) {
  return useStoreMutation({
    mutationFn: (api) =>
      api.stockTransfers.receiveTransfer(
        transferId,
        lines.map(({ productId, receivedQty }) => ({ productId, receivedQty })),
      ),
    refreshCatalog: true,
  });
}

export function useCancelTransfer(transferId) {
  return useStoreMutation({
    mutationFn: (api) => api.stockTransfers.cancelTransfer(transferId),
    refreshCatalog: true,
  });
}
