import { z } from 'zod';
import { defineSetting } from '../local-settings';

const localClip = z.object({
  name: z.string(),
  videoId: z.string(),
  /** When it was picked, while its form is still unsaved. */
  draftAt: z.number().optional(),
  compressionsBegun: z.number().optional(),
  isCompressed: z.boolean().optional(),
  failedTries: z.number().optional(),
  /** Why it has stopped trying. */
  failure: z.string().optional(),
});
export type LocalClip = z.infer<typeof localClip>;

export const LOCAL_CLIPS = defineSetting('heldClips', z.array(localClip).readonly(), []);
