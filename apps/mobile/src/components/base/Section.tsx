import type { ReactNode } from 'react';

import { Box } from './Box';
import type { ButtonAction } from './Button';
import { Card } from './Card';
import { SectionHeader } from './SectionHeader';

interface SectionProps {
  title: string;
  action?: ButtonAction;
  children: ReactNode;
}

/** A heading above a card. */
export function Section({ title, action, children }: SectionProps): ReactNode {
  return (
    <Box testID={`section-${title}`}>
      <SectionHeader title={title} action={action} />
      <Card>{children}</Card>
    </Box>
  );
}
