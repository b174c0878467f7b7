import { record } from '@cleatbook/test/support/records';
import { createHomeWorkout, createTrainingArgs, TODAY } from '@cleatbook/test/support/training';
import { describe, expect, test } from 'vitest';
import type { SyncRecord } from '../records/registry';
import { listSkillsToRate } from './history';
import { getNoOfferReason } from './offer';

const createPractices = (weekdays: number[]) => record('eventSeries', { weekdays, startDate: '2027-03-01' });
const createWorkouts = (...minutes: number[]) =>
  minutes.map((durationMin) => record('workout', { date: '2027-03-08', durationMin }));

test.each([
  ['with none planned', [record('homePlan', { sessionsPerWeek: 0 })], 'turnedOff'],
  ['during time off', [record('timeOff', { startDate: '2027-03-01' })], 'timeOff'],
  ['on a rest day', [record('event', { type: 'rest' })], 'restDay'],
  ['on a game day', [record('event')], 'gameDay'],
  [
    'on the second day of a tournament',
    [record('event', { allDay: true, start: '2027-03-09T00:00', end: '2027-03-11T00:00' })],
    'gameDay',
  ],
  ['after a game that was only reviewed', [record('gameReview')], 'gameDay'],
  ['after today’s session', [createHomeWorkout(TODAY)], 'doneToday'],
  [
    'once the week’s lights are lit',
    [record('homePlan', { sessionsPerWeek: 1 }), createHomeWorkout('2027-03-08')],
    'weekDone',
  ],
  ['where it would take the week past 13 hours', createWorkouts(600, 171), 'tooManyHours'],
  ['on one of the week’s two free days', [createPractices([1, 2, 4, 5, 6])], 'tooFewFreeDays'],
])('no session is offered %s', (_, records, expected) => {
  expect(getNoOfferReason(...createTrainingArgs(records))).toBe(expected);
});

test.each([
  ['to a new athlete', []],
  ['on a practice day of a week with two free days', [createPractices([1, 2, 3, 4, 5])]],
  ['where it brings the week to exactly 13 hours', createWorkouts(600, 170)],
  ['after a single drill', [createHomeWorkout(TODAY, { isSingleDrill: true })]],
  ['after last week’s sessions', [record('homePlan', { sessionsPerWeek: 1 }), createHomeWorkout('2027-03-07')]],
  ['when the game was canceled', [record('calendarFeed', { id: 'feed' }), record('feedEvent', { cancelled: true })]],
  ['on a sibling’s game day', [record('athlete', { id: 'mia' }), record('event', { athleteId: 'mia' })]],
  ['after time off has ended', [record('timeOff', { startDate: '2027-03-01', endDate: '2027-03-09' })]],
])('a session is offered %s', (_, records) => {
  expect(getNoOfferReason(...createTrainingArgs(records))).toBeUndefined();
});

describe('rating again', () => {
  const workouts = ['02', '04', '06', '08'].map((day) => createHomeWorkout(`2027-03-${day}`));
  const getSkillIds = (records: SyncRecord[]) =>
    listSkillsToRate(...createTrainingArgs(records)).map(({ skill }) => skill.id);

  test('is offered after four days of practice', () => {
    expect(getSkillIds([record('skillRating', { ratedAt: '2027-03-01' }), ...workouts])).toEqual(['close-control']);
  });

  test('counts only the practice since the last rating', () => {
    expect(getSkillIds([record('skillRating', { ratedAt: '2027-03-03' }), ...workouts])).toEqual([]);
  });

  test('counts four drills on one day once', () => {
    expect(getSkillIds(workouts.map((workout) => ({ ...workout, date: TODAY })))).toEqual([]);
  });
});
