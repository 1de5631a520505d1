/** @typedef {import('./schema').components['schemas']} Schemas */

export function createSuppliersApi(client) {
  return {
    /** @returns {Promise<Schemas['Supplier'][]>} */
    listSuppliers: () => client.get('/suppliers'),

    /**
     * @param {Schemas['SupplierInput']} fields
     * @returns {Promise<Schemas['Supplier']>}
     */
    saveSupplier: (supplierId, fields) => client.put(`/suppliers/${supplierId}`, fields),

    deleteSupplier: (supplierId) => client.delete(`/suppliers/${supplierId}`),
  };
}
