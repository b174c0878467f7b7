import { createContext, type ReactNode, useContext } from 'react';
import { Pressable, type PressableProps, type StyleProp, StyleSheet, type ViewStyle } from 'react-native';
import { useReducedMotion } from 'react-native-reanimated';

export interface PressProps extends Omit<PressableProps, 'style' | 'children'> {
  /** What a screen reader says, when the text inside is not enough. */
  label?: string;
  style?: StyleProp<ViewStyle>;
  children?: ReactNode;
}

/** True inside a row that is being swiped, where letting go is no tap. */
export const PressesPaused = createContext(false);

/** Anything that can be tapped. */
export function Press({ label, style, onPress, ...props }: PressProps): ReactNode {
  const feedback = useReducedMotion() ? styles.faded : styles.scaled;
  return (
    <Pressable
      role="button"
      aria-label={label}
      {...props}
      onPress={useContext(PressesPaused) ? undefined : onPress}
      style={({ pressed }) => [style, pressed && feedback]}
    />
  );
}

const styles = StyleSheet.create({ scaled: { transform: [{ scale: 0.96 }] }, faded: { opacity: 0.7 } });
