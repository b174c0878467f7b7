import hash from '@emotion/hash';
import type { Day } from '../days';
import { findGame, type Game } from '../games/games';
import { compareText, memoize } from '../lists';
import type { RecordSet } from '../records/record-set';
import type { ActiveRecord } from '../records/registry';
import { createTeamResolver } from '../teams/teams';
import { buildTimeline, type Entry, type Timeline } from './timeline';

export type GameLog = ActiveRecord<'gameLog'>;

const DEFAULT_PERIOD_COUNT = 2;

export function getTimeline(recordSet: RecordSet, log: GameLog): Timeline {
  return buildTimeline(recordSet.list('gameLogEntry', log.id), log.isStarter ?? true);
}

const hashEntries = memoize((entries: readonly Entry[]) =>
  hash(
    entries
      .map(({ occurredAt, kind }) => `${occurredAt} ${kind}`)
      .sort()
      .join(),
  ),
);

/** Changes with every press, Undo and correction. It covers no record id, since a restore can change those. */
export function getLogHash(recordSet: RecordSet, log: GameLog): string {
  return hash([log.scorerId, log.createdAt, hashEntries(recordSet.list('gameLogEntry', log.id))].join());
}

/** Every log of `game`, oldest first. */
export function listLogs(recordSet: RecordSet, { id, event }: Pick<Game, 'id' | 'event'>): GameLog[] {
  return [...new Set([id, event?.id ?? id])]
    .flatMap((gameId) => recordSet.listBy('gameLog', 'gameId', gameId))
    .sort((a, b) => compareText(a.createdAt ?? '', b.createdAt ?? '') || compareText(a.id, b.id));
}

/**
 * The logs of `game` that no other log has replaced. If there are several, a parent has to choose. A replaced log is
 * current again once its content changes, as when its phone kept scoring offline after a take-over.
 */
export function listCurrentLogs(recordSet: RecordSet, game: Pick<Game, 'id' | 'event'>): GameLog[] {
  const logs = listLogs(recordSet, game);
  if (logs.length < 2) return logs;
  const replacedHashes = new Set(logs.flatMap((log) => log.replacedHashes ?? []));
  const currentLogs = logs.filter((log) => !replacedHashes.has(getLogHash(recordSet, log)));
  // Two offline parents who chose differently have replaced each other's choice.
  return currentLogs.length > 0 ? currentLogs : logs;
}

function isFinished(recordSet: RecordSet, log: GameLog): boolean {
  return recordSet.list('gameLogEntry', log.id).some(({ kind }) => kind === 'fullTime');
}

export interface OpenGame {
  game: Game;
  /** The oldest of the game's current logs. */
  log: GameLog;
  /** The game has more than one current log. */
  needsChoice: boolean;
}

/** The games since `from` that have a log without full time or without a review, or logs to choose from. */
export function listOpenGames(recordSet: RecordSet, athleteId: string, from: Day): OpenGame[] {
  const gameIds = recordSet
    .list('gameLog', athleteId)
    .filter(({ date }) => date >= from)
    .map(({ gameId }) => gameId);
  return [...new Set(gameIds)].sort().flatMap((id) => {
    const [log, secondLog] = listCurrentLogs(recordSet, { id });
    if (!log) return [];
    const isSettled = !secondLog && isFinished(recordSet, log);
    if (isSettled && recordSet.get('gameReview', id)) return [];
    const game = findGame(recordSet, id);
    return game && !(isSettled && game.review) ? { game, log, needsChoice: !!secondLog } : [];
  });
}

/** An id for a game that is not on the schedule. Two offline phones derive the same one, so the game counts once. */
export function createGameId(recordSet: RecordSet, athleteId: string, day: Day): string {
  for (let gameNumber = 1; ; gameNumber++) {
    const id = `${athleteId}.${day}.${gameNumber}`;
    if (!recordSet.stored('gameReview', id) && listLogs(recordSet, { id }).length === 0) return id;
  }
}

/** The number of periods in the last log of the game's team. */
export function getUsualPeriodCount(recordSet: RecordSet, { athleteId, teamId, date }: Game): number {
  const resolveTeam = createTeamResolver(recordSet, athleteId);
  const [lastLog] = recordSet
    .list('gameLog', athleteId)
    .filter((log) => resolveTeam(log.teamId, log.date).id === resolveTeam(teamId, date).id)
    .sort((a, b) => compareText(b.createdAt ?? '', a.createdAt ?? ''));
  return lastLog?.periodCount ?? DEFAULT_PERIOD_COUNT;
}
