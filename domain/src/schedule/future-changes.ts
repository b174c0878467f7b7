import { type Day, shiftDay } from '../days';
import type { RecordSet } from '../records/record-set';
import type { Fields } from '../records/registry';
import { isSame } from '../sync/equality';
import { listSeenNotes } from './covered-notes';
import type { DateValues } from './date-values';
import type { EventValues, OpenedDate } from './event-form';
import { formatRecurrenceId, getWeekday } from './recurrence';
import { findSpan, listEndedSpans, type Series } from './series';
import { listOverrides } from './series-dates';
import { findFirstDate, isRestart, type WeekdayChange } from './weekday-changes';
import { listActualWeekdays, listWeeklyRules, type WeeklyRule } from './weekly-rules';

/** What makes one segment differ from a whole copy of the edited date's series. */
export type SegmentChange = Partial<Fields<'eventSeries'>> & { overrides: string[]; firstDates: Day[] };

/** An "all future" edit. */
export interface FutureEdit {
  openedDate: OpenedDate;
  initial: EventValues;
  values: EventValues;
  /** The changed fields, without `date`. */
  fieldChanges: Partial<DateValues>;
  weekdayChanges: readonly WeekdayChange[];
  today: Day;
}

/** The fields that make a segment cover every date of `rules`. */
function getCoverage(
  rules: readonly WeeklyRule[],
): Pick<SegmentChange, 'firstDates' | 'includedDates' | 'excludedDates'> {
  const includedDates = rules.flatMap((rule) => rule.includedDates ?? []);
  const excludedDates = rules.flatMap((rule) => rule.excludedDates ?? []);
  return {
    firstDates: rules.map(({ firstDate }) => firstDate),
    includedDates: includedDates.length > 0 ? includedDates : undefined,
    excludedDates: excludedDates.length > 0 ? excludedDates : undefined,
  };
}

/** Makes a segment cover the opened date, and replace what was changed of `fields` for that date alone. */
function createAnchor(openedDate: OpenedDate, fields: readonly string[]): Partial<SegmentChange> {
  const replacedIds = listOverrides(openedDate).flatMap(({ id, field }) => (fields.includes(field) ? id : []));
  return { anchorDate: openedDate.date, replacedOverrides: replacedIds.length > 0 ? replacedIds : undefined };
}

function planFieldChanges({ openedDate, fieldChanges }: FutureEdit): SegmentChange[] {
  const overrides = Object.keys(fieldChanges);
  if (overrides.length === 0) return [];
  const notesSeen = 'notes' in fieldChanges ? listSeenNotes(openedDate.span, openedDate.seenNotes) : undefined;
  return [{ overrides, notesSeen, ...getCoverage(openedDate.rules), ...createAnchor(openedDate, overrides) }];
}

function planWeekdayChange({ openedDate, initial, values }: FutureEdit, { kind, rule }: WeekdayChange): SegmentChange {
  const change = { ...getCoverage([rule]), dayShift: rule.dayShift };
  if (kind === 'add') return { ...change, overrides: ['weekdays', 'dayShift'] };
  const isOwnWeekday = rule.weekday === openedDate.span.weekday;
  const replacedFields = values.date === initial.date ? [] : ['date'];
  const anchor = isOwnWeekday ? createAnchor(openedDate, replacedFields) : undefined;
  return { ...change, ...anchor, overrides: [kind === 'move' ? 'dayShift' : 'weekdays'] };
}

function hasOwnDay(recordSet: RecordSet, series: Series, date: Day): boolean {
  const span = findSpan(series, date);
  const exception = recordSet.get('event', formatRecurrenceId({ seriesId: series.id, date }));
  return !!span && listOverrides({ series, date, span, exception }).some(({ field }) => field === 'date');
}

/** A new weekday can put this week's date in the past. That date is skipped, unless the user entered its day. */
function planPastSkips(
  recordSet: RecordSet,
  { openedDate, values, weekdayChanges, today }: FutureEdit,
): SegmentChange[] {
  return weekdayChanges.flatMap(({ kind, rule: { weekday, firstDate, dayShift } }) => {
    const previousDay = shiftDay(firstDate, openedDate.rules[weekday]?.dayShift ?? 0);
    const day = shiftDay(firstDate, dayShift);
    const landsInPast = kind === 'move' && day < today && previousDay >= today;
    if (!landsInPast || day === values.date || hasOwnDay(recordSet, openedDate.series, firstDate)) return [];
    return { overrides: ['startDate'], firstDates: [firstDate], stopDates: [shiftDay(firstDate, 7)] };
  });
}

