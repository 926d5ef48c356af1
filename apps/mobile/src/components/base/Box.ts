import { createBox } from '@shopify/restyle';

import type { Theme } from '../../theme/themes';

export const Box = createBox<Theme>();
