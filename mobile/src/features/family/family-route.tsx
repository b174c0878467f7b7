import type { ReactNode } from 'react';
import { useSession } from '@/features/app/context';
import { useEditor } from '@/features/records/use-editor';
import { FamilyForm } from './family-form';
import { phoneZone } from '@/features/app/phone-zone';
import { NotFoundScreen } from '@/components/page/not-found-screen';

export function FamilyRoute(): ReactNode {
  const editor = useEditor('family', { noun: 'Family', id: useSession().familyId, defaults: {} });
  return editor ? <FamilyForm editor={{ ...editor, remove: undefined }} phoneZone={phoneZone()} /> : <NotFoundScreen />;
}
