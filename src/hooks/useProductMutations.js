import { useStoreMutation } from './useStoreMutation';

/** Takes `{ id, isNew, fields, photo? }`. A newly picked `photo` is uploaded first. */
export function useSaveProduct(options) {
  return useStoreMutation({
    ...options,
    refreshCatalog: true,
    mutationFn: async ({ products }, { id, isNew, fields, photo }) => {
      if (photo) await products.uploadPhoto(photo);
      return isNew ? products.createProduct({ id, ...fields }) : products.updateProduct(id, fields);
    },
  });
}

export function useDeleteProduct(options) {
  return useStoreMutation({
    ...options,
    refreshCatalog: true,
    mutationFn: (api, productId) => api.products.deleteProduct(productId),
  });
}
