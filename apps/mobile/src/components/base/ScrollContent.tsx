import type { ReactNode } from 'react';
import { ScrollView } from 'react-native';

import { Box } from './Box';
import { useScrollProps } from './useScrollProps';

interface ScrollContentProps {
  isRefreshable?: boolean;
  children: ReactNode;
}

export function ScrollContent({ isRefreshable = false, children }: ScrollContentProps): ReactNode {
  const scrollProps = useScrollProps(isRefreshable);
  return (
    <ScrollView {...scrollProps}>
      <Box gap="m">{children}</Box>
    </ScrollView>
  );
}
