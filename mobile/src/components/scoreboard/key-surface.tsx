import type { ReactNode } from 'react';
import { Pressable, type PressableProps, type StyleProp, StyleSheet, View, type ViewStyle } from 'react-native';
import Animated, { useReducedMotion } from 'react-native-reanimated';
import { Gradient } from '@/components/gradient';
import { triggerHaptic } from '@/components/haptics';
import { duration } from '@/theme/motion';
import { scoreboardColor, scoreboardGradient, scoreboardShadow } from '@/theme/scoreboard';

const EDGE_HEIGHT = 3;
const PRESSED_OPACITY = 0.7;

interface KeyTravelProps {
  isPressed: boolean;
  /** The height of the edge that the face sinks onto. */
  distance: number;
  style?: StyleProp<ViewStyle>;
  children: ReactNode;
}

/** React holds the resting state, and the transition runs on the UI thread. Reduce Motion turns it into a fade. */
export function KeyTravel({ isPressed, distance, style, children }: KeyTravelProps): ReactNode {
  const isMotionReduced = useReducedMotion();
  return (
    <Animated.View
      style={[
        style,
        {
          opacity: isPressed && isMotionReduced ? PRESSED_OPACITY : 1,
          transform: [{ translateY: isPressed && !isMotionReduced ? distance : 0 }],
          transitionProperty: ['opacity', 'transform'],
          transitionDuration: duration.press,
        },
      ]}
    >
      {children}
    </Animated.View>
  );
}

interface KeySurfaceProps {
  borderRadius: number;
  isPressed?: boolean;
  /** Lays out the children on the face. */
  faceStyle?: StyleProp<ViewStyle>;
  children: ReactNode;
}

/** The raised face and edge of a key. It fills its parent and handles no touches. */
export function KeySurface({ borderRadius, isPressed = false, faceStyle, children }: KeySurfaceProps): ReactNode {
  return (
    <>
      <View style={[styles.edge, { borderRadius }]} />
      <KeyTravel isPressed={isPressed} distance={EDGE_HEIGHT} style={styles.face}>
        <Gradient {...scoreboardGradient.key} style={{ borderRadius }} />
        <View style={[styles.face, styles.highlight, { borderRadius }, faceStyle]}>{children}</View>
      </KeyTravel>
    </>
  );
}

interface PressableKeyProps extends Omit<PressableProps, 'style' | 'children'>, Omit<KeySurfaceProps, 'isPressed'> {
  style?: StyleProp<ViewStyle>;
}

/** A key of any size and content. `Key` has the standard shapes. */
export function PressableKey({ borderRadius, faceStyle, children, ...props }: PressableKeyProps): ReactNode {
  return (
    <Pressable role="button" onPressIn={() => triggerHaptic('key')} {...props}>
      {({ pressed }) => (
        <KeySurface borderRadius={borderRadius} isPressed={pressed} faceStyle={faceStyle}>
          {children}
        </KeySurface>
      )}
    </Pressable>
  );
}

const styles = StyleSheet.create({
  edge: {
    ...StyleSheet.absoluteFill,
    top: EDGE_HEIGHT,
    bottom: -EDGE_HEIGHT,
    backgroundColor: scoreboardColor.keyEdge,
    boxShadow: scoreboardShadow.key,
  },
  face: { flexGrow: 1 },
  highlight: { boxShadow: scoreboardShadow.keyHighlight },
});
