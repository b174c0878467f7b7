import { z } from 'zod';
import type { RecordDefinition } from '../records/definition';
import { dateField, enumField, longTextField, recordId } from '../records/fields';

export const timeOff = {
  noun: 'time off entry',
  plural: 'time off entries',
  fields: z
    .object({
      athleteId: recordId,
      /** Health data: no report or profile may contain it. */
      reason: enumField('Reason', ['injury', 'illness', 'away']),
      startDate: dateField('First day'),
      /** Inclusive. Absent until the family ends it. */
      endDate: dateField('Last day').nullish(),
      notes: longTextField('Notes'),
    })
    .refine(({ startDate, endDate }) => !endDate || endDate >= startDate, {
      path: ['endDate'],
      error: 'Last day can’t be before the first day.',
    }),
  parents: { athleteId: 'athlete' },
  longText: ['notes'],
  fieldGroups: [['startDate', 'endDate']],
} as const satisfies RecordDefinition;

/** "Didn't go" for one occurrence, under that occurrence's id. */
export const absence = {
  noun: 'missed event',
  plural: 'missed events',
  fields: z.object({
    athleteId: recordId,
    eventId: recordId,
    /** The event's date when it was marked. Without one, the mark follows the event to any date. */
    date: dateField('Date').nullish(),
  }),
  parents: { athleteId: 'athlete' },
  links: { eventId: 'event' },
  idField: 'eventId',
  onDelete: 'erase',
} as const satisfies RecordDefinition;
