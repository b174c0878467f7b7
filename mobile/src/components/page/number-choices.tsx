import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { Chip } from './chip';
import { space } from '@/theme/tokens';

interface Props {
  label: string;
  numbers: readonly number[];
  spoken(number: number): string;
  value: unknown;
  onChange(number: number): void;
}

/** Chips of which one is chosen, five to a line, so that a number is always in the same place. */
export function NumberChoices({ label, numbers, spoken, value, onChange }: Props): ReactNode {
  return (
    <View role="radiogroup" aria-label={label} style={styles.grid}>
      {numbers.map((number) => (
        <View key={number} style={styles.cell}>
          <Chip
            role="radio"
            title={String(number)}
            label={spoken(number)}
            isOn={number === value}
            onPress={() => onChange(number)}
          />
        </View>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  grid: { flexDirection: 'row', flexWrap: 'wrap', marginHorizontal: -space.hair },
  cell: { minWidth: '19%', flexGrow: 1, paddingHorizontal: space.hair },
});
