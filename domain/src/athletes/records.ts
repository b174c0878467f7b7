import { z } from 'zod';
import type { RecordDefinition } from '../records/definition';
import { instant, line, NAME_LIMIT, optionalLine, recordId, whole } from '../records/fields';

export const athlete = {
  fields: z.object({
    name: line('Name', NAME_LIMIT),
    birthYear: whole('Birth year', 1900, 2199),
    position: optionalLine('Position', NAME_LIMIT),
    club: optionalLine('Club'),
    jerseyNumber: whole('Jersey number', 0, 999).nullish(),
    createdAt: instant.nullish(),
  }),
  serverFields: z.object({ familyId: recordId }),
  remover: 'parent',
  deleteIsFinal: true,
} as const satisfies RecordDefinition;
