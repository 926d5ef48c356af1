import {
  type FavouriteTrip,
  getLastLeg,
  type StopTime,
  type TripResponse,
} from '@departure-tracker/domain';
import type { ReactNode } from 'react';

import { Section } from '../../components/base/Section';
import { useIsOnline } from '../../hooks/useIsOnline';
import { useNetwork } from '../../network/NetworkContext';
import { formatSavedTime } from '../../presentation/getFavouriteDisplay';
import { getSectionIndexes } from '../../presentation/getSectionIndexes';
import { StopPicker } from './StopPicker';
import type { StopChange } from './useFavouriteForm';

/** The choices keep the boarding stop before the alighting stop, and a transfer between them. */
function listStopChoices({ tripRun, onwardTripRun, journey }: TripResponse): {
  boardingStops: StopTime[];
  alightingStops: StopTime[];
} {
  const lastRun = onwardTripRun ?? tripRun;
  const { alightingIndex } = getSectionIndexes(tripRun, journey.legs[0]);
  const { boardingIndex } = getSectionIndexes(lastRun, getLastLeg(journey));
  return {
    boardingStops: tripRun.stops.slice(0, alightingIndex),
    alightingStops: lastRun.stops.slice(boardingIndex + 1),
  };
}

interface StopFieldsProps {
  trip: FavouriteTrip;
  tripResponse: TripResponse | undefined;
  onChange: (change: StopChange) => void;
}

export function StopFields({ trip, tripResponse, onChange }: StopFieldsProps): ReactNode {
  const line = useNetwork().getLine(trip.legs[0].lineId);
  // The server supplies the departure time of a newly chosen stop.
  const choices = useIsOnline() && tripResponse ? listStopChoices(tripResponse) : undefined;
  return (
    <Section title={`${formatSavedTime(trip.schedDepTime)} ${line.name} ${line.mode}`}>
      <StopPicker
        label="From"
        stationId={trip.originId}
        stops={choices?.boardingStops ?? []}
        onSelect={(originId) => onChange({ originId })}
      />
      <StopPicker
        label="To"
        stationId={trip.destId}
        stops={choices?.alightingStops ?? []}
        onSelect={(destId) => onChange({ destId })}
      />
    </Section>
  );
}
