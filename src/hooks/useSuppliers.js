import { useStoreMutation } from './useStoreMutation';
import { useStoreQuery } from './useStoreQuery';

export function useSuppliers() {
  return useStoreQuery({
    queryKey: ['suppliers'],
    queryFn: (api) => api.suppliers.listSuppliers(),
    persist: true,
  });
}

export function useSaveSupplier() {
  return useStoreMutation({
    mutationFn: (api, { id, ...fields }) => api.suppliers.saveSupplier(id, fields),
  });
}

export function useDeleteSupplier() {
  return useStoreMutation({
    mutationFn: (api, supplierId) => api.suppliers.deleteSupplier(supplierId),
  });
}
