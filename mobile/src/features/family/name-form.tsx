import { member } from '@cleatbook/domain/family/records';
import type { ReactNode } from 'react';
import type { Editor } from '@/features/records/use-editor';
import { FormSheet } from '@/components/form/form-sheet';
import { useSheetForm } from '@/components/form/sheet-form';
import { TextField } from '@/components/form/text-field';

export function NameForm({ editor }: { editor: Editor<'member'> }): ReactNode {
  const form = useSheetForm(member.fields, editor);
  return (
    <FormSheet form={form} title="About You" action="Save Name">
      <TextField form={form} name="displayName" label="Your name" autoCapitalize="words" />
    </FormSheet>
  );
}
