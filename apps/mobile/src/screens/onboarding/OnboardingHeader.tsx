import type { ReactNode } from 'react';

import { Box } from '../../components/base/Box';
import { Icon } from '../../components/base/Icon';
import { Text } from '../../components/base/Text';
import type { IconName } from '../../platform/IconName';
import { MAX_DISPLAY_TEXT_SCALE } from '../../theme/sizes';

export interface OnboardingHeaderProps {
  icon: IconName;
  title: string;
  message: string;
}

export function OnboardingHeader({ icon, title, message }: OnboardingHeaderProps): ReactNode {
  return (
    <Box alignItems="flex-start" gap="m" padding="l" paddingTop="xxl">
      <Box padding="l" borderRadius="l" backgroundColor="accent">
        <Icon name={icon} size={36} colour="onAccent" />
      </Box>
      <Text variant="display" role="heading" maxFontSizeMultiplier={MAX_DISPLAY_TEXT_SCALE}>
        {title}
      </Text>
      <Text color="textMuted">{message}</Text>
    </Box>
  );
}
