import hash from '@emotion/hash';
import { eachDayOfInterval } from 'date-fns/eachDayOfInterval';
import { parseISO } from 'date-fns/parseISO';
import { type Day, toDay, shiftDay } from '../days';
import { memoize, compareText, groupBy } from '../lists';
import type { RecordSet } from '../records/record-set';
import type { ActiveRecord } from '../records/registry';
import { getFieldsTimestamp } from '../sync/stamps';
import { NOTES_SEEN_LIMIT } from './records';

export const HORIZON_DAYS = 84;

export type Segment = ActiveRecord<'eventSeries'>;

/** One date of a repeating event. `seriesId` is its first series, whichever segment governs the date. */
export interface Slot {
  seriesId: string;
  date: Day;
}

export function slotId({ seriesId, date }: Slot): string {
  return `${seriesId}:${date}`;
}

export function slotNamed(id: string): Slot | undefined {
  const [, seriesId, date] = /^(.+):(\d{4}-\d\d-\d\d)$/.exec(id) ?? [];
  return seriesId && date ? { seriesId, date } : undefined;
}

/** The days on which one segment repeats: from its start to its end, or until a higher one begins. */
interface Span {
  segment: Segment;
  last: Day | undefined;
}

/** A first series and all that were added under it. Both lists have the highest stamp first. */
interface Run {
  segments: Segment[];
  spans: Span[];
}

function runOf(segments: Segment[]): Run {
  segments.sort((a, b) => compareText(getFieldsTimestamp(b), getFieldsTimestamp(a)) || compareText(b.id, a.id));
  const spans: Span[] = [];
  let lastFree: Day | undefined;
  for (const segment of segments) {
    if (lastFree && lastFree < segment.startDate) continue;
    const [last] = [lastFree, segment.endDate ?? undefined].sort();
    if (!hasEnded(segment, segment.startDate)) spans.push({ segment, last });
    lastFree = shiftDay(segment.startDate, -1);
  }
  return { segments, spans };
}

const byFirstSeries = memoize(
  (all: readonly Segment[]) =>
    new Map(
      Array.from(
        groupBy(all, (segment) => segment.seriesId ?? segment.id),
        ([seriesId, segments]) => [seriesId, runOf(segments)],
      ),
    ),
);

const runs = (recordSet: RecordSet, athleteId: string): Map<string, Run> =>
  byFirstSeries(recordSet.list('eventSeries', athleteId));

/** Of the segments that have begun by a date, the highest stamp governs it. */
export function governing(recordSet: RecordSet, athleteId: string, { seriesId, date }: Slot): Segment | undefined {
  return runs(recordSet, athleteId)
    .get(seriesId)
    ?.segments.find(({ startDate }) => startDate <= date);
}

/** The day after which nothing repeats, whether an end date or "delete all future" set it. */
export function lastDayOf(recordSet: RecordSet, athleteId: string, seriesId: string): Day | undefined {
  return runs(recordSet, athleteId).get(seriesId)?.spans[0]?.last;
}

/** The `notesSeen` of a segment that is made from this one. */
export function notesSeenAfter({ notes, notesSeen }: Segment): string[] {
  return [...new Set([...(notesSeen ?? []), ...(notes ? [hash(notes)] : [])])].slice(-NOTES_SEEN_LIMIT);
}

/** Segments whose notes now show on no date, because this date's segment was written without sight of them. */
export function withCoveredNotes(recordSet: RecordSet, athleteId: string, slot: Slot): Segment[] {
  const { segments = [], spans = [] } = runs(recordSet, athleteId).get(slot.seriesId) ?? {};
  const [shown, ...beneath] = segments.filter(({ startDate }) => startDate <= slot.date);
  return beneath.filter(
    ({ notes }) =>
      notes && !spans.some(({ segment }) => segment.notes === notes) && !shown?.notesSeen?.includes(hash(notes)),
  );
}

export function hasEnded({ isEnding, endDate }: Segment, date: Day): boolean {
  return !!isEnding || (!!endDate && endDate < date);
}

/** The date that an event stands in for. One that was made to repeat later keeps its id, and stands in for the first. */
export function slotOf(recordSet: RecordSet, { id, seriesId, start }: ActiveRecord<'event'>): Slot | undefined {
  const named = slotNamed(id);
  if (named && (named.seriesId === seriesId || recordSet.get('eventSeries', named.seriesId))) return named;
  const first = recordSet.get('eventSeries', seriesId);
  return first && { seriesId: first.id, date: first.id === id ? first.startDate : start.slice(0, 10) };
}

/** The dates in a range that repeat, less those that "this one" has changed or deleted. */
export function* repeats(
  recordSet: RecordSet,
  athleteId: string,
  from: Day,
  to: Day,
  today: Day,
): Generator<[Slot, Segment]> {
  for (const [seriesId, { spans }] of runs(recordSet, athleteId)) {
    for (const { segment, last = to } of spans) {
      const { startDate, weekdays } = segment;
      const start = startDate > from ? startDate : from;
      if (start > to || start > last) continue;
      const horizon = shiftDay(startDate > today ? startDate : today, HORIZON_DAYS - 1);
      const [end = to] = [to, last, horizon].sort();
      if (start > end) continue;
      for (const moment of eachDayOfInterval({ start: parseISO(start), end: parseISO(end) })) {
        if (!weekdays.includes(moment.getDay())) continue;
        const slot = { seriesId, date: toDay(moment) };
        if (!recordSet.stored('event', slotId(slot))) yield [slot, segment];
      }
    }
  }
}
