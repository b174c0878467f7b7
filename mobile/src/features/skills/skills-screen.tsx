import { getCategoryLevels } from '@cleatbook/domain/skills/levels';
import type { SkillCategory } from '@cleatbook/domain/skills/records';
import { useLocalSearchParams, useNavigation } from 'expo-router';
import { type ReactNode, useEffect, useEffectEvent, useRef, useState } from 'react';
import { type ScrollView, View } from 'react-native';
import { toggleValue } from '@/components/form';
import { ScrollBody } from '@/components/page/body';
import { RowGroup } from '@/components/page/card';
import { open } from '@/features/app/navigation';
import { LastAssessmentRow } from '@/features/assessment/last-assessment-row';
import { useDashboard } from '@/features/dashboard/use-dashboard';
import { NotesLinkRow } from '@/features/notes/notes-link-row';
import { useRecordSet } from '@/features/records/use-records';
import { layout } from '@/theme/tokens';
import { CategoryCard } from './category-card';
import { HiddenSkills } from './hidden-skills';
import { ProgressRow } from './progress-row';

/** The Skills tab. The `category` parameter expands a category and scrolls to it. */
export function SkillsScreen(): ReactNode {
  const { athlete, summary } = useDashboard();
  const athleteId = athlete.id;
  const levels = getCategoryLevels(useRecordSet(), athleteId);
  const navigation = useNavigation<{ setParams(params: object): void }>();
  const { category: targetCategory } = useLocalSearchParams<{ category?: SkillCategory }>();
  const [expanded, setExpanded] = useState<readonly SkillCategory[]>([]);
  if (targetCategory && !expanded.includes(targetCategory)) setExpanded([...expanded, targetCategory]);

  const scrollRef = useRef<ScrollView>(null);
  const contentRef = useRef<View>(null);
  const targetRef = useRef<View>(null);
  const scrollToTarget = useEffectEvent(() => {
    const content = contentRef.current;
    if (content) targetRef.current?.measureLayout(content, (_x, y) => scrollRef.current?.scrollTo({ y }));
    navigation.setParams({ category: undefined });
  });
  useEffect(() => {
    if (targetCategory) scrollToTarget();
  }, [targetCategory]);

  const toggleCategory = (category: SkillCategory): void => setExpanded((previous) => toggleValue(previous, category));
  const hasRatings = levels.some(({ rated }) => rated > 0);
  const isCollapsed = levels.map(({ category }) => !expanded.includes(category));
  return (
    <ScrollBody ref={scrollRef} action={{ title: 'Assess skills', onPress: () => open('/assess', { athleteId }) }}>
      <View ref={contentRef} collapsable={false}>
        <View style={layout.cards}>
          {summary}
          <RowGroup>
            {hasRatings && <ProgressRow athleteId={athleteId} />}
            {hasRatings && <LastAssessmentRow athleteId={athleteId} />}
            <NotesLinkRow athleteId={athleteId} />
          </RowGroup>
        </View>
        {levels.map((level, index) => (
          <View
            key={level.category}
            ref={level.category === targetCategory ? targetRef : undefined}
            collapsable={false}
          >
            <CategoryCard
              athleteId={athleteId}
              level={level}
              isExpanded={!isCollapsed[index]}
              startsCard={!isCollapsed[index] || !isCollapsed[index - 1]}
              endsCard={!isCollapsed[index] || !isCollapsed[index + 1]}
              onToggle={toggleCategory}
            />
          </View>
        ))}
      </View>
      <HiddenSkills athleteId={athleteId} />
    </ScrollBody>
  );
}
