import type { Video } from '@cleatbook/domain/videos/library';
import { type ReactNode, useMemo } from 'react';
import { StyleSheet, View } from 'react-native';
import { useMetrics } from '@/theme/metrics';
import { layout, space } from '@/theme/tokens';

interface Row {
  key: string;
  /** One for each column. The last row may have a gap. */
  cells: (Video | undefined)[];
}

/** Two columns, or one under large type. FlashList's `numColumns` overlaps rows of unequal tiles after an insert. */
export function useTileRows(videos: readonly Video[]): Row[] {
  const columns = useMetrics().isLargeType ? 1 : 2;
  return useMemo(
    () =>
      videos.flatMap(({ id }, first) =>
        first % columns === 0
          ? { key: id, cells: Array.from({ length: columns }, (_, column) => videos[first + column]) }
          : [],
      ),
    [videos, columns],
  );
}

export function TileRow({ row, renderTile }: { row: Row; renderTile(video: Video): ReactNode }): ReactNode {
  return (
    <View style={styles.row}>
      {row.cells.map((video, column) => (
        <View key={column} style={layout.fill}>
          {video && renderTile(video)}
        </View>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({ row: { flexDirection: 'row', gap: space.card } });
