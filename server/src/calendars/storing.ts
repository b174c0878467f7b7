import { randomUUID } from 'node:crypto';
import type { CalendarOutcome } from '@cleatbook/domain/calendars/calls';
import { type KeyedEvent, Pairing, startAndTitle } from '@cleatbook/domain/calendars/matching';
import { compareText } from '@cleatbook/domain/lists';
import type { ActiveRecord, Fields } from '@cleatbook/domain/records/registry';
import { createTombstone } from '@cleatbook/domain/sync/deletion';
import { isSame } from '@cleatbook/domain/sync/equality';
import { getPlainFields } from '@cleatbook/domain/sync/record-parts';
import { getNextTimestamp } from '@cleatbook/domain/sync/timestamps';
import { and, eq, inArray } from 'drizzle-orm';
import { SERVER_AUTHOR, type FamilyTransaction } from '../db/family-transaction';
import { isOverQuota } from '../db/quota';
import { feedLinks } from '../db/tables/calendars';
import { HttpError } from '../http/errors';
import { toLocalTime } from '../lib/time-zones';
import type { Limits } from '../limits';
import { createCalendarError, FEED_LIMIT } from './errors';
import { digest, type Reading } from './reader';
import { isoOf } from './times';

/** A reading, with the moment and the family's zone that tell its past from its future. */
export interface DatedReading extends Reading {
  now: number;
  timeZone: string;
}

type Stored = ActiveRecord<'feedEvent'>;

function pastIn({ now, timeZone }: DatedReading): (event: KeyedEvent) => boolean {
  const [instant, wall] = [isoOf(now), isoOf(toLocalTime(timeZone, now))];
  return ({ start }) => start <= (start.endsWith('Z') ? instant : wall);
}

function deleteEvents(write: FamilyTransaction, events: readonly { id: string }[]): Promise<void> {
  const tombstones = events.map((event) => createTombstone({ ...event, recordType: 'feedEvent' }, isoOf(write.now)));
  return write.put(tombstones.map((tombstone) => ({ ...tombstone, updatedBy: SERVER_AUTHOR })));
}

/** A new UID alone moves no cursor, or a feed that makes them up would be sent to every phone every hour. */
async function noteNewKeys(write: FamilyTransaction, pairs: Map<KeyedEvent, Stored>): Promise<void> {
  const rekeyed = [...pairs].filter(([event, stored]) => !isSame(event.sourceKey, stored.sourceKey));
  if (rekeyed.length === 0) return;
  await write.client.query(
    `update feed_events set source_key = fresh.key from unnest($2::text[], $3::text[]) as fresh(id, key)
     where family_id = $1 and feed_events.id = fresh.id`,
    [write.familyId, rekeyed.map(([, { id }]) => id), rekeyed.map(([{ sourceKey }]) => sourceKey)],
  );
}

/** Brings a calendar's events into line with a reading, writing only those that differ, and nothing if none does. */
export async function storeReading(
  write: FamilyTransaction,
  {
    id: feedId,
    athleteId,
    refreshedAt,
    lastError,
  }: Pick<ActiveRecord<'calendarFeed'>, 'id' | 'athleteId' | 'refreshedAt' | 'lastError'>,
  reading: DatedReading,
  limits: Limits,
): Promise<CalendarOutcome> {
  const isPast = pastIn(reading);
  const all = (await write.listBy('feedEvent', 'athleteId', athleteId)).sort((a, b) => compareText(a.start, b.start));
  // An event that two calendars have belongs to the one that was added first, whose id is the lower.
  const elsewhere = new Set(all.filter((event) => event.feedId < feedId).map(startAndTitle));
  const found = reading.events.filter((event) => !elsewhere.has(startAndTitle(event)));
  const own = all.filter((event) => event.feedId === feedId);
  const { pairs, left } = new Pairing(own, found).withMoved(isPast);

  // An id derives from the event, so one that leaves and comes back finds its notes and its review again.
  const ids = new Set(all.map(({ id }) => id));
  const newId = (event: KeyedEvent): string => {
    let id = `${athleteId} ${startAndTitle(event)}`;
    do id = `club-${digest(id)}`;
    while (ids.has(id));
    ids.add(id);
    return id;
  };
  const written = found.flatMap((event) => {
    const stored = pairs.get(event);
    const fields = { ...event, athleteId, feedId };
    const isUnchanged =
      stored && isSame({ ...fields, sourceKey: stored.sourceKey }, getPlainFields('feedEvent', stored));
    return isUnchanged ? [] : { ...fields, id: stored?.id ?? newId(event) };
  });
  const unreadable = new Set<string | undefined>(reading.unreadable);
  const removed = [...left].filter((event) => !isPast(event) && !unreadable.has(`${event.sourceKey}`.split('.')[0]));

  const added = found.length - pairs.size;
  const growth = added - removed.length;
  if (growth > 0 && all.length + growth > limits.clubEventsPerAthlete) throw createCalendarError('tooManyClubEvents');
  if (added > 0 && isOverQuota(write.usage, limits)) throw createCalendarError('overQuota');

  await noteNewKeys(write, pairs);
  await write.create('feedEvent', written);
  await deleteEvents(write, removed);
  if (written.length > 0 || removed.length > 0 || lastError || !refreshedAt)
    await write.setServerFields('calendarFeed', feedId, { refreshedAt: isoOf(reading.now), lastError: null });
  return { id: feedId, added, changed: written.length - added, removed: removed.length };
}

