import type { SkillCategory } from '@cleatbook/domain/skills/records';
import { router, useLocalSearchParams } from 'expo-router';
import type { ReactNode } from 'react';
import { useSession } from '@/features/app/context';
import { useEditor } from '@/features/records/use-editor';
import { goBack } from '@/features/app/navigation';
import { useList } from '@/features/records/use-records';
import { SkillForm } from './skill-form';
import { NotFoundScreen } from '@/components/page/not-found-screen';

export function SkillRoute(): ReactNode {
  const { id, category, athleteId } = useLocalSearchParams<{
    id?: string;
    category?: SkillCategory;
    athleteId?: string;
  }>();
  const { recordStore } = useSession();
  const skills = useList('skill');
  const sortOrder = Math.max(0, ...skills.map((skill) => skill.sortOrder)) + 1;
  const editor = useEditor('skill', { noun: 'Skill', id, defaults: { category, isCustom: true, sortOrder } });
  if (!editor) return <NotFoundScreen />;

  // The pages under this sheet are about the skill, so a delete leaves them too.
  const onDone = (): void =>
    athleteId && !recordStore.recordSet.get('skill', editor.id)
      ? router.dismissTo(`/athletes/${athleteId}/skills`)
      : goBack();
  return <SkillForm editor={{ ...editor, onDone }} others={skills.filter((skill) => skill.id !== editor.id)} />;
}
