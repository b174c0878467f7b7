import { randomUUID } from 'node:crypto';
import type { CalendarOutcome, CalendarOverlap } from '@cleatbook/domain/calendars/calls';
import { FEED_LIMIT } from '@cleatbook/domain/calendars/records';
import { getScheduleAnswer, hasCommonContent } from '@cleatbook/domain/calendars/schedules';
import { groupBy } from '@cleatbook/domain/lists';
import type { Fields } from '@cleatbook/domain/records/registry';
import { and, eq, inArray } from 'drizzle-orm';
import type { FamilyTransaction } from '../db/family-transaction';
import { feedLinks } from '../db/tables/calendars';
import { HttpError } from '../http/errors';
import type { Limits } from '../limits';
import type { EventRow } from './copies';
import { createCalendarError, createCalendarNotFoundError } from './errors';
import { matchCopies } from './matching';
import { addMovedPairs, listOmittedEvents, matchReplacement } from './moves';
import { type DatedReading, readEventRows, storeReading } from './storing';

interface AddRequest {
  fields: Fields<'calendarFeed'>;
  url: string | undefined;
  replaceId: string | null | undefined;
}

interface Overlap extends CalendarOverlap {
  /** Some events are copies beyond doubt, whatever a parent answers. */
  hasCopies: boolean;
}

export async function deleteFeedLinks({ familyId, db }: FamilyTransaction, feedIds: string[]): Promise<void> {
  await db.delete(feedLinks).where(and(eq(feedLinks.familyId, familyId), inArray(feedLinks.feedId, feedIds)));
}

/** What each answer would do to the upcoming events among `rows`. */
function countEffects(
  rows: readonly EventRow[],
  { events, clock }: DatedReading,
): Pick<CalendarOverlap, 'sharedCount' | 'removedCount' | 'movedCount' | 'supersededCount'> {
  const isUpcoming = (row: EventRow): boolean => !row.isRemoved && !clock.hasStarted(row);
  const replacedRows = new Set(matchReplacement(rows, events, clock).values());
  const pairs = addMovedPairs(rows, events, matchCopies(rows, events, clock), { clock, isConfirmed: true });
  return {
    sharedCount: replacedRows.size,
    removedCount: rows.filter((row) => isUpcoming(row) && !replacedRows.has(row)).length,
    movedCount: [...pairs].filter(([event, row]) => isUpcoming(row) && event.start !== row.start).length,
    supersededCount: listOmittedEvents(rows, events, pairs, clock).filter(isUpcoming).length,
  };
}

/** The athlete's calendar that has the link `url`, or else the one that `reading` is most likely a copy of. */
export async function findOverlap(
  write: FamilyTransaction,
  athleteId: string,
  url: string | undefined,
  reading: DatedReading,
): Promise<Overlap | undefined> {
  const feeds = await write.listBy('calendarFeed', 'athleteId', athleteId);
  const rowsByFeed = groupBy(await readEventRows(write, 'athleteId', athleteId), ({ feedId }) => feedId);
  const links = await write.db.select().from(feedLinks).where(eq(feedLinks.familyId, write.familyId));
  const overlaps = feeds.flatMap(({ id, name, hasLink }): Overlap | [] => {
    const rows = rowsByFeed.get(id) ?? [];
    const isSameLink = links.some((link) => link.feedId === id && link.url === url);
    const hasCopies = matchCopies(rows, reading.events, reading.clock).size > 0;
    if (!isSameLink && !hasCopies && !hasCommonContent({ name, events: rows }, reading)) return [];
    return { id, name, hasLink: !!hasLink, isSameLink, hasCopies, ...countEffects(rows, reading) };
  });
  overlaps.sort((a, b) => b.sharedCount - a.sharedCount || Number(a.hasLink) - Number(b.hasLink));
  return overlaps.find(({ isSameLink }) => isSameLink) ?? overlaps[0];
}

function selectReplacedId({ fields, replaceId }: AddRequest, overlap?: Overlap): string | undefined {
  if (overlap?.isSameLink) return overlap.id;
  if (replaceId !== undefined) return replaceId ?? undefined;
  if (fields.copyOfId || fields.isSeparate) return undefined;
  const losesNothing = overlap && !overlap.hasLink && overlap.hasCopies && overlap.removedCount === 0;
  return losesNothing ? overlap.id : undefined;
}

async function createFeed(write: FamilyTransaction, fields: Fields<'calendarFeed'>): Promise<string> {
  const feeds = await write.listBy('calendarFeed', 'athleteId', fields.athleteId);
  if (feeds.length >= FEED_LIMIT) throw createCalendarError('tooManyCalendars');
  const original = feeds.find((feed) => feed.id === fields.copyOfId);
  if (fields.copyOfId && !original) throw createCalendarNotFoundError();
  // The cursor only rises, so ids sort in the order in which calendars were added.
  const id = `${write.cursor}-${randomUUID()}`;
  await write.create('calendarFeed', [
    {
      reminderMinutes: original?.reminderMinutes,
      teamId: original?.teamId,
      ...fields,
      id,
      appliedAnswer: getScheduleAnswer(fields),
    },
  ]);
  return id;
}

/** Adds a calendar, or replaces the events and the link of one. A replaced calendar keeps all of its settings. */
export async function addCalendar(
  write: FamilyTransaction,
  request: AddRequest,
  reading: DatedReading,
  limits: Limits,
): Promise<CalendarOutcome> {
  const { fields, url } = request;
  const { athleteId, teamName = null } = fields;
  if (!(await write.get('athlete', athleteId)))
    throw new HttpError(404, 'notFound', 'This athlete has not reached the server yet. Sync, then try again.');
  const overlap = await findOverlap(write, athleteId, url, reading);
  const replacedId = selectReplacedId(request, overlap);
  if (replacedId && (await write.get('calendarFeed', replacedId))?.athleteId !== athleteId)
    throw createCalendarNotFoundError();

  const id = replacedId ?? (await createFeed(write, fields));
  await write.setServerFields('calendarFeed', id, { hasLink: url !== undefined, appliedTeamName: teamName });
  await deleteFeedLinks(write, [id]);
  if (url) await write.db.insert(feedLinks).values({ familyId: write.familyId, feedId: id, url });
  return storeReading(write, { id, athleteId }, reading, { limits, isRefresh: !!overlap?.isSameLink });
}
