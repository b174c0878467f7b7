import Undo2 from 'lucide-react-native/icons/undo-2';
import { type ReactNode, useEffect } from 'react';
import { AccessibilityInfo, StyleSheet, View } from 'react-native';
import { create } from 'zustand';
import { sentenceFor } from '@/services/user-facing-error';
import type { Undoable } from '@/store/record-store';
import { Button } from '@/components/page/button';
import { useMetrics } from '@/theme/metrics';
import { Text } from '@/components/text';
import { color, layout, size, space } from '@/theme/tokens';

const SHOWN_MS = 6000;

const useShown = create<{ message?: string; change?: Undoable }>(() => ({}));

function endToast(outcome: keyof Undoable): void {
  useShown.getState().change?.[outcome]();
  useShown.setState({}, true);
}

/** Says what has just happened. A change that comes with it can be undone for as long as it shows. */
export function showToast(message: string, change?: Undoable): void {
  endToast('commit');
  useShown.setState({ message, change }, true);
  AccessibilityInfo.announceForAccessibility(message);
}

/** For a failure outside a form, which has its own place for one. */
export function showFailure(error: unknown): void {
  showToast(sentenceFor(error));
}

export function ToastHost(): ReactNode {
  const shown = useShown();
  const { margin } = useMetrics();
  useEffect(() => {
    if (!shown.message) return undefined;
    const timer = setTimeout(() => endToast('commit'), SHOWN_MS);
    return () => clearTimeout(timer);
  }, [shown]);
  if (!shown.message) return null;
  return (
    <View role="status" style={[styles.toast, { left: margin, right: margin }]}>
      <View style={styles.message}>
        <Text variant="strong">{shown.message}</Text>
      </View>
      {shown.change && <Button shape="pill" icon={Undo2} title="Undo" onPress={() => endToast('undo')} />}
    </View>
  );
}

const styles = StyleSheet.create({
  toast: {
    ...layout.row,
    ...layout.surface,
    position: 'absolute',
    bottom: size.tabBar + space.section + size.action + space.inset,
    minHeight: size.action,
    paddingVertical: 6,
    paddingLeft: space.inset,
    paddingRight: space.tight,
    backgroundColor: color.divider,
    boxShadow: '0 4px 24px rgba(0, 0, 0, 0.6)',
    pointerEvents: 'box-none',
  },
  message: { ...layout.fill, pointerEvents: 'none' },
});
