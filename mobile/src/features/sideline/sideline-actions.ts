import { isKeeper } from '@cleatbook/domain/athletes/position';
import { toDay } from '@cleatbook/domain/days';
import { findGame, type Game, getReviewDefaults } from '@cleatbook/domain/games/games';
import type { Fields } from '@cleatbook/domain/records/registry';
import {
  createGameId,
  type GameLog,
  getLogHash,
  getTimeline,
  listCurrentLogs,
  listLogs,
} from '@cleatbook/domain/sideline/logs';
import { MAX_REPLACED_LOGS } from '@cleatbook/domain/sideline/records';
import { type EntryKind, getCurrentTime, getReviewValues, type LogLine } from '@cleatbook/domain/sideline/timeline';
import { getNextTimestamp } from '@cleatbook/domain/sync/timestamps';
import type { Device } from '@/services/device';
import type { Session } from '@/store/session';
import { CLOCK_OFFSET_SEC, SCORER_ID } from '@/store/settings/sideline';
import { getSteadyTime } from '@/store/steady-clock';
import { getScorerSkewMs } from './scorer';

export interface SidelineContext {
  session: Session;
  device: Device;
}

export type GameSetup = Pick<Fields<'gameLog'>, 'opponent' | 'teamId' | 'periodCount' | 'isStarter'>;
type ReviewValues = Partial<Fields<'gameReview'>>;

/** What the steady clock of the phone that keeps `log` reads now. */
export function getScorerTime({ session, device }: SidelineContext, log: GameLog): number {
  return getSteadyTime(session, device) + getScorerSkewMs(session.settings, log);
}

function createLog({ session, device }: SidelineContext, fields: Fields<'gameLog'>): string {
  const { records, recordStore, settings, memberId } = session;
  const id = device.newId();
  const otherLogs = listLogs(recordStore.recordSet, { id: fields.gameId });
  settings.update(SCORER_ID, (scorerId) => scorerId ?? device.newId());
  records.save('gameLog', id, {
    ...fields,
    scorerId: settings.get(SCORER_ID),
    scorerMemberId: memberId,
    clockOffsetSec: settings.get(CLOCK_OFFSET_SEC),
    createdAt: getNextTimestamp(device.now(), ...otherLogs.map(({ createdAt }) => createdAt ?? undefined)),
  });
  return id;
}

function createEntry({ session, device }: SidelineContext, logId: string, kind: EntryKind, time: number): void {
  session.records.save('gameLogEntry', device.newId(), { logId, kind, occurredAt: new Date(time).toISOString() });
}

/** Empty until the log has its full time. */
function readReviewValues({ recordStore: { recordSet } }: Session, logId: string): ReviewValues {
  const log = recordSet.get('gameLog', logId);
  const timeline = log && getTimeline(recordSet, log);
  if (!log || timeline?.phase !== 'finished') return {};
  return getReviewValues(timeline, isKeeper(recordSet.get('athlete', log.athleteId) ?? {}));
}

/** Saves the log's values that differ from `previousValues`, so that a value that was edited in the review stays. */
export function saveToReview(session: Session, logId: string, previousValues: ReviewValues = {}): void {
  const { recordSet } = session.recordStore;
  const log = recordSet.get('gameLog', logId);
  const game = findGame(recordSet, log?.gameId);
  const changes = Object.entries(readReviewValues(session, logId)).filter(
    ([field, value]) => value !== previousValues[field as keyof ReviewValues],
  );
  if (!log || !game || changes.length === 0) return;
  const defaults = { ...getReviewDefaults(game), opponent: log.opponent, teamId: log.teamId };
  session.records.save('gameReview', game.id, Object.fromEntries(changes), { defaults });
}

/** Runs `write` on a log and, if the log is finished afterwards, updates the review in the same transaction. */
function editLog(session: Session, log: GameLog, write: () => void): void {
  const previousValues = readReviewValues(session, log.id);
  session.records.transact(() => {
    write();
    saveToReview(session, log.id, previousValues);
  });
}

export function kickOff(context: SidelineContext, game: Game, setup: GameSetup): void {
  const { session, device } = context;
  const date = toDay(device.now());
  session.records.transact(() => {
    const logId = createLog(context, { ...setup, athleteId: game.athleteId, gameId: game.id, date });
    createEntry(context, logId, 'periodStart', getSteadyTime(session, device));
  });
}

