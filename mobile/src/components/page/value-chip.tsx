import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { Text } from '@/components/text';
import { color, layout, radius, size, space } from '@/theme/tokens';

interface Props {
  value: string | number;
  tone?: 'orange' | 'muted' | 'green' | 'yellow';
}

/** A number on a small display, at the end of a row: "3.5", "90 min", "W 3-1". */
export function ValueChip({ value, tone = 'orange' }: Props): ReactNode {
  return (
    <View style={styles.chip}>
      <Text variant="monoValue" tone={tone} numberOfLines={1}>
        {value}
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({
  chip: {
    ...layout.center,
    minWidth: size.target,
    minHeight: 36,
    paddingHorizontal: space.card,
    borderRadius: radius.chip,
    backgroundColor: color.display,
  },
});
