import { useState, type ReactElement } from 'react';
import { RefreshControl, type RefreshControlProps } from 'react-native';

import { useTheme } from '@/theme';

/** Returns the `refreshControl` of a list or a `Screen`, which spins until the result of `onRefresh` settles. */
export function useRefreshControl(
  onRefresh: () => unknown,
): ReactElement<RefreshControlProps> {
  const { colors } = useTheme();
  const [isRefreshing, setIsRefreshing] = useState(false);

  return (
    <RefreshControl
      refreshing={isRefreshing}
      tintColor={colors.primary}
      colors={[colors.primary]}
      progressBackgroundColor={colors.surface}
      onRefresh={() => {
        setIsRefreshing(true);
        void Promise.resolve(onRefresh()).finally(() => setIsRefreshing(false));
      }}
    />
  );
}
