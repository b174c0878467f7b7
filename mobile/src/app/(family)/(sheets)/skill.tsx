import type { SkillCategory } from '@cleatbook/domain/skills/records';
import { router, useLocalSearchParams } from 'expo-router';
import type { ReactNode } from 'react';
import { useSession } from '../../../hooks/context';
import { useEditor } from '../../../hooks/editor';
import { goBack } from '../../../hooks/navigation';
import { useList } from '../../../hooks/records';
import { SkillForm } from '../../../screens/skills/SkillForm';
import { Gone } from '../../../ui/Gone';

export default function SkillRoute(): ReactNode {
  const { id, category, athleteId } = useLocalSearchParams<{
    id?: string;
    category?: SkillCategory;
    athleteId?: string;
  }>();
  const { replica } = useSession();
  const skills = useList('skill');
  const sortOrder = Math.max(0, ...skills.map((skill) => skill.sortOrder)) + 1;
  const editor = useEditor('skill', { noun: 'Skill', id, defaults: { category, isCustom: true, sortOrder } });
  if (!editor) return <Gone />;

  // The pages under this sheet are about the skill, so a delete leaves them too.
  const onDone = (): void =>
    athleteId && !replica.book.get('skill', editor.id) ? router.dismissTo(`/athletes/${athleteId}/skills`) : goBack();
  return <SkillForm editor={{ ...editor, onDone }} others={skills.filter((skill) => skill.id !== editor.id)} />;
}
