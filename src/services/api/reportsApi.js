/** @typedef {import('./schema').components['schemas']} Schemas */

export function createReportsApi(client) {
  return {
    /** @returns {Promise<Schemas['SalesSummary']>} */
    getSalesSummary: ({ from, to }, queuedInvoiceIds) =>
      client.get('/sales-summary', {
        params: { from, to, queuedInvoiceIds: queuedInvoiceIds.join(',') || undefined },
      }),

    /** @returns {Promise<Schemas['Report']>} */
    getReport: (params) => client.get('/reports', { params }),

    /** @returns {Promise<Uint8Array>} An .xlsx workbook. */
    exportReport: (params) => client.download('/reports/export', { params }),
  };
}
