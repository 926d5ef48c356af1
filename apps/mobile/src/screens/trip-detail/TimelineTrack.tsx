import type { Line } from '@departure-tracker/domain';
import type { ReactNode } from 'react';

import { useApp } from '../../app/AppContext';
import { Box } from '../../components/base/Box';
import { MODE_ICONS } from '../../components/transit/modeIcons';
import { useLineColour } from '../../components/transit/useLineColour';
import { ensureContrast } from '../../theme/contrast';
import { useTheme } from '../../theme/useTheme';

const MIN_GRAPHIC_CONTRAST = 3;
const TRACK_WIDTH = 5;
const VEHICLE_MARKER_SIZE = 26;

interface TimelineTrackProps {
  line: Line;
  isFirst: boolean;
  isLast: boolean;
  isEndpoint: boolean;
  /** Draws the vehicle on the boundary with the previous row. */
  hasVehicle: boolean;
}

/** One row's part of the vertical line, with the dot of its stop. */
export function TimelineTrack({
  line,
  isFirst,
  isLast,
  isEndpoint,
  hasVehicle,
}: TimelineTrackProps): ReactNode {
  const { components } = useApp().device;
  const { colors } = useTheme();
  const lineColour = ensureContrast(useLineColour(line), colors.surface, MIN_GRAPHIC_CONTRAST);
  const dotSize = isEndpoint ? 18 : 13;
  return (
    <Box
      alignSelf="stretch"
      alignItems="center"
      justifyContent="center"
      width={VEHICLE_MARKER_SIZE}
    >
      <Box
        position="absolute"
        top={isFirst ? '50%' : 0}
        bottom={isLast ? '50%' : 0}
        width={TRACK_WIDTH}
        style={{ backgroundColor: lineColour }}
      />
      <Box
        width={dotSize}
        height={dotSize}
        borderRadius="full"
        borderWidth={isEndpoint ? 4 : 3}
        backgroundColor="white"
        style={{ borderColor: lineColour }}
      />
      {hasVehicle && (
        <Box
          position="absolute"
          top={-VEHICLE_MARKER_SIZE / 2}
          width={VEHICLE_MARKER_SIZE}
          height={VEHICLE_MARKER_SIZE}
          alignItems="center"
          justifyContent="center"
          borderRadius="full"
          backgroundColor="text"
        >
          <components.Icon name={MODE_ICONS[line.mode]} size={16} colour={colors.textInverse} />
        </Box>
      )}
    </Box>
  );
}
