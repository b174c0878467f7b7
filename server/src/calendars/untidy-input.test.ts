import { readFileSync } from 'node:fs';
import { expect, onTestFinished, test } from 'vitest';
import { MOCK_FEEDS_ONLY, type MockFeed, serveFeed, vcalendar, vevent } from '../../../test/support/calendars';
import { decodeCalendar } from './decoding';
import { createFeedFetcher } from './fetching';
import { resolveFeedUrl } from './google-links';
import { readCalendar } from './reader';

const GAME = vevent('game', ':20270313T100000', 'Comets vs Falcons');
const OPTIONS = { from: '2027-01-01', to: '2028-12-31', timeZone: 'America/Chicago' };

const readFixture = (name: string) =>
  readFileSync(new URL(`../../../test/calendars/untidy/${name}.ics`, import.meta.url));
const readEvents = (text: string) => readCalendar(text, OPTIONS).events;
const createPractice = (...lines: string[]) => vevent('practice', ':20270309T170000', 'Practice', ...lines);
const listRuleDays = (rule: string) =>
  readEvents(vcalendar(createPractice(rule))).map(({ start }) => start.slice(0, 10));

async function fetchReply(reply: MockFeed['reply']) {
  const feed = await serveFeed(reply);
  onTestFinished(feed.stop);
  return createFeedFetcher(MOCK_FEEDS_ONLY)(feed.url);
}

test.for([
  ['icloud-address-over-lines', [{}, { location: '12 Sample Lane Alderton' }, {}]],
  ['description-raw-newline', [{}, { description: 'Wear white\nBring water' }, {}]],
  ['exdate-trailing-comma', ['practice', 'game', 'practice', 'practice', 'practice'].map((type) => ({ type }))],
  ['windows-zone-undefined', [{ start: '2027-03-13T16:00:00.000Z' }]],
  ['tournament-three-days', [{ start: '2027-03-12', end: '2027-03-14' }, {}]],
] as const)('%s.ics is read whole', ([name, expected]) => {
  expect(readCalendar(decodeCalendar(readFixture(name)), OPTIONS)).toMatchObject({ events: expected, unreadable: [] });
});

test.for([
  'just some words',
  'ATTENDEE;CN="Kim:mailto:kim@example.com',
  'GEO:north',
  'DTSTAMP:yesterday',
  'SEQUENCE:first',
  'EXDATE:',
  'BEGIN:VALARM\r\nDURATION;"',
  'END:VALARM',
])('the line %j costs nothing', (line) => {
  expect(readEvents(vcalendar(createPractice(line), GAME))).toEqual(readEvents(vcalendar(createPractice(), GAME)));
});

test.for(['BEGIN:VEVENT\r\n', 'END:VEVENT\r\n'])('a missing %j costs nothing', (line) => {
  const text = vcalendar(createPractice(), GAME);
  expect(readEvents(text.replace(line, ''))).toEqual(readEvents(text));
});

test('text before and after the calendar costs nothing', () => {
  expect(readEvents(`Warning: deprecated\n${vcalendar(GAME)}<!-- cached -->`)).toEqual(readEvents(vcalendar(GAME)));
});

test.for(['RRULE:FREQ=SOMETIMES', 'RRULE:FREQ=HOURLY', 'RRULE:FREQ=WEEKLY;BYDAY=XX', 'EXDATE:soon'])(
  'the line %j costs only its own event',
  (line) => {
    const reading = readCalendar(vcalendar(createPractice(line), GAME), OPTIONS);
    expect(reading).toMatchObject({ events: [{ opponent: 'Falcons' }], unreadable: { length: 1 } });
  },
);

test('a damaged change to one date of a series costs only that date', () => {
  const change = vevent('practice', ':soon', 'Practice', 'RECURRENCE-ID:20270316T170000');
  const reading = readCalendar(vcalendar(createPractice('RRULE:FREQ=WEEKLY;COUNT=3'), change), OPTIONS);
  expect(reading).toMatchObject({
    events: [{ start: '2027-03-09T17:00' }, { start: '2027-03-23T17:00' }],
    unreadable: { length: 1 },
  });
});

test('an indented calendar is read', () => {
  expect(readEvents(vcalendar(GAME).replaceAll('\n', '\n    '))).toEqual(readEvents(vcalendar(GAME)));
});

test.for(['Duration: 90 minutes', 'DURATION: 90 minutes', 'NOTE: no parking'])(
  'a description’s unescaped line %j is not taken for a property',
  (line) => {
    const [event] = readEvents(vcalendar(createPractice('DESCRIPTION:Wear white', line)));
    expect(event).toMatchObject({ description: `Wear white\n${line}`, end: '2027-03-09T17:00' });
  },
);

test.for([
  ['RRULE:FREQ=WEEKLY;BYDAY=TU, TH;COUNT=3;', ['2027-03-09', '2027-03-11', '2027-03-16']],
  ['RRULE:FREQ=WEEKLY;BYDAY=;COUNT=2;UNTIL=', ['2027-03-09', '2027-03-16']],
  ['RRULE:FREQ=WEEKLY;COUNT=-1;UNTIL=20270317', ['2027-03-09', '2027-03-16']],
  ['rrule:freq=weekly;byday=tu,th;until=20270316t230000z', ['2027-03-09', '2027-03-11', '2027-03-16']],
  ['RRULE:FREQ=YEARLY;BYWEEKNO=10;BYDAY=TU', ['2027-03-09', '2028-03-07']],
  ['RRULE:FREQ=YEARLY;INTERVAL=2;BYWEEKNO=10,-1', ['2027-03-09', '2027-12-28']],
  ['RRULE:FREQ=DAILY;BYDAY=TU,SA;BYMONTH=3;COUNT=3', ['2027-03-09', '2027-03-13', '2027-03-16']],
  ['RRULE:FREQ=DAILY;BYMONTH=2;BYMONTHDAY=30', ['2027-03-09']],
] as const)('%s has its dates', ([rule, expected]) => {
  expect(listRuleDays(rule)).toEqual(expected);
});

