import type { CalendarDate } from '@departure-tracker/domain';
import type { ReactElement } from 'react';

import type { DatePickerProps } from '../../platform/DeviceComponents';
import { PickerDialog } from './PickerDialog';
import { formatWallClock, parseWallClock } from './wallClock';

/** Noon, because a clock change skips midnight in some time zones. */
function getLocalNoon(date: CalendarDate): Date {
  return parseWallClock({ date, time: '12:00' });
}

export function DatePicker({
  value,
  minDate,
  maxDate,
  onConfirm,
  onCancel,
}: DatePickerProps): ReactElement {
  return (
    <PickerDialog
      mode="date"
      value={getLocalNoon(value)}
      minimumDate={getLocalNoon(minDate)}
      maximumDate={getLocalNoon(maxDate)}
      onConfirm={(instant) => onConfirm(formatWallClock(instant).date)}
      onCancel={onCancel}
    />
  );
}
