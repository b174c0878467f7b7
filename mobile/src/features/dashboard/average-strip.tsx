import { type CategoryLevel, formatAverage } from '@cleatbook/domain/skills/levels';
import type { SkillCategory } from '@cleatbook/domain/skills/records';
import isEqual from 'fast-deep-equal';
import { memo, type ReactNode } from 'react';
import { StyleSheet, useWindowDimensions, View } from 'react-native';
import { Press } from '@/components/press';
import { Text } from '@/components/text';
import { useMetrics } from '@/theme/metrics';
import { space } from '@/theme/tokens';

const SHORT_NAMES: Record<SkillCategory, string> = {
  'Ball Control': 'Control',
  Passing: 'Pass',
  Shooting: 'Shoot',
  Dribbling: 'Dribble',
  Defending: 'Defend',
  Heading: 'Head',
  Fitness: 'Fitness',
  Teamwork: 'Team',
};

/** Four enlarged names must fit on a line. The Skills tab has the same numbers at full size. */
const MAX_FONT_SCALE = 1.8;

interface Props {
  levels: readonly CategoryLevel[];
  onOpenCategory(category: SkillCategory): void;
}

/** The eight category averages on one line, or on two when the reader has enlarged text. */
export const AverageStrip = memo(function AverageStrip({ levels, onOpenCategory }: Props): ReactNode {
  const { isNarrow } = useMetrics();
  const hasTwoLines = useWindowDimensions().fontScale > 1;
  return (
    <View style={[styles.strip, hasTwoLines && styles.wrapping]}>
      {levels.map(({ category, average }) => (
        <Press
          key={category}
          label={`${category} average: ${average === undefined ? 'not rated' : formatAverage(average)}`}
          feedback="fade"
          onPress={() => onOpenCategory(category)}
          style={[styles.cell, hasTwoLines && styles.wideCell]}
        >
          <Text variant={isNarrow ? 'monoCompact' : 'monoValue'} tone="orange" maxFontSizeMultiplier={MAX_FONT_SCALE}>
            {formatAverage(average)}
          </Text>
          <Text
            variant={isNarrow ? 'micro' : 'caption'}
            tone="muted"
            numberOfLines={1}
            maxFontSizeMultiplier={MAX_FONT_SCALE}
          >
            {SHORT_NAMES[category]}
          </Text>
        </Press>
      ))}
    </View>
  );
}, isEqual);

const styles = StyleSheet.create({
  strip: { flexDirection: 'row', paddingHorizontal: space.tight },
  wrapping: { flexWrap: 'wrap' },
  cell: { flexGrow: 1, alignItems: 'center', paddingTop: 10 },
  wideCell: { width: '24%' },
});
