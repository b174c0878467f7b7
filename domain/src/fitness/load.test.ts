import { createRecordSet, record } from '@cleatbook/test/support/records';
import { expect, test } from 'vitest';
import type { SyncRecord } from '../records/registry';
import { trainingLoad } from './load';

function load(...records: SyncRecord[]) {
  const recordSet = createRecordSet(...records);
  return trainingLoad(recordSet, recordSet.get('athlete', 'sam')!, '2027-03-10');
}
const practice = record('event', { id: 'practice', type: 'practice', title: 'Practice' });
const game = record('event', { id: 'game' });

test('an event counts at its length until it has a workout or a review, and then as that alone', () => {
  expect(load(practice, game)).toEqual({ hours: 3, restDays: 6, note: undefined });
  expect(load(practice, game, record('workout', { id: 'practice' }), record('gameReview', { id: 'game' })).hours).toBe(
    1.5,
  );
});

test('what was typed from scratch for an event counts once too, and another workout that day adds to it', () => {
  expect(load(practice, game, record('workout', { title: 'practice' }), record('gameReview')).hours).toBe(1.5);
  expect(load(practice, record('workout')).hours).toBe(2);
});

test('a rest day, a canceled game and another week count for nothing', () => {
  const cancelled = [record('calendarFeed', { id: 'feed' }), record('feedEvent', { cancelled: true })];
  const lastSunday = record('workout', { date: '2027-03-07' });
  expect(load(record('event', { type: 'rest' }), ...cancelled, lastSunday)).toMatchObject({ hours: 0, restDays: 7 });
});

test('a tournament with no times takes each of its days, at an hour', () => {
  const weekend = record('event', { allDay: true, start: '2027-03-13T00:00', end: '2027-03-14T00:00' });
  expect(load(weekend)).toMatchObject({ hours: 2, restDays: 5 });
});

test('the guidance is named once the hours pass the age', () => {
  const hours = (count: number) => record('workout', { durationMin: count * 60 });
  expect(load(hours(7), hours(6)).note).toBeUndefined();
  expect(load(hours(7), hours(6.5)).note).toMatch(/^This week has more than 13 hours\. The National Athletic/);
});
