import { type ComponentProps, type ReactNode, useEffect } from 'react';
import { AccessibilityInfo } from 'react-native';

import { Text } from './Text';

type AnnouncedTextProps = Omit<ComponentProps<typeof Text>, 'children'> & { text: string };

/** A message that a screen reader speaks when it appears. iOS has no live regions. */
export function AnnouncedText({ text, ...props }: AnnouncedTextProps): ReactNode {
  useEffect(() => {
    AccessibilityInfo.announceForAccessibility(text);
  }, [text]);
  return (
    <Text variant="label" {...props}>
      {text}
    </Text>
  );
}
