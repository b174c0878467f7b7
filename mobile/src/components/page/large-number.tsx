import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { Text } from '@/components/text';
import { useMetrics } from '@/theme/metrics';
import { layout, space } from '@/theme/tokens';

interface Props {
  value: string | number;
  unit?: string;
  /** A line above the number. */
  caption?: string;
  /** Short lines across from the number, or below it under large type. */
  facts?: readonly string[];
  /** Under the number: a `Change`. */
  children?: ReactNode;
}

/** The one large number of a page. */
export function LargeNumber({ value, unit, caption, facts, children }: Props): ReactNode {
  const { isLargeType } = useMetrics();
  return (
    <View style={styles.container}>
      {!!caption && (
        <Text variant="detail" tone="muted">
          {caption}
        </Text>
      )}
      <View style={!isLargeType && styles.line}>
        <Text variant="hero" tabular style={layout.shrink}>
          {value}
          {!!unit && <Text variant="heading"> {unit}</Text>}
        </Text>
        <View style={!isLargeType && !!facts && styles.facts}>
          {facts?.map((fact) => (
            <Text key={fact} variant="detail" tone="muted" style={!isLargeType && styles.fact}>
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
  facts: { flexGrow: 1, flexBasis: 64, paddingBottom: space.tight },
  fact: { textAlign: 'right' },
});
