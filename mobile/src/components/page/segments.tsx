import { type ReactNode, useContext } from 'react';
import { StyleSheet, View, type ViewStyle } from 'react-native';
import Animated, { type CSSTransitionProperties } from 'react-native-reanimated';
import { triggerHaptic } from '@/components/haptics';
import { Press } from '@/components/press';
import { Text } from '@/components/text';
import { useMetrics } from '@/theme/metrics';
import { duration } from '@/theme/motion';
import { color, layout, radius, size, space } from '@/theme/tokens';
import { IsOnCardContext } from './card';
import type { ChoicesProps } from './chip';

interface Props<Value> extends ChoicesProps<Value> {
  /** As wide as its options, to sit in a row or beside other controls. */
  isCompact?: boolean;
  /** Lays the options out in a grid, as for a scale from 1 to 10. */
  columnCount?: number;
}

const TRANSITION: CSSTransitionProperties = {
  transitionProperty: 'backgroundColor',
  transitionDuration: duration.press,
};

/** The percentage of the width that segments share equally. The rest lets a long title grow before the line wraps. */
const EQUAL_WIDTH_PERCENT = 80;

/** Under large type, titles with more characters than this in total are spread evenly over two lines. */
const LARGE_TYPE_LINE_LENGTH = 20;

/** A few short options, of which one is selected. */
export function Segments<Value>(props: Props<Value>): ReactNode {
  const { label, options, value: selectedValue, onChange, isCompact, columnCount } = props;
  const { isLargeType } = useMetrics();
  const titlesLength = options.map(({ title }) => title).join('').length;
  const hasTwoLines = isLargeType && options.length > 3 && titlesLength > LARGE_TYPE_LINE_LENGTH;
  const countPerLine = hasTwoLines ? Math.ceil(options.length / 2) : options.length;
  const width: ViewStyle = columnCount
    ? { width: `${Math.floor(100 / columnCount) - 1}%` }
    : { minWidth: isCompact ? size.row : `${EQUAL_WIDTH_PERCENT / countPerLine}%` };
  const isOnCard = useContext(IsOnCardContext);
  const trackColor = { backgroundColor: isOnCard && !isCompact ? color.controlOnCard : color.card };
  const selectValue = (value: Value): void => {
    triggerHaptic('selection');
    onChange(value);
  };
  return (
    <View role="radiogroup" aria-label={label} style={[styles.track, trackColor, !isCompact && styles.wrapping]}>
      {options.map((option) => {
        const isSelected = (option.value ?? null) === (selectedValue ?? null);
        return (
          <Press
            key={String(option.value)}
            role="radio"
            label={option.label}
            aria-checked={isSelected}
            onPress={() => selectValue(option.value)}
            style={[styles.target, !isCompact && styles.growing, width]}
          >
            <Animated.View
              style={[
                styles.segment,
                trackColor,
                TRANSITION,
                isCompact && styles.compact,
                isSelected && styles.selected,
              ]}
            >
              <Text variant="label" tone={isSelected ? 'page' : 'muted'} numberOfLines={1}>
                {option.title}
              </Text>
            </Animated.View>
          </Press>
        );
      })}
    </View>
  );
}

const styles = StyleSheet.create({
  track: {
    flexDirection: 'row',
    paddingHorizontal: space.hair,
    borderRadius: radius.control,
  },
  wrapping: { flexWrap: 'wrap' },
  target: { flexShrink: 1, paddingVertical: space.hair },
  // Not for a compact track: Yoga, unlike CSS, widens a parent to all available space when a child can grow.
  growing: { flexGrow: 1 },
  segment: {
    ...layout.center,
    minHeight: 36,
    paddingHorizontal: 6,
    borderRadius: radius.segment,
  },
  compact: { paddingHorizontal: 14 },
  selected: { backgroundColor: color.orange },
});
