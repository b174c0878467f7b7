import { useLocalSearchParams } from 'expo-router';
import type { ReactNode } from 'react';
import { useClip } from './use-clips';
import { useToday } from '@/features/app/use-clock';
import { goBack, open } from '@/features/app/navigation';
import { useRecord } from '@/features/records/use-records';
import { ClipScreen } from './clip-screen';
import { LiveClipPlayer } from './live-clip-player';
import { NotFoundScreen } from '@/components/page/not-found-screen';

export function ClipRoute(): ReactNode {
  const { id } = useLocalSearchParams<{ id: string }>();
  const video = useRecord('video', id);
  const game = useRecord('gameReview', video?.gameId);
  const athlete = useRecord('athlete', video?.athleteId);
  const clip = useClip(video);
  const today = useToday();
  if (!video || !clip) return <NotFoundScreen />;
  return (
    <ClipScreen
      video={video}
      clip={clip}
      athleteName={athlete?.name}
      opponent={game?.opponent ?? undefined}
      today={today}
      player={clip.place && <LiveClipPlayer place={clip.place} />}
      onEdit={() => open('/video', { id, from: 'player' })}
      onBack={goBack}
    />
  );
}