/** `time` is on the scorer's clock, and defaults to now. */
export function addEntry(context: SidelineContext, log: GameLog, kind: EntryKind, time?: number): void {
  const timeline = getTimeline(context.session.recordStore.recordSet, log);
  const entryTime = time ?? getCurrentTime(timeline, getScorerTime(context, log));
  editLog(context.session, log, () => createEntry(context, log.id, kind, entryTime));
}

export function correctLine(session: Session, log: GameLog, line: LogLine, kind: EntryKind, time: number): void {
  const occurredAt = new Date(time).toISOString();
  editLog(session, log, () => session.records.save('gameLogEntry', line.entry.id, { kind, occurredAt }));
}

export function deleteLines(session: Session, log: GameLog, lines: readonly LogLine[]): void {
  editLog(session, log, () => lines.forEach(({ entry }) => session.records.remove('gameLogEntry', entry.id)));
}

export function changeSetup(session: Session, log: GameLog, setup: Partial<GameSetup>): void {
  editLog(session, log, () => session.records.save('gameLog', log.id, setup));
}

/** Continues `log` in a copy that this phone keeps, with its entries moved to this phone's clock. */
export function takeOver(context: SidelineContext, log: GameLog): void {
  const { session, device } = context;
  const { recordSet } = session.recordStore;
  const { athleteId, gameId, date, opponent, teamId, periodCount, isStarter } = log;
  const skewMs = getScorerSkewMs(session.settings, log);
  const replacedHashes = [getLogHash(recordSet, log)];
  session.records.transact(() => {
    const logId = createLog(context, {
      athleteId,
      gameId,
      date,
      opponent,
      teamId,
      periodCount,
      isStarter,
      replacedHashes,
    });
    for (const entry of recordSet.list('gameLogEntry', log.id)) {
      const occurredAt = new Date(Date.parse(entry.occurredAt) - skewMs).toISOString();
      session.records.save('gameLogEntry', device.newId(), { logId, kind: entry.kind, occurredAt }, { origin: entry });
    }
  });
}

/** Makes `chosenLog` the one that counts. The game's other logs are kept, and can be chosen later. */
export function chooseLog(session: Session, game: Game, chosenLog: GameLog): void {
  const { records, recordStore } = session;
  const otherLogs = listLogs(recordStore.recordSet, game).filter(({ id }) => id !== chosenLog.id);
  const replacedHashes = otherLogs.map((log) => getLogHash(recordStore.recordSet, log)).slice(-MAX_REPLACED_LOGS);
  records.transact(() => {
    for (const log of otherLogs) records.save('gameLog', log.id, { replacedHashes: null });
    records.save('gameLog', chosenLog.id, { replacedHashes });
    saveToReview(session, chosenLog.id);
  });
}

/** For logs that turn out to be of different games: each but the oldest gets a game and a review of its own. */
export function separateLogs(session: Session, game: Game): void {
  const { records, recordStore } = session;
  const [firstLog, ...laterLogs] = listCurrentLogs(recordStore.recordSet, game);
  if (!firstLog) return;
  records.transact(() => {
    for (const { id, athleteId, date, opponent, teamId } of laterLogs) {
      const gameId = createGameId(recordStore.recordSet, athleteId, date);
      records.save('gameLog', id, { gameId });
      records.save('gameReview', gameId, { isUnscheduled: true }, { defaults: { athleteId, date, opponent, teamId } });
      saveToReview(session, id);
    }
    chooseLog(session, game, firstLog);
    if (game.review && !game.event) {
      const { opponent = null, teamId = null } = firstLog;
      records.save('gameReview', game.id, { opponent, teamId });
    }
  });
}

/** Deletes `log` and, unless another log of the game is current, those that it replaced. */
export function discardLog({ records, recordStore: { recordSet } }: Session, game: Game, log: GameLog): void {
  const logs = listCurrentLogs(recordSet, game).length > 1 ? [log] : listLogs(recordSet, game);
  records.transact(() => logs.forEach(({ id }) => records.remove('gameLog', id)));
}
