/** @typedef {import('./schema').components['schemas']} Schemas */

export function createInvoicesApi(client) {
  return {
    /** @returns {Promise<Schemas['InvoicePage']>} */
    listInvoices: (params) => client.get('/invoices', { params }),

    /** @returns {Promise<Schemas['Invoice']>} */
    getInvoice: (invoiceId) => client.get(`/invoices/${invoiceId}`),

    /**
     * @param {Schemas['NewInvoice']} invoice
     * @returns {Promise<Schemas['Invoice']>}
     */
    createInvoice: (invoice) => client.post('/invoices', invoice),

    /** @returns {Promise<Schemas['PrintCount']>} */
    updatePrintCount: (invoiceId, printCount) =>
      client.put(`/invoices/${invoiceId}/print-count`, { printCount }),

    /**
     * @param {Schemas['NewInvoiceVoid']} body
     * @returns {Promise<Schemas['Invoice']>}
     */
    voidInvoice: (invoiceId, body) => client.post(`/invoices/${invoiceId}/void`, body),

    /**
     * @param {Schemas['NewAllowance']} body
     * @returns {Promise<Schemas['Invoice']>}
     */
    createAllowance: (invoiceId, body) => client.post(`/invoices/${invoiceId}/allowances`, body),

    /**
     * @param {Schemas['NewAllowanceVoid']} body
     * @returns {Promise<Schemas['Invoice']>}
     */
    voidAllowance: (allowanceId, body) => client.post(`/allowances/${allowanceId}/void`, body),
  };
}
