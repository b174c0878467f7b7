import { gzipSync } from 'node:zlib';
import { RecordSet } from '@cleatbook/domain/records/record-set';
import { LAST_DAY, occurrencesBetween } from '@cleatbook/domain/schedule/occurrences';
import { afterAll, beforeAll, expect, onTestFinished, test } from 'vitest';
import { MOCK_FEEDS_ONLY, type MockFeed, serveFeed, vcalendar, vevent } from '../../../test/support/calendars';
import { addMember, createFamily } from '../../../test/support/client';
import { deletionOf, record } from '../../../test/support/records';
import { runJob, startServer, type TestServer } from '../../../test/support/server';
import { createFeeds } from './feeds';
import { createFeedFetcher } from './fetching';

const LATER = '2030-01-01T00:00:00.000Z';
const PAST = vevent('1', ':20270302T170000', 'Practice');
const PRACTICE = vevent('2', ':20270316T170000', 'Practice');
const GAME = vevent('3', ':20270320T100000', 'Comets vs Falcons');
const SEASON = vcalendar(PAST, PRACTICE, GAME);

let server: TestServer;
beforeAll(async () => {
  server = await startServer({ now: () => Date.parse('2027-03-10T15:00Z'), feedPolicy: MOCK_FEEDS_ONLY });
});
afterAll(() => server.stop());

async function mockFeed(reply: MockFeed['reply']) {
  const feed = await serveFeed(reply);
  onTestFinished(feed.stop);
  return feed;
}

async function newFamily() {
  const family = await createFamily(server);
  await family.push(record('athlete'));
  return {
    ...family,
    add: (source: object) => family.call('POST', '/calendars', { athleteId: 'sam', name: 'Comets', ...source }),
    schedule: async () =>
      occurrencesBetween(RecordSet.empty.with(await family.pullAll()), 'sam', '2020-01-01', LAST_DAY, '2027-03-10'),
  };
}

async function subscribed() {
  const [family, feed] = await Promise.all([newFamily(), mockFeed(SEASON)]);
  const { id } = (await family.add({ url: feed.url, reminderMinutes: 60 })).body;
  const refresh = (reply: MockFeed['reply']) => {
    feed.reply = reply;
    return family.call('POST', `/calendars/${id}/refresh`);
  };
  return { family, feed, id, refresh, before: await family.schedule() };
}

test('a preview lists a range and stores nothing', async () => {
  const family = await newFamily();
  const response = await fetch(`${server.url}/calendars/preview?from=2027-03-17&to=2027-03-20`, {
    method: 'POST',
    headers: { authorization: `Bearer ${family.token}`, 'content-type': 'text/calendar; charset=utf-8' },
    body: SEASON,
  });
  const game = { title: 'Comets vs Falcons', type: 'game', opponent: 'Falcons', homeAway: 'home' };
  expect(await response.json()).toEqual({
    name: 'Comets',
    unreadable: 0,
    titleContext: { teamNames: ['Comets'], candidateNames: ['Comets', 'Falcons'], hasDashMatchups: false },
    events: [{ ...game, start: '2027-03-20T10:00', end: '2027-03-20T10:00', allDay: false, cancelled: false }],
  });
  expect(await family.schedule()).toEqual([]);
});

test('a moved event keeps its id and notes, a cancelled one loses its reminder, and the past stays', async () => {
  const { family, refresh, before } = await subscribed();
  await family.push(record('feedEventNote', { id: before[1]?.id, notes: 'Bring cones', type: 'training' }));
  const moved = PRACTICE.replace('0316', '0317');
  await refresh(vcalendar(moved, GAME.replace('END:', 'STATUS:CANCELLED\r\nEND:')));
  expect(await family.schedule()).toMatchObject([
    before[0],
    { id: before[1]?.id, day: '2027-03-17', notes: 'Bring cones', type: 'training', reminderMinutes: 60 },
    { id: before[2]?.id, cancelled: true, reminderMinutes: undefined },
  ]);

  expect((await refresh(vcalendar(moved))).body).toMatchObject({ added: 0, changed: 0, removed: 1 });
  await refresh(vcalendar(moved, GAME));
  expect((await family.schedule()).at(-1)).toEqual(before[2]);
});

test('new UIDs double nothing and send nothing, and are followed from then on', async () => {
  const { family, refresh, before } = await subscribed();
  const { cursor } = await family.pull();
  const renamed = SEASON.replaceAll('UID:', 'UID:new-');
  await refresh(renamed);
  expect((await family.pull(cursor)).records).toEqual([]);

  const moved = renamed.replace('0316', '0318');
  await refresh(moved);
  await refresh(moved.replaceAll('UID:', 'UID:newer-').replace('0320', '0327'));
  expect((await family.schedule()).map(({ id }) => id)).toEqual(before.map(({ id }) => id));
});

