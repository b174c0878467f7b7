import { findGame } from '@cleatbook/domain/games/games';
import { newestVideos } from '@cleatbook/domain/videos/library';
import type { ReactNode } from 'react';
import { AddRow } from '@/components/page/row';
import { Section } from '@/components/page/section';
import { open } from '@/features/app/navigation';
import { useRecordSet } from '@/features/records/use-records';
import { TileRow, useTileRows } from './tile-row';

/** A game's videos, whether they name its review or its event. */
export function GameVideos({ athleteId, gameId }: { athleteId: string; gameId: string }): ReactNode {
  const recordSet = useRecordSet();
  const game = findGame(recordSet, gameId);
  const gameIds = [gameId, game?.id, game?.event?.id];
  const videos = newestVideos(recordSet.list('video', athleteId));
  const rows = useTileRows(videos.filter((video) => video.gameId && gameIds.includes(video.gameId)));
  if (!game) return null;
  return (
    <Section title="Videos">
      {rows.map((row) => (
        <TileRow key={row.key} row={row} />
      ))}
      <AddRow title="Add video" onPress={() => open('/video', { athleteId, gameId: game.id })} />
    </Section>
  );
}
