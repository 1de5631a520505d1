import { useState } from 'react';
import { useServices } from '../context/ServicesContext';
import { useRefreshNumbers } from './useNumbers';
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

export function useSetOrderItemLink() {
  return useStoreMutation({
    mutationFn: (api, link) => api.onlineOrders.setItemLink(link),
    invalidates: [IMPORTS_KEY],
  });
}

/** Fetches the import's invoices on demand, so that printing starts from current print counts. */
export function useFetchOrderInvoices(importId) {
  return useStoreMutation({
    mutationFn: (api) => api.onlineOrders.listInvoices(importId),
    invalidates: [[...IMPORTS_KEY, importId]],
  });
}

/** Issues `{ orderKeys, collectsShipping }` batch by batch. `issuedCount` is the progress. */
export function useIssueOrders(importId, options) {
  const refreshNumbers = useRefreshNumbers();
  const [issuedCount, setIssuedCount] = useState(0);

  async function issueAllBatches(api, request) {
    let remainingCount = request.orderKeys.length;
    setIssuedCount(0);
    while (remainingCount > 0) {
      ({ remainingCount } = await api.onlineOrders.issueBatch(importId, request));
      setIssuedCount(request.orderKeys.length - remainingCount);
    }
    await refreshNumbers();
  }

  const mutation = useStoreMutation({
    mutationFn: issueAllBatches,
    refreshCatalog: true,
    ...options,
  });
  return { ...mutation, issuedCount };
}
