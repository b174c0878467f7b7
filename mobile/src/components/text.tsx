import { Children, type ReactNode } from 'react';
import { Text as NativeText, StyleSheet, type TextProps } from 'react-native';
import { color, type Tone } from '@/theme/tokens';
import { canUseDotMatrix, font, getMaxFontScale, typeScale, type TypeStyle } from '@/theme/typography';

/** A name in the type scale, or a style from one layer's own theme file. */
export type Variant = keyof typeof typeScale | TypeStyle;

interface Props extends TextProps {
  variant?: Variant;
  tone?: Tone;
  centered?: boolean;
  /** For numbers that change. */
  tabular?: boolean;
}

/** Returns a variant's props for a text or a text input. */
export function getTypeProps(variant: Variant): { style: TypeStyle; maxFontSizeMultiplier: number } {
  const style = typeof variant === 'string' ? typeScale[variant] : variant;
  return { style, maxFontSizeMultiplier: getMaxFontScale(style.fontSize) };
}

function getPlainText(children: ReactNode): string {
  return Children.toArray(children)
    .filter((child) => typeof child !== 'object')
    .join('');
}

/** Text in a dot-matrix variant is set in the monospaced font where Doto cannot show it. */
export function Text({ variant = 'body', tone = 'text', centered, tabular, style, ...props }: Props): ReactNode {
  const type = getTypeProps(variant);
  const needsFallback = type.style.fontFamily === font.dotMatrix && !canUseDotMatrix(getPlainText(props.children));
  return (
    <NativeText
      {...type}
      {...props}
      style={[
        type.style,
        { color: color[tone] },
        needsFallback && { fontFamily: font.monoBold },
        centered && styles.centered,
        tabular && styles.tabular,
        style,
      ]}
    />
  );
}

const styles = StyleSheet.create({ centered: { textAlign: 'center' }, tabular: { fontVariant: ['tabular-nums'] } });
