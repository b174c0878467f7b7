import type { CategoryGrowth, Growth, SkillGrowth } from '@cleatbook/domain/skills/growth';
import { formatAverage } from '@cleatbook/domain/skills/levels';
import { pluralize, signed } from '@cleatbook/domain/words';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { ScrollBody } from '@/components/page/body';
import { RowGroup } from '@/components/page/card';
import { Choices } from '@/components/page/chip';
import { EmptyState } from '@/components/page/empty-state';
import { details, fullDate } from '@/components/format';
import { useMetrics } from '@/theme/metrics';
import { Page } from '@/components/page/page';
import { Section } from '@/components/page/section';
import { Text } from '@/components/text';
import { color, layout, radius, space } from '@/theme/tokens';

const SPANS = [3, 6, 12].map((value) => ({ value, title: `${value} Months` }));

function GainTile({ gain: { skill, before, now } }: { gain: SkillGrowth }): ReactNode {
  const { isLargeType } = useMetrics();
  return (
    <View
      accessible
      role="group"
      aria-label={`${skill.name}: from ${before} to ${now} stars`}
      style={[styles.tile, isLargeType && styles.wideTile]}
    >
      <Text variant="title" tone="green" tabular>
        {signed(now - before)}
      </Text>
      <Text variant="strong">{skill.name}</Text>
      <Text variant="detail" tone="muted">
        {before} → {now} stars
      </Text>
    </View>
  );
}

function Bar({ average, fill }: { average: number; fill: string }): ReactNode {
  return <View style={[styles.bar, { width: `${average * 20}%`, backgroundColor: fill }]} />;
}

function CategoryRow({ growth: { category, compared, before, now } }: { growth: CategoryGrowth }): ReactNode {
  const [from, to] = [formatAverage(before), formatAverage(now)];
  // From the figures as shown, so that the three always add up.
  const change = Number(to) - Number(from);
  const spoken = compared > 0 ? `from ${from} to ${to}, on ${pluralize(compared, 'skill')}` : 'nothing to compare';
  return (
    <View accessible role="group" aria-label={`${category}: ${spoken}`} style={styles.category}>
      <View style={layout.spread}>
        <Text variant="strong">{category}</Text>
        <Text variant="detail" tabular tone={change > 0 ? 'green' : change < 0 ? 'red' : 'muted'}>
          {compared === 0 ? 'Not rated then' : change === 0 ? 'No change' : signed(change, 1)}
        </Text>
      </View>
      {before !== undefined && now !== undefined && (
        <>
          <Bar average={before} fill={color.faint} />
          <Bar average={now} fill={color.green} />
          <Text variant="detail" tone="muted" tabular>
            {details(`${from} → ${to}`, pluralize(compared, 'skill'))}
          </Text>
        </>
      )}
    </View>
  );
}

interface Props {
  growth: Growth;
  months: number;
  onMonths(months: number): void;
  onAssess(): void;
  onBack(): void;
}

export function ProgressScreen({ growth: { since, categories, gains }, months, ...on }: Props): ReactNode {
  return (
    <Page title="Progress" onBack={on.onBack}>
      <ScrollBody action={{ title: 'Assess Skills', onPress: on.onAssess }}>
        <Choices label="Compare with" options={SPANS} value={months} onChange={on.onMonths} />
        {gains.length > 0 && (
          <Section title="Biggest Gains">
            <View style={styles.tiles}>
              {gains.map((gain) => (
                <GainTile key={gain.skill.id} gain={gain} />
              ))}
            </View>
          </Section>
        )}
        {categories.some(({ compared }) => compared > 0) ? (
          <Section title="Categories">
            <Text variant="detail" tone="muted">
              {fullDate(since)} in gray, over today in green. Only skills rated at both times count.
            </Text>
            <RowGroup>
              {categories.map((growth) => (
                <CategoryRow key={growth.category} growth={growth} />
              ))}
            </RowGroup>
          </Section>
        ) : (
          <EmptyState
            title="Nothing to Compare Yet"
            hint={`No skill was rated by ${fullDate(since)}. Today’s ratings are where you start from.`}
          />
        )}
      </ScrollBody>
    </Page>
  );
}

const styles = StyleSheet.create({
  tiles: { flexDirection: 'row', flexWrap: 'wrap', gap: space.card },
  tile: { ...layout.surface, flexBasis: '40%', flexGrow: 1, padding: space.inset },
  wideTile: { flexBasis: '100%' },
  category: { ...layout.lines, paddingVertical: space.card },
  bar: { height: 8, borderRadius: radius.bar },
});
