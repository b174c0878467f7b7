import type { ReactNode } from 'react';
import { useSecretSharing } from './use-access';
import { useBusy } from '@/components/use-busy';
import { useNow } from '@/features/app/use-clock';
import { useSession } from '@/features/app/context';
import { open } from '@/features/app/navigation';
import { useList, useSetting } from '@/features/records/use-records';
import { InviteSection } from './invite-section';
import { cancelInvites, lineupOf, makeInvite } from '@/store/access';
import { showToast } from '@/components/overlay/toast';
import { LAST_INVITE } from '@/store/settings/access';

export function Invites(): ReactNode {
  const session = useSession();
  const { shareCode } = useSecretSharing();
  const [last] = useSetting(LAST_INVITE);
  const [lineup, now] = [lineupOf(useList('member')), useNow()];
  const [isBusy, run] = useBusy();
  return (
    <InviteSection
      invite={last?.lineup === lineup && Date.parse(last.expiresAt) > now ? last : undefined}
      isBusy={isBusy}
      onMake={(role) => run(() => makeInvite(session, { role }, now))}
      onShare={({ inviteCode, role }) => shareCode(inviteCode, role)}
      onSend={({ role }) => open('/invite', { role })}
      onCancel={() => run(() => cancelInvites(session).then(() => showToast('No invite code works now')))}
    />
  );
}
