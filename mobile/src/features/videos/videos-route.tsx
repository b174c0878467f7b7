import { newestVideos } from '@cleatbook/domain/videos/library';
import type { ReactNode } from 'react';
import { useToday } from '@/features/app/use-clock';
import { useDashboard } from '@/features/dashboard/use-dashboard';
import { open } from '@/features/app/navigation';
import { useList } from '@/features/records/use-records';
import { VideosScreen } from './videos-screen';
import { LiveVideoTile } from './live-video-tile';

export function VideosRoute(): ReactNode {
  const { athlete, summary } = useDashboard();
  const today = useToday();
  return (
    <VideosScreen
      summary={summary}
      videos={newestVideos(useList('video', athlete.id))}
      renderTile={(video) => <LiveVideoTile video={video} today={today} />}
      onAdd={() => open('/video', { athleteId: athlete.id })}
    />
  );
}
