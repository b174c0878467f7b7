import { type ReactNode, useEffect } from 'react';
import { AccessibilityInfo, StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { create } from 'zustand';
import { Button } from '@/components/page/button';
import { Text } from '@/components/text';
import { sentenceFor } from '@/services/user-facing-error';
import { useMetrics } from '@/theme/metrics';
import { color, layout, radius, size, space } from '@/theme/tokens';
import { useOverlayStore } from './overlay-store';

export const TOAST_DURATION_MS = 6000;
/** Clears the tab bar with a page's main action above it. */
const MIN_BOTTOM_OFFSET = 156;

interface ToastAction {
  title: string;
  onPress(): void;
}

const useToast = create<{ toast?: { message: string; action?: ToastAction } }>(() => ({}));

const useClearance = create(() => ({ height: 0 }));

function setClearance(height: number): void {
  useClearance.setState({ height });
}

/** Keeps the toast at least `height` points above the screen's bottom edge while `isActive` is true. */
export function useToastClearance(height: number, isActive: boolean): void {
  useEffect(() => {
    if (!isActive) return undefined;
    setClearance(height);
    return () => setClearance(0);
  }, [height, isActive]);
}

export function hideToast(): void {
  useToast.setState({ toast: undefined });
}

/** Shows and announces `message` for `TOAST_DURATION_MS`, in place of any earlier toast. */
export function showToast(message: string, action?: ToastAction): void {
  useToast.setState({ toast: { message, action } });
  AccessibilityInfo.announceForAccessibility(message);
}

/** Reports an error outside a form. A form shows its own. */
export function showFailure(error: unknown): void {
  showToast(sentenceFor(error));
}

export function Toast(): ReactNode {
  const { toast } = useToast();
  const clearance = useClearance(({ height }) => height);
  const isOverlayOpen = useOverlayStore(({ stack }) => stack.length > 0);
  const { top, bottom } = useSafeAreaInsets();
  const { margin } = useMetrics();
  useEffect(() => {
    if (!toast) return undefined;
    const timer = setTimeout(hideToast, TOAST_DURATION_MS);
    return () => clearTimeout(timer);
  }, [toast]);
  if (!toast) return null;
  const { message, action } = toast;
  const runAction = (): void => {
    hideToast();
    action?.onPress();
  };
  // At the bottom it would cover an open panel's inputs and buttons.
  const position = isOverlayOpen
    ? { top: top + space.tight }
    : { bottom: Math.max(bottom + MIN_BOTTOM_OFFSET, clearance) };
  return (
    <View role="status" style={[styles.toast, position, { left: margin, right: margin }]}>
      <View style={styles.message}>
        <Text variant="strong">{message}</Text>
      </View>
      {action && <Button kind="accent" shape="pill" title={action.title} onPress={runAction} />}
    </View>
  );
}

const styles = StyleSheet.create({
  toast: {
    ...layout.row,
    position: 'absolute',
    minHeight: size.row,
    paddingVertical: 6,
    paddingLeft: space.row,
    paddingRight: space.tight,
    borderRadius: radius.card,
    backgroundColor: color.inactive,
    pointerEvents: 'box-none',
  },
  message: { ...layout.fill, pointerEvents: 'none' },
});
