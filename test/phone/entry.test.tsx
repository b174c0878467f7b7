import { render, screen } from '@testing-library/react-native';
import { AppRegistry } from 'react-native';

test('the production entry renders Welcome', async () => {
  const register = jest.spyOn(AppRegistry, 'registerComponent');
  require('../../mobile/index');
  const App = register.mock.calls.findLast(([name]) => name === 'main')![1]();
  render(<App />);
  expect(await screen.findByRole('button', { name: 'Create Family' }, { timeout: 150_000 })).toBeOnTheScreen();
  expect(screen.getByRole('button', { name: 'Join Family' })).toBeOnTheScreen();
});
