import {
  countHeldNumbers,
  findIssuingBlock,
  formatInvoiceNumber,
  getPeriod,
} from '@palmtill/domain';
import { useMutation } from '@tanstack/react-query';
import { useCallback, useEffect } from 'react';
import { useStore } from 'zustand';
import { useShallow } from 'zustand/react/shallow';
import { useServices } from '../context/ServicesContext';
import { ignoreError } from '../services/offline/concurrency';
import { selectNumberRecord, selectSaleReadiness } from '../services/offline/numberBlocks';
import { useActiveStoreId } from './useActiveStore';
import { useIsOnline } from './useIsOnline';
import { useStoreMutation } from './useStoreMutation';

/**
 * Tells checkout whether it can issue an invoice, and why not. While it is mounted, the phone may
 * take the store's last free block. `isChecking` means that the server's answer may still unblock it.
 */
export function useSaleReadiness() {
  const { numberBlocks, numberSync, clock } = useServices();
  const storeId = useActiveStoreId();
  const isOnline = useIsOnline();
  const readiness = useStore(
    numberBlocks,
    useShallow((state) => selectSaleReadiness(state, storeId, clock.now())),
  );
  const { mutate, isIdle, isPending } = useMutation({ mutationFn: numberSync.refreshNumbers });

  useEffect(() => numberSync.openCheckout(), [numberSync]);
  useEffect(() => {
    if (isOnline) mutate();
  }, [mutate, storeId, isOnline]);

  return {
    ...readiness,
    isChecking: !readiness.canSell && isOnline && (isIdle || isPending),
    recheck: () => mutate(),
  };
}

/** Returns the numbers that this phone holds for the active store. Counts are this period's. */
export function useDeviceNumbers() {
  const { numberBlocks, clock } = useServices();
  const storeId = useActiveStoreId();
  const { blocks, availabilityByPeriod } = useStore(numberBlocks, (state) =>
    selectNumberRecord(state, storeId),
  );
  const period = getPeriod(clock.now());
  const issuingBlock = findIssuingBlock(blocks, period);
  return {
    blocks: blocks
      .filter((block) => block.period >= period)
      .map((block) => ({ ...block, remaining: countHeldNumbers([block], block.period) })),
    heldCount: countHeldNumbers(blocks, period),
    unreservedCount: availabilityByPeriod[period]?.unreservedCount ?? 0,
    nextNumber: issuingBlock ? formatInvoiceNumber(issuingBlock.prefix, issuingBlock.next) : null,
  };
}

/** Returns a function to call after the store's ranges changed. It never rejects. */
export function useRefreshNumbers() {
  const { numberSync, refreshStores } = useServices();
  return useCallback(
    () => Promise.allSettled([numberSync.refreshNumbers(), refreshStores()]),
    [numberSync, refreshStores],
  );
}

/** Reserves one more block for the current period. */
export function useReserveNumbers() {
  const { numberSync } = useServices();
  const storeId = useActiveStoreId();
  return useStoreMutation({
    mutationFn: () => numberSync.reserveExtraBlock(storeId),
    onSuccess: () => numberSync.refreshNumbers().catch(ignoreError),
  });
}
