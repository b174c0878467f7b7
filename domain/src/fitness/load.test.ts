import { createRecordSet, record } from '@cleatbook/test/support/records';
import { expect, test } from 'vitest';
import type { SyncRecord } from '../records/registry';
import { getLoadNote, getWeekLoad } from './load';
import { getWeekTotals } from './weeks';

/** A Wednesday. */
const TODAY = '2027-03-10';
const getLoad = (...records: SyncRecord[]) => getWeekLoad(createRecordSet(...records), 'sam', TODAY);
const getNote = (...records: SyncRecord[]) =>
  getLoadNote(getLoad(...records), createRecordSet().get('athlete', 'sam')!, TODAY);
const practice = record('event', { id: 'practice', type: 'practice', title: 'U8 Practice' });
const game = record('event', { id: 'game' });

test('an event with no log is planned at its length', () => {
  expect(getLoad(practice, game)).toMatchObject({ doneMinutes: 0, plannedMinutes: 180, hours: 3 });
});

test('a logged event counts as its log alone', () => {
  const logs = [record('workout', { id: 'practice' }), record('gameReview', { id: 'game' })];
  expect(getLoad(practice, game, ...logs)).toMatchObject({ doneMinutes: 90, plannedMinutes: 0 });
});

test('a workout that is linked by id counts once under any title', () => {
  expect(getLoad(practice, record('workout', { eventId: 'practice' })).hours).toBe(0.5);
});

test('a workout "Practice" on the day of "U8 Practice" counts once', () => {
  expect(getLoad(practice, record('workout', { title: 'Practice' })).hours).toBe(0.5);
});

test('a workout that the family called something else leaves the event planned', () => {
  const workout = record('workout', { title: 'Practice', isUnscheduled: true });
  expect(getLoad(practice, workout)).toMatchObject({ doneMinutes: 30, plannedMinutes: 90 });
});

test('a review with unknown minutes counts at the length of its event', () => {
  expect(getLoad(game, record('gameReview', { id: 'game', minutesPlayed: null })).doneMinutes).toBe(90);
});

test('the day of an unscheduled game with unknown minutes is no rest day', () => {
  const load = getLoad(record('gameReview', { minutesPlayed: null }));
  expect(load.doneMinutes).toBe(0);
  expect(load.restDays).not.toContain(TODAY);
});

test('a workout that is dated after today is planned', () => {
  expect(getLoad(record('workout', { date: '2027-03-12' }))).toMatchObject({ doneMinutes: 0, plannedMinutes: 30 });
});

test.each([
  ['a rest day', [record('event', { type: 'rest' })]],
  ['a canceled game', [record('calendarFeed', { id: 'feed' }), record('feedEvent', { cancelled: true })]],
  ['a practice during time off', [practice, record('timeOff', { startDate: TODAY, endDate: TODAY })]],
  ['a missed practice', [practice, record('absence', { id: 'practice', eventId: 'practice' })]],
  ['last Sunday', [record('workout', { date: '2027-03-07' })]],
  ['a sibling', [record('athlete', { id: 'mia' }), record('workout', { athleteId: 'mia' })]],
])('%s counts for nothing', (_, records) => {
  expect(getLoad(...records).restDays).toHaveLength(7);
});

test('a tournament with no times takes each of its days, at an hour', () => {
  const load = getLoad(record('event', { allDay: true, start: '2027-03-13T00:00', end: '2027-03-14T00:00' }));
  expect(load.plannedMinutes).toBe(120);
  expect(load.restDays).toHaveLength(5);
});

test('the last bar of the chart is the figure for this week', () => {
  const records = [practice, record('workout'), record('workout', { date: '2027-03-12' }), record('gameReview')];
  expect(getWeekTotals(createRecordSet(...records), 'sam', TODAY).at(-1)).toEqual({
    start: '2027-03-08',
    minutes: getLoad(...records).doneMinutes,
  });
});

test('the guidance is named once the hours pass the age', () => {
  const createWorkout = (hours: number) => record('workout', { durationMin: hours * 60 });
  expect(getNote(createWorkout(7), createWorkout(6))).toBeUndefined();
  expect(getNote(createWorkout(7), createWorkout(6.5))).toMatch(/^This week has more than 13 hours\. The National/);
});

test('the guidance is named once fewer than two rest days are left', () => {
  const workouts = ['08', '09', '10', '11', '12', '13'].map((day) => record('workout', { date: `2027-03-${day}` }));
  expect(getNote(...workouts.slice(1))).toBeUndefined();
  expect(getNote(...workouts)).toMatch(/^This week has fewer than two rest days\./);
});
