import { createHash } from 'node:crypto';
import { type ClubEvent, clubEvent } from '@cleatbook/domain/calendars/calls';
import { createTitleContext, readTitle, type TitleContext } from '@cleatbook/domain/calendars/titles/title-reader';
import type { Day } from '@cleatbook/domain/days';
import { compareText, groupBy, memoize } from '@cleatbook/domain/lists';
import { LONG_TEXT_LIMIT, TITLE_LIMIT } from '@cleatbook/domain/records/fields';
import { repairEventTimes } from '@cleatbook/domain/schedule/event-time';
import { LOCATION_LIMIT } from '@cleatbook/domain/schedule/records';
import { millisecondsInDay as DAY } from 'date-fns/constants';
import type ICAL from 'ical.js';
import { toLocalTime } from '../lib/time-zones';
import { getDescription, parseArrivalMinutes } from './description';
import { createCalendarError, OCCURRENCE_LIMIT } from './errors';
import { getText, parseCalendar, type ParsedEvent } from './parser';
import { type Entry, type Instance, listInstances, readEntry } from './recurrence';
import { formatIso, getInstant, UTC, type ZoneResolver } from './times';
import { createZoneResolver } from './zones';

export interface ReadOptions {
  /** `from` and `to` are included, as a phone in `timeZone` counts days. */
  from: Day;
  to: Day;
  timeZone: string;
  /** A parent's correction of our team's name. */
  teamName?: string | null;
}

/** `sourceKey` is the digest of the event's UID, a dot and its recurrence id. */
export type KeyedEvent = ClubEvent & { sourceKey?: string | null; revisedAt?: string | null };

export interface Reading {
  name: string | undefined;
  events: KeyedEvent[];
  /** The UID digest of each entry that was left out, or an empty string for one without a UID. */
  unreadable: string[];
  titleContext: TitleContext;
}

interface TimedInstance extends Instance {
  /** Its start in the family's zone. */
  localStart: number;
  times: Pick<ClubEvent, 'start' | 'end' | 'allDay' | 'venueStart' | 'venueZone'>;
}

const textFields = clubEvent.pick({ title: true, location: true, description: true });
const titleFields = clubEvent.pick({ type: true, opponent: true, homeAway: true, cancelled: true });

export function createDigest(text: string): string {
  return createHash('sha256').update(text).digest('base64url').slice(0, 16);
}

function repeatsTooOften(component: ICAL.Component): boolean {
  return (
    component.getAllProperties('rrule').some((rule) => /SECONDLY|MINUTELY|HOURLY/.test(JSON.stringify(rule))) ||
    component.getAllSubcomponents().some(repeatsTooOften)
  );
}

/** Throws on a replacement character, which is what decoding as UTF-8 leaves of a letter in another encoding. */
function getName(component: ICAL.Component, property: string, maxLength: number): string | undefined {
  const text = getText(component, property, maxLength);
  if (text?.includes('\uFFFD')) throw createCalendarError('wrongEncoding');
  return text;
}

const getEventText = memoize(({ component }: Entry) =>
  textFields.parse({
    title: getName(component, 'summary', TITLE_LIMIT) ?? 'Event',
    location: getName(component, 'location', LOCATION_LIMIT),
    description: getDescription(component),
  }),
);

function getTitleFields(entry: Entry, context: TitleContext): Pick<ClubEvent, keyof typeof titleFields.shape> {
  const fields = readTitle(getEventText(entry), context);
  const hasCancelledStatus = /^cancel\w*$/i.test(getText(entry.component, 'status', TITLE_LIMIT) ?? '');
  return titleFields.parse({ ...fields, type: fields.type ?? null, cancelled: fields.cancelled || hasCancelledStatus });
}

function getRevisionTime({ component }: Entry): string | undefined {
  const property = component.getFirstProperty('last-modified') ?? component.getFirstProperty('dtstamp');
  const [, , , value] = (property?.toJSON() ?? []) as unknown[];
  return /^\d{4}-\d\d-\d\dT\d\d:\d\d:\d\d/.exec(String(value))?.[0];
}

