import { boolean, integer, text } from 'drizzle-orm/pg-core';
import { moment, recordTable } from '../db/record-table';

export const calendarFeeds = recordTable('calendar_feeds', {
  athleteId: text(),
  name: text(),
  reminderMinutes: integer(),
  refreshedAt: moment(),
  lastError: text(),
});

export const feedEvents = recordTable('feed_events', {
  athleteId: text(),
  feedId: text(),
  type: text(),
  title: text(),
  start: text(),
  end: text(),
  allDay: boolean(),
  cancelled: boolean(),
  location: text(),
  opponent: text(),
  homeAway: text(),
});

export const feedEventNotes = recordTable('feed_event_notes', {
  athleteId: text(),
  type: text(),
  notes: text(),
  reminderMinutes: integer(),
  hidden: boolean(),
});
