import { extractCode, type JoinRequest, joinRequest } from '@cleatbook/domain/family/entry';
import { useLocalSearchParams } from 'expo-router';
import type { ReactNode } from 'react';
import { Field, FormSheet, type FormSource, TextField, useField, useSheetForm } from '@/components/form';
import { useSessionManager } from '@/features/app/context';
import { goBack, stay } from '@/features/app/navigation';
import { CodeInput } from './code-input';

function JoinFamilyForm({ initialCode }: { initialCode: string }): ReactNode {
  const sessionManager = useSessionManager();
  const source: FormSource<JoinRequest> = {
    initial: { code: initialCode },
    onSave: (request) => sessionManager.joinFamily(request),
    onDone: stay,
    onClose: goBack,
  };
  const form = useSheetForm(joinRequest, source);
  const { value = '', setValue, error } = useField({ form, name: 'code' });
  return (
    <FormSheet form={form} title="Join family" action="Join family">
      <Field label="Invite code" hint="A parent makes one for you in Settings." error={error}>
        <CodeInput code={value} onChange={setValue} />
      </Field>
      <TextField
        form={form}
        name="displayName"
        label="Your name"
        placeholder="First name"
        autoCapitalize="words"
        autoComplete="given-name"
      />
    </FormSheet>
  );
}

export function JoinFamilyScreen(): ReactNode {
  const linkedCode = extractCode(String(useLocalSearchParams().code ?? ''));
  // A second invite link can arrive while the form is open.
  return <JoinFamilyForm key={linkedCode} initialCode={linkedCode} />;
}
