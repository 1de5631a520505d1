import {
  listMissingSellerFields,
  MAX_STORE_COUNT,
  storeSchema,
  storeSetupSchema,
} from '@palmtill/domain';
import { withTransaction } from '../../db/transaction.js';
import { ApiError } from '../../errors/ApiError.js';
import { parseInput } from '../../http/parseInput.js';
import {
  findUserStore,
  hasNumberRange,
  insertStore,
  listUserStores,
  lockOwner,
  lockStore,
  saveStore,
  upsertMember,
} from './queries.js';

function assertSellerStaysValid(store, changedStore) {
  if (changedStore.taxId !== store.taxId) throw new ApiError('TAX_ID_LOCKED', { field: 'taxId' });
  const [field] = listMissingSellerFields(changedStore);
  if (field) throw new ApiError('SELLER_FIELD_REQUIRED', { field });
}

/** Validates and saves `changes` inside the caller's transaction, and returns the changed store. */
export async function applyStoreChanges(db, storeId, changes) {
  const store = await lockStore(db, storeId);
  const changedStore = { ...store, ...parseInput(storeSchema, { ...store, ...changes }) };
  if (await hasNumberRange(db, storeId)) assertSellerStaysValid(store, changedStore);
  await saveStore(db, changedStore);
  return changedStore;
}

async function addStore(db, store, now) {
  const isInserted = await insertStore(db, store, now);
  if (!isInserted) throw new ApiError('ID_CONFLICT');
  await upsertMember(db, { storeId: store.id, userId: store.ownerId, role: 'owner' });
}

export function listStores({ pool }, { userId }) {
  return listUserStores(pool, userId);
}

/** A repeated `id` updates the store, since the form may have changed after a lost response. */
export async function createStore({ pool, clock }, { userId }, { id, ...input }) {
  const fields = parseInput(storeSetupSchema, input);
  return withTransaction(pool, async (db) => {
    await lockOwner(db, userId);
    const stores = await listUserStores(db, userId);
    const ownedStores = stores.filter((store) => store.role === 'owner');

    if (ownedStores.some((store) => store.id === id)) {
      await applyStoreChanges(db, id, fields);
    } else if (ownedStores.length < MAX_STORE_COUNT) {
      await addStore(db, { id, ownerId: userId, ...fields }, clock.now());
    } else {
      throw new ApiError('STORE_LIMIT_REACHED', { maxStoreCount: MAX_STORE_COUNT });
    }
    return findUserStore(db, userId, id);
  });
}

export function updateStore({ pool }, { userId, storeId }, changes) {
  return withTransaction(pool, async (db) => {
    await applyStoreChanges(db, storeId, changes);
    return findUserStore(db, userId, storeId);
  });
}

export function recordPrinter(dependencies, actor, { printerAddress }) {
  const printerType = printerAddress ? 'bluetooth' : 'none';
  return updateStore(dependencies, actor, { printerType, printerAddress });
}
