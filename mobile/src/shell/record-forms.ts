import type { RecordType, SyncRecord } from '@cleatbook/domain/records/registry';

type Form = [pathname: string, params?: Record<string, string | undefined>];

const FORMS: Partial<Record<RecordType, (record: Partial<Record<string, string>>) => Form>> = {
  family: () => ['/family'],
  member: () => ['/name'],
  athlete: ({ id }) => ['/athlete', { id }],
  skill: ({ id }) => ['/skill', { id }],
  skillRating: ({ id }) => ['/rating', { id }],
  workout: ({ id }) => ['/workout', { id }],
  goal: ({ id }) => ['/goal', { id }],
  actionStep: ({ goalId }) => ['/goal', { id: goalId }],
  gameReview: ({ id }) => ['/review', { id }],
  video: ({ id }) => ['/video', { id }],
};

/** The route that edits a record. */
export function formOf(record: SyncRecord): Form | undefined {
  return record.deleted ? undefined : FORMS[record.recordType as RecordType]?.(record as Record<string, string>);
}
