import Constants from 'expo-constants';

/** Returns the settings that `app.config.js` embedded in the build. */
export function readConfig() {
  const { extra, scheme, version } = Constants.expoConfig;
  return {
    apiUrl: extra.apiUrl,
    googleClientId: extra.googleClientId,
    appVersion: version,
    scheme,
  };
}