/** Whether a reading has at least half of a calendar's events, leaving aside those that are over and before it. */
function isNewerCopy(reading: DatedReading, stored: readonly Stored[]): boolean {
  const isPast = pastIn(reading);
  const { left } = new Pairing(stored, reading.events);
  const keyAndTitle = ({ sourceKey, title }: KeyedEvent): string => `${sourceKey} ${title}`;
  const known = new Set(reading.events.filter(({ sourceKey }) => sourceKey).map(keyAndTitle));
  const missing = [...left].filter((event) => !known.has(keyAndTitle(event)));
  const counting = missing.filter((event) => !isPast(event) || event.start >= `${reading.events[0]?.start}`);
  return stored.length - missing.length >= Math.max(1, counting.length);
}

/** Adds a calendar, or updates the one that it turns out to be. */
export async function addCalendar(
  write: FamilyTransaction,
  fields: Fields<'calendarFeed'>,
  url: string | undefined,
  reading: DatedReading,
  limits: Limits,
): Promise<CalendarOutcome> {
  const { familyId, db } = write;
  const { athleteId } = fields;
  if (!(await write.get('athlete', athleteId)))
    throw new HttpError(404, 'notFound', 'This athlete has not reached the server yet. Sync, then try again.');
  const feeds = await write.listBy('calendarFeed', 'athleteId', athleteId);
  const events = await write.listBy('feedEvent', 'athleteId', athleteId);
  const links = await db.select().from(feedLinks).where(eq(feedLinks.familyId, familyId));
  const eventsOf = (id: string): Stored[] => events.filter(({ feedId }) => feedId === id);
  const same =
    feeds.find(({ id }) => links.some((link) => link.feedId === id && link.url === url)) ??
    // A link that works is never replaced: a second one may be the same team's games alone.
    feeds.find(({ id, hasLink, lastError }) => (!hasLink || (url && lastError)) && isNewerCopy(reading, eventsOf(id)));

  if (!same) {
    const { pairs } = new Pairing(events, reading.events);
    const [holder] = pairs.values();
    if (!url && holder && pairs.size === reading.events.length)
      return { id: holder.feedId, added: 0, changed: 0, removed: 0 };
    if (feeds.length >= FEED_LIMIT) throw createCalendarError('tooManyCalendars');
  }

  // The cursor only rises, so ids sort in the order in which calendars were added.
  const id = same?.id ?? `${write.cursor}-${randomUUID()}`;
  const envelope = {
    id,
    updatedAt: getNextTimestamp(reading.now, same?.updatedAt),
    updatedBy: SERVER_AUTHOR,
    deleted: false,
  };
  await write.put([{ recordType: 'calendarFeed', ...envelope, ...fields, hasLink: url !== undefined }]);
  if (url) {
    await db
      .insert(feedLinks)
      .values({ familyId, feedId: id, url })
      .onConflictDoUpdate({ target: [feedLinks.familyId, feedLinks.feedId], set: { url } });
  }
  return storeReading(write, { id, athleteId }, reading, limits);
}

export async function deleteFeedLinks({ familyId, db }: FamilyTransaction, feedIds: string[]): Promise<void> {
  await db.delete(feedLinks).where(and(eq(feedLinks.familyId, familyId), inArray(feedLinks.feedId, feedIds)));
}
