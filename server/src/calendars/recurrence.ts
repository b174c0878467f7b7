import { groupBy } from '@cleatbook/domain/lists';
import { millisecondsInDay as DAY } from 'date-fns/constants';
import type ICAL from 'ical.js';
import { dayMeant, floatingTime, instantOf, readTime, timesOf, type Written, type Zones } from './times';

/** One VEVENT, with its times read. */
export interface Entry {
  component: ICAL.Component;
  start: Written;
  end: Written;
  /** The date of its series that it takes the place of. */
  replaces?: Written;
}

export interface Instance {
  entry: Entry;
  /** How far it is from the entry's own start, on the wall clock. */
  shift: number;
  /** Tells the dates of one series apart, and stays the same when one of them is moved. */
  slot: number;
}

export function readEntry(component: ICAL.Component, zones: Zones): Entry {
  const [replaces] = timesOf(component, 'recurrence-id', zones);
  const [start = replaces] = timesOf(component, 'dtstart', zones);
  if (!start) throw new RangeError('An event has no start.');
  const seconds = (component.getFirstPropertyValue('duration') as ICAL.Duration | null)?.toSeconds() ?? 0;
  const [end = { ...start, wall: start.wall + seconds * 1000 }] = timesOf(component, 'dtend', zones);
  return { component, start, end: { ...end, zone: start.zone && (end.zone ?? start.zone) }, replaces };
}

/** A time, in the terms of the series that begins at `start`, so that the two compare. */
function slotIn(start: Written, time: Written): number {
  if (start.isDate) return dayMeant(time);
  const wall = time.isDate ? time.wall + (start.wall % DAY) : time.wall;
  return instantOf({ ...time, wall, zone: start.zone && (time.zone ?? start.zone) });
}

/** The rule runs on the wall clock, so 17:00 stays 17:00 when the clocks change. */
function* ruleDates(rule: ICAL.Recur, start: Written, lastWall: number): Generator<Written> {
  const until = rule.until ? slotIn(start, readTime(rule.until.toString())) : Infinity;
  const endless = rule.clone();
  endless.until = null;
  const iterator = endless.iterator(floatingTime(start.wall));
  for (let next = iterator.next(); next; next = iterator.next()) {
    const time = { ...start, wall: Date.UTC(next.year, next.month - 1, next.day, next.hour, next.minute, next.second) };
    if (time.wall > lastWall || (time.wall > until - DAY && slotIn(start, time) > until)) return;
    yield time;
  }
}

/** Entries that say the same of one event or date are its revisions. */
function latestRevisions(entries: readonly Entry[]): Entry[] {
  const sequence = ({ component }: Entry): number => Number(component.getFirstPropertyValue('sequence')) || 0;
  return [...groupBy(entries, ({ replaces }) => replaces && instantOf(replaces)).values()].flatMap((revisions) => {
    const latest = revisions.reduce((highest, entry) => Math.max(highest, sequence(entry)), -Infinity);
    return revisions.filter((entry) => sequence(entry) === latest);
  });
}

function* datesOf({ component, start }: Entry, zones: Zones, lastWall: number): Generator<Written> {
  yield start;
  for (const added of timesOf(component, 'rdate', zones)) {
    const sameWall = { ...start, wall: added.wall };
    yield { ...start, wall: added.wall + slotIn(start, added) - instantOf(sameWall) };
  }
  for (const rule of component.getAllProperties('rrule'))
    yield* ruleDates(rule.getFirstValue() as ICAL.Recur, start, lastWall);
}

/** The instances of the entries that share one UID: all that start between two wall-clock times, and perhaps others. */
export function* instancesOf(
  sharingUid: readonly Entry[],
  zones: Zones,
  [firstWall, lastWall]: readonly [number, number],
): Generator<Instance> {
  const entries = latestRevisions(sharingUid);
  const originals = entries.filter(({ replaces }) => !replaces);
  const moved = entries
    .flatMap((entry) => (entry.replaces ? { entry, slot: slotIn((originals[0] ?? entry).start, entry.replaces) } : []))
    .sort((a, b) => b.slot - a.slot);
  for (const instance of moved) yield { ...instance, shift: 0 };
  const onward = moved.filter(({ entry }) => entry.component.getFirstProperty('recurrence-id')?.getParameter('range'));

  for (const entry of originals) {
    const { component, start } = entry;
    const repeats = component.hasProperty('rrule') || component.hasProperty('rdate');
    const excluded = timesOf(component, 'exdate', zones).map((time) => slotIn(start, time));
    const taken = new Set([...excluded, ...moved.map(({ slot }) => slot)]);
    for (const time of datesOf(entry, zones, lastWall)) {
      if (time.wall < firstWall) continue;
      const slot = repeats || taken.size > 0 ? slotIn(start, time) : 0;
      if (taken.has(slot)) continue;
      taken.add(slot);
      const change = onward.find((from) => from.slot < slot);
      yield change
        ? { entry: change.entry, shift: Math.round((slot - change.slot) / DAY) * DAY, slot }
        : { entry, shift: time.wall - start.wall, slot };
    }
  }
}
