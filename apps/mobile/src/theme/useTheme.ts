import { useTheme as useRestyleTheme } from '@shopify/restyle';

import type { Theme } from './themes';

export const useTheme = useRestyleTheme<Theme>;
