import type { ReactNode } from 'react';
import { useSession } from '../../../hooks/context';
import { useEditor } from '../../../hooks/editor';
import { NameForm } from '../../../screens/settings/NameForm';
import { Gone } from '../../../ui/Gone';

export default function NameRoute(): ReactNode {
  const editor = useEditor('member', { noun: 'Name', id: useSession().memberId, defaults: {} });
  return editor ? <NameForm editor={{ ...editor, remove: undefined }} /> : <Gone />;
}
