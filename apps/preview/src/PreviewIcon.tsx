import type { IconProps } from '@departure-tracker/mobile/src/platform/DeviceComponents';
import * as lucide from 'lucide-react';
import type { ReactNode } from 'react';

function convertToPascalCase(name: string): string {
  return name.replace(/(?:^|-)(\w)/g, (_match, letter: string) => letter.toUpperCase());
}

export function PreviewIcon({
  name,
  size,
  colour,
}: Omit<IconProps, 'name'> & { name: string }): ReactNode {
  const exportName = convertToPascalCase(name.replace('-filled', '')) as keyof typeof lucide;
  const Icon = lucide[exportName] as lucide.LucideIcon;
  return (
    <Icon
      size={size}
      color={colour}
      fill={name.endsWith('-filled') ? colour : 'none'}
      style={{ flexShrink: 0 }}
    />
  );
}
