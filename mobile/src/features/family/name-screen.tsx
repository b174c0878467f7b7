import { member } from '@cleatbook/domain/family/records';
import type { ReactNode } from 'react';
import { FormSheet, TextField, useSheetForm } from '@/components/form';
import { NotFoundScreen } from '@/components/page/not-found-screen';
import { useSession } from '@/features/app/context';
import { type Editor, useEditor } from '@/features/records/use-editor';

function NameForm({ editor }: { editor: Editor<'member'> }): ReactNode {
  const form = useSheetForm(member.fields, editor);
  return (
    <FormSheet form={form} title="About you" action="Save name">
      <TextField form={form} name="displayName" label="Your name" autoCapitalize="words" />
    </FormSheet>
  );
}

export function NameScreen(): ReactNode {
  const editor = useEditor('member', { noun: 'Name', id: useSession().memberId, defaults: {} });
  return editor ? <NameForm editor={{ ...editor, remove: undefined }} /> : <NotFoundScreen />;
}
