import type { Line } from '@departure-tracker/domain';
import type { ReactNode } from 'react';

import { getBadgeColours } from '../../theme/contrast';
import { Box } from '../base/Box';
import { Text } from '../base/Text';
import { useLineColour } from './useLineColour';

export function LineBadge({ line, branch }: { line: Line; branch: string | null }): ReactNode {
  const { background, foreground } = getBadgeColours(useLineColour(line));
  return (
    <Box
      minWidth={30}
      paddingHorizontal="xs"
      paddingVertical="xxs"
      borderRadius="s"
      style={{ backgroundColor: background }}
    >
      <Text variant="badge" textAlign="center" style={{ color: foreground }}>
        {branch ?? line.id}
      </Text>
    </Box>
  );
}
