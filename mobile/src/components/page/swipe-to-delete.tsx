import { useRecyclingState } from '@shopify/flash-list';
import Trash from 'lucide-react-native/icons/trash';
import { type ReactNode, useMemo, useState } from 'react';
import { Animated, Pressable, StyleSheet, View } from 'react-native';
import { Gesture, GestureDetector } from 'react-native-gesture-handler';
import { useReducedMotion } from 'react-native-reanimated';
import { Icon } from '@/components/icon';
import { Press, PressesPaused } from '@/components/press';
import { Text } from '@/components/text';
import { layout, MOTION_MS, space } from '@/theme/tokens';

const REVEAL = 88;

interface Props {
  /** Of the record that the row shows: a recycled row closes. */
  id: string;
  /** As in "Delete Easy Run". */
  label: string;
  onDelete(): void;
  children: ReactNode;
}

/** A shortcut only: the row's form has Delete too, for those who cannot swipe. */
export function SwipeToDelete({ id, label, onDelete, children }: Props): ReactNode {
  const [offset] = useState(() => new Animated.Value(0));
  const [phase, setPhase] = useRecyclingState<'closed' | 'opening' | 'open'>('closed', [id]);
  const duration = useReducedMotion() ? 0 : MOTION_MS;
  const rest = phase === 'open' ? -REVEAL : 0;

  const { pan, settle } = useMemo(() => {
    const settle = (isOpen: boolean): void =>
      Animated.timing(offset, { toValue: isOpen ? -REVEAL : 0, duration, useNativeDriver: false }).start(() =>
        setPhase(isOpen ? 'open' : 'closed', true),
      );
    const pan = Gesture.Pan()
      .runOnJS(true)
      .activeOffsetX(rest ? [-12, 12] : -12)
      .failOffsetY([-12, 12])
      .onStart(() => rest || setPhase('opening', true))
      .onUpdate(({ translationX }) => offset.setValue(Math.min(0, rest + translationX)))
      .onEnd(({ translationX }) => settle(rest + translationX < -REVEAL / 2));
    return { pan, settle };
  }, [offset, duration, rest, setPhase]);

  const isMoved = phase !== 'closed';
  const remove = (): void => {
    setPhase('closed', true);
    onDelete();
  };
  return (
    <View>
      {isMoved && (
        <Press label={label} onPress={remove} style={styles.action}>
          <Icon glyph={Trash} tone="red" />
          <Text variant="caption" tone="red" numberOfLines={1}>
            Delete
          </Text>
        </Press>
      )}
      <GestureDetector gesture={pan} touchAction="pan-y">
        <Animated.View style={isMoved && { transform: [{ translateX: offset }] }}>
          <PressesPaused value={isMoved}>{children}</PressesPaused>
          {isMoved && (
            <Pressable aria-hidden tabIndex={-1} onPress={() => settle(false)} style={StyleSheet.absoluteFill} />
          )}
        </Animated.View>
      </GestureDetector>
    </View>
  );
}

const styles = StyleSheet.create({
  action: { ...layout.center, gap: space.hair, position: 'absolute', top: 0, bottom: 0, right: 0, width: REVEAL },
});
