import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { useScoreboardLayout } from './use-scoreboard-layout';

interface Props {
  /** One key, or two that stack. */
  left?: ReactNode;
  right?: ReactNode;
  /** The `LargeKey`. */
  children: ReactNode;
}

/** The large key, centred between two columns of small keys. */
export function ControlRow({ left, right, children }: Props): ReactNode {
  const { squareKeyWidth, keyGap } = useScoreboardLayout();
  const sideStyle = [styles.side, { width: squareKeyWidth, gap: keyGap }];
  return (
    <View style={styles.row}>
      <View style={sideStyle}>{left}</View>
      {children}
      <View style={sideStyle}>{right}</View>
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center', justifyContent: 'space-between' },
  side: { alignItems: 'center' },
});
