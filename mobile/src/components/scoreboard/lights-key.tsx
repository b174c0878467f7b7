import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { Text } from '@/components/text';
import { KEY_MAX_FONT_SCALE, keyType } from '@/theme/scoreboard';
import { layout } from '@/theme/tokens';
import { KeySurface, PressableKey } from './key-surface';
import { type LightState, LightStrip } from './lights';
import { useScoreboardLayout } from './use-scoreboard-layout';

interface Props {
  lights: readonly LightState[];
  title: string;
  /** Says what the lights show. */
  accessibilityLabel: string;
  /** Without it, the part is an indicator and takes no touches. */
  onPress?(): void;
}

/** The wide key in the middle of a header: lights beside a title. */
export function LightsKey({ lights, title, accessibilityLabel, onPress }: Props): ReactNode {
  const { roundKey: height } = useScoreboardLayout();
  const container = { 'aria-label': accessibilityLabel, style: [layout.fill, { height }] };
  const surface = { borderRadius: height / 2, faceStyle: styles.face };
  const content = (
    <>
      <LightStrip lights={lights} />
      <Text variant={keyType.small} tone="ink" maxFontSizeMultiplier={KEY_MAX_FONT_SCALE} style={styles.title}>
        {title}
      </Text>
    </>
  );
  return onPress ? (
    <PressableKey {...container} {...surface} onPress={() => onPress()}>
      {content}
    </PressableKey>
  ) : (
    <View accessible role="img" {...container}>
      <KeySurface {...surface}>{content}</KeySurface>
    </View>
  );
}

const styles = StyleSheet.create({
  face: { ...layout.center, flexDirection: 'row', gap: 10, paddingHorizontal: 10 },
  title: { flexShrink: 0 },
});
