import type { Day } from '../days';
import type { FieldValues } from '../records/definition';
import type { RecordSet } from '../records/record-set';
import type { ActiveRecord } from '../records/registry';
import { getFieldTimestamp } from '../sync/stamps';
import { PREFILLED_AT } from '../sync/timestamps';
import { DATE_FIELDS, type DateField, type DateValues, fixEndTime, getEventValues } from './date-values';
import { formatRecurrenceId, parseRecurrenceId, type Recurrence } from './recurrence';
import { findPatternSource, findSeries, findSpan, getSeriesValues, type Series, type Span } from './series';

type Event = ActiveRecord<'event'>;

/** One recurrence date with all that decides it. */
export interface SeriesDate {
  series: Series;
  date: Day;
  span: Span;
  /** The record that "this one" wrote. */
  exception?: Event;
}

/** Where an exception that follows its series stores each part of its timing. */
export const OWN_TIMING_FIELDS = {
  date: 'ownDate',
  startTime: 'ownStartTime',
  endTime: 'ownEndTime',
  allDay: 'ownAllDay',
} as const;

export function isTimingField(field: string): field is keyof typeof OWN_TIMING_FIELDS {
  return field in OWN_TIMING_FIELDS;
}

/** The timestamp of the fields that were never edited one by one. */
function getDefaultTimestamp({ stamps, updatedAt }: Event): string {
  return stamps?.fields ?? updatedAt;
}

/** False if `start` and `end` were last written by themselves, or with the whole record. They then decide the timing. */
export function usesOwnTiming(exception: Event): boolean {
  if (!exception.followsSeries || getDefaultTimestamp(exception) !== PREFILLED_AT) return false;
  const startTimestamp = getFieldTimestamp(exception, 'start');
  return Object.values(OWN_TIMING_FIELDS).some((field) => getFieldTimestamp(exception, field) >= startTimestamp);
}

interface Override {
  /** `<field>/<timestamp>`, as in a segment's `replacedOverrides`. */
  id: string;
  field: DateField;
  value: unknown;
}

/** The fields that were changed for this date alone, less those that "all future" from this date has replaced since. */
export function listOverrides({ date, span, exception }: SeriesDate): Override[] {
  if (!exception) return [];
  const storedValues = getEventValues(exception);
  const hasOwnTiming = usesOwnTiming(exception);
  const replacedIds = span.segments.flatMap(
    (segment) => (segment.anchorDate === date && segment.replacedOverrides) || [],
  );
  const getStored = (field: DateField): { value: unknown; timestamp: string } => {
    const value = storedValues[field];
    if (field === 'notes')
      return { value, timestamp: exception.stamps?.prose?.notes?.at ?? getDefaultTimestamp(exception) };
    if (!isTimingField(field)) return { value, timestamp: getFieldTimestamp(exception, field) };
    if (!hasOwnTiming) return { value, timestamp: getFieldTimestamp(exception, 'start') };
    const ownField = OWN_TIMING_FIELDS[field];
    return { value: exception[ownField] ?? value, timestamp: getFieldTimestamp(exception, ownField) };
  };
  return DATE_FIELDS.flatMap((field) => {
    const { value, timestamp } = getStored(field);
    const id = `${field}/${timestamp}`;
    const isEntered = !exception.followsSeries || timestamp !== PREFILLED_AT;
    return isEntered && !replacedIds.includes(id) ? { id, field, value } : [];
  });
}

/** Whether the exception's `start` and `end` apply as stored. They can then be instants, or be days apart. */
export function hasStoredTiming(seriesDate: SeriesDate): boolean {
  if (!seriesDate.exception || usesOwnTiming(seriesDate.exception)) return false;
  const overriddenFields = listOverrides(seriesDate).map(({ field }): string => field);
  return Object.keys(OWN_TIMING_FIELDS).every((field) => overriddenFields.includes(field));
}

export function getDateValues(seriesDate: SeriesDate): DateValues {
  const { date, span, exception } = seriesDate;
  const seriesValues = getSeriesValues(span, date);
  if (!exception) return seriesValues;
  const overrides: FieldValues = {};
  for (const { field, value } of listOverrides(seriesDate)) overrides[field] = value;
  return fixEndTime(
    { ...seriesValues, ...overrides },
    'startTime' in overrides ? getEventValues(exception) : seriesValues,
  );
}

/** Whether the series includes the date, whether or not it was deleted by itself. */
export function isInSeries({ span, exception }: SeriesDate): boolean {
  if (span.ending) return false;
  // An exception off the pattern stays unless its weekday was removed: a single event may be made to repeat on others.
  return span.repeats || (!!exception && !findPatternSource(span.segments)?.overrides);
}

export function isVisible(recordSet: RecordSet, seriesDate: SeriesDate): boolean {
  const { series, date, exception } = seriesDate;
  const isDeleted = exception
    ? !!exception.deleterId
    : !!recordSet.stored('event', formatRecurrenceId({ seriesId: series.id, date }));
  return !isDeleted && isInSeries(seriesDate);
}

/** The date that an event replaces. A single event that was made to repeat keeps its id, and replaces the first date. */
function findRecurrence(recordSet: RecordSet, { id, seriesId, start }: Event): Recurrence | undefined {
  const named = parseRecurrenceId(id);
  if (named && (named.seriesId === seriesId || recordSet.get('eventSeries', named.seriesId))) return named;
  const first = recordSet.get('eventSeries', seriesId);
  return first && { seriesId: first.id, date: first.id === id ? first.startDate : start.slice(0, 10) };
}

/** The date of a series that has the occurrence id `id`, visible or not. */
export function findSeriesDate(recordSet: RecordSet, athleteId: string, id: string): SeriesDate | undefined {
  const exception = recordSet.get('event', id);
  const recurrence = exception ? findRecurrence(recordSet, exception) : parseRecurrenceId(id);
  const series = recurrence && findSeries(recordSet, athleteId, recurrence.seriesId);
  const span = series && findSpan(series, recurrence.date);
  return span && { series, date: recurrence.date, span, exception };
}
