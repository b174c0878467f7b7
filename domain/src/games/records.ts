import { z } from 'zod';
import type { RecordDefinition } from '../records/definition';
import { day, line, prose, recordId, whole } from '../records/fields';
import { homeAway } from '../schedule/records';

export const gameReview = {
  fields: z.object({
    athleteId: recordId,
    eventId: recordId.nullish(),
    date: day('Date'),
    opponent: line('Opponent'),
    homeAway,
    teamScore: whole('Team score', 0, 999),
    oppScore: whole('Opponent score', 0, 999),
    minutesPlayed: whole('Minutes played', 0, 130),
    goals: whole('Goals', 0, 999),
    assists: whole('Assists', 0, 999),
    rating: whole('Overall rating', 1, 10),
    strengths: prose('Strengths'),
    improve: prose('Areas to improve'),
    coachFeedback: prose('Coach feedback'),
    reflection: prose('Athlete reflection'),
  }),
  parents: { athleteId: 'athlete' },
  links: { eventId: 'event' },
  prose: ['strengths', 'improve', 'coachFeedback', 'reflection'],
} as const satisfies RecordDefinition;
