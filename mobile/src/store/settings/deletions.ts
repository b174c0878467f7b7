import { z } from 'zod';
import { defineSetting } from '../local-settings';

/** The timestamps of this phone's latest edits, in milliseconds. They identify its edits inside a merged record. */
export const OWN_EDIT_TIMES = defineSetting('ownEditTimes', z.array(z.number()), []);

const coveringDeletion = z.object({
  recordType: z.string(),
  id: z.string(),
  /** Of the deleted record, so that deleting it again makes a new notice. */
  updatedAt: z.string(),
  isDismissed: z.boolean(),
});
export type CoveringDeletion = z.infer<typeof coveringDeletion>;

/** Deletions by other members that covered an edit of this phone which they had not seen. */
export const COVERING_DELETIONS = defineSetting('coveringDeletions', z.array(coveringDeletion), []);
