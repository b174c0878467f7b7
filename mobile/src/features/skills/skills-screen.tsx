import type { CategoryLevel, SkillLevel } from '@cleatbook/domain/skills/levels';
import type { SkillCategory } from '@cleatbook/domain/skills/records';
import { type ReactNode, useEffect, useEffectEvent, useRef, useState } from 'react';
import { type ScrollView, View } from 'react-native';
import { ScrollBody } from '@/components/page/body';
import { Row } from '@/components/page/row';
import { layout } from '@/theme/tokens';
import { CategoryCard } from './category-card';

interface Props {
  summary: ReactNode;
  levels: readonly CategoryLevel[];
  /** A category to open and scroll to. `onShown` says that it has been. */
  wanted: SkillCategory | undefined;
  onShown(): void;
  onRate(skillId: string): void;
  onAddSkill(category: SkillCategory): void;
  onAssess(): void;
  onOpenProgress(): void;
}

export function SkillsScreen({
  summary,
  levels,
  wanted,
  onShown,
  onRate,
  onAddSkill,
  onAssess,
  onOpenProgress,
}: Props): ReactNode {
  const [expanded, setExpanded] = useState<readonly SkillCategory[]>([]);
  const scroll = useRef<ScrollView>(null);
  const content = useRef<View>(null);
  const wantedCard = useRef<View>(null);
  if (wanted && !expanded.includes(wanted)) setExpanded([...expanded, wanted]);

  const show = useEffectEvent(() => {
    if (content.current) wantedCard.current?.measureLayout(content.current, (_x, y) => scroll.current?.scrollTo({ y }));
    onShown();
  });
  useEffect(() => {
    if (wanted) show();
  }, [wanted]);

  const rateSkill = ({ skill }: SkillLevel): void => onRate(skill.id);
  const toggle = (category: SkillCategory): void =>
    setExpanded((previous) =>
      previous.includes(category) ? previous.filter((other) => other !== category) : [...previous, category],
    );
  return (
    <ScrollBody ref={scroll} action={{ title: 'Assess Skills', onPress: onAssess }}>
      <View ref={content} collapsable={false} style={layout.sections}>
        {summary}
        <View style={layout.cards}>
          {levels.some(({ rated }) => rated > 0) && (
            <Row isCard title="Progress" value="Then and now" onPress={onOpenProgress} />
          )}
          {levels.map((level) => (
            <View key={level.category} ref={level.category === wanted ? wantedCard : undefined} collapsable={false}>
              <CategoryCard
                level={level}
                isOpen={expanded.includes(level.category)}
                onToggle={toggle}
                onPick={rateSkill}
                onAddSkill={onAddSkill}
              />
            </View>
          ))}
        </View>
      </View>
    </ScrollBody>
  );
}
