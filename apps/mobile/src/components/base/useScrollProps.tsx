import { useState } from 'react';
import { RefreshControl, type ScrollViewProps } from 'react-native';

import { useIsOnline } from '../../hooks/useIsOnline';
import { useTheme } from '../../theme/useTheme';

export type RefreshHandler = () => Promise<unknown>;

/** The padding, keyboard behaviour and pull to refresh that every scrolling screen shares. */
export function useScrollProps(onRefresh: RefreshHandler | undefined): ScrollViewProps {
  const { colors, spacing } = useTheme();
  const isOnline = useIsOnline();
  const [isRefreshing, setIsRefreshing] = useState(false);

  function handleRefresh(): void {
    setIsRefreshing(true);
    void onRefresh?.().finally(() => setIsRefreshing(false));
  }

  return {
    contentContainerStyle: { padding: spacing.m, paddingBottom: spacing.xl },
    keyboardDismissMode: 'on-drag',
    keyboardShouldPersistTaps: 'handled',
    refreshControl: onRefresh && (
      <RefreshControl
        // Offline, a refetch is paused until the connection returns.
        refreshing={isRefreshing && isOnline}
        onRefresh={handleRefresh}
        tintColor={colors.textMuted}
        colors={[colors.accent]}
        progressBackgroundColor={colors.surface}
      />
    ),
  };
}
