import { z } from 'zod';
import { defineSetting } from '../local-settings';

const fieldValues = z.record(z.string(), z.unknown());

const draft = z.object({
  recordType: z.string(),
  id: z.string(),
  /** The form's unvalidated input, only for the fields that the user changed. */
  changes: fieldValues,
  /** For each changed long text that was not blank, the version that the user started from. */
  seenTexts: z.record(z.string(), z.object({ at: z.string(), text: z.string().nullish() })),
  /** What the form was prefilled with. Present only if the record did not exist. */
  defaults: fieldValues.optional(),
  /** Opens the form again. */
  route: z.object({ pathname: z.string(), params: z.record(z.string(), z.string()) }),
  savedAt: z.number(),
});
export type Draft = z.infer<typeof draft>;

/** By record key. */
export const DRAFTS = defineSetting('drafts', z.record(z.string(), draft), {});
