import {
  countNumbers,
  getPeriod,
  isBookletAligned,
  listMissingSellerFields,
  sumBy,
} from '@palmtill/domain';
import { withTransaction } from '../../db/transaction.js';
import { ApiError } from '../../errors/ApiError.js';
import { addNumberRange } from '../numbers/rangeService.js';
import { findStore, lockOwner, lockStore } from '../stores/queries.js';
import { assertSellerApproved } from '../uploads/sellerApproval.js';
import { listOwnerRanges } from './queries.js';
import { readRangeFile } from './rangeFile.js';

function countSharedNumbers(left, right) {
  if (left.period !== right.period || left.prefix !== right.prefix) return 0;
  const start = Math.max(left.start, right.start);
  return Math.max(countNumbers({ start, end: Math.min(left.end, right.end) }), 0);
}

function refuseRow(code, details) {
  return { status: 'refused', error: { code, details } };
}

function classifyRange(range, { currentPeriod, storedRanges, newRanges }) {
  if (range.period < currentPeriod) return refuseRow('PERIOD_ENDED');

  const countOverlap = (otherRange) => countSharedNumbers(range, otherRange);
  // Summed, because a range that was split is stored in parts.
  if (sumBy(storedRanges, countOverlap) === countNumbers(range)) return { status: 'existing' };
  const storedRange = storedRanges.find(countOverlap);
  if (storedRange) return refuseRow('RANGE_OVERLAP', { storeName: storedRange.storeName });
  return newRanges.some(countOverlap) ? refuseRow('RANGE_REPEATED_IN_FILE') : { status: 'new' };
}

/** Marks each row of the platform's range file as new, existing or refused. Saves nothing. */
export async function previewRangeImport(dependencies, actor, bytes) {
  const { pool, clock } = dependencies;
  await assertSellerApproved(dependencies, pool, actor.storeId);
  const store = await findStore(pool, actor.storeId);
  const currentPeriod = getPeriod(clock.now());
  const storedRanges = await listOwnerRanges(pool, actor.userId, currentPeriod);

  const newRanges = [];
  const rows = (await readRangeFile(bytes, store.taxId)).map((row) => {
    if (row.error) return { ...row, status: 'refused' };
    const result = classifyRange(row.range, { currentPeriod, storedRanges, newRanges });
    if (result.status === 'new') newRanges.push(row.range);
    return { ...row, ...result };
  });
  return { rows };
}

/** Adds a part of a split range to another store of the same business. */
async function addBranchRange(dependencies, db, sourceStore, range) {
  const store = await lockStore(db, range.storeId);
  if (store?.ownerId !== sourceStore.ownerId) throw new ApiError('NOT_FOUND');
  if (store.taxId !== sourceStore.taxId) throw new ApiError('RANGE_OTHER_TAX_ID');
  if (!isBookletAligned(range)) throw new ApiError('RANGE_SPLIT_UNALIGNED');

  // One tax ID is one registered business, so a store without these fields takes the source's.
  const seller = {
    registeredName: store.registeredName ?? sourceStore.registeredName ?? sourceStore.name,
    address: store.address ?? sourceStore.address,
  };
  if (listMissingSellerFields({ ...store, ...seller }).length > 0) {
    throw new ApiError('RANGE_BRANCH_INCOMPLETE', { storeName: store.name });
  }
  return addNumberRange(dependencies, db, store.id, { ...range, seller });
}

/** Adds all `ranges`, each to its `storeId`, or none of them. */
export function importRanges(dependencies, actor, { ranges, seller }) {
  return withTransaction(dependencies.pool, async (db) => {
    await lockOwner(db, actor.userId);
    const sourceStore = { ...(await lockStore(db, actor.storeId)), ...seller };
    const addedRanges = [];
    for (const range of ranges) {
      addedRanges.push(
        range.storeId === actor.storeId
          ? await addNumberRange(dependencies, db, actor.storeId, { ...range, seller })
          : await addBranchRange(dependencies, db, sourceStore, range),
      );
    }
    return addedRanges;
  });
}
