import type { ComponentType } from 'react';

export type PickerMode = 'date' | 'time';

interface PickerOptions {
  mode: PickerMode;
  /** `YYYY-MM-DD` or `HH:MM`, in no time zone. */
  value: string;
}

export interface PickerDialogOptions extends PickerOptions {
  is24Hour: boolean | undefined;
}

export interface InlinePickerProps extends PickerOptions {
  accentColor: string;
  onChange(value: string): void;
}

/** The system's date and time picker: a dialog on Android, and a view on iOS. A dismissed dialog gives `undefined`. */
export type DateTimePicker =
  | { kind: 'dialog'; openDialog(options: PickerDialogOptions): Promise<string | undefined> }
  | { kind: 'inline'; InlinePicker: ComponentType<InlinePickerProps> };
