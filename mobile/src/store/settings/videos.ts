import { z } from 'zod';
import { defineSetting } from '../local-settings';

const localClip = z.object({
  name: z.string(),
  videoId: z.string(),
  /** Identifies this file to the server. A clip that release 1 stored gets one when it is prepared. */
  uploadId: z.string().optional(),
  /** When it was picked, while its form is still unsaved. */
  draftAt: z.number().optional(),
  compressionsBegun: z.number().optional(),
  isCompressed: z.boolean().optional(),
  /** Set once the clip is prepared. Its file does not change after that. */
  byteCount: z.number().optional(),
  /** The user chose not to wait for Wi-Fi. */
  mayUseMobileData: z.boolean().optional(),
  /** Why the upload has stopped, as a sentence for the user. */
  failure: z.string().optional(),
  /** Only the user's Retry tries again. */
  isFailurePermanent: z.boolean().optional(),
});
export type LocalClip = z.infer<typeof localClip>;
export type PreparedClip = LocalClip & { uploadId: string; byteCount: number };

export const LOCAL_CLIPS = defineSetting('heldClips', z.array(localClip).readonly(), []);
/** The videos whose clips this phone has saved to its photos. */
export const SAVED_VIDEO_IDS = defineSetting('savedVideoIds', z.array(z.string()).readonly(), []);
