import { z } from 'zod';
import type { RecordDefinition } from '../records/definition';
import { dateField, recordId, textField } from '../records/fields';

export const team = {
  noun: 'team',
  plural: 'teams',
  fields: z.object({ athleteId: recordId, name: textField('Team name') }),
  parents: { athleteId: 'athlete' },
  titleField: 'name',
} as const satisfies RecordDefinition;

/** A season that the family ended. Without `teamId` it covers the records that name no team. */
export const season = {
  noun: 'season',
  plural: 'seasons',
  fields: z.object({
    athleteId: recordId,
    teamId: recordId.nullish(),
    startDate: dateField('First day'),
    endDate: dateField('Last day'),
  }),
  parents: { athleteId: 'athlete' },
  links: { teamId: 'team' },
  fieldGroups: [['startDate', 'endDate']],
} as const satisfies RecordDefinition;
