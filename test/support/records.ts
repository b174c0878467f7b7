import { randomUUID } from 'node:crypto';
import { RecordSet } from '@cleatbook/domain/records/record-set';
import { getDefinition, type RecordType, type SyncRecord } from '@cleatbook/domain/records/registry';

const athleteId = 'sam';
const date = '2027-03-10';

/** The least that makes a valid record of each type. Children belong to the athlete "sam" unless told otherwise. */
export const VALID_FIELDS: Record<RecordType, object> = {
  family: { name: 'Okafor', unit: 'km', timeZone: 'America/New_York' },
  member: { displayName: 'Alex' },
  formerMember: { displayName: 'Robin' },
  reportStop: { stoppedAt: `${date}T15:00:00.000Z` },
  athlete: { name: 'Sam', birthYear: 2013 },
  skill: { category: 'Dribbling', name: 'Step-Overs', isCustom: true, sortOrder: 10 },
  skillRating: { athleteId, skillId: 'close-control', stars: 3, ratedAt: date },
  eventSeries: {
    athleteId,
    type: 'practice',
    title: 'Practice',
    weekdays: [2, 4],
    startDate: date,
    startTime: '17:00',
    endTime: '18:30',
  },
  event: { athleteId, type: 'game', title: 'Game', start: `${date}T10:00`, end: `${date}T11:30` },
  calendarFeed: { athleteId, name: 'Riverside U14' },
  feedEvent: {
    athleteId,
    feedId: 'feed',
    type: 'game',
    title: 'Cup Game',
    start: `${date}T10:00`,
    end: `${date}T11:30`,
    allDay: false,
    cancelled: false,
  },
  feedEventNote: { athleteId, hidden: false },
  workout: { athleteId, category: 'cardio', title: 'Easy Run', date, durationMin: 30, intensity: 5 },
  goal: {
    athleteId,
    title: 'Finish with my left',
    currentLevel: 2,
    targetLevel: 4,
    startDate: date,
    targetDate: '2027-06-01',
    status: 'active',
  },
  actionStep: { goalId: 'goal', text: '20 shots after practice', done: false, order: 0 },
  gameReview: {
    athleteId,
    date,
    opponent: 'Northside',
    homeAway: 'home',
    teamScore: 2,
    oppScore: 1,
    minutesPlayed: 60,
    goals: 1,
    assists: 0,
    rating: 7,
  },
  video: {
    athleteId,
    kind: 'game',
    source: 'link',
    url: 'https://video.example/watch',
    title: 'Free kick',
    date,
    tags: [],
    highlight: false,
  },
  coachContact: { athleteId, name: 'Coach Rivera', email: 'rivera@club.example' },
  reportSchedule: { athleteId, enabled: false, weekday: 0, hour: 18, recipientIds: [] },
  team: { athleteId, name: 'Lakeside FC' },
  season: { athleteId, startDate: '2026-08-01', endDate: date },
  skillSetting: { athleteId, skillId: 'close-control', hidden: false },
  evaluation: { athleteId, coachName: 'Coach Rivera', date },
  evaluationMark: { evaluationId: 'evaluation', skillId: 'close-control', stars: 2 },
  note: { athleteId, date },
  timeOff: { athleteId, reason: 'away', startDate: date },
  absence: { athleteId, eventId: 'event' },
  drill: { name: 'Garden slalom' },
  homePlan: { athleteId },
  fitnessTest: { name: 'Crossbar hits', measure: 'count', better: 'higher' },
  testResult: { athleteId, testId: 'juggling', date, value: 12 },
  gameLog: { athleteId, gameId: 'game', date, periodCount: 2 },
  gameLogEntry: { logId: 'log', kind: 'periodStart', occurredAt: `${date}T15:00:00.000Z` },
  videoMoment: { videoId: 'video', offsetSec: 42, text: 'Good first touch' },
  drillSetting: { athleteId, drillId: 'drill' },
  playerProfile: { athleteId },
};

/** A stamp so many seconds into a fixed day. */
export const at = (seconds: number): string => new Date(Date.UTC(2020, 0, 1) + seconds * 1000).toISOString();

export function record(recordType: RecordType, fields: object = {}): SyncRecord {
  const { idField } = getDefinition(recordType);
  const defaultId = recordType === 'athlete' ? athleteId : randomUUID();
  const values: Record<string, unknown> = { ...VALID_FIELDS[recordType], ...fields };
  const id = idField ? String(values[idField]) : defaultId;
  return { recordType, id, updatedAt: at(0), deleted: false, ...values };
}

export function deletionOf({ recordType, id }: SyncRecord, updatedAt: string): SyncRecord {
  return { recordType, id, updatedAt, deleted: true };
}

/** A book that has the athlete "sam" and these records. */
export function createRecordSet(...records: SyncRecord[]): RecordSet {
  return RecordSet.empty.with([record('athlete'), ...records]);
}
