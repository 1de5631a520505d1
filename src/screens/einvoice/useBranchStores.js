import { useActiveStore } from '../../hooks/useActiveStore';
import { useSession } from '../../hooks/useSession';

/** Returns the owner's other stores with the active store's tax ID, which can share its ranges. */
export function useBranchStores() {
  const { id, taxId } = useActiveStore();
  return useSession().stores.filter(
    (store) => store.id !== id && store.role === 'owner' && store.taxId === taxId,
  );
}
