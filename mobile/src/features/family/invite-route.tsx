import type { InviteRequest } from '@cleatbook/domain/family/entry';
import { role } from '@cleatbook/domain/family/records';
import { getLocales } from 'expo-localization';
import { useLocalSearchParams } from 'expo-router';
import type { ReactNode } from 'react';
import { useNow } from '@/features/app/use-clock';
import { useSession } from '@/features/app/context';
import { goBack } from '@/features/app/navigation';
import { InviteForm } from './invite-form';
import { makeInvite } from '@/store/access';
import { showToast } from '@/components/overlay/toast';

export function InviteRoute(): ReactNode {
  const session = useSession();
  const now = useNow();
  const initial = { role: role.catch('athlete').parse(useLocalSearchParams().role) };
  const onSave = (request: InviteRequest): Promise<void> =>
    makeInvite(session, request, now).then(() => showToast('The invite is on its way'));
  return <InviteForm region={getLocales()[0].regionCode} source={{ initial, onSave, onClose: goBack }} />;
}
