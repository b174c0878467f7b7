import { listRows, type Report } from '@cleatbook/domain/reports/report';
import { EMPTY_REPORT_TEXT, formatSignature } from '@cleatbook/domain/reports/text';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { Paper, PaperHeader, PaperLine, PaperText } from '@/components/ticket/paper';
import { ticketType } from '@/theme/ticket';
import { space } from '@/theme/tokens';

/** A report of up to this many rows reads faster without its headings. */
const MAX_UNGROUPED_ROWS = 8;

export function PaperSection({ title, children }: { title?: string; children: ReactNode }): ReactNode {
  return (
    <View style={styles.section}>
      {!!title && (
        <PaperText role="heading" variant={ticketType.label} tone="mutedInk">
          {title}
        </PaperText>
      )}
      {children}
    </View>
  );
}

/** Shows every fact of `report`, so that what is shared is what was seen. */
export function ReportPaper({ report }: { report: Report }): ReactNode {
  const { athleteName, dates, sections, question, signature } = report;
  const hasHeadings = listRows(report).length > MAX_UNGROUPED_ROWS;
  return (
    <Paper>
      <PaperHeader title={athleteName} detail={dates} />
      {sections.length === 0 && <PaperText tone="mutedInk">{EMPTY_REPORT_TEXT}</PaperText>}
      {sections.map(({ title, rows }) => {
        const lines = rows.map(({ key, label, value, isHighlighted }) => (
          <PaperLine key={key} label={label} value={value} isHighlighted={isHighlighted} />
        ));
        return hasHeadings ? (
          <PaperSection key={title} title={title}>
            {lines}
          </PaperSection>
        ) : (
          lines
        );
      })}
      {!!question && (
        <PaperSection title="Question">
          <PaperText>{question}</PaperText>
        </PaperSection>
      )}
      {!!signature && (
        <PaperSection>
          <PaperText>{formatSignature(signature)}</PaperText>
        </PaperSection>
      )}
    </Paper>
  );
}

const styles = StyleSheet.create({ section: { marginTop: space.card } });
