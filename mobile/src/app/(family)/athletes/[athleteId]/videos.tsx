import { newestVideos } from '@cleatbook/domain/videos/library';
import type { ReactNode } from 'react';
import { useToday } from '../../../../hooks/clock';
import { useDashboard } from '../../../../hooks/dashboard';
import { open } from '../../../../hooks/navigation';
import { useList } from '../../../../hooks/records';
import { VideosScreen } from '../../../../screens/videos/VideosScreen';
import { LiveVideoTile } from '../../../../shell/LiveVideoTile';

export default function VideosRoute(): ReactNode {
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
