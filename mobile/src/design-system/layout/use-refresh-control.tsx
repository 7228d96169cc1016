import { useState } from 'react';
import { RefreshControl } from 'react-native';
import { checkConnectivity, useIsOnline } from '../../services';
import { useTheme } from '../theme/ThemeProvider';

/** A pull-to-refresh control that spins for the user's own pull, not for background refetches. */
export function useRefreshControl(onRefresh: (() => Promise<unknown>) | undefined) {
  const { colors } = useTheme();
  const isOnline = useIsOnline();
  const [isRefreshing, setIsRefreshing] = useState(false);
  if (!onRefresh) return undefined;

  return (
    <RefreshControl
      // Offline, a refetch stays pending until the connection returns.
      refreshing={isRefreshing && isOnline}
      onRefresh={() => {
        checkConnectivity();
        setIsRefreshing(true);
        void onRefresh().finally(() => setIsRefreshing(false));
      }}
      tintColor={colors.muted}
      colors={[colors.accent]}
      progressBackgroundColor={colors.card}
    />
  );
}
