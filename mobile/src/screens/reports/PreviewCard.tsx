import { moreLine, type Summary, type SummaryRow, type SummarySection } from '@cleatbook/domain/reports/summary';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { Card } from '../../ui/Card';
import { Figures } from '../../ui/Figures';
import { details } from '../../ui/format';
import { useMetrics } from '../../ui/metrics';
import { Text } from '../../ui/Text';
import { layout, space } from '../../ui/theme';

const TONES = { up: 'green', down: 'red' } as const;

function Part({ title, note, rows, more }: SummarySection): ReactNode {
  const { isLargeType } = useMetrics();
  const renderRow = ({ title, url, detail = url, value, trend }: SummaryRow, index: number): ReactNode => (
    <View key={index} accessible>
      <View style={!isLargeType && styles.line}>
        <Text numberOfLines={2} style={!isLargeType && layout.fill}>
          {title}
        </Text>
        <Text variant="strong" tone={trend ? TONES[trend] : 'text'}>
          {value}
        </Text>
      </View>
      {!!detail && (
        <Text variant="detail" tone="muted" numberOfLines={url ? 1 : undefined}>
          {detail}
        </Text>
      )}
    </View>
  );
  return (
    <View style={styles.part}>
      <Text role="heading" variant="detail" tone="muted">
        {details(title, note)}
      </Text>
      {rows.map(renderRow)}
      {more > 0 && (
        <Text variant="detail" tone="muted">
          {moreLine(more)}
        </Text>
      )}
    </View>
  );
}

/** Exactly what will be shared. */
export function PreviewCard({ summary }: { summary: Summary }): ReactNode {
  return (
    <Card style={layout.cards}>
      <View style={layout.lines}>
        <Text variant="detail" tone="muted">
          {summary.dates}
        </Text>
        <Text variant="strong">{summary.lead}</Text>
      </View>
      <Figures figures={summary.figures} />
      {summary.sections.map((section) => (
        <Part key={section.title} {...section} />
      ))}
    </Card>
  );
}

const styles = StyleSheet.create({
  part: { ...layout.divided, gap: space.tight, paddingTop: space.card },
  line: { flexDirection: 'row', gap: space.card },
});
