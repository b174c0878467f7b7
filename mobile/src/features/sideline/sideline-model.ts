import { isKeeper } from '@cleatbook/domain/athletes/position';
import { shortName } from '@cleatbook/domain/athletes/roster';
import type { Game } from '@cleatbook/domain/games/games';
import type { RecordSet } from '@cleatbook/domain/records/record-set';
import { type GameLog, getTimeline, listCurrentLogs, listLogs } from '@cleatbook/domain/sideline/logs';
import type { Timeline } from '@cleatbook/domain/sideline/timeline';
import { getTeam } from '@cleatbook/domain/teams/teams';
import type { Session } from '@/store/session';
import { isOwnLog } from './scorer';
import type { GameSetup } from './sideline-actions';
import { type GameNames, getScorerName } from './wording';

export interface SidelineModel {
  game: Game;
  /** This phone's log if that is current, otherwise the oldest current one. */
  log: GameLog;
  timeline: Timeline;
  names: GameNames;
  scorerName: string;
  isKeeper: boolean;
  isScorer: boolean;
  /** Until full time, only the scorer changes a log. */
  canCorrect: boolean;
  needsChoice: boolean;
  hasOtherLogs: boolean;
}

export function getGameNames(recordSet: RecordSet, { athleteId, date, review }: Game, setup: GameSetup): GameNames {
  const team = getTeam(recordSet, { athleteId, teamId: review?.teamId ?? setup.teamId }, date);
  return {
    athlete: shortName(recordSet, athleteId),
    team: team.hasName ? team.name : undefined,
    opponent: review?.opponent ?? setup.opponent ?? undefined,
  };
}

/** Undefined until someone has kicked `game` off. */
export function buildSidelineModel(recordSet: RecordSet, session: Session, game: Game): SidelineModel | undefined {
  const currentLogs = listCurrentLogs(recordSet, game);
  const ownLog = currentLogs.filter((log) => isOwnLog(session.settings, log)).at(-1);
  const log = ownLog ?? currentLogs[0];
  if (!log) return undefined;
  const timeline = getTimeline(recordSet, log);
  return {
    game,
    log,
    timeline,
    names: getGameNames(recordSet, game, log),
    scorerName: getScorerName(recordSet, log),
    isKeeper: isKeeper(recordSet.get('athlete', game.athleteId) ?? {}),
    isScorer: !!ownLog,
    canCorrect: !!ownLog || timeline.phase === 'finished',
    needsChoice: currentLogs.length > 1,
    hasOtherLogs: listLogs(recordSet, game).length > 1,
  };
}
