/** @typedef {import('./schema').components['schemas']} Schemas */

/** Number ranges, and the blocks that phones reserve from them. */
export function createNumbersApi(client) {
  return {
    /** @returns {Promise<Schemas['NumberRange'][]>} */
    listRanges: () => client.get('/number-ranges'),

    /**
     * @param {Schemas['NewNumberRange']} range
     * @returns {Promise<Schemas['NumberRange']>}
     */
    createRange: (range) => client.post('/number-ranges', range),

    /**
     * @param {Schemas['NumberRangeChanges']} changes
     * @returns {Promise<Schemas['NumberRange']>}
     */
    updateRange: (rangeId, changes) => client.put(`/number-ranges/${rangeId}`, changes),

    deleteRange: (rangeId) => client.delete(`/number-ranges/${rangeId}`),

    /** @returns {Promise<Schemas['NumberAvailability']>} */
    getAvailability: () => client.get('/number-availability'),

    /**
     * @param {Schemas['NumberBlockRequest']} request
     * @returns {Promise<Schemas['NumberBlock']>}
     */
    reserveBlock: (request) => client.post('/number-ranges/reserve', request),

    /** Returns the block's numbers from `next` to its end. */
    returnBlock: (blockId, next) => client.post(`/number-blocks/${blockId}/return`, { next }),
  };
}
