import type {
  DatePickerProps,
  TimePickerProps,
} from '@departure-tracker/mobile/src/platform/DeviceComponents';
import { type ReactNode, useState } from 'react';

function showModal(dialog: HTMLDialogElement | null): void {
  dialog?.showModal();
}

type InputDialogProps = TimePickerProps & { type: 'date' | 'time'; min?: string; max?: string };

function InputDialog({ value, onConfirm, onCancel, ...inputProps }: InputDialogProps): ReactNode {
  const [text, setText] = useState(value);
  return (
    <dialog ref={showModal} onCancel={onCancel}>
      <form action={() => onConfirm(text)}>
        <input
          required
          value={text}
          onChange={(event) => setText(event.target.value)}
          {...inputProps}
        />{' '}
        <button type="button" onClick={onCancel}>
          Cancel
        </button>{' '}
        <button>Done</button>
      </form>
    </dialog>
  );
}

export function DatePicker({ minDate, maxDate, ...props }: DatePickerProps): ReactNode {
  return <InputDialog type="date" min={minDate} max={maxDate} {...props} />;
}

export function TimePicker(props: TimePickerProps): ReactNode {
  return <InputDialog type="time" {...props} />;
}
