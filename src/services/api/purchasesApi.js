/** @typedef {import('./schema').components['schemas']} Schemas */

export function createPurchasesApi(client) {
  return {
    /** @returns {Promise<Schemas['PurchasePage']>} */
    listPurchases: (cursor) => client.get('/purchases', { params: { cursor } }),

    /** @returns {Promise<Schemas['Purchase']>} */
    getPurchase: (purchaseId) => client.get(`/purchases/${purchaseId}`),

    /**
     * @param {Schemas['PurchaseInput']} purchase
     * @returns {Promise<Schemas['Purchase']>}
     */
    postPurchase: (purchase) => client.post('/purchases', purchase),

    /** @returns {Promise<Schemas['Purchase']>} */
    reversePurchase: (purchaseId) => client.post(`/purchases/${purchaseId}/reverse`),

    /** @returns {Promise<Schemas['PurchaseSuggestion'][]>} */
    listSuggestions: () => client.get('/purchase-suggestions'),
  };
}
