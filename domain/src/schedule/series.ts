import { type Day, shiftDay } from '../days';
import { compareText, groupBy, memoize } from '../lists';
import type { FieldValues } from '../records/definition';
import type { RecordSet } from '../records/record-set';
import type { ActiveRecord } from '../records/registry';
import { getFieldsTimestamp } from '../sync/stamps';
import { type DateValues, DETAIL_FIELDS, fixEndTime } from './date-values';
import { LAST_DAY } from './occurrence';
import { findNextWeekday, getWeekday, shiftWeekday, WEEKDAYS } from './recurrence';

// A series is a stack of segments. Each covers some recurrence dates and overrides some fields, and a field of a date
// comes from the highest segment that does both. docs/schedule.md has the whole model.

export const HORIZON_DAYS = 84;

export type Segment = ActiveRecord<'eventSeries'>;

export interface Series {
  id: string;
  /** Highest timestamp first. */
  segments: readonly Segment[];
}

/** Consecutive recurrence dates of one weekday that the same segments cover. */
export interface Span {
  weekday: number;
  firstDate: Day;
  /** The first date of the next span. */
  stopDate: Day | undefined;
  /** Highest timestamp first. */
  segments: readonly [Segment, ...Segment[]];
  dayShift: number;
  /** Whether the series repeats on these dates, unless it has ended. */
  repeats: boolean;
  /** The segment that ended the series before these dates. */
  ending: Segment | undefined;
}

const TEMPLATE_FIELDS = [...DETAIL_FIELDS, 'startTime', 'endTime'] as const;

function overridesField({ overrides, isEnding }: Segment, field: keyof Segment): boolean {
  if (isEnding) return field === 'endDate';
  return overrides?.includes(field as string) ?? true;
}

/** The highest of `segments` that overrides `field`. */
export function findSource(segments: readonly Segment[], field: keyof Segment): Segment | undefined {
  return segments.find((segment) => overridesField(segment, field));
}

/** The segment that decides whether the dates repeat. One that overrides `startDate` postpones the series past them. */
export function findPatternSource(segments: readonly Segment[]): Segment | undefined {
  return segments.find((segment) => overridesField(segment, 'weekdays') || overridesField(segment, 'startDate'));
}

/** The recurrence dates on `weekday` that `segment` covers, as ranges whose stop date is excluded. */
function listCoveredRanges(segment: Segment, weekday: number): { firstDate: Day; stopDate?: Day }[] {
  const { overrides, startDate, firstDates, stopDates, includedDates, anchorDate } = segment;
  const isOnWeekday = (date: Day): boolean => getWeekday(date) === weekday;
  const firstDate = overrides && firstDates ? firstDates.find(isOnWeekday) : findNextWeekday(startDate, weekday);
  const ranges = firstDate ? [{ firstDate, stopDate: stopDates?.find(isOnWeekday) }] : [];
  for (const date of [anchorDate, ...(includedDates ?? [])])
    if (date && isOnWeekday(date)) ranges.push({ firstDate: date, stopDate: shiftDay(date, 7) });
  return ranges;
}

function createSpan(weekday: number, firstDate: Day, stopDate: Day | undefined, segments: Span['segments']): Span {
  const pattern = findPatternSource(segments);
  const isPostponed = !!pattern?.overrides?.includes('startDate');
  const endSource = findSource(segments, 'endDate');
  const hasEnded = !!endSource?.isEnding || (endSource?.endDate ?? LAST_DAY) < firstDate;
  return {
    weekday,
    firstDate,
    stopDate,
    segments,
    dayShift: findSource(segments, 'dayShift')?.dayShift ?? 0,
    repeats: !isPostponed && !!pattern?.weekdays.includes(shiftWeekday(weekday, pattern.dayShift ?? 0)),
    ending: hasEnded || isEndLimit(endSource) ? endSource : undefined,
  };
}

/** A new end date is stored as a segment that starts after it, and that covers only the dates that it removes. */
function isEndLimit(segment: Segment | undefined): boolean {
  return !!segment?.endDate && segment.endDate < segment.startDate;
}

function createSpans(segments: readonly Segment[], weekday: number): Span[] {
  const coverage = segments.map((segment) => ({ segment, ranges: listCoveredRanges(segment, weekday) }));
  const boundarySet = new Set<Day>();
  for (const { segment, ranges } of coverage) {
    for (const { firstDate, stopDate } of ranges) boundarySet.add(firstDate).add(stopDate ?? firstDate);
    for (const date of segment.excludedDates ?? [])
      if (getWeekday(date) === weekday) boundarySet.add(date).add(shiftDay(date, 7));
    if (segment.endDate) boundarySet.add(findNextWeekday(shiftDay(segment.endDate, 1), weekday));
  }
  const boundaries = [...boundarySet].sort();
  return boundaries.flatMap((date, index) => {
    const [highest, ...lower] = coverage
      .filter(({ ranges }) =>
        ranges.some(({ firstDate, stopDate }) => firstDate <= date && (!stopDate || date < stopDate)),
      )
      .map(({ segment }) => segment)
      .filter(({ excludedDates }) => !excludedDates?.includes(date));
    return highest ? createSpan(weekday, date, boundaries[index + 1], [highest, ...lower]) : [];
  });
}

/** For each weekday, its spans in date order. */
export const getSpansByWeekday = memoize(({ segments }: Series): readonly (readonly Span[])[] =>
  WEEKDAYS.map((weekday) => createSpans(segments, weekday)),
);

