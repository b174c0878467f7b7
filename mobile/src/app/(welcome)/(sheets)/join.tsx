import { codeIn } from '@cleatbook/domain/family/entry';
import { useLocalSearchParams } from 'expo-router';
import type { ReactNode } from 'react';
import { usePhone } from '../../../hooks/context';
import { goBack, stay } from '../../../hooks/navigation';
import { JoinFamilyForm } from '../../../screens/welcome/JoinFamilyForm';

export default function JoinFamilyRoute(): ReactNode {
  const phone = usePhone();
  const code = codeIn(String(useLocalSearchParams().code ?? ''));
  return (
    <JoinFamilyForm
      key={code}
      source={{ initial: { code }, onSave: (request) => phone.joinFamily(request), onDone: stay, onClose: goBack }}
    />
  );
}
