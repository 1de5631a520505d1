import { useState } from 'react';
import { RefreshControl } from 'react-native';
import { useUnistyles } from 'react-native-unistyles';

/** Returns a pull-to-refresh control that spins until `onRefresh` settles, if there is one. */
export function useRefreshControl(onRefresh) {
  const { theme } = useUnistyles();
  const [isRefreshing, setIsRefreshing] = useState(false);

  async function handleRefresh() {
    setIsRefreshing(true);
    // The screen's query reports a failure; the control only has to stop.
    await Promise.allSettled([onRefresh()]);
    setIsRefreshing(false);
  }

  if (!onRefresh) {
    return undefined;
  }
  return (
    <RefreshControl
      refreshing={isRefreshing}
      onRefresh={handleRefresh}
      colors={[theme.colors.accent]}
      tintColor={theme.colors.textSecondary}
      progressBackgroundColor={theme.colors.surface}
    />
  );
}