export function findSpan(series: Series, date: Day): Span | undefined {
  return getSpansByWeekday(series)[getWeekday(date)]?.find(
    ({ firstDate, stopDate }) => firstDate <= date && (!stopDate || date < stopDate),
  );
}

const getTemplate = memoize(({ segments, firstDate }: Span): DateValues => {
  // Dates that were added before the first segment have no source for most fields. Every segment is a whole record.
  const getSource = (field: keyof Segment): Segment => findSource(segments, field) ?? segments.at(-1) ?? segments[0];
  const values: FieldValues = { date: firstDate };
  for (const field of TEMPLATE_FIELDS) values[field] = getSource(field)[field] ?? undefined;
  return fixEndTime({ ...(values as unknown as DateValues), allDay: !!values.allDay }, getSource('startTime'));
});

/** What the series alone says about a recurrence date in `span`. */
export function getSeriesValues(span: Span, date: Day): DateValues {
  return { ...getTemplate(span), date: span.dayShift === 0 ? date : shiftDay(date, span.dayShift) };
}

const indexSeries = memoize((allSegments: readonly Segment[]): ReadonlyMap<string, Series> => {
  const index = new Map<string, Series>();
  for (const [id, segments] of groupBy(allSegments, (segment) => segment.seriesId ?? segment.id)) {
    segments.sort((a, b) => compareText(getFieldsTimestamp(b), getFieldsTimestamp(a)) || compareText(b.id, a.id));
    index.set(id, { id, segments });
  }
  return index;
});

export function listSeries(recordSet: RecordSet, athleteId: string): Series[] {
  return [...indexSeries(recordSet.list('eventSeries', athleteId)).values()];
}

export function findSeries(recordSet: RecordSet, athleteId: string, seriesId: string): Series | undefined {
  return indexSeries(recordSet.list('eventSeries', athleteId)).get(seriesId);
}

/** Most series were never edited and belong to another season. Their spans need not be built. */
function isOutsideRange({ segments }: Series, from: Day, to: Day): boolean {
  return segments.every(
    ({ overrides, startDate, endDate }) => !overrides && (startDate > to || (endDate ?? LAST_DAY) < from),
  );
}

/** The recurrence dates that the series schedules from `from` to `to`, up to the horizon, before any exception. */
export function listScheduledDates(series: Series, from: Day, to: Day, today: Day): { date: Day; span: Span }[] {
  if (isOutsideRange(series, from, to)) return [];
  const datesByDay = new Map<Day, { date: Day; span: Span }>();
  for (const span of getSpansByWeekday(series).flat()) {
    if (!span.repeats || span.ending) continue;
    const { weekday, firstDate, stopDate, dayShift, segments } = span;
    const patternStart = findPatternSource(segments)?.startDate ?? today;
    const horizon = shiftDay(patternStart > today ? patternStart : today, HORIZON_DAYS - 1);
    const lastDate = shiftDay(to < horizon ? to : horizon, -dayShift);
    const rangeStart = findNextWeekday(shiftDay(from, -dayShift), weekday);
    let date = rangeStart > firstDate ? rangeStart : firstDate;
    for (; date <= lastDate && (!stopDate || date < stopDate); date = shiftDay(date, 7)) {
      const day = shiftDay(date, dayShift);
      // Two edits can put two weekdays on one day. The one that was moved less keeps it.
      const rivalShift = datesByDay.get(day)?.span.dayShift ?? Infinity;
      if (Math.abs(dayShift) < Math.abs(rivalShift)) datesByDay.set(day, { date, span });
    }
  }
  return [...datesByDay.values()];
}

/** Whether a series of the athlete has a date from `from` to `to` that is too far ahead to show yet. */
export function hasDatesPastHorizon(recordSet: RecordSet, athleteId: string, from: Day, to: Day, today: Day): boolean {
  if (to < shiftDay(today, HORIZON_DAYS)) return false;
  // Seen from a week later, a series that goes on shows more dates.
  const laterDay = shiftDay(from > today ? from : today, 7);
  return listSeries(recordSet, athleteId).some(
    (series) =>
      listScheduledDates(series, from, to, laterDay).length > listScheduledDates(series, from, to, today).length,
  );
}

/** For each weekday, the spans after its last date. They are empty if the series has no end. */
export function listEndedSpans(series: Series): Span[][] {
  // A date that was moved to before the end does not continue the series.
  const sparedDates = series.segments.flatMap(
    (segment) => (overridesField(segment, 'endDate') && segment.excludedDates) || [],
  );
  return getSpansByWeekday(series).map((allSpans) => {
    const spans = allSpans.filter(({ ending, firstDate }) => ending ?? !sparedDates.includes(firstDate));
    return spans.slice(spans.map(({ ending }) => !ending).lastIndexOf(true) + 1);
  });
}

/** The day after which nothing repeats, whether an end date or "delete all future" set it. */
export function getSeriesEndDate(series: Series): Day | undefined {
  const candidates = listEndedSpans(series).flatMap(([span]) => {
    if (!span?.ending) return [];
    const { isEnding, startDate, endDate } = span.ending;
    const lastDate = shiftDay(span.firstDate, -7);
    const lastSpan = findSpan(series, lastDate);
    const lastScheduledDay = lastSpan?.repeats ? shiftDay(lastDate, lastSpan.dayShift) : undefined;
    return [shiftDay(startDate, -1), isEnding ? undefined : endDate, lastScheduledDay].filter((day) => day != null);
  });
  return candidates.sort().at(-1);
}
