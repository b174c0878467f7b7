import { createContext, type ReactNode, useContext } from 'react';
import { ActivityIndicator, StyleSheet } from 'react-native';
import { type Glyph, Icon } from '@/components/icon';
import { Press } from '@/components/press';
import { Text } from '@/components/text';
import { color, layout, radius, size, space } from '@/theme/tokens';
import { IsOnCardContext } from './card';

export interface Action {
  title: string;
  onPress(): void;
  isBusy?: boolean;
}

interface Props extends Action {
  /** `main` is light, and a screen has one. `accent` is orange text, `danger` red text, and `quiet` has no fill. */
  kind?: keyof typeof TONES;
  /** `large` is the foot of a page, and `pill` sits in a header or a row. */
  shape?: keyof typeof VARIANTS;
  icon?: Glyph;
  label?: string;
}

/** Limits how far the titles of the buttons inside it grow with the system's text size. */
export const ButtonTextPropsContext = createContext<{ maxFontSizeMultiplier?: number }>({});

const TONES = { main: 'page', neutral: 'controlText', accent: 'orange', danger: 'red', quiet: 'muted' } as const;
const VARIANTS = { large: 'title', regular: 'strong', pill: 'label' } as const;

export function Button({ title, onPress, isBusy, kind = 'neutral', shape = 'regular', icon, label }: Props): ReactNode {
  const isOnCard = useContext(IsOnCardContext);
  const textProps = useContext(ButtonTextPropsContext);
  const tone = TONES[kind];
  return (
    <Press
      label={label}
      aria-busy={isBusy}
      onPress={() => isBusy || onPress()}
      style={[
        styles.button,
        isOnCard && styles.onCard,
        kind === 'main' && styles.main,
        kind === 'quiet' && styles.quiet,
        styles[shape],
      ]}
    >
      {isBusy ? (
        <ActivityIndicator aria-hidden color={color[tone]} />
      ) : (
        icon && <Icon glyph={icon} tone={tone} size={shape === 'pill' ? 16 : 20} />
      )}
      <Text {...textProps} variant={VARIANTS[shape]} tone={tone} centered style={layout.shrink}>
        {title}
      </Text>
    </Press>
  );
}

const styles = StyleSheet.create({
  button: {
    ...layout.inline,
    justifyContent: 'center',
    paddingHorizontal: space.inset,
    paddingVertical: 6,
    borderRadius: radius.panel,
    backgroundColor: color.control,
  },
  onCard: { backgroundColor: color.controlOnCard },
  main: { backgroundColor: color.pill },
  quiet: { backgroundColor: 'transparent' },
  large: { minHeight: size.action, width: '100%', maxWidth: size.actionWidth, alignSelf: 'center' },
  regular: { minHeight: 52 },
  pill: { minHeight: size.target, paddingHorizontal: 14, gap: 6 },
});
