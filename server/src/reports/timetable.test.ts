import fc from 'fast-check';
import { expect, test } from 'vitest';
import { getLatestSendTime, getNextSendTime } from './timetable';

const HOUR = 3_600_000;

test.each([
  ['an hour that comes twice, the first time', 'America/New_York', 1, '2027-11-01T00:00Z', '2027-11-07T05:00Z'],
  ['and not the second time', 'America/New_York', 1, '2027-11-07T05:00Z', '2027-11-14T06:00Z'],
  ['an hour that is skipped, an hour on', 'America/New_York', 2, '2027-03-08T00:00Z', '2027-03-14T07:00Z'],
  ['the evening of a clock change', 'Europe/Copenhagen', 18, '2027-03-27T00:00Z', '2027-03-28T16:00Z'],
  ['a zone that is off the hour', 'Asia/Kathmandu', 0, '2027-03-08T00:00Z', '2027-03-13T18:15Z'],
])('Sundays: %s', (_, timeZone, hour, after, expected) => {
  expect(new Date(getNextSendTime({ weekday: 0, hour, timeZone }, Date.parse(after)))).toEqual(new Date(expected));
});

test('every moment lies between two sends that are a week apart', () => {
  const timetables = fc.record({
    weekday: fc.nat(6),
    hour: fc.nat(23),
    timeZone: fc.constantFrom('America/New_York', 'America/Santiago', 'Australia/Lord_Howe', 'America/Nuuk', 'UTC'),
  });
  fc.assert(
    fc.property(timetables, (timetable) => {
      for (
        let due = getNextSendTime(timetable, Date.UTC(2027, 0));
        due < Date.UTC(2028, 0);
        due = getNextSendTime(timetable, due)
      ) {
        expect([getNextSendTime(timetable, due - 1), getLatestSendTime(timetable, due)]).toEqual([due, due]);
        expect(Math.abs(due - getLatestSendTime(timetable, due - 1) - 168 * HOUR)).toBeLessThanOrEqual(HOUR);
      }
    }),
    { examples: [[{ weekday: 6, hour: 23, timeZone: 'America/Nuuk' }]] },
  );
});
