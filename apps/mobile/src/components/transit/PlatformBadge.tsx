import { type Instant, MINUTE_MS } from '@departure-tracker/domain';
import type { BoxProps } from '@shopify/restyle';
import type { ReactNode } from 'react';

import { useClockValue } from '../../hooks/useClockValue';
import type { PlatformDisplay } from '../../presentation/RunDisplay';
import type { Theme } from '../../theme/themes';
import { Box } from '../base/Box';
import { Text } from '../base/Text';

const HIGHLIGHT_DURATION_MS = 2 * MINUTE_MS;

const BADGE_LAYOUT = {
  minWidth: 48,
  minHeight: 34,
  alignItems: 'center',
  justifyContent: 'center',
  paddingHorizontal: 's',
  borderRadius: 'm',
} satisfies BoxProps<Theme>;

function AssignedPlatform({
  platform,
  isHighlighted,
}: {
  platform: string;
  isHighlighted?: boolean;
}): ReactNode {
  return (
    <Box {...BADGE_LAYOUT} backgroundColor={isHighlighted ? 'highlight' : 'text'}>
      <Text variant="platform" color={isHighlighted ? 'onHighlight' : 'textInverse'}>
        {platform}
      </Text>
    </Box>
  );
}

interface ChangedPlatformProps {
  platform: string;
  previousPlatform: string;
  changedAt: Instant;
}

/** A component of its own, so that only rows with a change subscribe to the clock. */
function ChangedPlatform({
  platform,
  previousPlatform,
  changedAt,
}: ChangedPlatformProps): ReactNode {
  const isHighlighted = useClockValue(
    (nowMs) => nowMs - Date.parse(changedAt) < HIGHLIGHT_DURATION_MS,
  );
  return (
    <Box alignItems="center">
      <AssignedPlatform platform={platform} isHighlighted={isHighlighted} />
      <Text variant="caption" color="warning">
        was {previousPlatform}
      </Text>
    </Box>
  );
}

interface PlatformBadgeProps {
  display: PlatformDisplay;
  /** The vehicle will not call, so the badge must not draw the rider to the platform. */
  isRemoved: boolean;
}

export function PlatformBadge({ display, isRemoved }: PlatformBadgeProps): ReactNode {
  const { platform, previousPlatform, platformChangedAt } = display;
  if (platform === null || isRemoved) {
    return (
      <Box {...BADGE_LAYOUT} borderWidth={1} borderColor="border">
        <Text variant="badge" color="textMuted">
          {platform ?? 'TBA'}
        </Text>
      </Box>
    );
  }
  if (previousPlatform && platformChangedAt) {
    return (
      <ChangedPlatform
        platform={platform}
        previousPlatform={previousPlatform}
        changedAt={platformChangedAt}
      />
    );
  }
  return <AssignedPlatform platform={platform} />;
}
