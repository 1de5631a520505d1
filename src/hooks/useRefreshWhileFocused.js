import { useNavigation } from '@react-navigation/native';
import { useEffect, useEffectEvent } from 'react';
import { useServices } from '../context/ServicesContext';

const REFRESH_INTERVAL_MS = 60_000;

/** Calls `refreshData` when the user returns to the screen, and every minute while they see it. */
export function useRefreshWhileFocused(refreshData) {
  const navigation = useNavigation();
  const { appState } = useServices();

  const refreshIfVisible = useEffectEvent(() => {
    if (navigation.isFocused() && appState.isActive()) refreshData();
  });

  useEffect(() => {
    const timer = setInterval(() => refreshIfVisible(), REFRESH_INTERVAL_MS);
    const unsubscribe = navigation.addListener('focus', () => refreshIfVisible());
    return () => {
      clearInterval(timer);
      unsubscribe();
    };
  }, [navigation]);
}
