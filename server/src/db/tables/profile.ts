import { boolean, doublePrecision, integer, text } from 'drizzle-orm/pg-core';
import { recordTable } from '../record-table';

export const playerProfiles = recordTable('player_profiles', {
  athleteId: text(),
  email: text(),
  phone: text(),
  parentName: text(),
  parentEmail: text(),
  parentPhone: text(),
  graduationYear: integer(),
  school: text(),
  gpa: doublePrecision(),
  heightM: doublePrecision(),
  foot: text(),
  positions: text(),
  statement: text(),
  isSeasonHidden: boolean(),
  referenceName: text(),
  referenceEmail: text(),
  referencePhone: text(),
  reelVideoId: text(),
  videoIds: text().array(),
  testIds: text().array(),
  eventIds: text().array(),
  eventName: text(),
});
