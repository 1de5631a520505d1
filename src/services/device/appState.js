import { AppState } from 'react-native';

// iOS reports "inactive" while a system dialog covers the app, which is still on screen.
const isForeground = (state) => state !== 'background';

/** Reports whether the app is in the foreground. */
export function createAppState() {
  return {
    isActive: () => isForeground(AppState.currentState),
    subscribe(listener) {
      const subscription = AppState.addEventListener('change', (state) =>
        listener(isForeground(state)),
      );
      return () => subscription.remove();
    },
  };
}
