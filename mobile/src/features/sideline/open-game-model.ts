import type { RecordSet } from '@cleatbook/domain/records/record-set';
import { getTimeline, listCurrentLogs, type OpenGame } from '@cleatbook/domain/sideline/logs';
import { isLeftRunning, MINUTE_MS } from '@cleatbook/domain/sideline/timeline';
import type { SettingReader } from '@/store/local-settings';
import { toSteadyTime } from '@/store/steady-clock';
import { getScorerSkewMs, isOwnLog } from './scorer';
import { formatPhase } from './wording';

/** A game whose break has lasted this long is no longer shown as live. */
const MAX_BREAK_MS = 120 * MINUTE_MS;

export interface OpenGameSummary {
  isLive: boolean;
  score: string;
  status: string;
  actionTitle: string;
}

/** What a row of Home or Games says of a game that is not settled. `now` is on this phone's clock. */
export function summarizeOpenGame(
  recordSet: RecordSet,
  openGame: OpenGame,
  getSetting: SettingReader,
  now: number,
): OpenGameSummary {
  const settings = { get: getSetting };
  const ownLog = listCurrentLogs(recordSet, openGame.game).find((log) => isOwnLog(settings, log));
  const log = ownLog ?? openGame.log;
  const timeline = getTimeline(recordSet, log);
  const time = toSteadyTime(getSetting, now) + getScorerSkewMs(settings, log);
  const score = `${timeline.teamScore}–${timeline.oppScore}`;
  if (timeline.phase === 'finished' && !openGame.needsChoice)
    return { isLive: false, score, status: 'Full time', actionTitle: 'Open' };
  if (timeline.phase === 'finished')
    return { isLive: false, score, status: 'More than one log', actionTitle: 'Compare' };
  if (isLeftRunning(timeline, time))
    return { isLive: false, score, status: 'Clock left running', actionTitle: 'Finish' };
  if (timeline.phase === 'break' && time - (timeline.lines.at(-1)?.time ?? time) > MAX_BREAK_MS)
    return { isLive: false, score, status: 'Not finished', actionTitle: 'Finish' };
  return {
    isLive: true,
    score,
    status: formatPhase(timeline, log.periodCount),
    actionTitle: ownLog ? 'Resume' : 'Follow',
  };
}
