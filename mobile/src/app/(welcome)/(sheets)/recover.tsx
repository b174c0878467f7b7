import type { ReactNode } from 'react';
import { usePhone } from '../../../hooks/context';
import { goBack, stay } from '../../../hooks/navigation';
import { RecoverForm } from '../../../screens/welcome/RecoverForm';

export default function RecoverRoute(): ReactNode {
  const phone = usePhone();
  return (
    <RecoverForm source={{ initial: {}, onSave: (request) => phone.recover(request), onDone: stay, onClose: goBack }} />
  );
}
