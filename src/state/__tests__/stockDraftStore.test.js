import { createMemoryStorage } from '../../../dev/testing/memoryStorage';
import { createRecords } from '../../services/offline/records';
import { createStockDraftStore, getStockDraftKey } from '../stockDraftStore';

const STORE_ID = 'store-1';
const KEY = getStockDraftKey(STORE_ID, 'purchase');
const DRAFT = { id: 'draft-1', lines: [{ productId: 'tea', qty: 2 }] };

async function loadDraftStore(storage, storeId = STORE_ID) {
  const draftStore = createStockDraftStore({ records: createRecords(storage) });
  await draftStore.loadDrafts(storeId);
  return draftStore;
}

async function createSavedDraft() {
  const storage = createMemoryStorage();
  const draftStore = await loadDraftStore(storage);
  await draftStore.saveDraft(KEY, DRAFT);
  return { storage, draftStore };
}

test('a saved draft is loaded after a restart', async () => {
  const { storage } = await createSavedDraft();

  const draftStore = await loadDraftStore(storage);

  expect(draftStore.getState().draftsByKey).toEqual({ [KEY]: DRAFT });
});

test("another store's drafts are not loaded", async () => {
  const { storage } = await createSavedDraft();

  const draftStore = await loadDraftStore(storage, 'store-2');

  expect(draftStore.getState().draftsByKey).toEqual({});
});

test('discarding a draft removes it from storage', async () => {
  const { storage, draftStore } = await createSavedDraft();

  await draftStore.saveDraft(KEY, null);

  expect(await storage.getAllKeys()).toEqual([]);
});

test('changes made in quick succession share one write', async () => {
  const { storage, draftStore } = await createSavedDraft();
  const setItem = jest.spyOn(storage, 'setItem');

  await Promise.all(['a', 'b', 'c'].map((note) => draftStore.saveDraft(KEY, { ...DRAFT, note })));

  expect(setItem.mock.calls).toEqual([[KEY, expect.stringContaining('"note":"c"')]]);
});

test('a failed write keeps the draft in memory and is reported', async () => {
  const storage = {
    ...createMemoryStorage(),
    setItem: () => Promise.reject(new Error('Disk full')),
  };
  const draftStore = await loadDraftStore(storage);

  await draftStore.saveDraft(KEY, DRAFT);

  expect(draftStore.getState()).toMatchObject({
    draftsByKey: { [KEY]: DRAFT },
    hasStorageError: true,
  });
});
