import {
  NUMBER_BLOCK_SIZE,
  RESERVE_THRESHOLD,
  countHeldNumbers,
  createClockCheck,
  getPeriod,
  isClockCorrect,
  listReservePeriods,
} from '@palmtill/domain';
import { createBlockRequests, ignoreFinalRefusal } from './blockRequests';
import { coalesceCalls, createMutex } from './concurrency';

function canGetBlock(record, period, canTakeLastBlock) {
  const { unreservedCount = 0, deviceCount = 0 } = record.availabilityByPeriod[period] ?? {};
  if (unreservedCount > (canTakeLastBlock ? 0 : NUMBER_BLOCK_SIZE)) return true;
  // The server counts more numbers for this phone if it granted a delayed copy of a refused request.
  const wasRefused = Boolean(record.refusedRequestIdByPeriod[period]);
  return wasRefused && deviceCount > countHeldNumbers(record.blocks, period);
}

/** Creates the policy that decides when this phone reserves and returns numbers. */
export function createNumberSync({ session, numberBlocks, getStoreApi, clock, random }) {
  const requests = createBlockRequests({ numberBlocks, getStoreApi, random });
  const runExclusive = createMutex();
  let openCheckoutCount = 0;

  async function fetchServerStatus(storeId) {
    await requests.repeatStoredRequests(storeId);
    const sentAt = clock.now();
    const { serverTime, periods } = await getStoreApi(storeId).numbers.getAvailability();
    await numberBlocks.recordServerStatus(storeId, {
      clockCheck: createClockCheck({ serverTime, sentAt, receivedAt: clock.now() }),
      availabilityByPeriod: Object.fromEntries(periods.map((item) => [item.period, item])),
    });
  }

  async function reserveIfNeeded(storeId, period) {
    const record = numberBlocks.getRecord(storeId);
    const heldCount = countHeldNumbers(record.blocks, period);
    const canTakeLastBlock = openCheckoutCount > 0;
    if (heldCount >= RESERVE_THRESHOLD || !canGetBlock(record, period, canTakeLastBlock)) return;

    await requests.reserveBlock(storeId, { period, canTakeLastBlock }).catch(ignoreFinalRefusal);
    await fetchServerStatus(storeId);
    // A block that another phone returned can be too short to reach the threshold.
    if (countHeldNumbers(numberBlocks.getRecord(storeId).blocks, period) > heldCount) {
      await reserveIfNeeded(storeId, period);
    }
  }

  async function refreshActiveStore() {
    const storeId = session.getState().activeStoreId;
    if (!storeId) return;
    await numberBlocks.recheckClock();
    await fetchServerStatus(storeId);
    const now = clock.now();
    if (!isClockCorrect(numberBlocks.getState().clockCheck, now)) return;
    for (const period of listReservePeriods(now)) await reserveIfNeeded(storeId, period);
    await requests.returnBlocks(storeId, (block) => block.period < getPeriod(now));
  }

  // The status request comes first, so that a phone that cannot reach the server keeps its numbers.
  async function returnBlocksIfReachable(storeId, isSelected) {
    const { blocks, reserveRequest, returnRequests } = numberBlocks.getRecord(storeId);
    if (!blocks.some(isSelected) && !reserveRequest && returnRequests.length === 0) return;
    await fetchServerStatus(storeId);
    await requests.returnBlocks(storeId, isSelected);
  }

  return {
    /** Checks the clock and tops up the active store's numbers. */
    refreshNumbers: coalesceCalls(runExclusive, refreshActiveStore),

    /** Permits taking the store's last free block until the returned function is called. */
    openCheckout() {
      openCheckoutCount += 1;
      return function closeCheckout() {
        openCheckoutCount -= 1;
      };
    },

    reserveExtraBlock: (storeId) =>
      runExclusive(async () => {
        const period = getPeriod(clock.now());
        await requests.repeatStoredRequests(storeId);
        await requests.reserveBlock(storeId, { period, canTakeLastBlock: true });
      }),

    /** Returns this phone's unused blocks of a range, and reserves none until `changeRange` ends. */
    withRangeReturned: (storeId, rangeId, changeRange) =>
      runExclusive(async () => {
        const isSelected = (block) => block.rangeId === rangeId && block.next === block.start;
        await returnBlocksIfReachable(storeId, isSelected);
        return changeRange();
      }),

    /** Returns the stores' blocks where it can, and reserves none until `endSession` ends. */
    withBlocksReturned: (storeIds, endSession) =>
      runExclusive(async () => {
        await Promise.allSettled(storeIds.map((id) => returnBlocksIfReachable(id, () => true)));
        return endSession();
      }),
  };
}
