import { DateTimePickerAndroid } from '@react-native-community/datetimepicker';
import { useEffect, useEffectEvent } from 'react';

import type { PickerDialogProps } from './PickerDialogProps';

/**
 * Opens the dialog once. The library's own component reopens it whenever a callback changes, which
 * would discard the rider's selection each time that the screen renders.
 */
export function PickerDialog({ mode, onConfirm, onCancel, ...dates }: PickerDialogProps): null {
  const handleConfirm = useEffectEvent(onConfirm);
  const handleCancel = useEffectEvent(onCancel);
  const getDates = useEffectEvent(() => dates);

  useEffect(() => {
    DateTimePickerAndroid.open({
      ...getDates(),
      mode,
      is24Hour: true,
      onValueChange: (_event, value) => handleConfirm(value),
      onDismiss: () => handleCancel(),
    });
    return () => void DateTimePickerAndroid.dismiss(mode);
  }, [mode]);

  return null;
}
