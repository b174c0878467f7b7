import type { ReactNode } from 'react';
import { useSessionManager } from '@/features/app/context';
import { goBack, stay } from '@/features/app/navigation';
import { RecoverForm } from './recover-form';

export function RecoverRoute(): ReactNode {
  const phone = useSessionManager();
  return (
    <RecoverForm source={{ initial: {}, onSave: (request) => phone.recover(request), onDone: stay, onClose: goBack }} />
  );
}
