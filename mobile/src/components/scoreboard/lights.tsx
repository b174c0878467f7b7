import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { scoreboardColor, scoreboardShadow } from '@/theme/scoreboard';
import { color, radius, shadow } from '@/theme/tokens';

export type LightState = 'off' | 'done' | 'current';

const MAX_VISIBLE_LIGHTS = 8;
const LIGHT_SIZE = 10;
const LIGHT_GAP = 7;
const SLOT_PADDING = 12;

/** Always decoration: text beside it, or its container's accessibility label, gives the same state. */
function Light({ state }: { state: LightState }): ReactNode {
  return <View aria-hidden style={[styles.light, styles[state]]} />;
}

/** Of a long sequence, returns the page that has the current light. The last page is full too. */
function getVisibleLights(lights: readonly LightState[]): readonly LightState[] {
  const currentIndex = Math.max(lights.indexOf('current'), 0);
  const maxStartIndex = Math.max(lights.length - MAX_VISIBLE_LIGHTS, 0);
  const startIndex = Math.min(currentIndex - (currentIndex % MAX_VISIBLE_LIGHTS), maxStartIndex);
  return lights.slice(startIndex, startIndex + MAX_VISIBLE_LIGHTS);
}

/** Lights in a recessed slot, which narrows to fit its row. */
export function LightStrip({ lights }: { lights: readonly LightState[] }): ReactNode {
  const visibleLights = getVisibleLights(lights);
  return (
    <View
      style={[styles.slot, { width: visibleLights.length * (LIGHT_SIZE + LIGHT_GAP) - LIGHT_GAP + 2 * SLOT_PADDING }]}
    >
      {visibleLights.map((state, index) => (
        <Light key={index} state={state} />
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  slot: {
    flexDirection: 'row',
    flexShrink: 1,
    alignItems: 'center',
    justifyContent: 'space-between',
    gap: 2,
    height: 30,
    paddingHorizontal: SLOT_PADDING,
    borderRadius: radius.round,
    backgroundColor: scoreboardColor.lightSlot,
    boxShadow: scoreboardShadow.lightSlot,
  },
  light: { width: LIGHT_SIZE, aspectRatio: 1, flexShrink: 1, borderRadius: radius.round },
  off: { backgroundColor: scoreboardColor.lightOff },
  done: { backgroundColor: color.green, boxShadow: shadow.greenGlow },
  current: { backgroundColor: color.orange, boxShadow: shadow.orangeGlow },
});
