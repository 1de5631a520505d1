/** @typedef {import('./schema').components['schemas']} Schemas */

export function createDevicesApi(client) {
  return {
    /** @returns {Promise<Schemas['Device'][]>} */
    listDevices: () => client.get('/devices'),

    revokeDevice: (deviceId) => client.post(`/devices/${deviceId}/revoke`),
  };
}
