import type { Leg, TripRun } from '@departure-tracker/domain';
import type { ReactNode } from 'react';

import { Box } from '../../components/base/Box';
import { Row } from '../../components/base/Row';
import { Text } from '../../components/base/Text';
import { useDisplayContext } from '../../components/live/FreshnessProvider';
import { LineBadge } from '../../components/transit/LineBadge';
import { listTimelineStops } from './listTimelineStops';
import { TimelineRow } from './TimelineRow';

interface LegTimelineProps {
  tripRun: TripRun;
  leg: Leg;
  showsAllStops: boolean;
  /** Undefined for a leg that must end at the hub. */
  onSelectDestination: ((stationId: string) => void) | undefined;
}

export function LegTimeline({
  tripRun,
  leg,
  showsAllStops,
  onSelectDestination,
}: LegTimelineProps): ReactNode {
  const context = useDisplayContext();
  const line = context.network.getLine(tripRun.lineId);
  const stops = listTimelineStops(tripRun, leg, context).filter(
    (stop) => showsAllStops || stop.role !== 'outside',
  );
  return (
    <Box>
      <Row accessible gap="s" padding="l" paddingBottom="xs">
        <LineBadge line={line} branch={tripRun.branch} />
        <Text variant="detail" flex={1}>
          {line.name} · {line.mode} {tripRun.tripNumber} to {tripRun.headsign}
        </Text>
      </Row>
      {stops.map((stop, index) => (
        <TimelineRow
          key={stop.stopIndex}
          stop={stop}
          line={line}
          isFirst={index === 0}
          isLast={index === stops.length - 1}
          onSelect={stop.canBeDestination ? onSelectDestination : undefined}
        />
      ))}
    </Box>
  );
}
