import type { Day } from '@cleatbook/domain/days';
import { getSeasonStartYear } from '@cleatbook/domain/periods';
import { highlightTerms } from '@cleatbook/domain/search/excerpt';
import { describeMatch } from '@cleatbook/domain/search/search';
import type { SearchEntry } from '@cleatbook/domain/search/search-index';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { details, fullDate, monthDay } from '@/components/format';
import { RowFrame } from '@/components/page/row';
import { Text, type Variant } from '@/components/text';
import { space } from '@/theme/tokens';
import { font } from '@/theme/typography';

function renderHighlights(text: string, terms: readonly string[], variant: Variant): ReactNode {
  return highlightTerms(text, terms).map((span, index) =>
    span.isMatch ? (
      <Text key={index} variant={variant} tone="orange" style={styles.match}>
        {span.text}
      </Text>
    ) : (
      span.text
    ),
  );
}

function formatDay(day: Day, today: Day): string {
  return getSeasonStartYear(day) === getSeasonStartYear(today) ? monthDay(day) : fullDate(day);
}

interface Props {
  entry: SearchEntry;
  terms: readonly string[];
  /** Absent where the results are all one athlete's. */
  athleteName: string | undefined;
  today: Day;
  onPress(): void;
}

export function ResultRow({ entry, terms, athleteName, today, onPress }: Props): ReactNode {
  const { caption, names, text } = describeMatch(entry, terms);
  const date = entry.day && formatDay(entry.day, today);
  return (
    <RowFrame role="button" label={details(athleteName, caption, ...names, date, text)} onPress={onPress}>
      <View style={styles.header}>
        <Text variant="detail" tone="muted" numberOfLines={3} style={styles.caption}>
          {details(athleteName, caption)}
          {names.length > 0 && renderHighlights(`, ${details(...names)}`, terms, 'detail')}
        </Text>
        {!!date && (
          <Text variant="detail" tone="muted">
            {date}
          </Text>
        )}
      </View>
      <Text>{renderHighlights(text, terms, 'body')}</Text>
    </RowFrame>
  );
}

const styles = StyleSheet.create({
  header: { flexDirection: 'row', flexWrap: 'wrap', columnGap: space.card },
  caption: { flexGrow: 1, flexBasis: '55%' },
  match: { fontFamily: font.extraBold },
});
