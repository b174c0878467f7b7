import { type RecoveryRequest, recoveryRequest } from '@cleatbook/domain/family/entry';
import type { ReactNode } from 'react';
import { FormSheet } from '@/components/form/form-sheet';
import { type FormSource, useSheetForm } from '@/components/form/sheet-form';
import { TextField } from '@/components/form/text-field';
import { Notice } from '@/components/page/notice';

export function RecoverForm({ source }: { source: FormSource<RecoveryRequest> }): ReactNode {
  const form = useSheetForm(recoveryRequest, source);
  return (
    <FormSheet
      form={form}
      title="Lost Phone"
      subtitle="Your recovery key brings everything to this one."
      action="Get Back In"
    >
      <TextField
        form={form}
        name="recoveryKey"
        label="Recovery key"
        hint="Type it, or paste the whole note that you saved."
        multiline
        autoCapitalize="characters"
        autoComplete="off"
        autoCorrect={false}
      />
      <TextField form={form} name="displayName" label="Your name" autoCapitalize="words" autoComplete="given-name" />
      <Notice text="No key? Another parent in your family can make you an invite code in Settings." />
    </FormSheet>
  );
}
