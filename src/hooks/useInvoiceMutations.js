import { useState } from 'react';
import { useServices } from '../context/ServicesContext';
import { getStoreQueryKey } from '../state/createQueryClient';
import { useActiveStoreId } from './useActiveStore';
import { useQueueActions } from './useQueue';
import { useStoreMutation } from './useStoreMutation';

function findDocument({ voidRecord, allowances }, id) {
  const allowanceVoidRecords = allowances.map((allowance) => allowance.voidRecord);
  return [voidRecord, ...allowances, ...allowanceVoidRecords].find((record) => record?.id === id);
}

/**
 * Syncs the invoice if it is still queued, then calls `sendRequest(api, body)`. The body's `id`
 * lasts as long as the calling component, so a second attempt repeats the first.
 *
 * `data` is the stored void record or allowance. After a lost response, the mutation succeeds as
 * soon as a refetched `invoice` contains it.
 */
function useInvoiceMutation(invoice, sendRequest) {
  const { queryClient, random } = useServices();
  const { syncInvoice } = useQueueActions();
  const [id] = useState(random.createId);
  const queryKey = getStoreQueryKey(useActiveStoreId(), ['invoice', invoice.id]);

  const { mutate, reset, data, error, isPending } = useStoreMutation({
    mutationFn: async (api, fields) => {
      await syncInvoice(invoice.id);
      return sendRequest(api, { id, ...fields });
    },
    refreshCatalog: true,
    onSuccess: (storedInvoice) => queryClient.setQueryData(queryKey, storedInvoice),
  });

  const storedDocument = findDocument(data ?? invoice, id);
  const isSuccess = Boolean(storedDocument) && !isPending && error?.kind !== 'refused';
  return { mutate, reset, data: storedDocument, error, isPending, isSuccess };
}

/** Takes `{ reason, isProofReturned }`. */
export function useVoidInvoice(invoice) {
  return useInvoiceMutation(invoice, (api, body) => api.invoices.voidInvoice(invoice.id, body));
}

/** Takes `{ lines: [{ lineId, qty, amount }] }`. */
export function useCreateAllowance(invoice) {
  return useInvoiceMutation(invoice, (api, body) => api.invoices.createAllowance(invoice.id, body));
}

/** Takes `{ reason }`. */
export function useVoidAllowance(invoice, allowanceId) {
  return useInvoiceMutation(invoice, (api, body) => api.invoices.voidAllowance(allowanceId, body));
}
