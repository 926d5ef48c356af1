import type { TripResponse } from '@departure-tracker/domain';
import type { UseQueryResult } from '@tanstack/react-query';
import type { ReactNode } from 'react';

import { isPermanentError } from '../../api/ApiError';
import { useNavigator } from '../../navigation/ScreenContext';
import { EmptyState } from '../base/EmptyState';
import { QueryFallback } from '../live/QueryFallback';

/** What to show instead of a trip that has not loaded, or that has left the timetable. */
export function TripFallback({ query }: { query: UseQueryResult<TripResponse> }): ReactNode {
  const navigator = useNavigator();
  if (!isPermanentError(query.error)) {
    return <QueryFallback query={query} />;
  }
  return (
    <EmptyState
      icon="calendar"
      title="This trip is no longer in the timetable"
      message="It may have finished, or the timetable has changed."
      actions={[{ label: 'Find a trip', onPress: () => navigator.resetToTab('TripFinder') }]}
    />
  );
}
