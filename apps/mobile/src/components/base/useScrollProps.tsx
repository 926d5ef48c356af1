import { useQueryClient } from '@tanstack/react-query';
import { useState } from 'react';
import { RefreshControl, type ScrollViewProps } from 'react-native';

import { useIsOnline } from '../../hooks/useIsOnline';
import { useTheme } from '../../theme/useTheme';

/** The padding, keyboard behaviour and pull to refresh that every scrolling screen shares. */
export function useScrollProps(isRefreshable: boolean): ScrollViewProps {
  const { colors, spacing } = useTheme();
  const queryClient = useQueryClient();
  const isOnline = useIsOnline();
  const [isRefreshing, setIsRefreshing] = useState(false);

  function handleRefresh(): void {
    setIsRefreshing(true);
    // Only the visible screen's queries are active.
    void queryClient.refetchQueries({ type: 'active' }).finally(() => setIsRefreshing(false));
  }

  return {
    contentContainerStyle: { padding: spacing.m, paddingBottom: spacing.xl },
    keyboardDismissMode: 'on-drag',
    keyboardShouldPersistTaps: 'handled',
    refreshControl: isRefreshable ? (
      <RefreshControl
        // Offline, a refetch is paused until the connection returns.
        refreshing={isRefreshing && isOnline}
        onRefresh={handleRefresh}
        tintColor={colors.textMuted}
        colors={[colors.accent]}
        progressBackgroundColor={colors.surface}
      />
    ) : undefined,
  };
}
