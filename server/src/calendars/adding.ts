import { randomUUID } from 'node:crypto';
import type { CalendarOutcome, CalendarOverlap } from '@cleatbook/domain/calendars/calls';
import { groupBy } from '@cleatbook/domain/lists';
import type { Fields } from '@cleatbook/domain/records/registry';
import { and, eq, inArray } from 'drizzle-orm';
import type { FamilyTransaction } from '../db/family-transaction';
import { feedLinks } from '../db/tables/calendars';
import { HttpError } from '../http/errors';
import type { Limits } from '../limits';
import { createCalendarError, createCalendarNotFoundError, FEED_LIMIT } from './errors';
import { matchCopies, matchVersions } from './matching';
import { type DatedReading, readEventRows, storeReading } from './storing';

interface AddRequest {
  fields: Fields<'calendarFeed'>;
  url: string | undefined;
  replaceId: string | null | undefined;
}

export async function deleteFeedLinks({ familyId, db }: FamilyTransaction, feedIds: string[]): Promise<void> {
  await db.delete(feedLinks).where(and(eq(feedLinks.familyId, familyId), inArray(feedLinks.feedId, feedIds)));
}

/** The athlete's calendar that has the link `url`, or else the one that shares most events with `reading`. */
export async function findOverlap(
  write: FamilyTransaction,
  athleteId: string,
  url: string | undefined,
  { events, clock }: DatedReading,
): Promise<CalendarOverlap | undefined> {
  const feeds = await write.listBy('calendarFeed', 'athleteId', athleteId);
  const rowsByFeed = groupBy(await readEventRows(write, 'athleteId', athleteId), ({ feedId }) => feedId);
  const links = await write.db.select().from(feedLinks).where(eq(feedLinks.familyId, write.familyId));
  const overlaps = feeds.flatMap(({ id, name, hasLink }): CalendarOverlap | [] => {
    const rows = rowsByFeed.get(id) ?? [];
    const isSameLink = links.some((link) => link.feedId === id && link.url === url);
    if (!isSameLink && matchCopies(rows, events, clock).size === 0) return [];
    const pairedRows = new Set(matchVersions(rows, events, clock).values());
    const removedCount = rows.filter((row) => !pairedRows.has(row) && !row.isRemoved && !clock.hasStarted(row)).length;
    return { id, name, hasLink: !!hasLink, isSameLink, sharedCount: pairedRows.size, removedCount };
  });
  overlaps.sort((a, b) => b.sharedCount - a.sharedCount || Number(a.hasLink) - Number(b.hasLink));
  return overlaps.find(({ isSameLink }) => isSameLink) ?? overlaps[0];
}

function selectReplacedId(replaceId: AddRequest['replaceId'], overlap?: CalendarOverlap): string | undefined {
  if (overlap?.isSameLink) return overlap.id;
  if (replaceId !== undefined) return replaceId ?? undefined;
  const losesNothing = overlap && !overlap.hasLink && overlap.removedCount === 0;
  return losesNothing ? overlap.id : undefined;
}

async function createFeed(write: FamilyTransaction, fields: Fields<'calendarFeed'>): Promise<string> {
  const feeds = await write.listBy('calendarFeed', 'athleteId', fields.athleteId);
  if (feeds.length >= FEED_LIMIT) throw createCalendarError('tooManyCalendars');
  // The cursor only rises, so ids sort in the order in which calendars were added.
  const id = `${write.cursor}-${randomUUID()}`;
  await write.create('calendarFeed', [{ ...fields, id }]);
  return id;
}

/** Adds a calendar, or replaces the events and the link of one. A replaced calendar keeps all of its settings. */
export async function addCalendar(
  write: FamilyTransaction,
  { fields, url, replaceId }: AddRequest,
  reading: DatedReading,
  limits: Limits,
): Promise<CalendarOutcome> {
  const { athleteId, teamName = null } = fields;
  if (!(await write.get('athlete', athleteId)))
    throw new HttpError(404, 'notFound', 'This athlete has not reached the server yet. Sync, then try again.');
  const overlap = await findOverlap(write, athleteId, url, reading);
  const replacedId = selectReplacedId(replaceId, overlap);
  if (replacedId && (await write.get('calendarFeed', replacedId))?.athleteId !== athleteId)
    throw createCalendarNotFoundError();

  const id = replacedId ?? (await createFeed(write, fields));
  await write.setServerFields('calendarFeed', id, { hasLink: url !== undefined, appliedTeamName: teamName });
  await deleteFeedLinks(write, [id]);
  if (url) await write.db.insert(feedLinks).values({ familyId: write.familyId, feedId: id, url });
  return storeReading(write, { id, athleteId }, reading, { limits, isRefresh: !!overlap?.isSameLink });
}
