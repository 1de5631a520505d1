/** @typedef {import('./schema').components['schemas']} Schemas */

export function createProductFilesApi(client) {
  return {
    /** @returns {Promise<Schemas['ProductImportPreview']>} */
    previewImport: (bytes, params, onUploadProgress) =>
      client.upload('/product-imports/preview', bytes, { params, onUploadProgress }),

    /** @returns {Promise<Schemas['ProductImportCounts']>} */
    importProducts: (bytes, params, onUploadProgress) =>
      client.upload('/product-imports', bytes, { params, onUploadProgress }),

    /** @returns {Promise<Uint8Array>} */
    exportProducts: (params) => client.download('/product-exports', { params }),
  };
}
