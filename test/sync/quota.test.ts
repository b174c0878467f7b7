import type { Limits } from '@cleatbook/server/limits';
import { afterAll, describe, expect, onTestFinished, test } from 'vitest';
import { vcalendar, vevent } from '../support/calendars';
import { clientFor, createFamily } from '../support/client';
import { at, deletionOf, record } from '../support/records';
import { startServer } from '../support/server';

const server = await startServer();
afterAll(() => server.stop());

const WORKOUT = record('workout', { id: 'run', notes: 'n'.repeat(500) });
const OVER_QUOTA = [{ reason: expect.stringContaining('as much as this server allows') }];

/** A family with one workout, on a server whose limits follow from what the family has stored. */
async function createLimitedFamily(getLimits: (usage: { count: number; bytes: number }) => Partial<Limits>) {
  const family = await createFamily(server);
  await family.push(record('athlete'), WORKOUT);
  const { rows } = await server.context.pool.query(
    'select record_count as count, record_bytes::int as bytes from spaces where id = $1',
    [family.familyId],
  );
  const limitedServer = await startServer({ database: server.database, limits: getLimits(rows[0]) });
  onTestFinished(() => limitedServer.stop());
  return { ...clientFor(limitedServer.url, family), url: limitedServer.url };
}

describe.each([
  ['records', ({ count }: { count: number }) => ({ recordsPerFamily: count })],
  ['bytes', ({ bytes }: { bytes: number }) => ({ recordBytesPerFamily: bytes })],
])('a family at its quota of %s', (_unit, getLimits) => {
  test('cannot add a record', async () => {
    const family = await createLimitedFamily(getLimits);
    expect((await family.push(record('workout'))).rejected).toMatchObject(OVER_QUOTA);
  });

  test('can add a record again after erasing one', async () => {
    const family = await createLimitedFamily(getLimits);
    await family.push({ ...deletionOf(WORKOUT, at(1)), stamps: { erasedAt: at(1) } });
    expect((await family.push(record('workout'))).rejected).toEqual([]);
  });
});

describe('a family over its quota', () => {
  const createFullFamily = () => createLimitedFamily(() => ({ recordsPerFamily: 1 }));

  test('can delete', async () => {
    const family = await createFullFamily();
    await family.push(deletionOf(WORKOUT, at(1)));
    expect(await family.find('workout', 'run')).toMatchObject({ deleted: true });
  });

  test('can correct a record', async () => {
    const family = await createFullFamily();
    await family.push({ ...WORKOUT, durationMin: 45, updatedAt: at(1) });
    expect(await family.find('workout', 'run')).toMatchObject({ durationMin: 45 });
  });

  test('cannot make a record much larger', async () => {
    const family = await createFullFamily();
    const { rejected } = await family.push({ ...WORKOUT, notes: 'n'.repeat(2000), updatedAt: at(1) });
    expect(rejected).toMatchObject(OVER_QUOTA);
  });

  test('stores no tombstone for a record that it never had', async () => {
    const family = await createFullFamily();
    const { rejected } = await family.push(deletionOf(record('workout', { id: 'unknown' }), at(1)));
    expect([rejected, await family.find('workout', 'unknown')]).toEqual([[], undefined]);
  });
});

test.each([
  ['overQuota', { recordsPerFamily: 1 }],
  ['tooManyClubEvents', { clubEventsPerAthlete: 4 }],
])('a calendar past a limit is refused whole with %s', async (code, limits) => {
  const family = await createLimitedFamily(() => limits);
  const today = new Date().toISOString().slice(0, 10).replaceAll('-', '');
  const text = vcalendar(vevent('1', `:${today}T170000`, 'Practice', 'RRULE:FREQ=DAILY;COUNT=5'));
  const { cursor } = await family.pull();

  const reply = await family.call('POST', '/calendars', { athleteId: 'sam', name: 'Comets', text });

  expect(reply).toMatchObject({ status: 422, body: { code } });
  expect((await family.pull(cursor)).records).toEqual([]);
});

test('the push rate limits only the family that exceeds it', async () => {
  const family = await createLimitedFamily(() => ({ pushesPerTenMinutes: 1 }));
  await family.push();

  const { status, body, headers } = await family.call('POST', '/sync/push', [record('workout')]);

  expect([status, body.code, headers.has('retry-after')]).toEqual([429, 'tooMany', true]);
  expect((await (await createFamily(family)).push(record('athlete'))).rejected).toEqual([]);
});
