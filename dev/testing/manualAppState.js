import { createStore } from 'zustand/vanilla';

/** An app state adapter that is in the foreground until `setActive(false)`. */
export function createManualAppState() {
  const store = createStore(() => true);
  return {
    isActive: () => store.getState(),
    subscribe: (listener) => store.subscribe((isActive) => listener(isActive)),
    setActive: (isActive) => store.setState(isActive),
  };
}
