import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { color, radius, shadow } from '@/theme/tokens';

export type LightState = 'done' | 'current' | 'waiting' | 'error' | 'hidden';

/** Decoration: its container says the state in words. A `hidden` light keeps its space. */
export function Light({ state }: { state: LightState }): ReactNode {
  return <View style={[styles.light, styles[state]]} />;
}

/** A line of lights. `label` says what they show, as in "1 of 3 sessions done". */
export function Lights({ states, label }: { states: readonly LightState[]; label: string }): ReactNode {
  return (
    <View accessible role="img" aria-label={label} style={styles.lights}>
      {states.map((state, index) => (
        <Light key={index} state={state} />
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  lights: { flexDirection: 'row', gap: 6 },
  light: { width: 10, height: 10, borderRadius: radius.round },
  done: { backgroundColor: color.green, boxShadow: shadow.greenGlow },
  current: { backgroundColor: color.orange, boxShadow: shadow.orangeGlow },
  waiting: { backgroundColor: color.faint },
  error: { backgroundColor: color.red },
  hidden: { opacity: 0 },
});