test('UIDs that are only positions do not drag the past forward', async () => {
  const { family, refresh, before } = await subscribed();
  const added = vevent('1', ':20270313T100000', 'Comets @ Eagles');
  await refresh(vcalendar(added, PRACTICE.replace('UID:2', 'UID:3'), GAME.replace('UID:3', 'UID:4')));
  expect(await family.schedule()).toMatchObject([before[0], { opponent: 'Eagles' }, before[1], before[2]]);
});

test('adding a calendar again, as a file or a link, doubles nothing', async () => {
  const [family, feed] = await Promise.all([newFamily(), mockFeed(SEASON)]);
  const { id } = (await family.add({ text: SEASON.replace('0320', '0321') })).body;
  expect((await family.add({ text: SEASON })).body).toEqual({ id, added: 0, changed: 1, removed: 0 });
  for (const source of [{ url: feed.url }, { url: ` <${feed.url}> ` }])
    expect((await family.add(source)).body).toEqual({ id, added: 0, changed: 0, removed: 0 });
  for (const text of [SEASON, vcalendar(GAME)])
    expect((await family.add({ text })).body).toMatchObject({ added: 0, changed: 0, removed: 0 });

  const gamesOnly = await mockFeed(vcalendar(GAME, vevent('9', ':20270403T100000', 'Cup Final')));
  expect((await family.add({ url: gamesOnly.url })).body).toMatchObject({ added: 1, removed: 0 });
  expect(await family.schedule()).toHaveLength(4);
});

test('a failed, empty or unreadable reply deletes nothing and says why, until one succeeds', async () => {
  const { family, id, refresh, before } = await subscribed();
  const failures: [string, MockFeed['reply']][] = [
    ['no events', vcalendar()],
    ['not a calendar', ''],
    ['cut short', SEASON.slice(0, 150)],
    ['web page', '<html><body>Welcome</body></html>'],
    ['asks for a login', (response) => response.writeHead(401).end()],
    ['no calendar at that link', (response) => response.writeHead(404).end()],
    ['Can’t reach', (response) => response.writeHead(503).end()],
    ['Can’t reach', (response) => response.writeHead(302, { location: '/again' }).end()],
    ['too large', (response) => response.writeHead(200, { 'content-encoding': 'gzip' }).end(gzipSync(' '.repeat(6e6)))],
  ];
  for (const [words, reply] of failures) {
    expect(await refresh(reply)).toMatchObject({ status: 422, body: { message: expect.stringContaining(words) } });
    expect((await family.find('calendarFeed', id))?.lastError).toContain(words);
  }
  await refresh(SEASON.replace('20270320T100000', 'soon'));
  expect((await family.find('calendarFeed', id))?.lastError).toBeUndefined();
  expect(await family.schedule()).toEqual(before);
});

async function runHourlyRefresh(target: TestServer, { familyId }: { familyId: string }) {
  // The mock feeds of earlier tests have closed, and their ports may be anyone's by now.
  await target.context.pool.query('delete from feed_links where family_id <> $1', [familyId]);
  await runJob(target, 'queueCalendarRefreshes');
}

test.for([
  ['succeeds', SEASON],
  ['fails', '<html></html>'],
])('a refresh that %s as the last one did issues no cursor', async ([, reply]) => {
  const { family, feed, refresh } = await subscribed();
  await refresh(reply!);
  const { cursor } = await family.pull();
  const laterServer = await startServer({
    database: server.database,
    now: () => Date.parse('2027-03-10T16:00Z'),
    feedPolicy: MOCK_FEEDS_ONLY,
  });
  onTestFinished(() => laterServer.stop());

  await runHourlyRefresh(laterServer, family);

  expect([feed.requests, (await family.pull()).cursor]).toEqual([3, cursor]);
});

test('a refresh whose process never finishes does not block the next hour’s', async () => {
  const { family, feed } = await subscribed();
  const stalledServer = await startServer({ database: server.database, feedPolicy: MOCK_FEEDS_ONLY });
  feed.reply = () => {};
  const stalledRun = runHourlyRefresh(stalledServer, family);
  onTestFinished(async () => {
    feed.stop();
    await stalledRun;
    await stalledServer.stop();
  });
  await expect.poll(() => feed.requests).toBe(2);
  feed.reply = SEASON.replace('0320', '0321');

  await runHourlyRefresh(server, family);

  expect((await family.schedule()).at(-1)?.day).toBe('2027-03-21');
});

