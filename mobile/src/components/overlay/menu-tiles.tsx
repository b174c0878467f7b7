import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { type Glyph, Icon } from '@/components/icon';
import { Press } from '@/components/press';
import { Text } from '@/components/text';
import { useMetrics } from '@/theme/metrics';
import { layout, size, space } from '@/theme/tokens';

interface Props<Value> {
  items: readonly { value: Value; title: string; icon?: Glyph }[];
  onSelect(value: Value): void;
}

/** A menu as a grid of three columns, or with large type as a list. */
export function MenuTiles<Value>({ items, onSelect }: Props<Value>): ReactNode {
  const { isLargeType } = useMetrics();
  return (
    <View style={styles.grid}>
      {items.map(({ value, title, icon }) => (
        <Press key={title} label={title} onPress={() => onSelect(value)} style={isLargeType ? styles.row : styles.tile}>
          {icon && <Icon glyph={icon} size={26} tone="orange" />}
          <Text variant="label" centered={!isLargeType} style={layout.shrink}>
            {title}
          </Text>
        </Press>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  grid: { flexDirection: 'row', flexWrap: 'wrap', gap: space.tight },
  tile: {
    ...layout.surface,
    flexGrow: 1,
    width: '30%',
    minHeight: 100,
    alignItems: 'center',
    gap: space.tight,
    paddingTop: space.row,
    paddingBottom: space.tight,
    paddingHorizontal: space.tight,
  },
  row: { ...layout.surface, ...layout.row, width: '100%', minHeight: size.row, padding: space.inset },
});
