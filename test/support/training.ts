import type { SyncRecord } from '@cleatbook/domain/records/registry';
import { CATALOGUE } from '@cleatbook/domain/skills/catalogue';
import { createRecordSet, record } from './records';

/** A Wednesday. */
export const TODAY = '2027-03-10';

const SKILLS = CATALOGUE.map(({ id, category, name, sortOrder }) =>
  record('skill', { id, category, name, sortOrder, isCustom: false }),
);

/** Returns the arguments that the training rules take, for the athlete "sam" with the skill catalogue and `records`. */
export function createTrainingArgs(records: readonly SyncRecord[], day = TODAY) {
  const recordSet = createRecordSet(...SKILLS, ...records);
  return [recordSet, recordSet.get('athlete', 'sam')!, day] as const;
}

export function createHomeWorkout(date: string, fields: object = {}) {
  return record('workout', {
    date,
    durationMin: 10,
    drillIds: ['cone-slalom'],
    skillIds: ['close-control'],
    ...fields,
  });
}
