import { LinearGradient, type LinearGradientProps } from 'expo-linear-gradient';
import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';

type Props = Pick<LinearGradientProps, 'colors' | 'locations' | 'style'>;

/** A top-to-bottom background that fills its parent and ignores touches. Pass the parent's radius in `style`. */
export function Gradient({ style, ...props }: Props): ReactNode {
  return <LinearGradient {...props} style={[StyleSheet.absoluteFill, styles.gradient, style]} />;
}

const styles = StyleSheet.create({ gradient: { pointerEvents: 'none' } });
