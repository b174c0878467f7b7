import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import Animated from 'react-native-reanimated';
import { DotGrid } from '@/components/page/display-panel';
import { NoticeViewContext } from '@/components/page/notice';
import { duration } from '@/theme/motion';
import { scoreboardRadius, scoreboardShadow } from '@/theme/scoreboard';
import { color, layout, space } from '@/theme/tokens';
import { DisplayNotice } from './display-notice';
import { ScrollArea } from './scroll-area';
import { useScoreboardLayout } from './use-scoreboard-layout';

const FADE_IN = { from: { opacity: 0 } };

interface Props {
  /** When it changes, the content remounts, scrolled to the top, and fades in. */
  contentKey?: string | number;
  children: ReactNode;
}

/** The recessed dot-matrix panel. It takes the height that is left, and its children stack 8 points apart. */
export function Display({ contentKey, children }: Props): ReactNode {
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
      <NoticeViewContext value={DisplayNotice}>{children}</NoticeViewContext>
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
          <ScrollArea key={contentKey} indicatorStyle="white">
            {content}
          </ScrollArea>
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
