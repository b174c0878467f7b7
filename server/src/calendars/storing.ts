import type { CalendarOutcome } from '@cleatbook/domain/calendars/calls';
import { getScheduleAnswer } from '@cleatbook/domain/calendars/schedules';
import { createTitleContext, readTitle } from '@cleatbook/domain/calendars/titles/title-reader';
import { compareText } from '@cleatbook/domain/lists';
import { createTombstone } from '@cleatbook/domain/sync/deletion';
import { isSame } from '@cleatbook/domain/sync/equality';
import { getPlainFields } from '@cleatbook/domain/sync/record-parts';
import { type FamilyTransaction, SERVER_AUTHOR } from '../db/family-transaction';
import { isOverQuota } from '../db/quota';
import type { Limits } from '../limits';
import { createFamilyClock, type FamilyClock } from './clock';
import type { EventRow, References } from './copies';
import { createCalendarError } from './errors';
import type { Reading } from './reader';
import { reconcileAnswer } from './reconciliation';
import type { Feed } from './relations';
import { formatIso } from './times';
import { planUpdate } from './update-plan';

export interface DatedReading extends Reading {
  clock: FamilyClock;
}

/** Each table and column in which a family's record can hold an occurrence id. */
const REFERENCE_COLUMNS = [
  ['feed_event_notes', 'id'],
  ['absences', 'id'],
  ['workouts', 'coalesce(event_id, id)'],
  ['game_reviews', 'coalesce(event_id, id)'],
  ['game_logs', 'game_id'],
  ['videos', 'game_id'],
];
const SELECT_REFERENCED_IDS = REFERENCE_COLUMNS.map(
  ([table, column]) =>
    `select ${column} as id from ${table} where family_id = $1 and athlete_id = $2 and not deleted and ${column} like '%club-%'`,
).join(' union ');
const SELECT_HIDDEN_IDS =
  'select id from feed_event_notes where family_id = $1 and athlete_id = $2 and not deleted and hidden';

async function readReferences(write: FamilyTransaction, athleteId: string): Promise<References> {
  const { rows } = await write.client.query<{ id: string }>(SELECT_REFERENCED_IDS, [write.familyId, athleteId]);
  const hiddenNotes = await write.client.query<{ id: string }>(SELECT_HIDDEN_IDS, [write.familyId, athleteId]);
  return { ids: new Set(rows.map(({ id }) => id)), hiddenIds: new Set(hiddenNotes.rows.map(({ id }) => id)) };
}

/** The club events whose `field` equals `value`, in time order. */
export async function readEventRows(
  write: FamilyTransaction,
  field: 'athleteId' | 'feedId',
  value: string,
): Promise<EventRow[]> {
  return (await write.listBy('feedEvent', field, value))
    .map((event) => ({ ...getPlainFields('feedEvent', event), id: event.id }) as EventRow)
    .sort((a, b) => compareText(a.start, b.start) || compareText(a.id, b.id));
}

/** A new UID alone moves no cursor, or a feed that makes them up would be sent to every phone every hour. */
async function updateSourceKeys(write: FamilyTransaction, rows: readonly EventRow[]): Promise<void> {
  if (rows.length === 0) return;
  await write.client.query(
    `update feed_events set source_key = incoming.key from unnest($2::text[], $3::text[]) as incoming(id, key)
     where family_id = $1 and feed_events.id = incoming.id`,
    [write.familyId, rows.map(({ id }) => id), rows.map(({ sourceKey }) => sourceKey)],
  );
}

function deleteEvents(write: FamilyTransaction, ids: readonly string[]): Promise<void> {
  const tombstones = ids.map((id) => createTombstone({ id, recordType: 'feedEvent' }, formatIso(write.now)));
  return write.put(tombstones.map((tombstone) => ({ ...tombstone, updatedBy: SERVER_AUTHOR })));
}

/** Brings a calendar's events into line with a reading, writing only those that differ, and nothing if none does. */
export async function storeReading(
  write: FamilyTransaction,
  { id: feedId, athleteId, refreshedAt, lastError }: Pick<Feed, 'id' | 'athleteId' | 'refreshedAt' | 'lastError'>,
  reading: DatedReading,
  { limits, isRefresh }: { limits: Limits; isRefresh: boolean },
): Promise<CalendarOutcome> {
  const { clock } = reading;
  const storedRows = await readEventRows(write, 'athleteId', athleteId);
  const references = await readReferences(write, athleteId);
  const feeds = await write.listBy('calendarFeed', 'athleteId', athleteId);
  const plan = planUpdate({ athleteId, feedId, reading, clock, storedRows, feeds, references, isRefresh });

  const growth = plan.insertedCount - plan.deletedIds.length;
  if (growth > 0 && storedRows.length + growth > limits.clubEventsPerAthlete)
    throw createCalendarError('tooManyClubEvents');
  if (plan.insertedCount > 0 && isOverQuota(write.usage, limits)) throw createCalendarError('overQuota');

  await updateSourceKeys(write, plan.rekeyedRows);
  await write.create('feedEvent', plan.writtenRows);
  await deleteEvents(write, plan.deletedIds);
  const isUpdated = plan.writtenRows.length + plan.deletedIds.length > 0 || !!lastError || !refreshedAt;
  await write.setServerFields('calendarFeed', feedId, {
    refreshedAt: isUpdated ? formatIso(clock.now) : refreshedAt,
    lastError: null,
    unreadableCount: reading.unreadable.length || null,
  });
  return { id: feedId, ...plan.counts };
}

/** Reads the stored titles again after a parent has changed `feed.teamName`. A file has no refresh that would. */
export async function applyTeamName(write: FamilyTransaction, feed: Feed): Promise<void> {
  const { id, name, teamName = null, appliedTeamName = null } = feed;
  if (teamName === appliedTeamName) return;
  const rows = await readEventRows(write, 'feedId', id);
  const context = createTitleContext(rows, { calendarName: name, teamName });
  const changedRows = rows.flatMap((row) => {
    const { type, opponent, homeAway } = readTitle(row, context);
    const updatedRow = { ...row, type, opponent, homeAway };
    // Release 1.0 stored an opponent from the description without the description.
    const hasLostSource = !row.description && !!row.opponent && !row.title.includes(row.opponent);
    return hasLostSource || isSame(row, updatedRow) ? [] : updatedRow;
  });
  await write.create('feedEvent', changedRows);
  await write.setServerFields('calendarFeed', id, { appliedTeamName: teamName });
}

/**
 * Links the stored events again for each of the athlete's calendars whose answer has changed. That includes, once, a
 * calendar that an earlier release stored.
 */
export async function applyScheduleAnswers(write: FamilyTransaction, athleteId: string): Promise<void> {
  const feeds = (await write.listBy('calendarFeed', 'athleteId', athleteId)).sort((a, b) => compareText(a.id, b.id));
  for (const feed of feeds.slice(1)) {
    const appliedAnswer = getScheduleAnswer(feed);
    if (appliedAnswer === feed.appliedAnswer) continue;
    const clock = createFamilyClock(write.now, (await write.get('family', write.familyId))?.timeZone ?? 'UTC');
    const storedRows = await readEventRows(write, 'athleteId', athleteId);
    const references = await readReferences(write, athleteId);
    const rows = storedRows.map((row) => ({ ...row }));
    reconcileAnswer(rows, { feedId: feed.id, feeds, storedRows, references, clock });
    const changedRows = rows.filter((row, index) => !isSame(row, storedRows[index]));
    await write.create('feedEvent', changedRows);
    await write.setServerFields('calendarFeed', feed.id, { appliedAnswer });
  }
}
