import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { Gradient } from '@/components/gradient';
import { useMetrics } from '@/theme/metrics';
import { color, size, space } from '@/theme/tokens';
import { type Action, Button } from './button';

/** How far a list must scroll past its end to come clear of the action, or of the home bar. */
export function useClearance(hasAction: boolean): number {
  return useSafeAreaInsets().bottom + space.section + (hasAction ? size.action + size.fade : 0);
}

interface Props extends Action {
  kind?: 'main' | 'danger';
  /** Sit just above the pill. */
  children?: ReactNode;
}

/** The screen's one main action: a pill over a fade into the page. */
export function FloatingAction({ children, kind = 'main', ...action }: Props): ReactNode {
  const { bottom } = useSafeAreaInsets();
  const { margin } = useMetrics();
  return (
    <View style={[styles.container, { paddingHorizontal: margin, paddingBottom: Math.max(bottom, space.card) }]}>
      <View style={styles.backdrop}>
        <View style={styles.fade}>
          <Gradient colors={[color.pageClear, color.page]} />
        </View>
        <View style={styles.solid} />
      </View>
      {children}
      <Button kind={kind} shape="large" {...action} />
    </View>
  );
}

export const floating = StyleSheet.create({
  foot: { position: 'absolute', left: 0, right: 0, bottom: 0, pointerEvents: 'box-none' },
});

const styles = StyleSheet.create({
  container: { gap: space.card, paddingTop: size.fade - space.card, pointerEvents: 'box-none' },
  backdrop: { position: 'absolute', inset: 0, pointerEvents: 'box-none' },
  fade: { height: size.fade, pointerEvents: 'none' },
  // Takes touches, so that a near miss of the pill does not press a hidden row. The margins cover rounding gaps.
  solid: { flex: 1, marginVertical: -1, backgroundColor: color.page },
});
