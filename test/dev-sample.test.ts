import { createSampleRecords, YEAR_RECORD_COUNT } from '@cleatbook/dev/sample/records';
import { createShowcaseFamily } from '@cleatbook/dev/sample/showcase';
import { RECORD_TYPES, type SyncRecord } from '@cleatbook/domain/records/registry';
import { listClubChanges } from '@cleatbook/domain/today/club-changes';
import { listDeletedItems } from '@cleatbook/mobile/src/features/recently-deleted/recently-deleted-model';
import { afterAll, beforeAll, describe, expect, test } from 'vitest';
import { clientFor } from './support/client';
import { createRecordSet } from './support/records';
import { startServer } from './support/server';

const OPTIONS = { seed: 1, today: '2027-03-11', count: YEAR_RECORD_COUNT, authorMemberId: 'parent' };
/** The server creates these when a family starts, a member joins or a coach stops the reports. */
const SERVER_CREATED_TYPES = ['family', 'member', 'reportStop'];

let now = Date.now();
const server = await startServer({ now: () => now });
afterAll(() => server.stop());

describe.each(['2024-02-29', '2024-07-14', '2024-12-30'])('the showcase family of %s', (today) => {
  let records: SyncRecord[];

  beforeAll(async () => {
    now = Date.parse(`${today}T12:00`);
    records = await clientFor(server.url, await createShowcaseFamily(server.url, today, today)).pullAll();
  });

  test('is accepted by the server', () => {
    expect(records.length).toBeGreaterThan(YEAR_RECORD_COUNT);
  });

  test('has its clips uploaded', () => {
    const clips = records.filter(({ source }) => source === 'upload');
    expect(clips.map(({ uploadState }) => uploadState)).toEqual(['done', 'done']);
  });

  test('has one change by the club for Home to show', () => {
    const changes = listClubChanges(createRecordSet(...records), 'mia', `${today}T12:00`);
    expect(changes.map(({ kind }) => kind)).toEqual(['moved']);
  });

  test('has deleted records to restore', () => {
    expect(listDeletedItems(createRecordSet(...records), now)).toHaveLength(3);
  });
});

test('a sample has every record type that a phone creates', () => {
  const sampledTypes = new Set(createSampleRecords(OPTIONS).map(({ recordType }) => recordType));
  expect(RECORD_TYPES.filter((type) => !sampledTypes.has(type))).toEqual(SERVER_CREATED_TYPES);
});

test('a league with an off-season plays in spring and fall only', () => {
  const games = createSampleRecords({ ...OPTIONS, hasOffSeason: true }).filter(({ title }) => title === 'Game');
  const months = new Set(games.map(({ start }) => Number(String(start).slice(5, 7))));
  expect(months).toEqual(new Set([3, 4, 5, 6, 8, 9, 10, 11]));
});

test('a long sample repeats no record id', () => {
  const records = createSampleRecords({ ...OPTIONS, count: 20_000 });
  expect(new Set(records.map(({ recordType, id }) => `${recordType}/${id}`)).size).toBe(20_000);
});
