import { z } from 'zod';
import type { RecordDefinition } from '../records/definition';
import {
  arrayField,
  booleanField,
  dateField,
  enumField,
  instant,
  integerField,
  longTextField,
  NAME_LIMIT,
  recordId,
  textField,
} from '../records/fields';

export const SKILL_CATEGORIES = [
  'Ball Control',
  'Passing',
  'Shooting',
  'Dribbling',
  'Defending',
  'Heading',
  'Fitness',
  'Teamwork',
] as const;
export type SkillCategory = (typeof SKILL_CATEGORIES)[number];

const MAX_LINKED_SKILLS = 40;
export const skillIds = arrayField('Skills', recordId, MAX_LINKED_SKILLS).nullish();

export const skill = {
  noun: 'custom skill',
  plural: 'custom skills',
  fields: z.object({
    category: enumField('Category', SKILL_CATEGORIES),
    name: textField('Name', NAME_LIMIT),
    isCustom: z.boolean().default(true),
    sortOrder: integerField('Sort order', 0, 1_000_000).default(1000),
  }),
  serverFields: z.object({ familyId: recordId }),
  titleField: 'name',
  remover: 'parent',
} as const satisfies RecordDefinition;

export const skillRating = {
  noun: 'rating',
  plural: 'ratings',
  fields: z.object({
    athleteId: recordId,
    skillId: recordId,
    stars: integerField('A star rating', 1, 5),
    notes: longTextField('Notes'),
    ratedAt: dateField('Date'),
    authorMemberId: recordId.nullish(),
    /** Orders the ratings of one day. An edit leaves it unchanged. Without it, the timestamp of `ratedAt` does. */
    createdAt: instant.nullish(),
  }),
  parents: { athleteId: 'athlete', skillId: 'skill' },
  historyField: 'ratedAt',
  links: { authorMemberId: 'member' },
  longText: ['notes'],
  rankedWithin: ['skillId', 'ratedAt'],
} as const satisfies RecordDefinition;

/** One athlete's choice about one skill. Its id derives from both, so that two phones write one record. */
export const skillSetting = {
  noun: 'skill setting',
  plural: 'skill settings',
  fields: z.object({ athleteId: recordId, skillId: recordId, hidden: booleanField('Hidden') }),
  parents: { athleteId: 'athlete', skillId: 'skill' },
} as const satisfies RecordDefinition;
