import { categoryLevels } from '@cleatbook/domain/skills/levels';
import type { SkillCategory } from '@cleatbook/domain/skills/records';
import { useLocalSearchParams, useNavigation } from 'expo-router';
import type { ReactNode } from 'react';
import { useDashboard } from '@/features/dashboard/use-dashboard';
import { open } from '@/features/app/navigation';
import { useRecordSet } from '@/features/records/use-records';
import { SkillsScreen } from './skills-screen';

export function SkillsRoute(): ReactNode {
  const { athlete, summary } = useDashboard();
  const navigation = useNavigation<{ setParams(params: object): void }>();
  const { category } = useLocalSearchParams<{ category?: SkillCategory }>();
  return (
    <SkillsScreen
      summary={summary}
      levels={categoryLevels(useRecordSet(), athlete.id)}
      wanted={category}
      onShown={() => navigation.setParams({ category: undefined })}
      onRate={(skillId) => open('/rating', { athleteId: athlete.id, skillId })}
      onAddSkill={(chosen) => open('/skill', { category: chosen })}
      onAssess={() => open('/assess', { athleteId: athlete.id })}
      onOpenProgress={() => open('/progress', { athleteId: athlete.id })}
    />
  );
}
