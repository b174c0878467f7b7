import type { Limits } from '../limits';
import type { FamilyUsage } from './family-transaction';

export const OVER_QUOTA_MESSAGE =
  'Your family has stored as much as this server allows. Delete what you no longer need, and erase it in Recently deleted.';

/** Checked before a transaction writes, so a family can exceed its quota by one write. */
export function isOverQuota({ recordCount, recordBytes }: FamilyUsage, limits: Limits): boolean {
  return recordCount >= limits.recordsPerFamily || recordBytes >= limits.recordBytesPerFamily;
}
