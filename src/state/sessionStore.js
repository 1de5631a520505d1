import { replaceEqualDeep } from '@tanstack/react-query';
import { createStore } from 'zustand/vanilla';
import { createMutex, ignoreError } from '../services/offline/concurrency';
import { createSessionStorage } from '../services/offline/sessionStorage';

const SIGNED_OUT = {
  token: null,
  qrKeys: {},
  user: null,
  stores: [],
  activeStoreId: null,
  isExpired: false,
};

/** Returns the store that the user works in, or null. */
export function selectActiveStore({ stores, activeStoreId }) {
  return stores.find((store) => store.id === activeStoreId) ?? null;
}

// QR keys are kept apart from their stores, because only secure storage may hold them.
function toStoreState(stores, preferredStoreId) {
  const activeStore = stores.find((store) => store.id === preferredStoreId) ?? stores[0];
  return {
    stores: stores.map(({ qrKey, ...store }) => ({ ...store, hasQrKey: Boolean(qrKey) })),
    qrKeys: Object.fromEntries(stores.map((store) => [store.id, store.qrKey])),
    activeStoreId: activeStore?.id ?? null,
  };
}

/**
 * Creates the store of the signed-in user and their stores. It calls `eraseUserData` at sign-out
 * and before another user signs in.
 */
export function createSessionStore({ eraseUserData, ...dependencies }) {
  const state = createStore(() => SIGNED_OUT);
  const storage = createSessionStorage(dependencies);
  const runExclusive = createMutex();
  let installationId;

  async function writeSession({ token, qrKeys, user, stores, activeStoreId }) {
    await storage.writeProfile({ user, stores, activeStoreId });
    await storage.writeCredentials({ userId: user.id, token, qrKeys });
  }

  // The server is the source of the store list, so an unsaved change returns with the next refresh.
  async function updateSession(changes) {
    const current = state.getState();
    const next = replaceEqualDeep(current, { ...current, ...changes });
    if (!current.user || next === current) return;
    state.setState(next);
    await runExclusive(() => writeSession(next)).catch(ignoreError);
  }

  function listStoresWithKeys() {
    const { stores, qrKeys } = state.getState();
    return stores.map((store) => ({ ...store, qrKey: qrKeys[store.id] }));
  }

  function setStores(stores, preferredStoreId = state.getState().activeStoreId) {
    return updateSession(toStoreState(stores, preferredStoreId));
  }

  return {
    ...state,
    getInstallationId: () => installationId,
    getActiveStore: () => selectActiveStore(state.getState()),
    getQrKey: (storeId) => state.getState().qrKeys[storeId] ?? null,
    setStores,
    selectStore: (storeId) => setStores(listStoresWithKeys(), storeId),

    /** Adds or replaces one store, as the server returned it. */
    saveStore(store, { select = false } = {}) {
      const storesById = new Map([...listStoresWithKeys(), store].map((item) => [item.id, item]));
      return setStores([...storesById.values()], select ? store.id : undefined);
    },

    async restoreSession() {
      installationId = await storage.loadInstallationId();
      const [profile, credentials] = await Promise.all([
        storage.readProfile(),
        storage.readCredentials(),
      ]);
      if (!profile) {
        // Completes a sign-out that was interrupted.
        await Promise.allSettled([storage.removeCredentials(), eraseUserData()]);
      } else if (credentials?.userId === profile.user.id) {
        state.setState({ ...profile, token: credentials.token, qrKeys: credentials.qrKeys });
      }
    },

    beginSession: ({ token, user, stores }) =>
      runExclusive(async () => {
        const previousProfile = await storage.readProfile();
        if (previousProfile?.user.id !== user.id) {
          await storage.removeProfile();
          await eraseUserData();
        }
        const storeState = toStoreState(stores, previousProfile?.activeStoreId);
        const session = { ...storeState, token, user, isExpired: false };
        // With full storage the session lasts until the app closes, which lets it send the queue.
        await writeSession(session).catch(ignoreError);
        state.setState(session);
      }),

    /** Drops the credentials but keeps the data, which the same user finds again after sign-in. */
    expireSession() {
      state.setState({ ...SIGNED_OUT, isExpired: true });
      return runExclusive(storage.removeCredentials).catch(ignoreError);
    },

    endSession() {
      state.setState(SIGNED_OUT);
      return runExclusive(() =>
        Promise.allSettled([storage.removeProfile(), storage.removeCredentials(), eraseUserData()]),
      );
    },
  };
}
