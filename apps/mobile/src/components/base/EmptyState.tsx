import type { ReactNode } from 'react';

import type { IconName } from '../../platform/IconName';
import { Box } from './Box';
import { Button, type ButtonAction } from './Button';
import { Icon } from './Icon';
import { Text } from './Text';

interface EmptyStateProps {
  icon: IconName;
  title: string;
  /** Says what to do next. */
  message: string;
  actions?: ButtonAction[];
}

export function EmptyState({ icon, title, message, actions = [] }: EmptyStateProps): ReactNode {
  return (
    <Box alignItems="center" gap="s" padding="xl" backgroundColor="surface" borderRadius="l">
      <Box padding="m" borderRadius="full" backgroundColor="surfaceMuted">
        <Icon name={icon} size={26} />
      </Box>
      <Text variant="heading" role="heading" textAlign="center">
        {title}
      </Text>
      <Text variant="detail" textAlign="center" marginBottom="xs">
        {message}
      </Text>
      {actions.map((action) => (
        <Button key={action.label} {...action} variant="tonal" alignSelf="stretch" />
      ))}
    </Box>
  );
}
