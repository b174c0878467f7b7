import { type CategoryLevel, formatAverage } from '@cleatbook/domain/skills/levels';
import type { SkillCategory } from '@cleatbook/domain/skills/records';
import { memo, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { Card } from '../../ui/Card';
import { useMetrics } from '../../ui/metrics';
import { Press } from '../../ui/Press';
import { Text } from '../../ui/Text';
import { space } from '../../ui/theme';

interface Props {
  levels: readonly CategoryLevel[];
  onOpenCategory(category: SkillCategory): void;
  /** Under the averages. */
  children: ReactNode;
}

const AverageGrid = memo(function AverageGrid({ levels, onOpenCategory }: Omit<Props, 'children'>): ReactNode {
  const { isLargeType } = useMetrics();
  return (
    <View style={styles.grid}>
      {levels.map(({ category, average }) => (
        <Press
          key={category}
          label={`${category} average: ${average === undefined ? 'not rated' : formatAverage(average)}`}
          onPress={() => onOpenCategory(category)}
          style={[styles.cell, isLargeType && styles.wideCell]}
        >
          <Text variant="heading" tabular tone={average === undefined ? 'muted' : 'text'}>
            {formatAverage(average)}
          </Text>
          <Text variant="caption" tone="muted" numberOfLines={1}>
            {category}
          </Text>
        </Press>
      ))}
    </View>
  );
});

export function SummaryCard({ children, ...gridProps }: Props): ReactNode {
  return (
    <Card style={styles.card}>
      <AverageGrid {...gridProps} />
      {children}
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { padding: 0 },
  grid: { flexDirection: 'row', flexWrap: 'wrap', paddingVertical: space.tight, paddingHorizontal: space.hair },
  cell: { width: '25%', alignItems: 'center', paddingVertical: space.hair },
  wideCell: { width: '50%' },
});
