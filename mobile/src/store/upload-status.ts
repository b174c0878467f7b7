import type { Video } from '@cleatbook/domain/videos/library';
import type { LocalClip } from './settings/videos';

export interface ClipStatus {
  /** `elsewhere` is a clip that another phone has yet to send, and `local` one that waits for sync to be turned on. */
  stage: 'done' | 'compressing' | 'uploading' | 'waiting' | 'local' | 'failed' | 'elsewhere' | 'missing';
  percent?: number;
  failure?: string;
}

export function clipStatus(
  video: Video,
  held: LocalClip | undefined,
  percent: number | undefined,
  isSyncOn: boolean,
): ClipStatus {
  if (video.storageKey) return { stage: 'done' };
  if (!held) return { stage: video.clipMissing ? 'missing' : 'elsewhere' };
  if (held.failure) return { stage: 'failed', failure: held.failure };
  if (percent !== undefined) return { stage: held.isCompressed ? 'uploading' : 'compressing', percent };
  return { stage: isSyncOn ? 'waiting' : 'local' };
}
