/** @typedef {import('./schema').components['schemas']} Schemas */

export function createShiftsApi(client) {
  return {
    /** @returns {Promise<Schemas['ShiftPage']>} */
    listShifts: (cursor) => client.get('/shifts', { params: { cursor } }),

    /** @returns {Promise<Schemas['Shift'] | null>} */
    getCurrentShift: async () => (await client.get('/shifts/current')).shift ?? null,

    /** @returns {Promise<Schemas['Shift']>} */
    getShift: (shiftId) => client.get(`/shifts/${shiftId}`),

    /** @param {Schemas['ShiftOpening']} opening */
    openShift: (opening) => client.post('/shifts', opening),

    /** @param {Schemas['CashMoveInput']} move */
    addCashMove: (shiftId, move) => client.post(`/shifts/${shiftId}/cash-moves`, move),

    /** @param {Schemas['ShiftClosing']} closing */
    closeShift: (shiftId, closing) => client.post(`/shifts/${shiftId}/close`, closing),
  };
}
