import { useServices } from '../context/ServicesContext';
import { useActiveStoreId } from './useActiveStore';
import { useRefreshNumbers } from './useNumbers';
import { useStoreMutation } from './useStoreMutation';
import { useStoreQuery } from './useStoreQuery';

export function useNumberRanges() {
  return useStoreQuery({
    queryKey: ['numberRanges'],
    queryFn: (api) => api.numbers.listRanges(),
    persist: true,
  });
}

function useRangeMutation(mutationFn) {
  return useStoreMutation({ mutationFn, onSuccess: useRefreshNumbers() });
}

export function useCreateNumberRange() {
  return useRangeMutation((api, range) => api.numbers.createRange(range));
}

/** Corrects an unused range, after returning this phone's blocks of it. */
export function useUpdateNumberRange() {
  const { numberSync } = useServices();
  const storeId = useActiveStoreId();
  return useRangeMutation((api, { id, ...changes }) =>
    numberSync.withRangeReturned(storeId, id, () => api.numbers.updateRange(id, changes)),
  );
}

/** Deletes an unused range, after returning this phone's blocks of it. */
export function useDeleteNumberRange() {
  const { numberSync } = useServices();
  const storeId = useActiveStoreId();
  return useRangeMutation((api, id) =>
    numberSync.withRangeReturned(storeId, id, () => api.numbers.deleteRange(id)),
  );
}
