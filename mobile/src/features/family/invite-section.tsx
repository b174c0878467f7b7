import type { Role } from '@cleatbook/domain/family/records';
import Send from 'lucide-react-native/icons/send';
import UserPlus from 'lucide-react-native/icons/user-plus';
import type { ReactNode } from 'react';
import { ActivityIndicator } from 'react-native';
import { Button } from '@/components/page/button';
import { RowGroup } from '@/components/page/card';
import { Icon } from '@/components/icon';
import { Row } from '@/components/page/row';
import { Section } from '@/components/page/section';
import { color } from '@/theme/tokens';
import { clockAt } from '@/features/settings/moment';
import { InviteCodeCard } from './secret-card';
import type { OpenInvite } from '@/store/settings/access';

interface Props {
  invite: OpenInvite | undefined;
  isBusy: boolean;
  onMake(role: Role): void;
  onShare(invite: OpenInvite): void;
  onSend(invite: OpenInvite): void;
  onCancel(): void;
}

const plus = <Icon glyph={UserPlus} tone="muted" />;

export function InviteSection({ invite, isBusy, onMake, onShare, onSend, onCancel }: Props): ReactNode {
  return (
    <Section isMinor title="Invite Code" end={isBusy && <ActivityIndicator aria-label="Loading" color={color.muted} />}>
      {invite && (
        <InviteCodeCard
          code={invite.inviteCode}
          role={invite.role}
          term={`until ${clockAt(Date.parse(invite.expiresAt))}`}
          onShare={() => onShare(invite)}
        >
          <Button icon={Send} title="Send by Email or Text" onPress={() => onSend(invite)} />
          <Button kind="quiet" title="Cancel All Codes" onPress={onCancel} />
        </InviteCodeCard>
      )}
      <RowGroup>
        <Row title="Invite a Parent" end={plus} onPress={() => onMake('parent')} />
        <Row title="Invite an Athlete" end={plus} onPress={() => onMake('athlete')} />
      </RowGroup>
    </Section>
  );
}
