import { z } from 'zod';
import { defineSetting } from '../local-settings';

const assessment = z.object({
  id: z.string(),
  /** Each rating's id is chosen in advance, so that rating a step again never adds a second rating. */
  steps: z.array(z.object({ skillId: z.string(), ratingId: z.string() })),
  /** The step to resume at. */
  index: z.number(),
  isFinished: z.boolean(),
  updatedOn: z.string(),
});
export type Assessment = z.infer<typeof assessment>;

/** The latest assessment of each athlete on this phone, by athlete id. */
export const ASSESSMENTS = defineSetting('assessments', z.record(z.string(), assessment), {});
