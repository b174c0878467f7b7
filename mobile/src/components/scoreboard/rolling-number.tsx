import { type ReactNode, useState } from 'react';
import { StyleSheet, View } from 'react-native';
import Animated, { useReducedMotion } from 'react-native-reanimated';
import { duration } from '@/theme/motion';
import { displayType } from '@/theme/scoreboard';
import { font } from '@/theme/typography';
import { DisplayText, type DisplayTone, type DisplayVariant } from './display-text';

/** How far a digit travels, as a fraction of its font size. */
const ROLL_DISTANCE = 0.3;

interface Props {
  /** A number, or a formatted time or decimal such as "1:24". */
  value: number | string;
  variant?: Extract<DisplayVariant, 'number' | 'smallNumber' | 'clock'>;
  tone?: DisplayTone;
  /** Defaults to `value`. */
  accessibilityLabel?: string;
}

function parseDigits(text: string): number {
  return Number(text.replace(/\D/g, ''));
}

/** Returns 1 after `text` went up, -1 after it went down, and 0 until it changes. */
function useRollDirection(text: string): number {
  const [last, setLast] = useState({ text, direction: 0 });
  if (last.text !== text) setLast({ text, direction: Math.sign(parseDigits(text) - parseDigits(last.text)) });
  return last.direction;
}

/** Each digit that changes rolls in on the UI thread, or fades in under Reduce Motion. */
export function RollingNumber({ value, variant = 'number', tone, accessibilityLabel }: Props): ReactNode {
  const text = String(value);
  const direction = useRollDirection(text);
  const isDotMatrix = displayType[variant].fontFamily === font.dotMatrix;
  const distance = useReducedMotion() ? 0 : displayType[variant].fontSize * ROLL_DISTANCE;
  return (
    <View accessible role="img" aria-label={accessibilityLabel ?? text} style={styles.number}>
      {text.split('').map((character, index) => (
        <RollIn key={`${text.length - index}:${character}`} direction={direction} distance={distance}>
          <DisplayText variant={variant} tone={tone} style={isDotMatrix && /\D/.test(character) && styles.punctuation}>
            {character}
          </DisplayText>
        </RollIn>
      ))}
    </View>
  );
}

/** Animates once, on mount. A later change of `direction` must not replay the digits that stayed. */
function RollIn({
  direction,
  distance,
  children,
}: {
  direction: number;
  distance: number;
  children: ReactNode;
}): ReactNode {
  const [animation] = useState({
    animationName: { from: { opacity: 0, transform: [{ translateY: direction * distance }] } },
    animationDuration: direction === 0 ? 0 : duration.change,
  });
  return <Animated.View style={animation}>{children}</Animated.View>;
}

const styles = StyleSheet.create({
  number: { flexDirection: 'row', justifyContent: 'center' },
  // Doto's own point and colon read badly.
  punctuation: { fontFamily: font.monoBold, transform: [{ scale: 0.82 }] },
});
