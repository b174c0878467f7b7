import {
  createContext,
  type ReactNode,
  type RefObject,
  useCallback,
  useContext,
  useEffect,
  useRef,
  useState,
} from 'react';
import { ScrollView, type ScrollViewProps, StyleSheet, View } from 'react-native';
import { useReducedMotion } from 'react-native-reanimated';
import { space } from '@/theme/tokens';

const ScrollIntoViewContext = createContext<((view: View) => void) | undefined>(undefined);

/** A vertical scroll view whose content fills it, and whose descendants can use `useScrollIntoView`. */
export function ScrollArea({ children, contentContainerStyle, ...props }: ScrollViewProps): ReactNode {
  const scrollRef = useRef<ScrollView>(null);
  const contentRef = useRef<View>(null);
  const offsetRef = useRef(0);
  const [viewportHeight, setViewportHeight] = useState(0);
  const isMotionReduced = useReducedMotion();
  const scrollIntoView = useCallback(
    (view: View) => {
      if (!contentRef.current || viewportHeight === 0) return;
      view.measureLayout(contentRef.current, (_left, top, _width, height) => {
        const minOffset = top + height + space.card - viewportHeight;
        const maxOffset = top - space.card;
        const y = Math.min(Math.max(offsetRef.current, minOffset), maxOffset);
        if (y !== offsetRef.current) scrollRef.current?.scrollTo({ y, animated: !isMotionReduced });
      });
    },
    [viewportHeight, isMotionReduced],
  );
  return (
    <ScrollView
      ref={scrollRef}
      alwaysBounceVertical={false}
      scrollEventThrottle={100}
      onScroll={({ nativeEvent }) => {
        offsetRef.current = nativeEvent.contentOffset.y;
      }}
      onLayout={({ nativeEvent }) => setViewportHeight(nativeEvent.layout.height)}
      contentContainerStyle={styles.content}
      {...props}
    >
      <View ref={contentRef} collapsable={false} style={[styles.content, contentContainerStyle]}>
        <ScrollIntoViewContext value={scrollIntoView}>{children}</ScrollIntoViewContext>
      </View>
    </ScrollView>
  );
}

/** Returns a ref for a view that the nearest `ScrollArea` scrolls to when `isActive` becomes true. */
export function useScrollIntoView(isActive: boolean): RefObject<View | null> {
  const viewRef = useRef<View>(null);
  const scrollIntoView = useContext(ScrollIntoViewContext);
  useEffect(() => {
    if (isActive && viewRef.current) scrollIntoView?.(viewRef.current);
  }, [isActive, scrollIntoView]);
  return viewRef;
}

const styles = StyleSheet.create({ content: { flexGrow: 1 } });
