import { type RecoveryRequest, recoveryRequest } from '@cleatbook/domain/family/entry';
import type { ReactNode } from 'react';
import { FieldGroup, FormSheet, type FormSource, TextField, useSheetForm } from '@/components/form';
import { useSessionManager } from '@/features/app/context';
import { goBack, stay } from '@/features/app/navigation';

export function RecoverScreen(): ReactNode {
  const sessionManager = useSessionManager();
  const source: FormSource<RecoveryRequest> = {
    initial: {},
    onSave: (request) => sessionManager.recover(request),
    onDone: stay,
    onClose: goBack,
  };
  const form = useSheetForm(recoveryRequest, source);
  return (
    <FormSheet form={form} title="Lost phone" action="Get back in">
      <FieldGroup footer="No key? Another parent in your family can make you an invite code in Settings.">
        <TextField
          form={form}
          name="recoveryKey"
          label="Recovery key"
          placeholder="Type it, or paste the note you saved"
          multiline
          autoCapitalize="characters"
          autoComplete="off"
          autoCorrect={false}
        />
        <TextField form={form} name="displayName" label="Your name" autoCapitalize="words" autoComplete="given-name" />
      </FieldGroup>
    </FormSheet>
  );
}
