import { z } from 'zod';
import type { RecordDefinition } from '../records/definition';
import {
  dateField,
  enumField,
  instant,
  integerField,
  longTextField,
  optionalTextField,
  recordId,
} from '../records/fields';
import { skillIds } from '../skills/records';

export const MAX_MINUTES_PLAYED = 130;
export const MAX_COUNT = 999;
export const MAX_SHOOTOUT_SCORE = 99;

/** Only the athlete and the date are required. A field without a value is unknown, not zero. */
export const gameReview = {
  noun: 'game review',
  plural: 'game reviews',
  fields: z.object({
    athleteId: recordId,
    eventId: recordId.nullish(),
    /** The family said that this is none of the day's other games, scheduled or reviewed. */
    isUnscheduled: z.boolean().nullish(),
    /** Orders the games of one day that are not on the schedule. */
    createdAt: instant.nullish(),
    /** The id of the deleted record that this one replaced, by which a report knows that it is not new. */
    formerId: recordId.nullish(),
    date: dateField('Date'),
    opponent: optionalTextField('Opponent'),
    homeAway: enumField('Home or away', ['home', 'away', 'neutral']).nullish(),
    teamScore: integerField('Team score', 0, MAX_COUNT).nullish(),
    oppScore: integerField('Opponent score', 0, MAX_COUNT).nullish(),
    minutesPlayed: integerField('Minutes played', 0, MAX_MINUTES_PLAYED).nullish(),
    goals: integerField('Goals', 0, MAX_COUNT).nullish(),
    assists: integerField('Assists', 0, MAX_COUNT).nullish(),
    rating: integerField('Overall rating', 1, 10).nullish(),
    teamId: recordId.nullish(),
    saves: integerField('Saves', 0, MAX_COUNT).nullish(),
    goalsConceded: integerField('Goals conceded', 0, MAX_COUNT).nullish(),
    teamShootoutScore: integerField('Team penalties', 0, MAX_SHOOTOUT_SCORE).nullish(),
    oppShootoutScore: integerField('Opponent penalties', 0, MAX_SHOOTOUT_SCORE).nullish(),
    feeling: enumField('Feeling', ['sad', 'okay', 'happy']).nullish(),
    /** The skills to work on. */
    skillIds,
    strengths: longTextField('Strengths'),
    improve: longTextField('Areas to improve'),
    coachFeedback: longTextField('Coach feedback'),
    reflection: longTextField('Athlete reflection'),
  }),
  parents: { athleteId: 'athlete' },
  links: { formerId: 'gameReview', eventId: 'event', teamId: 'team', skillIds: 'skill' },
  indexedFields: ['date', 'eventId'],
  historyField: 'date',
  longText: ['strengths', 'improve', 'coachFeedback', 'reflection'],
  titleField: 'opponent',
} as const satisfies RecordDefinition;
