import { useState } from 'react';
import { useStore } from 'zustand';
import { useServices } from '../context/ServicesContext';
import { selectActiveStore } from '../state/sessionStore';

/**
 * Returns the store that the user works in, or null if there has been none. A screen keeps its last
 * store while it animates out after a sign-out.
 */
export function useActiveStore() {
  const activeStore = useStore(useServices().session, selectActiveStore);
  const [lastStore, setLastStore] = useState(activeStore);
  if (activeStore && activeStore !== lastStore) setLastStore(activeStore);
  return activeStore ?? lastStore;
}

export function useActiveStoreId() {
  return useActiveStore()?.id ?? null;
}

export function useIsOwner() {
  return useActiveStore()?.role === 'owner';
}
