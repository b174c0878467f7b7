import { z } from 'zod';
import { instant, longTextField } from '../records/fields';

export const REPLACED_LIMIT = 200;
export const OTHERS_LIMIT = 50;

const proseStamp = z.object({
  /** When the text that shows was written. */
  at: instant,
  /** The versions that were edited or dismissed on the way to it. */
  from: z
    .array(z.string().regex(/^[\w.:/-]{1,40}$/))
    .max(REPLACED_LIMIT)
    .optional(),
  /** Texts written without sight of it: "Another version". */
  others: z
    .array(z.object({ at: instant, text: longTextField('Another version') }))
    .max(OTHERS_LIMIT)
    .optional(),
});

/** When each part of a record last changed. Empty stamps say that all it holds was first written at `updatedAt`. */
export const stamps = z.object({
  fields: instant.optional(),
  prose: z.record(z.string().regex(/^\w{1,40}$/), proseStamp).optional(),
});
export type Stamps = z.infer<typeof stamps>;

export function newest(all: readonly (string | undefined)[]): string {
  return all.reduce<string>((latest, stamp) => (stamp && stamp > latest ? stamp : latest), '');
}

/** Above whatever it replaces, so that a wrong clock can neither lock a record nor lose an edit. */
export function nextStamp(now: number, ...replaced: (string | undefined)[]): string {
  const latest = newest(replaced);
  return new Date(Math.max(now, latest ? Date.parse(latest) + 1 : 0)).toISOString();
}
