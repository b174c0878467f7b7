import { type Day, shiftDay } from '../days';
import { compareText } from '../lists';
import type { Fields } from '../records/registry';
import type { EventType, HomeAway } from './records';
import { onThisWall, type WallTime } from './wall-time';

/** The last date that a record can hold, for a range with no end. */
export const LAST_DAY: Day = '2199-12-31';

export type Source =
  { kind: 'single' } | { kind: 'series'; seriesId: string; date: Day } | { kind: 'feed'; feedId: string };

/** One item on an athlete's schedule: a single event, one date of a series, or an event of a club's calendar. */
export interface Occurrence {
  /** The same on every phone, through edits and refreshes. A workout's or a review's `eventId` holds it. */
  id: string;
  athleteId: string;
  teamId: string | undefined;
  /** Absent when a club's wording does not say. */
  type: EventType | undefined;
  title: string;
  /** The day it starts. */
  day: Day;
  /** The last day that it covers: `day`, unless it lasts several days. */
  lastDay: Day;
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
  /** The club's own text. */
  description?: string;
  /** How long before `start` the club wants the players there. */
  arrivalMinutes?: number;
  /** The start on the venue's clock, only where that differs from this phone's. */
  venueTime?: { start: WallTime; zone: string };
  source: Source;
}

type OptionalField = 'allDay' | 'location' | 'opponent' | 'homeAway' | 'notes' | 'reminderMinutes' | 'teamId';

interface OccurrenceFields extends Pick<Fields<'event'>, 'athleteId' | 'title' | 'start' | 'end' | OptionalField> {
  id: string;
  type?: EventType | null;
  description?: string | null;
  arrivalMinutes?: number | null;
  venueStart?: string | null;
  venueZone?: string | null;
}

function getLastDay(start: WallTime, end: WallTime, isAllDay: boolean): Day {
  const day = start.slice(0, 10);
  const endDay = end.slice(0, 10);
  if (endDay <= day) return day;
  return !isAllDay && end.endsWith('T00:00') ? shiftDay(endDay, -1) : endDay;
}

/** Converts the stored times of `fields` to local time, and its blank values to `undefined`. */
export function createOccurrence(fields: OccurrenceFields, source: Source, cancelled = false): Occurrence {
  const start = onThisWall(fields.start);
  const end = onThisWall(fields.end);
  const isGame = fields.type === 'game';
  const { venueStart, venueZone } = fields;
  const hasVenueTime = !fields.allDay && venueStart && venueZone && !venueStart.startsWith(start);
  return {
    id: fields.id,
    athleteId: fields.athleteId,
    teamId: fields.teamId ?? undefined,
    type: fields.type ?? undefined,
    title: fields.title,
    day: start.slice(0, 10),
    lastDay: getLastDay(start, end, !!fields.allDay),
    start,
    end,
    allDay: !!fields.allDay,
    cancelled,
    location: fields.location ?? undefined,
    opponent: (isGame && fields.opponent) || undefined,
    homeAway: (isGame && fields.homeAway) || undefined,
    notes: fields.notes ?? undefined,
    reminderMinutes: (!cancelled && fields.reminderMinutes) || undefined,
    description: fields.description ?? undefined,
    arrivalMinutes: (!fields.allDay && fields.arrivalMinutes) || undefined,
    venueTime: hasVenueTime ? { start: venueStart.slice(0, 16), zone: venueZone } : undefined,
    source,
  };
}

export function earlierFirst(a: Occurrence, b: Occurrence): number {
  return compareText(a.start, b.start) || compareText(a.end, b.end) || compareText(a.id, b.id);
}
