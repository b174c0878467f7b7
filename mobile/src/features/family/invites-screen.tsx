import type { Role } from '@cleatbook/domain/family/records';
import { A_ROLE, formatInviteMessage } from '@cleatbook/domain/family/wording';
import { capitalized } from '@cleatbook/domain/words';
import { type ReactNode, useState } from 'react';
import { details } from '@/components/format';
import { showFailure, showToast } from '@/components/overlay/toast';
import { ScrollBody } from '@/components/page/body';
import { Button } from '@/components/page/button';
import { RowGroup } from '@/components/page/card';
import { NotFoundScreen } from '@/components/page/not-found-screen';
import { Notice } from '@/components/page/notice';
import { Page } from '@/components/page/page';
import { AddRow, Row } from '@/components/page/row';
import { Section } from '@/components/page/section';
import { useBusy } from '@/components/use-busy';
import { useSession } from '@/features/app/context';
import { goBack, open } from '@/features/app/navigation';
import { useIsParent } from '@/features/records/use-records';
import { clockAt } from '@/features/settings/moment';
import { useServices } from '@/services/context';
import { cancelInvite, createInvite } from '@/store/invites';
import type { KnownInvite } from '@/store/settings/access';
import { SecretPanel } from './secret-panel';
import { useOpenInvites } from './use-open-invites';

const ROLES: readonly Role[] = ['parent', 'athlete'];

function InviteCard({ invite: { id, role, expiresAt }, code }: { invite: KnownInvite; code: string }): ReactNode {
  const { sharing } = useServices();
  const shareCode = (): void => void sharing.shareText(formatInviteMessage(code, role)).catch(showFailure);
  return (
    <>
      <SecretPanel
        testID="invite-code"
        label={`Invite code for ${A_ROLE[role]}`}
        secret={code}
        size="large"
        footnote={`Works once, until ${clockAt(Date.parse(expiresAt))}`}
      />
      <RowGroup>
        <Row title="Share code" onPress={shareCode} />
        <Row title="Send by email or text" onPress={() => open('/invite', { id })} />
      </RowGroup>
    </>
  );
}

function InviteList(): ReactNode {
  const session = useSession();
  const [isBusy, run] = useBusy();
  /** The role that is being invited, or the id of the invite that is being canceled. */
  const [busyKey, setBusyKey] = useState<string>();
  const [selectedId, setSelectedId] = useState<string>();
  const { invites, isOutdated } = useOpenInvites();
  const ownInvites = invites.filter(({ code }) => code);
  const selected = ownInvites.find(({ id }) => id === selectedId) ?? ownInvites[0];

  const addInvite = (role: Role): void => {
    setBusyKey(role);
    run(() => createInvite(session, role).then(() => setSelectedId(undefined)));
  };
  const removeInvite = (id: string): void => {
    setBusyKey(id);
    run(() => cancelInvite(session, id).then(() => showToast('That code no longer works')));
  };
  const renderInvite = ({ id, role, code, expiresAt }: KnownInvite): ReactNode => {
    const expiry = `until ${clockAt(Date.parse(expiresAt))}`;
    return (
      <Row
        key={id}
        title={capitalized(role)}
        detail={capitalized(details(code, expiry))}
        onPress={code ? () => setSelectedId(id) : undefined}
        controls={
          <Button
            kind="danger"
            shape="pill"
            title="Cancel"
            label={`Cancel invite for ${A_ROLE[role]}, ${expiry}`}
            isBusy={isBusy && busyKey === id}
            onPress={() => removeInvite(id)}
          />
        }
      />
    );
  };
  return (
    <ScrollBody>
      {isOutdated && <Notice text="Can’t reach the server, so these invites may be out of date." />}
      {!!selected?.code && <InviteCard invite={selected} code={selected.code} />}
      <Section title={invites.length > 0 ? 'Open invites' : 'New invite'}>
        <RowGroup>
          {invites.map(renderInvite)}
          {ROLES.map((role) => (
            <AddRow
              key={role}
              title={`Invite ${A_ROLE[role]}`}
              isBusy={isBusy && busyKey === role}
              onPress={() => addInvite(role)}
            />
          ))}
        </RowGroup>
      </Section>
    </ScrollBody>
  );
}

export function InvitesScreen(): ReactNode {
  if (!useIsParent()) return <NotFoundScreen />;
  return (
    <Page title="Invite family" onClose={goBack}>
      <InviteList />
    </Page>
  );
}
