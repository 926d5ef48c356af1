import type { ReactNode } from 'react';

import { useIsLargeText } from '../../hooks/useIsLargeText';
import type { IconName } from '../../platform/IconName';
import { Box } from '../base/Box';
import { Icon } from '../base/Icon';
import { ListRow } from '../base/ListRow';
import { Text } from '../base/Text';
import type { TouchableProps } from '../base/Touchable';

interface StationFieldProps extends Omit<TouchableProps, 'children'> {
  label: string;
  value: string | undefined;
  icon?: IconName;
}

/** A labelled station that the rider presses to change. */
export function StationField({ label, value, icon, ...props }: StationFieldProps): ReactNode {
  const isLargeText = useIsLargeText();
  const text = value ?? 'Choose a station';
  return (
    <ListRow aria-label={`${label}: ${text}`} {...props}>
      <Box
        flex={1}
        flexDirection={isLargeText ? 'column' : 'row'}
        alignItems={isLargeText ? 'stretch' : 'center'}
        columnGap="m"
      >
        <Text variant="detail" minWidth={44}>
          {label}
        </Text>
        <Text
          variant={value ? 'heading' : undefined}
          color={value ? 'text' : 'textMuted'}
          flexShrink={1}
        >
          {text}
        </Text>
      </Box>
      {icon && <Icon name={icon} />}
    </ListRow>
  );
}
