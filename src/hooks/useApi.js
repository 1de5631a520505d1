import { useServices } from '../context/ServicesContext';
import { useActiveStoreId } from './useActiveStore';

/** Returns the API modules, bound to `storeId` or else to the active store. */
export function useApi(storeId) {
  const activeStoreId = useActiveStoreId();
  return useServices().getStoreApi(storeId ?? activeStoreId);
}
