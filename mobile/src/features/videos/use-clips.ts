import { memoize } from '@cleatbook/domain/lists';
import type { Video } from '@cleatbook/domain/videos/library';
import { useEffect, useMemo, useState } from 'react';
import { useStore } from 'zustand';
import { useSession } from '@/features/app/context';
import { useSetting, useSettingSelector } from '@/features/records/use-records';
import type { ClipFrame, ClipSource } from '@/services/clips';
import { useServices } from '@/services/context';
import type { Services } from '@/services/services';
import { useToday } from '@/services/use-clock';
import { ClipFrames } from '@/store/clip-frames';
import type { Session } from '@/store/session';
import { SYNC_ENABLED } from '@/store/settings/sync';
import { LOCAL_CLIPS } from '@/store/settings/videos';
import { getStreamAddress } from '@/store/upload-api';
import { type ClipStatus, getClipStatus } from '@/store/upload-status';
import { Uploads } from '@/store/uploads';

export const getClipWorkers = memoize((services: Services) =>
  memoize((session: Session) => ({ uploads: new Uploads(session, services), frames: new ClipFrames(services.clips) })),
);

export function useUploads(): Uploads {
  return getClipWorkers(useServices())(useSession()).uploads;
}

export interface Clip extends ClipStatus {
  /** Undefined if it is neither on this phone nor on the server. */
  source: ClipSource | undefined;
  /** What the user can do about an upload that has stopped. */
  action: { title: string; onPress(): void } | undefined;
}

function getAction(uploads: Uploads, name: string, { stage }: ClipStatus): Clip['action'] {
  if (stage === 'failed') return { title: 'Retry', onPress: () => uploads.retryUpload(name) };
  if (stage === 'needsWifi') return { title: 'Send now', onPress: () => uploads.allowMobileData(name) };
  return undefined;
}

/** Undefined for a link. */
export function useClip(video: Video | undefined): Clip | undefined {
  const session = useSession();
  const uploads = useUploads();
  const today = useToday();
  const [isSyncEnabled] = useSetting(SYNC_ENABLED);
  const { id, storageKey } = video ?? {};
  const localClip = useSettingSelector(LOCAL_CLIPS, () => uploads.localClips.findClip(id));
  const percent = useStore(uploads.state, ({ percents }) => localClip && percents[localClip.name]);
  const isOnMobileData = useStore(uploads.state, (state) => localClip && state.isOnMobileData);
  const streamAddress = useMemo(
    () => (id && storageKey ? getStreamAddress(session, id) : undefined),
    [session, id, storageKey],
  );
  if (video?.source !== 'upload') return undefined;
  const status = getClipStatus(video, { localClip, percent, isSyncEnabled, isOnMobileData, today });
  return {
    ...status,
    source: localClip?.name ?? streamAddress,
    action: localClip && getAction(uploads, localClip.name, status),
  };
}

export function useClipFrame(source: ClipSource | undefined): ClipFrame {
  const session = useSession();
  const { frames } = getClipWorkers(useServices())(session);
  const [isSyncEnabled] = useSetting(SYNC_ENABLED);
  const isOnline = useStore(session.sync.state, ({ connection }) => connection === 'online');
  const [loaded, setLoaded] = useState<{ key: string; frame: ClipFrame }>();
  const key = typeof source === 'string' ? source : (source?.uri ?? '');
  const isReachable = typeof source === 'string' || (isSyncEnabled && isOnline);
  useEffect(() => {
    if (!source || !isReachable) return undefined;
    const controller = new AbortController();
    void frames.loadFrame(key, source, controller.signal).then((frame) => {
      if (!controller.signal.aborted) setLoaded({ key, frame });
    });
    return () => controller.abort();
  }, [frames, key, source, isReachable]);
  return loaded?.key === key ? loaded.frame : frames.getCachedFrame(key);
}
