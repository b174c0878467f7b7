import { boolean, date, integer, text } from 'drizzle-orm/pg-core';
import { dateTime, recordTable } from '../record-table';

export const gameLogs = recordTable('game_logs', {
  athleteId: text(),
  gameId: text(),
  date: date(),
  opponent: text(),
  teamId: text(),
  periodCount: integer(),
  isStarter: boolean(),
  scorerId: text(),
  scorerMemberId: text(),
  clockOffsetSec: integer(),
  createdAt: dateTime(),
  replacedHashes: text().array(),
});

export const gameLogEntries = recordTable('game_log_entries', {
  logId: text(),
  kind: text(),
  occurredAt: dateTime(),
});
