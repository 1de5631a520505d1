import {
  MAX_RESERVED_NUMBER_COUNT,
  NUMBER_BLOCK_SIZE,
  addPeriods,
  getNumberShortageCode,
  getPeriod,
} from '@palmtill/domain';
import { withTransaction } from '../../db/transaction.js';
import { ApiError } from '../../errors/ApiError.js';
import {
  findDeviceBlock,
  insertDeviceBlock,
  listPeriodCounts,
  listUnreservedSpans,
  lockPeriodRanges,
  shortenBlock,
} from './blockQueries.js';
import { listUnexpiredHolds } from './holdQueries.js';

/** Like `listPeriodCounts`, but numbers that the server holds count as another device's. */
async function listAvailableCounts(db, actor, periods, now) {
  const holds = await listUnexpiredHolds(db, actor.storeId, now);
  return (await listPeriodCounts(db, actor, periods)).map((counts) => {
    const hold = holds.find(({ period }) => period === counts.period);
    const heldCount = Math.min(hold?.numberCount ?? 0, counts.unreservedCount);
    return {
      ...counts,
      unreservedCount: counts.unreservedCount - heldCount,
      otherDeviceCount: counts.otherDeviceCount + heldCount,
    };
  });
}

function assertCanReserve(counts, blockSize, canTakeLastBlock) {
  if (counts.deviceCount + blockSize > MAX_RESERVED_NUMBER_COUNT) {
    throw new ApiError('RESERVE_LIMIT_REACHED', { maxNumberCount: MAX_RESERVED_NUMBER_COUNT });
  }
  if (!canTakeLastBlock && counts.unreservedCount <= NUMBER_BLOCK_SIZE) {
    throw new ApiError('LAST_BLOCK_WITHHELD');
  }
}

/** Reserves the period's first unreserved numbers, at most 50. A repeated `id` gets the same block. */
export function reserveBlock({ pool, clock }, actor, { id, period, canTakeLastBlock = true }) {
  return withTransaction(pool, async (db) => {
    const rangeIds = await lockPeriodRanges(db, actor.storeId, period);
    const storedBlock = await findDeviceBlock(db, actor, id);
    if (storedBlock?.period === period) return storedBlock;

    const [counts] = await listAvailableCounts(db, actor, [period], clock.now());
    const [span] = await listUnreservedSpans(db, rangeIds);
    if (!span || counts.unreservedCount === 0) {
      throw new ApiError(getNumberShortageCode({ ...counts, unreservedCount: 0 }));
    }
    const blockSize = Math.min(
      span.end - span.start + 1,
      counts.unreservedCount,
      NUMBER_BLOCK_SIZE,
    );
    assertCanReserve(counts, blockSize, canTakeLastBlock);

    const block = { ...span, id, period, end: span.start + blockSize - 1 };
    const isInserted = await insertDeviceBlock(db, actor.deviceId, block, clock.now());
    if (!isInserted) throw new ApiError('ID_CONFLICT');
    return block;
  });
}

/** Makes the numbers from `next` to the end of the acting phone's block available again. */
export async function returnBlock({ pool }, actor, { blockId, next }) {
  if (!(await findDeviceBlock(pool, actor, blockId))) throw new ApiError('NOT_FOUND');
  await shortenBlock(pool, blockId, next);
}

/** Reports the server's time and the unissued numbers of the current and the next period. */
export async function getAvailability({ pool, clock }, actor) {
  const now = clock.now();
  const period = getPeriod(now);
  const periods = await listAvailableCounts(pool, actor, [period, addPeriods(period, 1)], now);
  return { serverTime: now, periods };
}
