import type { ReactNode } from 'react';

import { formatDate } from '../../presentation/formatDate';
import { EmptyState } from '../base/EmptyState';
import { useDisplayContext } from '../live/FreshnessProvider';

export function UnpublishedTimetable(): ReactNode {
  const { network, today } = useDisplayContext();
  return (
    <EmptyState
      icon="calendar"
      title="Timetable not published yet"
      message={`Last published day: ${formatDate(network.lastServiceDate, today)}. Check again closer to your trip.`}
    />
  );
}
