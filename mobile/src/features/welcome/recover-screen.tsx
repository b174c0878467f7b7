import { type ParentList, type ParentsRequest, parentsRequest } from '@cleatbook/domain/family/entry';
import type { ReactNode } from 'react';
import { FieldGroup, FormSheet, type FormSource, TextField, useSheetForm } from '@/components/form';
import { ask } from '@/components/overlay/dialog';
import { useSessionManager } from '@/features/app/context';
import { goBack, stay } from '@/features/app/navigation';

function chooseParent(parents: ParentList['parents']): Promise<string | undefined> {
  const answers = parents.map(({ id, displayName }) => ({ value: id, title: displayName }));
  return ask({ title: 'Which parent are you?' }, answers);
}

export function RecoverScreen(): ReactNode {
  const sessionManager = useSessionManager();
  const source: FormSource<ParentsRequest> = {
    initial: {},
    async onSave({ recoveryKey }) {
      const memberId = await chooseParent(await sessionManager.listParents(recoveryKey));
      if (memberId) await sessionManager.recover({ recoveryKey, memberId });
      return memberId !== undefined;
    },
    onDone: stay,
    onClose: goBack,
  };
  const form = useSheetForm(parentsRequest, source);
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
      </FieldGroup>
    </FormSheet>
  );
}
