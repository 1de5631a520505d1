/** @typedef {import('./schema').components['schemas']} Schemas */

export function createAuthApi(client) {
  return {
    /**
     * @param {Schemas['SignInRequest']} credentials
     * @returns {Promise<Schemas['SignInResult']>}
     */
    signInWithGoogle: (credentials) => client.post('/auth/google', credentials),

    signOut: () => client.delete('/auth/session'),
  };
}
