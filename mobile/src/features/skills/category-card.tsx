import { type CategoryLevel, formatAverage, type SkillLevel } from '@cleatbook/domain/skills/levels';
import { pluralize } from '@cleatbook/domain/words';
import isEqual from 'fast-deep-equal';
import { memo, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { details } from '@/components/format';
import { Change } from '@/components/page/change';
import { AddRow, Row } from '@/components/page/row';
import { Stars } from '@/components/page/stars';
import { ValueChip } from '@/components/page/value-chip';
import { open } from '@/features/app/navigation';
import { IsOnCardContext } from '@/components/page/card';
import { color, radius, space } from '@/theme/tokens';

const SkillRow = memo(function SkillRow({
  athleteId,
  skill,
  stars,
  change,
}: SkillLevel & { athleteId: string }): ReactNode {
  const trend = change !== 0 && `trending ${change > 0 ? 'up' : 'down'}`;
  return (
    <Row
      title={skill.name}
      label={details(skill.name, stars ? pluralize(stars, 'star') : 'not rated', trend)}
      end={
        <>
          <Change delta={change} />
          <Stars stars={stars} />
        </>
      }
      onPress={() => open('/rating', { athleteId, skillId: skill.id })}
    />
  );
}, isEqual);

interface Props {
  athleteId: string;
  level: CategoryLevel;
  isExpanded: boolean;
  /** Collapsed neighbours share one card, so only its first and last category have rounded corners. */
  startsCard: boolean;
  endsCard: boolean;
  onToggle(category: CategoryLevel['category']): void;
}

export const CategoryCard = memo(function CategoryCard({
  athleteId,
  level,
  isExpanded,
  startsCard,
  endsCard,
  onToggle,
}: Props): ReactNode {
  const { category, skills, rated, average } = level;
  return (
    <View style={[styles.card, startsCard && styles.start, endsCard && styles.end]}>
      <View style={startsCard && styles.withoutDivider}>
        <IsOnCardContext value>
          <Row
            title={category}
            label={`${category}, ${rated} of ${skills.length} rated`}
            end={<ValueChip value={formatAverage(average)} tone={rated > 0 ? 'orange' : 'muted'} />}
            isExpanded={isExpanded}
            onPress={() => onToggle(category)}
          />
          {isExpanded && skills.map((skill) => <SkillRow key={skill.skill.id} athleteId={athleteId} {...skill} />)}
          {isExpanded && (
            <AddRow
              title="Add skill"
              label={`Add skill to ${category}`}
              onPress={() => open('/skill', { athleteId, category })}
            />
          )}
        </IsOnCardContext>
      </View>
    </View>
  );
}, isEqual);

const styles = StyleSheet.create({
  card: { backgroundColor: color.card, overflow: 'hidden' },
  start: { marginTop: space.card, borderTopLeftRadius: radius.card, borderTopRightRadius: radius.card },
  end: { borderBottomLeftRadius: radius.card, borderBottomRightRadius: radius.card },
  withoutDivider: { marginTop: -1 },
});
