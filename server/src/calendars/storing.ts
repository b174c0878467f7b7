import { randomUUID } from 'node:crypto';
import type { CalendarOutcome } from '@cleatbook/domain/calendars/calls';
import { type KeyedEvent, Pairing, startAndTitle } from '@cleatbook/domain/calendars/matching';
import { compareText } from '@cleatbook/domain/lists';
import type { Fields, ActiveRecord, RecordType } from '@cleatbook/domain/records/registry';
import { isSame, plainFields, tombstone } from '@cleatbook/domain/sync/parts';
import { nextStamp } from '@cleatbook/domain/sync/stamps';
import { and, eq, inArray } from 'drizzle-orm';
import { HttpError } from '../http/refusal';
import { BY_SERVER, type FamilyWrite } from '../sync/write';
import { wallIn } from '../zones';
import { calendarRefusal, FEED_LIMIT } from './problems';
import { digest, type Reading } from './reader';
import { feedEvents, feedLinks } from '../db/tables/calendars';
import { isoOf } from './times';

/** A reading, with the moment and the family's zone that tell its past from its future. */
export interface DatedReading extends Reading {
  now: number;
  timeZone: string;
}

type Stored = ActiveRecord<'feedEvent'>;

async function ownedBy<Type extends RecordType>(
  write: FamilyWrite,
  type: Type,
  id: string,
): Promise<ActiveRecord<Type>[]> {
  return (await write.readOwnedBy(type, [id])).filter(({ deleted }) => !deleted) as unknown as ActiveRecord<Type>[];
}

function pastIn({ now, timeZone }: DatedReading): (event: KeyedEvent) => boolean {
  const [instant, wall] = [isoOf(now), isoOf(wallIn(timeZone, now))];
  return ({ start }) => start <= (start.endsWith('Z') ? instant : wall);
}

function remove(write: FamilyWrite, events: readonly { id: string }[], now: number): Promise<void> {
  const graves = events.map((event) => tombstone({ ...event, recordType: 'feedEvent' }, isoOf(now)));
  return write.put(graves.map((grave) => ({ ...grave, updatedBy: BY_SERVER })));
}

/** A new UID alone moves no cursor, or a feed that makes them up would be sent to every phone every hour. */
async function noteNewKeys(write: FamilyWrite, pairs: Map<KeyedEvent, Stored>): Promise<void> {
  const rekeyed = [...pairs].filter(([event, stored]) => !isSame(event.sourceKey, stored.sourceKey));
  if (rekeyed.length === 0) return;
  await write.client.query(
    `update feed_events set source_key = fresh.key from unnest($2::text[], $3::text[]) as fresh(id, key)
     where family_id = $1 and feed_events.id = fresh.id`,
    [write.familyId, rekeyed.map(([, { id }]) => id), rekeyed.map(([{ sourceKey }]) => sourceKey)],
  );
}

/** Brings a calendar's events into line with a reading, writing only those that differ. */
export async function storeReading(
  write: FamilyWrite,
  { id: feedId, athleteId }: Pick<ActiveRecord<'calendarFeed'>, 'id' | 'athleteId'>,
  reading: DatedReading,
): Promise<CalendarOutcome> {
  const isPast = pastIn(reading);
  const all = (await ownedBy(write, 'feedEvent', athleteId)).sort((a, b) => compareText(a.start, b.start));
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
    const isUnchanged = stored && isSame({ ...fields, sourceKey: stored.sourceKey }, plainFields('feedEvent', stored));
    return isUnchanged ? [] : { ...fields, id: stored?.id ?? newId(event) };
  });
  const unreadable = new Set<string | undefined>(reading.unreadable);
  const gone = [...left].filter((event) => !isPast(event) && !unreadable.has(`${event.sourceKey}`.split('.')[0]));

  await noteNewKeys(write, pairs);
  await write.create('feedEvent', written);
  await remove(write, gone, reading.now);
  await write.setServerFields('calendarFeed', feedId, { refreshedAt: isoOf(reading.now), lastError: null });
  const added = found.length - pairs.size;
  return { id: feedId, added, changed: written.length - added, removed: gone.length };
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
  write: FamilyWrite,
  fields: Fields<'calendarFeed'>,
  url: string | undefined,
  reading: DatedReading,
): Promise<CalendarOutcome> {
  const { familyId, db } = write;
  const { athleteId } = fields;
  if (!(await write.get('athlete', athleteId)))
    throw new HttpError(404, 'notFound', 'This athlete has not reached the server yet. Sync, then try again.');
  const feeds = await ownedBy(write, 'calendarFeed', athleteId);
  const events = await ownedBy(write, 'feedEvent', athleteId);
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
    if (feeds.length >= FEED_LIMIT) throw calendarRefusal('tooManyCalendars');
  }

  // The cursor only rises, so ids sort in the order in which calendars were added.
  const id = same?.id ?? `${write.cursor}-${randomUUID()}`;
  const envelope = { id, updatedAt: nextStamp(reading.now, same?.updatedAt), updatedBy: BY_SERVER, deleted: false };
  await write.put([{ recordType: 'calendarFeed', ...envelope, ...fields, hasLink: url !== undefined }]);
  if (url) {
    await db
      .insert(feedLinks)
      .values({ familyId, feedId: id, url })
      .onConflictDoUpdate({ target: [feedLinks.familyId, feedLinks.feedId], set: { url } });
  }
  return storeReading(write, { id, athleteId }, reading);
}

/** Forgets the links and the events of calendars that have been deleted. */
export async function forgetCalendars(write: FamilyWrite, feedIds: string[], now: number): Promise<void> {
  const { familyId, db } = write;
  await db.delete(feedLinks).where(and(eq(feedLinks.familyId, familyId), inArray(feedLinks.feedId, feedIds)));
  const events = await db
    .select({ id: feedEvents.id, athleteId: feedEvents.athleteId })
    .from(feedEvents)
    .where(and(eq(feedEvents.familyId, familyId), inArray(feedEvents.feedId, feedIds)));
  await remove(write, events, now);
}
