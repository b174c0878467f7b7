import { createContext, type ReactNode, useContext, useEffect, useEffectEvent, useLayoutEffect } from 'react';
import { AccessibilityInfo, BackHandler, Keyboard, Platform, Pressable, StyleSheet, View } from 'react-native';
import Animated, { FadeIn } from 'react-native-reanimated';
import { duration } from '@/theme/motion';
import { color, layout } from '@/theme/tokens';
import { DialogQueue } from './dialog';
import { IsInsideOverlayContext } from './overlay';
import { type OverlayEntry, useOverlayStore } from './overlay-store';
import { Toast } from './toast';
import { TouchBlocker } from './touch-blocker';

/** True while the app is locked. Overlays then stay mounted, but are hidden and ignore Back. */
export const AreOverlaysHiddenContext = createContext(false);

/** Placed before an overlay's content, so that it runs before an input in that content takes the focus. */
function KeyboardDismisser(): null {
  useLayoutEffect(() => {
    Keyboard.dismiss();
  }, []);
  return null;
}

function OverlayLayer({ entry, isVisible }: { entry: OverlayEntry; isVisible: boolean }): ReactNode {
  const { label, content, onClose } = entry;
  const handleBackPress = useEffectEvent(() => {
    onClose();
    return true;
  });
  useEffect(() => {
    if (isVisible) AccessibilityInfo.announceForAccessibility(label);
  }, [isVisible, label]);
  useEffect(() => {
    if (!isVisible || Platform.OS !== 'android') return undefined;
    // The newest listener runs first, so this one precedes the navigator's.
    const subscription = BackHandler.addEventListener('hardwareBackPress', () => handleBackPress());
    return () => subscription.remove();
  }, [isVisible]);
  return (
    <View
      role="dialog"
      aria-label={label}
      aria-modal={isVisible}
      collapsable={false}
      onAccessibilityEscape={onClose}
      style={[StyleSheet.absoluteFill, !isVisible && styles.hidden]}
    >
      <Pressable aria-hidden tabIndex={-1} testID="backdrop" onPress={onClose} style={StyleSheet.absoluteFill} />
      {isVisible && <KeyboardDismisser />}
      {content}
    </View>
  );
}

/**
 * Draws overlays and the toast as plain views above `children`. It uses no native `Modal`, because iOS stops
 * delivering touches when one is presented while another is dismissed (react-native#50152). A route with a native
 * modal `presentation` would cover the host, so no route has one.
 */
export function OverlayHost({ children }: { children: ReactNode }): ReactNode {
  const stack = useOverlayStore((state) => state.stack);
  const isHidden = useContext(AreOverlaysHiddenContext);
  const isOpen = stack.length > 0;
  return (
    <>
      <View collapsable={false} aria-hidden={isOpen} style={layout.fill}>
        {children}
      </View>
      {isOpen && (
        <View style={StyleSheet.absoluteFill}>
          <Animated.View
            entering={FadeIn.duration(duration.change)}
            style={[StyleSheet.absoluteFill, styles.backdrop]}
          />
          <IsInsideOverlayContext value>
            {stack.map((entry) => (
              <OverlayLayer key={entry.id} entry={entry} isVisible={!isHidden && entry === stack.at(-1)} />
            ))}
          </IsInsideOverlayContext>
        </View>
      )}
      <DialogQueue />
      <Toast />
      <TouchBlocker />
    </>
  );
}

const styles = StyleSheet.create({ backdrop: { backgroundColor: color.scrim }, hidden: { display: 'none' } });
