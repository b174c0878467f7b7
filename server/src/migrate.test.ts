import { cp, mkdtemp, readFile, rm, writeFile } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { getRecordKey } from '@cleatbook/domain/records/registry';
import { getNextTimestamp } from '@cleatbook/domain/sync/timestamps';
import { clientFor } from '@cleatbook/test/support/client';
import { createEmptyDatabase } from '@cleatbook/test/support/database';
import { deletionOf } from '@cleatbook/test/support/records';
import { startServer } from '@cleatbook/test/support/server';
import { migrate as applyMigrations } from 'drizzle-orm/node-postgres/migrator';
import pg from 'pg';
import { afterAll, expect, onTestFinished, test } from 'vitest';
import { createDrizzle } from './db/database';
import { hashSecret } from './lib/hash';
import { migrate, MIGRATIONS_DIRECTORY } from './migrate';

const readSample = (name: string) => readFile(new URL(`../../test/samples/${name}`, import.meta.url), 'utf8');

/** The first migration alone, and the rows that release 1.0.1 wrote. */
async function createFirstReleaseDatabase(extraSql = '') {
  const database = await createEmptyDatabase();
  const directory = await mkdtemp(join(tmpdir(), 'cleatbook-migrations-'));
  await cp(MIGRATIONS_DIRECTORY, directory, { recursive: true });
  const journalPath = join(directory, 'meta/_journal.json');
  const journal = JSON.parse(await readFile(journalPath, 'utf8'));
  await writeFile(journalPath, JSON.stringify({ ...journal, entries: journal.entries.slice(0, 1) }));
  const pool = new pg.Pool({ connectionString: database.url });
  await applyMigrations(createDrizzle(pool), { migrationsFolder: directory });
  await pool.query(await readSample('database-1.sql'));
  await pool.query(extraSql);
  await Promise.all([pool.end(), rm(directory, { recursive: true })]);
  return database;
}

/** What release 1.0.1 answered to a first pull from that database. */
const sample = JSON.parse(await readSample('database-1.json'));
const endlessEvent = sample.records.find(({ title }: any) => title === 'Open training');
const UNUSABLE_IDS = [endlessEvent.id, 'far-future', 'long-fraction'];

const database = await createFirstReleaseDatabase();
await migrate(database.url);
const server = await startServer({ database });
afterAll(async () => {
  await server.stop();
  await database.drop();
});
const family = clientFor(server.url, sample.credentials);
const upgradedRecords = await family.pullAll();

async function connectAfterUpgrade(extraSql: string) {
  const otherDatabase = await createFirstReleaseDatabase(extraSql);
  await migrate(otherDatabase.url);
  const otherServer = await startServer({ database: otherDatabase });
  onTestFinished(() => otherServer.stop().then(() => otherDatabase.drop()));
  return clientFor(otherServer.url, sample.credentials);
}

const pullAfterUpgrade = async (extraSql: string) => (await connectAfterUpgrade(extraSql)).pullAll();

test('every usable record of release 1.0.1 is pulled unchanged', () => {
  const indexUsable = (records: any[]) =>
    Object.fromEntries(
      records.filter(({ id }) => !UNUSABLE_IDS.includes(id)).map((each) => [getRecordKey(each), each]),
    );
  expect(indexUsable(upgradedRecords)).toEqual(expect.objectContaining(indexUsable(sample.records)));
});

test.each([
  [
    `insert into public.report_consents (family_id, address_hash, token, is_stopped) select id, 'hash', id, true from public.spaces`,
    { recordType: 'reportStop', id: 'hash', deleted: false },
  ],
  [`update public.families set time_zone = 'BST'`, { recordType: 'family', timeZone: 'Asia/Dhaka' }],
])('after "%s", the upgrade stores %j', async (extraSql, expected) => {
  expect(await pullAfterUpgrade(extraSql)).toContainEqual(expect.objectContaining(expected));
});

test('a stop of release 1.0.1 covers the texts after its email is removed from the contact', async () => {
  const client = await connectAfterUpgrade(`
    update public.coach_contacts set email = 'rivera+u14@club.example', phone = '+12015550123';
    insert into public.report_consents (family_id, address_hash, token, is_stopped)
    select id, '${hashSecret('rivera@club.example')}', id, true from public.spaces`);
  const coach = (await client.find('coachContact', 'coach'))!;
  await client.push({ ...coach, email: null, updatedAt: getNextTimestamp(Date.now(), coach.updatedAt) });
  const { email, phoneStopped } = (await client.find('coachContact', 'coach'))!;
  expect({ email, phoneStopped }).toEqual({ phoneStopped: true });
  expect(await client.find('reportStop', hashSecret('+12015550123'))).toMatchObject({ deleted: false });
});

test('the upgrade removes the invented intensity of a one-tap log', async () => {
  const records = await pullAfterUpgrade(`
    truncate public.events, public.feed_events;
    delete from public.workouts where id <> 'run';
    update public.workouts set event_id = id, distance_km = null`);
  expect(records.find(({ id }) => id === 'run')).not.toHaveProperty('intensity');
});

test('the upgrade counts what a family has stored', async () => {
  const { rows } = await server.context.pool.query('select record_count, record_bytes::int from spaces');
  expect(rows[0].record_count).toBe((await family.pullAll()).filter(({ deleted }) => !deleted).length);
  expect(rows[0].record_bytes).toBeGreaterThan(JSON.stringify(sample.records).length);
});

test('a phone that was in sync pulls only the repaired records and the new skills', async () => {
  const { records } = await family.pull(sample.cursor);
  const ids = records.map(({ id }) => id).filter((id) => !id.startsWith('keeper-'));
  expect(ids.toSorted()).toEqual(UNUSABLE_IDS);
});

test.each([
  ['long-fraction', '2027-03-16T18:59:59.999Z'],
  [endlessEvent.id, '2199-12-31T23:59'],
])('the unusable end of event %s is repaired', (id, end) => {
  expect(upgradedRecords.find((each) => each.id === id)).toMatchObject({ end });
});

test('a record dated 8999 can be deleted after the upgrade', async () => {
  const workout = upgradedRecords.find(({ id }) => id === 'far-future')!;
  await family.push(deletionOf(workout, getNextTimestamp(Date.now(), workout.updatedAt)));
  expect(await family.find('workout', 'far-future')).toMatchObject({ deleted: true, title: workout.title });
});

test('migrating again changes nothing', async () => {
  const { cursor } = await family.pull();
  await migrate(database.url);
  expect(await family.pull(cursor)).toEqual({ records: [], cursor, more: false });
});
