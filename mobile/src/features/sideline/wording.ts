import { getAuthorName } from '@cleatbook/domain/family/authors';
import type { RecordSet } from '@cleatbook/domain/records/record-set';
import type { GameLog } from '@cleatbook/domain/sideline/logs';
import type { EntryKind, LogLine, Timeline } from '@cleatbook/domain/sideline/timeline';
import { pluralize } from '@cleatbook/domain/words';

export interface GameNames {
  athlete: string;
  /** Undefined where the name is unknown. */
  team: string | undefined;
  opponent: string | undefined;
}

export const PERIOD_OPTIONS = [
  { value: 2, title: 'Halves' },
  { value: 4, title: 'Quarters' },
];

const ORDINALS = ['1st', '2nd', '3rd', '4th'];
const PERIOD_NOUNS: Record<number, string | undefined> = { 2: 'half', 4: 'quarter' };

/** "2nd half". `periodNumber` starts at 1. */
export function formatPeriod(periodNumber: number, periodCount: number): string {
  if (periodNumber > periodCount) return 'Extra time';
  return `${ORDINALS[periodNumber - 1]} ${PERIOD_NOUNS[periodCount] ?? 'period'}`;
}

/** The name of the break after the period `periodNumber`. */
export function formatBreak(periodNumber: number, periodCount: number): string {
  return periodNumber * 2 === periodCount ? 'Half time' : 'Break';
}

export function formatPhase({ phase, periods }: Timeline, periodCount: number): string {
  if (phase === 'notStarted') return 'Ready';
  if (phase === 'finished') return 'Full time';
  return phase === 'break' ? formatBreak(periods.length, periodCount) : formatPeriod(periods.length, periodCount);
}

export function formatKind(kind: EntryKind, { athlete, team, opponent }: GameNames): string {
  const titles: Partial<Record<EntryKind, string>> = {
    fullTime: 'Full time',
    on: `${athlete} on`,
    off: `${athlete} off`,
    goal: `${athlete} goal`,
    assist: `${athlete} assist`,
    save: `${athlete} save`,
    teamGoal: `${team ?? 'Our'} goal`,
    opponentGoal: `${opponent ?? 'Their'} goal`,
  };
  return titles[kind] ?? 'Other';
}

export function formatLine({ entry, periodNumber }: LogLine, periodCount: number, names: GameNames): string {
  if (entry.kind === 'periodEnd') return formatBreak(periodNumber, periodCount);
  if (entry.kind !== 'periodStart') return formatKind(entry.kind, names);
  return periodNumber <= 1 ? 'Kick off' : formatPeriod(periodNumber, periodCount);
}

/** ["1 goal", "2 assists"], without the counts that are zero. */
export function listAthleteCounts({ goals, assists, saves }: Timeline): string[] {
  return Object.entries({ save: saves, goal: goals, assist: assists })
    .filter(([, count]) => count > 0)
    .map(([noun, count]) => pluralize(count, noun));
}

export function getScorerName(recordSet: RecordSet, log: GameLog): string {
  return getAuthorName(recordSet, log.scorerMemberId) ?? 'Another phone';
}
