import { type Day, shiftDay } from '../days';
import type { RecordSet } from '../records/record-set';
import type { Fields } from '../records/registry';
import { type DateValues, getEventTimes, pickDetails } from './date-values';
import {
  type EventValues,
  getDateChanges,
  hasRepeatingDay,
  hasSamePattern,
  type OpenedDate,
  type OpenedEvent,
} from './event-form';
import { planEventWrite, type Write } from './event-writes';
import { planEnding, planFutureChanges, schedulesEnteredDay, type SegmentChange } from './future-changes';
import { formatRecurrenceId } from './recurrence';
import { getSeriesValues } from './series';
import { findSeriesDate, isInSeries, type SeriesDate } from './series-dates';
import { getTargetWeekdays, isRestart, listWeekdayChanges } from './weekday-changes';

export type Scope = 'thisOne' | 'allFuture';

export interface WriteContext {
  recordSet: RecordSet;
  memberId: string;
  today: Day;
  createId(): string;
}

function getSeriesFields(
  athleteId: string,
  values: DateValues & Pick<EventValues, 'weekdays' | 'endDate'>,
): Fields<'eventSeries'> {
  const { date: startDate, startTime, endTime, weekdays, endDate } = values;
  return { ...pickDetails(values), athleteId, startDate, startTime, endTime, weekdays, endDate };
}

/** A whole record: what the series says about `seriesDate` and never its exception, then `edited`, then `change`. */
export function planSegmentWrite(
  id: string,
  { series, span, date }: SeriesDate,
  change: SegmentChange,
  edited: Partial<EventValues> = {},
): Write {
  const [highest] = span.segments;
  const values = { weekdays: highest.weekdays, ...getSeriesValues(span, date), ...edited };
  const changes = { ...getSeriesFields(highest.athleteId, values), seriesId: series.id, ...change };
  return { recordType: 'eventSeries', id, changes, origin: { ...highest, ...pickDetails(values) } };
}

function planNewEvent({ id, athleteId }: Pick<OpenedEvent, 'id' | 'athleteId'>, input: EventValues): Write {
  const values = input.type === 'game' ? input : { ...input, opponent: null, homeAway: null };
  if (values.repeats) return { recordType: 'eventSeries', id, changes: getSeriesFields(athleteId, values) };
  return { recordType: 'event', id, changes: { ...pickDetails(values), ...getEventTimes(values), athleteId } };
}

function planAllFuture(
  context: WriteContext,
  opened: OpenedEvent,
  openedDate: OpenedDate,
  values: EventValues,
): Write[] {
  const { recordSet, today, createId } = context;
  const { initial } = opened;
  const { date: movedTo, ...fieldChanges } = getDateChanges(initial, values);
  const weekdayChanges = listWeekdayChanges(openedDate, initial, values);
  const weekdays = getTargetWeekdays(openedDate, initial, values);
  const { startTime, endTime, endDate } = values;
  // A record's end must be after its start, even if the segment overrides only one of them.
  const times = (fieldChanges.startTime ?? fieldChanges.endTime) ? { startTime, endTime } : undefined;
  const edited = { ...fieldChanges, ...times, date: initial.date, weekdays, endDate };
  const edit = { openedDate, initial, values, fieldChanges, weekdayChanges, today };
  const writes = planFutureChanges(recordSet, edit).map((change) =>
    planSegmentWrite(createId(), openedDate, change, edited),
  );
  if (movedTo && !schedulesEnteredDay(recordSet, edit))
    writes.push(planEventWrite(recordSet, opened, { date: movedTo }));
  return writes;
}

/** What the user can mean by saving one date of a series. */
export function listScopes({ initial, seriesDate: openedDate }: OpenedEvent, values: EventValues): Scope[] {
  if (!openedDate) return ['thisOne'];
  if (!hasSamePattern(values, initial)) return ['allFuture'];
  if (isRestart(openedDate, initial, values)) {
    const weekdays = getTargetWeekdays(openedDate, initial, values);
    return hasRepeatingDay({ ...values, weekdays }) ? ['thisOne', 'allFuture'] : ['thisOne'];
  }
  const changesOthers =
    Object.keys(getDateChanges(initial, values)).some((field) => field !== 'date') ||
    listWeekdayChanges(openedDate, initial, values).length > 0;
  return changesOthers ? ['thisOne', 'allFuture'] : ['thisOne'];
}

export function planSave(context: WriteContext, opened: OpenedEvent, values: EventValues, scope: Scope): Write[] {
  const { recordSet, createId } = context;
  const { id, initial, seriesDate } = opened;
  if (opened.isNew) return [planNewEvent(opened, values)];
  const dateChanges = getDateChanges(initial, values);
  if (!seriesDate && values.repeats) {
    // The event stays, in place of the first date, because a workout or a review may hold its id.
    return [
      { ...planNewEvent(opened, values), origin: opened.seen },
      planEventWrite(recordSet, opened, dateChanges, { seriesId: id }),
      { recordType: 'event', id: formatRecurrenceId({ seriesId: id, date: values.date }) },
    ];
  }
  if (seriesDate && scope === 'allFuture' && values.repeats) return planAllFuture(context, opened, seriesDate, values);

  const writes = [planEventWrite(recordSet, opened, dateChanges)];
  if (seriesDate && !values.repeats) {
    const ending = planEnding(recordSet, seriesDate.series, shiftDay(initial.date, 1));
    writes.push(planSegmentWrite(createId(), seriesDate, ending));
  }
  return writes;
}

/** Saves a date that was deleted while its form was open: under its own id if its series still includes it. */
export function planRevival({ recordSet, createId }: WriteContext, opened: OpenedEvent, values: EventValues): Write[] {
  const { id, athleteId, initial } = opened;
  const seriesDate = findSeriesDate(recordSet, athleteId, id);
  if (seriesDate && !isInSeries(seriesDate))
    return [planNewEvent({ id: createId(), athleteId }, { ...values, repeats: false })];
  return [planEventWrite(recordSet, opened, getDateChanges(initial, values), { deleterId: null })];
}

export function planDelete(
  { recordSet, memberId, createId }: WriteContext,
  opened: OpenedEvent,
  scope: Scope,
): Write[] {
  const { id, initial, seriesDate } = opened;
  const deletion: Write = { recordType: 'event', id };
  if (!seriesDate) return [deletion];
  if (scope === 'allFuture') {
    const ending = { ...planEnding(recordSet, seriesDate.series, initial.date), anchorDate: seriesDate.date };
    return [planSegmentWrite(createId(), seriesDate, ending)];
  }
  return [planEventWrite(recordSet, opened, {}, { deleterId: memberId }), deletion];
}
