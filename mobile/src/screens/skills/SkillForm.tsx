import type { Live } from '@cleatbook/domain/records/registry';
import { skill, SKILL_CATEGORIES } from '@cleatbook/domain/skills/records';
import type { ReactNode } from 'react';
import type { Editor } from '../../hooks/editor';
import { ChoiceField } from '../../ui/form/ChoiceField';
import { FormSheet } from '../../ui/form/FormSheet';
import { useSheetForm } from '../../ui/form/sheet-form';
import { TextField } from '../../ui/form/TextField';

const CATEGORIES = SKILL_CATEGORIES.map((title) => ({ value: title, title }));

export function SkillForm({
  editor,
  others,
}: {
  editor: Editor<'skill'>;
  others: readonly Live<'skill'>[];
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
