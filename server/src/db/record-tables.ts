import type { Fields, RecordType, ServerFields } from '@cleatbook/domain/records/registry';
import type { PgTable } from 'drizzle-orm/pg-core';
import { absences, athletes, seasons, teams, timeOffEntries } from './tables/athletes';
import { calendarFeeds, feedEventNotes, feedEvents } from './tables/calendars';
import { families, formerMembers, members, reportStops } from './tables/family';
import { fitnessTests, testResults, workouts } from './tables/fitness';
import { gameReviews } from './tables/games';
import { actionSteps, goals } from './tables/goals';
import { evaluationMarks, evaluations, notes } from './tables/notes';
import { playerProfiles } from './tables/profile';
import { coachContacts, reportSchedules } from './tables/reports';
import { eventSeries, events } from './tables/schedule';
import { gameLogEntries, gameLogs } from './tables/sideline';
import { skillRatings, skillSettings, skills } from './tables/skills';
import { drillSettings, drills, homePlans } from './tables/training';
import { videoMoments, videos } from './tables/videos';

const tables = {
  family: families,
  member: members,
  formerMember: formerMembers,
  reportStop: reportStops,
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
  team: teams,
  season: seasons,
  skillSetting: skillSettings,
  evaluation: evaluations,
  evaluationMark: evaluationMarks,
  note: notes,
  timeOff: timeOffEntries,
  absence: absences,
  drill: drills,
  homePlan: homePlans,
  fitnessTest: fitnessTests,
  testResult: testResults,
  gameLog: gameLogs,
  gameLogEntry: gameLogEntries,
  videoMoment: videoMoments,
  drillSetting: drillSettings,
  playerProfile: playerProfiles,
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
