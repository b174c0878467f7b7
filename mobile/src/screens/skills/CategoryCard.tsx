import type { CategoryLevel, SkillLevel } from '@cleatbook/domain/skills/levels';
import ArrowDown from 'lucide-react-native/icons/arrow-down';
import ArrowUp from 'lucide-react-native/icons/arrow-up';
import ChevronDown from 'lucide-react-native/icons/chevron-down';
import ChevronRight from 'lucide-react-native/icons/chevron-right';
import Plus from 'lucide-react-native/icons/plus';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { RowGroup } from '../../ui/Card';
import { Icon } from '../../ui/Icon';
import { useMetrics } from '../../ui/metrics';
import { Press } from '../../ui/Press';
import { spokenStars, Stars } from '../../ui/Stars';
import { Text } from '../../ui/Text';
import { layout, size, space } from '../../ui/theme';

const ARROW = 18;

function SkillRow({ level: { skill, stars, change }, onPress }: { level: SkillLevel; onPress(): void }): ReactNode {
  const { isLargeType } = useMetrics();
  const trend = change === 0 ? '' : change > 0 ? ', trending up' : ', trending down';
  return (
    <Press
      label={`${skill.name}, ${spokenStars(stars)}${trend}`}
      onPress={onPress}
      style={[styles.row, !isLargeType && layout.inline]}
    >
      <Text style={!isLargeType && layout.fill}>{skill.name}</Text>
      <View style={layout.inline}>
        <Stars stars={stars} />
        <View style={styles.arrow}>
          {change !== 0 && (
            <Icon glyph={change > 0 ? ArrowUp : ArrowDown} tone={change > 0 ? 'green' : 'red'} size={ARROW} />
          )}
        </View>
      </View>
    </Press>
  );
}

interface Props {
  level: CategoryLevel;
  isOpen: boolean;
  onToggle(): void;
  onRate(skillId: string): void;
  onAddSkill(): void;
}

export function CategoryCard({
  level: { category, skills, rated },
  isOpen,
  onToggle,
  onRate,
  onAddSkill,
}: Props): ReactNode {
  const tally = `${rated} of ${skills.length} rated`;
  return (
    <RowGroup>
      <Press label={`${category}, ${tally}`} aria-expanded={isOpen} onPress={onToggle} style={styles.head}>
        <View style={[layout.fill, layout.spread]}>
          <Text variant="heading">{category}</Text>
          <Text variant="detail" tone="muted">
            {tally}
          </Text>
        </View>
        <Icon glyph={isOpen ? ChevronDown : ChevronRight} tone="muted" />
      </Press>
      {isOpen &&
        skills.map((level) => <SkillRow key={level.skill.id} level={level} onPress={() => onRate(level.skill.id)} />)}
      {isOpen && (
        <Press label={`Add Skill to ${category}`} onPress={onAddSkill} style={[styles.row, layout.inline]}>
          <Icon glyph={Plus} tone="muted" size={ARROW} />
          <Text tone="muted">Add Skill</Text>
        </Press>
      )}
    </RowGroup>
  );
}

const styles = StyleSheet.create({
  head: { ...layout.inline, minHeight: size.action, paddingVertical: space.tight },
  row: { minHeight: size.target, paddingVertical: space.tight },
  arrow: { width: ARROW },
});
