import { type BoxProps, createBox } from '@shopify/restyle';
import { type ReactNode, useState } from 'react';
import { Pressable, type PressableProps } from 'react-native';

import { MIN_TOUCH_SIZE } from '../../theme/sizes';
import type { Theme } from '../../theme/themes';

type BaseProps = Omit<PressableProps, 'style' | 'children'> & { children: ReactNode };

export type TouchableProps = BoxProps<Theme> & BaseProps;

const PressableBox = createBox<Theme, BaseProps>(Pressable);

/** A press target of at least 48 points that shows when it is pressed. */
export function Touchable({ backgroundColor, ...props }: TouchableProps): ReactNode {
  const [isPressed, setIsPressed] = useState(false);
  return (
    <PressableBox
      role="button"
      minWidth={MIN_TOUCH_SIZE}
      minHeight={MIN_TOUCH_SIZE}
      justifyContent="center"
      backgroundColor={backgroundColor ?? (isPressed ? 'surfaceMuted' : undefined)}
      opacity={isPressed && backgroundColor ? 0.7 : 1}
      onPressIn={() => setIsPressed(true)}
      onPressOut={() => setIsPressed(false)}
      {...props}
    />
  );
}
