import type { Fields, RecordType, ServerFields } from '@cleatbook/domain/records/registry';
import type { PgTable } from 'drizzle-orm/pg-core';
import { calendarFeeds, feedEventNotes, feedEvents } from './tables/calendars';
import { families, members } from './tables/family';
import { coachContacts, reportSchedules } from './tables/reports';
import { events, eventSeries } from './tables/schedule';
import { videos } from './tables/videos';
import { actionSteps, athletes, gameReviews, goals, skillRatings, skills, workouts } from './tables/athletes';

const tables = {
  family: families,
  member: members,
  athlete: athletes,
  skill: skills,
  skillRating: skillRatings,
  eventSeries,
  event: events,
  calendarFeed: calendarFeeds,
  feedEvent: feedEvents,
  feedEventNote: feedEventNotes,
  workout: workouts,
  goal: goals,
  actionStep: actionSteps,
  gameReview: gameReviews,
  video: videos,
  coachContact: coachContacts,
  reportSchedule: reportSchedules,
};

/** Compiles only while each table has a column of the right type for every field in the registry. */
export const recordTables: {
  [Type in RecordType]: Required<Fields<Type> & ServerFields<Type>> extends infer Record
    ? keyof Record extends keyof (typeof tables)[Type]['$inferSelect']
      ? Record extends Partial<(typeof tables)[Type]['$inferSelect']>
        ? PgTable
        : never
      : never
    : never;
} = tables;
