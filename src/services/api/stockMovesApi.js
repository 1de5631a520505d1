/** @typedef {import('./schema').components['schemas']} Schemas */

export function createStockMovesApi(client) {
  return {
    /** @returns {Promise<Schemas['StockMovePage']>} */
    listMoves: (productId, cursor) => client.get('/stock-moves', { params: { productId, cursor } }),

    /**
     * @param {Schemas['StockAdjustmentInput']} adjustment
     * @returns {Promise<Schemas['StockBalance']>}
     */
    adjustStock: (adjustment) => client.post('/stock-moves', adjustment),
  };
}
