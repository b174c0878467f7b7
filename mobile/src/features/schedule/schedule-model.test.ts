import { createRecordSet, record } from '@cleatbook/test/support/records';
import { describe, expect, test } from 'vitest';
import { createWeekView, filterByDay, getSchedule, summarizeWeek } from './schedule-model';

const TODAY = '2027-03-10';
const practice = record('eventSeries', { id: 'practice', startDate: '2027-03-01' });

describe('a four-day tournament', () => {
  const recordSet = createRecordSet(
    record('calendarFeed', { id: 'feed' }),
    record('feedEvent', { id: 'cup', start: '2027-02-26', end: '2027-03-01', allDay: true }),
  );
  const listIds = (day: string) =>
    filterByDay(getSchedule(recordSet, 'sam', createWeekView(day), TODAY).occurrences, day).map(({ id }) => id);

  test.for(['2027-02-26', '2027-02-27', '2027-02-28', '2027-03-01'])('shows on %s', (day) => {
    expect(listIds(day)).toEqual(['cup']);
  });

  test('does not show on the day after', () => {
    expect(listIds('2027-03-02')).toEqual([]);
  });
});

describe('the 12-week hint', () => {
  const lacksRepeats = (day: string, series = practice) =>
    getSchedule(createRecordSet(series), 'sam', createWeekView(day), TODAY).lacksRepeats;

  test.for([
    ['a week that has all its repeats', '2027-05-25', false],
    ['the week in which they stop', '2027-06-01', true],
    ['a later week', '2027-11-02', true],
  ] as const)('for %s', ([, day, expected]) => {
    expect(lacksRepeats(day)).toBe(expected);
  });

  test('does not show after the series has ended', () => {
    expect(lacksRepeats('2027-11-02', { ...practice, endDate: '2027-10-01' })).toBe(false);
  });
});

test.for([
  [5, true],
  [100, false],
] as const)('a list of at most %i events has more to show: %s', ([maxCount, hasMore]) => {
  const farEvent = record('event', { id: 'far', start: '2031-01-01T10:00', end: '2031-01-01T11:00' });
  const schedule = getSchedule(
    createRecordSet(practice, farEvent),
    'sam',
    { mode: 'list', from: TODAY, maxCount },
    TODAY,
  );
  expect([schedule.hasMore, schedule.occurrences.length]).toEqual([hasMore, hasMore ? 5 : 25]);
});

test('the week strip tells logged, planned and free days from time off', () => {
  const recordSet = createRecordSet(
    practice,
    record('workout', { id: 'practice:2027-03-09', date: '2027-03-09' }),
    record('timeOff', { startDate: '2027-03-13', endDate: '2027-03-13' }),
  );
  const { occurrences } = getSchedule(recordSet, 'sam', createWeekView(TODAY), TODAY);
  const statuses = summarizeWeek(recordSet, 'sam', '2027-03-08', occurrences).map(({ status }) => status);
  expect(statuses).toEqual(['free', 'done', 'free', 'planned', 'free', 'timeOff', 'free']);
});
