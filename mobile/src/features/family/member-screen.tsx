import type { FamilyDevice } from '@cleatbook/domain/family/devices';
import { capitalized } from '@cleatbook/domain/words';
import { useLocalSearchParams } from 'expo-router';
import type { ReactNode } from 'react';
import { ScrollBody } from '@/components/page/body';
import { Button } from '@/components/page/button';
import { RowGroup } from '@/components/page/card';
import { NotFoundScreen } from '@/components/page/not-found-screen';
import { Notice } from '@/components/page/notice';
import { Page } from '@/components/page/page';
import { Row } from '@/components/page/row';
import { Section } from '@/components/page/section';
import { useBusy } from '@/components/use-busy';
import { useSession } from '@/features/app/context';
import { goBack, open } from '@/features/app/navigation';
import { useIsParent, useRecord, useSetting } from '@/features/records/use-records';
import { useClock } from '@/services/use-clock';
import { refreshDevices } from '@/store/access';
import { KNOWN_DEVICES } from '@/store/settings/access';
import { confirmDeviceRemoval, confirmMemberRemoval, confirmRoleChange } from './member-actions';
import { formatLastSync, getDeviceName, listMemberDevices, type Member } from './members-model';
import { useServerRefresh } from './use-server-refresh';

function DeviceRow({ member, device }: { member: Member; device: FamilyDevice }): ReactNode {
  const session = useSession();
  const canRemove = useIsParent() && !device.isCurrent;
  const [isBusy, run] = useBusy();
  const name = getDeviceName(device) ?? 'Phone';
  const lastSync = useClock((now) => formatLastSync(device, now));
  const removeButton = canRemove && (
    <Button
      kind="danger"
      shape="pill"
      title="Remove"
      label={`Remove ${name}, ${lastSync}`}
      isBusy={isBusy}
      onPress={() => run(() => confirmDeviceRemoval(session, member, device))}
    />
  );
  return <Row title={name} detail={device.isCurrent ? 'This phone' : capitalized(lastSync)} controls={removeButton} />;
}

function DeviceSection({ member }: { member: Member }): ReactNode {
  const status = useServerRefresh(refreshDevices);
  const [knownDevices] = useSetting(KNOWN_DEVICES);
  const devices = listMemberDevices(knownDevices, member.id);
  return (
    <Section title="Phones">
      {status === 'failed' && <Notice text="Can’t reach the server, so this list may be out of date." />}
      {devices.length > 0 && (
        <RowGroup>
          {devices.map((device) => (
            <DeviceRow key={device.id} member={member} device={device} />
          ))}
        </RowGroup>
      )}
      {devices.length === 0 && status === 'loading' && <Row title="Checking" tone="muted" isBusy />}
      {devices.length === 0 && status === 'current' && <Row title="No phone" tone="muted" />}
    </Section>
  );
}

function AccessSection({ member }: { member: Member }): ReactNode {
  const session = useSession();
  const [isChangingRole, runRoleChange] = useBusy();
  const [isRemoving, runRemoval] = useBusy();
  const removeMember = async (): Promise<void> => {
    if (await confirmMemberRemoval(session, member)) goBack();
  };
  return (
    <Section title="Access">
      <RowGroup>
        <Row
          title={member.role === 'parent' ? 'Make an athlete' : 'Make a parent'}
          isBusy={isChangingRole}
          onPress={() => runRoleChange(() => confirmRoleChange(session, member))}
        />
        <Row title="Remove from family" tone="red" isBusy={isRemoving} onPress={() => runRemoval(removeMember)} />
      </RowGroup>
    </Section>
  );
}

export function MemberScreen(): ReactNode {
  const { id } = useLocalSearchParams<{ id?: string }>();
  const { memberId } = useSession();
  const member = useRecord('member', id ?? memberId);
  const isParent = useIsParent();
  if (!member) return <NotFoundScreen />;
  const isSelf = member.id === memberId;
  return (
    <Page title={member.displayName} subtitle={capitalized(member.role ?? '')} onBack={goBack}>
      <ScrollBody>
        {isSelf && <Row title="Your name" value={member.displayName} onPress={() => open('/name')} />}
        <DeviceSection member={member} />
        {isParent && !isSelf && <AccessSection member={member} />}
      </ScrollBody>
    </Page>
  );
}
