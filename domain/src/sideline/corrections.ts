import { type EntryKind, getClockMs, type LogLine, MINUTE_MS, type Timeline } from './timeline';

const MAX_MINUTE = 999;
const PERIOD_KINDS: readonly EntryKind[] = ['periodStart', 'periodEnd', 'fullTime'];

/** The whole minutes that a line can be given, and the time that each stands for. */
export interface MinuteScale {
  min: number;
  max: number;
  toTime(minute: number): number;
}

export function isPeriodLine({ entry }: LogLine): boolean {
  return PERIOD_KINDS.includes(entry.kind);
}

/** The nearest minute on the game clock. Only a period line can be at minute 0. */
export function getLineMinute(timeline: Timeline, line: LogLine): number {
  return Math.max(isPeriodLine(line) ? 0 : 1, Math.round(getClockMs(timeline, line.time) / MINUTE_MS));
}

function countMinutes(durationMs: number): number {
  return Math.min(Math.round(durationMs / MINUTE_MS), MAX_MINUTE);
}

/** For a goal, a save or a substitution: any minute that has been played by `now`. */
export function getPlayScale(timeline: Timeline, now: number): MinuteScale {
  const toTime = (minute: number): number => {
    let remainingMs = minute * MINUTE_MS;
    let time = now;
    for (const { start, end } of timeline.periods) {
      // The line must sort before the end of its period.
      time = Math.min(start + remainingMs, end - 1, now);
      remainingMs -= end - start;
      if (remainingMs <= 0) break;
    }
    return time;
  };
  return { min: 1, max: Math.max(1, countMinutes(getClockMs(timeline, now))), toTime };
}

/** The times between which a period line at `time` can move without passing another one. */
function getBounds({ lines }: Timeline, time: number, now: number): { earliest: number; latest: number } {
  const times = lines.filter(isPeriodLine).map((line) => line.time);
  return {
    earliest: Math.max(...times.filter((other) => other < time)) + 1,
    latest: Math.min(now + 1, ...times.filter((other) => other > time)) - 1,
  };
}

/** For the end of a period at `time`: the minute on the clock at which it ended. */
export function getEndScale(timeline: Timeline, time: number, now: number): MinuteScale {
  const { earliest, latest } = getBounds(timeline, time, now);
  const startMs = getClockMs(timeline, earliest);
  const isAfterBreak = !timeline.periods.some(({ start, end }) => start < time && time <= end);
  return {
    min: countMinutes(startMs),
    max: countMinutes(isAfterBreak ? startMs : startMs + latest - earliest),
    toTime: (minute) => Math.min(latest, earliest + Math.max(0, minute * MINUTE_MS - startMs)),
  };
}

/** For the start of a period at `time`: by how many minutes it started earlier or later. */
export function getStartScale(
  timeline: Timeline,
  time: number,
  now: number,
  direction: 'earlier' | 'later',
): MinuteScale {
  const { earliest, latest } = getBounds(timeline, time, now);
  return direction === 'earlier'
    ? { min: 0, max: countMinutes(time - earliest), toTime: (minute) => Math.max(earliest, time - minute * MINUTE_MS) }
    : { min: 0, max: countMinutes(latest - time), toTime: (minute) => Math.min(latest, time + minute * MINUTE_MS) };
}

/** The lines that deleting `line` removes: a break goes with its restart. Other period lines can only be undone. */
export function listLinesToDelete({ lines }: Timeline, line: LogLine): LogLine[] {
  if (!isPeriodLine(line)) return [line];
  if (line.entry.kind !== 'periodEnd') return [];
  const restart = lines.find(({ entry, time }) => entry.kind === 'periodStart' && time > line.time);
  return restart ? [line, restart] : [line];
}
