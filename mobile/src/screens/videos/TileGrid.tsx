import { Children, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { useMetrics } from '../../ui/metrics';
import { space } from '../../ui/theme';

export function useColumnCount(): number {
  return useMetrics().isLargeType ? 1 : 2;
}

/** Lays out a few video tiles without virtualization. */
export function TileGrid({ children }: { children: ReactNode }): ReactNode {
  const columnCount = useColumnCount();
  return (
    <View style={styles.grid}>
      {Children.map(children, (tile) => (
        <View style={[styles.cell, { width: `${100 / columnCount}%` }]}>{tile}</View>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  grid: { flexDirection: 'row', flexWrap: 'wrap', margin: -space.card / 2 },
  cell: { padding: space.card / 2 },
});
