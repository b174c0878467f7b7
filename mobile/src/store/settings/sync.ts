import { z } from 'zod';
import { defineSetting } from '../local-settings';

export const SYNC_ENABLED = defineSetting('syncEnabled', z.boolean(), true);
/** Absent until the first sync has finished. */
export const LAST_SYNC_AT = defineSetting('lastSyncAt', z.number());

const checkpoint = z.object({
  cursor: z.number(),
  /** The server's continuation, when the last page ended inside a write. */
  after: z.string().optional(),
  /** The member as whom the records were last synced. */
  memberId: z.string().optional(),
  /** Records were dropped that the server may still have, so the next cycle pulls from 0. */
  needsFullPull: z.boolean().optional(),
  /** The numbers of the unreadable chunks for which the pull has already been restarted. */
  setAside: z.array(z.number()).optional(),
});
export type Checkpoint = z.infer<typeof checkpoint>;

/** Only the record store sets it. Its parts share a key so that they are written atomically. */
export const CHECKPOINT = defineSetting('checkpoint', checkpoint, { cursor: 0 });