function addTimes(instance: Instance, timeZone: string): TimedInstance {
  const { entry, offsetMs } = instance;
  const start = { ...entry.start, localTime: entry.start.localTime + offsetMs };
  const end = { ...entry.end, localTime: entry.end.localTime + offsetMs };
  // Team apps write a day-long event as midnight to midnight.
  const fillsDays = start.localTime % DAY === 0 && end.localTime % DAY === 0 && end.localTime > start.localTime;
  const allDay = start.isDate || (fillsDays && start.zone !== UTC);
  const [from, to] = allDay ? [start.localTime, end.localTime - 1] : [getInstant(start), getInstant(end)];
  const zone = allDay ? undefined : start.zone;
  const formatTime = (time: number): string => (zone ? formatIso(time) : formatIso(time).slice(0, allDay ? 10 : 16));
  const times = repairEventTimes({ start: formatTime(from), end: formatTime(Math.max(from, to)) });
  const venue = zone?.name ? { venueStart: formatIso(start.localTime).slice(0, 16), venueZone: zone.name } : {};
  return { ...instance, localStart: zone ? toLocalTime(timeZone, from) : from, times: { ...times, allDay, ...venue } };
}

/** The instances in range of the events that share one UID, or undefined if their dates cannot be read. */
function expandEvents(
  events: readonly ParsedEvent[],
  resolveZone: ZoneResolver,
  { from, to, timeZone }: ReadOptions,
): TimedInstance[] | undefined {
  if (events.some(({ component }) => repeatsTooOften(component))) return undefined;
  const [minTime, maxTime] = [Date.parse(from), Date.parse(to) + DAY - 1];
  const instances: TimedInstance[] = [];
  try {
    const entries = events.map((event) => readEntry(event, resolveZone));
    for (const instance of listInstances(entries, resolveZone, [minTime - 2 * DAY, maxTime + 2 * DAY])) {
      const timed = addTimes(instance, timeZone);
      if (timed.localStart >= minTime && timed.localStart <= maxTime) instances.push(timed);
      if (instances.length > OCCURRENCE_LIMIT) break;
    }
    return instances;
  } catch {
    return undefined;
  }
}

/** Of events with the same start, title and location, keeps one, and prefers one that is not cancelled. */
function removeDuplicates(events: readonly KeyedEvent[]): KeyedEvent[] {
  const unique = new Map<string, KeyedEvent>();
  for (const event of events) {
    const key = `${event.start} ${event.title} ${event.location}`;
    if (!event.cancelled || !unique.has(key)) unique.set(key, event);
  }
  return [...unique.values()];
}

/** The occurrences that start in the range, in order. Call it in a thread that can be cut off. */
export function readCalendar(text: string, options: ReadOptions): Reading {
  const calendar = parseCalendar(text);
  const name = getName(calendar.properties, 'x-wr-calname', TITLE_LIMIT)?.replace(/\\(?=[,;])/g, '');
  const resolveZone = createZoneResolver(calendar.timeZones.filter((zone) => !repeatsTooOften(zone)));

  const instances: (TimedInstance & Pick<KeyedEvent, 'sourceKey'>)[] = [];
  const unreadable: string[] = [];
  const eventsByUid = groupBy(calendar.events, (event) => getText(event.component, 'uid', LONG_TEXT_LIMIT) ?? event);
  for (const [uid, events] of eventsByUid) {
    const uidDigest = typeof uid === 'string' ? createDigest(uid) : undefined;
    const expanded = expandEvents(events, resolveZone, options);
    const readable = expanded?.filter(({ entry }) => !entry.isDamaged) ?? [];
    if (readable.length !== expanded?.length) unreadable.push(uidDigest ?? '');
    for (const instance of readable)
      instances.push({ ...instance, sourceKey: uidDigest && `${uidDigest}.${instance.recurrenceId}` });
    if (instances.length > OCCURRENCE_LIMIT) throw createCalendarError('tooManyEvents');
  }
  if (instances.length === 0 && calendar.events.some(({ component }) => repeatsTooOften(component)))
    throw createCalendarError('repeatsTooOften');

  const texts = [...new Set(instances.map(({ entry }) => getEventText(entry)))];
  const titleContext = createTitleContext(texts, { calendarName: name, teamName: options.teamName });
  const getFields = memoize((entry: Entry) => ({
    ...getEventText(entry),
    ...getTitleFields(entry, titleContext),
    revisedAt: getRevisionTime(entry),
  }));
  const events = instances
    .sort((a, b) => a.localStart - b.localStart || compareText(getFields(a.entry).title, getFields(b.entry).title))
    .map(({ entry, times, localStart, sourceKey }): KeyedEvent => {
      const fields = getFields(entry);
      const venueStart = times.venueStart ? Date.parse(`${times.venueStart}Z`) : localStart;
      const arrivalText = times.allDay ? '' : `${fields.title}\n${fields.description ?? ''}`;
      return { ...fields, ...times, sourceKey, arrivalMinutes: parseArrivalMinutes(arrivalText, venueStart) };
    });
  return { name, events: removeDuplicates(events), unreadable, titleContext };
}
