import { boolean, date, doublePrecision, integer, text } from 'drizzle-orm/pg-core';
import { dateTime, recordTable } from '../record-table';

export const workouts = recordTable('workouts', {
  athleteId: text(),
  eventId: text(),
  formerId: text(),
  hasScheduleTitle: boolean(),
  isUnscheduled: boolean(),
  category: text(),
  title: text(),
  date: date(),
  durationMin: integer(),
  intensity: integer(),
  sets: integer(),
  reps: integer(),
  distanceKm: doublePrecision(),
  notes: text(),
  teamId: text(),
  drillIds: text().array(),
  skillIds: text().array(),
  isSingleDrill: boolean(),
});

export const fitnessTests = recordTable('fitness_tests', {
  name: text(),
  measure: text(),
  better: text(),
  countdownSec: integer(),
});

export const testResults = recordTable('test_results', {
  athleteId: text(),
  testId: text(),
  date: date(),
  value: doublePrecision(),
  createdAt: dateTime(),
});
