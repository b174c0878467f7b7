import { z } from 'zod';
import type { RecordDefinition } from '../records/definition';
import { dateField, enumField, integerField, longTextField, recordId, textField } from '../records/fields';
import { homeAway } from '../schedule/records';
import { skillIds } from '../skills/records';

export const gameReview = {
  noun: 'game review',
  plural: 'game reviews',
  fields: z.object({
    athleteId: recordId,
    eventId: recordId.nullish(),
    date: dateField('Date'),
    opponent: textField('Opponent'),
    homeAway,
    teamScore: integerField('Team score', 0, 999),
    oppScore: integerField('Opponent score', 0, 999),
    minutesPlayed: integerField('Minutes played', 0, 130),
    goals: integerField('Goals', 0, 999),
    assists: integerField('Assists', 0, 999),
    rating: integerField('Overall rating', 1, 10),
    teamId: recordId.nullish(),
    saves: integerField('Saves', 0, 999).nullish(),
    goalsConceded: integerField('Goals conceded', 0, 999).nullish(),
    teamShootoutScore: integerField('Team penalties', 0, 99).nullish(),
    oppShootoutScore: integerField('Opponent penalties', 0, 99).nullish(),
    feeling: enumField('Feeling', ['sad', 'okay', 'happy']).nullish(),
    /** The skills to work on. */
    skillIds,
    strengths: longTextField('Strengths'),
    improve: longTextField('Areas to improve'),
    coachFeedback: longTextField('Coach feedback'),
    reflection: longTextField('Athlete reflection'),
  }),
  parents: { athleteId: 'athlete' },
  links: { eventId: 'event', teamId: 'team', skillIds: 'skill' },
  longText: ['strengths', 'improve', 'coachFeedback', 'reflection'],
  titleField: 'opponent',
} as const satisfies RecordDefinition;
