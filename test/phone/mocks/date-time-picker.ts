import { createElement, useEffect } from 'react';
import { lifecycle } from '../harness/system';

const MINUTE_MS = 60_000;

/** The props of the picker that is open. */
const picker: { props?: any } = {};
const closePicker = () => void delete picker.props;
lifecycle.on('kill', closePicker);

function getPickerProps() {
  if (!picker.props) throw new Error('No date or time picker is open.');
  return picker.props;
}

/**
 * The native picker knows a zone's past offsets, and Hermes only today's. Like Istanbul, the mocked zone has moved by an
 * hour, so the two disagree about any local time in an earlier year.
 */
function getNativeOffsetMs() {
  const { value, timeZoneName } = getPickerProps();
  if (timeZoneName === 'UTC') return 0;
  const shiftMinutes = value.getFullYear() < new Date().getFullYear() ? 60 : 0;
  return -(value.getTimezoneOffset() + shiftMinutes) * MINUTE_MS;
}

/** Returns what the open picker shows, as `YYYY-MM-DD` and `HH:MM`. */
export function readPicker() {
  const timestamp = new Date(getPickerProps().value.getTime() + getNativeOffsetMs()).toISOString();
  return { date: timestamp.slice(0, 10), time: timestamp.slice(11, 16) };
}

/** Chooses `text` (`YYYY-MM-DD` or `HH:MM`) as the native picker does: it keeps the other half of its value. */
export function confirmPicker(text: string) {
  const { mode, onValueChange } = getPickerProps();
  const { date, time } = { ...readPicker(), [mode]: text };
  const timestamp = Date.parse(`${date}T${time}:00Z`) - getNativeOffsetMs();
  onValueChange({ nativeEvent: { timestamp } }, new Date(timestamp));
}

export function dismissPicker() {
  getPickerProps().onDismiss();
}

function DateTimePicker(props: object) {
  const { Platform } = require('react-native');
  useEffect(() => {
    // On Android the component opens the dialog again after each render, which resets the user's selection.
    if (Platform.OS === 'android') openAndroidDialog(props);
    picker.props = props;
    return closePicker;
  }, [Platform, props]);
  return createElement('DateTimePicker', props);
}

export const openAndroidDialog = jest.fn((props) => {
  picker.props = props;
});

jest.doMock('@react-native-community/datetimepicker', () => ({
  __esModule: true,
  default: DateTimePicker,
  DateTimePickerAndroid: { open: openAndroidDialog, dismiss: jest.fn(async () => closePicker()) },
}));
