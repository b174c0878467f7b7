import NativePicker, { DateTimePickerAndroid } from '@react-native-community/datetimepicker';
import type { ReactNode } from 'react';
import { Platform, StyleSheet } from 'react-native';
import type { DateTimePicker, InlinePickerProps, PickerDialogOptions, PickerMode } from '@/services/date-time-picker';

/**
 * The picker exchanges timestamps. It converts them with the zone's offset on that date and Hermes with today's, so in
 * local time 17:00 can come back as 18:00. UTC has one offset.
 */
const TIME_ZONE = 'UTC';

function parseValue(mode: PickerMode, value: string): Date {
  return new Date(mode === 'date' ? `${value}T12:00:00Z` : `2001-01-15T${value}:00Z`);
}

function formatValue(mode: PickerMode, date: Date): string {
  const timestamp = date.toISOString();
  return mode === 'date' ? timestamp.slice(0, 10) : timestamp.slice(11, 16);
}

/** Imperative, because the library's Android component resets the open dialog whenever a callback prop changes. */
function openDialog({ mode, value, is24Hour }: PickerDialogOptions): Promise<string | undefined> {
  return new Promise((resolve, reject) =>
    DateTimePickerAndroid.open({
      mode,
      is24Hour,
      value: parseValue(mode, value),
      timeZoneName: TIME_ZONE,
      onValueChange: (_event, date) => resolve(formatValue(mode, date)),
      onDismiss: () => resolve(undefined),
      onError: reject,
    }),
  );
}

function InlinePicker({ mode, value, accentColor, onChange }: InlinePickerProps): ReactNode {
  return (
    <NativePicker
      mode={mode}
      value={parseValue(mode, value)}
      timeZoneName={TIME_ZONE}
      display={mode === 'date' ? 'inline' : 'spinner'}
      themeVariant="dark"
      accentColor={accentColor}
      onValueChange={(_event, date) => onChange(formatValue(mode, date))}
      style={styles.picker}
    />
  );
}

export const dateTimePicker: DateTimePicker =
  Platform.OS === 'android' ? { kind: 'dialog', openDialog } : { kind: 'inline', InlinePicker };

const styles = StyleSheet.create({ picker: { alignSelf: 'center' } });
