import { boolean, date, integer, text } from 'drizzle-orm/pg-core';
import { recordTable } from '../record-table';

const details = () => ({
  athleteId: text(),
  type: text(),
  title: text(),
  location: text(),
  notes: text(),
  reminderMinutes: integer(),
  allDay: boolean(),
  opponent: text(),
  homeAway: text(),
  teamId: text(),
  seriesId: text(),
});

/** Times are text, so that a wall-clock time comes back exactly as it was typed. */
export const events = recordTable('events', {
  ...details(),
  start: text(),
  end: text(),
  followsSeries: boolean(),
  ownDate: date(),
  ownStartTime: text(),
  ownEndTime: text(),
  ownAllDay: boolean(),
  deleterId: text(),
});

export const eventSeries = recordTable('event_series', {
  ...details(),
  weekdays: integer().array(),
  startDate: date(),
  endDate: date(),
  startTime: text(),
  endTime: text(),
  isEnding: boolean(),
  notesSeen: text().array(),
  overrides: text().array(),
  firstDates: text().array(),
  stopDates: text().array(),
  includedDates: text().array(),
  excludedDates: text().array(),
  anchorDate: date(),
  replacedOverrides: text().array(),
  dayShift: integer(),
});
