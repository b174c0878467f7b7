import { z } from 'zod';
import type { RecordDefinition } from '../records/definition';
import {
  arrayField,
  dateField,
  enumField,
  instant,
  integerField,
  optionalTextField,
  recordId,
} from '../records/fields';

export const MAX_CLOCK_OFFSET_SEC = 2_000_000_000;
export const MAX_REPLACED_LOGS = 100;

/** One phone's log of a game. A take-over copies it, so the presses of two phones are never in one log. */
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
    /** Whether the athlete was on the field at kick-off. */
    isStarter: z.boolean().nullish(),
    /** Identifies the phone that keeps score. */
    scorerId: recordId.nullish(),
    scorerMemberId: recordId.nullish(),
    /** The server's clock minus the scorer's, by which the entries are timed. */
    clockOffsetSec: integerField('Clock offset', -MAX_CLOCK_OFFSET_SEC, MAX_CLOCK_OFFSET_SEC).nullish(),
    createdAt: instant.nullish(),
    /** The content hashes of the logs that this one took over from, or was chosen over. */
    replacedHashes: arrayField('Replaced logs', recordId, MAX_REPLACED_LOGS).nullish(),
  }),
  parents: { athleteId: 'athlete' },
  links: { gameId: 'gameReview', teamId: 'team', scorerMemberId: 'member' },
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
  historyField: 'occurredAt',
  onDelete: 'erase',
} as const satisfies RecordDefinition;
