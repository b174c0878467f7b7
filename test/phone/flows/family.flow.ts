import { SYNC_ENABLED } from '@cleatbook/mobile/src/store/settings/sync';
import { File } from 'expo-file-system';
import { shareAsync } from 'expo-sharing';
import type { TestPhone } from '../../support/phone';
import { record, VALID_FIELDS } from '../../support/records';
import {
  expectAbsent,
  expectVisible,
  fill,
  flow,
  goOnline,
  launchApp,
  listRequests,
  navigate,
  press,
  readStoredRecords,
  relaunchApp,
  runOnSecondPhone,
  stubRoute,
  writeOnServer,
} from '../harness';
import { notifications } from '../mocks/notifications';
import { disk } from '../mocks/storage';

const NEW_KEY = 'AAAAA-BBBBB-CCCCC-DDDDD-EEEEEE';
const CANCEL_BUTTON = /^Cancel invite for a parent, until/;

const readSharedFile = () => new File(jest.mocked(shareAsync).mock.lastCall![0]).text();
const stubUnauthorized = (route: string, code: string, message: string) =>
  stubRoute(route, () => ({ status: 401, body: { code, message } }));

function saveWithSyncOff({ session }: TestPhone) {
  session.settings.set(SYNC_ENABLED, false);
  session.records.save('workout', 'unsent', { ...VALID_FIELDS.workout, title: 'Garden sprints' });
}

async function createParentInvite() {
  const invite = { inviteId: 'invite', inviteCode: 'ABC234', expiresAt: '2027-03-12T00:00:00.000Z' };
  const invites: object[] = [];
  await launchApp();
  stubRoute('GET /families/invites', () => ({ body: { invites } }));
  stubRoute('POST /families/invites', ({ body }) => {
    invites.push({ id: invite.inviteId, role: body.role, expiresAt: invite.expiresAt });
    return { body: invite };
  });
  stubRoute('DELETE /families/invites/invite', () => {
    invites.pop();
    return { body: { records: [] } };
  });
  await navigate('/invites');
  await press('Invite a parent');
  return invite;
}

async function sendParentInvite(replyFields: object) {
  const invite = await createParentInvite();
  stubRoute('POST /families/invites/send', () => ({ body: { ...invite, ...replyFields } }));
  await press('Send by email or text');
  await fill('Email or phone number', ' Jo@Example.com');
  await press('Send invite');
}

flow.main('an invite can be canceled after someone else has joined', async () => {
  await createParentInvite();
  await runOnSecondPhone(() => undefined);
  expectVisible('ABC234');
  await press(CANCEL_BUTTON);
  expectAbsent('ABC234', CANCEL_BUTTON);
});

flow('the code that is sent is the one on the card', async () => {
  await sendParentInvite({});
  expect(listRequests('POST /families/invites/send')).toMatchObject([
    { body: { code: 'ABC234', email: 'jo@example.com' } },
  ]);
});

flow('an unconfirmed invite is said to have maybe arrived', async () => {
  await sendParentInvite({ isDeliveryUnconfirmed: true });
  expectVisible(/^The invite may have arrived/);
});

flow('a new recovery key is confirmed only once it is saved', async () => {
  await launchApp({ path: '/recovery-key' });
  stubRoute('POST /families/recovery-key', () => ({ body: { recoveryKey: NEW_KEY, keyId: 'key' } }));
  stubRoute('POST /families/recovery-key/confirm', () => ({ body: { records: [] } }));
  await press('Make new key');
  expect(listRequests('POST /families/recovery-key/confirm')).toEqual([]);
  await press('I saved it');
  expect(listRequests('POST /families/recovery-key/confirm')).toMatchObject([{ body: { keyId: 'key' } }]);
});

flow('a parent picks the time zone from a list', async () => {
  await launchApp({ path: '/family' });
  await press(/^Time zone/);
  await fill('Search', 'vienna');
  await press(/^Vienna/);
  await press('Save family');
  expect(await readStoredRecords('family')).toMatchObject([{ timeZone: 'Europe/Vienna' }]);
});

