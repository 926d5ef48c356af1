import type { ReactNode } from 'react';

import { MIN_TOUCH_SIZE } from '../../theme/sizes';
import { Button, type ButtonAction } from './Button';
import { Row } from './Row';
import { Text } from './Text';

interface SectionHeaderProps {
  title: string;
  action?: ButtonAction;
}

/** As tall as its action's touch target, which overlaps the gap above. */
export function SectionHeader({ title, action }: SectionHeaderProps): ReactNode {
  return (
    <Row
      justifyContent="space-between"
      flexWrap="wrap"
      paddingLeft="xs"
      minHeight={MIN_TOUCH_SIZE}
      style={{ marginTop: -8 }}
    >
      <Text variant="heading" role="heading" flexShrink={1} paddingVertical="m">
        {title}
      </Text>
      {action && <Button {...action} paddingHorizontal="xs" />}
    </Row>
  );
}
