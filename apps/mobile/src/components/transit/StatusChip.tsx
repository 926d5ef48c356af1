import type { ReactNode } from 'react';

import type { StatusLabel } from '../../presentation/StatusLabel';
import { TONE_COLOURS } from '../../theme/tones';
import { Box } from '../base/Box';
import { Text } from '../base/Text';

export function StatusChip({ status }: { status: StatusLabel }): ReactNode {
  const { foreground, background } = TONE_COLOURS[status.tone];
  return (
    <Box
      flexShrink={1}
      paddingHorizontal="s"
      paddingVertical="xxs"
      borderRadius="l"
      backgroundColor={background}
    >
      <Text variant="badge" color={foreground}>
        {status.text}
      </Text>
    </Box>
  );
}
