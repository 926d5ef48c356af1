import type { ReactNode } from 'react';

import { useIsOnline } from '../../hooks/useIsOnline';
import { useNetwork } from '../../network/NetworkContext';
import { joinDetails } from '../../presentation/joinText';
import { Text } from '../base/Text';
import type { LiveQuery } from './LiveQuery';
import { useUpdateTime } from './useUpdateTime';

export function UpdateCaption({ query }: { query: LiveQuery }): ReactNode {
  const { isSampleData } = useNetwork().region;
  const updateTime = useUpdateTime(query.data);
  const isRefreshing = useIsOnline() && query.isStale && !query.error;
  if (!updateTime) {
    return null;
  }
  return (
    <Text variant="caption" paddingHorizontal="xs" flexShrink={1}>
      {joinDetails(
        `Updated ${updateTime}`,
        isRefreshing && 'Refreshing…',
        isSampleData && 'Sample data',
      )}
    </Text>
  );
}
