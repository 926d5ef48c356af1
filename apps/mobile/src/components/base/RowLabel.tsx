import type { ReactNode } from 'react';

import { Box } from './Box';
import { Text } from './Text';

export interface RowLabelProps {
  label: string;
  description?: string;
}

export function RowLabel({ label, description }: RowLabelProps): ReactNode {
  return (
    <Box flexGrow={1} flexShrink={1} gap="xxs" paddingVertical="xs">
      <Text>{label}</Text>
      {description !== undefined && <Text variant="detail">{description}</Text>}
    </Box>
  );
}
