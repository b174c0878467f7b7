import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { Change } from '@/components/page/change';
import { Text } from '@/components/text';
import { useMetrics } from '@/theme/metrics';
import { layout } from '@/theme/tokens';
import { Sparkline } from './sparkline';

interface Props {
  /** Oldest first. */
  values: readonly number[];
  /** The latest value with its unit: "3.8 s". */
  value: string;
  /** Its sign selects the arrow. */
  delta: number;
  /** "0.2", "+4" or "±0". Without it there is no second line, as for a first result. */
  deltaText?: string;
  /** Draws all of it yellow, with a star instead of the arrow. */
  isBest?: boolean;
}

/** The end of a row about progress: a sparkline, and the latest value over its change. */
export function Trend({ values, value, delta, deltaText, isBest }: Props): ReactNode {
  const { isLargeType } = useMetrics();
  const tone = isBest ? 'yellow' : 'text';
  return (
    <>
      <Sparkline values={values} tone={tone} />
      <View style={isLargeType ? layout.row : styles.figures}>
        <Text variant="title" tone={tone} tabular>
          {value}
        </Text>
        {!!deltaText && <Change delta={delta} text={deltaText} isBest={isBest} />}
      </View>
    </>
  );
}

const styles = StyleSheet.create({ figures: { minWidth: 64, alignItems: 'flex-end' } });
