import { createElement, useEffect } from 'react';
import { lifecycle } from '../harness/system';

/** The props of the picker that is open. */
export const picker: { props?: any } = {};
const closePicker = () => void delete picker.props;
lifecycle.on('kill', closePicker);

/** Chooses `text` (`YYYY-MM-DD` or `HH:MM`) as the native picker does: in `timeZoneName`, on the value that it shows. */
export function confirmPicker(text: string) {
  if (!picker.props) throw new Error('No date or time picker is open.');
  const { mode, value, timeZoneName, onValueChange } = picker.props;
  const [first, second, third] = text.split(/[-:]/).map(Number);
  const zone = timeZoneName === 'UTC' ? 'UTC' : '';
  const date = new Date(value);
  if (mode === 'time') date[`set${zone}Hours`](first, second);
  else date[`set${zone}FullYear`](first, second - 1, third);
  onValueChange({ nativeEvent: { timestamp: date.getTime() } }, date);
}

function DateTimePicker(props: object) {
  useEffect(() => {
    picker.props = props;
    return closePicker;
  }, [props]);
  return createElement('DateTimePicker', props);
}

jest.doMock('@react-native-community/datetimepicker', () => ({
  __esModule: true,
  default: DateTimePicker,
  DateTimePickerAndroid: {
    open: jest.fn((props) => {
      picker.props = props;
    }),
    dismiss: jest.fn(async () => closePicker()),
  },
}));
