import { shortName } from '@cleatbook/domain/athletes/roster';
import { skill, SKILL_CATEGORIES, type SkillCategory } from '@cleatbook/domain/skills/records';
import { getHiddenSkills, getVisibleSkills } from '@cleatbook/domain/skills/visibility';
import { router, useLocalSearchParams } from 'expo-router';
import type { ReactNode } from 'react';
import { ChoiceField, FormSheet, TextField, useSheetForm } from '@/components/form';
import { ask } from '@/components/overlay/dialog';
import { NotFoundScreen } from '@/components/page/not-found-screen';
import { useSession } from '@/features/app/context';
import { type Editor, useEditor } from '@/features/records/use-editor';
import { useIsParent, useRecordSet, useUndoable } from '@/features/records/use-records';
import { useToday } from '@/services/use-clock';
import { deleteSkill, describeSkillDeletion, setSkillHidden } from './skill-actions';

const CATEGORY_OPTIONS = SKILL_CATEGORIES.map((title) => ({ value: title, title }));

function SkillForm({ editor, athleteId }: { editor: Editor<'skill'>; athleteId: string }): ReactNode {
  const recordSet = useRecordSet();
  const skills = [...getVisibleSkills(recordSet, athleteId), ...getHiddenSkills(recordSet, athleteId)];
  const otherSkills = skills.filter(({ id }) => id !== editor.id);
  const schema = skill.fields.refine(
    ({ name, category }) =>
      !otherSkills.some((other) => other.category === category && other.name.toLowerCase() === name.toLowerCase()),
    { path: ['name'], error: 'This category already has a skill with that name.' },
  );
  const form = useSheetForm(schema, editor);
  return (
    <FormSheet
      form={form}
      title={editor.isNew ? 'New skill' : 'Edit skill'}
      subtitle="For every athlete"
      action="Save skill"
    >
      <TextField form={form} name="name" label="Name" placeholder="What do you call it?" autoFocus={editor.isNew} />
      <ChoiceField form={form} name="category" label="Category" options={CATEGORY_OPTIONS} />
    </FormSheet>
  );
}

export function SkillFormScreen(): ReactNode {
  const {
    id,
    category,
    athleteId = '',
  } = useLocalSearchParams<{ id?: string; category?: SkillCategory; athleteId?: string }>();
  const session = useSession();
  const recordSet = useRecordSet();
  const today = useToday();
  const isParent = useIsParent();
  const runUndoable = useUndoable();
  const sortOrder = Math.max(0, ...recordSet.list('skill').map((other) => other.sortOrder)) + 1;
  const editor = useEditor('skill', { noun: 'Skill', id, defaults: { category, isCustom: true, sortOrder } });
  if (!editor) return <NotFoundScreen />;

  const askToDelete = async (): Promise<boolean> => {
    const message = describeSkillDeletion(recordSet, editor.id, today);
    const answers = [
      ...(athleteId ? [{ value: 'hide', title: `Hide for ${shortName(recordSet, athleteId)}` }] : []),
      { value: 'delete', title: 'Delete for everyone', kind: 'danger' as const },
    ];
    const answer = message ? await ask({ title: `Delete ${editor.initial.name}?`, message }, answers) : 'delete';
    if (answer === 'hide') setSkillHidden(session, athleteId, editor.id, true);
    if (answer === 'delete') runUndoable('Skill deleted', () => deleteSkill(session, editor.id, today));
    return answer !== undefined;
  };
  // The pages under this sheet are about the skill, so a deletion closes them too.
  const closeForm = (): void => {
    const isDeleted = !session.recordStore.recordSet.get('skill', editor.id);
    if (athleteId && isDeleted) router.dismissTo(`/athletes/${athleteId}/skills`);
    else editor.onClose();
  };
  const remove = isParent && !editor.isNew ? { title: 'Delete skill', run: askToDelete } : undefined;
  return <SkillForm editor={{ ...editor, remove, onDone: closeForm }} athleteId={athleteId} />;
}
