import type { LucideIcon } from 'lucide-react-native';
import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { color, type Tone } from '@/theme/tokens';

export type Glyph = LucideIcon;

interface Props {
  glyph: Glyph;
  size?: number;
  tone?: Tone;
  filled?: boolean;
}

/** Always decoration: its container carries the accessibility label. */
export function Icon({ glyph: Drawing, size = 20, tone = 'text', filled }: Props): ReactNode {
  return (
    <Drawing
      aria-hidden
      size={size}
      strokeWidth={2.25}
      color={color[tone]}
      fill={filled ? color[tone] : 'none'}
      style={styles.icon}
    />
  );
}

const styles = StyleSheet.create({ icon: { flexShrink: 0 } });
