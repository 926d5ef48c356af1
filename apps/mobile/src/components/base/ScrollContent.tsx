import type { ReactNode } from 'react';
import { ScrollView } from 'react-native';

import { Box } from './Box';
import { type RefreshHandler, useScrollProps } from './useScrollProps';

interface ScrollContentProps {
  onRefresh?: RefreshHandler;
  children: ReactNode;
}

export function ScrollContent({ onRefresh, children }: ScrollContentProps): ReactNode {
  const scrollProps = useScrollProps(onRefresh);
  return (
    <ScrollView {...scrollProps}>
      <Box gap="m">{children}</Box>
    </ScrollView>
  );
}
