import { render, screen } from '@testing-library/react-native';
import { getLinkingURL } from 'expo-linking';
import { Linking } from 'react-native';
import { phoneServices } from '@cleatbook/mobile/src/services/phone/services';
import { createApp } from '@cleatbook/mobile/src/features/app/create-app';

jest.mock('expo-linking', () => ({ ...jest.requireActual('expo-linking'), getLinkingURL: jest.fn() }));

test('an invite link opens Join with its code', async () => {
  const link = 'cleatbook://join?code=abc234';
  // The router asks Expo on iOS, and React Native on Android.
  jest.mocked(getLinkingURL).mockReturnValue(link);
  jest.spyOn(Linking, 'getInitialURL').mockResolvedValue(link);
  const App = createApp(phoneServices('https://cleatbook.test', async (uri) => uri));
  render(<App />);
  const cells = await screen.findAllByDisplayValue(/./, {}, { timeout: 60_000 });
  expect(cells.map(({ props }) => props.value).join('')).toBe('ABC234');
});
