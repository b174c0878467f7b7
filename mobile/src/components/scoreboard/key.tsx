import type { ReactNode } from 'react';
import { StyleSheet, View, type ViewStyle } from 'react-native';
import { type Glyph, Icon } from '@/components/icon';
import { Text } from '@/components/text';
import { KEY_MAX_FONT_SCALE, keyType, scoreboardRadius, type ScoreboardSizes } from '@/theme/scoreboard';
import { layout, space } from '@/theme/tokens';
import type { TypeStyle } from '@/theme/typography';
import { BodyLabel } from './body-label';
import { PressableKey } from './key-surface';
import { useScoreboardLayout } from './use-scoreboard-layout';

type KeyShape = 'round' | 'square' | 'pill' | 'tall';

interface Props {
  /** Keys of the shapes `pill` and `tall` share the width of a `KeyRow`. */
  shape?: KeyShape;
  title?: string;
  icon?: Glyph;
  /** Small capitals: under a round key, and on the face of any other. */
  caption?: string;
  /** Required where neither `title` nor `caption` names the key. */
  accessibilityLabel?: string;
  disabled?: boolean;
  onPress(): void;
}

function getShapeStyle(shape: KeyShape, sizes: ScoreboardSizes): ViewStyle & { borderRadius: number } {
  const rounded = { height: sizes.roundKey, borderRadius: sizes.roundKey / 2 };
  switch (shape) {
    case 'round':
      return { ...rounded, width: sizes.roundKey };
    case 'pill':
      return { ...rounded, flex: 1 };
    case 'square':
      return { width: sizes.squareKeyWidth, height: sizes.squareKeyHeight, borderRadius: scoreboardRadius.key };
    case 'tall':
      return { flex: 1, height: sizes.tallKeyHeight, borderRadius: scoreboardRadius.key };
  }
}

function getTitleType(shape: KeyShape, title: string): TypeStyle {
  if (shape === 'tall') return keyType.digit;
  return shape === 'square' && title.includes(' ') ? keyType.twoLines : keyType.title;
}

export function Key({
  shape = 'round',
  title,
  icon,
  caption,
  accessibilityLabel,
  disabled,
  onPress,
}: Props): ReactNode {
  const shapeStyle = getShapeStyle(shape, useScoreboardLayout());
  const tone = disabled ? 'faint' : 'ink';
  const isTall = shape === 'tall';
  const isCaptionOutside = shape === 'round' && caption !== undefined;
  const key = (
    <PressableKey
      aria-label={accessibilityLabel ?? [title, caption].filter(Boolean).join(' ')}
      disabled={disabled}
      onPress={() => onPress()}
      borderRadius={shapeStyle.borderRadius}
      style={shapeStyle}
      faceStyle={styles.face}
    >
      {title !== undefined && (
        <Text
          centered
          numberOfLines={title.includes(' ') ? 2 : 1}
          variant={getTitleType(shape, title)}
          tone={tone}
          maxFontSizeMultiplier={KEY_MAX_FONT_SCALE}
        >
          {title}
        </Text>
      )}
      {icon && <Icon glyph={icon} size={isTall ? 17 : 26} tone={tone} filled={isTall} />}
      {caption !== undefined && !isCaptionOutside && <BodyLabel numberOfLines={1}>{caption}</BodyLabel>}
    </PressableKey>
  );
  if (!isCaptionOutside) return key;
  return (
    <View style={styles.captioned}>
      {key}
      <BodyLabel aria-hidden>{caption}</BodyLabel>
    </View>
  );
}

/** Takes the space of a round key, so that the middle of a header stays centred. */
export function KeySpacer(): ReactNode {
  return <View style={{ width: useScoreboardLayout().roundKey }} />;
}

/** A row of `pill` or `tall` keys. */
export function KeyRow({ children }: { children: ReactNode }): ReactNode {
  return <View style={styles.row}>{children}</View>;
}

const styles = StyleSheet.create({
  face: { ...layout.center, paddingHorizontal: space.hair, gap: 2 },
  captioned: { alignItems: 'center', gap: 9 },
  row: { flexDirection: 'row', gap: 10 },
});
