import Constants from 'expo-constants';

const API_PORT = process.env.EXPO_PUBLIC_API_PORT || '3000';

/**
 * Returns the dev server's URL, on the host that served the bundle. Flow tests run a server of
 * their own and name it in the `PALMTILL_API_URL` global.
 */
export function findApiUrl() {
  const { hostUri } = Constants.expoConfig;
  const { hostname } = hostUri ? new URL(`http://${hostUri}`) : window.location;
  return globalThis.PALMTILL_API_URL ?? `http://${hostname}:${API_PORT}`;
}
