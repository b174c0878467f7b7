import type { ReactNode } from 'react';

/** Wraps a field's face, and opens the system's date or time picker when it is tapped. */
export interface MomentPickerProps {
  mode: 'date' | 'time';
  label: string;
  /** What the face shows, for a screen reader. */
  spoken: string;
  /** `YYYY-MM-DD` or `HH:MM`. */
  value: string | undefined;
  onChange(value: string): void;
  children: ReactNode;
}
