import { type Day, shiftDay } from '../days';
import { memoize } from '../lists';
import { LAST_DAY } from './occurrence';

interface Timed {
  start: string;
  end: string;
}

/** Two time zones can be two dates apart. */
const ZONE_MARGIN_DAYS = 2;
/** The index key of the events that end in another month than they start. */
const SEVERAL_MONTHS = '';

/** The index is by the date as stored, which a change of the phone's time zone cannot make stale. */
const indexByMonth = memoize((events: readonly Timed[]) => {
  const index = new Map<string, Timed[]>();
  events.forEach((event) => {
    const month = event.start.slice(0, 7);
    const key = event.end.startsWith(month) ? month : SEVERAL_MONTHS;
    const group = index.get(key);
    if (group) group.push(event);
    else index.set(key, [event]);
  });
  return index;
});

/** The events that overlap the range in some time zone. `events` must be a list with a stable identity. */
export function listEventsNearRange<Event extends Timed>(events: readonly Event[], from: Day, to: Day): Event[] {
  const minEnd = shiftDay(from, -ZONE_MARGIN_DAYS);
  const maxStart = shiftDay(to < LAST_DAY ? to : LAST_DAY, ZONE_MARGIN_DAYS + 1);
  const firstMonth = minEnd.slice(0, 7);
  return [...indexByMonth(events)]
    .filter(([month]) => month === SEVERAL_MONTHS || (month >= firstMonth && month < maxStart))
    .flatMap(
      ([, group]) =>
        group.filter(({ start, end }) => start < maxStart && (end >= minEnd || start >= minEnd)) as Event[],
    );
}
