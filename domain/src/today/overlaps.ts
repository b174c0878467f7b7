import { shortName } from '../athletes/roster';
import type { RecordSet } from '../records/record-set';
import type { Occurrence } from '../schedule/occurrence';
import type { WallTime } from '../schedule/wall-time';

export interface Overlap {
  /** The siblings who are busy at the same time, and the titles of the athlete's own events that are. */
  names: string[];
  start: WallTime;
  end: WallTime;
}

/** When the athlete must be there: the start, unless the club asks for earlier. */
export function getArrivalTime({ start, arrivalMinutes }: Occurrence): WallTime {
  if (!arrivalMinutes) return start;
  return new Date(Date.parse(`${start}Z`) - arrivalMinutes * 60_000).toISOString().slice(0, 16);
}

/** Between siblings the arrival time counts, because somebody has to drive. */
function getSharedTime(a: Occurrence, b: Occurrence): Pick<Overlap, 'start' | 'end'> | undefined {
  const areSiblings = a.athleteId !== b.athleteId;
  const [startA, startB] = areSiblings ? [getArrivalTime(a), getArrivalTime(b)] : [a.start, b.start];
  if (startA !== startB && (startA >= b.end || startB >= a.end)) return undefined;
  return { start: startA > startB ? startA : startB, end: a.end < b.end ? a.end : b.end };
}

function takesTime({ allDay, cancelled, type }: Occurrence): boolean {
  return !allDay && !cancelled && type !== 'rest';
}

/** The time that `event` shares with any other of `events`. */
export function findOverlap(
  recordSet: RecordSet,
  event: Occurrence,
  events: readonly Occurrence[],
): Overlap | undefined {
  if (!takesTime(event)) return undefined;
  let overlap: Overlap | undefined;
  for (const other of events) {
    const shared = other !== event && takesTime(other) && getSharedTime(event, other);
    if (!shared) continue;
    const name = other.athleteId === event.athleteId ? other.title : shortName(recordSet, other.athleteId);
    overlap ??= { names: [], ...shared };
    if (!overlap.names.includes(name)) overlap.names.push(name);
    if (shared.start < overlap.start) overlap.start = shared.start;
    if (shared.end > overlap.end) overlap.end = shared.end;
  }
  return overlap;
}
