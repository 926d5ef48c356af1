import type { TripResponse } from '@departure-tracker/domain';
import { type ReactNode, useState } from 'react';

import { Box } from '../../components/base/Box';
import { Button } from '../../components/base/Button';
import { Card } from '../../components/base/Card';
import { Text } from '../../components/base/Text';
import { useDisplayContext } from '../../components/live/FreshnessProvider';
import { LegTimeline } from './LegTimeline';
import { listTimelineStops } from './listTimelineStops';
import { TransferNote } from './TransferNote';

interface TimelineProps {
  trip: TripResponse;
  onSelectDestination: (stationId: string) => void;
}

export function Timeline({ trip, onSelectDestination }: TimelineProps): ReactNode {
  const context = useDisplayContext();
  const [showsAllStops, setShowsAllStops] = useState(false);
  const { tripRun, onwardTripRun, journey } = trip;
  const [firstLeg, onwardLeg] = journey.legs;
  const firstStops = listTimelineStops(tripRun, firstLeg, context);
  const onwardStops =
    onwardTripRun && onwardLeg ? listTimelineStops(onwardTripRun, onwardLeg, context) : [];
  const lastLegStops = onwardLeg ? onwardStops : firstStops;

  function selectDestination(stationId: string): void {
    // Keeps the later stops in view, so that the rider can choose again.
    setShowsAllStops(true);
    onSelectDestination(stationId);
  }

  return (
    <>
      <Card>
        <Box paddingBottom="s">
          <LegTimeline
            tripRun={tripRun}
            stops={firstStops}
            showsAllStops={showsAllStops}
            onSelectDestination={onwardLeg ? undefined : selectDestination}
          />
          {onwardTripRun && onwardLeg && (
            <>
              <TransferNote journey={journey} onwardLeg={onwardLeg} />
              <LegTimeline
                tripRun={onwardTripRun}
                stops={onwardStops}
                showsAllStops={showsAllStops}
                onSelectDestination={selectDestination}
              />
            </>
          )}
        </Box>
        {[...firstStops, ...onwardStops].some((stop) => stop.isCollapsible) && (
          <Button
            label={showsAllStops ? 'Show fewer stops' : 'Show all stops'}
            onPress={() => setShowsAllStops(!showsAllStops)}
          />
        )}
      </Card>
      {lastLegStops.some((stop) => stop.canBeDestination) && (
        <Text variant="caption" paddingHorizontal="xs">
          Tap a stop to make it the destination.
        </Text>
      )}
    </>
  );
}
