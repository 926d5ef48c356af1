import type { FavouriteTrip, TripResponse } from '@departure-tracker/domain';
import type { ReactNode } from 'react';

import { Section } from '../../components/base/Section';
import { useIsOnline } from '../../hooks/useIsOnline';
import { useNetwork } from '../../network/NetworkContext';
import { formatSavedTime } from '../../presentation/getFavouriteDisplay';
import { StopPicker } from './StopPicker';
import type { StopChange } from './useFavouriteForm';

interface StopFieldsProps {
  trip: FavouriteTrip;
  tripResponse: TripResponse | undefined;
  onChange: (change: StopChange) => void;
}

export function StopFields({ trip, tripResponse, onChange }: StopFieldsProps): ReactNode {
  const line = useNetwork().getLine(trip.legs[0].lineId);
  // The server supplies the departure time of a newly chosen stop.
  const choices = useIsOnline() ? tripResponse : undefined;
  return (
    <Section title={`${formatSavedTime(trip.schedDepTime)} ${line.name} ${line.mode}`}>
      <StopPicker
        label="From"
        stationId={trip.originId}
        optionIds={choices?.originIds ?? []}
        onSelect={(originId) => onChange({ originId })}
      />
      <StopPicker
        label="To"
        stationId={trip.destId}
        optionIds={choices?.destIds ?? []}
        onSelect={(destId) => onChange({ destId })}
      />
    </Section>
  );
}
