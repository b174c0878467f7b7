import { pluralize } from '@cleatbook/domain/words';
import Download from 'lucide-react-native/icons/download';
import type { ReactNode } from 'react';
import { Icon } from '@/components/icon';
import { ask } from '@/components/overlay/dialog';
import { Row } from '@/components/page/row';
import { useSession } from '@/features/app/context';
import { useList } from '@/features/records/use-records';
import { SAVED_VIDEO_IDS } from '@/store/settings/videos';
import { useClipExport } from './use-clip-export';
import { useUploads } from './use-clips';
import { useUnsentClips } from './use-unsent-clips';

/** Saves one athlete's clips, or the whole family's, to the phone's photos. It renders nothing if there are none. */
export function SaveClipsRow({ athleteId }: { athleteId?: string }): ReactNode {
  const { settings } = useSession();
  const uploads = useUploads();
  const { saveToPhotos, progressPanel } = useClipExport();
  const unsentVideoIds = new Set(useUnsentClips().map(({ videoId }) => videoId));
  const videos = useList('video', athleteId).filter(({ id, storageKey }) => storageKey || unsentVideoIds.has(id));
  if (videos.length === 0) return null;

  async function askAndSave(): Promise<void> {
    const savedVideoIds = new Set(settings.get(SAVED_VIDEO_IDS));
    const newVideos = videos.filter(({ id }) => !savedVideoIds.has(id));
    const answers = [
      { value: videos, title: `Save ${pluralize(videos.length, 'clip')}${newVideos.length > 0 ? '' : ' again'}` },
    ];
    if (newVideos.length > 0 && newVideos.length < videos.length)
      answers.unshift({ value: newVideos, title: `Save the ${newVideos.length} not saved yet` });
    const message = uploads.state.getState().isOnMobileData
      ? 'You are not on Wi-Fi, so this uses mobile data.'
      : undefined;
    const chosenVideos = await ask({ title: 'Save to your photos?', message }, answers);
    if (chosenVideos) saveToPhotos(chosenVideos);
  }

  return (
    <>
      <Row
        title="Save all clips to photos"
        end={<Icon glyph={Download} tone="muted" />}
        onPress={() => void askAndSave()}
      />
      {progressPanel}
    </>
  );
}
