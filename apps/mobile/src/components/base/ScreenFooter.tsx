import type { ReactNode } from 'react';

import { Box } from './Box';
import { Divider } from './Divider';

/** Keeps a screen's main action in view below its scrolling content. */
export function ScreenFooter({ children }: { children: ReactNode }): ReactNode {
  return (
    <Box backgroundColor="surface">
      <Divider />
      <Box padding="m" gap="s">
        {children}
      </Box>
    </Box>
  );
}
