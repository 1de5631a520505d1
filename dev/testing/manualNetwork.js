import { createStore } from 'zustand/vanilla';

/** A network adapter that is online until `setOnline(false)`. */
export function createManualNetwork() {
  const store = createStore(() => true);
  return {
    fetchIsOnline: async () => store.getState(),
    subscribe: (listener) => store.subscribe((isOnline) => listener(isOnline)),
    setOnline: (isOnline) => store.setState(isOnline),
  };
}
