import type { ReactNode } from 'react';
import { useSession } from '../../../hooks/context';
import { useEditor } from '../../../hooks/editor';
import { FamilyForm } from '../../../screens/settings/FamilyForm';
import { phoneZone } from '../../../shell/phone-zone';
import { Gone } from '../../../ui/Gone';

export default function FamilyRoute(): ReactNode {
  const editor = useEditor('family', { noun: 'Family', id: useSession().familyId, defaults: {} });
  return editor ? <FamilyForm editor={{ ...editor, remove: undefined }} phoneZone={phoneZone()} /> : <Gone />;
}