test.for([
  'America/Denver',
  'Mountain Standard Time',
  'Mountain Daylight Time',
  'mountain standard time 1',
  'MDT',
  'US-Mountain',
  '(UTC-07:00) Mountain Time (US & Canada)',
  '"(UTC-07:00) Mountain Time (US & Canada)"',
  '/mozilla.org/20050126_1/America/Denver',
])('TZID=%s is the venue’s zone', (tzid) => {
  expect(readEvents(vcalendar(vevent('game', `;TZID=${tzid}:20270710T100000`, 'Game')))).toMatchObject([
    { start: '2027-07-10T16:00:00.000Z', venueStart: '2027-07-10T10:00', venueZone: 'Mountain time' },
  ]);
});

test.for([
  ';TZID="(UTC+01:00) Amsterdam, Berlin, Bern":20270710T180000',
  ';TZID="(UTC-07:00) Arizona":20270710T090000',
  ';TZID=EST:20270710T120000',
  ';TZID=GMT-0700:20270710T090000',
  ';TZID=tzone://Microsoft/Utc:20270710T160000',
  ';VALUE=DATE:20270710T160000Z',
  ':2027-07-10T16:00:00.000Z',
  ':2027-07-10T11:00:00-05:00',
])('DTSTART%s has its hour', (start) => {
  expect(readEvents(vcalendar(vevent('game', start, 'Game')))).toMatchObject([{ start: '2027-07-10T16:00:00.000Z' }]);
});

test.for([
  ['Uniform: Green (Arrival Time:  9:30 AM (Eastern Time (US & Canada)))', 30],
  ['Arrive by 9am', 60],
  ['Be there 20 minutes early', 20],
  ['Arrive 1 hour before', 60],
  ['Meet at 11:30 for lunch', undefined],
  ['Meet at 9 Sample Lane', undefined],
] as const)('%j gives the arrival for a start at 10:00', ([description, arrivalMinutes]) => {
  const game = vevent('game', ';TZID=America/New_York:20270313T100000', 'Game', `DESCRIPTION:${description}`);
  expect(readEvents(vcalendar(game))).toMatchObject([{ arrivalMinutes }]);
});

test('an HTML description becomes plain text', () => {
  const [event] = readEvents(vcalendar(createPractice('DESCRIPTION:<b>White</b> kit<br>Water &amp\\; ball')));
  expect(event?.description).toBe('White kit\nWater & ball');
});

test('a declared charset is used', async () => {
  const headers = { 'content-type': 'text/calendar; charset=Windows-1252' };
  const text = await fetchReply((response) => response.writeHead(200, headers).end(readFixture('windows-1252')));
  expect(readEvents(text)).toMatchObject([{ opponent: 'Atlético Peñón', location: 'St. Anne’s Field' }]);
});

test('an undeclared charset is refused by name', () => {
  expect(() => readEvents(decodeCalendar(readFixture('windows-1252')))).toThrow('encoding is not UTF-8');
});

test('a line folded inside a character is joined', () => {
  expect(decodeCalendar(Buffer.from('SUMMARY:Pe\xc3\r\n \xb1a', 'latin1'))).toBe('SUMMARY:Peña');
});

test('a site that serves only browsers answers', async () => {
  const text = await fetchReply((response) =>
    response.writeHead(/^Mozilla.*Chrome/.test(response.req.headers['user-agent']!) ? 200 : 500).end('calendar'),
  );
  expect(text).toBe('calendar');
});

test.for([403, 404, 500])('a link refused with %i points to the file route', async (status) => {
  await expect(fetchReply((response) => response.writeHead(status).end())).rejects.toThrow('add it as a file');
});

const GOOGLE = 'https://calendar.google.com/calendar';
const GOOGLE_ID = 'otters@group.calendar.google.com';
const GOOGLE_FEED = `${GOOGLE}/ical/otters%40group.calendar.google.com/public/basic.ics`;

test.for([
  [`${GOOGLE}/embed?src=${encodeURIComponent(GOOGLE_ID)}&ctz=America%2FChicago`, GOOGLE_FEED],
  [`${GOOGLE}/embed?src=${btoa(GOOGLE_ID)}&src=${btoa('en.usa#holiday@group.v.calendar.google.com')}`, GOOGLE_FEED],
  [`${GOOGLE}/u/0?cid=${btoa(GOOGLE_ID).replaceAll('=', '')}`, GOOGLE_FEED],
  [`${GOOGLE}/r?cid=webcal://club.example/team.ics`, 'https://club.example/team.ics'],
  [GOOGLE_FEED, GOOGLE_FEED],
  ['https://club.example/feed?cid=a@b', 'https://club.example/feed?cid=a@b'],
] as const)('%s resolves to its feed', ([url, expected]) => {
  expect(resolveFeedUrl(url)).toBe(expected);
});

test('a Google link that embeds two calendars is refused', () => {
  expect(() => resolveFeedUrl(`${GOOGLE}/embed?src=a@example.com&src=b@example.com`)).toThrow('several calendars');
});
