import type { RecordType, SyncRecord } from '@cleatbook/domain/records/registry';
import type { RoutePath } from '@/features/app/navigation';

type Form = [pathname: RoutePath, params?: Record<string, string | undefined>];

const FORMS: Partial<Record<RecordType, (record: Partial<Record<string, string>>) => Form>> = {
  family: () => ['/family'],
  member: () => ['/name'],
  athlete: ({ id }) => ['/athlete', { id }],
  skill: ({ id }) => ['/skill', { id }],
  skillRating: ({ id }) => ['/rating', { id }],
  evaluation: ({ id }) => ['/evaluation', { id }],
  evaluationMark: ({ evaluationId }) => ['/evaluation', { id: evaluationId }],
  note: ({ id }) => ['/note', { id }],
  event: ({ id, athleteId }) => ['/event', { athleteId, id }],
  eventSeries: ({ athleteId, startDate }) => [`/athletes/${athleteId}/schedule`, { day: startDate }],
  calendarFeed: ({ id }) => ['/calendar', { id }],
  feedEventNote: ({ id, athleteId }) => ['/event', { athleteId, id }],
  timeOff: ({ id }) => ['/time-off', { id }],
  absence: ({ id, athleteId }) => ['/event-details', { athleteId, id }],
  workout: ({ id }) => ['/workout', { id }],
  fitnessTest: ({ id }) => ['/custom-test', { id }],
  testResult: ({ id }) => ['/test-result', { id }],
  drill: ({ id }) => ['/own-drill', { id }],
  drillSetting: ({ athleteId, drillId }) => ['/drill', { athleteId, id: drillId }],
  homePlan: ({ athleteId }) => [`/athletes/${athleteId}/plan`],
  goal: ({ id }) => ['/goal', { id }],
  actionStep: ({ goalId }) => ['/goal', { id: goalId }],
  team: ({ athleteId }) => ['/teams', { athleteId }],
  gameLog: ({ athleteId, gameId }) => ['/sideline', { athleteId, gameId }],
  gameReview: ({ id }) => ['/review', { id }],
  videoMoment: ({ id }) => ['/moment', { id }],
  video: ({ id }) => ['/video', { id }],
  coachContact: ({ id }) => ['/coach', { id }],
  reportSchedule: ({ athleteId }) => ['/auto-report', { athleteId }],
  playerProfile: ({ athleteId }) => ['/profile', { athleteId }],
};

/** The route that edits a record. A series is edited from one of its dates. */
export function getRecordForm(record: SyncRecord): Form | undefined {
  return record.deleted ? undefined : FORMS[record.recordType as RecordType]?.(record as Record<string, string>);
}
