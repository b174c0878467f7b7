import { clientFor } from '@cleatbook/test/support/client';
import { startMemoryServer } from '@cleatbook/test/support/memory-server';
import { TestPhone } from '@cleatbook/test/support/phone';
import { record, VALID_FIELDS } from '@cleatbook/test/support/records';
import { afterAll, expect, test, vi } from 'vitest';
import { SYNC_ENABLED } from './settings/sync';

const server = await startMemoryServer();
afterAll(() => server.stop());

const createRatings = (count: number) =>
  Array.from({ length: count }, () => record('skillRating', { notes: 'Head stays up more.' }));
const throwDiskFull = () => {
  throw new Error('database or disk is full');
};

async function startPhone(count: number) {
  const phone = await TestPhone.start(server, server.admit('parent'));
  phone.session.recordStore.receive([
    record('athlete'),
    record('skill', { id: 'close-control' }),
    ...createRatings(count),
  ]);
  await phone.session.localStore.flush();
  return phone;
}

test('5,000 ratings load again, from values that Android can read', async () => {
  const phone = await startPhone(5000);
  await phone.restart();
  expect(phone.recordSet.list('skillRating')).toHaveLength(5000);
  for (const value of phone.storage.items.values()) expect(value.length).toBeLessThan(64_000);
});

test('a save on a full disk is stored once there is space', async () => {
  const phone = await startPhone(300);
  phone.storage.beforeWrite = throwDiskFull;
  phone.records.save('workout', 'run', VALID_FIELDS.workout);
  expect(await phone.session.localStore.flush()).toBe(false);
  expect(phone.session.localStore.state.getState().isFailing).toBe(true);
  expect(phone.recordSet.get('workout', 'run')).toBeDefined();

  phone.storage.beforeWrite = undefined;
  await expect.poll(() => phone.session.localStore.state.getState().isFailing).toBe(false);
  await phone.restart();
  expect([phone.recordSet.list('skillRating').length, phone.queue.length]).toEqual([300, 1]);
});

test.each([0, 1, 2, 3])('a kill after %i writes of a page pulls it again and doubles nothing', async (writes) => {
  const member = server.admit('parent');
  await clientFor(server.url, member).push(
    record('athlete'),
    record('skill', { id: 'close-control' }),
    ...createRatings(400),
  );
  const phone = await TestPhone.start(server, member);
  let left = writes;
  phone.storage.beforeWrite = (key) => key.includes('chunk') && left-- <= 0 && throwDiskFull();
  await phone.sync();
  await phone.session.localStore.flush();
  await phone.restart();
  await phone.sync();
  expect(phone.recordSet.list('skillRating')).toHaveLength(400);
});

test('a kill while records that grew move to a new chunk loses none', async () => {
  const phone = await startPhone(300);
  let left = 1;
  phone.storage.beforeWrite = () => left-- <= 0 && throwDiskFull();
  for (const { id } of phone.recordSet.list('skillRating').slice(0, 10))
    phone.records.save('skillRating', id, { notes: 'x'.repeat(2000) });
  expect(await phone.session.localStore.flush()).toBe(false);
  await phone.restart();
  expect(phone.recordSet.list('skillRating')).toHaveLength(300);
});

test('nothing is written until loading has succeeded, so going offline first spares the queue', async () => {
  const phone = await startPhone(1);
  phone.records.save('workout', 'run', VALID_FIELDS.workout);
  await phone.stop();
  const before = new Map(phone.storage.items);
  vi.spyOn(phone.storage, 'multiGet').mockRejectedValueOnce(new Error('Busy'));
  const loading = phone.app.load();
  phone.signals.emit('connection', false);
  await loading;
  expect(phone.app.state.getState().phase).toBe('unreadable');
  expect(phone.storage.items).toEqual(before);
  await phone.app.load();
  expect(phone.queue).toMatchObject([{ record: { id: 'run' } }]);
});

test('a record type and a field from a newer release are kept, through an edit and a restart', async () => {
  const phone = await startPhone(0);
  const unknown = { ...record('workout'), recordType: 'injury', id: 'knee' };
  phone.session.recordStore.receive([unknown, record('workout', { id: 'run', heartRate: 150 })]);
  phone.records.save('workout', 'run', { title: 'Long Run' });
  await phone.session.localStore.flush();
  await phone.restart();
  expect(phone.recordSet.stored('injury', 'knee')).toEqual(unknown);
  expect(phone.queue).toMatchObject([{ record: { title: 'Long Run', heartRate: 150 } }]);
});

test('being signed out on a full disk keeps what is waiting to be written', async () => {
  const phone = await startPhone(0);
  const { credentials } = phone;
  phone.storage.beforeWrite = throwDiskFull;
  phone.records.save('workout', 'run', VALID_FIELDS.workout);
  await phone.app.signOut({ erase: false });
  phone.credentials = credentials;
  await phone.app.load();
  expect(phone.queue).toMatchObject([{ record: { id: 'run' } }]);
  await phone.stop();
});

test('a setting is not stored before a record that was changed with it', async () => {
  const phone = await startPhone(0);
  phone.storage.beforeWrite = (key) => key.includes('chunk') && throwDiskFull();
  phone.session.settings.set(SYNC_ENABLED, false);
  phone.records.save('workout', 'run', VALID_FIELDS.workout);
  await phone.session.localStore.flush();
  await phone.restart();
  expect(phone.session.settings.get(SYNC_ENABLED)).toBe(true);
});

test('a save rewrites one chunk', async () => {
  const phone = await startPhone(2000);
  await phone.restart();
  const writtenKeys: string[] = [];
  phone.storage.beforeWrite = (key) => writtenKeys.push(key);
  phone.records.save('skillRating', phone.recordSet.list('skillRating')[700]!.id, { stars: 5 });
  await phone.session.localStore.flush();
  expect(writtenKeys.filter((key) => key.includes('chunk'))).toHaveLength(1);
});
