// Any other failure leaves the outcome open, so the request stays stored and is repeated.
function isFinalRefusal(error) {
  return error.kind === 'refused' && error.code !== 'NOT_A_MEMBER';
}

/**
 * Creates the reserve and return requests. Each is saved before it is sent and kept until the
 * server answers it, so a lost response or a crash strands no block. Callers run one at a time.
 */
export function createBlockRequests({ numberBlocks, getStoreApi, random }) {
  const { getRecord, updateRecord } = numberBlocks;

  // A delayed copy of a refused request can still succeed, so the next request reuses its id.
  function finishReserveRequest(storeId, block) {
    return updateRecord(storeId, ({ blocks, reserveRequest, refusedRequestIdByPeriod }) => ({
      blocks: block ? [...blocks, { ...block, next: block.start }] : blocks,
      reserveRequest: null,
      refusedRequestIdByPeriod: {
        ...refusedRequestIdByPeriod,
        [reserveRequest.period]: block ? undefined : reserveRequest.id,
      },
    }));
  }

  async function sendReserveRequest(storeId) {
    const { reserveRequest } = getRecord(storeId);
    try {
      const block = await getStoreApi(storeId).numbers.reserveBlock(reserveRequest);
      await finishReserveRequest(storeId, block);
    } catch (error) {
      if (isFinalRefusal(error)) await finishReserveRequest(storeId, null);
      throw error;
    }
  }

  async function sendReturnRequests(storeId) {
    for (const { blockId, next } of getRecord(storeId).returnRequests) {
      await getStoreApi(storeId).numbers.returnBlock(blockId, next).catch(ignoreFinalRefusal);
      await updateRecord(storeId, ({ returnRequests }) => ({
        returnRequests: returnRequests.filter((request) => request.blockId !== blockId),
      }));
    }
  }

  return {
    async repeatStoredRequests(storeId) {
      await sendReturnRequests(storeId);
      if (getRecord(storeId).reserveRequest) {
        await sendReserveRequest(storeId).catch(ignoreFinalRefusal);
      }
    },

    /** Call `repeatStoredRequests` first: a record holds one reserve request. */
    async reserveBlock(storeId, { period, canTakeLastBlock }) {
      const id = getRecord(storeId).refusedRequestIdByPeriod[period] ?? random.createId();
      await updateRecord(storeId, () => ({ reserveRequest: { id, period, canTakeLastBlock } }));
      await sendReserveRequest(storeId);
    },

    /** Deletes the blocks that `isSelected` accepts, and only then tells the server. */
    async returnBlocks(storeId, isSelected) {
      if (!getRecord(storeId).blocks.some(isSelected)) return;
      await updateRecord(storeId, ({ blocks, returnRequests }) => ({
        blocks: blocks.filter((block) => !isSelected(block)),
        returnRequests: [
          ...returnRequests,
          ...blocks.filter(isSelected).map(({ id, next }) => ({ blockId: id, next })),
        ],
      }));
      await sendReturnRequests(storeId);
    },
  };
}

/** A rejection handler that rethrows every error except a final refusal. */
export function ignoreFinalRefusal(error) {
  if (!isFinalRefusal(error)) throw error;
}
