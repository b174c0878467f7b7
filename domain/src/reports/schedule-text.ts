import { hasClubWords, isVenue } from '../calendars/titles/matchup';
import { memoize } from '../lists';
import type { RecordSet } from '../records/record-set';
import type { ActiveRecord, Fields } from '../records/registry';

const SCHEDULE_TYPES = ['eventSeries', 'event', 'feedEvent'] as const;

/** What follows an opponent's name in a club's title: a separator, a time or a street address. */
const DETAIL_PATTERNS = [
  /(?:[,;|@]|\s\/|\sat\s).*/i,
  /(?:\b(?:mon|tue|wed|thu|fri|sat|sun)(?:\w*day)?\.? )?\b\d{1,2}(?:[:.]\d\d| ?[ap]\.?m\b).*/i,
  /\b\d{1,5}(?: \S+){1,3} (?:st|street|rd|road|ave|avenue|dr|drive|ln|lane|blvd|pkwy|way)\b.*/i,
];
/** What may follow it, and may also be part of a name, as in "Stoke on Trent" or "Harbor - West". */
const AMBIGUOUS_DETAIL = /\s(?:(?:in|on|[-–—])\s|[([]).*/i;
/** A town, such as Oak Park. */
const TOWN_NAME = /^\S+ park$/i;

const getTitles = memoize(
  (records: readonly { title?: string | null }[]) => new Set(records.map(({ title }) => title)),
);
const filterScheduled = memoize((workouts: readonly ActiveRecord<'workout'>[]) =>
  workouts.filter(({ eventId, hasScheduleTitle }) => eventId ?? hasScheduleTitle),
);

/** Whether an event has `title`, or a workout that took it from one. The workout form offers the titles of both. */
export function isScheduleTitle(recordSet: RecordSet, athleteId: string, title: string): boolean {
  if (getTitles(filterScheduled(recordSet.list('workout', athleteId))).has(title)) return true;
  return SCHEDULE_TYPES.some((type) => getTitles(recordSet.list(type, athleteId)).has(title));
}

function endsInVenue(name: string): boolean {
  const lastWord = name.slice(name.lastIndexOf(' ') + 1);
  return isVenue(name.replace(/[)\]]$/, '')) && !hasClubWords(lastWord) && !TOWN_NAME.test(name);
}

/**
 * Returns the opponent without any place or time. That of a scheduled game was read from a club's title, and can include
 * both. Returns undefined if the name cannot be told apart from the place.
 */
export function getPublicOpponent({ opponent, eventId }: Fields<'gameReview'>): string | undefined {
  if (!opponent || !eventId) return opponent ?? undefined;
  const name = DETAIL_PATTERNS.reduce((text, pattern) => text.replace(pattern, ''), opponent).replace(
    /[\s([–—-]+$/,
    '',
  );
  return [name, name.replace(AMBIGUOUS_DETAIL, '')].find((candidate) => !endsInVenue(candidate));
}
