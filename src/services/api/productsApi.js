/** @typedef {import('./schema').components['schemas']} Schemas */

export function createProductsApi(client) {
  return {
    /** @returns {Promise<Schemas['ProductChangePage']>} */
    listChanges: (cursor) => client.get('/products', { params: { cursor } }),

    /** @returns {Promise<Schemas['Product']>} */
    createProduct: (product) => client.post('/products', product),

    /** @returns {Promise<Schemas['Product']>} */
    updateProduct: (id, changes) => client.patch(`/products/${id}`, changes),

    deleteProduct: (id) => client.delete(`/products/${id}`),

    /** @returns {Promise<Schemas['ChainStockList']>} */
    listChainStock: (id) => client.get(`/products/${id}/chain-stock`),

    /** @returns {Promise<Schemas['CatalogCopyResult']>} */
    copyCatalog: (targetStoreId) => client.post('/catalog-copies', { targetStoreId }),

    uploadPhoto: ({ id, bytes }) =>
      client.upload(`/product-photos/${id}`, bytes, { method: 'put' }),

    getPhotoSource: (photoId) => client.getSource(`/product-photos/${photoId}`),
  };
}
