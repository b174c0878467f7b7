import { date, integer, text } from 'drizzle-orm/pg-core';
import { recordTable } from '../record-table';

export const evaluations = recordTable('evaluations', {
  athleteId: text(),
  coachName: text(),
  date: date(),
  notes: text(),
});

export const evaluationMarks = recordTable('evaluation_marks', {
  evaluationId: text(),
  skillId: text(),
  stars: integer(),
  notes: text(),
});

export const notes = recordTable('notes', {
  athleteId: text(),
  date: date(),
  text: text(),
  saidBy: text(),
  skillIds: text().array(),
  authorMemberId: text(),
});
