import { createText } from '@shopify/restyle';

import type { Theme } from '../../theme/themes';

export const Text = createText<Theme>();
