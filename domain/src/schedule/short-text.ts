import type { RecordSet } from '../records/record-set';
import type { Occurrence } from './occurrences';

const SEPARATOR_PREFIX = /^[\s:|–—-]+(?=\p{L})/u;
/** From the first comma that a house number follows. */
const STREET_ADDRESS_SUFFIX = /[,\n]\s*\d+\w?\s[\s\S]*$/;

/** Returns "vs Northside", or the title without the team's name that a club puts before each of its titles. */
export function formatShortTitle(recordSet: RecordSet, { title, opponent, source }: Occurrence): string {
  if (opponent) return `vs ${opponent}`;
  const feed = source.kind === 'feed' ? recordSet.get('calendarFeed', source.feedId) : undefined;
  const prefix = [feed?.name, feed?.teamName].find(
    (name) => name && title.toLowerCase().startsWith(name.toLowerCase()),
  );
  const remainder = title.slice(prefix?.length);
  return SEPARATOR_PREFIX.test(remainder) ? remainder.replace(SEPARATOR_PREFIX, '') : title;
}

/** Returns a venue's name without the street address that follows it. */
export function formatShortLocation({ location }: Pick<Occurrence, 'location'>): string | undefined {
  return location?.replace(STREET_ADDRESS_SUFFIX, '');
}
