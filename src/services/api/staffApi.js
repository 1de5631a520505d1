/** @typedef {import('./schema').components['schemas']} Schemas */

export function createStaffApi(client) {
  return {
    /** @returns {Promise<Schemas['Staff']>} */
    getStaff: () => client.get('/staff'),

    removeMember: (memberId) => client.delete(`/members/${memberId}`),

    /** @returns {Promise<Schemas['Invite']>} */
    createInvite: ({ id, email }) => client.post('/invites', { id, email }),

    /** @returns {Promise<Schemas['Invite']>} */
    resendInvite: (inviteId) => client.post(`/invites/${inviteId}/resend`),

    cancelInvite: (inviteId) => client.delete(`/invites/${inviteId}`),

    /** @returns {Promise<Schemas['Store']>} */
    acceptInvite: (code) => client.post('/join', { code }),
  };
}
