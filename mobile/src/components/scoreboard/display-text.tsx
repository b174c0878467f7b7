import type { ReactNode } from 'react';
import { StyleSheet, type TextProps, View } from 'react-native';
import { Text } from '@/components/text';
import { useMetrics } from '@/theme/metrics';
import { displayType, textGlow } from '@/theme/scoreboard';
import { space, type Tone } from '@/theme/tokens';
import { font } from '@/theme/typography';

export type DisplayVariant = keyof typeof displayType;

/** `inverse` is for text on a filled row, and `white` for a sentence. */
export type DisplayTone = 'bright' | 'dim' | 'inverse' | 'white';

const TONES: Record<DisplayTone, Tone> = { bright: 'orange', dim: 'orangeDim', inverse: 'display', white: 'text' };

interface DisplayTextProps extends TextProps {
  variant?: DisplayVariant;
  tone?: DisplayTone;
  centered?: boolean;
}

/** Joins the facts of one display line with a double space: "Sam  Practice". */
export function joinDisplayParts(...parts: (string | false | null | undefined)[]): string {
  return parts.filter(Boolean).join('  ');
}

/** Pass text in sentence case: the variant draws it in capitals. */
export function DisplayText({ variant = 'detail', tone = 'bright', style, ...props }: DisplayTextProps): ReactNode {
  const type = displayType[variant];
  const isGlowing = tone === 'bright' && type.fontFamily === font.dotMatrix;
  return <Text variant={type} tone={TONES[tone]} {...props} style={[isGlowing && textGlow, style]} />;
}

interface DisplayLineProps extends Pick<DisplayTextProps, 'variant' | 'tone' | 'numberOfLines' | 'role'> {
  text: string;
  /** Aligned to the right. */
  value?: string;
  valueVariant?: DisplayVariant;
  /** Omits the side margins, for a line inside a `DisplayRow`. */
  isFlush?: boolean;
}

/** A line of the display: text at the left, and an optional value at the right, which wraps under large type. */
export function DisplayLine({
  text,
  value,
  variant,
  valueVariant,
  tone,
  isFlush,
  ...props
}: DisplayLineProps): ReactNode {
  const { isLargeType } = useMetrics();
  return (
    <View style={[styles.line, !isFlush && styles.margins, isLargeType && styles.wrap]}>
      <DisplayText variant={variant} tone={tone} {...props} style={styles.text}>
        {text}
      </DisplayText>
      {value !== undefined && (
        <DisplayText variant={valueVariant ?? variant} tone={tone} style={styles.value}>
          {value}
        </DisplayText>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  line: { flexDirection: 'row', alignItems: 'baseline', justifyContent: 'space-between', columnGap: space.card },
  margins: { marginHorizontal: space.tight },
  wrap: { flexWrap: 'wrap' },
  value: { flexShrink: 0, maxWidth: '100%' },
  text: { flexShrink: 1, minWidth: 0 },
});
