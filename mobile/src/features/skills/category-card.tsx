import type { CategoryLevel, SkillLevel } from '@cleatbook/domain/skills/levels';
import type { SkillCategory } from '@cleatbook/domain/skills/records';
import ArrowDown from 'lucide-react-native/icons/arrow-down';
import ArrowUp from 'lucide-react-native/icons/arrow-up';
import Plus from 'lucide-react-native/icons/plus';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { RowGroup } from '@/components/page/card';
import { Disclosure } from '@/components/page/disclosure';
import { Icon } from '@/components/icon';
import { useMetrics } from '@/theme/metrics';
import { Press } from '@/components/press';
import { spokenStars, Stars } from '@/components/page/stars';
import { Text } from '@/components/text';
import { layout, size, space } from '@/theme/tokens';

const ARROW = 18;

function SkillRow({ skill, stars, change, onPick }: SkillLevel & Pick<Props, 'onPick'>): ReactNode {
  const { isLargeType } = useMetrics();
  const trend = change === 0 ? '' : change > 0 ? ', trending up' : ', trending down';
  return (
    <Press
      label={`${skill.name}, ${spokenStars(stars)}${trend}`}
      onPress={() => onPick({ skill, stars, change })}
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
  onToggle(category: SkillCategory): void;
  onPick(level: SkillLevel): void;
  onAddSkill?(category: SkillCategory): void;
}

export function CategoryCard({
  level: { category, skills, rated },
  isOpen,
  onToggle,
  onPick,
  onAddSkill,
}: Props): ReactNode {
  return (
    <RowGroup>
      <Disclosure
        title={category}
        tally={`${rated} of ${skills.length} rated`}
        isOpen={isOpen}
        onToggle={() => onToggle(category)}
      />
      {isOpen && skills.map((level) => <SkillRow key={level.skill.id} {...level} onPick={onPick} />)}
      {isOpen && onAddSkill && (
        <Press
          label={`Add Skill to ${category}`}
          onPress={() => onAddSkill(category)}
          style={[styles.row, layout.inline]}
        >
          <Icon glyph={Plus} tone="muted" size={ARROW} />
          <Text tone="muted">Add Skill</Text>
        </Press>
      )}
    </RowGroup>
  );
}

const styles = StyleSheet.create({
  row: { minHeight: size.target, paddingVertical: space.tight },
  arrow: { width: ARROW },
});
