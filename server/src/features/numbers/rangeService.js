import { getPeriod, listMissingSellerFields, numberRangeSchema } from '@palmtill/domain';
import { withTransaction } from '../../db/transaction.js';
import { ApiError } from '../../errors/ApiError.js';
import { parseInput } from '../../http/parseInput.js';
import { findStore, lockOwner } from '../stores/queries.js';
import { applyStoreChanges } from '../stores/service.js';
import { assertSellerApproved } from '../uploads/sellerApproval.js';
import {
  findOverlappingRange,
  findRange,
  insertRange,
  listRanges,
  lockRange,
  removeRange,
  saveRange,
} from './rangeQueries.js';

function hasSameNumbers(left, right) {
  return ['period', 'prefix', 'start', 'end'].every((field) => left[field] === right[field]);
}

function assertPeriodOpen({ period }, now) {
  if (period < getPeriod(now)) throw new ApiError('PERIOD_ENDED', { field: 'period' });
}

function assertChangeable(range, now) {
  const size = range.end - range.start + 1;
  assertPeriodOpen(range, now);
  if (range.remaining < size) throw new ApiError('RANGE_IN_USE');
  if (range.unreservedCount < size) throw new ApiError('RANGE_RESERVED');
}

async function assertNoOverlap(db, storeId, range) {
  const overlappingRange = await findOverlappingRange(db, storeId, range);
  if (overlappingRange) {
    throw new ApiError('RANGE_OVERLAP', { storeName: overlappingRange.storeName });
  }
}

// Also locks the store, so that its tax ID cannot change between the approval and the insert.
async function completeSeller(db, store, seller) {
  const registeredName = seller?.registeredName?.trim() || store.registeredName || store.name;
  const changedStore = await applyStoreChanges(db, store.id, { ...seller, registeredName });
  const [field] = listMissingSellerFields(changedStore);
  if (field) throw new ApiError('SELLER_FIELD_REQUIRED', { field });
}

/** Adds a range, and saves the `seller` fields that it requires, in the caller's transaction. */
export async function addNumberRange(dependencies, db, storeId, { id, seller, ...input }) {
  const range = { id, ...parseInput(numberRangeSchema, input) };
  const now = dependencies.clock.now();
  const store = await findStore(db, storeId);
  await lockOwner(db, store.ownerId);
  const storedRange = await findRange(db, storeId, id);
  if (storedRange && hasSameNumbers(storedRange, range)) return storedRange;

  assertPeriodOpen(range, now);
  await completeSeller(db, store, seller);
  await assertSellerApproved(dependencies, db, storeId);
  await assertNoOverlap(db, storeId, range);
  if (!(await insertRange(db, storeId, range, now))) throw new ApiError('ID_CONFLICT');
  return findRange(db, storeId, id);
}

export function listNumberRanges({ pool }, actor) {
  return listRanges(pool, actor.storeId);
}

export function createNumberRange(dependencies, actor, input) {
  return withTransaction(dependencies.pool, (db) =>
    addNumberRange(dependencies, db, actor.storeId, input),
  );
}

/** Corrects a range from which nothing is issued or reserved. */
export function updateNumberRange(dependencies, { userId, storeId }, { id, ...input }) {
  const range = { id, ...parseInput(numberRangeSchema, input) };
  const now = dependencies.clock.now();
  return withTransaction(dependencies.pool, async (db) => {
    await lockOwner(db, userId);
    const storedRange = await lockRange(db, storeId, id);
    if (!storedRange) throw new ApiError('NOT_FOUND');
    if (hasSameNumbers(storedRange, range)) return storedRange;

    assertChangeable(storedRange, now);
    assertPeriodOpen(range, now);
    await assertSellerApproved(dependencies, db, storeId);
    await assertNoOverlap(db, storeId, range);
    await saveRange(db, range);
    return findRange(db, storeId, id);
  });
}

/** Deletes a range from which nothing is issued or reserved. A repeated call succeeds. */
export function deleteNumberRange({ pool, clock }, actor, rangeId) {
  return withTransaction(pool, async (db) => {
    const range = await lockRange(db, actor.storeId, rangeId);
    if (!range) return;
    assertChangeable(range, clock.now());
    await removeRange(db, rangeId);
  });
}
