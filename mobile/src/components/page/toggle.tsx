import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import Animated, { type CSSTransitionProperties, useReducedMotion } from 'react-native-reanimated';
import { triggerHaptic } from '@/components/haptics';
import { duration } from '@/theme/motion';
import { color, radius } from '@/theme/tokens';
import { Row, type RowProps } from './row';

interface Props extends Pick<RowProps, 'title' | 'detail' | 'detailTone'> {
  isOn: boolean;
  onChange(isOn: boolean): void;
}

const TRANSITION: CSSTransitionProperties = {
  transitionProperty: ['backgroundColor', 'transform'],
  transitionDuration: duration.change,
};

/** A row that is a switch all over, so that a thumb cannot miss it. */
export function Toggle({ isOn, onChange, ...row }: Props): ReactNode {
  const isMotionReduced = useReducedMotion();
  const toggleValue = (): void => {
    triggerHaptic('selection');
    onChange(!isOn);
  };
  const track = (
    <Animated.View style={[styles.track, TRANSITION, isOn && styles.trackOn]}>
      <Animated.View style={[styles.thumb, !isMotionReduced && TRANSITION, isOn && styles.thumbOn]} />
    </Animated.View>
  );
  return <Row {...row} role="switch" label={row.title} aria-checked={isOn} onPress={toggleValue} end={track} />;
}

const styles = StyleSheet.create({
  track: { width: 51, padding: 2, borderRadius: radius.round, backgroundColor: color.inactive },
  trackOn: { backgroundColor: color.orange },
  thumb: {
    width: 27,
    height: 27,
    borderRadius: radius.round,
    backgroundColor: color.white,
    transform: [{ translateX: 0 }],
  },
  thumbOn: { transform: [{ translateX: 20 }] },
});
