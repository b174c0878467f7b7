import { LOCK_ENABLED } from '@cleatbook/mobile/src/store/settings/lock';
import { record } from '../../support/records';
import {
  bringToForeground,
  expectAbsent,
  expectVisible,
  fill,
  flow,
  getInput,
  killApp,
  launchApp,
  navigate,
  press,
  reinstallApp,
  relaunchApp,
  sendToBackground,
  startApp,
} from '../harness';
import { setAppState } from '../mocks/app-state';
import { security } from '../mocks/lock';

const toggleLock = () => press(/lock/i, { role: 'switch' });

async function launchWithLock() {
  await launchApp({ records: [record('athlete')], path: '/settings' });
  await toggleLock();
}

flow.main('a locked app shows nothing until its owner unlocks it', async () => {
  await launchWithLock();
  security.isOwner = false;
  await sendToBackground();
  await bringToForeground();
  expectAbsent('Settings');
  security.isOwner = true;
  await press('Unlock');
  expectVisible('Settings');
});

flow('a half-filled form returns with its dialog after the lock', async () => {
  await launchWithLock();
  await navigate('/name');
  await fill('Your name', 'Alexandra');
  await press('Close');
  await sendToBackground();
  expectAbsent('Your name', 'Keep editing');
  await bringToForeground();
  await press('Keep editing');
  expect(getInput('Your name')).toHaveDisplayValue('Alexandra');
});

flow('the lock holds at launch', async () => {
  await launchWithLock();
  security.isOwner = false;
  await relaunchApp();
  expectAbsent(/Sam/);
  security.isOwner = true;
  await press('Unlock');
  expectVisible(/^Sam/);
});

flow.bothPlatforms('the app switcher hides the app only while the lock is on', async () => {
  await launchWithLock();
  expect(security.isHiddenInAppSwitcher).toBe(true);
  await toggleLock();
  expect(security.isHiddenInAppSwitcher).toBe(false);
});

flow.ios('the lock outlives a reinstall', async () => {
  await launchWithLock();
  security.isOwner = false;
  await reinstallApp();
  expectVisible('Locked');
  expectAbsent(/Sam/);
});

flow.ios('a lock that release 1.0 turned on outlives a reinstall', async () => {
  security.isOwner = false;
  await launchApp({ prepare: (phone) => phone.session.settings.set(LOCK_ENABLED, true) });
  await reinstallApp();
  expectVisible('Locked');
});

flow.ios('a lock that was turned off stays off after a reinstall', async () => {
  await launchWithLock();
  await toggleLock();
  security.isOwner = false;
  await reinstallApp();
  expectVisible(/Sam/);
});

flow('after a launch in the background, the owner is asked on opening', async () => {
  await launchWithLock();
  await killApp();
  setAppState('background');
  await startApp();
  expectVisible('Locked');
  await bringToForeground();
  expectAbsent('Locked');
});
