import { getOtherVersions } from '@cleatbook/domain/sync/long-text';
import formatOne from '@cleatbook/test/samples/store-1.json';
import { clientFor } from '@cleatbook/test/support/client';
import { startMemoryServer } from '@cleatbook/test/support/memory-server';
import { TestPhone } from '@cleatbook/test/support/phone';
import { record, VALID_FIELDS } from '@cleatbook/test/support/records';
import { afterAll, expect, test, vi } from 'vitest';
import { STORE_FORMAT } from './storage/formats';

const server = await startMemoryServer();
afterAll(() => server.stop());

const ratings = (count: number) =>
  Array.from({ length: count }, () => record('skillRating', { notes: 'Head stays up more.' }));
const diskFull = () => {
  throw new Error('database or disk is full');
};

async function phoneWith(count: number) {
  const phone = await TestPhone.start(server, server.admit('parent'));
  phone.session.recordStore.receive([record('athlete'), record('skill', { id: 'close-control' }), ...ratings(count)]);
  await phone.session.localStore.flush();
  return phone;
}

test('5,000 ratings load again, from values that Android can read', async () => {
  const phone = await phoneWith(5000);
  await phone.restart();
  expect(phone.recordSet.list('skillRating')).toHaveLength(5000);
  for (const value of phone.storage.items.values()) expect(value.length).toBeLessThan(64_000);
});

test('a full disk is shown, loses neither the entry nor older data, and passes', async () => {
  const phone = await phoneWith(300);
  phone.storage.beforeWrite = diskFull;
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
    ...ratings(400),
  );
  const phone = await TestPhone.start(server, member);
  let left = writes;
  phone.storage.beforeWrite = (key) => key.includes('chunk') && left-- <= 0 && diskFull();
  await phone.sync();
  await phone.session.localStore.flush();
  await phone.restart();
  await phone.sync();
  expect(phone.recordSet.list('skillRating')).toHaveLength(400);
});

test('a kill while records that grew move to a new chunk loses none', async () => {
  const phone = await phoneWith(300);
  let left = 1;
  phone.storage.beforeWrite = () => left-- <= 0 && diskFull();
  for (const { id } of phone.recordSet.list('skillRating').slice(0, 10))
    phone.records.save('skillRating', id, { notes: 'x'.repeat(2000) });
  expect(await phone.session.localStore.flush()).toBe(false);
  await phone.restart();
  expect(phone.recordSet.list('skillRating')).toHaveLength(300);
});

test('nothing is written until loading has succeeded, so going offline first spares the queue', async () => {
  const phone = await phoneWith(1);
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
  const phone = await phoneWith(0);
  const unknown = { ...record('workout'), recordType: 'injury', id: 'knee' };
  phone.session.recordStore.receive([unknown, record('workout', { id: 'run', heartRate: 150 })]);
  phone.records.save('workout', 'run', { title: 'Long Run' });
  await phone.session.localStore.flush();
  await phone.restart();
  expect(phone.recordSet.stored('injury', 'knee')).toEqual(unknown);
  expect(phone.queue).toMatchObject([{ record: { title: 'Long Run', heartRate: 150 } }]);
});

async function phoneFrom(sample: object) {
  const phone = await TestPhone.start(server, { familyId: 'family', memberId: 'member', token: '' });
  await phone.session.localStore.erase();
  for (const [key, value] of Object.entries(sample)) phone.storage.items.set(key, JSON.stringify(value));
  await phone.restart();
  return phone;
}

test('a store of format 1 opens whole', async () => {
  const { recordSet, queue, session } = await phoneFrom(formatOne);
  for (const { record: stored } of formatOne['cleatbook/family/chunk/0'].entries)
    expect(recordSet.stored(stored.recordType, stored.id)).toEqual(stored);
  expect(recordSet.list('gameReview', 'sam')).toMatchObject([{ reflection: 'Zoë’s best game ⚽' }]);
  expect(getOtherVersions(recordSet.stored('gameReview', 'gameReview')!, 'reflection')).toMatchObject([
    { text: 'A hard game' },
  ]);
  expect(queue.map(({ rejected }) => rejected)).toEqual([undefined, 'Only a parent can change this.', undefined]);
  expect(session.recordStore.checkpoint.cursor).toBe(1577836800000);
});

test('a store from a newer release is left as it is', async () => {
  const phone = await phoneFrom({ 'cleatbook/family/chunk/0': { format: STORE_FORMAT + 1 } });
  expect(phone.app.state.getState()).toMatchObject({
    phase: 'unreadable',
    reason: expect.stringContaining('Update the app'),
  });
  expect(phone.storage.items.size).toBe(1);
});

test('being signed out on a full disk keeps what is waiting to be written', async () => {
  const phone = await phoneWith(0);
  const { credentials } = phone;
  phone.storage.beforeWrite = diskFull;
  phone.records.save('workout', 'run', VALID_FIELDS.workout);
  await phone.app.signOut({ erase: false });
  phone.credentials = credentials;
  await phone.app.load();
  expect(phone.queue).toMatchObject([{ record: { id: 'run' } }]);
  await phone.stop();
});
