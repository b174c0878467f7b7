import { MAX_COUNT, MAX_MINUTES_PLAYED } from '../games/records';
import { compareText } from '../lists';
import type { ActiveRecord, Fields } from '../records/registry';

export const MINUTE_MS = 60_000;

/** A period this long, with no press for `IDLE_MS`, was probably left running. */
const LONG_PERIOD_MS = 60 * MINUTE_MS;
const IDLE_MS = 30 * MINUTE_MS;
const MAX_PERIOD_MS = 150 * MINUTE_MS;

export type Entry = ActiveRecord<'gameLogEntry'>;
export type EntryKind = Entry['kind'];

/** In epoch milliseconds on the scorer's clock. `end` is `Infinity` while the interval is open. */
interface Interval {
  start: number;
  end: number;
}

/** An entry, with the state of the game just after it. */
export interface LogLine {
  entry: Entry;
  time: number;
  /** The number of periods that had started. */
  periodNumber: number;
  teamScore: number;
  oppScore: number;
}

/** All that derives from a log's entries, whatever the time is now. */
export interface Timeline {
  phase: 'notStarted' | 'playing' | 'break' | 'finished';
  /** Oldest first. */
  lines: LogLine[];
  periods: Interval[];
  /** The intervals in which the athlete was on, breaks included. */
  stints: Interval[];
  isOn: boolean;
  teamScore: number;
  oppScore: number;
  goals: number;
  assists: number;
  saves: number;
  /** The opponent's goals while the athlete was on. */
  goalsConceded: number;
}

function openInterval(intervals: Interval[], time: number): void {
  if (intervals.at(-1)?.end !== Infinity) intervals.push({ start: time, end: Infinity });
}

function closeInterval(intervals: Interval[], time: number): void {
  const last = intervals.at(-1);
  if (last?.end === Infinity) last.end = time;
}

/** A repeated start, end, on or off changes nothing, and neither does a kind that only a newer release knows. */
function applyEntry(timeline: Timeline, kind: EntryKind, time: number): void {
  switch (kind) {
    case 'periodStart':
      if (timeline.phase === 'finished') return;
      timeline.phase = 'playing';
      return openInterval(timeline.periods, time);
    case 'periodEnd':
      if (timeline.phase === 'playing') timeline.phase = 'break';
      return closeInterval(timeline.periods, time);
    case 'fullTime':
      timeline.phase = 'finished';
      return closeInterval(timeline.periods, time);
    case 'on':
      timeline.isOn = true;
      return openInterval(timeline.stints, time);
    case 'off':
      timeline.isOn = false;
      return closeInterval(timeline.stints, time);
    case 'goal':
      timeline.goals += 1;
      timeline.teamScore += 1;
      return;
    case 'assist':
      timeline.assists += 1;
      timeline.teamScore += 1;
      return;
    case 'save':
      timeline.saves += 1;
      return;
    case 'teamGoal':
      timeline.teamScore += 1;
      return;
    case 'opponentGoal':
      timeline.oppScore += 1;
      if (timeline.isOn) timeline.goalsConceded += 1;
  }
}

export function buildTimeline(entries: readonly Entry[], isStarter: boolean): Timeline {
  const timeline: Timeline = {
    phase: 'notStarted',
    lines: [],
    periods: [],
    stints: isStarter ? [{ start: -Infinity, end: Infinity }] : [],
    isOn: isStarter,
    teamScore: 0,
    oppScore: 0,
    goals: 0,
    assists: 0,
    saves: 0,
    goalsConceded: 0,
  };
  const sortedEntries = [...entries].sort((a, b) => compareText(a.occurredAt, b.occurredAt) || compareText(a.id, b.id));
  for (const entry of sortedEntries) {
    const time = Date.parse(entry.occurredAt);
    applyEntry(timeline, entry.kind, time);
    const { periods, teamScore, oppScore } = timeline;
    timeline.lines.push({ entry, time, periodNumber: periods.length, teamScore, oppScore });
  }
  return timeline;
}

function sumOverlaps(intervals: readonly Interval[], start: number, end: number): number {
  return intervals.reduce(
    (total, interval) => total + Math.max(0, Math.min(interval.end, end) - Math.max(interval.start, start)),
    0,
  );
}

/** The game clock at `time`. It stands still between periods. */
export function getClockMs({ periods }: Timeline, time: number): number {
  return sumOverlaps(periods, -Infinity, time);
}

/** The athlete's minutes up to `time`, to the nearest minute. */
export function getMinutesPlayed({ periods, stints }: Timeline, time: number): number {
  const playedMs = stints.reduce(
    (total, { start, end }) => total + sumOverlaps(periods, start, Math.min(end, time)),
    0,
  );
  return Math.round(playedMs / MINUTE_MS);
}

/** `now`, or just after the last entry if the phone's clock has been set back. */
export function getCurrentTime({ lines }: Timeline, now: number): number {
  return Math.max(now, (lines.at(-1)?.time ?? -Infinity) + 1);
}

export function isLeftRunning({ phase, periods, lines }: Timeline, now: number): boolean {
  if (phase !== 'playing') return false;
  const periodMs = now - (periods.at(-1)?.start ?? now);
  const idleMs = now - (lines.at(-1)?.time ?? now);
  return periodMs > MAX_PERIOD_MS || (periodMs > LONG_PERIOD_MS && idleMs > IDLE_MS);
}

/** The line that Undo removes. A correction can put full time before other lines, and it is still undone first. */
export function findLastLine({ lines }: Timeline): LogLine | undefined {
  return lines.find(({ entry }) => entry.kind === 'fullTime') ?? lines.at(-1);
}

/** The values that a finished log puts into the review, within the review's limits. */
export function getReviewValues(timeline: Timeline, isKeeper: boolean): Partial<Fields<'gameReview'>> {
  const hasPlayed = timeline.stints.some(({ start, end }) => sumOverlaps(timeline.periods, start, end) > 0);
  const minutesPlayed = Math.max(getMinutesPlayed(timeline, Infinity), hasPlayed ? 1 : 0);
  const keeperFields = isKeeper || timeline.saves > 0 ? (['saves', 'goalsConceded'] as const) : [];
  const countFields = ['teamScore', 'oppScore', 'goals', 'assists', ...keeperFields] as const;
  return {
    minutesPlayed: Math.min(minutesPlayed, MAX_MINUTES_PLAYED),
    ...Object.fromEntries(countFields.map((field) => [field, Math.min(timeline[field], MAX_COUNT)])),
  };
}
