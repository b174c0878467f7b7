import { z } from 'zod';
import type { RecordDefinition } from '../records/definition';
import { booleanField, dateField, enumField, integerField, recordId, textField } from '../records/fields';
import { testValueField } from '../fitness-tests/records';

export const goal = {
  noun: 'goal',
  plural: 'goals',
  fields: z
    .object({
      athleteId: recordId,
      skillId: recordId.nullish(),
      title: textField('Title'),
      currentLevel: integerField('Current level', 1, 5),
      targetLevel: integerField('Target level', 1, 5),
      testId: recordId.nullish(),
      baselineValue: testValueField('Starting result').nullish(),
      targetValue: testValueField('Target').nullish(),
      /** The day on which the target was last chosen. Earlier ratings do not achieve the goal. */
      targetSetOn: dateField('Date set').nullish(),
      /** Written when the goal's skill is deleted, since the ratings that achieved the goal go with the skill. */
      achievedOn: dateField('Date achieved').nullish(),
      /** A parent stopped sharing the title. It holds if a concurrent edit of `sharedGoalTitles` still lists it. */
      isTitleWithheld: z.boolean().nullish(),
      startDate: dateField('Start date'),
      targetDate: dateField('Target date'),
      /** Achieved and overdue are derived, so both are stored as active. */
      status: enumField('Status', ['active', 'achieved', 'overdue', 'abandoned'])
        .overwrite((status) => (status === 'abandoned' ? status : 'active'))
        .default('active'),
    })
    .refine(({ currentLevel, targetLevel }) => targetLevel > currentLevel, {
      path: ['targetLevel'],
      error: 'Target level must be higher than the current level.',
    }),
  parents: { athleteId: 'athlete' },
  links: { skillId: 'skill', testId: 'fitnessTest' },
  titleField: 'title',
  fieldGroups: [['skillId', 'currentLevel', 'targetLevel', 'testId', 'baselineValue', 'targetValue', 'targetSetOn']],
} as const satisfies RecordDefinition;

export const STEP_LIMIT = 200;

export const actionStep = {
  noun: 'action step',
  plural: 'action steps',
  fields: z.object({
    goalId: recordId,
    text: textField('Step', STEP_LIMIT),
    done: booleanField('Done'),
    doneOn: dateField('Date done').nullish(),
    order: integerField('Order', 0, 1_000_000),
  }),
  parents: { goalId: 'goal' },
  historyField: 'updatedAt',
  titleField: 'text',
  fieldGroups: [['done', 'doneOn']],
} as const satisfies RecordDefinition;
