import type { Day } from '@cleatbook/domain/days';
import type { Video } from '@cleatbook/domain/videos/library';
import { memo, type ReactNode } from 'react';
import { useClip, useClipFrame } from './use-clips';
import { useOpenLink } from './use-open-link';
import { open } from '@/features/app/navigation';
import { VideoTile } from './video-tile';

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
