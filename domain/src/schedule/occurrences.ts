import { findClubOccurrence, listClubOccurrences } from '../calendars/club-occurrences';
import { type Day, shiftDay } from '../days';
import { memoize } from '../lists';
import type { RecordSet } from '../records/record-set';
import type { ActiveRecord } from '../records/registry';
import { listEventsNearRange } from './month-index';
import { createOccurrence, earlierFirst, LAST_DAY, type Occurrence } from './occurrence';
import { formatRecurrenceId } from './recurrence';
import { listScheduledDates, listSeries } from './series';
import { findSeriesDate, getDateValues, hasStoredTiming, isVisible, type SeriesDate } from './series-dates';
import type { WallTime } from './wall-time';

export { earlierFirst, LAST_DAY, type Occurrence };

type Event = ActiveRecord<'event'>;

function createSeriesOccurrence(athleteId: string, id: string, seriesDate: SeriesDate): Occurrence {
  const { series, date, exception } = seriesDate;
  const values = getDateValues(seriesDate);
  const times = { start: `${values.date}T${values.startTime}`, end: `${values.date}T${values.endTime}` };
  const { start, end } = exception && hasStoredTiming(seriesDate) ? exception : times;
  return createOccurrence({ ...values, id, athleteId, start, end }, { kind: 'series', seriesId: series.id, date });
}

/** A single event or one date of a series. */
function findEnteredOccurrence(recordSet: RecordSet, athleteId: string, id: string): Occurrence | undefined {
  const seriesDate = findSeriesDate(recordSet, athleteId, id);
  if (seriesDate)
    return isVisible(recordSet, seriesDate) ? createSeriesOccurrence(athleteId, id, seriesDate) : undefined;
  const event = recordSet.get('event', id);
  return event && !event.deleterId ? createOccurrence(event, { kind: 'single' }) : undefined;
}

/** The exceptions that may take place far from their stored `start`, and that no scheduled date leads to. */
const filterDisplaced = memoize((events: readonly Event[]) =>
  events.filter(({ id, seriesId, ownDate, start }) => id === seriesId || (ownDate && !start.startsWith(ownDate))),
);

/** Unsorted. Some that are outside the range may be among them. */
function listEnteredOccurrences(recordSet: RecordSet, athleteId: string, from: Day, to: Day, today: Day): Occurrence[] {
  const events = recordSet.list('event', athleteId);
  const storedIds = new Set([...listEventsNearRange(events, from, to), ...filterDisplaced(events)].map(({ id }) => id));
  const occurrences: Occurrence[] = [];
  for (const series of listSeries(recordSet, athleteId)) {
    for (const { date, span } of listScheduledDates(series, from, to, today)) {
      const id = formatRecurrenceId({ seriesId: series.id, date });
      if (recordSet.stored('event', id)) storedIds.add(id);
      else occurrences.push(createSeriesOccurrence(athleteId, id, { series, date, span }));
    }
  }
  return occurrences.concat([...storedIds].flatMap((id) => findEnteredOccurrence(recordSet, athleteId, id) ?? []));
}

/** What covers any day from `from` to `to`, in order, with a tournament that began before `from`. */
export function listOverlappingOccurrences(
  recordSet: RecordSet,
  athleteId: string,
  from: Day,
  to: Day,
  today: Day,
): Occurrence[] {
  return listEnteredOccurrences(recordSet, athleteId, from, to, today)
    .concat(listClubOccurrences(recordSet, athleteId, from, to))
    .filter(({ day, lastDay }) => lastDay >= from && day <= to)
    .sort(earlierFirst);
}

/** What starts from one day to another, both included, in order. Cancelled events are among them; hidden ones are not. */
export function occurrencesBetween(
  recordSet: RecordSet,
  athleteId: string,
  from: Day,
  to: Day,
  today: Day,
): Occurrence[] {
  return listOverlappingOccurrences(recordSet, athleteId, from, to, today).filter(({ day }) => day >= from);
}

/** What is on now, or else comes next. On its day, an event with a time comes before an all-day one. */
export function nextOccurrence(recordSet: RecordSet, athleteId: string, now: WallTime): Occurrence | undefined {
  const today = now.slice(0, 10);
  // Most athletes have something this week, and then the rest of the season need not be worked out.
  for (const to of [shiftDay(today, 7), shiftDay(today, 60), LAST_DAY]) {
    const coming = listOverlappingOccurrences(recordSet, athleteId, today, to, today).filter(
      ({ cancelled, allDay, end }) => !cancelled && (allDay || end > now),
    );
    const [first] = coming;
    if (!first) continue;
    const firstDay = first.day > today ? first.day : today;
    return coming.find(({ day, allDay }) => day === firstDay && !allDay) ?? first;
  }
  return undefined;
}

export function findOccurrence(recordSet: RecordSet, athleteId: string, id: string): Occurrence | undefined {
  const ownerId = recordSet.get('event', id)?.athleteId ?? athleteId;
  return findClubOccurrence(recordSet, id) ?? findEnteredOccurrence(recordSet, ownerId, id);
}
