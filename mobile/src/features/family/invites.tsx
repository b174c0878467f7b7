import type { Role } from '@cleatbook/domain/family/records';
import { A_ROLE } from '@cleatbook/domain/family/wording';
import { timeOfDay, wallTimeOf } from '@cleatbook/domain/schedule/wall-time';
import { type ReactNode, useState } from 'react';
import { clock } from '@/components/format';
import { showToast } from '@/components/overlay/toast';
import { RowGroup } from '@/components/page/card';
import { Row } from '@/components/page/row';
import { useBusy } from '@/components/use-busy';
import { useSession } from '@/features/app/context';
import { open } from '@/features/app/navigation';
import { useList, useSetting } from '@/features/records/use-records';
import { useNow } from '@/services/use-clock';
import { cancelInvites, lineupOf, makeInvite } from '@/store/access';
import { LAST_INVITE, type OpenInvite } from '@/store/settings/access';
import { SecretPanel } from './secret-panel';
import { useSecretSharing } from './use-access';

function InviteCode({ invite: { inviteCode, role, expiresAt } }: { invite: OpenInvite }): ReactNode {
  const session = useSession();
  const { shareCode } = useSecretSharing();
  const [isBusy, run] = useBusy();
  const cancelCodes = (): void => run(() => cancelInvites(session).then(() => showToast('No invite code works now')));
  return (
    <>
      <SecretPanel
        testID="invite-code"
        label={`Invite code for ${A_ROLE[role]}`}
        secret={inviteCode}
        size="large"
        footnote={`Works once, until ${clock(timeOfDay(wallTimeOf(Date.parse(expiresAt))))}`}
      />
      <RowGroup>
        <Row title="Share code" onPress={() => shareCode(inviteCode, role)} />
        <Row title="Send by email or text" onPress={() => open('/invite', { role })} />
        <Row title="Cancel all codes" tone="red" accessory="none" isBusy={isBusy} onPress={cancelCodes} />
      </RowGroup>
    </>
  );
}

export function Invites(): ReactNode {
  const session = useSession();
  const [lastInvite] = useSetting(LAST_INVITE);
  const members = useList('member');
  const now = useNow();
  const [isBusy, run] = useBusy();
  const [requestedRole, setRequestedRole] = useState<Role>();
  const isValid = lastInvite?.lineup === lineupOf(members) && Date.parse(lastInvite.expiresAt) > now;
  const createInvite = (role: Role): void => {
    setRequestedRole(role);
    run(() => makeInvite(session, { role }, now));
  };
  return (
    <>
      {isValid && <InviteCode invite={lastInvite} />}
      <RowGroup>
        {(['parent', 'athlete'] as const).map((role) => (
          <Row
            key={role}
            title={`Invite ${A_ROLE[role]}`}
            tone="orange"
            accessory="add"
            isBusy={isBusy && role === requestedRole}
            onPress={() => createInvite(role)}
          />
        ))}
      </RowGroup>
    </>
  );
}
