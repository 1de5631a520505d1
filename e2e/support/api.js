import { randomUUID } from 'node:crypto';
import { API_URL } from './environment';

/** Returns `{ get, post, put, patch, delete }`. Each resolves with the response's JSON body. */
export function createApiClient({ token, storeId } = {}) {
  async function sendRequest(method, path, body) {
    const response = await fetch(API_URL + path, {
      method,
      headers: {
        ...(body && { 'Content-Type': 'application/json' }),
        ...(token && { Authorization: `Bearer ${token}` }),
        ...(storeId && { 'X-Store-Id': storeId }),
      },
      body: JSON.stringify(body),
    });
    const text = await response.text();
    if (!response.ok) {
      throw new Error(`${method} ${path} returned ${response.status}: ${text}`);
    }
    return text ? JSON.parse(text) : undefined;
  }

  return {
    get: (path) => sendRequest('GET', path),
    post: (path, body) => sendRequest('POST', path, body),
    put: (path, body) => sendRequest('PUT', path, body),
    patch: (path, body) => sendRequest('PATCH', path, body),
    delete: (path) => sendRequest('DELETE', path),
  };
}

/** Signs in as `{ email }`, as the demo `{ account }`, or by default as a new identity. */
export async function createSession(identity = {}) {
  const api = createApiClient();
  const { idToken, nonceSecret } = await api.post('/dev/id-tokens', identity);
  return api.post('/auth/google', {
    idToken,
    nonceSecret,
    installationId: randomUUID(),
    deviceName: 'Back office',
  });
}
