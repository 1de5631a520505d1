import { createStore } from 'zustand/vanilla';
import { createMutex } from '../services/offline/concurrency';

const EMPTY_DRAFT = { id: null, revision: 0, lines: [] };

function getKeyPrefix(storeId) {
  return `store:${storeId}:stockDraft:`;
}

/** Returns the key of a store's draft, both in storage and in the state's `draftsByKey`. */
export function getStockDraftKey(storeId, draftName) {
  return `${getKeyPrefix(storeId)}${draftName}`;
}

/** Returns a store's draft named `draftName`, or an empty draft whose `id` is null. */
export function selectDraft(state, storeId, draftName) {
  return state.draftsByKey[getStockDraftKey(storeId, draftName)] ?? EMPTY_DRAFT;
}

export function hasDraftLines(state, storeId, draftName) {
  return selectDraft(state, storeId, draftName).lines.length > 0;
}

/** Creates the store of unposted purchases, counts and transfers. Every change is saved at once. */
export function createStockDraftStore({ records }) {
  const state = createStore(() => ({
    draftsByKey: {},
    loadedStoreIds: [],
    hasStorageError: false,
  }));
  const runExclusive = createMutex();
  const unsavedKeys = new Set();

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

  // Changes made during a write share the next one, because a large count takes a megabyte.
  async function writeUnsavedDrafts() {
    for (const key of unsavedKeys) {
      const draft = state.getState().draftsByKey[key];
      await (draft ? records.write(key, draft) : records.remove(key));
      if (draft === state.getState().draftsByKey[key]) unsavedKeys.delete(key);
    }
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
      unsavedKeys.add(key);
      return accessStorage(writeUnsavedDrafts);
    },

    /** Empties the memory at sign-out. The saved drafts are erased with their store's other data. */
    clearDrafts: () => state.setState(state.getInitialState()),
  };
}
