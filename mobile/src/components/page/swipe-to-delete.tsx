import { useRecyclingState } from '@shopify/flash-list';
import Trash from 'lucide-react-native/icons/trash';
import { type ReactNode, useContext, useLayoutEffect } from 'react';
import { Pressable, StyleSheet, View } from 'react-native';
import { Gesture, GestureDetector } from 'react-native-gesture-handler';
import Animated, { useAnimatedStyle, useSharedValue, withTiming } from 'react-native-reanimated';
import { scheduleOnRN } from 'react-native-worklets';
import { Icon } from '@/components/icon';
import { Press, PressesPaused } from '@/components/press';
import { Text } from '@/components/text';
import { duration } from '@/theme/motion';
import { color, layout } from '@/theme/tokens';
import { IsOnCardContext } from './card';

const ACTION_WIDTH = 88;
/** In points: how far a finger moves before it counts as a swipe or a scroll. */
const DRAG_THRESHOLD = 12;
/** In seconds: how far ahead a flick's velocity is projected. */
const FLICK_PROJECTION = 0.1;

interface Props {
  /** Of the record that the row shows: a recycled row closes. */
  id: string;
  /** As in "Delete Easy run". */
  label: string;
  onDelete(): void;
  children: ReactNode;
}

/** A shortcut only: the row's form has Delete too, for those who cannot swipe. The drag runs on the UI thread. */
export function SwipeToDelete({ id, label, onDelete, children }: Props): ReactNode {
  const isOnCard = useContext(IsOnCardContext);
  const offset = useSharedValue(0);
  const [isRevealed, setIsRevealed] = useRecyclingState(false, [id]);
  const rowStyle = useAnimatedStyle(() => ({ transform: [{ translateX: offset.get() }] }));
  useLayoutEffect(() => offset.set(0), [id, offset]);

  // The second argument skips the list's layout pass, since the row's height does not change.
  const revealAction = (isVisible: boolean): void => setIsRevealed(isVisible, true);
  const animateTo = (target: number): void => {
    'worklet';
    offset.set(
      withTiming(target, { duration: duration.change }, (isFinished) => {
        if (isFinished && target === 0) scheduleOnRN(revealAction, false);
      }),
    );
  };
  const pan = Gesture.Pan()
    .activeOffsetX(isRevealed ? [-DRAG_THRESHOLD, DRAG_THRESHOLD] : -DRAG_THRESHOLD)
    .failOffsetY([-DRAG_THRESHOLD, DRAG_THRESHOLD])
    .onStart(() => {
      'worklet';
      scheduleOnRN(revealAction, true);
    })
    .onChange(({ changeX }) => {
      'worklet';
      offset.set(Math.min(0, offset.get() + changeX));
    })
    .onEnd(({ velocityX }) => {
      'worklet';
      const shouldOpen = offset.get() + velocityX * FLICK_PROJECTION < -ACTION_WIDTH / 2;
      animateTo(shouldOpen ? -ACTION_WIDTH : 0);
    });
  const deleteRow = (): void => {
    offset.set(0);
    revealAction(false);
    onDelete();
  };

  return (
    <View style={!isOnCard && styles.card}>
      {isRevealed && (
        <View style={styles.backdrop}>
          <Press label={label} onPress={deleteRow} style={styles.action}>
            <Icon glyph={Trash} tone="page" />
            <Text variant="caption" tone="page" numberOfLines={1}>
              Delete
            </Text>
          </Press>
        </View>
      )}
      <GestureDetector gesture={pan}>
        <Animated.View style={[styles.row, rowStyle]}>
          <PressesPaused value={isRevealed}>{children}</PressesPaused>
          {isRevealed && (
            <Pressable aria-hidden tabIndex={-1} onPress={() => animateTo(0)} style={StyleSheet.absoluteFill} />
          )}
        </Animated.View>
      </GestureDetector>
    </View>
  );
}

const styles = StyleSheet.create({
  card: { ...layout.surface, overflow: 'hidden' },
  row: { backgroundColor: color.card },
  backdrop: { position: 'absolute', inset: 0, alignItems: 'flex-end', backgroundColor: color.red },
  action: { ...layout.center, flex: 1, gap: 2, width: ACTION_WIDTH },
});
