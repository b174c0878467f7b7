import { roster, shortName } from '../athletes/roster';
import { type Day, shiftDay } from '../days';
import type { RecordSet } from '../records/record-set';
import { earlierFirst, LAST_DAY, type Occurrence, occurrencesBetween } from '../schedule/occurrences';
import type { WallTime } from '../schedule/wall-time';
import { type Log, logsFor, type LogType, logTypeFor } from './logging';

const REVIEW_OFFER_DAYS = 7;

export interface AgendaItem {
  event: Occurrence;
  athleteName: string;
  /** The siblings who are busy at the same time, and the titles of the athlete's own events that are. */
  overlaps: string[];
  log: Log | undefined;
  /** What the event can be recorded as, once it has begun and until it has been. */
  offer: LogType | undefined;
}

export interface Agenda {
  /** Today, or the next day that has an event. */
  day: Day;
  items: AgendaItem[];
  /** The last week's games that have no review, newest first. */
  toReview: AgendaItem[];
}

function overlap(a: Occurrence, b: Occurrence): boolean {
  const takeTime = [a, b].every(({ allDay, cancelled, type }) => !allDay && !cancelled && type !== 'rest');
  return a !== b && takeTime && (a.start === b.start || (a.start < b.end && b.start < a.end));
}

/** An event that began earlier, such as a tournament, is on each of its days. */
export function isOn({ day: firstDay, end, allDay }: Occurrence, day: Day): boolean {
  return firstDay === day || (firstDay < day && end > (allDay ? day : `${day}T00:00`));
}

export function familyAgenda(recordSet: RecordSet, now: WallTime): Agenda {
  const today = now.slice(0, 10);
  const between = (from: Day, to: Day): Occurrence[] =>
    roster(recordSet)
      .flatMap(({ id }) => occurrencesBetween(recordSet, id, from, to, today))
      .sort(earlierFirst);
  const recent = between(shiftDay(today, -REVIEW_OFFER_DAYS), today);
  const todays = recent.filter((event) => isOn(event, today));
  // The coming week nearly always has the answer, and is far less work than the whole future.
  const next = todays.length > 0 ? undefined : (between(today, shiftDay(today, 7))[0] ?? between(today, LAST_DAY)[0]);
  const shown = next ? between(next.day, next.day) : todays;

  const logs = logsFor(recordSet, recent);
  const nameOf = ({ athleteId }: Occurrence): string => shortName(recordSet, athleteId);
  const itemFor = (event: Occurrence): AgendaItem => {
    const log = logs.get(event.id);
    const overlaps = shown
      .filter((other) => overlap(event, other))
      .map((other) => (other.athleteId === event.athleteId ? other.title : nameOf(other)));
    const offer = log || event.start > now ? undefined : logTypeFor(event);
    return { event, athleteName: nameOf(event), overlaps: [...new Set(overlaps)], log, offer };
  };
  const earlier = recent.filter((event) => !todays.includes(event)).map(itemFor);
  return {
    day: next?.day ?? today,
    items: shown.map(itemFor),
    toReview: earlier.filter(({ offer }) => offer === 'gameReview').reverse(),
  };
}
