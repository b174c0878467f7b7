import { z } from 'zod';
import { instant, recordId } from '../records/fields';
import type { SyncRecord } from '../records/registry';
import { stamps } from './stamps';

export const PUSH_RECORD_LIMIT = 500;
export const PUSH_BYTE_LIMIT = 16 * 1024 * 1024;
/** The largest page of a pull, in bytes of JSON before compression. */
export const PULL_BYTE_LIMIT = 2 * 1024 * 1024;
export const POLL_SECONDS = 5;

export const envelope = z.object({
  recordType: z.string('A record needs a recordType.'),
  id: recordId,
  updatedAt: instant,
  deleted: z.boolean('deleted must be true or false.').default(false),
  stamps: stamps.nullish(),
});

export const pushReply = z.object({
  rejected: z.array(z.object({ recordType: z.string(), id: z.string(), reason: z.string() })),
  cursor: z.number().describe('The family’s cursor once this push was stored. Send it as `seen` with the next pull.'),
});
export type PushReply = z.infer<typeof pushReply>;
export type Rejection = PushReply['rejected'][number];

export interface PullRequest {
  since: number;
  /** Seconds for which the server may hold an empty pull. */
  wait: number;
  /** A later cursor that the phone relies on, such as its last push's. A server that does not know it has lost data. */
  seen?: number;
  /** Lowers PULL_BYTE_LIMIT, and lets a page end inside a write. A page holds at least one record, whatever its size. */
  maxBytes?: number;
  /** The previous reply's `after`, sent with that reply's `cursor` as `since`. */
  after?: string;
}

export interface PullReply {
  records: SyncRecord[];
  /** Advances only past whole writes. */
  cursor: number;
  more: boolean;
  /** An opaque continuation, present when the page ended inside a write. */
  after?: string;
  /** Present with `after`: the cursor of the write that the page ended in. */
  seen?: number;
  resync?: boolean;
}

export function nextCursor(now: number, last: number): number {
  return Math.max(now, last + 1);
}
