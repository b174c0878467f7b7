import type { ReactNode } from 'react';
import { ActivityIndicator, StyleSheet } from 'react-native';
import { type Glyph, Icon } from '@/components/icon';
import { Press } from '@/components/press';
import { Text } from '@/components/text';
import { color, layout, radius, size, space } from '@/theme/tokens';

export interface Action {
  title: string;
  onPress(): void;
  isBusy?: boolean;
}

interface Props extends Action {
  /** `main` is green, and a screen has one. `danger` is red text, and `quiet` is text alone. */
  kind?: keyof typeof TONES;
  /** `large` is the foot of a page, and `pill` sits inside a row. */
  shape?: 'large' | 'regular' | 'pill';
  icon?: Glyph;
  label?: string;
}

const TONES = { main: 'page', neutral: 'text', danger: 'red', quiet: 'muted' } as const;
const VARIANTS = { large: 'section', regular: 'strong', pill: 'detail' } as const;

export function Button({ title, onPress, isBusy, kind = 'neutral', shape = 'regular', icon, label }: Props): ReactNode {
  const tone = TONES[kind];
  return (
    <Press
      label={label}
      aria-busy={isBusy}
      onPress={() => isBusy || onPress()}
      style={[styles.button, styles[kind], styles[shape]]}
    >
      {isBusy ? (
        <ActivityIndicator aria-hidden color={color[tone]} />
      ) : (
        icon && <Icon glyph={icon} tone={tone} size={shape === 'pill' ? 16 : 20} />
      )}
      <Text variant={VARIANTS[shape]} tone={tone} centered style={layout.shrink}>
        {title}
      </Text>
    </Press>
  );
}

const styles = StyleSheet.create({
  button: {
    ...layout.inline,
    ...layout.surface,
    justifyContent: 'center',
    paddingHorizontal: space.inset,
    paddingVertical: space.tight,
  },
  main: { backgroundColor: color.green, borderColor: color.green },
  neutral: { backgroundColor: color.raised },
  danger: {},
  quiet: { backgroundColor: 'transparent', borderColor: 'transparent' },
  large: { minHeight: size.action, width: '100%', maxWidth: size.actionWidth, alignSelf: 'center' },
  regular: { minHeight: 48 },
  pill: { minHeight: size.target, borderRadius: radius.round, gap: 6 },
});
