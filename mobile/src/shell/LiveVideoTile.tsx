import type { Day } from '@cleatbook/domain/days';
import type { Video } from '@cleatbook/domain/videos/library';
import { memo, type ReactNode } from 'react';
import { useClip, useClipFrame } from '../hooks/clips';
import { useOpenLink } from '../hooks/links';
import { open } from '../hooks/navigation';
import { VideoTile } from '../screens/videos/VideoTile';

/** Each tile follows its own upload, so that progress draws nothing else again. */
export const LiveVideoTile = memo(function LiveVideoTile({ video, today }: { video: Video; today: Day }): ReactNode {
  const openLink = useOpenLink();
  const clip = useClip(video);
  const frame = useClipFrame(clip?.place);
  const { id, url } = video;
  const watch = (): void => {
    if (clip || !url) open('/clip', { id });
    else openLink(url);
  };
  return (
    <VideoTile
      video={video}
      clip={clip}
      frame={frame}
      today={today}
      onWatch={watch}
      onEdit={() => open('/video', { id })}
    />
  );
});
