import { CryptoDigestAlgorithm, digestStringAsync, randomUUID } from 'expo-crypto';
import { openAuthSessionAsync } from 'expo-web-browser';

const AUTHORIZATION_URL = 'https://accounts.google.com/o/oauth2/v2/auth';

function createSignInError(message) {
  return Object.assign(new Error(message), { code: 'GOOGLE_SIGN_IN_FAILED' });
}

/** Returns the ID token in the redirect's fragment, or null if the user declined. */
function readIdToken(redirectUrl, expectedState) {
  const parameters = new URLSearchParams(redirectUrl.split('#')[1]);
  if (parameters.get('state') !== expectedState) {
    throw createSignInError('state in the redirect does not match the request');
  }
  if (parameters.get('error') === 'access_denied') return null;
  if (!parameters.get('id_token')) {
    throw createSignInError(`The redirect has no id_token (error: ${parameters.get('error')})`);
  }
  return parameters.get('id_token');
}

/**
 * Signs in with OpenID Connect in the system browser. Google does not redirect to a custom scheme,
 * so it redirects to the server's callback page, which forwards the result to the app.
 */
export function createGoogleSignIn({ apiUrl, googleClientId, scheme }) {
  return {
    /** Resolves to `{ idToken, nonceSecret }`, or to null if the user cancels. */
    async requestIdToken() {
      const state = randomUUID();
      const nonceSecret = randomUUID();
      const query = new URLSearchParams({
        client_id: googleClientId,
        redirect_uri: `${apiUrl.replace(/\/$/, '')}/auth/google/callback`,
        response_type: 'id_token',
        scope: 'openid email profile',
        prompt: 'select_account',
        state,
        nonce: await digestStringAsync(CryptoDigestAlgorithm.SHA256, nonceSecret),
      });

      const result = await openAuthSessionAsync(
        `${AUTHORIZATION_URL}?${query}`,
        `${scheme}://auth`,
      );
      const idToken = result.type === 'success' ? readIdToken(result.url, state) : null;
      return idToken && { idToken, nonceSecret };
    },
  };
}
