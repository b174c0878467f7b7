import { z } from 'zod';
import type { RecordDefinition } from '../records/definition';
import { dateField, integerField, longTextField, NAME_LIMIT, recordId, textField } from '../records/fields';

/** A coach's written evaluation. Its marks affect no level, trend, average or goal. */
export const evaluation = {
  noun: 'coach evaluation',
  plural: 'coach evaluations',
  fields: z.object({
    athleteId: recordId,
    coachName: textField('Coach', NAME_LIMIT),
    date: dateField('Date'),
    notes: longTextField('Comments'),
  }),
  parents: { athleteId: 'athlete' },
  longText: ['notes'],
  titleField: 'coachName',
} as const satisfies RecordDefinition;

export const evaluationMark = {
  noun: 'coach’s mark',
  plural: 'coach’s marks',
  fields: z.object({
    evaluationId: recordId,
    skillId: recordId,
    stars: integerField('A mark', 1, 5),
    notes: longTextField('Comment'),
  }),
  parents: { evaluationId: 'evaluation', skillId: 'skill' },
  historyField: 'updatedAt',
  longText: ['notes'],
} as const satisfies RecordDefinition;
