import { shortName } from '@cleatbook/domain/athletes/roster';
import { getPeriodStart, type Period } from '@cleatbook/domain/periods';
import {
  type CategoryChange,
  getSkillChanges,
  type SkillChange,
  summarizeChanges,
} from '@cleatbook/domain/skills/changes';
import { formatAverage } from '@cleatbook/domain/skills/levels';
import { getDailyRatings } from '@cleatbook/domain/skills/ratings';
import { capitalized, pluralize } from '@cleatbook/domain/words';
import { useLocalSearchParams } from 'expo-router';
import TrendingUp from 'lucide-react-native/icons/trending-up';
import { type ReactNode, useState } from 'react';
import { PeriodSegments } from '@/components/chart/period-segments';
import { Trend } from '@/components/chart/trend';
import { formatSince } from '@/components/format';
import { ScrollBody } from '@/components/page/body';
import { RowGroup } from '@/components/page/card';
import { Change } from '@/components/page/change';
import { EmptyState } from '@/components/page/empty-state';
import { LargeNumber } from '@/components/page/large-number';
import { NotFoundScreen } from '@/components/page/not-found-screen';
import { Page } from '@/components/page/page';
import { Row } from '@/components/page/row';
import { Section } from '@/components/page/section';
import { ValueChip } from '@/components/page/value-chip';
import { goBack, open } from '@/features/app/navigation';
import { useRecordSet } from '@/features/records/use-records';
import { useToday } from '@/services/use-clock';

const PERIODS: readonly Period[] = ['3m', '6m', 'season', '1y', 'all'];
const INITIAL_GAIN_COUNT = 4;

function GainRow({ athleteId, gain }: { athleteId: string; gain: SkillChange }): ReactNode {
  const { skill, before, after, change, ratings } = gain;
  const values = [before, ...getDailyRatings(ratings).map(({ stars }) => stars)];
  return (
    <Row
      title={skill.name}
      detail={skill.category}
      label={`${skill.name}: from ${before} to ${after} stars`}
      end={<Trend values={values} value={`${after} stars`} delta={change} deltaText={String(change)} />}
      onPress={() => open('/skill-history', { athleteId, skillId: skill.id })}
    />
  );
}

function CategoryRow({ category, skillCount, before, after }: CategoryChange): ReactNode {
  const [beforeText, afterText] = [formatAverage(before), formatAverage(after)];
  // From the rounded figures, so that the three always add up.
  const delta = Number(afterText) - Number(beforeText);
  return (
    <Row
      title={category}
      detail={`Was ${beforeText}, ${pluralize(skillCount, 'skill')}`}
      label={`${category}: from ${beforeText} to ${afterText}, on ${pluralize(skillCount, 'skill')}`}
      end={
        <>
          <Change delta={delta} text={delta === 0 ? '±0' : Math.abs(delta).toFixed(1)} />
          <ValueChip value={afterText} />
        </>
      }
    />
  );
}

export function ProgressScreen(): ReactNode {
  const { athleteId } = useLocalSearchParams<{ athleteId: string }>();
  const recordSet = useRecordSet();
  const today = useToday();
  const [period, setPeriod] = useState<Period>('season');
  const [showsAllGains, setShowsAllGains] = useState(false);
  if (!recordSet.get('athlete', athleteId)) return <NotFoundScreen />;

  const changes = getSkillChanges(recordSet, athleteId, { from: getPeriodStart(period, today), to: today });
  const { gains, categories, since } = summarizeChanges(changes);
  const visibleGains = showsAllGains ? gains : gains.slice(0, INITIAL_GAIN_COUNT);
  return (
    <Page title="Progress" subtitle={shortName(recordSet, athleteId)} onBack={goBack}>
      <ScrollBody action={{ title: 'Assess skills', onPress: () => open('/assess', { athleteId }) }}>
        <PeriodSegments periods={PERIODS} value={period} onChange={setPeriod} />
        {since ? (
          <LargeNumber
            caption={capitalized(formatSince(since, today))}
            value={gains.length}
            unit={gains.length === 1 ? 'skill up' : 'skills up'}
            facts={[`${changes.length} rated`]}
          />
        ) : (
          <EmptyState
            icon={TrendingUp}
            title="Nothing to compare yet"
            hint="A skill shows here once it has two ratings."
          />
        )}
        {gains.length > 0 && (
          <Section title="Biggest gains">
            <RowGroup>
              {visibleGains.map((gain) => (
                <GainRow key={gain.skill.id} athleteId={athleteId} gain={gain} />
              ))}
              {gains.length > visibleGains.length && (
                <Row
                  title={`Show all ${gains.length}`}
                  tone="muted"
                  isExpanded={false}
                  onPress={() => setShowsAllGains(true)}
                />
              )}
            </RowGroup>
          </Section>
        )}
        {categories.length > 0 && (
          <Section title="Categories">
            <RowGroup>
              {categories.map((change) => (
                <CategoryRow key={change.category} {...change} />
              ))}
            </RowGroup>
          </Section>
        )}
      </ScrollBody>
    </Page>
  );
}
