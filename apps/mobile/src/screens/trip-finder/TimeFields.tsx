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

type OpenPicker =
  { name: 'date' } | { name: 'time'; initialTime: string; arriveBy: boolean | undefined };

export function TimeFields({ fields, onChange, isDisabled }: SearchFieldsProps): ReactNode {
  const { DatePicker, TimePicker } = useApp().device.components;
  const { network, today } = useDisplayContext();
  const currentTime = formatClockTime(useNowMs(), network.region.timeZone);
  const [picker, setPicker] = useState<OpenPicker>();
  const { date = today, time = currentTime } = fields;

  function openTimePicker(arriveBy: boolean | undefined): void {
    setPicker({ name: 'time', initialTime: time, arriveBy });
  }

  function selectTimeMode(timeMode: TimeMode): void {
    if (timeMode === 'leaveNow') {
      onChange({ date: undefined, time: undefined, arriveBy: undefined });
    } else if (fields.time === undefined) {
      openTimePicker(timeMode === 'arriveBy');
    } else {
      onChange({ arriveBy: timeMode === 'arriveBy' });
    }
  }

  function closePicker(): void {
    setPicker(undefined);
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
        value={getTimeMode(fields)}
        onChange={selectTimeMode}
        isDisabled={isDisabled}
      />
      <Row gap="s" flexWrap="wrap">
        <Button
          variant="secondary"
          icon="calendar"
          label={formatDate(date, today)}
          aria-label={`Date: ${formatDate(date, today)}`}
          flexGrow={1}
          disabled={isDisabled}
          onPress={() => setPicker({ name: 'date' })}
        />
        <Button
          variant="secondary"
          icon="clock"
          label={time}
          aria-label={`Time: ${time}`}
          flexGrow={1}
          disabled={isDisabled}
          onPress={() => openTimePicker(fields.arriveBy)}
        />
      </Row>
      {picker?.name === 'date' && (
        <DatePicker
          value={date}
          minDate={today}
          maxDate={addDays(today, MAX_SEARCH_DAYS_AHEAD)}
          onConfirm={(newDate) => confirmPicker({ date: newDate, time })}
          onCancel={closePicker}
        />
      )}
      {picker?.name === 'time' && (
        <TimePicker
          value={picker.initialTime}
          onConfirm={(newTime) => confirmPicker({ time: newTime, arriveBy: picker.arriveBy })}
          onCancel={closePicker}
        />
      )}
    </>
  );
}
