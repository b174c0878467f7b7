import type { ActiveRecord, RecordType } from '../records/registry';

export type FieldList = { [Type in RecordType]?: readonly (keyof ActiveRecord<Type> & string)[] };

/** The fields that decide who gets a weekly report, and when. */
export const SETUP_FIELDS = {
  family: ['timeZone'],
  athlete: [],
  coachContact: ['athleteId', 'name', 'email', 'phone', 'isUnticked', 'emailStopped', 'phoneStopped'],
  reportSchedule: [
    'athleteId',
    'enabled',
    'weekday',
    'hour',
    'recipientIds',
    'replyTo',
    'confirmedReplyTo',
    'nextSendAt',
    'lastSentAt',
    'lastError',
  ],
} as const satisfies FieldList;

/**
 * Every field that a report may read. The server loads no other, so a field that is added to a record type stays in the
 * family until it is listed here.
 */
export const REPORT_FIELDS = {
  family: [...SETUP_FIELDS.family, 'unit'],
  coachContact: [...SETUP_FIELDS.coachContact, 'teamId', 'coverage'],
  reportSchedule: [
    ...SETUP_FIELDS.reportSchedule,
    'updatedBy',
    'signature',
    'question',
    'sharesTimeOff',
    'sharesOtherTeams',
    'sharedGoalTitles',
  ],
  member: ['displayName'],
  athlete: ['name'],
  team: ['athleteId', 'name', 'clubSince'],
  skill: ['name', 'category', 'sortOrder'],
  skillSetting: ['athleteId', 'skillId', 'hidden'],
  skillRating: ['athleteId', 'skillId', 'stars', 'ratedAt', 'createdAt', 'stamps'],
  fitnessTest: ['name', 'measure', 'better', 'countdownSec'],
  testResult: ['athleteId', 'testId', 'date', 'value', 'createdAt'],
  workout: [
    'athleteId',
    'formerId',
    'eventId',
    'teamId',
    'title',
    'hasScheduleTitle',
    'date',
    'durationMin',
    'distanceKm',
    'drillIds',
    'skillIds',
    'isSingleDrill',
  ],
  gameReview: [
    'athleteId',
    'formerId',
    'eventId',
    'teamId',
    'date',
    'opponent',
    'homeAway',
    'teamScore',
    'oppScore',
    'teamShootoutScore',
    'oppShootoutScore',
    'minutesPlayed',
    'goals',
    'assists',
    'saves',
  ],
  goal: [
    'athleteId',
    'title',
    'skillId',
    'isTitleWithheld',
    'currentLevel',
    'targetLevel',
    'testId',
    'baselineValue',
    'targetValue',
    'targetSetOn',
    'achievedOn',
    'startDate',
    'targetDate',
    'status',
    'stamps',
  ],
  actionStep: ['goalId', 'done', 'doneOn', 'order', 'stamps'],
  timeOff: ['athleteId', 'startDate', 'endDate'],
  // Never printed. They identify a workout whose title was copied from the schedule.
  eventSeries: ['athleteId', 'title'],
  event: ['athleteId', 'title'],
  calendarFeed: ['athleteId'],
  feedEvent: ['athleteId', 'feedId', 'title'],
} as const satisfies FieldList;

export type ReportType = keyof typeof REPORT_FIELDS;
