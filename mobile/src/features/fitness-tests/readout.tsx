import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { DisplayRow } from '@/components/scoreboard/display-row';
import { DisplayText } from '@/components/scoreboard/display-text';
import { RollingNumber } from '@/components/scoreboard/rolling-number';
import { useScoreboardLayout } from '@/components/scoreboard/use-scoreboard-layout';
import { displayType } from '@/theme/scoreboard';
import { layout, space } from '@/theme/tokens';

/** Both display fonts are monospaced, at 0.6 of their size. */
const LARGE_DIGIT_WIDTH = 0.6 * displayType.number.fontSize;

interface Props {
  value: string;
  caption: string;
  /** The number is a placeholder. */
  isDim?: boolean;
  /** Fills the frame, for a record. */
  isFilled?: boolean;
  /** Digits change at once, for a stopwatch, whose tenths are faster than a roll. */
  isInstant?: boolean;
}

/** The framed number in the middle of the display. */
export function Readout({ value, caption, isDim, isFilled, isInstant }: Props): ReactNode {
  const { contentWidth, displayPadding, isCompact } = useScoreboardLayout();
  const fitsLarge = value.length * LARGE_DIGIT_WIDTH <= contentWidth - 2 * displayPadding;
  const numberTone = isDim ? 'dim' : 'bright';
  return (
    <DisplayRow
      accessible
      role="img"
      aria-label={`${value} ${caption}`}
      isSelected
      isDone={isFilled}
      style={!isCompact && styles.tall}
    >
      <View aria-hidden style={styles.number}>
        <RollingNumber
          key={isInstant ? value : undefined}
          value={value}
          variant={fitsLarge ? 'number' : 'smallNumber'}
          tone={isFilled ? 'inverse' : numberTone}
        />
      </View>
      <DisplayText centered tone={isFilled ? 'inverse' : 'bright'}>
        {caption}
      </DisplayText>
    </DisplayRow>
  );
}

const styles = StyleSheet.create({
  tall: { paddingTop: space.inset, paddingBottom: space.section },
  number: { ...layout.center, minHeight: displayType.number.lineHeight },
});
