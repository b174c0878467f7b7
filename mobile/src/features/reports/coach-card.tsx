import type { ActiveRecord } from '@cleatbook/domain/records/registry';
import Mail from 'lucide-react-native/icons/mail';
import MessageSquare from 'lucide-react-native/icons/message-square';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { Card } from '@/components/page/card';
import { useMetrics } from '@/theme/metrics';
import { Press } from '@/components/press';
import { RoundButton } from '@/components/page/round-button';
import { SwipeToDelete } from '@/components/page/swipe-to-delete';
import { Text } from '@/components/text';
import { layout, size, space } from '@/theme/tokens';
import { addressLine, stoppedLine } from './wording';

export interface CoachActions {
  onMail(address: string): void;
  onText(number: string): void;
  onEditCoach(id: string): void;
  onDeleteCoach(id: string): void;
}

interface Props extends CoachActions {
  coach: ActiveRecord<'coachContact'>;
  isParent: boolean;
}

export function CoachCard({ coach, isParent, onMail, onText, onEditCoach, onDeleteCoach }: Props): ReactNode {
  const { isLargeType } = useMetrics();
  const { id, name, email, phone } = coach;
  const stopped = stoppedLine(coach);
  const words = (
    <View style={styles.words}>
      <Text variant="strong">{name}</Text>
      <Text variant="detail" tone="muted">
        {addressLine(coach)}
      </Text>
      {stopped !== undefined && (
        <Text variant="detail" tone="red">
          {stopped}
        </Text>
      )}
    </View>
  );
  const card = (
    <Card style={[styles.card, !isLargeType && layout.inline]}>
      <View style={!isLargeType && layout.fill}>
        {isParent ? <Press onPress={() => onEditCoach(id)}>{words}</Press> : words}
      </View>
      <View style={layout.inline}>
        {!!email && <RoundButton icon={Mail} label={`Email ${name}`} onPress={() => onMail(email)} />}
        {!!phone && <RoundButton icon={MessageSquare} label={`Text ${name}`} onPress={() => onText(phone)} />}
      </View>
    </Card>
  );
  if (!isParent) return card;
  return (
    <SwipeToDelete id={id} label={`Delete ${name}`} onDelete={() => onDeleteCoach(id)}>
      {card}
    </SwipeToDelete>
  );
}

const styles = StyleSheet.create({
  card: { gap: space.tight, paddingVertical: space.card },
  words: { minHeight: size.target, justifyContent: 'center' },
});
