import { removeSavedBlocks } from './numberBlocks';
import { parseRecord, serializeRecord } from './recordFormat';

const INSTALLATION_ID_KEY = 'installationId';
const PROFILE_KEY = 'session:profile';
const CREDENTIALS_KEY = 'session.credentials';

/**
 * Persists the session in two parts. The credentials `{ userId, token, qrKeys }` go to secure
 * storage, and the profile `{ user, stores, activeStoreId }` goes to AsyncStorage.
 */
export function createSessionStorage({ records, secureStore, random }) {
  return {
    async loadInstallationId() {
      const storedId = await records.read(INSTALLATION_ID_KEY);
      if (storedId) return storedId;
      // The iOS keychain survives a reinstall, but the number blocks of that session do not.
      await secureStore.removeItem(CREDENTIALS_KEY);
      // The server refuses an invoice that is numbered from another installation's block.
      await removeSavedBlocks(records);
      const installationId = random.createId();
      await records.write(INSTALLATION_ID_KEY, installationId);
      return installationId;
    },

    // Android cannot decrypt the item after a keystore reset. The user then signs in again.
    readCredentials: () =>
      secureStore.getItem(CREDENTIALS_KEY).then(
        (text) => parseRecord(CREDENTIALS_KEY, text),
        () => null,
      ),
    writeCredentials: (credentials) =>
      secureStore.setItem(CREDENTIALS_KEY, serializeRecord(credentials)),
    removeCredentials: () => secureStore.removeItem(CREDENTIALS_KEY),

    readProfile: () => records.read(PROFILE_KEY),
    writeProfile: (profile) => records.write(PROFILE_KEY, profile),
    removeProfile: () => records.remove(PROFILE_KEY),
  };
}
