import { date, integer, text } from 'drizzle-orm/pg-core';
import { recordTable } from '../record-table';

export const drills = recordTable('drills', {
  name: text(),
  cue: text(),
  skillIds: text().array(),
  needs: text().array(),
});

export const drillSettings = recordTable('drill_settings', {
  athleteId: text(),
  drillId: text(),
  level: integer(),
  videoId: text(),
});

export const homePlans = recordTable('home_plans', {
  athleteId: text(),
  sessionsPerWeek: integer(),
  durationMin: integer(),
  available: text().array(),
  swapDate: date(),
  swapStepIds: text().array(),
  swapDrillIds: text().array(),
});
