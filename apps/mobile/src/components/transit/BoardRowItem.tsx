import type { BoardKind, BoardRow } from '@departure-tracker/domain';
import { memo, type ReactNode } from 'react';

import { useNavigator } from '../../navigation/ScreenContext';
import { appendDetail, getBoardRowDisplay } from '../../presentation/RunDisplay';
import { useDisplayContext } from '../live/FreshnessProvider';
import { RunRow } from './RunRow';

/** A looping trip calls at a station twice, so the key includes the time. */
export function getBoardRowKey({ serviceDate, tripId, stopTime }: BoardRow): string {
  return [serviceDate, tripId, stopTime.schedDep].join('/');
}

interface BoardRowItemProps {
  boardRow: BoardRow;
  kind: BoardKind;
  countdown?: string;
}

/** Memoised: the query cache keeps the identity of each row that a poll did not change. */
export const BoardRowItem = memo(function BoardRowItem({
  boardRow,
  kind,
  countdown,
}: BoardRowItemProps): ReactNode {
  const navigator = useNavigator();
  const isArrival = kind === 'arrivals';
  const display = getBoardRowDisplay(
    boardRow,
    isArrival ? 'arrival' : 'departure',
    useDisplayContext(),
  );

  function openTrip(): void {
    const { tripId, serviceDate, stopTime } = boardRow;
    const section = isArrival
      ? { destId: stopTime.stationId, schedArr: stopTime.schedArr ?? undefined }
      : { originId: stopTime.stationId, schedDep: stopTime.schedDep ?? undefined };
    navigator.pushScreen('TripDetail', { journeyReference: { tripId, serviceDate, ...section } });
  }

  return <RunRow runDisplay={appendDetail(display, countdown)} onPress={openTrip} />;
});
