import type { TripRun } from '@departure-tracker/domain';
import type { ReactNode } from 'react';

import { Box } from '../../components/base/Box';
import { Row } from '../../components/base/Row';
import { Text } from '../../components/base/Text';
import { LineBadge } from '../../components/transit/LineBadge';
import { useNetwork } from '../../network/NetworkContext';
import { joinDetails } from '../../presentation/joinText';
import type { TimelineStop } from './listTimelineStops';
import { TimelineRow } from './TimelineRow';

interface LegTimelineProps {
  tripRun: TripRun;
  stops: TimelineStop[];
  showsAllStops: boolean;
  onSelectDestination: (stationId: string) => void;
}

/** The boarding stop counts the hidden stops after it, or the trip would look like an express. */
function collapseStops(stops: TimelineStop[]): TimelineStop[] {
  const hiddenCount = stops.filter(
    (stop) => stop.isCollapsible && stop.role === 'intermediate',
  ).length;
  const note =
    hiddenCount > 0 && `Then ${hiddenCount} more ${hiddenCount === 1 ? 'stop' : 'stops'}`;
  return stops
    .filter((stop) => !stop.isCollapsible)
    .map((stop) =>
      stop.role === 'boarding' ? { ...stop, detail: joinDetails(stop.detail, note) } : stop,
    );
}

export function LegTimeline({
  tripRun,
  stops,
  showsAllStops,
  onSelectDestination,
}: LegTimelineProps): ReactNode {
  const line = useNetwork().getLine(tripRun.lineId);
  const visibleStops = showsAllStops ? stops : collapseStops(stops);
  return (
    <Box>
      <Row accessible gap="s" padding="l" paddingBottom="xs">
        <LineBadge line={line} branch={tripRun.branch} />
        <Text variant="detail" flex={1}>
          {line.name} · {line.mode} {tripRun.tripNumber} to {tripRun.headsign}
        </Text>
      </Row>
      {visibleStops.map((stop, index) => (
        <TimelineRow
          key={stop.stopIndex}
          stop={stop}
          line={line}
          isFirst={index === 0}
          isLast={index === visibleStops.length - 1}
          onSelect={stop.canBeDestination ? onSelectDestination : undefined}
        />
      ))}
    </Box>
  );
}
