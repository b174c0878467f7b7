import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { Circle, G, Path, Svg } from 'react-native-svg';
import { color, space } from '@/theme/tokens';
import { DisplayLine } from './display-text';
import { useScoreboardLayout } from './use-scoreboard-layout';

/** In units of the distance between two dots, so that lines share a dot where they meet. */
const PITCH_LINES = 'M0 0H40V26H0Z M20 0V26 M0 6H6V20H0 M40 6H34V20H40';
const CENTER_CIRCLE_RADIUS = 32 / (2 * Math.PI);

/** Fills the display with a dotted pitch above a large message. */
export function PitchMessage({ title, detail }: { title: string; detail?: string }): ReactNode {
  const { isCompact } = useScoreboardLayout();
  return (
    <>
      <View aria-hidden style={styles.pitch}>
        <Svg width="100%" height="100%" viewBox="-1 -1 42 28" style={StyleSheet.absoluteFill}>
          <G fill="none" stroke={color.orange} strokeWidth={0.52} strokeLinecap="round" strokeDasharray="0.01 0.99">
            <Path d={PITCH_LINES} />
            <Circle cx={20} cy={13} r={CENTER_CIRCLE_RADIUS} />
          </G>
          <Circle cx={29.3} cy={9} r={0.9} fill={color.orange} />
        </Svg>
      </View>
      <View style={[styles.message, !isCompact && styles.raised]}>
        <DisplayLine role="heading" variant="heading" text={title} />
        {detail !== undefined && <DisplayLine tone="dim" text={detail} />}
      </View>
    </>
  );
}

const styles = StyleSheet.create({
  pitch: { flexGrow: 1, alignSelf: 'center', width: '83%', minHeight: 120 },
  message: { gap: space.tight },
  raised: { marginBottom: 10 },
});
