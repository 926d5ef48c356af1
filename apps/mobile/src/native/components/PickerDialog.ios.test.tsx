import DateTimePicker from '@react-native-community/datetimepicker';
import { fireEvent, screen } from '@testing-library/react-native';

import { renderWithTheme } from '../../../test/native/renderWithTheme';
import { DatePicker } from './DatePicker';
import { TimePicker } from './TimePicker';

function selectLocalTime(dateTime) {
  fireEvent(screen.root.findByType(DateTimePicker), 'valueChange', {}, new Date(dateTime));
}

it("confirms the selected date in the phone's time zone", async () => {
  const onConfirm = jest.fn();
  await renderWithTheme(
    <DatePicker
      value="2026-11-09"
      minDate="2026-11-09"
      maxDate="2026-12-09"
      onConfirm={onConfirm}
    />,
  );

  selectLocalTime('2026-11-16T23:30');
  fireEvent.press(screen.getByRole('button', { name: 'Done' }));

  expect(onConfirm).toHaveBeenCalledWith('2026-11-16');
});

it('confirms the selected time as HH:mm', async () => {
  const onConfirm = jest.fn();
  await renderWithTheme(<TimePicker value="08:00" onConfirm={onConfirm} />);

  selectLocalTime('2025-01-15T00:05');
  fireEvent.press(screen.getByRole('button', { name: 'Done' }));

  expect(onConfirm).toHaveBeenCalledWith('00:05');
});

it('confirms the initial value when the rider changes nothing', async () => {
  const onConfirm = jest.fn();
  await renderWithTheme(<TimePicker value="02:30" onConfirm={onConfirm} />);

  fireEvent.press(screen.getByRole('button', { name: 'Done' }));

  expect(onConfirm).toHaveBeenCalledWith('02:30');
});

it('calls onCancel when the rider presses Cancel', async () => {
  const onCancel = jest.fn();
  await renderWithTheme(<TimePicker value="08:00" onCancel={onCancel} />);

  fireEvent.press(screen.getByRole('button', { name: 'Cancel' }));

  expect(onCancel).toHaveBeenCalledTimes(1);
});
