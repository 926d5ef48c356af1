import type { ReactNode } from 'react';

import type { IconName } from '../../platform/IconName';
import type { ColourName } from '../../theme/themes';
import { Icon } from './Icon';
import { Text } from './Text';
import { Touchable, type TouchableProps } from './Touchable';

export interface ButtonAction {
  label: string;
  onPress: () => void;
}

type ButtonVariant = 'primary' | 'secondary' | 'tonal' | 'destructive' | 'plain';

const VARIANT_COLOURS: Record<ButtonVariant, { foreground: ColourName; background?: ColourName }> =
  {
    primary: { foreground: 'onAccent', background: 'accent' },
    secondary: { foreground: 'accent', background: 'surface' },
    tonal: { foreground: 'accent', background: 'accentSurface' },
    destructive: { foreground: 'danger', background: 'surface' },
    plain: { foreground: 'accent' },
  };

type ButtonProps = ButtonAction &
  Omit<TouchableProps, 'children'> & { variant?: ButtonVariant; icon?: IconName };

export function Button({ label, variant = 'plain', icon, ...props }: ButtonProps): ReactNode {
  const { foreground, background } = VARIANT_COLOURS[variant];
  const colour = props.disabled ? 'textMuted' : foreground;
  return (
    <Touchable
      flexDirection="row"
      alignItems="center"
      gap="s"
      paddingHorizontal="m"
      paddingVertical="s"
      borderRadius="m"
      backgroundColor={background && props.disabled ? 'surfaceMuted' : background}
      {...props}
    >
      {icon && <Icon name={icon} size={18} colour={colour} />}
      <Text
        variant={variant === 'primary' ? 'heading' : 'label'}
        color={colour}
        textAlign="center"
        flexShrink={1}
      >
        {label}
      </Text>
    </Touchable>
  );
}
