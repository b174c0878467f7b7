import { z } from 'zod';
import type { RecordDefinition } from '../records/definition';
import { dateField, enumField, instant, integerField, optionalTextField, recordId } from '../records/fields';

/** One log of a game. Two offline phones can each start one for the same `gameId`. */
export const gameLog = {
  noun: 'game log',
  plural: 'game logs',
  fields: z.object({
    athleteId: recordId,
    /** The id of the game's review, which for a scheduled game is also the id of its occurrence. */
    gameId: recordId,
    date: dateField('Date'),
    opponent: optionalTextField('Opponent'),
    teamId: recordId.nullish(),
    periodCount: integerField('Periods', 1, 4),
    /** Identifies the phone that keeps score. */
    scorerId: recordId.nullish(),
  }),
  parents: { athleteId: 'athlete' },
  links: { gameId: 'gameReview', teamId: 'team' },
  titleField: 'opponent',
} as const satisfies RecordDefinition;

/** One press on the sideline. The clock, the score and the minutes played derive from these. */
export const gameLogEntry = {
  noun: 'game log line',
  plural: 'game log lines',
  fields: z.object({
    logId: recordId,
    kind: enumField('Kind', [
      'periodStart',
      'periodEnd',
      'fullTime',
      'on',
      'off',
      'goal',
      'assist',
      'save',
      'teamGoal',
      'opponentGoal',
    ]),
    occurredAt: instant,
  }),
  parents: { logId: 'gameLog' },
} as const satisfies RecordDefinition;
