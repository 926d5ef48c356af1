import type { ReactNode } from 'react';
import { Switch } from 'react-native';

import { useTheme } from '../../theme/useTheme';
import { Box } from './Box';
import { ListRow } from './ListRow';
import { RowLabel, type RowLabelProps } from './RowLabel';

interface SwitchRowProps extends RowLabelProps {
  value: boolean;
  onChange: (value: boolean) => void;
}

/** The whole row is the control, so it is one large target and one stop for a screen reader. */
export function SwitchRow({ label, description, value, onChange }: SwitchRowProps): ReactNode {
  const { colors } = useTheme();
  return (
    <ListRow
      role="switch"
      aria-label={label}
      aria-checked={value}
      accessibilityHint={description}
      onPress={() => onChange(!value)}
    >
      <RowLabel label={label} description={description} />
      <Box aria-hidden style={{ pointerEvents: 'none' }}>
        <Switch
          value={value}
          trackColor={{ true: colors.switchOn, false: colors.switchOff }}
          thumbColor={colors.white}
          ios_backgroundColor={colors.switchOff}
        />
      </Box>
    </ListRow>
  );
}
