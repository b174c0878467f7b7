import { render, screen } from '@testing-library/react-native';
import { phoneServices } from '../../mobile/src/services/phone/services';
import { createApp } from '../../mobile/src/shell/create-app';

jest.mock('expo-linking', () => {
  const link = 'cleatbook://join?code=abc234';
  return { ...jest.requireActual('expo-linking'), getLinkingURL: () => link, getInitialURL: async () => link };
});

test('an invite link opens Join with its code', async () => {
  const App = createApp(phoneServices('https://cleatbook.test', async (uri) => uri));
  render(<App />);
  const cells = await screen.findAllByDisplayValue(/./, {}, { timeout: 120_000 });
  expect(cells.map(({ props }) => props.value).join('')).toBe('ABC234');
});
