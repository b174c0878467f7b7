import type { LucideIcon } from 'lucide-react-native';
import { memo, type ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { color, type Tone } from '@/theme/tokens';

export type Glyph = LucideIcon;

interface Props {
  glyph: Glyph;
  size?: number;
  tone?: Tone;
  filled?: boolean;
}

/** Always decoration: what holds it carries the label. */
export const Icon = memo(function Icon({ glyph: Drawing, size = 20, tone = 'text', filled }: Props): ReactNode {
  return (
    <Drawing aria-hidden size={size} color={color[tone]} fill={filled ? color[tone] : 'none'} style={styles.icon} />
  );
});

const styles = StyleSheet.create({ icon: { flexShrink: 0 } });
