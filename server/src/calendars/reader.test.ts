import { readFileSync } from 'node:fs';
import { expect, test } from 'vitest';
import { vcalendar, vevent } from '../../../test/support/calendars';
import { readCalendar } from './reader';

const SPRING = { from: '2027-03-01', to: '2027-05-23', timeZone: 'America/Chicago' };
const TUESDAY = ';TZID=America/New_York:20270309T170000';

const fixture = (name: string) => readFileSync(new URL(`../../../test/calendars/${name}.ics`, import.meta.url), 'utf8');
const read = (text: string) => readCalendar(text, SPRING);
const starts = (...components: string[]) => read(vcalendar(...components)).events.map(({ start }) => start);
const lines = (name: string) =>
  read(fixture(name)).events.map(({ start, end, type, opponent, homeAway, cancelled }) =>
    [start, end, type, opponent, homeAway, cancelled && 'off'].filter(Boolean).join(' ').replaceAll(':00.000Z', 'Z'),
  );

test('team apps’ calendars give their times, types, opponents and cancellations', () => {
  expect(lines('club-prefixed-titles')).toEqual([
    '2027-03-09T23:00Z 2027-03-10T00:30Z practice',
    '2027-03-11T23:00Z 2027-03-12T00:30Z practice off',
    '2027-03-14T15:00Z 2027-03-14T16:30Z game Eastfield United home',
    '2027-03-16T22:00Z 2027-03-16T22:00Z rest',
    '2027-03-18T22:00Z 2027-03-18T23:30Z practice',
    '2027-03-27 2027-03-27 game',
  ]);
  expect(lines('club-away-at-home')).toEqual([
    '2027-04-03T14:00Z 2027-04-03T15:00Z game Northside SC home',
    '2027-04-10T14:00Z 2027-04-10T15:00Z game Lakeview away',
    '2027-04-18T00:30Z 2027-04-18T02:00Z game São Paulo Juniors away',
    '2027-04-24T18:00Z 2027-04-24T19:00Z game Hilltop Rangers away',
  ]);
  expect(lines('club-mixed-line-ends')).toEqual([
    '2027-03-09T22:00Z 2027-03-09T23:30Z practice',
    '2027-03-20T14:00Z 2027-03-20T15:00Z game Falcons home',
  ]);
});

test('a byte-order mark, other line ends, blank lines and trailing spaces change nothing', () => {
  const text = fixture('club-away-at-home');
  expect(read(`\uFEFF\n${text}`)).toEqual(read(text));
  for (const end of ['\n', '\r', '\r\r\n', '\n\n \n', ' \r\n'])
    expect(read(text.replace(/\r?\n/g, end))).toEqual(read(text));
});

test('a rule keeps its wall-clock time across a clock change, with dates excluded, added and moved', () => {
  const rule = ['RRULE:FREQ=WEEKLY;UNTIL=20270406T210000Z', 'EXDATE:20270323T210000Z', 'RDATE:20270501T140000Z'];
  expect(
    starts(
      vevent('a', TUESDAY, 'Practice', ...rule),
      vevent('a', ':20270331T200000Z', 'Practice', 'RECURRENCE-ID;TZID=America/New_York:20270330T170000'),
    ).map((start) => start.slice(5, 13)),
  ).toEqual(['03-09T22', '03-16T21', '03-31T20', '04-06T21', '05-01T14']);
});

test('a change to this and future dates carries on', () => {
  expect(
    starts(
      vevent('a', ':20270302T170000', 'Practice', 'RRULE:FREQ=WEEKLY;COUNT=3'),
      vevent('a', ':20270310T180000', 'Practice', 'RECURRENCE-ID;RANGE=THISANDFUTURE:20270309T170000'),
    ),
  ).toEqual(['2027-03-02T17:00', '2027-03-10T18:00', '2027-03-17T18:00']);
});

test('an all-day series keeps its moved day, and its last when that is given as a local midnight', () => {
  expect(
    starts(
      vevent('a', ';VALUE=DATE:20270302', 'Camp', 'RRULE:FREQ=WEEKLY;UNTIL=20270315T230000Z'),
      vevent('a', ';VALUE=DATE:20270310', 'Camp', 'RECURRENCE-ID;TZID=Europe/Berlin:20270309T000000'),
    ),
  ).toEqual(['2027-03-02', '2027-03-10', '2027-03-16']);
});

test('a zone that only the calendar defines is used', () => {
  const offsets = 'DTSTART:16010101T000000\nTZOFFSETFROM:-0700\nTZOFFSETTO:-0700';
  const zone = `BEGIN:VTIMEZONE\nTZID:Club Time\nBEGIN:STANDARD\n${offsets}\nEND:STANDARD\nEND:VTIMEZONE`;
  expect(starts(zone, vevent('a', ';TZID=Club Time:20270309T100000', 'Game'))).toEqual(['2027-03-09T17:00:00.000Z']);
});

test('the range counts days in the family’s zone', () => {
  const lateEvenings = [vevent('a', ':20270301T030000Z', 'Game'), vevent('b', ':20270524T030000Z', 'Game')];
  expect(starts(...lateEvenings)).toEqual(['2027-05-24T03:00:00.000Z']);
});

test('an entry with an impossible date is counted, and costs no other', () => {
  const reading = read(vcalendar(vevent('a', ':20270431T100000', 'Game'), vevent('b', ':20270402', 'Camp')));
  expect(reading).toMatchObject({ events: [{ start: '2027-04-02', allDay: true }], unreadable: { length: 1 } });
});

test.for([
  ['every hour, minute or second', vcalendar(vevent('a', TUESDAY, 'Tick', 'RRULE:FREQ=SECONDLY'))],
  ['cut short', vcalendar(vevent('a', TUESDAY, 'Game')).replace('END:VCALENDAR', '')],
  ['web page', '<!DOCTYPE html><html><body>Our schedule</body></html>'],
  ['asks for a login', '<html><form><input type="password"></form></html>'],
  ['not a calendar', 'date,opponent'],
] as const)('a refusal says: %s', ([words, text]) => {
  expect(() => read(text)).toThrow(words);
});

test('too many occurrences are refused', () => {
  const daily = Array.from({ length: 125 }, (_, n) => vevent(`${n}`, ':20270301T100000', `${n}`, 'RRULE:FREQ=DAILY'));
  expect(() => read(vcalendar(...daily))).toThrow('The limit is 10,000');
});
