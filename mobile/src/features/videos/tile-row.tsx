import type { Video } from '@cleatbook/domain/videos/library';
import { type ReactNode, useMemo } from 'react';
import { StyleSheet, View } from 'react-native';
import { useMetrics } from '@/theme/metrics';
import { layout, space } from '@/theme/tokens';
import { VideoTile } from './video-tile';

const MEDIA_ASPECT_RATIO = 16 / 9;
const MIN_MEDIA_HEIGHT = 104;

interface Row {
  key: string;
  /** One for each column. The last row may have a gap. */
  cells: (Video | undefined)[];
}

/** Two columns, or one under large type. FlashList's `numColumns` overlaps rows of unequal tiles after an insert. */
export function useTileRows(videos: readonly Video[]): Row[] {
  const columnCount = useMetrics().isLargeType ? 1 : 2;
  return useMemo(
    () =>
      videos.flatMap(({ id }, index) =>
        index % columnCount === 0
          ? { key: id, cells: Array.from({ length: columnCount }, (_, column) => videos[index + column]) }
          : [],
      ),
    [videos, columnCount],
  );
}

export function TileRow({ row }: { row: Row }): ReactNode {
  const { width } = useMetrics();
  const tileWidth = (width + space.card) / row.cells.length - space.card;
  const mediaHeight = Math.max(MIN_MEDIA_HEIGHT, Math.round(tileWidth / MEDIA_ASPECT_RATIO));
  return (
    <View style={styles.row}>
      {row.cells.map((video, column) => (
        <View key={column} style={layout.fill}>
          {video && <VideoTile video={video} mediaHeight={mediaHeight} />}
        </View>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({ row: { flexDirection: 'row', gap: space.card } });
