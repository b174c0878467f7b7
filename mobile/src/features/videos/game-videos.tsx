import { newestVideos } from '@cleatbook/domain/videos/library';
import type { ReactNode } from 'react';
import { useToday } from '@/features/app/use-clock';
import { open } from '@/features/app/navigation';
import { useList, useRecord } from '@/features/records/use-records';
import { AddRow } from '@/components/page/row';
import { TileRow, useTileRows } from './tile-row';
import { Section } from '@/components/page/section';
import { LiveVideoTile } from './live-video-tile';

/** A game's videos, once its review has been saved. */
export function GameVideos({ athleteId, gameId }: { athleteId: string; gameId: string }): ReactNode {
  const today = useToday();
  const game = useRecord('gameReview', gameId);
  const rows = useTileRows(newestVideos(useList('video', athleteId)).filter((video) => video.gameId === gameId));
  if (!game) return null;
  return (
    <Section title="Videos">
      {rows.map((row) => (
        <TileRow key={row.key} row={row} renderTile={(video) => <LiveVideoTile video={video} today={today} />} />
      ))}
      <AddRow title="Add video" onPress={() => open('/video', { athleteId, gameId })} />
    </Section>
  );
}
