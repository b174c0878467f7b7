import { type Day, shiftDay } from '@cleatbook/domain/days';
import type { Video } from '@cleatbook/domain/videos/library';
import type { LocalClip, PreparedClip } from './settings/videos';

/** About 100 seconds of compressed video. */
const MAX_MOBILE_DATA_BYTES = 50 * 1024 * 1024;
/** A clip that has not arrived this long after its video's last edit is no longer expected. */
const MAX_ARRIVAL_DAYS = 30;

export interface ClipStatus {
  /** `elsewhere` is a clip that another phone has yet to send, and `local` one that waits for sync to be turned on. */
  stage: 'done' | 'preparing' | 'uploading' | 'waiting' | 'needsWifi' | 'local' | 'failed' | 'elsewhere' | 'missing';
  percent?: number;
  failure?: string;
}

interface ClipFacts {
  localClip: LocalClip | undefined;
  percent: number | undefined;
  isSyncEnabled: boolean;
  isOnMobileData: boolean | undefined;
  today: Day;
}

export function isPrepared(clip: LocalClip): clip is PreparedClip {
  return clip.byteCount !== undefined && clip.uploadId !== undefined;
}

export function needsWifi({ byteCount = 0, mayUseMobileData }: LocalClip): boolean {
  return byteCount > MAX_MOBILE_DATA_BYTES && !mayUseMobileData;
}

/** Erasing a video removes its clip everywhere, even if a later edit from an offline phone revives the record. */
function isClipExpected({ clipMissing, stamps, updatedAt }: Video, today: Day): boolean {
  const isMissing = clipMissing ?? stamps?.erasedAt !== undefined;
  return !isMissing && updatedAt >= shiftDay(today, -MAX_ARRIVAL_DAYS);
}

export function getClipStatus(video: Video, facts: ClipFacts): ClipStatus {
  const { localClip, percent } = facts;
  if (video.storageKey) return { stage: 'done' };
  if (!localClip) return { stage: isClipExpected(video, facts.today) ? 'elsewhere' : 'missing' };
  if (localClip.failure) return { stage: 'failed', failure: localClip.failure };
  if (percent !== undefined) return { stage: isPrepared(localClip) ? 'uploading' : 'preparing', percent };
  if (!facts.isSyncEnabled) return { stage: 'local' };
  return { stage: facts.isOnMobileData && needsWifi(localClip) ? 'needsWifi' : 'waiting' };
}
