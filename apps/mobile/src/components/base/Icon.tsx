import type { ReactNode } from 'react';
import { useWindowDimensions } from 'react-native';

import { useApp } from '../../app/AppContext';
import type { IconName } from '../../platform/IconName';
import type { ColourName } from '../../theme/themes';
import { useTheme } from '../../theme/useTheme';

const MAX_ICON_SCALE = 1.5;

interface IconProps {
  name: IconName;
  size?: number;
  colour?: ColourName;
}

/** A decorative icon that grows with the rider's text size. */
export function Icon({ name, size = 20, colour = 'textMuted' }: IconProps): ReactNode {
  const { components } = useApp().device;
  const { colors } = useTheme();
  const scale = Math.min(useWindowDimensions().fontScale, MAX_ICON_SCALE);
  return <components.Icon name={name} size={size * scale} colour={colors[colour]} />;
}
