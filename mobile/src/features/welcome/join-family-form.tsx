import { type JoinRequest, joinRequest } from '@cleatbook/domain/family/entry';
import type { ReactNode } from 'react';
import { useController } from 'react-hook-form';
import { Field } from '@/components/form/field';
import { FormSheet } from '@/components/form/form-sheet';
import { type FormSource, useSheetForm } from '@/components/form/sheet-form';
import { TextField } from '@/components/form/text-field';
import { CodeInput } from './code-input';

export function JoinFamilyForm({ source }: { source: FormSource<JoinRequest> }): ReactNode {
  const form = useSheetForm(joinRequest, source);
  const { field, fieldState } = useController({ control: form.control, name: 'code' });
  return (
    <FormSheet
      form={form}
      title="Join Family"
      subtitle="A parent gets a code for you in Settings."
      action="Join Family"
    >
      <Field label="Invite code" hint="Type it or paste it." error={fieldState.error?.message}>
        <CodeInput code={field.value} onChange={field.onChange} />
      </Field>
      <TextField form={form} name="displayName" label="Your name" autoCapitalize="words" autoComplete="given-name" />
    </FormSheet>
  );
}
