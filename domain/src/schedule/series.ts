import { eachDayOfInterval } from 'date-fns/eachDayOfInterval';
import { parseISO } from 'date-fns/parseISO';
import { type Day, dayOf, shiftDay } from '../days';
import { cached, compareText, groupBy } from '../lists';
import type { Book } from '../records/book';
import type { Live } from '../records/registry';
import { fieldsStamp } from '../sync/parts';

export const HORIZON_DAYS = 84;

export type Segment = Live<'eventSeries'>;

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

/** Each first series with its segments, the highest stamp first. */
const runs = cached((segments: readonly Segment[]) =>
  groupBy(
    [...segments].sort((a, b) => compareText(fieldsStamp(b), fieldsStamp(a)) || compareText(b.id, a.id)),
    (segment) => segment.seriesId ?? segment.id,
  ),
);

/** Of the segments that have begun by a date, the highest stamp governs it. */
export function governing(book: Book, athleteId: string, { seriesId, date }: Slot): Segment | undefined {
  return runs(book.list('eventSeries', athleteId))
    .get(seriesId)
    ?.find(({ startDate }) => startDate <= date);
}

export function hasEnded({ isEnding, endDate }: Segment, date: Day): boolean {
  return !!isEnding || (!!endDate && endDate < date);
}

/** The date that an event stands in for. One that was made to repeat later keeps its id, and stands in for the first. */
export function slotOf(book: Book, { id, seriesId, start }: Live<'event'>): Slot | undefined {
  const named = slotNamed(id);
  if (named && (named.seriesId === seriesId || book.get('eventSeries', named.seriesId))) return named;
  const first = book.get('eventSeries', seriesId);
  return first && { seriesId: first.id, date: first.id === id ? first.startDate : start.slice(0, 10) };
}

/** The dates in a range that repeat, less those that "this one" has changed or deleted. */
export function* repeats(book: Book, athleteId: string, from: Day, to: Day, today: Day): Generator<[Slot, Segment]> {
  for (const [seriesId, segments] of runs(book.list('eventSeries', athleteId))) {
    let takenFrom: Day | undefined;
    for (const segment of segments) {
      const { startDate, endDate, weekdays } = segment;
      const first = startDate > from ? startDate : from;
      const outrankedFrom = takenFrom;
      if (outrankedFrom && outrankedFrom <= first) continue;
      takenFrom = startDate;
      if (first > to || hasEnded(segment, first)) continue;

      const horizon = shiftDay(startDate > today ? startDate : today, HORIZON_DAYS - 1);
      const [last = to] = [to, horizon, endDate ?? to, outrankedFrom ? shiftDay(outrankedFrom, -1) : to].sort();
      if (last < first) continue;
      for (const moment of eachDayOfInterval({ start: parseISO(first), end: parseISO(last) })) {
        if (!weekdays.includes(moment.getDay())) continue;
        const slot = { seriesId, date: dayOf(moment) };
        if (!book.stored('event', slotId(slot))) yield [slot, segment];
      }
    }
  }
}
