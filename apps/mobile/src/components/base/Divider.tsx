import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';

import { Box } from './Box';

export function Divider(): ReactNode {
  return <Box height={StyleSheet.hairlineWidth} backgroundColor="border" />;
}
