import type { ReactNode } from 'react';
import { Pressable, StyleSheet, View, type ViewProps } from 'react-native';
import { triggerHaptic } from '@/components/haptics';
import { useMetrics } from '@/theme/metrics';
import { scoreboardColor, scoreboardRadius } from '@/theme/scoreboard';
import { color, size } from '@/theme/tokens';
import { DisplayLine, type DisplayTone, type DisplayVariant } from './display-text';

interface DisplayRowDetail {
  text: string;
  value?: string;
}

interface Props extends ViewProps {
  title?: string;
  /** At the right of the title. */
  value?: string;
  valueVariant?: DisplayVariant;
  /** Small lines under the title. */
  details?: readonly DisplayRowDetail[];
  detailsStyle?: ViewProps['style'];
  /** Draws the row filled. */
  isDone?: boolean;
  /** Draws the row framed. */
  isSelected?: boolean;
  /** Lights the text of a row that is not selected. */
  isBright?: boolean;
  onPress?(): void;
}

function getRowTone(isDone: boolean, isBright: boolean): DisplayTone {
  if (isDone) return 'inverse';
  return isBright ? 'bright' : 'dim';
}

export function DisplayRow({
  title,
  value,
  valueVariant,
  details = [],
  detailsStyle,
  isDone = false,
  isSelected = false,
  isBright = isSelected,
  onPress,
  style,
  children,
  ...props
}: Props): ReactNode {
  const { isNarrow } = useMetrics();
  const tone = getRowTone(isDone, isBright);
  const rowStyle = [styles.row, !isSelected && styles.tinted, isDone && styles.filled, style];
  const content = (
    <>
      {title !== undefined && (
        <DisplayLine
          isFlush
          variant="title"
          tone={tone}
          text={title}
          value={value}
          valueVariant={valueVariant ?? (isNarrow ? 'detail' : 'title')}
          numberOfLines={3}
        />
      )}
      <View style={detailsStyle}>
        {details.map((detail, index) => (
          <DisplayLine key={index} isFlush tone={tone} {...detail} numberOfLines={4} />
        ))}
      </View>
      {children}
      {isSelected && <View style={[styles.frame, isDone && styles.inverseFrame]} />}
    </>
  );
  if (!onPress) {
    return (
      <View {...props} style={rowStyle}>
        {content}
      </View>
    );
  }
  const pressedStyle = isDone ? styles.filledPressed : styles.pressed;
  return (
    <Pressable
      role="button"
      {...props}
      onPress={() => {
        triggerHaptic('selection');
        onPress();
      }}
      style={({ pressed }) => [rowStyle, pressed && pressedStyle]}
    >
      {content}
    </Pressable>
  );
}

const INVERSE_FRAME_INSET = 3;

const styles = StyleSheet.create({
  row: {
    justifyContent: 'center',
    minHeight: size.target,
    paddingHorizontal: 14,
    paddingVertical: 10,
    borderRadius: scoreboardRadius.row,
  },
  tinted: { backgroundColor: scoreboardColor.row },
  pressed: { backgroundColor: scoreboardColor.rowPressed },
  filled: { backgroundColor: color.orange },
  filledPressed: { backgroundColor: color.orangeDim },
  frame: {
    ...StyleSheet.absoluteFill,
    borderWidth: 2,
    borderColor: color.orange,
    borderRadius: scoreboardRadius.row,
    pointerEvents: 'none',
  },
  inverseFrame: {
    margin: INVERSE_FRAME_INSET,
    borderColor: color.display,
    borderRadius: scoreboardRadius.row - INVERSE_FRAME_INSET,
  },
});
