import { moreLine, type Summary, type SummaryRow, type SummarySection } from '@cleatbook/domain/reports/summary';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { Card } from '@/components/page/card';
import { useDeferredChildren } from '@/components/deferred';
import { Figures } from '@/components/page/figures';
import { details } from '@/components/format';
import { useMetrics } from '@/theme/metrics';
import { Text } from '@/components/text';
import { layout, space } from '@/theme/tokens';

const TONES = { up: 'green', down: 'red' } as const;

function PreviewRow({ title, url, detail, value, trend }: SummaryRow): ReactNode {
  const { isLargeType } = useMetrics();
  const secondLine = detail ?? url;
  return (
    <View accessible>
      <View style={!isLargeType && styles.line}>
        <Text numberOfLines={2} style={!isLargeType && layout.fill}>
          {title}
        </Text>
        <Text variant="strong" tone={trend ? TONES[trend] : 'text'}>
          {value}
        </Text>
      </View>
      {!!secondLine && (
        <Text variant="detail" tone="muted" numberOfLines={url ? 1 : undefined}>
          {secondLine}
        </Text>
      )}
    </View>
  );
}

function Part({ title, note, rows, more }: SummarySection): ReactNode {
  return (
    <View style={styles.part}>
      <Text role="heading" variant="detail" tone="muted">
        {details(title, note)}
      </Text>
      {rows.map((row, index) => (
        <PreviewRow key={index} {...row} />
      ))}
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
  const sections = useDeferredChildren(
    summary.sections.map((section) => <Part key={section.title} {...section} />),
    0,
  );
  return (
    <Card style={layout.cards}>
      <View style={layout.lines}>
        <Text variant="detail" tone="muted">
          {summary.dates}
        </Text>
        <Text variant="strong">{summary.lead}</Text>
      </View>
      <Figures figures={summary.figures} />
      {sections}
    </Card>
  );
}

const styles = StyleSheet.create({
  part: { ...layout.divided, gap: space.tight, paddingTop: space.card },
  line: { flexDirection: 'row', gap: space.card },
});
