import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { Text } from '@/components/text';
import { layout, space } from '@/theme/tokens';

interface Props {
  value: string | number;
  unit?: string;
  /** A line above the number. */
  caption?: string;
  /** Short lines across from the number. */
  facts?: readonly string[];
  /** Under the number: a `Change`. */
  children?: ReactNode;
}

/** The one large number of a page. */
export function LargeNumber({ value, unit, caption, facts, children }: Props): ReactNode {
  return (
    <View style={styles.container}>
      {!!caption && (
        <Text variant="detail" tone="muted">
          {caption}
        </Text>
      )}
      <View style={styles.line}>
        <Text variant="hero" tabular>
          {value}
          {!!unit && <Text variant="heading"> {unit}</Text>}
        </Text>
        <View style={styles.facts}>
          {facts?.map((fact) => (
            <Text key={fact} variant="detail" tone="muted">
              {fact}
            </Text>
          ))}
        </View>
      </View>
      {children}
    </View>
  );
}

const styles = StyleSheet.create({
  container: { paddingHorizontal: space.tight },
  line: { ...layout.spread, alignItems: 'flex-end' },
  facts: { flexShrink: 1, alignItems: 'flex-end', paddingBottom: space.tight },
});
