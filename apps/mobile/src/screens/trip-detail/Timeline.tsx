import type { TripResponse } from '@departure-tracker/domain';
import { memo, type ReactNode, useState } from 'react';

import { Box } from '../../components/base/Box';
import { Button } from '../../components/base/Button';
import { Card } from '../../components/base/Card';
import { Text } from '../../components/base/Text';
import { useDisplayContext } from '../../components/live/FreshnessProvider';
import { LegTimeline } from './LegTimeline';
import { listTimelineStops } from './listTimelineStops';
import { TransferNote } from './TransferNote';

interface TimelineProps extends Pick<
  TripResponse,
  'tripRun' | 'onwardTripRun' | 'journey' | 'destIds'
> {
  onSelectDestination: (stationId: string) => void;
}

export const Timeline = memo(function Timeline({
  tripRun,
  onwardTripRun,
  journey,
  destIds,
  onSelectDestination,
}: TimelineProps): ReactNode {
  const context = useDisplayContext();
  const [showsAllStops, setShowsAllStops] = useState(false);
  const [firstLeg, onwardLeg] = journey.legs;
  const firstStops = listTimelineStops(tripRun, firstLeg, onwardLeg ? [] : destIds, context);
  const onwardStops =
    onwardTripRun && onwardLeg ? listTimelineStops(onwardTripRun, onwardLeg, destIds, context) : [];
  const allStops = [...firstStops, ...onwardStops];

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
            onSelectDestination={selectDestination}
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
        {allStops.some((stop) => stop.isCollapsible) && (
          <Button
            label={showsAllStops ? 'Show fewer stops' : 'Show all stops'}
            onPress={() => setShowsAllStops(!showsAllStops)}
          />
        )}
      </Card>
      {allStops.some((stop) => stop.canBeDestination) && (
        <Text variant="caption" paddingHorizontal="xs">
          Tap a stop to make it the destination.
        </Text>
      )}
    </>
  );
});
