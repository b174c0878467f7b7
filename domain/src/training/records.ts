import { z } from 'zod';
import type { RecordDefinition } from '../records/definition';
import {
  arrayField,
  dateField,
  enumField,
  integerField,
  NAME_LIMIT,
  optionalTextField,
  recordId,
  textField,
} from '../records/fields';
import { skillIds } from '../skills/records';

/** What a drill requires besides a ball and markers. */
export const DRILL_NEEDS = ['space', 'wall', 'goal', 'helper'] as const;
const needs = arrayField('Needs', enumField('A need', DRILL_NEEDS), DRILL_NEEDS.length).nullish();

const CUE_LIMIT = 240;

/** A family's own drill. The bundled drills are not records, and share the space of drill ids. */
export const drill = {
  noun: 'drill',
  plural: 'drills',
  fields: z.object({
    name: textField('Name', NAME_LIMIT),
    cue: optionalTextField('What to do', CUE_LIMIT),
    skillIds,
    needs,
  }),
  links: { skillIds: 'skill' },
  titleField: 'name',
} as const satisfies RecordDefinition;

/** One athlete's level and pinned video for one drill. Its id derives from both, so that two phones write one record. */
export const drillSetting = {
  noun: 'drill setting',
  plural: 'drill settings',
  fields: z.object({
    athleteId: recordId,
    drillId: recordId,
    level: integerField('Level', 1, 3).nullish(),
    videoId: recordId.nullish(),
  }),
  parents: { athleteId: 'athlete' },
  links: { drillId: 'drill', videoId: 'video' },
} as const satisfies RecordDefinition;

export const MAX_SESSIONS_PER_WEEK = 5;
const MAX_SWAP_COUNT = 20;
const swapIds = arrayField('Swaps', recordId, MAX_SWAP_COUNT).nullish();

export const homePlan = {
  noun: 'home training plan',
  plural: 'home training plans',
  fields: z.object({
    athleteId: recordId,
    sessionsPerWeek: integerField('Sessions a week', 0, MAX_SESSIONS_PER_WEEK).nullish(),
    durationMin: integerField('Minutes', 10, 20).nullish(),
    /** The drill needs that the family can meet at home. */
    available: needs,
    /** On `swapDate`, the step with each of `swapStepIds` is replaced by the drill at the same index of `swapDrillIds`. */
    swapDate: dateField('Swap date').nullish(),
    swapStepIds: swapIds,
    swapDrillIds: swapIds,
  }),
  parents: { athleteId: 'athlete' },
  idField: 'athleteId',
  fieldGroups: [['swapDate', 'swapStepIds', 'swapDrillIds']],
} as const satisfies RecordDefinition;
