/** @typedef {import('./schema').components['schemas']} Schemas */

export function createUploadsApi(client) {
  return {
    /** @returns {Promise<Schemas['UploadSummary']>} */
    getSummary: () => client.get('/uploads/summary'),

    /** @returns {Promise<Schemas['FailedUploadPage']>} */
    listFailedUploads: (params) => client.get('/uploads/failed', { params }),

    /** @returns {Promise<Schemas['UploadSummary']>} */
    retryUploads: () => client.post('/uploads/retry'),

    /** @param {Schemas['UploadCorrection']} correction */
    correctInvoice: (correction) => client.post('/uploads/corrections', correction),

    /** @param {Schemas['UploadSettlement']} settlement */
    updateSettlement: (settlement) => client.put('/uploads/settlement', settlement),

    /** @returns {Promise<Schemas['UnusedNumberReport'][]>} */
    listUnusedNumberReports: () => client.get('/unused-number-reports'),
  };
}
