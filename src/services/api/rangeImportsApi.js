/** @typedef {import('./schema').components['schemas']} Schemas */

export function createRangeImportsApi(client) {
  return {
    /** @returns {Promise<Schemas['RangeImportPreview']>} */
    previewImport: (bytes) => client.upload('/range-imports/preview', bytes),

    /**
     * @param {Schemas['RangeImport']} rangeImport
     * @returns {Promise<Schemas['NumberRange'][]>}
     */
    importRanges: (rangeImport) => client.post('/range-imports', rangeImport),
  };
}
