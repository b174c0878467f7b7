import fc from 'fast-check';
import { afterEach, expect, test, vi } from 'vitest';
import { createRecordSet, record } from '../../../test/support/records';
import { shiftDay } from '../days';
import { LAST_DAY, nextOccurrence, occurrencesBetween } from './occurrences';
import { runToCompletion } from '../tasks';
import { planReminders } from './reminders';

/** Clocks here change at 02:00, at midnight, by half an hour, and not at all. */
const ZONES = ['America/New_York', 'Europe/Copenhagen', 'America/Santiago', 'Australia/Lord_Howe', 'Asia/Kolkata'];

afterEach(() => void vi.unstubAllEnvs());

test('Tuesdays at 17:00 in New York stay at 17:00 across 14 March 2027, and so do their reminders', () => {
  vi.stubEnv('TZ', 'America/New_York');
  const recordSet = createRecordSet(
    record('eventSeries', { weekdays: [2], startDate: '2027-03-09', reminderMinutes: 60 }),
  );
  const [before, after] = runToCompletion(planReminders(recordSet, Date.parse('2027-03-08T12:00Z')));
  expect([before, after]).toMatchObject([
    { at: Date.parse('2027-03-09T21:00Z'), occurrence: { start: '2027-03-09T17:00' } },
    { at: Date.parse('2027-03-16T20:00Z'), occurrence: { start: '2027-03-16T17:00' } },
  ]);
});

test('in any zone a series has each of its weekdays once a week at its time, from its start to the horizon', () => {
  const anyDay = fc.integer({ min: 0, max: 365 }).map((days) => shiftDay('2027-01-01', days));
  const anyWeekdays = fc.uniqueArray(fc.integer({ min: 0, max: 6 }), { minLength: 1 });
  const property = fc.property(
    fc.constantFrom(...ZONES),
    anyDay,
    anyDay,
    anyWeekdays,
    (zone, startDate, today, weekdays) => {
      vi.stubEnv('TZ', zone);
      const expected: string[] = [];
      const horizon = Math.max(Date.parse(startDate), Date.parse(today)) + 84 * 86_400_000;
      for (const day = new Date(startDate); day.getTime() < horizon; day.setUTCDate(day.getUTCDate() + 1))
        if (weekdays.includes(day.getUTCDay())) expected.push(`${day.toISOString().slice(0, 10)}T17:00`);
      const recordSet = createRecordSet(record('eventSeries', { weekdays, startDate }));
      expect(occurrencesBetween(recordSet, 'sam', '2026-01-01', LAST_DAY, today).map(({ start }) => start)).toEqual(
        expected,
      );
    },
  );
  fc.assert(property);
});

test('an instant shows in the phone’s zone, and a floating time or a date stays as written', () => {
  const times = ['2027-04-01T01:00:00.000Z', '2027-03-31T09:00', '2027-03-31'];
  const recordSet = createRecordSet(
    record('calendarFeed', { id: 'feed' }),
    ...times.map((start) => record('feedEvent', { start, end: start })),
  );
  const startsIn = (zone: string) => {
    vi.stubEnv('TZ', zone);
    return occurrencesBetween(recordSet, 'sam', '2027-03-31', '2027-03-31', '2027-03-01').map(({ start }) =>
      start.slice(11),
    );
  };
  expect(startsIn('America/New_York')).toEqual(['00:00', '09:00', '21:00']);
  expect(startsIn('Europe/Copenhagen')).toEqual(['00:00', '09:00']);
});

test('the next event is the one on now or coming, however far off, and never a cancelled or hidden one', () => {
  const recordSet = createRecordSet(
    record('event', { title: 'Now' }),
    record('event', { title: 'Far', start: '2028-01-01T10:00', end: '2028-01-01T11:00' }),
    record('calendarFeed', { id: 'feed' }),
    record('feedEvent', { end: '2027-03-10T13:00', cancelled: true }),
    record('feedEvent', { end: '2027-03-10T13:00', id: 'hidden' }),
    record('feedEventNote', { id: 'hidden', hidden: true }),
  );
  expect(nextOccurrence(recordSet, 'sam', '2027-03-10T11:29')?.title).toBe('Now');
  expect(nextOccurrence(recordSet, 'sam', '2027-03-10T11:30')?.title).toBe('Far');
});
