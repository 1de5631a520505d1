import { useServices } from '../context/ServicesContext';
import { getStoreQueryKey } from '../state/createQueryClient';
import { useActiveStoreId } from './useActiveStore';
import { usePreferences } from './usePreferences';
import { useStoreMutation } from './useStoreMutation';
import { useStoreQuery } from './useStoreQuery';

const IMPORTS_KEY = ['orderImports'];

export function useOrderImports() {
  return useStoreQuery({ queryKey: IMPORTS_KEY, queryFn: (api) => api.onlineOrders.listImports() });
}

export function useOrderImport(importId) {
  return useStoreQuery({
    queryKey: [...IMPORTS_KEY, importId],
    queryFn: (api) => api.onlineOrders.getImport(importId),
  });
}

/** Uploads `{ id, file, password? }`. The password leaves memory as soon as the mutation is reset. */
export function useCreateOrderImport() {
  return useStoreMutation({
    mutationFn: (api, upload) => api.onlineOrders.createImport(upload),
    invalidates: [IMPORTS_KEY],
    gcTime: 0,
  });
}

export function useShareOrderTemplate(options) {
  const { files } = useServices();
  const { language } = usePreferences();
  return useStoreMutation({
    mutationFn: async (api, name) =>
      files.shareFile({ name, bytes: await api.onlineOrders.getTemplate(language) }),
    invalidates: [],
    ...options,
  });
}

/** Stays pending until the preview shows the change, so that no outdated one is confirmed. */
function usePreviewMutation(mutationFn) {
  const { queryClient } = useServices();
  const queryKey = getStoreQueryKey(useActiveStoreId(), IMPORTS_KEY);
  return useStoreMutation({
    mutationFn,
    invalidates: [],
    onSettled: () => queryClient.invalidateQueries({ queryKey }),
  });
}

export function useSetOrderItemLink() {
  return usePreviewMutation((api, link) => api.onlineOrders.setItemLink(link));
}

export function useSetOrderBuyer(importId) {
  return usePreviewMutation((api, buyer) => api.onlineOrders.setBuyer(importId, buyer));
}

export function useDetachOrderInvoice() {
  return usePreviewMutation((api, invoiceId) => api.onlineOrders.detachInvoice(invoiceId));
}

/** Fetches the import's invoices on demand, so that printing starts from current print counts. */
export function useFetchOrderInvoices(importId) {
  return useStoreMutation({
    mutationFn: (api) => api.onlineOrders.listInvoices(importId),
    invalidates: [[...IMPORTS_KEY, importId]],
  });
}
