import { zoneCity } from '@cleatbook/domain/family/time-zones';
import { compareText } from '@cleatbook/domain/lists';
import type { ActiveRecord } from '@cleatbook/domain/records/registry';
import { capitalized } from '@cleatbook/domain/words';
import type { ReactNode } from 'react';
import { details } from '@/components/format';
import { showFailure } from '@/components/overlay/toast';
import { RowGroup } from '@/components/page/card';
import { AddRow, Row } from '@/components/page/row';
import { Section } from '@/components/page/section';
import { useSession } from '@/features/app/context';
import { open } from '@/features/app/navigation';
import { useFamily, useIsParent, useList } from '@/features/records/use-records';
import { useMemberActions } from './use-access';

type Member = ActiveRecord<'member'>;

/** Sorts parents first, then by name. */
function compareMembers(a: Member, b: Member): number {
  return compareText(b.role ?? '', a.role ?? '') || a.displayName.localeCompare(b.displayName);
}

function MemberRow({ member }: { member: Member }): ReactNode {
  const { memberId } = useSession();
  const isParent = useIsParent();
  const { manage } = useMemberActions();
  const role = capitalized(member.role ?? '');
  if (member.id === memberId) {
    return <Row title={member.displayName} detail={details(role, 'this phone')} onPress={() => open('/name')} />;
  }
  const manageMember = (): void => void manage(member).catch(showFailure);
  return <Row title={member.displayName} detail={role} onPress={isParent ? manageMember : undefined} />;
}

/** The first section of Settings: who is in the family, and what they share. */
export function FamilySection(): ReactNode {
  const family = useFamily();
  const members = useList('member');
  const isParent = useIsParent();
  if (!family) return null;
  return (
    <Section title="Family">
      <RowGroup>
        {[...members].sort(compareMembers).map((member) => (
          <MemberRow key={member.id} member={member} />
        ))}
        {isParent && <AddRow title="Invite someone" onPress={() => open('/invites')} />}
      </RowGroup>
      <RowGroup>
        <Row title="Family name" value={family.name} onPress={() => open('/family')} />
        <Row title="Time zone" value={zoneCity(family.timeZone)} onPress={() => open('/family')} />
        {isParent && <Row title="Recovery key" onPress={() => open('/recovery-key')} />}
      </RowGroup>
    </Section>
  );
}
