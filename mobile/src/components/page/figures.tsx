import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { Text } from '@/components/text';
import { layout, space } from '@/theme/tokens';

export interface Figure {
  value: string | number;
  title: string;
}

/** A card of large numbers, each over its name. */
export function Figures({ figures }: { figures: readonly Figure[] }): ReactNode {
  return (
    <View style={styles.card}>
      {figures.map(({ value, title }) => (
        <View key={title} accessible role="group" aria-label={`${title}: ${value}`} style={styles.figure}>
          <Text variant="heading" tabular>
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
});
