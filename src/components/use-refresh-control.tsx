import type { ReactElement } from 'react';
import { RefreshControl, type RefreshControlProps } from 'react-native';

import { useRefresh } from '@/queries/use-refresh';
import { useTheme } from '@/theme/use-theme';

/** Returns a list's `refreshControl`. Android clones it, so it cannot be a wrapper component. */
export function useRefreshControl(): ReactElement<RefreshControlProps> {
  const { colors } = useTheme();
  const { isRefreshing, refreshScreen } = useRefresh();
  return (
    <RefreshControl
      refreshing={isRefreshing}
      onRefresh={refreshScreen}
      tintColor={colors.textSecondary}
      colors={[colors.onAccent]}
      progressBackgroundColor={colors.accent}
    />
  );
}
