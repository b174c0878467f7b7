import { phoneNumber, readPhone } from '@cleatbook/domain/contacts';
import { coachContact } from '@cleatbook/domain/reports/records';
import type { ReactNode } from 'react';
import { z } from 'zod';
import type { Editor } from '@/features/records/use-editor';
import { FormSheet } from '@/components/form/form-sheet';
import { useSheetForm } from '@/components/form/sheet-form';
import { TextField } from '@/components/form/text-field';

/** `region`, such as `US`, places a number that is typed without a country code. */
export function CoachForm({ editor, region }: { editor: Editor<'coachContact'>; region: string | null }): ReactNode {
  const phone = z
    .string()
    .overwrite((typed) => readPhone(typed, region))
    .nullish()
    .pipe(phoneNumber);
  const form = useSheetForm(coachContact.fields.extend({ phone }), editor);
  return (
    <FormSheet
      form={form}
      title={editor.isNew ? 'New Coach' : 'Edit Coach'}
      subtitle="Reports go by email, by text, or both."
      action="Save Coach"
    >
      <TextField form={form} name="name" label="Name" autoCapitalize="words" autoCorrect={false} />
      <TextField form={form} name="email" label="Email" inputMode="email" autoCapitalize="none" autoCorrect={false} />
      <TextField form={form} name="phone" label="Phone" inputMode="tel" />
    </FormSheet>
  );
}
