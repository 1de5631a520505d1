import { toBase64 } from '@exodus/bytes/base64.js';
import { utf8fromStringLoose } from '@exodus/bytes/utf8.js';

/** @typedef {import('./schema').components['schemas']} Schemas */

export function createOnlineOrdersApi(client) {
  return {
    /** @returns {Promise<Schemas['OrderImportSummary'][]>} */
    listImports: () => client.get('/order-imports'),

    /** @returns {Promise<{ id: string }>} */
    createImport: ({ id, file, password }) =>
      client.upload('/order-imports', file.bytes, {
        params: { id, fileName: file.name },
        headers: password ? { 'X-File-Password': toBase64(utf8fromStringLoose(password)) } : {},
      }),

    /** @returns {Promise<Schemas['OrderImport']>} */
    getImport: (importId) => client.get(`/order-imports/${importId}`),

    /** @returns {Promise<Schemas['Invoice'][]>} */
    listInvoices: (importId) => client.get(`/order-imports/${importId}/invoices`),

    /** @returns {Promise<{ remainingCount: number }>} */
    issueBatch: (importId, request) => client.post(`/order-imports/${importId}/invoices`, request),

    /** @param {Schemas['OrderBuyer']} buyer */
    setBuyer: (importId, buyer) => client.put(`/order-imports/${importId}/buyers`, buyer),

    detachInvoice: (invoiceId) => client.delete(`/order-invoices/${invoiceId}`),

    /** @param {Schemas['OrderItemLink']} link */
    setItemLink: (link) => client.put('/order-item-links', link),

    /** @returns {Promise<Uint8Array>} */
    getTemplate: (language) => client.download('/order-template', { params: { language } }),
  };
}