/** The rules from `from` on, as they are once `weekdayChanges` are saved. */
function listChangedRules(recordSet: RecordSet, { openedDate, weekdayChanges }: FutureEdit, from: Day): WeeklyRule[] {
  return listWeeklyRules(recordSet, openedDate.series, from).map((rule) => {
    const changedRule = weekdayChanges.find((change) => change.rule.weekday === rule.weekday)?.rule;
    return changedRule ? { ...changedRule, firstDate: findFirstDate(changedRule, from) } : rule;
  });
}

/** Whether the edit's segments put a date on the day that the user entered. If not, the opened date moves there alone. */
export function schedulesEnteredDay(recordSet: RecordSet, edit: FutureEdit): boolean {
  const { openedDate, initial, values, weekdayChanges } = edit;
  if (!isRestart(openedDate, initial, values)) {
    const ownChange = weekdayChanges.find(({ rule }) => rule.weekday === openedDate.span.weekday);
    return ownChange?.kind === 'move' && shiftDay(openedDate.date, ownChange.rule.dayShift) === values.date;
  }
  const rules = listChangedRules(recordSet, edit, values.date > initial.date ? values.date : initial.date);
  return listActualWeekdays(rules).includes(getWeekday(values.date));
}

/** A later start skips the dates in between, and an earlier one adds them. */
function planRestart(recordSet: RecordSet, edit: FutureEdit): SegmentChange[] {
  const { openedDate, initial, values } = edit;
  if (!isRestart(openedDate, initial, values)) return [];
  if (values.date > initial.date) {
    const skipped = getCoverage(openedDate.rules);
    const resumed = getCoverage(listChangedRules(recordSet, edit, values.date));
    const firstDates = openedDate.rules.map(({ weekday, firstDate }) => {
      const changedDate = edit.weekdayChanges.find(({ rule }) => rule.weekday === weekday)?.rule.firstDate ?? firstDate;
      return changedDate < firstDate ? changedDate : firstDate;
    });
    const excludedDates = [...(skipped.excludedDates ?? []), ...(resumed.includedDates ?? [])];
    if (!schedulesEnteredDay(recordSet, edit)) excludedDates.push(openedDate.date);
    const coverage = { ...skipped, firstDates, stopDates: resumed.firstDates, excludedDates };
    return [{ overrides: ['startDate'], startDate: values.date, ...coverage }];
  }
  return openedDate.rules
    .map((rule) => edit.weekdayChanges.find((change) => change.rule.weekday === rule.weekday)?.rule ?? rule)
    .filter(({ repeats }) => repeats)
    .map((rule) => ({
      overrides: ['weekdays', 'dayShift', 'endDate', ...Object.keys(edit.fieldChanges)],
      startDate: values.date,
      endDate: null,
      dayShift: rule.dayShift,
      firstDates: [findFirstDate(rule, values.date)],
      stopDates: [rule.firstDate],
    }));
}

/** A new end date covers only the dates that it adds or removes, so it brings back none that another phone deleted. */
function planEndDate(recordSet: RecordSet, edit: FutureEdit): SegmentChange[] {
  const previousEndDate = edit.initial.endDate;
  const { endDate } = edit.values;
  if (isSame(endDate, previousEndDate)) return [];
  const changes: SegmentChange[] = [];
  if (previousEndDate && (!endDate || endDate > previousEndDate)) {
    const firstDates = listEndedSpans(edit.openedDate.series).flatMap(([span]) => span?.firstDate ?? []);
    changes.push({ overrides: ['endDate'], startDate: shiftDay(previousEndDate, 1), endDate: null, firstDates });
  }
  if (endDate) {
    const startDate = shiftDay(endDate, 1);
    const coverage = getCoverage(listChangedRules(recordSet, edit, startDate));
    changes.push({ overrides: ['endDate'], startDate, endDate, ...coverage });
  }
  return changes;
}

/** The segments of an "all future" edit, lowest first. Each overrides only what the user changed. */
export function planFutureChanges(recordSet: RecordSet, edit: FutureEdit): SegmentChange[] {
  return [
    ...planFieldChanges(edit),
    ...edit.weekdayChanges.map((change) => planWeekdayChange(edit, change)),
    ...planPastSkips(recordSet, edit),
    ...planRestart(recordSet, edit),
    ...planEndDate(recordSet, edit),
  ];
}

/** The segment that deletes every date of `series` that takes place on or after `from`. */
export function planEnding(recordSet: RecordSet, series: Series, from: Day): SegmentChange {
  const coverage = getCoverage(listWeeklyRules(recordSet, series, from));
  return { overrides: ['endDate'], isEnding: true, startDate: from, notes: null, ...coverage };
}
