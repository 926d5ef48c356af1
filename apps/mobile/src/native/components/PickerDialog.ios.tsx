import DateTimePicker from '@react-native-community/datetimepicker';
import { type ReactElement, useState } from 'react';
import { Button, Modal, Pressable, StyleSheet, View } from 'react-native';

import { Box } from '../../components/base/Box';
import { useTheme } from '../../theme/useTheme';
import type { PickerDialogProps } from './PickerDialogProps';

const PICKER_PROPS_BY_MODE = {
  date: { display: 'inline' },
  // The locale is the only way to select the 24-hour clock that the rest of the app shows.
  time: { display: 'spinner', locale: 'en-GB' },
} as const;

/** The iOS picker is a plain view, so this presents it in a bottom sheet. */
export function PickerDialog({
  mode,
  value,
  onConfirm,
  onCancel,
  ...limits
}: PickerDialogProps): ReactElement {
  const { colors } = useTheme();
  const [selection, setSelection] = useState(value);

  return (
    <Modal transparent animationType="fade" onRequestClose={onCancel}>
      <View style={styles.backdrop} onAccessibilityEscape={onCancel}>
        <Pressable accessible={false} style={styles.dismissArea} onPress={onCancel} />
        <Box
          backgroundColor="surface"
          borderTopLeftRadius="l"
          borderTopRightRadius="l"
          paddingBottom="xxl"
        >
          <Box flexDirection="row" justifyContent="space-between" padding="s">
            <Button title="Cancel" color={colors.accent} onPress={onCancel} />
            <Button title="Done" color={colors.accent} onPress={() => onConfirm(selection)} />
          </Box>
          <DateTimePicker
            {...PICKER_PROPS_BY_MODE[mode]}
            {...limits}
            mode={mode}
            value={selection}
            onValueChange={(_event, newValue) => setSelection(newValue)}
            accentColor={colors.accent}
            style={styles.picker}
          />
        </Box>
      </View>
    </Modal>
  );
}

const styles = StyleSheet.create({
  backdrop: { flex: 1, backgroundColor: 'rgba(0, 0, 0, 0.4)' },
  dismissArea: { flex: 1 },
  picker: { alignSelf: 'center' },
});
