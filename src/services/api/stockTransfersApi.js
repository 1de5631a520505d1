/** @typedef {import('./schema').components['schemas']} Schemas */

export function createStockTransfersApi(client) {
  return {
    /** @returns {Promise<Schemas['StockTransferPage']>} */
    listTransfers: (cursor) => client.get('/stock-transfers', { params: { cursor } }),

    /** @returns {Promise<Schemas['StockTransfer']>} */
    getTransfer: (transferId) => client.get(`/stock-transfers/${transferId}`),

    /**
     * @param {Schemas['StockTransferInput']} transfer
     * @returns {Promise<Schemas['StockTransfer']>}
     */
    sendTransfer: (transfer) => client.post('/stock-transfers', transfer),

    /**
     * @param {Schemas['StockTransferReceiptInput']} input
     * @returns {Promise<Schemas['StockTransfer']>}
     */
    receiveTransfer: (transferId, input) =>
      client.post(`/stock-transfers/${transferId}/receive`, input),

    /**
     * @param {Schemas['StockTransferCancellationInput']} input
     * @returns {Promise<Schemas['StockTransfer']>}
     */
    cancelTransfer: (transferId, input) =>
      client.post(`/stock-transfers/${transferId}/cancel`, input),
  };
}
