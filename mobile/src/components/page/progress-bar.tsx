import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { color, radius } from '@/theme/tokens';

interface Props {
  label: string;
  /** From 0 to 1. */
  share: number;
  /** Green is what a child has done. Orange is work that is running, such as an upload. */
  tone?: 'green' | 'orange';
}

export function ProgressBar({ label, share, tone = 'green' }: Props): ReactNode {
  const percent = Math.round(Math.min(1, Math.max(0, share)) * 100);
  return (
    <View
      accessible
      role="progressbar"
      aria-label={label}
      aria-valuemin={0}
      aria-valuemax={100}
      aria-valuenow={percent}
      style={styles.track}
    >
      <View style={{ width: `${percent}%`, backgroundColor: color[tone] }} />
    </View>
  );
}

const styles = StyleSheet.create({
  track: {
    flexDirection: 'row',
    height: 6,
    marginVertical: 2,
    backgroundColor: color.inactive,
    borderRadius: radius.bar,
    overflow: 'hidden',
  },
});
