import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { color, radius } from '@/theme/tokens';

interface Props {
  label: string;
  /** From 0 to 1. */
  share: number;
  height?: number;
}

export function ProgressBar({ label, share, height = 24 }: Props): ReactNode {
  const percent = Math.round(share * 100);
  return (
    <View
      accessible
      role="progressbar"
      aria-label={label}
      aria-valuemin={0}
      aria-valuemax={100}
      aria-valuenow={percent}
      style={[styles.track, { height }]}
    >
      <View style={[styles.fill, { width: `${percent}%` }]} />
    </View>
  );
}

const styles = StyleSheet.create({
  track: { backgroundColor: color.divider, borderRadius: radius.bar, overflow: 'hidden' },
  fill: { height: '100%', backgroundColor: color.green, borderRadius: radius.bar },
});
