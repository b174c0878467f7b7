import { screen } from '@testing-library/react-native';
import { SIGNED_OUT_SCREENS } from '../support/screens';
import { expectScreensRender, launchApp } from './launch';

test('the production entry renders Welcome', async () => {
  await launchApp('Create Family');
  expect(screen.getByRole('button', { name: 'Join Family' })).toBeOnTheScreen();
});

test('every signed-out route renders', async () => {
  await launchApp('Create Family');
  await expectScreensRender(SIGNED_OUT_SCREENS);
});
