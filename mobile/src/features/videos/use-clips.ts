import { memoize } from '@cleatbook/domain/lists';
import type { Video } from '@cleatbook/domain/videos/library';
import { useEffect, useMemo, useState } from 'react';
import { useStore } from 'zustand';
import type { ClipFrame, ClipPlace } from '@/services/clips';
import type { Services } from '@/services/services';
import { ClipFrames } from '@/store/clip-frames';
import type { Session } from '@/store/session';
import { clipAddress } from '@/store/upload-api';
import { type ClipStatus, clipStatus } from '@/store/upload-status';
import { Uploads } from '@/store/uploads';
import { useServices, useSession } from '@/features/app/context';
import { useSetting, useSettingSelector } from '@/features/records/use-records';
import { SYNC_ENABLED } from '@/store/settings/sync';
import { LOCAL_CLIPS } from '@/store/settings/videos';

export const getClipWorkers = memoize((services: Services) =>
  memoize((session: Session) => ({ uploads: new Uploads(session, services), frames: new ClipFrames(services.clips) })),
);

export function useUploads(): Uploads {
  return getClipWorkers(useServices())(useSession()).uploads;
}

export interface Clip extends ClipStatus {
  /** Where it can be played from, if anywhere. */
  place: ClipPlace | undefined;
  onRetry(): void;
}

/** Nothing for a link. */
export function useClip(video: Video | undefined): Clip | undefined {
  const session = useSession();
  const uploads = useUploads();
  const [isSyncOn] = useSetting(SYNC_ENABLED);
  const { id, storageKey } = video ?? {};
  const held = useSettingSelector(LOCAL_CLIPS, () => uploads.localClips.saved.find(({ videoId }) => videoId === id));
  const percent = useStore(uploads.progress, (progress) => held && progress[held.name]);
  const stream = useMemo(
    () => (id && storageKey ? clipAddress(session, id, 'stream') : undefined),
    [session, id, storageKey],
  );
  if (video?.source !== 'upload') return undefined;
  return {
    ...clipStatus(video, held, percent, isSyncOn),
    place: held?.name ?? stream,
    onRetry: () => held && uploads.retry(held.name),
  };
}

export function useClipFrame(place: ClipPlace | undefined): ClipFrame {
  const session = useSession();
  const { frames } = getClipWorkers(useServices())(session);
  const [isSyncOn] = useSetting(SYNC_ENABLED);
  const isOnline = useStore(session.sync.state, ({ connection }) => connection === 'online');
  const [made, setMade] = useState<{ key: string; frame: ClipFrame }>();
  const key = typeof place === 'string' ? place : (place?.uri ?? '');
  const isInReach = typeof place === 'string' || (isSyncOn && isOnline);
  useEffect(() => {
    if (!place || !isInReach) return undefined;
    const shown = new AbortController();
    void frames.make(key, place, shown.signal).then((frame) => shown.signal.aborted || setMade({ key, frame }));
    return () => shown.abort();
  }, [frames, key, place, isInReach]);
  return made?.key === key ? made.frame : frames.known(key);
}
