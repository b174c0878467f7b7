import { type ReactNode, useId } from 'react';
import { Pressable, StyleSheet, View } from 'react-native';
import { Circle, Defs, RadialGradient, Stop, Svg } from 'react-native-svg';
import { triggerHaptic } from '@/components/haptics';
import { Text } from '@/components/text';
import {
  LARGE_KEY_MAX_FONT_SCALE,
  keyType,
  largeKeyFinish,
  scoreboardColor,
  scoreboardShadow,
} from '@/theme/scoreboard';
import { layout, radius, space } from '@/theme/tokens';
import { KeyTravel } from './key-surface';
import { useScoreboardLayout } from './use-scoreboard-layout';

const EDGE_HEIGHT = 6;

interface Props {
  title: string;
  /** `metal` is for a key that pauses or skips. */
  finish?: keyof typeof largeKeyFinish;
  accessibilityLabel?: string;
  disabled?: boolean;
  onPress(): void;
}

/** A scoreboard screen's main action, in its recess. */
export function LargeKey({ title, finish = 'orange', accessibilityLabel, disabled, onPress }: Props): ReactNode {
  const { largeKey, recess, isCompact } = useScoreboardLayout();
  const { top, bottom, edge, highlight, tone } = largeKeyFinish[disabled ? 'metal' : finish];
  const gradientId = useId();
  return (
    <Pressable
      role="button"
      aria-label={accessibilityLabel ?? title}
      disabled={disabled}
      onPressIn={() => triggerHaptic('largeKey')}
      onPress={() => onPress()}
      style={[styles.recess, { width: recess, height: recess }]}
    >
      {({ pressed }) => (
        <View style={[styles.key, { width: largeKey, height: largeKey }]}>
          <View style={[styles.edge, { backgroundColor: edge }]} />
          <KeyTravel isPressed={pressed} distance={EDGE_HEIGHT} style={layout.fill}>
            <Svg aria-hidden width={largeKey} height={largeKey} viewBox="0 0 100 100" style={StyleSheet.absoluteFill}>
              <Defs>
                <RadialGradient id={gradientId} gradientUnits="userSpaceOnUse" cx={50} cy={14} r={70}>
                  <Stop offset={0} stopColor={top} />
                  <Stop offset={1} stopColor={bottom} />
                </RadialGradient>
              </Defs>
              <Circle cx={50} cy={50} r={50} fill={`url(#${gradientId})`} />
            </Svg>
            <View style={[styles.face, { boxShadow: highlight }]}>
              <Text
                centered
                numberOfLines={title.includes(' ') ? 2 : 1}
                variant={isCompact ? keyType.largeCompact : keyType.large}
                tone={disabled ? 'faint' : tone}
                maxFontSizeMultiplier={LARGE_KEY_MAX_FONT_SCALE}
              >
                {title}
              </Text>
            </View>
          </KeyTravel>
        </View>
      )}
    </Pressable>
  );
}

const styles = StyleSheet.create({
  recess: {
    ...layout.center,
    borderRadius: radius.round,
    backgroundColor: scoreboardColor.recess,
    boxShadow: scoreboardShadow.recess,
  },
  key: { marginBottom: EDGE_HEIGHT },
  edge: { ...StyleSheet.absoluteFill, top: EDGE_HEIGHT, bottom: -EDGE_HEIGHT, borderRadius: radius.round },
  face: { ...layout.fill, ...layout.center, padding: space.hair, borderRadius: radius.round },
});
