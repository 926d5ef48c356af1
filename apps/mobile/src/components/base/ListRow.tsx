import type { BoxProps } from '@shopify/restyle';
import type { ReactNode } from 'react';

import { MIN_ROW_HEIGHT } from '../../theme/sizes';
import type { Theme } from '../../theme/themes';
import { Touchable, type TouchableProps } from './Touchable';

/** The layout of every row in a card, pressable or not. */
export const LIST_ROW_LAYOUT = {
  flexDirection: 'row',
  alignItems: 'center',
  justifyContent: 'flex-start',
  gap: 'm',
  minHeight: MIN_ROW_HEIGHT,
  paddingHorizontal: 'l',
  paddingVertical: 's',
} satisfies BoxProps<Theme>;

export function ListRow(props: TouchableProps): ReactNode {
  return <Touchable {...LIST_ROW_LAYOUT} {...props} />;
}
