import { createHash } from 'node:crypto';
import { type ClubEvent, clubEvent } from '@cleatbook/domain/calendars/calls';
import { type KeyedEvent, startAndTitle } from '@cleatbook/domain/calendars/matching';
import { meaningOf } from '@cleatbook/domain/calendars/wording';
import type { Day } from '@cleatbook/domain/days';
import { memoize, compareText, groupBy } from '@cleatbook/domain/lists';
import { LONG_TEXT_LIMIT, TITLE_LIMIT } from '@cleatbook/domain/records/fields';
import { repairEventTimes } from '@cleatbook/domain/schedule/event-time';
import { LOCATION_LIMIT } from '@cleatbook/domain/schedule/records';
import { millisecondsInDay as DAY } from 'date-fns/constants';
import ICAL from 'ical.js';
import { HttpError } from '../http/errors';
import { toLocalTime } from '../lib/time-zones';
import { createCalendarError, OCCURRENCE_LIMIT } from './errors';
import { type Entry, type Instance, instancesOf, readEntry } from './recurrence';
import { instantOf, isoOf, UTC, zonesOf } from './times';

/** Both days are included, as a phone in that zone counts them. */
export interface Range {
  from: Day;
  to: Day;
  timeZone: string;
}

export interface Reading {
  name: string | undefined;
  events: KeyedEvent[];
  /** For each entry that was left out, how its events' source keys begin. */
  unreadable: string[];
}

export function digest(text: string): string {
  return createHash('sha256').update(text).digest('base64url').slice(0, 16);
}

function parse(text: string): ICAL.Component[] {
  const lines = text.split(/[\r\n]+/).filter((line) => line.trim());
  const tidy = lines
    .map((line) => (/^(BEGIN|END|DT|DURATION|RRULE|RDATE|EXDATE|RECURRENCE)/i.test(line) ? line.trimEnd() : line))
    .join('\n')
    .trim();
  if (!/^BEGIN:VCALENDAR/i.test(tidy)) {
    if (!/<(!doctype html|html|head|body|form)\b/i.test(tidy)) throw createCalendarError('notCalendar');
    throw createCalendarError(/type=["']?password/i.test(tidy) ? 'needsLogin' : 'webPage');
  }
  try {
    const parsed = ICAL.parse(tidy) as unknown[];
    return (typeof parsed[0] === 'string' ? [parsed] : (parsed as unknown[][])).map((jCal) => new ICAL.Component(jCal));
  } catch {
    throw createCalendarError('damagedCalendar');
  }
}

function repeatsTooOften(component: ICAL.Component): boolean {
  return (
    component.getAllProperties('rrule').some((rule) => /SECONDLY|MINUTELY|HOURLY/.test(rule.toICALString())) ||
    component.getAllSubcomponents().some(repeatsTooOften)
  );
}

function textOf(component: ICAL.Component | undefined, name: string, limit: number): string | undefined {
  const text = String(component?.getFirstPropertyValue(name) ?? '').replaceAll('\0', '');
  return text.trim().slice(0, limit).normalize() || undefined;
}

const words = clubEvent.omit({ start: true, end: true, allDay: true });

function wordsOf({ component }: Entry, team: string | undefined): Omit<ClubEvent, 'start' | 'end' | 'allDay'> {
  const title = textOf(component, 'summary', TITLE_LIMIT)?.replace(/\s+/g, ' ') ?? 'Event';
  const location = textOf(component, 'location', LOCATION_LIMIT);
  const meaning = meaningOf({ title, location, team, description: textOf(component, 'description', LONG_TEXT_LIMIT) });
  return words.parse({
    ...meaning,
    title,
    location,
    type: meaning.type ?? null,
    opponent: meaning.opponent?.slice(0, TITLE_LIMIT),
    cancelled: meaning.cancelled || textOf(component, 'status', 6)?.toUpperCase() === 'CANCEL',
  });
}

/** Also says when it starts on the wall in `timeZone`. */
function place({ entry, shift }: Instance, timeZone: string): [number, Pick<ClubEvent, 'start' | 'end' | 'allDay'>] {
  const start = { ...entry.start, wall: entry.start.wall + shift };
  const end = { ...entry.end, wall: entry.end.wall + shift };
  // Team apps write a day-long event as midnight to midnight.
  const fillsDays = start.zone !== UTC && start.wall % DAY === 0 && end.wall % DAY === 0 && end.wall > start.wall;
  const allDay = start.isDate || fillsDays;
  const [from, to] = allDay ? [start.wall, end.wall - 1] : [instantOf(start), instantOf(end)];
  const isInstant = !allDay && start.zone;
  const write = (time: number): string => (isInstant ? isoOf(time) : isoOf(time).slice(0, allDay ? 10 : 16));
  const times = repairEventTimes({ start: write(from), end: write(Math.max(from, to)) });
  return [isInstant ? toLocalTime(timeZone, from) : from, { ...times, allDay }];
}

/**
 * The occurrences that start in a range, in order. Call it in a thread that can be cut off: ical.js searches forever for
 * a date that never comes, such as February 30.
 */
export function readCalendar(text: string, { from, to, timeZone }: Range): Reading {
  const calendars = parse(text);
  if (calendars.some(repeatsTooOften)) throw createCalendarError('repeatsTooOften');
  const all = (kind: string): ICAL.Component[] => calendars.flatMap((calendar) => calendar.getAllSubcomponents(kind));
  const name = textOf(calendars[0], 'x-wr-calname', TITLE_LIMIT)?.replace(/\\(?=[,;])/g, '');
  const zones = zonesOf(all('vtimezone'));
  const describe = memoize((entry: Entry) => wordsOf(entry, name));
  const [first, last] = [Date.parse(from), Date.parse(to) + DAY - 1];

  const found = new Map<string, { wall: number; event: KeyedEvent }>();
  const unreadable: string[] = [];
  for (const [uid, components] of groupBy(all('vevent'), (event) => textOf(event, 'uid', LONG_TEXT_LIMIT) ?? event)) {
    const key = typeof uid === 'string' ? digest(uid) : undefined;
    try {
      const entries = components.map((component) => readEntry(component, zones));
      for (const instance of instancesOf(entries, zones, [first - 2 * DAY, last + 2 * DAY])) {
        const [wall, times] = place(instance, timeZone);
        if (wall < first || wall > last) continue;
        const event = { ...describe(instance.entry), ...times, sourceKey: key && `${key}.${instance.slot}` };
        const identity = `${startAndTitle(event)} ${event.location}`;
        if (!event.cancelled || !found.has(identity)) found.set(identity, { wall, event });
        if (found.size > OCCURRENCE_LIMIT) throw createCalendarError('tooManyEvents');
      }
    } catch (error) {
      if (error instanceof HttpError) throw error;
      unreadable.push(`${key}`);
    }
  }
  const inOrder = [...found.values()].sort((a, b) => a.wall - b.wall || compareText(a.event.title, b.event.title));
  return { name, events: inOrder.map(({ event }) => event), unreadable };
}
