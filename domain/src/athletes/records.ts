import { z } from 'zod';
import type { RecordDefinition } from '../records/definition';
import { instant, integerField, NAME_LIMIT, optionalTextField, recordId, textField } from '../records/fields';

export const athlete = {
  noun: 'athlete',
  plural: 'athletes',
  fields: z.object({
    name: textField('Name', NAME_LIMIT),
    birthYear: integerField('Birth year', 1900, 2199),
    birthMonth: integerField('Birth month', 1, 12).nullish(),
    position: optionalTextField('Position', NAME_LIMIT),
    club: optionalTextField('Club'),
    jerseyNumber: integerField('Jersey number', 0, 999).nullish(),
    createdAt: instant.nullish(),
  }),
  serverFields: z.object({ familyId: recordId }),
  remover: 'parent',
  onDelete: 'final',
  titleField: 'name',
} as const satisfies RecordDefinition;
