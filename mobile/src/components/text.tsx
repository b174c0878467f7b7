import { type ReactNode, useContext } from 'react';
import { Text as NativeText, type StyleProp, StyleSheet, type TextProps, type TextStyle } from 'react-native';
import { TextZoom } from '@/theme/metrics';
import { color, type Tone, typeScale } from '@/theme/tokens';

export type Variant = keyof typeof typeScale;

interface Props extends TextProps {
  variant?: Variant;
  tone?: Tone;
  centered?: boolean;
  /** For numbers that change. */
  tabular?: boolean;
}

/** A variant's props for a text or a text input. Type that is large already grows less, as in the system's own styles. */
export function useType(variant: Variant): { style: StyleProp<TextStyle>; maxFontSizeMultiplier: number } {
  const { fontSize, lineHeight } = typeScale[variant];
  const most = fontSize > 32 ? 1 : fontSize > 20 ? 1.3 : fontSize > 16 ? 1.7 : 2;
  const zoom = Math.min(useContext(TextZoom), most);
  const style =
    zoom === 1 ? variants[variant] : [variants[variant], { fontSize: fontSize * zoom, lineHeight: lineHeight * zoom }];
  return { style, maxFontSizeMultiplier: most };
}

export function Text({ variant = 'body', tone = 'text', centered, tabular, style, ...props }: Props): ReactNode {
  const type = useType(variant);
  return (
    <NativeText
      {...type}
      {...props}
      style={[type.style, tones[tone], centered && styles.centered, tabular && styles.tabular, style]}
    />
  );
}

const variants = StyleSheet.create(typeScale);
const tones = StyleSheet.create({
  text: { color: color.text },
  muted: { color: color.muted },
  green: { color: color.green },
  red: { color: color.red },
  page: { color: color.page },
});
const styles = StyleSheet.create({ centered: { textAlign: 'center' }, tabular: { fontVariant: ['tabular-nums'] } });
