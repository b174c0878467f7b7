import { boolean, date, integer, pgTable, primaryKey, text } from 'drizzle-orm/pg-core';
import { dateTime, familyKey, recordTable } from '../record-table';

export const calendarFeeds = recordTable('calendar_feeds', {
  athleteId: text(),
  name: text(),
  teamId: text(),
  teamName: text(),
  copyOfId: text(),
  isSeparate: boolean(),
  reminderMinutes: integer(),
  refreshedAt: dateTime(),
  lastError: text(),
  hasLink: boolean(),
  appliedTeamName: text(),
  appliedAnswer: text(),
  unreadableCount: integer(),
});

/** Apart from the records, so that no pull, report or export can carry a link. */
export const feedLinks = pgTable(
  'feed_links',
  { familyId: familyKey(), feedId: text().notNull(), url: text().notNull() },
  (table) => [primaryKey({ columns: [table.familyId, table.feedId] })],
);

export const feedEvents = recordTable('feed_events', {
  athleteId: text(),
  feedId: text(),
  sourceKey: text(),
  occurrenceId: text(),
  supersedingFeedIds: text().array(),
  revisedAt: text(),
  isRemoved: boolean(),
  isRestored: boolean(),
  type: text(),
  title: text(),
  start: text(),
  end: text(),
  allDay: boolean(),
  cancelled: boolean(),
  location: text(),
  opponent: text(),
  homeAway: text(),
  description: text(),
  arrivalMinutes: integer(),
  venueStart: text(),
  venueZone: text(),
  changedAt: dateTime(),
  previousStart: text(),
  previousLocation: text(),
  wasCancelled: boolean(),
});

export const feedEventNotes = recordTable('feed_event_notes', {
  athleteId: text(),
  type: text(),
  opponent: text(),
  homeAway: text(),
  cancelled: boolean(),
  cancellationKey: text(),
  eventTitle: text(),
  eventDate: date(),
  notes: text(),
  reminderMinutes: integer(),
  hidden: boolean(),
});