flow('an athlete cannot change the time zone', async () => {
  await launchApp({ role: 'athlete', path: '/family' });
  expectVisible('Save family');
  expectAbsent(/^Time zone/);
});

flow('the copy before deleting has what another phone added while sync was off', async () => {
  await launchApp({ records: [record('athlete')], prepare: saveWithSyncOff, path: '/delete-family' });
  await runOnSecondPhone((phone) => phone.records.save('gameReview', 'game', VALID_FIELDS.gameReview));
  await press('Export a copy first Everything but clips');
  const { records } = JSON.parse(await readSharedFile());
  expect(records.map(({ id }: { id: string }) => id)).toEqual(expect.arrayContaining(['game', 'unsent']));
  expect(listRequests('POST /sync/push')).toEqual([]);
});

flow('deleting the family offers to save a clip that arrived while sync was off', async () => {
  await launchApp({ records: [record('athlete')], prepare: saveWithSyncOff });
  await writeOnServer([record('video', { source: 'upload', url: null, storageKey: 'clip' })]);
  await navigate('/delete-family');
  expectVisible('Save all clips to photos');
});

flow('an export without a connection says what it may lack', async () => {
  await launchApp({ records: [record('athlete')], isOffline: true, path: '/settings' });
  await press('Export all data');
  expectVisible('Can’t get the latest');
  await press('Export anyway');
  expect(await readSharedFile()).toContain('"Sam"');
});

flow('leaving warns of the changes that have not synced', async () => {
  await launchApp({ role: 'athlete', records: [record('athlete')], prepare: saveWithSyncOff, path: '/settings' });
  await press('Leave family');
  expectVisible(/^1 change has not synced and will be lost/);
});

flow('leaving needs the server', async () => {
  await launchApp({ role: 'athlete', isOffline: true, path: '/settings' });
  await press('Leave family');
  await press('Leave');
  expectVisible(/^Can’t reach the server/, 'Settings');
});

flow('the only parent cannot leave', async () => {
  await launchApp({ path: '/settings' });
  await press('Leave family / delete all data');
  await press('Leave family');
  expectVisible('You’re the only parent');
});

flow('a phone with sync off offers its unsent work before it erases a deleted family', async () => {
  notifications.permission = 'granted';
  const game = record('event', { start: '2027-03-13T10:00', end: '2027-03-13T11:30', reminderMinutes: 60 });
  await launchApp({ records: [record('athlete'), game], prepare: saveWithSyncOff });
  expect(notifications.alarms.size).toBe(1);
  stubUnauthorized('PUT /devices/current', 'familyDeleted', 'This family has been deleted.');
  await relaunchApp();
  expectAbsent('Settings');
  expect(notifications.alarms.size).toBe(0);
  await press('Export my changes');
  expect(await readSharedFile()).toContain('Garden sprints');
  await press('Clear this phone');
  await press('Erase');
  expectVisible('This family has been deleted.', 'Join family');
  expect(disk.storage.items.size).toBe(0);
});

flow('Welcome offers to start a lost family from this phone’s data', async () => {
  const { server } = await launchApp({ records: [record('athlete')], isOffline: true });
  stubUnauthorized('GET /sync/pull', 'unauthorized', 'This phone is signed out.');
  await goOnline();
  const secrets = {
    inviteId: 'invite',
    inviteCode: 'ABC234',
    expiresAt: '2027-03-12T00:00:00.000Z',
    recoveryKey: NEW_KEY,
  };
  stubRoute('POST /families', () => ({ body: { ...server.admit('parent'), ...secrets } }));
  stubRoute('GET /sync/pull', () => ({ body: { records: [], cursor: 0, more: false } }));
  await press(/^Use this phone’s data/);
  await press('Create family');
  expect(listRequests('POST /families')).toMatchObject([{ body: { name: 'Okafor', displayName: 'Alex' } }]);
  expectVisible(/^Sam, Age/);
});
