import { getZoneCity } from '@cleatbook/domain/family/time-zones';
import type { ReactNode } from 'react';
import { RowGroup } from '@/components/page/card';
import { AddRow, Row } from '@/components/page/row';
import { Section } from '@/components/page/section';
import { useSession } from '@/features/app/context';
import { open } from '@/features/app/navigation';
import { useFamily, useIsParent, useList, useSetting } from '@/features/records/use-records';
import { useTimedSetting } from '@/features/records/use-timed-setting';
import { refreshDevices } from '@/store/access';
import { KNOWN_DEVICES } from '@/store/settings/access';
import { IS_RECOVERY_KEY_UNSAVED } from '@/store/settings/home';
import { describeMember, type Member, sortMembers } from './members-model';
import { useOpenInvites } from './use-open-invites';
import { useServerRefresh } from './use-server-refresh';

/** Shows the one open code, or how many invites are open. */
function OpenInvitesRow(): ReactNode {
  const { invites } = useOpenInvites();
  const [invite] = invites;
  if (!invite) return null;
  const code = invites.length === 1 ? invite.code : undefined;
  const title = code ? 'Invite code' : 'Open invites';
  return <Row title={title} value={code ?? String(invites.length)} onPress={() => open('/invites')} />;
}

function MemberRow({ member }: { member: Member }): ReactNode {
  const isSelf = member.id === useSession().memberId;
  const detail = useTimedSetting(KNOWN_DEVICES, (devices, now) => describeMember(member, devices, isSelf, now));
  return <Row title={member.displayName} detail={detail} onPress={() => open('/member', { id: member.id })} />;
}

/** The first section of Settings: who is in the family, and what they share. */
export function FamilySection(): ReactNode {
  const family = useFamily();
  const members = useList('member');
  const isParent = useIsParent();
  const [isKeyUnsaved] = useSetting(IS_RECOVERY_KEY_UNSAVED);
  useServerRefresh(refreshDevices);
  if (!family) return null;
  const openFamilyForm = (): void => open('/family');
  const needsKey = isKeyUnsaved || family.hasRecoveryKey === false;
  return (
    <Section title="Family">
      <RowGroup>
        {sortMembers(members).map((member) => (
          <MemberRow key={member.id} member={member} />
        ))}
        {isParent && <OpenInvitesRow />}
        {isParent && <AddRow title="Invite someone" onPress={() => open('/invites')} />}
      </RowGroup>
      <RowGroup>
        <Row title="Family name" value={family.name} onPress={openFamilyForm} />
        <Row title="Time zone" value={getZoneCity(family.timeZone)} onPress={isParent ? openFamilyForm : undefined} />
        {isParent && (
          <Row title="Recovery key" value={needsKey ? 'Not saved' : undefined} onPress={() => open('/recovery-key')} />
        )}
      </RowGroup>
    </Section>
  );
}
