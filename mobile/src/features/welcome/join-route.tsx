import { codeIn } from '@cleatbook/domain/family/entry';
import { useLocalSearchParams } from 'expo-router';
import type { ReactNode } from 'react';
import { useSessionManager } from '@/features/app/context';
import { goBack, stay } from '@/features/app/navigation';
import { JoinFamilyForm } from './join-family-form';

export function JoinFamilyRoute(): ReactNode {
  const phone = useSessionManager();
  const code = codeIn(String(useLocalSearchParams().code ?? ''));
  return (
    <JoinFamilyForm
      key={code}
      source={{ initial: { code }, onSave: (request) => phone.joinFamily(request), onDone: stay, onClose: goBack }}
    />
  );
}
