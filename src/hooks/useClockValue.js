import { useCallback, useSyncExternalStore } from 'react';
import { useServices } from '../context/ServicesContext';

const CHECK_INTERVAL_MS = 60_000;

/** Returns the primitive `selectValue(now)`, and re-renders when time changes it. */
export function useClockValue(selectValue) {
  const { appState, clock } = useServices();

  const subscribeToTime = useCallback(
    (listener) => {
      const timer = setInterval(listener, CHECK_INTERVAL_MS);
      const unsubscribe = appState.subscribe(listener);
      return () => {
        clearInterval(timer);
        unsubscribe();
      };
    },
    [appState],
  );

  return useSyncExternalStore(subscribeToTime, () => selectValue(clock.now()));
}
