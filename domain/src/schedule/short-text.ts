import { parseCancellation } from '../calendars/titles/cancellation';
import { formatOpponent } from '../games/results';
import type { RecordSet } from '../records/record-set';
import type { Occurrence } from './occurrences';

const SEPARATOR_PREFIX = /^[\s:|–—-]+(?=\p{L})/u;
/** From the first comma that a house number follows. */
const STREET_ADDRESS_SUFFIX = /[,\n]\s*\d+\w?\s[\s\S]*$/;

/** Returns the title of an event or a workout without the team's name that a club puts before each of its titles. */
export function removeTeamPrefix(
  recordSet: RecordSet,
  { athleteId, title }: Pick<Occurrence, 'athleteId' | 'title'>,
): string {
  const prefixLengths = recordSet
    .list('calendarFeed', athleteId)
    .flatMap(({ name, teamName }) => [name, teamName])
    .map((name) => (name && title.toLowerCase().startsWith(name.toLowerCase()) ? name.length : 0));
  const remainder = title.slice(Math.max(0, ...prefixLengths));
  return SEPARATOR_PREFIX.test(remainder) ? remainder.replace(SEPARATOR_PREFIX, '') : title;
}

/** Returns "vs Northside", "at Northside" for an away game, or the title without the team's name and "Canceled". */
export function formatShortTitle(recordSet: RecordSet, event: Occurrence): string {
  if (event.opponent) return formatOpponent(event);
  const title = (event.cancelled && parseCancellation(event.title).remainder) || event.title;
  return removeTeamPrefix(recordSet, { athleteId: event.athleteId, title });
}

/** Returns a venue's name without the street address that follows it. */
export function formatShortLocation({ location }: Pick<Occurrence, 'location'>): string | undefined {
  return location?.replace(STREET_ADDRESS_SUFFIX, '');
}
