import { useIsFocused } from 'expo-router';
import { StatusBar } from 'expo-status-bar';
import { type ReactNode, useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { Line, Svg } from 'react-native-svg';
import { Gradient } from '@/components/gradient';
import { useToastClearance } from '@/components/overlay/toast';
import { SCOREBOARD_MAX_WIDTH, scoreboardColor, scoreboardGradient, scoreboardShadow } from '@/theme/scoreboard';
import { layout, space } from '@/theme/tokens';
import { useWindowSize } from '@/theme/window-size';
import { ScrollArea } from './scroll-area';
import { useScoreboardLayout } from './use-scoreboard-layout';

interface Props {
  /** The keys that stay pinned to the top. */
  header?: ReactNode;
  /** The `Display`, and what lies under it. */
  children: ReactNode;
  /** The keys that stay pinned to the bottom. */
  controls: ReactNode;
}

/** Brushed metal: the dashes of a line as thick as the window are its vertical grain. */
function BodyBackground(): ReactNode {
  const { width, height } = useWindowSize();
  const line = { x1: 0, x2: width, y1: height / 2, y2: height / 2, strokeWidth: height };
  return (
    <View aria-hidden style={styles.background}>
      <Gradient {...scoreboardGradient.body} />
      <Svg width={width} height={height} style={StyleSheet.absoluteFill}>
        <Line {...line} stroke={scoreboardColor.grainLight} strokeDasharray="1 2" />
        <Line {...line} x1={1} stroke={scoreboardColor.grainDark} strokeDasharray="2 1" />
      </Svg>
    </View>
  );
}

/** The frame of every scoreboard screen. */
export function Scoreboard({ header, children, controls }: Props): ReactNode {
  const { margin, gap, isBodyScrollable } = useScoreboardLayout();
  const insets = useSafeAreaInsets();
  const isFocused = useIsFocused();
  const [controlsHeight, setControlsHeight] = useState(0);
  const paddingBottom = Math.max(insets.bottom, gap);
  useToastClearance(paddingBottom + controlsHeight + space.tight, isFocused);
  const bodyStyle = { paddingHorizontal: margin, paddingBottom: gap, gap };
  return (
    <View style={[layout.fill, { paddingTop: Math.max(insets.top, gap), paddingBottom }]}>
      {isFocused && <StatusBar style="dark" />}
      <BodyBackground />
      <View style={styles.column}>
        {header && <View style={[styles.header, bodyStyle, { gap: margin }]}>{header}</View>}
        {isBodyScrollable ? (
          <ScrollArea style={styles.scrollArea} contentContainerStyle={bodyStyle}>
            {children}
          </ScrollArea>
        ) : (
          <View style={[layout.fill, bodyStyle]}>{children}</View>
        )}
        <View
          style={{ paddingHorizontal: margin, gap }}
          onLayout={({ nativeEvent }) => setControlsHeight(nativeEvent.layout.height)}
        >
          {controls}
        </View>
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  background: { ...StyleSheet.absoluteFill, overflow: 'hidden', pointerEvents: 'none' },
  column: { flex: 1, width: '100%', maxWidth: SCOREBOARD_MAX_WIDTH, alignSelf: 'center' },
  header: { flexDirection: 'row', alignItems: 'center', justifyContent: 'space-between' },
  scrollArea: {
    marginBottom: space.tight,
    borderBottomWidth: 1,
    borderBottomColor: scoreboardColor.keyEdge,
    boxShadow: scoreboardShadow.displayRim,
  },
});
