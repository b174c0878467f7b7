import type { ReactNode } from 'react';
import { useSession } from '@/features/app/context';
import { useEditor } from '@/features/records/use-editor';
import { NameForm } from './name-form';
import { NotFoundScreen } from '@/components/page/not-found-screen';

export function NameRoute(): ReactNode {
  const editor = useEditor('member', { noun: 'Name', id: useSession().memberId, defaults: {} });
  return editor ? <NameForm editor={{ ...editor, remove: undefined }} /> : <NotFoundScreen />;
}
