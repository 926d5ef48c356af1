import { DateTimePickerAndroid } from '@react-native-community/datetimepicker';
import { render, screen } from '@testing-library/react-native';

import { PickerDialog } from './PickerDialog.android';

jest.mock('@react-native-community/datetimepicker', () => ({
  DateTimePickerAndroid: { open: jest.fn(), dismiss: jest.fn() },
}));

const VALUE = new Date('2026-11-09T08:00');

beforeEach(() => jest.clearAllMocks());

it('does not reopen the dialog when the screen renders again', () => {
  render(<PickerDialog mode="time" value={VALUE} onConfirm={jest.fn()} />);

  screen.rerender(<PickerDialog mode="time" value={new Date(VALUE)} onConfirm={jest.fn()} />);

  expect(DateTimePickerAndroid.open).toHaveBeenCalledTimes(1);
});

it('passes the selection to the latest onConfirm', () => {
  const onConfirm = jest.fn();
  render(<PickerDialog mode="time" value={VALUE} onConfirm={jest.fn()} />);
  screen.rerender(<PickerDialog mode="time" value={VALUE} onConfirm={onConfirm} />);
  const [dialog] = DateTimePickerAndroid.open.mock.lastCall;

  dialog.onValueChange({}, new Date('2026-11-09T17:10'));

  expect(onConfirm).toHaveBeenCalledWith(new Date('2026-11-09T17:10'));
});

it('calls onCancel when the dialog is dismissed', () => {
  const onCancel = jest.fn();
  render(<PickerDialog mode="date" value={VALUE} onCancel={onCancel} />);
  const [dialog] = DateTimePickerAndroid.open.mock.lastCall;

  dialog.onDismiss();

  expect(onCancel).toHaveBeenCalledTimes(1);
});

it('closes the dialog when unmounted', () => {
  render(<PickerDialog mode="date" value={VALUE} />);

  screen.unmount();

  expect(DateTimePickerAndroid.dismiss).toHaveBeenCalledWith('date');
});
