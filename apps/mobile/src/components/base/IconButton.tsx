import type { ReactNode } from 'react';

import type { IconName } from '../../platform/IconName';
import { Icon } from './Icon';
import { Touchable, type TouchableProps } from './Touchable';

interface IconButtonProps extends Omit<TouchableProps, 'children'> {
  icon: IconName;
  /** Spoken by screen readers. */
  label: string;
}

export function IconButton({ icon, label, ...props }: IconButtonProps): ReactNode {
  return (
    <Touchable aria-label={label} alignItems="center" borderRadius="full" {...props}>
      <Icon name={icon} colour={props.disabled ? 'textMuted' : 'accent'} />
    </Touchable>
  );
}
