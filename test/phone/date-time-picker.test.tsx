import { fireEvent, render, screen } from '@testing-library/react-native';
import { Platform } from 'react-native';
import { MomentPicker } from '@cleatbook/mobile/src/services/phone/moment-picker';

jest.mock('react-native-safe-area-context', () => require('react-native-safe-area-context/jest/mock').default);

const queryNativePicker = () => screen.UNSAFE_queryByType('DateTimePicker' as never);

function openPicker(mode: 'date' | 'time', value: string) {
  const onChange = jest.fn();
  render(
    <MomentPicker mode={mode} label="Start" spoken={value} value={value} onChange={onChange}>
      {null}
    </MomentPicker>,
  );
  fireEvent.press(screen.getByRole('button', { name: `Start: ${value}` }));
  return onChange;
}

test('the picker opens on the stored date in local time', () => {
  openPicker('date', '2027-03-10');
  expect(queryNativePicker()!.props.value).toEqual(new Date(2027, 2, 10));
});

test.each([
  ['date', '2027-03-10', '2027-11-07'],
  ['time', '17:00', '23:45'],
] as const)('a confirmed %s is reported as local text', (mode, value, expected) => {
  const onChange = openPicker(mode, value);
  fireEvent(queryNativePicker()!, 'valueChange', {}, new Date(2027, 10, 7, 23, 45));
  if (Platform.OS === 'ios') fireEvent.press(screen.getByRole('button', { name: 'Done' }));
  expect(onChange.mock.calls).toEqual([[expected]]);
});

test('a dismissed picker closes without a change', () => {
  const onChange = openPicker('date', '2027-03-10');
  if (Platform.OS === 'ios') fireEvent(queryNativePicker()!, 'requestClose');
  else fireEvent(queryNativePicker()!, 'dismiss');
  expect(queryNativePicker()).toBeNull();
  expect(onChange).not.toHaveBeenCalled();
});
