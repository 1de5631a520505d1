import { useIsFocused, useNavigation, useNavigationState } from '@react-navigation/native';
import { useEffect, useState } from 'react';
import { useActiveStoreId } from '../../hooks/useActiveStore';

/**
 * Replaces the stack with Home, and `nextRouteName` above it, once another store has become active
 * or `isFinished` is true. Returns whether the screen is being left.
 */
export function useHomeRedirect({ isFinished, nextRouteName }) {
  const navigation = useNavigation();
  const isFocused = useIsFocused();
  const storeId = useActiveStoreId();
  const [initialStoreId] = useState(storeId);
  // The navigator registers Home only after it has rendered with a store.
  const isHomeRegistered = useNavigationState((state) => state.routeNames.includes('Home'));
  const isLeaving = isFinished || storeId !== initialStoreId;

  useEffect(() => {
    if (!isLeaving || !isHomeRegistered || !isFocused) return;
    const routes = ['Home', nextRouteName].filter(Boolean).map((name) => ({ name }));
    navigation.reset({ index: routes.length - 1, routes });
  }, [isLeaving, isHomeRegistered, isFocused, navigation, nextRouteName]);

  return isLeaving;
}
