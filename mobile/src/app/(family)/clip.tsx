import { useLocalSearchParams } from 'expo-router';
import type { ReactNode } from 'react';
import { useClip } from '../../hooks/clips';
import { useToday } from '../../hooks/clock';
import { goBack, open } from '../../hooks/navigation';
import { useRecord } from '../../hooks/records';
import { ClipScreen } from '../../screens/videos/ClipScreen';
import { LiveClipPlayer } from '../../shell/LiveClipPlayer';
import { Gone } from '../../ui/Gone';

export default function ClipRoute(): ReactNode {
  const { id } = useLocalSearchParams<{ id: string }>();
  const video = useRecord('video', id);
  const game = useRecord('gameReview', video?.gameId);
  const clip = useClip(video);
  const today = useToday();
  if (!video || !clip) return <Gone />;
  return (
    <ClipScreen
      video={video}
      clip={clip}
      opponent={game?.opponent}
      today={today}
      player={clip.place && <LiveClipPlayer place={clip.place} />}
      onEdit={() => open('/video', { id, from: 'player' })}
      onBack={goBack}
    />
  );
}
