import { groupBy } from '@cleatbook/domain/lists';
import { millisecondsInDay as DAY } from 'date-fns/constants';
import type ICAL from 'ical.js';
import type { ParsedEvent } from './parser';
import { expandRule } from './rules';
import { type CalendarTime, getInstant, getIntendedDay, getTimes, parseTime, type ZoneResolver } from './times';

/** One VEVENT, with its times parsed. */
export interface Entry {
  component: ICAL.Component;
  start: CalendarTime;
  end: CalendarTime;
  /** The date of its series that it replaces. */
  replaces?: CalendarTime;
  /** Its own times cannot be read, so it only takes `replaces` out of the series. */
  isDamaged?: boolean;
}

export interface Instance {
  entry: Entry;
  /** Its distance from the entry's own start, in local time. */
  offsetMs: number;
  /** Tells the dates of one series apart, and stays the same when one of them is moved. It is 0 outside a series. */
  recurrenceId: number;
}

function parseEntry(component: ICAL.Component, resolveZone: ZoneResolver): Entry {
  const [replaces] = getTimes(component, 'recurrence-id', resolveZone);
  const [start = replaces] = getTimes(component, 'dtstart', resolveZone);
  if (!start) throw new RangeError('VEVENT has no DTSTART.');
  const seconds = (component.getFirstPropertyValue('duration') as ICAL.Duration | null)?.toSeconds() ?? 0;
  const [end = { ...start, localTime: start.localTime + seconds * 1000 }] = getTimes(component, 'dtend', resolveZone);
  return { component, start, end: { ...end, zone: start.zone && (end.zone ?? start.zone) }, replaces };
}

/** Throws for a damaged event, unless it replaces one date of a series, which is then all that it costs. */
export function readEntry({ component, isDamaged }: ParsedEvent, resolveZone: ZoneResolver): Entry {
  try {
    if (isDamaged) throw new RangeError('VEVENT has a time property that cannot be parsed.');
    return parseEntry(component, resolveZone);
  } catch (error) {
    const [replaces] = getTimes(component, 'recurrence-id', resolveZone);
    if (!replaces) throw error;
    return { component, start: replaces, end: replaces, replaces, isDamaged: true };
  }
}

/** `time` in the terms of the series that begins at `start`, so that the two compare. */
function getRecurrenceId(start: CalendarTime, time: CalendarTime): number {
  if (start.isDate) return getIntendedDay(time);
  const localTime = time.isDate ? time.localTime + (start.localTime % DAY) : time.localTime;
  return getInstant({ ...time, localTime, zone: start.zone && (time.zone ?? start.zone) });
}

/** The rule runs in local time, so 17:00 stays 17:00 when the clocks change. */
function* listRuleDates(rule: ICAL.Recur, start: CalendarTime, maxTime: number): Generator<CalendarTime> {
  const until = rule.until ? getRecurrenceId(start, parseTime(rule.until.toString())) : Infinity;
  for (const localTime of expandRule(rule, start.localTime, maxTime)) {
    const time = { ...start, localTime };
    if (localTime > until - DAY && getRecurrenceId(start, time) > until) return;
    yield time;
  }
}

/** Entries that describe the same event or date are its revisions. */
function selectLatestRevisions(entries: readonly Entry[]): Entry[] {
  const getSequence = ({ component }: Entry): number => Number(component.getFirstPropertyValue('sequence')) || 0;
  return [...groupBy(entries, ({ replaces }) => replaces && getInstant(replaces)).values()].flatMap((revisions) => {
    const latest = revisions.reduce((highest, entry) => Math.max(highest, getSequence(entry)), -Infinity);
    return revisions.filter((entry) => getSequence(entry) === latest);
  });
}

function* listDates({ component, start }: Entry, resolveZone: ZoneResolver, maxTime: number): Generator<CalendarTime> {
  yield start;
  for (const added of getTimes(component, 'rdate', resolveZone)) {
    const zoneDifference = getRecurrenceId(start, added) - getInstant({ ...start, localTime: added.localTime });
    yield { ...start, localTime: added.localTime + zoneDifference };
  }
  for (const rule of component.getAllProperties('rrule'))
    yield* listRuleDates(rule.getFirstValue() as ICAL.Recur, start, maxTime);
}

/** The instances of the entries that share one UID: all that start between two local times, and perhaps others. */
export function* listInstances(
  revisions: readonly Entry[],
  resolveZone: ZoneResolver,
  [minTime, maxTime]: readonly [number, number],
): Generator<Instance> {
  const entries = selectLatestRevisions(revisions);
  const originals = entries.filter(({ replaces }) => !replaces);
  const overrides = entries
    .flatMap((entry) =>
      entry.replaces ? { entry, recurrenceId: getRecurrenceId((originals[0] ?? entry).start, entry.replaces) } : [],
    )
    .sort((a, b) => b.recurrenceId - a.recurrenceId);
  for (const override of overrides) yield { ...override, offsetMs: 0 };
  const rangeOverrides = overrides.filter(({ entry }) =>
    entry.component.getFirstProperty('recurrence-id')?.getParameter('range'),
  );

  for (const entry of originals) {
    const { component, start } = entry;
    const isSeries = component.hasProperty('rrule') || component.hasProperty('rdate');
    const excludedIds = getTimes(component, 'exdate', resolveZone).map((time) => getRecurrenceId(start, time));
    const usedIds = new Set([...excludedIds, ...overrides.map(({ recurrenceId }) => recurrenceId)]);
    for (const time of listDates(entry, resolveZone, maxTime)) {
      if (time.localTime < minTime) continue;
      const recurrenceId = isSeries || usedIds.size > 0 ? getRecurrenceId(start, time) : 0;
      if (usedIds.has(recurrenceId)) continue;
      usedIds.add(recurrenceId);
      const override = rangeOverrides.find((candidate) => candidate.recurrenceId < recurrenceId);
      const offsetMs = override
        ? Math.round((recurrenceId - override.recurrenceId) / DAY) * DAY
        : time.localTime - start.localTime;
      yield { entry: override?.entry ?? entry, offsetMs, recurrenceId };
    }
  }
}
