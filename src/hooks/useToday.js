import { getTaipeiDay } from '@palmtill/domain';
import { useCallback, useSyncExternalStore } from 'react';
import { useServices } from '../context/ServicesContext';

const CHECK_INTERVAL_MS = 60_000;

/** Returns the current Taipei day as `yyyy-MM-dd`, and re-renders after midnight. */
export function useToday() {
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

  return useSyncExternalStore(subscribeToTime, () => getTaipeiDay(clock.now()));
}
