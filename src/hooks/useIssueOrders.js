import { useState } from 'react';
import { useServices } from '../context/ServicesContext';
import { getStoreQueryKey } from '../state/createQueryClient';
import { useActiveStoreId } from './useActiveStore';
import { useDeviceNumbers } from './useNumbers';
import { useStoreMutation } from './useStoreMutation';

/** Issues `{ orderKeys, collectsShipping }` batch by batch. `issuedCount` is the progress. */
export function useIssueOrders(importId, { onSuccess, onError }) {
  const { numberSync, queryClient, sync } = useServices();
  const storeId = useActiveStoreId();
  const { heldCount } = useDeviceNumbers();
  const [issuedCount, setIssuedCount] = useState(0);

  async function issueAllBatches(api, request) {
    let remainingCount = request.orderKeys.length;
    while (remainingCount > 0) {
      ({ remainingCount } = await api.onlineOrders.issueBatch(importId, request));
      setIssuedCount(request.orderKeys.length - remainingCount);
    }
  }

  // The server uses only unreserved numbers, so this phone returns its own if they cover a shortage.
  async function issueOrders(api, request) {
    try {
      await issueAllBatches(api, request);
    } catch (error) {
      if (error.code !== 'NOT_ENOUGH_NUMBERS') throw error;
      if (error.details.availableCount + heldCount < error.details.requiredCount) throw error;
      await numberSync.withBlocksReturned([storeId], () => issueAllBatches(api, request));
    }
  }

  function refreshStoreData() {
    return Promise.allSettled([
      queryClient.invalidateQueries({ queryKey: getStoreQueryKey(storeId, []) }),
      numberSync.refreshNumbers(),
      sync.refreshCatalog(),
    ]);
  }

  const mutation = useStoreMutation({
    mutationFn: issueOrders,
    invalidates: [],
    onMutate: () => setIssuedCount(0),
    onSuccess,
    onError,
    // Also after a failure, which can follow batches that were issued.
    onSettled: refreshStoreData,
  });
  return { ...mutation, issuedCount };
}
