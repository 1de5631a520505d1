/** @typedef {import('./schema').components['schemas']} Schemas */

export function createStoresApi(client) {
  return {
    /** @returns {Promise<Schemas['Store'][]>} */
    listStores: () => client.get('/stores'),

    /**
     * @param {Schemas['NewStore']} store
     * @returns {Promise<Schemas['Store']>}
     */
    createStore: (store) => client.post('/stores', store),

    /**
     * @param {Schemas['StoreChanges']} changes
     * @returns {Promise<Schemas['Store']>}
     */
    updateStore: (changes) => client.patch('/stores/current', changes),

    /** @returns {Promise<Schemas['Store']>} */
    recordPrinter: (printerAddress) => client.put('/stores/current/printer', { printerAddress }),
  };
}
