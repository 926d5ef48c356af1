/** The system pickers display each `Date` in the phone's time zone. */
export interface PickerDialogProps {
  mode: 'date' | 'time';
  value: Date;
  minimumDate?: Date;
  maximumDate?: Date;
  onConfirm: (value: Date) => void;
  onCancel: () => void;
}
