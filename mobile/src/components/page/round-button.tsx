import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { type Glyph, Icon } from '@/components/icon';
import { Press, type PressProps } from '@/components/press';
import { color, layout, radius, size, type Tone } from '@/theme/tokens';

interface Props extends PressProps {
  icon: Glyph;
  label: string;
  /** The icon alone, with no disc behind it. */
  isBare?: boolean;
  tone?: Tone;
}

export function RoundButton({ icon, isBare, tone, style, ...props }: Props): ReactNode {
  return (
    <Press {...props} style={[styles.target, !isBare && styles.disc, style]}>
      <Icon glyph={icon} size={isBare ? 26 : 22} tone={tone} />
    </Press>
  );
}

/** The same disc as a picture, at the head of a row. */
export function Disc({ icon, tone }: { icon: Glyph; tone?: Tone }): ReactNode {
  return (
    <View style={[styles.target, styles.disc]}>
      <Icon glyph={icon} tone={tone} />
    </View>
  );
}

const styles = StyleSheet.create({
  target: { ...layout.center, width: size.round, height: size.round },
  disc: { ...layout.surface, backgroundColor: color.raised, borderRadius: radius.round },
});
