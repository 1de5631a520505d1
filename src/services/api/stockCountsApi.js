/** @typedef {import('./schema').components['schemas']} Schemas */

export function createStockCountsApi(client) {
  return {
    /** @returns {Promise<Schemas['StockCountPage']>} */
    listCounts: (cursor) => client.get('/stock-counts', { params: { cursor } }),

    /** @returns {Promise<Schemas['StockCount']>} */
    getCount: (stockCountId) => client.get(`/stock-counts/${stockCountId}`),

    /**
     * @param {Schemas['StockCountInput']} stockCount
     * @returns {Promise<Schemas['StockCountPreview']>}
     */
    previewCount: (stockCount) => client.post('/stock-count-previews', stockCount),

    /**
     * @param {Schemas['StockCountInput']} stockCount
     * @returns {Promise<Schemas['StockCount']>}
     */
    postCount: (stockCount) => client.post('/stock-counts', stockCount),
  };
}
