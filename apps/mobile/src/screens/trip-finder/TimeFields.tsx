import { addDays, formatClockTime, MAX_SEARCH_DAYS_AHEAD } from '@departure-tracker/domain';
import { type ReactNode, useState } from 'react';

import { useApp } from '../../app/AppContext';
import { Button } from '../../components/base/Button';
import { Row } from '../../components/base/Row';
import { SegmentedControl } from '../../components/base/SegmentedControl';
import { useDisplayContext } from '../../components/live/FreshnessProvider';
import { useNowMs } from '../../hooks/useNowMs';
import { formatDate } from '../../presentation/formatDate';
import type { SearchFieldsProps } from './useSearchForm';

const TIME_MODE_OPTIONS = [
  { value: 'leaveNow', label: 'Leave now' },
  { value: 'leaveAt', label: 'Leave at' },
  { value: 'arriveBy', label: 'Arrive by' },
] as const;

type TimeMode = (typeof TIME_MODE_OPTIONS)[number]['value'];

function getTimeMode({ time, arriveBy }: SearchFieldsProps['fields']): TimeMode {
  if (time === undefined) {
    return 'leaveNow';
  }
  return arriveBy ? 'arriveBy' : 'leaveAt';
}

export function TimeFields({ fields, onChange, isDisabled }: SearchFieldsProps): ReactNode {
  const { DatePicker, TimePicker } = useApp().device.components;
  const { network, today } = useDisplayContext();
  const currentTime = formatClockTime(useNowMs(), network.region.timeZone);
  const [openPicker, setOpenPicker] = useState<'date' | 'time'>();
  const { date = today, time = currentTime } = fields;
  const timeMode = getTimeMode(fields);
  const dateText = formatDate(date, today);

  function selectTimeMode(newMode: TimeMode): void {
    onChange(
      newMode === 'leaveNow'
        ? { date: undefined, time: undefined, arriveBy: undefined }
        : { time, arriveBy: newMode === 'arriveBy' },
    );
    // Every trip that arrives by the current time has already left.
    if (newMode === 'arriveBy' && timeMode === 'leaveNow') {
      setOpenPicker('time');
    }
  }

  function closePicker(): void {
    setOpenPicker(undefined);
  }

  function confirmPicker(changes: SearchFieldsProps['fields']): void {
    closePicker();
    onChange(changes);
  }

  return (
    <>
      <SegmentedControl
        label="When"
        options={TIME_MODE_OPTIONS}
        value={timeMode}
        onChange={selectTimeMode}
        isDisabled={isDisabled}
      />
      {timeMode !== 'leaveNow' && (
        <Row gap="s" flexWrap="wrap">
          <Button
            variant="secondary"
            icon="calendar"
            label={dateText}
            aria-label={`Date: ${dateText}`}
            flexGrow={1}
            disabled={isDisabled}
            onPress={() => setOpenPicker('date')}
          />
          <Button
            variant="secondary"
            icon="clock"
            label={time}
            aria-label={`Time: ${time}`}
            flexGrow={1}
            disabled={isDisabled}
            onPress={() => setOpenPicker('time')}
          />
        </Row>
      )}
      {openPicker === 'date' && (
        <DatePicker
          value={date}
          minDate={today}
          maxDate={addDays(today, MAX_SEARCH_DAYS_AHEAD)}
          onConfirm={(newDate) => confirmPicker({ date: newDate })}
          onCancel={closePicker}
        />
      )}
      {openPicker === 'time' && (
        <TimePicker
          value={time}
          onConfirm={(newTime) => confirmPicker({ time: newTime })}
          onCancel={closePicker}
        />
      )}
    </>
  );
}
