import { getLastLeg, type TripResponse } from '@departure-tracker/domain';
import { type ReactNode, useState } from 'react';

import { Box } from '../../components/base/Box';
import { Button } from '../../components/base/Button';
import { Card } from '../../components/base/Card';
import { getSectionIndexes } from '../../presentation/getSectionIndexes';
import { LegTimeline } from './LegTimeline';
import { TransferNote } from './TransferNote';

interface TimelineProps {
  trip: TripResponse;
  onSelectDestination: (stationId: string) => void;
}

function hasStopsOutsideJourney({ tripRun, onwardTripRun, journey }: TripResponse): boolean {
  const lastRun = onwardTripRun ?? tripRun;
  return (
    getSectionIndexes(tripRun, journey.legs[0]).boardingIndex > 0 ||
    getSectionIndexes(lastRun, getLastLeg(journey)).alightingIndex < lastRun.stops.length - 1
  );
}

export function Timeline({ trip, onSelectDestination }: TimelineProps): ReactNode {
  const { tripRun, onwardTripRun, journey } = trip;
  const [firstLeg, onwardLeg] = journey.legs;
  const [showsAllStops, setShowsAllStops] = useState(false);

  function selectDestination(stationId: string): void {
    // Keeps the later stops in view, so that the rider can choose again.
    setShowsAllStops(true);
    onSelectDestination(stationId);
  }

  return (
    <Card>
      <Box paddingBottom="s">
        <LegTimeline
          tripRun={tripRun}
          leg={firstLeg}
          showsAllStops={showsAllStops}
          onSelectDestination={onwardLeg ? undefined : selectDestination}
        />
        {onwardTripRun && onwardLeg && (
          <>
            <TransferNote journey={journey} onwardLeg={onwardLeg} />
            <LegTimeline
              tripRun={onwardTripRun}
              leg={onwardLeg}
              showsAllStops={showsAllStops}
              onSelectDestination={selectDestination}
            />
          </>
        )}
      </Box>
      {hasStopsOutsideJourney(trip) && (
        <Button
          label={showsAllStops ? 'Show only my stops' : 'Show all stops'}
          onPress={() => setShowsAllStops(!showsAllStops)}
        />
      )}
    </Card>
  );
}
