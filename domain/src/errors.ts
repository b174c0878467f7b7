import { z } from 'zod';

/** What the server answers when it refuses a call. `message` is a sentence for the user. */
export const errorReply = z.object({ code: z.string(), message: z.string() });

/** Why a token no longer works. A phone wipes its records for these codes and no others. */
export const REVOCATION_REASONS = ['removed', 'familyDeleted'] as const;
export type RevocationReason = (typeof REVOCATION_REASONS)[number];

export function isRevocationReason(code: string): code is RevocationReason {
  return (REVOCATION_REASONS as readonly string[]).includes(code);
}

export const REVOCATION_MESSAGES: Record<RevocationReason, string> = {
  removed: 'This phone is no longer in the family.',
  familyDeleted: 'This family has been deleted.',
};
