import { fireEvent, screen } from '@testing-library/react-native';
import { record } from '../../support/records';
import {
  expectAbsent,
  expectVisible,
  fill,
  flow,
  getInput,
  goOnline,
  launchApp,
  listRequests,
  perform,
  press,
  relaunchApp,
  stubRoute,
} from '../harness';

const RECOVERY_KEY = 'RP4MZ-M7GQR-NA354-N8N7Q-EHWSVU';
const SECOND_KEY = 'AAAAA-BBBBB-CCCCC-DDDDD-EEEEEE';
const KEY_ROW = /^Save recovery key/;

async function createFamily() {
  const { credentials } = await launchApp({ isSignedIn: false });
  const secrets = {
    inviteId: 'invite',
    inviteCode: 'ABC234',
    expiresAt: '2027-03-11T00:00:00.000Z',
    recoveryKey: RECOVERY_KEY,
  };
  stubRoute('POST /families', () => ({ body: { ...credentials, ...secrets } }));
  await press('Create family');
  await fill('Family name', 'Okafor');
  await fill('Your name', 'Alex');
  await press('Create family');
}

async function createFamilyWithAthlete() {
  await createFamily();
  await press('Add athlete');
  await fill('Name', 'Sam');
  await fill('Birth year', '2013');
  await press('Save athlete');
}

async function openRecoveryKey() {
  await press(KEY_ROW);
  await press('Open Save recovery key');
}

const getFirstCell = () => getInput('Invite code', { index: 0 });
const getEnteredCode = () =>
  screen
    .getAllByLabelText('Invite code')
    .map(({ props }) => props.value)
    .join('');

async function submitJoinForm(code: string) {
  await press('Join family');
  await perform(() => fireEvent.changeText(getFirstCell(), code));
  await fill('Your name', 'Sam');
  await press('Join family');
}

flow('a new family is asked for an athlete before any key or code', async () => {
  await createFamily();
  expectVisible('Add your first athlete');
  expectAbsent(/recovery key/i, /invite/i);
});

flow.main('Home stops asking for the recovery key once it is saved', async () => {
  await createFamilyWithAthlete();
  await openRecoveryKey();
  expectVisible(RECOVERY_KEY);
  await press('I saved it');
  await relaunchApp();
  expectAbsent(KEY_ROW);
});

flow('a recovery key that was shown but not saved is replaced after a kill', async () => {
  await createFamilyWithAthlete();
  await openRecoveryKey();
  await relaunchApp();
  stubRoute('POST /families/recovery-key', () => ({ body: { keyId: 'key', recoveryKey: SECOND_KEY } }));
  await openRecoveryKey();
  await press('Make new key');
  expectVisible(SECOND_KEY);
});

flow('of the steps that were put off, only the recovery key returns the next day', async () => {
  await createFamilyWithAthlete();
  for (const step of ['First assessment', 'Add club calendar', 'Save recovery key', 'Invite family', 'At home'])
    await press(`Not now ${step}`);
  expectAbsent(KEY_ROW);
  await relaunchApp({ now: '2027-03-11T08:00' });
  expectVisible(KEY_ROW);
  expectAbsent(/First assessment/, /Add club calendar/, /Invite family/);
});

flow('Undo brings back a step that was put off', async () => {
  await launchApp({ records: [record('athlete')] });
  await press('Not now First assessment');
  await press('Undo');
  expectVisible('Start First assessment');
});

flow('Start opens the first assessment at its first skill', async () => {
  await launchApp({ records: [record('athlete')] });
  await press('Start First assessment');
  expectVisible('First touch');
});

flow('a pasted code is sent without its spaces, dash and lower case', async () => {
  const { credentials } = await launchApp({ isSignedIn: false, records: [record('athlete')] });
  stubRoute('POST /families/join', () => ({ body: credentials }));
  await submitJoinForm(' abc-234 ');
  expect(listRequests('POST /families/join')).toMatchObject([{ body: { code: 'ABC234' } }]);
  expectVisible(/^Sam, Age/);
});

flow('the code field takes typing and Backspace', async () => {
  await launchApp({ isSignedIn: false, path: '/join' });
  for (const key of ['Backspace', 'a', 'a', ' ', 'b', '-', 'x', 'Backspace', '2', '3', '4']) {
    await perform(() =>
      key === 'Backspace'
        ? fireEvent(getFirstCell(), 'keyPress', { nativeEvent: { key }, preventDefault() {} })
        : fireEvent.changeText(getFirstCell(), key),
    );
  }
  expect(getEnteredCode()).toBe('AAB234');
});

flow('typing in one cell of a full code replaces that character', async () => {
  await launchApp({ isSignedIn: false, path: '/join?code=ABC234' });
  const getThirdCell = () => getInput('Invite code', { index: 2 });
  await perform(() => fireEvent(getThirdCell(), 'focus'));
  await perform(() => fireEvent.changeText(getThirdCell(), 'Cx'));
  expect(getEnteredCode()).toBe('ABX234');
});

flow('a wrong code stays in the form beside the reason', async () => {
  const message = 'That code is wrong, used or expired. Ask a parent for a new one.';
  await launchApp({ isSignedIn: false });
  stubRoute('POST /families/join', () => ({ status: 400, body: { code: 'invalidCode', message } }));
  await submitJoinForm('AAB234');
  expectVisible(message);
  expect(getEnteredCode()).toBe('AAB234');
});

flow('a 401 returns to Welcome with the reason', async () => {
  await launchApp({ isOffline: true });
  stubRoute('GET /sync/pull', () => ({
    status: 401,
    body: { code: 'unauthorized', message: 'This phone is signed out.' },
  }));
  await goOnline();
  expectVisible('This phone is signed out.', 'Join family');
});
