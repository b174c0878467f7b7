import { z } from 'zod';

/** What the server answers when it refuses a call. `message` is a sentence for the user. */
export const errorReply = z.object({ code: z.string(), message: z.string() });

/** Why a token no longer works. A phone wipes its records for these codes and no others. */
export const FAREWELLS = ['removed', 'familyDeleted'] as const;
export type Farewell = (typeof FAREWELLS)[number];

export function isFarewell(code: string): code is Farewell {
  return (FAREWELLS as readonly string[]).includes(code);
}

export const FAREWELL_MESSAGES: Record<Farewell, string> = {
  removed: 'This phone is no longer in the family.',
  familyDeleted: 'This family has been deleted.',
};
