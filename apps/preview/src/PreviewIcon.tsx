import type { IconProps } from '@departure-tracker/mobile/src/platform/DeviceComponents';
import { History, icons, type LucideIcon } from 'lucide-react';
import type { ReactNode } from 'react';

const iconsByComponentName: Record<string, LucideIcon> = { ...icons, History };

export function PreviewIcon({
  name,
  size,
  colour,
}: Omit<IconProps, 'name'> & { name: string }): ReactNode {
  const isFilled = name.endsWith('-filled');
  const componentName = name
    .replace('-filled', '')
    .replace(/(?:^|-)(\w)/g, (_match, letter: string) => letter.toUpperCase());
  const Icon = iconsByComponentName[componentName];
  return (
    Icon && (
      <Icon
        size={size}
        color={colour}
        fill={isFilled ? colour : 'none'}
        style={{ flexShrink: 0 }}
      />
    )
  );
}
