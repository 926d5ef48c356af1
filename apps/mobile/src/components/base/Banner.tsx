import type { ReactNode } from 'react';

import type { IconName } from '../../platform/IconName';
import { type Tone, TONE_COLOURS } from '../../theme/tones';
import { Box } from './Box';
import { Button, type ButtonAction } from './Button';
import { Icon } from './Icon';
import { Row } from './Row';
import { Text } from './Text';

export interface BannerProps {
  tone: Tone;
  icon: IconName;
  title: string;
  message?: string;
  actions?: ButtonAction[];
  /** Spans the screen under the top bar, instead of standing among cards. */
  isFullWidth?: boolean;
}

export function Banner({
  tone,
  icon,
  title,
  message,
  actions,
  isFullWidth,
}: BannerProps): ReactNode {
  const { foreground, background } = TONE_COLOURS[tone];
  return (
    <Box
      backgroundColor={background}
      borderRadius={isFullWidth ? undefined : 'l'}
      paddingHorizontal="l"
      paddingVertical={isFullWidth ? 's' : 'm'}
      gap="s"
    >
      <Row accessible gap="m">
        <Icon name={icon} size={isFullWidth ? 18 : 22} colour={foreground} />
        <Box flex={1} gap="xxs">
          <Text
            variant={isFullWidth ? 'badge' : 'heading'}
            color={tone === 'neutral' ? 'text' : foreground}
          >
            {title}
          </Text>
          {message !== undefined && (
            <Text variant="detail" color={foreground}>
              {message}
            </Text>
          )}
        </Box>
      </Row>
      {actions && (
        <Row gap="s" flexWrap="wrap">
          {actions.map((action) => (
            <Button
              key={action.label}
              {...action}
              variant="secondary"
              flexGrow={1}
              flexShrink={1}
            />
          ))}
        </Row>
      )}
    </Box>
  );
}
