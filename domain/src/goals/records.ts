import { z } from 'zod';
import type { RecordDefinition } from '../records/definition';
import { choice, day, flag, line, recordId, whole } from '../records/fields';

export const goal = {
  fields: z
    .object({
      athleteId: recordId,
      skillId: recordId.nullish(),
      title: line('Title'),
      currentLevel: whole('Current level', 1, 5),
      targetLevel: whole('Target level', 1, 5),
      startDate: day('Start date'),
      targetDate: day('Target date'),
      /** Achieved and overdue are derived, so both are stored as active. */
      status: choice('Status', ['active', 'achieved', 'overdue', 'abandoned'])
        .overwrite((status) => (status === 'abandoned' ? status : 'active'))
        .default('active'),
    })
    .refine(({ currentLevel, targetLevel }) => targetLevel > currentLevel, {
      path: ['targetLevel'],
      error: 'Target level must be higher than the current level.',
    }),
  parents: { athleteId: 'athlete' },
  links: { skillId: 'skill' },
} as const satisfies RecordDefinition;

export const STEP_LIMIT = 200;

export const actionStep = {
  fields: z.object({
    goalId: recordId,
    text: line('Step', STEP_LIMIT),
    done: flag('Done'),
    order: whole('Order', 0, 1_000_000),
  }),
  parents: { goalId: 'goal' },
} as const satisfies RecordDefinition;
