import type { FieldValues } from '@cleatbook/domain/records/definition';
import { getRecordKey, type SyncRecord } from '@cleatbook/domain/records/registry';
import { repairRecords } from '@cleatbook/domain/sync/repair';
import { z } from 'zod';
import { getSeenTexts } from '../drafts';
import type { Draft } from '../settings/drafts';
import type { ChunkV1, ChunkV2, Entry, StoredValues } from './formats';

/** Format 1 named a draft by its route, as in `draft/(sheets)/review/{athleteId:"sam",id:"game"}`. */
const DRAFT_NAME = /^draft\/\(sheets\)\/([\w-]+)\/\{(.*)\}$/;
const DRAFT_PARAM = /(\w+):"([^"]*)"/g;

const RECORD_TYPES_BY_ROUTE: Record<string, string> = {
  'auto-report': 'reportSchedule',
  calendar: 'calendarFeed',
  coach: 'coachContact',
  name: 'member',
  rating: 'skillRating',
  review: 'gameReview',
};

const draftV1 = z.object({
  opened: z.object({
    id: z.string(),
    seen: z.custom<SyncRecord>().optional(),
    initial: z.record(z.string(), z.unknown()),
    /** Only the form for a family's own event has it. */
    athleteId: z.string().optional(),
  }),
  draft: z.record(z.string(), z.unknown()),
});

function repairEntry(entry: Entry, now: number): Entry {
  const [record = entry.record, server] = repairRecords(
    entry.server ? [entry.record, entry.server] : [entry.record],
    now,
  );
  return { ...entry, record, server };
}

/** Unwraps the confirmed records, and repairs the times and timestamps that the server no longer accepts. */
export function migrateChunkToV2({ seen, entries }: ChunkV1, now: number): ChunkV2 {
  const confirmedRecords = entries.filter((entry) => !entry.unsent).map((entry) => entry.record);
  const pending = entries.filter((entry) => entry.unsent).map((entry) => repairEntry(entry, now));
  return { format: 2, seen, groups: [{ shared: {}, records: repairRecords(confirmedRecords, now) }], pending };
}

function migrateDraft(name: string, value: unknown, now: number): Draft | undefined {
  const [, routeName, paramsText = ''] = DRAFT_NAME.exec(name) ?? [];
  const { data } = draftV1.safeParse(value);
  if (!routeName || !data) return undefined;
  const { id, seen, initial, athleteId } = data.opened;
  const isClubEventNote = routeName === 'event' && !athleteId;
  const params = Array.from(paramsText.matchAll(DRAFT_PARAM), ([, param, text]) => [param, text]);
  return {
    recordType: isClubEventNote ? 'feedEventNote' : (RECORD_TYPES_BY_ROUTE[routeName] ?? routeName),
    id,
    changes: data.draft,
    seenTexts: getSeenTexts(seen, data.draft),
    defaults: seen ? undefined : { athleteId, ...initial },
    route: { pathname: `/${routeName}`, params: Object.fromEntries(params) as Record<string, string> },
    savedAt: now,
  };
}

/** Joins the pull's state into one `checkpoint`, and keys the drafts by record in one `drafts`. */
export function migrateValuesToV2(
  { cursor = 0, memberId, setAside, ...otherValues }: StoredValues,
  now: number,
): StoredValues {
  const values: FieldValues = {};
  const drafts: Record<string, Draft> = {};
  for (const [name, value] of Object.entries(otherValues)) {
    const draft = migrateDraft(name, value, now);
    if (!draft) {
      values[name] = value;
      continue;
    }
    // Two routes could each have a draft of one record.
    const { changes, seenTexts } = drafts[getRecordKey(draft)] ?? {};
    drafts[getRecordKey(draft)] = {
      ...draft,
      changes: { ...changes, ...draft.changes },
      seenTexts: { ...seenTexts, ...draft.seenTexts },
    };
  }
  return { checkpoint: { cursor, memberId, setAside }, drafts, ...values };
}
