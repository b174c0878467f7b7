import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { Text } from '@/components/text';
import { space } from '@/theme/tokens';

export interface Figure {
  value: string | number;
  title: string;
}

function FigureCell({ value, title }: Figure): ReactNode {
  return (
    <View accessible role="group" aria-label={`${title}: ${value}`} style={styles.figure}>
      <Text variant="section" tabular>
        {value}
      </Text>
      <Text variant="caption" tone="muted">
        {title}
      </Text>
    </View>
  );
}

/** A strip of large numbers, each over its name. */
export function Figures({ figures }: { figures: readonly Figure[] }): ReactNode {
  return (
    <View style={styles.strip}>
      {figures.map((figure) => (
        <FigureCell key={figure.title} {...figure} />
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  strip: { flexDirection: 'row', flexWrap: 'wrap', gap: space.tight },
  figure: { flexGrow: 1, minWidth: 52, alignItems: 'center' },
});
