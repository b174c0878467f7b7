import { createContext, type ReactNode, useContext, useState } from 'react';
import { Pressable, type PressableProps, type StyleProp, StyleSheet, type ViewStyle } from 'react-native';
import Animated, { type CSSTransitionProperties, useReducedMotion } from 'react-native-reanimated';
import { duration } from '@/theme/motion';

export interface PressProps extends Omit<PressableProps, 'style' | 'children'> {
  /** What a screen reader says, when the text inside is not enough. */
  label?: string;
  /** A button shrinks, and a row fades. With Reduce Motion both fade. */
  feedback?: 'scale' | 'fade';
  style?: StyleProp<ViewStyle>;
  children?: ReactNode;
}

/** True inside a row that is being swiped, where letting go is no tap. */
export const PressesPaused = createContext(false);

const AnimatedPressable = Animated.createAnimatedComponent(Pressable);
const TRANSITION: CSSTransitionProperties = {
  transitionProperty: ['opacity', 'transform'],
  transitionDuration: duration.press,
};

/** Anything that can be tapped. Its feedback is a transition on the UI thread. */
export function Press({
  label,
  feedback = 'scale',
  style,
  onPress,
  onPressIn,
  onPressOut,
  ...props
}: PressProps): ReactNode {
  const [isPressed, setIsPressed] = useState(false);
  const isPaused = useContext(PressesPaused);
  const pressedStyle = useReducedMotion() ? styles.fade : styles[feedback];
  return (
    <AnimatedPressable
      role="button"
      aria-label={label}
      {...props}
      onPress={isPaused ? undefined : onPress}
      onPressIn={(event) => {
        setIsPressed(true);
        onPressIn?.(event);
      }}
      onPressOut={(event) => {
        setIsPressed(false);
        onPressOut?.(event);
      }}
      style={[TRANSITION, style, isPressed && pressedStyle]}
    />
  );
}

const styles = StyleSheet.create({ scale: { transform: [{ scale: 0.96 }] }, fade: { opacity: 0.6 } });
