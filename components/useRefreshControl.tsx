import { useState } from 'react';
import { RefreshControl } from 'react-native';

import { checkConnection, useIsOnline } from '@/lib/connectivity/connectivityStore';
import { useColors } from '@/theme';

/** A pull-to-refresh control that spins for the user's own pull only, never a background refetch. */
export function useRefreshControl(onRefresh: (() => Promise<unknown>) | undefined) {
  const colors = useColors();
  const isOnline = useIsOnline();
  const [isRefreshing, setIsRefreshing] = useState(false);
  if (!onRefresh) return undefined;

  const startRefresh = () => {
    checkConnection();
    setIsRefreshing(true);
    void onRefresh().finally(() => setIsRefreshing(false));
  };

  return (
    <RefreshControl
      // An offline refetch is paused until the connection returns.
      refreshing={isRefreshing && isOnline}
      onRefresh={startRefresh}
      tintColor={colors.brand}
      colors={[colors.brand]}
      progressBackgroundColor={colors.surface}
    />
  );
}
