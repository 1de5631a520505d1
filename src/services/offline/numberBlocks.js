import {
  advanceBlockCursor,
  applyClockAdjustment,
  findIssuingBlock,
  getPeriod,
  getSaleReadiness,
} from '@palmtill/domain';
import { createStore } from 'zustand/vanilla';
import { ApiError } from '../api/ApiError';
import { createClockAdjustmentMeter } from './clockAdjustment';
import { createMutex, ignoreError } from './concurrency';

const KEY_PREFIX = 'numbers:';
const CLOCK_CHECK_KEY = 'clockCheck';

// One record per store, so that a block and the request that adds or removes it change together.
const EMPTY_RECORD = {
  blocks: [],
  reserveRequest: null,
  refusedRequestIdByPeriod: {},
  returnRequests: [],
  availabilityByPeriod: {},
};

/** Returns the store's blocks, unacknowledged requests and last known availability. */
export function selectNumberRecord({ recordsByStoreId }, storeId) {
  return recordsByStoreId[storeId] ?? EMPTY_RECORD;
}

/** Applies `getSaleReadiness` to the store's record. */
export function selectSaleReadiness(state, storeId, now) {
  const { clockCheck } = state;
  return getSaleReadiness({ ...selectNumberRecord(state, storeId), clockCheck }, now);
}

/** Deletes every store's blocks from storage, without returning them. */
export function removeSavedBlocks(records) {
  return records.removeByPrefix(KEY_PREFIX);
}

/** Creates the store of this phone's number blocks. It never waits for the network. */
export function createNumberBlocks({ records, clock }) {
  const state = createStore(() => ({ recordsByStoreId: {}, clockCheck: null }));
  const runExclusive = createMutex();
  const measureAdjustmentMs = createClockAdjustmentMeter(clock);
  const getRecord = (storeId) => selectNumberRecord(state.getState(), storeId);

  function setRecord(storeId, changes) {
    state.setState(({ recordsByStoreId }) => ({
      recordsByStoreId: { ...recordsByStoreId, [storeId]: { ...getRecord(storeId), ...changes } },
    }));
  }

  function advanceCursor(invoice) {
    const { storeId } = invoice;
    setRecord(storeId, { blocks: advanceBlockCursor(getRecord(storeId).blocks, invoice) });
  }

  /** Saves the changes that `getChanges(record)` returns. A failed write changes nothing. */
  function updateRecord(storeId, getChanges) {
    return runExclusive(async () => {
      const changes = getChanges(getRecord(storeId));
      await records.write(KEY_PREFIX + storeId, { ...getRecord(storeId), ...changes });
      if (changes) setRecord(storeId, changes);
    });
  }

  const saveCursors = (storeId) => updateRecord(storeId, () => null);

  async function saveClockCheck(clockCheck) {
    const isChanged = clockCheck !== state.getState().clockCheck;
    // Subscribers are notified even without a change, because readiness also depends on the time.
    state.setState({ clockCheck });
    if (isChanged) await records.write(CLOCK_CHECK_KEY, clockCheck).catch(ignoreError);
  }

  return {
    ...state,
    getRecord,
    updateRecord,
    saveCursors,

    /** Loads every store's record. A saved cursor can be behind `queuedInvoices`. */
    async loadBlocks(queuedInvoices) {
      for (const [key, record] of await records.readByPrefix(KEY_PREFIX)) {
        setRecord(key.slice(KEY_PREFIX.length), record);
      }
      queuedInvoices.forEach(advanceCursor);
      state.setState({ clockCheck: await records.read(CLOCK_CHECK_KEY) });
    },

    /** Applies what the server reported, also if it cannot be saved. */
    async recordServerStatus(storeId, { availabilityByPeriod, clockCheck }) {
      // `clockCheck` already includes the adjustments so far.
      measureAdjustmentMs();
      setRecord(storeId, { availabilityByPeriod });
      await saveClockCheck(clockCheck);
      await saveCursors(storeId).catch(ignoreError);
    },

    /** Accepts, without the server, a clock that was corrected since the previous call. */
    recheckClock: () =>
      saveClockCheck(applyClockAdjustment(state.getState().clockCheck, measureAdjustmentMs())),

    /**
     * Calls `commitInvoice({ block, now })`, which stores an invoice numbered `block.next` and
     * resolves to it. The cursor advances only if it does.
     */
    issueNumber: (storeId, commitInvoice) =>
      runExclusive(async () => {
        const now = clock.now();
        const { blockedCode } = selectSaleReadiness(state.getState(), storeId, now);
        if (blockedCode) {
          const message = `Store ${storeId} cannot issue at ${now.toISOString()}: ${blockedCode}`;
          throw new ApiError({ kind: 'refused', code: blockedCode, message });
        }
        const block = findIssuingBlock(getRecord(storeId).blocks, getPeriod(now));
        advanceCursor(await commitInvoice({ block, now }));
      }),
  };
}
