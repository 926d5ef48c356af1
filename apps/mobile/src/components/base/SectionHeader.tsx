import type { ReactNode } from 'react';

import { Button, type ButtonAction } from './Button';
import { Row } from './Row';
import { Text } from './Text';

interface SectionHeaderProps {
  title: string;
  action?: ButtonAction;
}

export function SectionHeader({ title, action }: SectionHeaderProps): ReactNode {
  return (
    <Row justifyContent="space-between" flexWrap="wrap" paddingLeft="xs" minHeight={36}>
      <Text variant="heading" role="heading" flexShrink={1}>
        {title}
      </Text>
      {action && <Button {...action} paddingHorizontal="xs" />}
    </Row>
  );
}
