import type { ReactNode } from 'react';
import { Pressable, StyleSheet, View } from 'react-native';
import { triggerHaptic } from '@/components/haptics';
import { KEY_MAX_FONT_SCALE, scoreboardColor } from '@/theme/scoreboard';
import { color, radius, size } from '@/theme/tokens';
import { DisplayText } from './display-text';

interface Props {
  title: string;
  accessibilityLabel?: string;
  onPress(): void;
}

/** A small button over the bottom right corner of its parent. */
export function DisplayButton({ title, accessibilityLabel, onPress }: Props): ReactNode {
  return (
    <Pressable
      role="button"
      aria-label={accessibilityLabel ?? title}
      onPress={() => {
        triggerHaptic('key');
        onPress();
      }}
      style={styles.target}
    >
      {({ pressed }) => (
        <View style={[styles.chip, pressed && styles.pressed]}>
          <DisplayText
            tone={pressed ? 'inverse' : 'bright'}
            numberOfLines={1}
            maxFontSizeMultiplier={KEY_MAX_FONT_SCALE}
          >
            {title}
          </DisplayText>
        </View>
      )}
    </Pressable>
  );
}

const styles = StyleSheet.create({
  target: {
    position: 'absolute',
    right: 0,
    bottom: 0,
    justifyContent: 'flex-end',
    minHeight: size.target,
    paddingHorizontal: 8,
    paddingBottom: 9,
  },
  chip: {
    paddingHorizontal: 10,
    paddingVertical: 1,
    borderRadius: radius.round,
    backgroundColor: scoreboardColor.rowPressed,
  },
  pressed: { backgroundColor: color.orange },
});
