import { boolean, date, doublePrecision, integer, text } from 'drizzle-orm/pg-core';
import { recordTable } from '../record-table';

export const goals = recordTable('goals', {
  athleteId: text(),
  skillId: text(),
  title: text(),
  currentLevel: integer(),
  targetLevel: integer(),
  testId: text(),
  baselineValue: doublePrecision(),
  targetValue: doublePrecision(),
  targetSetOn: date(),
  achievedOn: date(),
  isTitleWithheld: boolean(),
  startDate: date(),
  targetDate: date(),
  status: text(),
});

export const actionSteps = recordTable('action_steps', {
  goalId: text(),
  text: text(),
  done: boolean(),
  doneOn: date(),
  order: integer(),
});
