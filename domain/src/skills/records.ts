import { z } from 'zod';
import type { RecordDefinition } from '../records/definition';
import { enumField, dateField, textField, NAME_LIMIT, longTextField, recordId, integerField } from '../records/fields';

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
  }),
  parents: { athleteId: 'athlete', skillId: 'skill' },
  links: { authorMemberId: 'member' },
  longText: ['notes'],
  rankedWithin: ['skillId', 'ratedAt'],
} as const satisfies RecordDefinition;
