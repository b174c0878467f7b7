import { Share } from 'react-native';
import { record } from '../../support/records';
import { expectVisible, flow, launchApp, perform, press } from '../harness';
import { ignoreLoggedErrors } from '../harness/logged-errors';

async function launchAndCrash() {
  await launchApp({ records: [record('athlete')] });
  await ignoreLoggedErrors(() =>
    perform(() => ErrorUtils.getGlobalHandler()(new RangeError('Sam’s private note'), true)),
  );
}

flow('a crash report has no names or notes', async () => {
  const share = jest.spyOn(Share, 'share').mockResolvedValueOnce({ action: 'sharedAction' });
  await launchAndCrash();
  await press(/^Share a report/);
  const { message } = share.mock.lastCall![0];
  expect(message).toMatch(/RangeError\nat /);
  expect(message).not.toMatch(/Sam|note/);
});

flow('Try again leaves the crash screen', async () => {
  await launchAndCrash();
  await press('Try again');
  expectVisible('Settings');
});
