import { runToCompletion } from '@cleatbook/domain/tasks';
import { startMemoryServer } from '@cleatbook/test/support/memory-server';
import { TestPhone } from '@cleatbook/test/support/phone';
import { record, VALID_FIELDS } from '@cleatbook/test/support/records';
import { millisecondsInDay as DAY_MS } from 'date-fns/constants';
import { afterAll, beforeEach, expect, test } from 'vitest';
import { startDeletionWorker } from './deletion-worker';
import { saveDraft } from './drafts';
import { startOrphanWorker } from './orphan-worker';
import { yieldToEventLoop } from './run-sliced';
import { SYNC_ENABLED } from './settings/sync';

const server = await startMemoryServer();
afterAll(() => server.stop());

let phone: TestPhone;
let otherPhone: TestPhone;

beforeEach(async () => {
  phone = await TestPhone.start(server, server.admit('parent'));
  otherPhone = await TestPhone.start(server, server.admit('parent', phone.session.familyId));
  server.seed(phone.session.familyId, [
    record('athlete'),
    record('goal', { id: 'goal' }),
    record('actionStep', { id: 'step', text: 'Synced step' }),
  ]);
  await Promise.all([phone.sync(), otherPhone.sync()]);
  phone.session.settings.set(SYNC_ENABLED, false);
  startDeletionWorker(phone.session, phone.device);
  startOrphanWorker(phone.session, phone.device);
  phone.records.save('actionStep', 'unsent', { ...VALID_FIELDS.actionStep, text: 'Unsent step' });
});

async function listStoredSteps() {
  await phone.session.localStore.flush();
  return [...phone.storage.items.values()].join().match(/\w+ step/g) ?? [];
}

function eraseGoal() {
  phone.records.remove('goal', 'goal');
  phone.records.erase('goal', 'goal');
}

async function pullOtherPhonesDelete() {
  otherPhone.records.remove('goal', 'goal');
  await otherPhone.sync();
  await phone.session.sync.runCycle({ isPullOnly: true });
}

function queueResends() {
  runToCompletion(phone.session.recordStore.resync(phone.session.memberId, () => true));
}

function passRetentionPeriod() {
  phone.clockError += 31 * DAY_MS;
  phone.signals.emit('foreground', true);
}

test('erasing a goal removes its steps from storage', async () => {
  eraseGoal();
  await expect.poll(listStoredSteps).toEqual([]);
});

test('deleting an athlete removes their goal’s steps from storage', async () => {
  phone.records.remove('athlete', 'sam');
  await expect.poll(listStoredSteps).toEqual([]);
});

test('a deleted goal’s steps leave storage after 30 days', async () => {
  phone.records.remove('goal', 'goal');
  expect(await listStoredSteps()).toHaveLength(2);
  passRetentionPeriod();
  await expect.poll(listStoredSteps).toEqual([]);
});

test('a goal that another phone revives has its steps again', async () => {
  eraseGoal();
  await expect.poll(listStoredSteps).toEqual([]);
  otherPhone.clockError = DAY_MS;
  otherPhone.records.save('goal', 'goal', { title: 'Still wanted' });
  await otherPhone.sync();
  await phone.restart();
  await phone.sync();
  expect(phone.recordSet.list('actionStep')).toMatchObject([{ id: 'step' }]);
});

test('an unsent step outlives another phone’s delete, which may have been undone', async () => {
  await pullOtherPhonesDelete();
  passRetentionPeriod();
  await expect.poll(listStoredSteps).toEqual(['Unsent step']);
});

test.each([
  ['before', [queueResends, passRetentionPeriod]],
  ['after', [passRetentionPeriod, queueResends]],
])('an unsent step outlives another phone’s delete that is queued as a resend %s it expires', async (_order, steps) => {
  await pullOtherPhonesDelete();
  for (const runStep of steps) runStep();
  await yieldToEventLoop();
  expect(await listStoredSteps()).toContain('Unsent step');
});

test('a goal that is revived while its eviction is waiting keeps its steps', async () => {
  eraseGoal();
  phone.records.save('goal', 'goal', VALID_FIELDS.goal);
  await yieldToEventLoop();
  expect(await listStoredSteps()).toHaveLength(2);
});

test('turning sync off deletes the draft of a step beneath an unsent erasure', async () => {
  const { settings } = phone.session;
  settings.set(SYNC_ENABLED, true);
  saveDraft(settings, {
    recordType: 'actionStep',
    id: 'unsent',
    changes: { text: 'Drafted step' },
    seenTexts: {},
    route: { pathname: '/', params: {} },
    savedAt: 0,
  });
  phone.records.remove('athlete', 'sam');
  settings.set(SYNC_ENABLED, false);
  await expect.poll(listStoredSteps).toEqual([]);
});
