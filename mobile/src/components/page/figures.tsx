import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { Text } from '@/components/text';
import { useMetrics } from '@/theme/metrics';
import { layout, space } from '@/theme/tokens';

export interface Figure {
  value: string | number;
  title: string;
}

/** A card of large numbers, each over its name. */
export function Figures({ figures }: { figures: readonly Figure[] }): ReactNode {
  const { isNarrow, isLargeType } = useMetrics();
  const figureStyle = [styles.figure, isLargeType && figures.length > 3 && styles.halfWidth];
  return (
    <View style={styles.card}>
      {figures.map(({ value, title }) => (
        <View key={title} accessible role="group" aria-label={`${title}: ${value}`} style={figureStyle}>
          <Text variant={isNarrow ? 'title' : 'heading'} tabular>
            {value}
          </Text>
          <Text variant="detail" tone="muted">
            {title}
          </Text>
        </View>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  card: {
    ...layout.surface,
    flexDirection: 'row',
    flexWrap: 'wrap',
    gap: space.tight,
    paddingHorizontal: space.tight,
    paddingVertical: 14,
  },
  figure: { flexGrow: 1, minWidth: 52, alignItems: 'center' },
  halfWidth: { minWidth: '45%' },
});
