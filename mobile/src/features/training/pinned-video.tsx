import { shortName } from '@cleatbook/domain/athletes/roster';
import { findPinnedVideo } from '@cleatbook/domain/training/drill-settings';
import { newestVideos } from '@cleatbook/domain/videos/library';
import { type ReactNode, useState } from 'react';
import { SelectPanel } from '@/components/form/select-panel';
import { RowGroup } from '@/components/page/card';
import { AddRow, Row } from '@/components/page/row';
import { useSession } from '@/features/app/context';
import { open } from '@/features/app/navigation';
import { useRecordSet } from '@/features/records/use-records';
import { useOpenVideo } from '@/features/videos/use-open-video';
import { saveDrillSetting } from './training-actions';

/** The video that is pinned to a drill for one athlete. It can be any of the family's videos. */
export function PinnedVideo({ athleteId, drillId }: { athleteId: string; drillId: string }): ReactNode {
  const session = useSession();
  const recordSet = useRecordSet();
  const openVideo = useOpenVideo();
  const [isChoosing, setIsChoosing] = useState(false);
  const videos = recordSet.list('video');
  const video = findPinnedVideo(recordSet, athleteId, drillId);
  const pinVideo = (videoId: string | null): void => saveDrillSetting(session, athleteId, drillId, { videoId });
  if (video) {
    return (
      <RowGroup>
        <Row title={video.title} label={`Watch ${video.title}`} accessory="play" onPress={() => openVideo(video)} />
        <Row title="Unpin video" tone="muted" accessory="none" onPress={() => pinVideo(null)} />
      </RowGroup>
    );
  }
  if (videos.length === 0) return <AddRow title="Add a video to pin" onPress={() => open('/video', { athleteId })} />;
  return (
    <>
      <AddRow title="Pin a video" onPress={() => setIsChoosing(true)} />
      {isChoosing && (
        <SelectPanel
          title="Videos"
          options={newestVideos(videos).map((option) => ({
            value: option.id,
            title: option.title,
            detail: shortName(recordSet, option.athleteId),
          }))}
          selection={[]}
          onSelect={pinVideo}
          onClose={() => setIsChoosing(false)}
        />
      )}
    </>
  );
}