test('an event that ends in the year 9999 is stored with an end that the app can use', async () => {
  const family = await newFamily();
  await family.add({ text: vcalendar(vevent('1', ':20270321T100000Z', 'Open training', 'DTEND:99991231T235959Z')) });
  const events = (await family.pullAll()).filter(({ recordType }) => recordType === 'feedEvent');
  expect(events).toMatchObject([{ start: '2027-03-21T10:00:00.000Z', end: expect.stringMatching(/^2199-12-31/) }]);
});

test('the hourly job refreshes feeds, and a link is in no pull or log', async () => {
  const { family, feed, refresh } = await subscribed();
  await refresh((response) => response.destroy());
  feed.reply = SEASON.replace('0320', '0321');
  await runHourlyRefresh(server, family);
  expect((await family.schedule()).at(-1)?.day).toBe('2027-03-21');
  expect(JSON.stringify([await family.pullAll(), server.logs])).not.toContain('secret-team-key');
});

test.for(['calendarFeed', 'athlete'] as const)('deleting the %s erases the link and the events', async (type) => {
  const { family, id } = await subscribed();
  await family.push(deletionOf(record(type, type === 'athlete' ? {} : { id }), LATER));
  const links = await server.context.pool.query('select from feed_links where family_id = $1', [family.familyId]);
  expect(links.rowCount).toBe(0);
  expect(JSON.stringify(await family.pullAll())).not.toContain('Falcons');
  expect((await family.call('POST', `/calendars/${id}/refresh`)).status).toBe(404);
});

test('only a parent adds or refreshes, and only web links are taken', async () => {
  const { family, feed, id } = await subscribed();
  const athlete = await addMember(server, family, 'athlete');
  for (const path of ['/calendars', '/calendars/preview-link', `/calendars/${id}/refresh`])
    expect((await athlete.call('POST', path, { athleteId: 'sam', name: 'Comets', url: feed.url })).status).toBe(403);
  for (const source of [{}, { url: 'our team' }, { url: feed.url.replace('http', 'ftp') }])
    expect((await family.add(source)).status).toBe(400);
  expect((await family.add({ text: SEASON, athleteId: 'nobody' })).status).toBe(404);
});

test('an address that is not public is never connected to, by number, by name or through a redirect', async () => {
  const inside = await mockFeed(SEASON);
  const byName = inside.url.replace('127.0.0.1', 'localhost');
  const redirecting = await mockFeed((response) => response.writeHead(302, { location: byName }).end());
  await expect(createFeedFetcher()(inside.url)).rejects.toThrow('public address');
  await expect(createFeedFetcher()(byName)).rejects.toThrow('public address');
  await expect(createFeedFetcher(MOCK_FEEDS_ONLY)(redirecting.url)).rejects.toThrow('public address');
  expect([redirecting.requests, inside.requests]).toEqual([1, 0]);
});

test('a site that never finishes is given up on', async () => {
  const { url } = await mockFeed((response) => response.write('BEGIN:VCALENDAR'));
  await expect(createFeedFetcher({ ...MOCK_FEEDS_ONLY, timeLimitMs: 100 })(url)).rejects.toThrow('too long');
});

test('a calendar that exceeds the time limit pauses only its own family', async () => {
  const text = vcalendar(vevent('1', ':10000309T170000', 'Always', 'RRULE:FREQ=DAILY;BYHOUR=1,5,9,13,17,21'));
  const feeds = createFeeds({ ...server.context, feedPolicy: { readLimitMs: 100 } });
  const [{ familyId }, other] = await Promise.all([newFamily(), newFamily()]);
  await expect(feeds.read(familyId, { text })).rejects.toThrow('take too long');
  await expect(feeds.read(familyId, { text })).rejects.toThrow('Try again in 10 minutes');
  expect((await other.add({ text: SEASON })).body).toMatchObject({ added: 3 });
});

test('5,000 events are imported, and a second import writes none', async () => {
  const family = await newFamily();
  const games = Array.from({ length: 5000 }, (_, n) => vevent(`${n}`, ':20270320T100000', `Comets vs Team ${n}`));
  expect((await family.add({ text: vcalendar(...games) })).body).toMatchObject({ added: 5000 });
  expect((await family.add({ text: vcalendar(...games) })).body).toMatchObject({ added: 0, changed: 0, removed: 0 });
});
