import { type CategoryLevel, formatAverage } from '@cleatbook/domain/skills/levels';
import type { SkillCategory } from '@cleatbook/domain/skills/records';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { Card } from '@/components/page/card';
import { useMetrics } from '@/theme/metrics';
import { Press } from '@/components/press';
import { Text } from '@/components/text';
import { space } from '@/theme/tokens';

interface Props {
  levels: readonly CategoryLevel[];
  onOpenCategory(category: SkillCategory): void;
  /** Under the averages. */
  children: ReactNode;
}

type AverageCellProps = Pick<CategoryLevel, 'category' | 'average'> & Pick<Props, 'onOpenCategory'>;

function AverageCell({ category, average, onOpenCategory }: AverageCellProps): ReactNode {
  const { isLargeType } = useMetrics();
  return (
    <Press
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
  );
}

export function SummaryCard({ levels, onOpenCategory, children }: Props): ReactNode {
  return (
    <Card style={styles.card}>
      <View style={styles.grid}>
        {levels.map(({ category, average }) => (
          <AverageCell key={category} category={category} average={average} onOpenCategory={onOpenCategory} />
        ))}
      </View>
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
