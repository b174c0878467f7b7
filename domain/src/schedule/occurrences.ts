import type { ClubEvent } from '../calendars/calls';
import { type Day, shiftDay } from '../days';
import { memoize, compareText, groupBy } from '../lists';
import type { RecordSet } from '../records/record-set';
import type { ActiveRecord } from '../records/registry';
import type { EventType, HomeAway } from './records';
import { governing, hasEnded, repeats, type Segment, type Slot, slotId, slotNamed, slotOf } from './series';
import { onThisWall, type WallTime } from './wall-time';

/** The last date that a record can hold, for a range with no end. */
export const LAST_DAY: Day = '2199-12-31';

export type Source = { kind: 'single' } | ({ kind: 'series' } & Slot) | { kind: 'feed'; feedId: string };

/** One thing on an athlete's schedule: typed once, one date of a series, or from a club's calendar. */
export interface Occurrence {
  /** The same on every phone, through edits and refreshes. A workout's or a review's `eventId` holds it. */
  id: string;
  athleteId: string;
  /** Absent when a club's wording does not say. */
  type: EventType | undefined;
  title: string;
  /** The day it starts. */
  day: Day;
  start: WallTime;
  /** An imported event may end at its start. Of an all-day event's times only the dates count, both included. */
  end: WallTime;
  allDay: boolean;
  /** The club called it off. It stays on the schedule, with no reminder and no training load. */
  cancelled: boolean;
  location: string | undefined;
  opponent: string | undefined;
  homeAway: HomeAway | undefined;
  notes: string | undefined;
  reminderMinutes: number | undefined;
  source: Source;
}

type Details = Pick<ActiveRecord<'feedEvent'>, 'id' | 'athleteId' | 'type' | 'title' | 'start' | 'end'> &
  Pick<ActiveRecord<'event'>, 'allDay' | 'location' | 'opponent' | 'homeAway' | 'notes' | 'reminderMinutes'>;

function occurrenceOf(details: Details, source: Source, cancelled = false): Occurrence {
  const start = onThisWall(details.start);
  const isGame = details.type === 'game';
  return {
    id: details.id,
    athleteId: details.athleteId,
    type: details.type ?? undefined,
    title: details.title,
    day: start.slice(0, 10),
    start,
    end: onThisWall(details.end),
    allDay: !!details.allDay,
    cancelled,
    location: details.location ?? undefined,
    opponent: (isGame && details.opponent) || undefined,
    homeAway: (isGame && details.homeAway) || undefined,
    notes: details.notes ?? undefined,
    reminderMinutes: (!cancelled && details.reminderMinutes) || undefined,
    source,
  };
}

function typed(recordSet: RecordSet, event: ActiveRecord<'event'>): Occurrence | undefined {
  const slot = slotOf(recordSet, event);
  const segment = slot && governing(recordSet, event.athleteId, slot);
  if (!segment) return occurrenceOf(event, { kind: 'single' });
  return hasEnded(segment, slot.date) ? undefined : occurrenceOf(event, { kind: 'series', ...slot });
}

function repeated([slot, segment]: [Slot, Segment]): Occurrence {
  const times = { start: `${slot.date}T${segment.startTime}`, end: `${slot.date}T${segment.endTime}` };
  return occurrenceOf({ ...segment, ...times, id: slotId(slot) }, { kind: 'series', ...slot });
}

/** A club's event with what the family added to it, whether or not they hid it. */
export function imported(recordSet: RecordSet, event: ActiveRecord<'feedEvent'>): Occurrence {
  const note = recordSet.get('feedEventNote', event.id);
  const added = {
    type: note?.type ?? event.type,
    notes: note?.notes,
    reminderMinutes: note?.reminderMinutes ?? recordSet.get('calendarFeed', event.feedId)?.reminderMinutes,
  };
  return occurrenceOf({ ...event, ...added }, { kind: 'feed', feedId: event.feedId }, event.cancelled);
}

/** A club's event as it would show, before it belongs to anyone. */
export function previewed(event: ClubEvent): Occurrence {
  return occurrenceOf({ ...event, id: '', athleteId: '' }, { kind: 'feed', feedId: '' }, event.cancelled);
}

const byMonth = memoize((events: readonly { start: string }[]) => groupBy(events, ({ start }) => start.slice(0, 7)));

/** The index is by the date as written, which a change of this phone's zone cannot make stale. */
function writtenBetween<Event extends { start: string }>(events: readonly Event[], from: Day, before: Day): Event[] {
  const firstMonth = from.slice(0, 7);
  return [...byMonth(events)]
    .flatMap(([month, inMonth]) => (month >= firstMonth && month < before ? (inMonth as Event[]) : []))
    .filter(({ start }) => start >= from && start < before);
}

export function earlierFirst(a: Occurrence, b: Occurrence): number {
  return compareText(a.start, b.start) || compareText(a.end, b.end) || compareText(a.id, b.id);
}

/** What starts from one day to another, both included, in order. Cancelled events are among them; hidden ones are not. */
export function occurrencesBetween(
  recordSet: RecordSet,
  athleteId: string,
  from: Day,
  to: Day,
  today: Day,
): Occurrence[] {
  // Two zones can be two dates apart.
  const near = [shiftDay(from, -2), shiftDay(to < LAST_DAY ? to : LAST_DAY, 3)] as const;
  return [
    ...writtenBetween(recordSet.list('event', athleteId), ...near).flatMap((event) => typed(recordSet, event) ?? []),
    ...Array.from(repeats(recordSet, athleteId, from, to, today), repeated),
    ...writtenBetween(recordSet.list('feedEvent', athleteId), ...near)
      .filter(({ id }) => !recordSet.get('feedEventNote', id)?.hidden)
      .map((event) => imported(recordSet, event)),
  ]
    .filter(({ day }) => day >= from && day <= to)
    .sort(earlierFirst);
}

export function hiddenOccurrences(recordSet: RecordSet, athleteId: string): Occurrence[] {
  return recordSet
    .list('feedEventNote', athleteId)
    .flatMap(({ id, hidden }) => (hidden && recordSet.get('feedEvent', id)) || [])
    .map((event) => imported(recordSet, event))
    .sort(earlierFirst);
}

/** What is on now, or else comes next. */
export function nextOccurrence(recordSet: RecordSet, athleteId: string, now: WallTime): Occurrence | undefined {
  const today = now.slice(0, 10);
  // Most athletes have something this week, and then the rest of the season need not be worked out.
  for (const to of [shiftDay(today, 7), LAST_DAY]) {
    const coming = occurrencesBetween(recordSet, athleteId, today, to, today).filter(
      ({ cancelled, allDay, end }) => !cancelled && (allDay || end > now),
    );
    const [first] = coming;
    if (first) return coming.find(({ day, allDay }) => day === first.day && !allDay) ?? first;
  }
  return undefined;
}

export function findOccurrence(recordSet: RecordSet, athleteId: string, id: string): Occurrence | undefined {
  const fromClub = recordSet.get('feedEvent', id);
  if (fromClub) return imported(recordSet, fromClub);
  const event = recordSet.get('event', id);
  if (event) return typed(recordSet, event);
  const date = slotNamed(id)?.date;
  return date
    ? Array.from(repeats(recordSet, athleteId, date, date, date), repeated).find((one) => one.id === id)
    : undefined;
}
