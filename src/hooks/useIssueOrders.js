import { useState } from 'react';
import { useServices } from '../context/ServicesContext';
import { getStoreQueryKey } from '../state/createQueryClient';
import { useActiveStoreId } from './useActiveStore';
import { useStoreMutation } from './useStoreMutation';

/**
 * Issues `{ orderKeys, collectsShipping, needsDeviceNumbers }` batch by batch, with `issuedCount` as
 * the progress. With `needsDeviceNumbers`, this phone first returns its numbers to the server.
 */
export function useIssueOrders(importId, { onSuccess, onError }) {
  const { numberSync, queryClient, sync } = useServices();
  const storeId = useActiveStoreId();
  const [issuedCount, setIssuedCount] = useState(0);

  async function issueAllBatches(api, request) {
    let remainingCount = request.orderKeys.length;
    while (remainingCount > 0) {
      ({ remainingCount } = await api.onlineOrders.issueBatch(importId, request));
      setIssuedCount(request.orderKeys.length - remainingCount);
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
    mutationFn: (api, { needsDeviceNumbers, ...request }) =>
      needsDeviceNumbers
        ? numberSync.withBlocksReturned([storeId], () => issueAllBatches(api, request))
        : issueAllBatches(api, request),
    invalidates: [],
    onMutate: () => setIssuedCount(0),
    onSuccess,
    onError,
    // Also after a failure, which can follow batches that were issued.
    onSettled: refreshStoreData,
  });
  return { ...mutation, issuedCount };
}
