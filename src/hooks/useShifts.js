import { useEffect, useState } from 'react';
import { useServices } from '../context/ServicesContext';
import { getStoreQueryKey } from '../state/createQueryClient';
import { useActiveStoreId } from './useActiveStore';
import { useQueueActions, useQueueEntries } from './useQueue';
import { useStoreMutation } from './useStoreMutation';
import { useStorePagedQuery } from './useStorePagedQuery';
import { useStoreQuery } from './useStoreQuery';

const SHIFTS_KEY = ['shifts'];
const CURRENT_SHIFT_KEY = ['shifts', 'current'];

/** Queries the user's open shift on this phone, and saves its ID for sales that are made offline. */
export function useCurrentShift() {
  const { cartStore } = useServices();
  const storeId = useActiveStoreId();
  const query = useStoreQuery({
    queryKey: CURRENT_SHIFT_KEY,
    queryFn: (api) => api.shifts.getCurrentShift(),
    persist: true,
  });
  const shift = query.data;

  useEffect(() => {
    if (shift !== undefined) {
      cartStore.getState().setShiftId(storeId, shift?.id ?? null);
    }
  }, [cartStore, storeId, shift]);

  return query;
}

export function useShifts() {
  return useStorePagedQuery({
    queryKey: SHIFTS_KEY,
    fetchPage: (api, cursor) => api.shifts.listShifts(cursor),
  });
}

export function useShift(shiftId) {
  return useStoreQuery({
    queryKey: ['shifts', shiftId],
    queryFn: (api) => api.shifts.getShift(shiftId),
  });
}

/** Returns the shift's queue entries whose status is `status`: 'pending' or 'failed'. */
export function useUnsentShiftEntries(shiftId, status) {
  return useQueueEntries().filter(
    (entry) => entry.invoice.shiftId === shiftId && entry.status === status,
  );
}

/**
 * A write that returns a shift. The result is cached, so that the screens and the next sale have it
 * even if the refetch fails. `isOpening` makes it the current shift.
 */
function useShiftMutation(mutationFn, { isOpening = false } = {}) {
  const { queryClient } = useServices();
  const storeId = useActiveStoreId();

  function cacheShift(shift) {
    const currentKey = getStoreQueryKey(storeId, CURRENT_SHIFT_KEY);
    queryClient.setQueryData(getStoreQueryKey(storeId, ['shifts', shift.id]), shift);
    if (isOpening || queryClient.getQueryData(currentKey)?.id === shift.id) {
      queryClient.setQueryData(currentKey, shift.closedAt ? null : shift);
    }
  }

  return useStoreMutation({ mutationFn, invalidates: [SHIFTS_KEY], onSuccess: cacheShift });
}

export function useOpenShift() {
  const [id] = useState(useServices().random.createId);
  return useShiftMutation((api, opening) => api.shifts.openShift({ id, ...opening }), {
    isOpening: true,
  });
}

export function useAddCashMove(shiftId) {
  const [id] = useState(useServices().random.createId);
  return useShiftMutation((api, move) => api.shifts.addCashMove(shiftId, { id, ...move }));
}

/** Sends the shift's queued sales first, and fails if one of them cannot be sent. */
export function useCloseShift(shiftId) {
  const pendingEntries = useUnsentShiftEntries(shiftId, 'pending');
  const { retryQueue, syncInvoice } = useQueueActions();

  return useShiftMutation(async (api, closing) => {
    if (pendingEntries.length > 0) {
      await retryQueue();
    }
    for (const { invoice } of pendingEntries) {
      await syncInvoice(invoice.id);
    }
    return api.shifts.closeShift(shiftId, closing);
  });
}
