import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { Path, Svg } from 'react-native-svg';
import { sparklineSize } from '@/theme/chart';
import { useMetrics } from '@/theme/metrics';
import { color } from '@/theme/tokens';
import { createScale, downsample, getExtent, getLinePath } from './chart-model';

const MAX_VALUE_COUNT = 10;

interface Props {
  /** Oldest first. */
  values: readonly number[];
  /** Yellow when the last value is a personal best. */
  tone?: 'text' | 'yellow';
}

/** A picture only: the row that holds it states the figures. It is left out where large type needs the room. */
export function Sparkline({ values, tone = 'text' }: Props): ReactNode {
  const { isLargeType, isNarrow } = useMetrics();
  const samples = downsample(values, MAX_VALUE_COUNT);
  if (samples.length < 2 || isLargeType) return null;

  const { height, line } = sparklineSize;
  const width = isNarrow ? sparklineSize.width * 0.6 : sparklineSize.width;
  const getX = createScale([0, samples.length - 1], [line, width - line]);
  const getY = createScale(getExtent(samples), [height - line, line]);
  return (
    <Svg aria-hidden width={width} height={height} style={styles.sparkline}>
      <Path
        d={getLinePath(samples.map((value, index) => ({ x: getX(index), y: getY(value) })))}
        fill="none"
        stroke={color[tone]}
        strokeWidth={line}
        strokeLinecap="round"
        strokeLinejoin="round"
      />
    </Svg>
  );
}

const styles = StyleSheet.create({ sparkline: { flexShrink: 0 } });
