import { createStore } from 'zustand/vanilla';
import { createMutex } from '../services/offline/concurrency';

function getKeyPrefix(storeId) {
  return `store:${storeId}:stockDraft:`;
}

/** Returns the key of a store's draft, both in storage and in the state's `draftsByKey`. */
export function getStockDraftKey(storeId, draftName) {
  return `${getKeyPrefix(storeId)}${draftName}`;
}

/** Creates the store of unposted purchases, counts and transfers. Every change is saved at once. */
export function createStockDraftStore({ records }) {
  const state = createStore(() => ({
    draftsByKey: {},
    loadedStoreIds: [],
    hasStorageError: false,
  }));
  const runExclusive = createMutex();

  async function accessStorage(task) {
    try {
      await runExclusive(task);
      state.setState({ hasStorageError: false });
    } catch {
      state.setState({ hasStorageError: true });
    }
  }

  async function readDrafts(storeId) {
    const savedDrafts = Object.fromEntries(await records.readByPrefix(getKeyPrefix(storeId)));
    state.setState(({ draftsByKey }) => ({ draftsByKey: { ...savedDrafts, ...draftsByKey } }));
  }

  return {
    ...state,

    async loadDrafts(storeId) {
      if (state.getState().loadedStoreIds.includes(storeId)) return;
      await accessStorage(() => readDrafts(storeId));
      state.setState(({ loadedStoreIds }) => ({ loadedStoreIds: [...loadedStoreIds, storeId] }));
    },

    /** A null `draft` discards it. */
    saveDraft(key, draft) {
      state.setState(({ draftsByKey }) => ({ draftsByKey: { ...draftsByKey, [key]: draft } }));
      return accessStorage(() => {
        const latestDraft = state.getState().draftsByKey[key];
        return latestDraft ? records.write(key, latestDraft) : records.remove(key);
      });
    },

    /** Empties the memory at sign-out. The saved drafts are erased with their store's other data. */
    clearDrafts: () => state.setState(state.getInitialState()),
  };
}
