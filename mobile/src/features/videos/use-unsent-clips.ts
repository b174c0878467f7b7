import { useShallow } from 'zustand/react/shallow';
import { useRecordStore, useSetting } from '@/features/records/use-records';
import { listUnsentClips } from '@/store/local-clip-store';
import { LOCAL_CLIPS, type LocalClip } from '@/store/settings/videos';

/** The clips that only this phone has. */
export function useUnsentClips(): readonly LocalClip[] {
  const [localClips] = useSetting(LOCAL_CLIPS);
  return useRecordStore(useShallow(({ recordSet }) => listUnsentClips(recordSet, localClips)));
}
