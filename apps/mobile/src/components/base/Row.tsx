import type { ComponentProps, ReactNode } from 'react';

import { Box } from './Box';

export function Row(props: ComponentProps<typeof Box>): ReactNode {
  return <Box flexDirection="row" alignItems="center" {...props} />;
}
