import { member } from '@cleatbook/domain/family/records';
import type { ReactNode } from 'react';
import type { Editor } from '../../hooks/editor';
import { FormSheet } from '../../ui/form/FormSheet';
import { useSheetForm } from '../../ui/form/sheet-form';
import { TextField } from '../../ui/form/TextField';

export function NameForm({ editor }: { editor: Editor<'member'> }): ReactNode {
  const form = useSheetForm(member.fields, editor);
  return (
    <FormSheet form={form} title="About You" action="Save Name">
      <TextField form={form} name="displayName" label="Your name" autoCapitalize="words" />
    </FormSheet>
  );
}
