import { member } from '@cleatbook/domain/family/records';
import type { ReactNode } from 'react';
import type { Editor } from '@/features/records/use-editor';
import { FormSheet, TextField, useSheetForm } from '@/components/form';

export function NameForm({ editor }: { editor: Editor<'member'> }): ReactNode {
  const form = useSheetForm(member.fields, editor);
  return (
    <FormSheet form={form} title="About you" action="Save name">
      <TextField form={form} name="displayName" label="Your name" autoCapitalize="words" />
    </FormSheet>
  );
}
