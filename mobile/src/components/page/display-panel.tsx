import { type ReactNode, useId } from 'react';
import { StyleSheet, View, type ViewProps } from 'react-native';
import Svg, { Circle, Defs, Pattern, Rect } from 'react-native-svg';
import { color, radius, shadow } from '@/theme/tokens';

const DOT_SPACING = 5;

/** The faint dots of a display. It fills its parent. */
export function DotGrid(): ReactNode {
  const patternId = useId();
  return (
    <View style={styles.grid}>
      <Svg aria-hidden width="100%" height="100%">
        <Defs>
          <Pattern id={patternId} width={DOT_SPACING} height={DOT_SPACING} patternUnits="userSpaceOnUse">
            <Circle cx={DOT_SPACING / 2} cy={DOT_SPACING / 2} r={0.9} fill={color.displayDot} />
          </Pattern>
        </Defs>
        <Rect width="100%" height="100%" fill={`url(#${patternId})`} />
      </Svg>
    </View>
  );
}

/** A recessed display on a page, behind a chart, a strip of numbers or a video's tile. It has no padding. */
export function DisplayPanel({ style, children, ...props }: ViewProps): ReactNode {
  return (
    <View {...props} style={[styles.panel, style]}>
      <DotGrid />
      {children}
    </View>
  );
}

const styles = StyleSheet.create({
  grid: { position: 'absolute', inset: 0, pointerEvents: 'none' },
  panel: {
    borderRadius: radius.card,
    backgroundColor: color.displayOnPage,
    boxShadow: shadow.display,
    overflow: 'hidden',
  },
});
