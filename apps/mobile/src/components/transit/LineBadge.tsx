import type { Line } from '@departure-tracker/domain';
import type { ReactNode } from 'react';

import { getReadableTextColour } from '../../theme/contrast';
import { Box } from '../base/Box';
import { Text } from '../base/Text';
import { useLineColour } from './useLineColour';

export function LineBadge({ line, branch }: { line: Line; branch: string | null }): ReactNode {
  const backgroundColor = useLineColour(line);
  return (
    <Box
      minWidth={30}
      paddingHorizontal="xs"
      paddingVertical="xxs"
      borderRadius="s"
      style={{ backgroundColor }}
    >
      <Text
        variant="badge"
        textAlign="center"
        style={{ color: getReadableTextColour(backgroundColor) }}
      >
        {branch ?? line.id}
      </Text>
    </Box>
  );
}
