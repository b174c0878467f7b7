import { z } from 'zod';
import type { RecordDefinition } from '../records/definition';
import { dateField, longTextField, NAME_LIMIT, optionalTextField, recordId } from '../records/fields';
import { skillIds } from '../skills/records';

export const note = {
  noun: 'note',
  plural: 'notes',
  fields: z.object({
    athleteId: recordId,
    date: dateField('Date'),
    text: longTextField('Note'),
    saidBy: optionalTextField('Who said it', NAME_LIMIT),
    skillIds,
    authorMemberId: recordId.nullish(),
  }),
  parents: { athleteId: 'athlete' },
  historyField: 'date',
  links: { skillIds: 'skill', authorMemberId: 'member' },
  longText: ['text'],
  titleField: 'text',
} as const satisfies RecordDefinition;
