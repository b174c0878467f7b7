import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { Text } from '@/components/text';
import { layout, space } from '@/theme/tokens';

export interface SectionProps {
  title: string;
  /** Sits across from the title: a total, or `Lights`. */
  end?: ReactNode;
  /** Draws the title in orange, as for today. */
  isCurrent?: boolean;
  children?: ReactNode;
}

/** A dot-matrix label over its cards. */
export function Section({ title, end, isCurrent, children }: SectionProps): ReactNode {
  return (
    <View style={layout.cards}>
      <View style={styles.label}>
        <Text role="heading" variant="displayLabel" tone={isCurrent ? 'orange' : 'muted'} style={layout.shrink}>
          {title}
        </Text>
        {typeof end === 'string' ? (
          <Text variant="detail" tone="muted" tabular>
            {end}
          </Text>
        ) : (
          end
        )}
      </View>
      {children}
    </View>
  );
}

const styles = StyleSheet.create({
  label: { ...layout.spread, paddingTop: space.tight, paddingHorizontal: space.tight },
});
