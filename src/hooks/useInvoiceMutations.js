import { useState } from 'react';
import { useServices } from '../context/ServicesContext';
import { getStoreQueryKey } from '../state/createQueryClient';
import { useActiveStoreId } from './useActiveStore';
import { useQueueActions } from './useQueue';
import { useStoreMutation } from './useStoreMutation';

/**
 * Syncs the invoice if it is still queued, then calls `sendRequest(api, body)`. The body's `id`
 * lasts as long as the calling component, so a second attempt repeats the first.
 */
function useInvoiceMutation(invoiceId, sendRequest) {
  const { queryClient, random } = useServices();
  const { syncInvoice } = useQueueActions();
  const [id] = useState(random.createId);
  const queryKey = getStoreQueryKey(useActiveStoreId(), ['invoice', invoiceId]);

  return useStoreMutation({
    mutationFn: async (api, fields) => {
      await syncInvoice(invoiceId);
      return sendRequest(api, { id, ...fields });
    },
    refreshCatalog: true,
    onSuccess: (invoice) => queryClient.setQueryData(queryKey, invoice),
    onError: (error) => {
      // The form applies the server's rules, so a refusal means that the invoice changed meanwhile.
      if (error.kind === 'refused') queryClient.invalidateQueries({ queryKey });
    },
  });
}

/** Takes `{ reason, isProofReturned }`. */
export function useVoidInvoice(invoiceId) {
  return useInvoiceMutation(invoiceId, (api, body) => api.invoices.voidInvoice(invoiceId, body));
}

/** Takes `{ lines: [{ lineId, qty, amount }] }`. */
export function useCreateAllowance(invoiceId) {
  return useInvoiceMutation(invoiceId, (api, body) =>
    api.invoices.createAllowance(invoiceId, body),
  );
}

/** Takes `{ reason }`. */
export function useVoidAllowance({ id, invoiceId }) {
  return useInvoiceMutation(invoiceId, (api, body) => api.invoices.voidAllowance(id, body));
}
