import { Readable } from 'node:stream';
import { RECORD_TYPES } from '@cleatbook/domain/records/registry';
import { PULL_BYTE_LIMIT, type PullReply, type PullRequest } from '@cleatbook/domain/sync/protocol';
import type { Queryable } from '../db/database';
import { selectAcross, unionRecordTables } from '../db/record-statements';

export const PAGE_RECORD_LIMIT = 5000;
/** A continuation is the cursor and the id of the last record that was sent. */
export const CONTINUATION_PATTERN = /^(\d{1,15})\/([\w.:@-]{1,160})$/;

/** Bounds the rows that are read to fill a page. Records average over 300 bytes, and smaller ones only shorten it. */
const MIN_AVERAGE_RECORD_BYTES = 240;
const RESYNC_REPLY = JSON.stringify({ records: [], cursor: 0, more: false, resync: true } satisfies PullReply);

/** `cursor > 0` is the predicate of each table's index on changes. */
const AFTER_START = 'cursor > 0 and (cursor, id) > ($2::bigint, $3::text)';

/**
 * Records are ordered by cursor and id. The stored sizes decide where the page ends, and only then are its records
 * serialized. Records of different types with the same cursor and id are window peers, so they stay on one page.
 */
const SELECT_PAGE = {
  name: 'sync.page',
  text: `
    with candidates as (
      select cursor, id,
        rank() over running = 1
          or (sum(json_bytes) over running <= $5 and count(*) over running <= $6::int - ${RECORD_TYPES.length}) as fits
      from (
        ${unionRecordTables(
          (tableName) =>
            `select cursor, id, json_bytes from ${tableName}
             where family_id = $1 and ${AFTER_START} and cursor <= $4 order by cursor, id limit $6::int`,
        )}
        order by cursor, id limit $6::int
      ) changed
      window running as (order by cursor, id)
    ),
    last_record as (select cursor, id from candidates where fits order by cursor desc, id desc limit 1),
    next_record as (select min(cursor) as cursor from candidates where not fits)
    select
      (select count(*) from issued_cursors where family_id = $1 and cursor = any($7)) = cardinality($7::bigint[]) as "isKnown",
      (select cursor::float8 from spaces where id = $1) as "familyCursor",
      (select max(cursor)::float8 from candidates where cursor < next_record.cursor) as "completeCursor",
      next_record.cursor::float8 as "nextCursor",
      last_record.cursor::float8 as "lastCursor",
      last_record.id as "lastId",
      (select string_agg(record::text, ',') from (${selectAcross(
        RECORD_TYPES,
        `${AFTER_START} and (cursor, id) <= (last_record.cursor, last_record.id) order by cursor, id limit $6::int`,
      )}) page) as records
    from next_record left join last_record on true`,
};

interface PageRow {
  isKnown: boolean;
  familyCursor: number | null;
  /** The newest write that ends on this page. */
  completeCursor: number | null;
  /** The write of the first record past this page. */
  nextCursor: number | null;
  lastCursor: number | null;
  lastId: string | null;
  records: string | null;
}

interface Page extends Omit<PullReply, 'records'> {
  /** Comma-separated JSON objects. PostgreSQL serializes the records, and nothing here parses them. */
  recordsJson: string;
}

type PageRequest = Omit<PullRequest, 'wait'>;

/** Returns undefined if the request names a cursor that this database does not have. */
async function readPage(
  client: Queryable,
  familyId: string,
  { since, seen, after, maxBytes = PULL_BYTE_LIMIT }: PageRequest,
  maxCursor = Number.MAX_SAFE_INTEGER,
): Promise<Page | undefined> {
  const [, afterCursor, afterId = ''] = CONTINUATION_PATTERN.exec(after ?? '') ?? [];
  const byteLimit = Math.min(maxBytes, PULL_BYTE_LIMIT);
  const candidateLimit =
    Math.min(PAGE_RECORD_LIMIT, Math.ceil(byteLimit / MIN_AVERAGE_RECORD_BYTES)) + RECORD_TYPES.length;
  const claimedCursors = [...new Set([since, seen, Number(afterCursor)])].filter(Boolean);
  const values = [familyId, afterCursor ?? since + 1, afterId, maxCursor, byteLimit, candidateLimit, claimedCursors];

  const [row] = (await client.query<PageRow>({ ...SELECT_PAGE, values })).rows;
  if (!row?.isKnown || row.familyCursor === null) return undefined;
  const recordsJson = row.records ?? '';
  if (row.nextCursor === null)
    return { recordsJson, cursor: Math.min(maxCursor, row.familyCursor), more: maxCursor < row.familyCursor };
  const page = { recordsJson, cursor: row.completeCursor ?? since, more: true };
  const endsInsideWrite = row.nextCursor === row.lastCursor;
  return endsInsideWrite ? { ...page, after: `${row.lastCursor}/${row.lastId}`, seen: row.nextCursor } : page;
}

const REPLY_START = '{"records":[';

function formatReplyEnd({ cursor, more, after, seen }: Page): string {
  return `],${JSON.stringify({ cursor, more, after, seen }).slice(1)}`;
}

/** Extends `firstPage` to the end of the write that it ends in, holding one page in memory at a time. */
async function* streamToEndOfWrite(client: Queryable, familyId: string, firstPage: Page): AsyncGenerator<string> {
  let page = firstPage;
  yield REPLY_START + page.recordsJson;
  while (page.after) {
    const nextPage = await readPage(client, familyId, { since: page.cursor, after: page.after }, page.seen);
    if (!nextPage) throw new Error('The cursor of a streamed pull no longer exists.');
    page = nextPage;
    if (page.recordsJson) yield `,${page.recordsJson}`;
  }
  yield formatReplyEnd(page);
}

/** The JSON reply to a pull. A caller that sends no `maxBytes` may not know continuations, so it gets whole writes. */
export async function readPullReply(
  client: Queryable,
  familyId: string,
  request: PageRequest,
): Promise<string | Readable> {
  const page = await readPage(client, familyId, request);
  if (!page) return RESYNC_REPLY;
  if (page.after && request.maxBytes === undefined)
    return Readable.from(streamToEndOfWrite(client, familyId, page), { objectMode: false });
  return REPLY_START + page.recordsJson + formatReplyEnd(page);
}
