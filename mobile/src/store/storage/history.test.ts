import { createSampleRecords } from '@cleatbook/dev/sample/records';
import { getActiveDays, getLastActivity, roster } from '@cleatbook/domain/athletes/roster';
import { shiftDay } from '@cleatbook/domain/days';
import { RecordSet } from '@cleatbook/domain/records/record-set';
import type { SyncRecord } from '@cleatbook/domain/records/registry';
import { CATALOGUE } from '@cleatbook/domain/skills/catalogue';
import { runToCompletion } from '@cleatbook/domain/tasks';
import historySample from '@cleatbook/test/samples/store-2-history.json';
import { clientFor } from '@cleatbook/test/support/client';
import { createHomeContext } from '@cleatbook/test/support/home';
import { startMemoryServer } from '@cleatbook/test/support/memory-server';
import { MemoryStorage, TestPhone } from '@cleatbook/test/support/phone';
import { record } from '@cleatbook/test/support/records';
import { afterAll, describe, expect, test, vi } from 'vitest';
import { buildHomeModel } from '@/features/home/home-model';
import { ROW_SOURCES } from '@/features/home/row-sources';
import { LocalStore } from '../local-store';
import { FOUND_DAMAGE } from '../settings/storage';

const TODAY = '2027-03-10';
const OLD_DAY = '2020-03-10';

const server = await startMemoryServer();
afterAll(() => server.stop());

const openStore = (storage: MemoryStorage, day = TODAY) =>
  LocalStore.open(storage, 'family', Date.parse(`${day}T16:00`));
const createOldWorkouts = (count: number) => Array.from({ length: count }, () => record('workout', { date: OLD_DAY }));

async function createStorage(records: SyncRecord[]) {
  const storage = new MemoryStorage();
  const localStore = await openStore(storage);
  localStore.recordStore.receive(records);
  await localStore.close();
  return storage;
}

describe('a launch with years of history', async () => {
  const records = [
    ...CATALOGUE.map((skill) => record('skill', skill)),
    ...createSampleRecords({ seed: 1, today: TODAY, count: 7000, authorMemberId: 'member' }),
  ];
  const storage = await createStorage(records);
  const loadedSet = RecordSet.empty.with(records);

  function describeHome(recordSet: RecordSet, today: string) {
    const athletes = roster(recordSet);
    const athleteIds = athletes.map(({ id }) => id);
    return JSON.stringify([
      buildHomeModel(ROW_SOURCES, { ...createHomeContext([]), recordSet, athletes, today, now: `${today}T16:00` }),
      getActiveDays(recordSet, athleteIds, today),
      athleteIds.map((id) => getLastActivity(recordSet, id, today)),
    ]);
  }

  test.each([0, 1, 2, 3, 4, 5, 6, 100, 400, 800])('shows the same Home as a full load, %i days later', async (days) => {
    const day = shiftDay(TODAY, days);
    const { recordStore } = await openStore(storage, day);
    expect(describeHome(recordStore.recordSet, day)).toBe(describeHome(loadedSet, day));
  });

  test.each([0, 1, 2, 3, 4, 5, 6])('parses few old records for Home, %i days later', async (days) => {
    const day = shiftDay(TODAY, days);
    const { recordStore } = await openStore(storage, day);
    const parseJson = vi.spyOn(JSON, 'parse');
    describeHome(recordStore.recordSet, day);
    const parsedRecords = parseJson.mock.results.flatMap(({ value }) => value);
    parseJson.mockRestore();
    expect(recordStore.state.getState().hasLoadedHistory).toBe(false);
    expect(parsedRecords.length).toBeLessThan(records.length / 50);
  });
});

test('the stored sample with history groups opens whole', async () => {
  const { recordStore } = await openStore(new MemoryStorage(Object.entries(historySample)));
  const { groups } = JSON.parse(historySample['cleatbook/family/chunk/0']);
  const expected = groups.flatMap(({ shared, records }) => records.map((fields) => ({ ...fields, ...shared })));
  expect(recordStore.state.getState().hasLoadedHistory).toBe(false);
  expect(expected.map(({ recordType, id }) => recordStore.recordSet.get(recordType, id))).toEqual(expected);
});

test('a save before the history has loaded keeps the old records of its chunk', async () => {
  const storage = await createStorage([record('athlete'), ...createOldWorkouts(20)]);
  const localStore = await openStore(storage);
  localStore.recordStore.put([record('note')]);
  await localStore.close();
  expect((await openStore(storage)).recordStore.recordSet.list('workout')).toHaveLength(20);
});

test.each([0, 1, 2, 3, 4])(
  'a kill after %i writes of a split shows no outdated copy of an old record',
  async (writeCount) => {
    const workouts = createOldWorkouts(100);
    const storage = await createStorage([record('athlete'), ...workouts]);
    const snapshots: MemoryStorage[] = [];
    storage.beforeWrite = () => snapshots.push(new MemoryStorage(storage.items));
    const localStore = await openStore(storage);
    localStore.recordStore.receive(
      workouts.map((workout) => ({ ...workout, date: '2019-01-01', notes: 'x'.repeat(400) })),
    );
    await localStore.close();

    const snapshot = snapshots[writeCount]!;
    const storedEditCount = [...snapshot.items.values()].join().split('"notes"').length - 1;
    const loadedWorkouts = (await openStore(snapshot)).recordStore.recordSet.list('workout');
    expect(loadedWorkouts).toHaveLength(100);
    expect(loadedWorkouts.filter(({ notes }) => notes)).toHaveLength(storedEditCount);
  },
);

describe('an old group whose text is damaged', () => {
  async function startDamagedPhone() {
    const member = server.admit('parent');
    const client = clientFor(server.url, member);
    await client.push(record('athlete'), ...createOldWorkouts(20));
    const phone = await TestPhone.start(server, member);
    await phone.sync();
    await phone.session.localStore.flush();
    for (const [key, text] of phone.storage.items) phone.storage.items.set(key, text.replace('\n[{', '\n[?'));
    await phone.restart();
    return { phone, client };
  }

  test('is reported once the history has loaded', async () => {
    const { phone } = await startDamagedPhone();
    runToCompletion(phone.session.recordStore.loadHistory());
    expect(phone.session.settings.get(FOUND_DAMAGE)).toBe(true);
  });

  test('is pulled again after a save has rewritten its chunk before the history has loaded', async () => {
    const { phone } = await startDamagedPhone();
    phone.session.recordStore.put([record('note')]);
    await phone.session.localStore.flush();
    await phone.restart();
    await phone.sync();
    expect(phone.recordSet.list('workout')).toHaveLength(20);
  });

  test('is not reported again once a pull has replaced it', async () => {
    const { phone } = await startDamagedPhone();
    phone.session.recordStore.put([record('note')]);
    await phone.sync();
    phone.session.settings.set(FOUND_DAMAGE, false);
    await phone.session.localStore.flush();
    await phone.restart();
    runToCompletion(phone.session.recordStore.loadHistory());
    expect(phone.session.settings.get(FOUND_DAMAGE)).toBe(false);
  });

  test('is pulled again, even when it is found during a pull', async () => {
    const { phone, client } = await startDamagedPhone();
    await client.push(record('note'));
    await phone.sync();
    await phone.session.localStore.flush();
    await phone.restart();
    expect(phone.recordSet.list('workout')).toHaveLength(20);
  });
});
