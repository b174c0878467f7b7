import { date, integer, text } from 'drizzle-orm/pg-core';
import { dateTime, recordTable } from '../record-table';

export const athletes = recordTable('athletes', {
  name: text(),
  birthYear: integer(),
  birthMonth: integer(),
  position: text(),
  club: text(),
  jerseyNumber: integer(),
  createdAt: dateTime(),
});

export const teams = recordTable('teams', {
  athleteId: text(),
  name: text(),
  clubSince: date(),
  feedIds: text().array(),
});

export const seasons = recordTable('seasons', {
  athleteId: text(),
  teamId: text(),
  startDate: date(),
  endDate: date(),
});

export const timeOffEntries = recordTable('time_off_entries', {
  athleteId: text(),
  reason: text(),
  startDate: date(),
  endDate: date(),
  notes: text(),
});

export const absences = recordTable('absences', {
  athleteId: text(),
  eventId: text(),
  date: date(),
});
