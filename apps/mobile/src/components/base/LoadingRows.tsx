import type { ReactNode } from 'react';

import { Box } from './Box';
import { Card } from './Card';
import { Row } from './Row';

const TITLE_WIDTHS = ['70%', '50%', '60%'] as const;

export function LoadingRows(): ReactNode {
  return (
    <Box accessible role="progressbar" aria-label="Loading">
      <Card>
        {TITLE_WIDTHS.map((titleWidth) => (
          <Row key={titleWidth} gap="m" padding="l">
            <Box width={60} height={22} borderRadius="s" backgroundColor="surfaceMuted" />
            <Box flex={1} gap="s">
              <Box width={titleWidth} height={14} borderRadius="s" backgroundColor="surfaceMuted" />
              <Box width="30%" height={10} borderRadius="s" backgroundColor="surfaceMuted" />
            </Box>
          </Row>
        ))}
      </Card>
    </Box>
  );
}
