import type { ReactElement } from 'react';

import type { TimePickerProps } from '../../platform/DeviceComponents';
import { PickerDialog } from './PickerDialog';
import { formatWallClock, parseWallClock } from './wallClock';

/** Any date on which no clock changes, so that every time of day exists. */
const REFERENCE_DATE = '2025-01-15';

export function TimePicker({ value, onConfirm, onCancel }: TimePickerProps): ReactElement {
  return (
    <PickerDialog
      mode="time"
      value={parseWallClock({ date: REFERENCE_DATE, time: value })}
      onConfirm={(instant) => onConfirm(formatWallClock(instant).time)}
      onCancel={onCancel}
    />
  );
}
