import { boolean, date, integer, text } from 'drizzle-orm/pg-core';
import { dateTime, recordTable } from '../record-table';

export const skills = recordTable('skills', {
  category: text(),
  name: text(),
  isCustom: boolean(),
  sortOrder: integer(),
});

export const skillRatings = recordTable('skill_ratings', {
  athleteId: text(),
  skillId: text(),
  stars: integer(),
  notes: text(),
  ratedAt: date(),
  authorMemberId: text(),
  createdAt: dateTime(),
});

export const skillSettings = recordTable('skill_settings', {
  athleteId: text(),
  skillId: text(),
  hidden: boolean(),
});
