import { useStore } from 'zustand';
import { useServices } from '../context/ServicesContext';
import { selectActiveStore } from '../state/sessionStore';

/** Returns the user, their stores and the session's actions. `isExpired` is true after a 401. */
export function useSession() {
  const { session, signIn, signOut, refreshStores } = useServices();
  const { user, stores, activeStoreId, isExpired } = useStore(session);
  return {
    isSignedIn: user !== null,
    isExpired,
    user,
    stores,
    activeStore: selectActiveStore({ stores, activeStoreId }),
    signIn,
    signOut,
    refreshStores,
    selectStore: session.selectStore,
    saveStore: session.saveStore,
  };
}
