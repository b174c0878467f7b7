import type { ReactNode } from 'react';
import { useSecretSharing } from '../hooks/access';
import { useBusy } from '../hooks/busy';
import { useNow } from '../hooks/clock';
import { useSession } from '../hooks/context';
import { open } from '../hooks/navigation';
import { useList, useLocalValue } from '../hooks/records';
import { InviteSection } from '../screens/settings/InviteSection';
import { cancelInvites, LAST_INVITE, lineupOf, makeInvite } from '../state/access';
import { showToast } from '../ui/Toast';

export function Invites(): ReactNode {
  const session = useSession();
  const { shareCode } = useSecretSharing();
  const [last] = useLocalValue(LAST_INVITE);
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
