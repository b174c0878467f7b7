import type { Role } from '@cleatbook/domain/family/records';
import { A_ROLE } from '@cleatbook/domain/family/wording';
import KeyRound from 'lucide-react-native/icons/key-round';
import Share from 'lucide-react-native/icons/share';
import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { Button } from '@/components/page/button';
import { Card } from '@/components/page/card';
import { Text } from '@/components/text';
import { radius, space } from '@/theme/tokens';

function SecretCard(props: { label: string; secret: ReactNode; hint: string; children: ReactNode }): ReactNode {
  return (
    <Card style={styles.panel}>
      <Text variant="strong" centered>
        {props.label}
      </Text>
      {props.secret}
      <Text variant="detail" tone="muted" centered>
        {props.hint}
      </Text>
      {props.children}
    </Card>
  );
}

interface CodeProps {
  code: string;
  role: Role;
  /** How long it works, as in "for an hour". */
  term: string;
  onShare(): void;
  children?: ReactNode;
}

export function InviteCodeCard({ code, role, term, onShare, children }: CodeProps): ReactNode {
  return (
    <SecretCard
      label={`Invite code for ${A_ROLE[role]}`}
      secret={
        <Text testID="invite-code" selectable variant="title" centered style={styles.code}>
          {code}
        </Text>
      }
      hint={`On their phone, they tap Join Family and enter it. It works once, ${term}.`}
    >
      <Button icon={Share} title="Share Code" onPress={onShare} />
      {children}
    </SecretCard>
  );
}

export function RecoveryKeyCard({ recoveryKey, onSave }: { recoveryKey: string; onSave(): void }): ReactNode {
  return (
    <SecretCard
      label="Your recovery key"
      secret={
        <Text testID="recovery-key" selectable variant="heading" centered style={styles.key}>
          {recoveryKey}
        </Text>
      }
      hint="If you lose this phone, it lets you back in. It shows only now, so keep it somewhere private and off this phone."
    >
      <Button icon={KeyRound} title="Save Key" onPress={onSave} />
    </SecretCard>
  );
}

const styles = StyleSheet.create({
  panel: { gap: space.card, borderRadius: radius.panel },
  code: { letterSpacing: 6 },
  key: { letterSpacing: 1, maxWidth: 290, alignSelf: 'center' },
});
