import type { ActiveRecord } from '@cleatbook/domain/records/registry';
import { skill, SKILL_CATEGORIES } from '@cleatbook/domain/skills/records';
import type { ReactNode } from 'react';
import type { Editor } from '@/features/records/use-editor';
import { ChoiceField } from '@/components/form/choice-field';
import { FormSheet } from '@/components/form/form-sheet';
import { useSheetForm } from '@/components/form/sheet-form';
import { TextField } from '@/components/form/text-field';

const CATEGORIES = SKILL_CATEGORIES.map((title) => ({ value: title, title }));

export function SkillForm({
  editor,
  others,
}: {
  editor: Editor<'skill'>;
  others: readonly ActiveRecord<'skill'>[];
}): ReactNode {
  const schema = skill.fields.refine(
    ({ name, category }) =>
      !others.some((other) => other.category === category && other.name.toLowerCase() === name.toLowerCase()),
    { path: ['name'], error: 'This category already has a skill with that name.' },
  );
  const form = useSheetForm(schema, editor);
  return (
    <FormSheet
      form={form}
      title={editor.isNew ? 'New Skill' : 'Edit Skill'}
      subtitle="Every athlete in your family has it."
      action="Save Skill"
    >
      <TextField form={form} name="name" label="Name" autoCapitalize="words" />
      <ChoiceField form={form} name="category" label="Category" options={CATEGORIES} />
    </FormSheet>
  );
}
