import { moreLine, type Summary, type SummaryRow, type SummarySection } from '@cleatbook/domain/reports/summary';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { Figures } from '@/components/page/figures';
import { details } from '@/components/format';
import { useMetrics } from '@/theme/metrics';
import { Text } from '@/components/text';
import { layout, space } from '@/theme/tokens';
import { Row, RowFrame } from '@/components/page/row';
import { RowGroup } from '@/components/page/card';

function PreviewRow({ title, url, detail, value }: SummaryRow): ReactNode {
  const { isLargeType } = useMetrics();
  const secondLine = detail ?? url;
  return (
    <View accessible>
      <View style={!isLargeType && styles.line}>
        <Text numberOfLines={2} style={!isLargeType && layout.fill}>
          {title}
        </Text>
        <Text variant="strong">{value}</Text>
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
    <RowFrame>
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
    </RowFrame>
  );
}

/** Exactly what will be shared. */
export function PreviewCard({ summary }: { summary: Summary }): ReactNode {
  return (
    <RowGroup>
      <Row title={summary.lead} detail={summary.dates} />
      <Figures figures={summary.figures} />
      {summary.sections.map((section) => (
        <Part key={section.title} {...section} />
      ))}
    </RowGroup>
  );
}

const styles = StyleSheet.create({
  line: { flexDirection: 'row', gap: space.card },
});
