import { findClubOccurrence, listClubOccurrences } from '../calendars/club-occurrences';
import { type Day, shiftDay } from '../days';
import type { RecordSet } from '../records/record-set';
import type { ActiveRecord } from '../records/registry';
import { listEventsNearRange } from './month-index';
import { createOccurrence, earlierFirst, LAST_DAY, type Occurrence } from './occurrence';
import { governing, hasEnded, repeats, type Segment, type Slot, slotId, slotNamed, slotOf } from './series';
import type { WallTime } from './wall-time';

export { earlierFirst, LAST_DAY, type Occurrence };

function typed(recordSet: RecordSet, event: ActiveRecord<'event'>): Occurrence | undefined {
  const slot = slotOf(recordSet, event);
  const segment = slot && governing(recordSet, event.athleteId, slot);
  if (!segment) return createOccurrence(event, { kind: 'single' });
  return hasEnded(segment, slot.date) ? undefined : createOccurrence(event, { kind: 'series', ...slot });
}

function repeated([slot, segment]: [Slot, Segment]): Occurrence {
  const times = { start: `${slot.date}T${segment.startTime}`, end: `${slot.date}T${segment.endTime}` };
  return createOccurrence({ ...segment, ...times, id: slotId(slot) }, { kind: 'series', ...slot });
}

/** What covers any day from `from` to `to`, in order, with a tournament that began before `from`. */
export function listOverlappingOccurrences(
  recordSet: RecordSet,
  athleteId: string,
  from: Day,
  to: Day,
  today: Day,
): Occurrence[] {
  return [
    ...listEventsNearRange(recordSet.list('event', athleteId), from, to).flatMap(
      (event) => typed(recordSet, event) ?? [],
    ),
    ...Array.from(repeats(recordSet, athleteId, from, to, today), repeated),
    ...listClubOccurrences(recordSet, athleteId, from, to),
  ]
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
  const clubOccurrence = findClubOccurrence(recordSet, id);
  if (clubOccurrence) return clubOccurrence;
  const event = recordSet.get('event', id);
  if (event) return typed(recordSet, event);
  const date = slotNamed(id)?.date;
  return date
    ? Array.from(repeats(recordSet, athleteId, date, date, date), repeated).find((one) => one.id === id)
    : undefined;
}
