import type { ActiveRecord } from '@cleatbook/domain/records/registry';
import Smartphone from 'lucide-react-native/icons/smartphone';
import type { ReactNode } from 'react';
import { Button } from '@/components/page/button';
import { Card } from '@/components/page/card';
import { Row } from '@/components/page/row';
import { Section } from '@/components/page/section';
import { Text } from '@/components/text';

interface Props {
  /** Every parent's phone but this one. */
  parents: readonly ActiveRecord<'member'>[];
  onRemove(member: ActiveRecord<'member'>): void;
  onKeep(): void;
}

export function LostPhoneCard({ parents, onRemove, onKeep }: Props): ReactNode {
  return (
    <Card>
      <Section isMinor title="You’re Back In">
        <Text tone="muted">Your lost phone can still open your family’s data. Tap it to shut it out.</Text>
        {parents.map((member) => (
          <Row
            key={member.id}
            isCard
            icon={Smartphone}
            title={`${member.displayName}’s Phone`}
            label={`Remove ${member.displayName}’s Phone`}
            onPress={() => onRemove(member)}
          />
        ))}
        <Button title="Not Now" onPress={onKeep} />
      </Section>
    </Card>
  );
}
