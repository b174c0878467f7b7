import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { triggerHaptic } from '@/components/haptics';
import { Press } from '@/components/press';
import { Text } from '@/components/text';
import { color, layout, radius, size, space } from '@/theme/tokens';

const MAX_COLUMN_COUNT = 5;

interface Props {
  /** Names each number, as in "Rating 8". */
  label: string;
  numbers: readonly number[];
  value: unknown;
  isOnCard: boolean;
  onChange(value: number): void;
}

/** Numbers of which one is selected, five to a line. */
export function NumberGrid({ label, numbers, value, isOnCard, onChange }: Props): ReactNode {
  // Slightly under an even share, so that rounding never wraps the last cell of a line.
  const cellWidth = `${100 / Math.min(numbers.length, MAX_COLUMN_COUNT) - 0.01}%` as const;
  const selectNumber = (number: number): void => {
    triggerHaptic('selection');
    onChange(number);
  };
  return (
    <View role="radiogroup" aria-label={`${label} choices`} style={[styles.grid, isOnCard && styles.gridOnCard]}>
      {numbers.map((number) => (
        <Press
          key={number}
          role="radio"
          label={`${label} ${number}`}
          aria-checked={number === value}
          onPress={() => selectNumber(number)}
          style={[styles.cell, { width: cellWidth }, number === value && styles.selectedCell]}
        >
          <Text variant="label" tone={number === value ? 'page' : 'muted'}>
            {number}
          </Text>
        </Press>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  grid: { flexDirection: 'row', flexWrap: 'wrap', borderRadius: radius.control, backgroundColor: color.card },
  gridOnCard: { marginHorizontal: -space.tight, borderRadius: radius.segment, backgroundColor: color.controlOnCard },
  cell: { ...layout.center, minHeight: size.target, borderRadius: radius.segment },
  selectedCell: { backgroundColor: color.orange },
});
