import type { Line } from '@departure-tracker/domain';

import { useTheme } from '../../theme/useTheme';
import { useDisplayContext } from '../live/FreshnessProvider';

export function useLineColour(line: Line): string {
  const { colors } = useTheme();
  return useDisplayContext().freshness === 'cached' ? colors.textMuted : line.colour;
}
