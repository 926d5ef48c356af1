import type { Line } from '@departure-tracker/domain';
import type { ReactNode } from 'react';

import { Box } from '../../components/base/Box';
import { Row } from '../../components/base/Row';
import { Text } from '../../components/base/Text';
import { Touchable } from '../../components/base/Touchable';
import { PlatformBadge } from '../../components/transit/PlatformBadge';
import { TimeColumn } from '../../components/transit/TimeColumn';
import { useIsLargeText } from '../../hooks/useIsLargeText';
import { joinSpokenText } from '../../presentation/joinText';
import { describePlatform } from '../../presentation/RunDisplay';
import { MIN_ROW_HEIGHT } from '../../theme/sizes';
import type { TimelineStop } from './listTimelineStops';
import { TimelineTrack } from './TimelineTrack';

function describeStop({
  name,
  time,
  scheduledTime,
  detail,
  hasDeparted,
  isNextStop,
  platform,
}: TimelineStop): string {
  return joinSpokenText(
    name,
    time,
    time !== scheduledTime && `scheduled ${scheduledTime}`,
    detail,
    hasDeparted && 'departed',
    isNextStop && 'next stop',
    platform && describePlatform(platform),
  );
}

interface TimelineRowProps {
  stop: TimelineStop;
  line: Line;
  isFirst: boolean;
  isLast: boolean;
  onSelect: ((stationId: string) => void) | undefined;
}

export function TimelineRow({
  stop,
  line,
  isFirst,
  isLast,
  onSelect,
}: TimelineRowProps): ReactNode {
  const isLargeText = useIsLargeText();
  const isEndpoint = stop.role === 'boarding' || stop.role === 'alighting';
  const colour = stop.hasDeparted || stop.role === 'outside' ? 'textMuted' : 'text';
  const timeColumn = (
    <TimeColumn
      variant="smallTime"
      time={stop.time}
      scheduledTime={stop.scheduledTime}
      colour={stop.isDelayed ? 'warning' : colour}
      isRemoved={stop.isRemoved}
    />
  );
  const platformBadge = stop.platform && (
    <PlatformBadge display={stop.platform} isRemoved={stop.isRemoved} />
  );

  const content = (
    <Row minHeight={MIN_ROW_HEIGHT} paddingHorizontal="l" gap="s">
      {!isLargeText && timeColumn}
      <TimelineTrack
        line={line}
        isFirst={isFirst}
        isLast={isLast}
        isEndpoint={isEndpoint}
        hasVehicle={stop.isNextStop && !isFirst}
      />
      <Box flex={1} paddingVertical="s" alignItems="flex-start">
        {isLargeText && timeColumn}
        <Text variant={isEndpoint ? 'heading' : undefined} color={colour}>
          {stop.name}
        </Text>
        {stop.detail !== '' && (
          <Text variant="caption" color={stop.isRemoved ? 'danger' : 'textMuted'}>
            {stop.detail}
          </Text>
        )}
        {isLargeText && platformBadge}
      </Box>
      {!isLargeText && platformBadge}
    </Row>
  );

  return onSelect ? (
    <Touchable
      aria-label={describeStop(stop)}
      accessibilityHint="Makes this stop the destination"
      onPress={() => onSelect(stop.stationId)}
    >
      {content}
    </Touchable>
  ) : (
    <Box accessible aria-label={describeStop(stop)}>
      {content}
    </Box>
  );
}
