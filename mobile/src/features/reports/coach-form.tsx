import { phoneNumber, readPhone } from '@cleatbook/domain/contacts';
import { coachContact } from '@cleatbook/domain/reports/records';
import type { ReactNode } from 'react';
import { z } from 'zod';
import type { Editor } from '@/features/records/use-editor';
import { FieldGroup, FormSheet, TextField, useSheetForm } from '@/components/form';

/** `region`, such as `US`, places a number that is typed without a country code. */
export function CoachForm({ editor, region }: { editor: Editor<'coachContact'>; region: string | null }): ReactNode {
  const phone = z
    .string()
    .overwrite((input) => readPhone(input, region))
    .nullish()
    .pipe(phoneNumber);
  const form = useSheetForm(coachContact.fields.extend({ phone }), editor);
  return (
    <FormSheet form={form} title={editor.isNew ? 'New coach' : 'Edit coach'} action="Save coach">
      <TextField
        form={form}
        name="name"
        label="Name"
        placeholder="The coach’s name"
        autoCapitalize="words"
        autoCorrect={false}
      />
      <FieldGroup title="Reports go to">
        <TextField
          form={form}
          name="email"
          label="Email"
          placeholder="Optional"
          inputMode="email"
          autoCapitalize="none"
          autoCorrect={false}
        />
        <TextField form={form} name="phone" label="Phone" placeholder="Optional" inputMode="tel" />
      </FieldGroup>
    </FormSheet>
  );
}
