import { type ReactNode, type Ref, useId } from 'react';
import { ScrollView, StyleSheet, View } from 'react-native';
import Animated from 'react-native-reanimated';
import { Circle, Defs, Pattern, Rect, Svg } from 'react-native-svg';
import { duration } from '@/theme/motion';
import { scoreboardRadius, scoreboardShadow } from '@/theme/scoreboard';
import { color, layout, space } from '@/theme/tokens';
import { useScoreboardLayout } from './use-scoreboard-layout';

const DOT_PITCH = 5;
const FADE_IN = { from: { opacity: 0 } };

interface Props {
  /** When it changes, the content remounts, scrolled to the top, and fades in. */
  contentKey?: string | number;
  /** Unset while the body scrolls instead of the display. */
  scrollRef?: Ref<ScrollView>;
  children: ReactNode;
}

function DotGrid(): ReactNode {
  const patternId = useId();
  return (
    <Svg aria-hidden width="100%" height="100%" style={StyleSheet.absoluteFill}>
      <Defs>
        <Pattern id={patternId} width={DOT_PITCH} height={DOT_PITCH} patternUnits="userSpaceOnUse">
          <Circle cx={DOT_PITCH / 2} cy={DOT_PITCH / 2} r={1} fill={color.displayDot} />
        </Pattern>
      </Defs>
      <Rect width="100%" height="100%" fill={`url(#${patternId})`} />
    </Svg>
  );
}

/** The recessed dot-matrix panel. It takes the height that is left, and its children stack 8 points apart. */
export function Display({ contentKey, scrollRef, children }: Props): ReactNode {
  const { isBodyScrollable, displayPadding } = useScoreboardLayout();
  const content = (
    <Animated.View
      key={contentKey}
      style={[
        styles.content,
        { paddingHorizontal: displayPadding, paddingVertical: displayPadding + 6 },
        contentKey !== undefined && { animationName: FADE_IN, animationDuration: duration.change },
      ]}
    >
      {children}
    </Animated.View>
  );
  const sizeStyle = isBodyScrollable ? styles.grow : layout.fill;
  return (
    <View style={[styles.rim, sizeStyle]}>
      <View style={[styles.panel, sizeStyle]}>
        <DotGrid />
        {isBodyScrollable ? (
          content
        ) : (
          <ScrollView
            key={contentKey}
            ref={scrollRef}
            tabIndex={0}
            indicatorStyle="white"
            contentContainerStyle={styles.grow}
          >
            {content}
          </ScrollView>
        )}
        <View style={styles.insetShadow} />
      </View>
    </View>
  );
}

/** Takes the display's spare height, and centres its children in it. */
export function DisplayFill({ children }: { children?: ReactNode }): ReactNode {
  return <View style={styles.fill}>{children}</View>;
}

const styles = StyleSheet.create({
  rim: { borderRadius: scoreboardRadius.display, boxShadow: scoreboardShadow.displayRim },
  panel: { borderRadius: scoreboardRadius.display, backgroundColor: color.display, overflow: 'hidden' },
  insetShadow: {
    ...StyleSheet.absoluteFill,
    borderRadius: scoreboardRadius.display,
    boxShadow: scoreboardShadow.displayInset,
    pointerEvents: 'none',
  },
  grow: { flexGrow: 1 },
  content: { flexGrow: 1, gap: space.tight },
  fill: { flexGrow: 1, justifyContent: 'center', gap: space.tight },
});
