import type { ReactNode } from 'react';
import { useWindowDimensions } from 'react-native';

import type { ColourName } from '../../theme/themes';
import { Box } from '../base/Box';
import { Text } from '../base/Text';

/** Fits HH:mm at the default text size, so that the next column lines up from row to row. */
const COLUMN_WIDTHS = { time: 62, smallTime: 52 };

interface TimeColumnProps {
  time: string;
  scheduledTime: string;
  colour: ColourName;
  /** The vehicle will not call, so the scheduled time is struck through. */
  isRemoved: boolean;
  variant?: keyof typeof COLUMN_WIDTHS;
}

/** The expected time, above the struck-through scheduled time where they differ. */
export function TimeColumn({
  time,
  scheduledTime,
  colour,
  isRemoved,
  variant = 'time',
}: TimeColumnProps): ReactNode {
  const minWidth = COLUMN_WIDTHS[variant] * useWindowDimensions().fontScale;
  if (isRemoved) {
    return (
      <Text variant={variant} minWidth={minWidth} color="danger" textDecorationLine="line-through">
        {scheduledTime}
      </Text>
    );
  }
  return (
    <Box minWidth={minWidth}>
      <Text variant={variant} color={colour}>
        {time}
      </Text>
      {time !== scheduledTime && (
        <Text variant="caption" textDecorationLine="line-through">
          {scheduledTime}
        </Text>
      )}
    </Box>
  );
}
