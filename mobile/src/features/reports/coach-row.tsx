import type { ActiveRecord } from '@cleatbook/domain/records/registry';
import Mail from 'lucide-react-native/icons/mail';
import MessageSquare from 'lucide-react-native/icons/message-square';
import type { ReactNode } from 'react';
import { RoundButton } from '@/components/page/round-button';
import { SwipeToDelete } from '@/components/page/swipe-to-delete';
import { Text } from '@/components/text';
import { Row } from '@/components/page/row';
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

export function CoachRow({ coach, isParent, onMail, onText, onEditCoach, onDeleteCoach }: Props): ReactNode {
  const { id, name, email, phone } = coach;
  const stopped = stoppedLine(coach);
  const buttons = (
    <>
      {!!email && <RoundButton icon={Mail} label={`Email ${name}`} onPress={() => onMail(email)} />}
      {!!phone && <RoundButton icon={MessageSquare} label={`Text ${name}`} onPress={() => onText(phone)} />}
    </>
  );
  const row = (
    <Row
      title={name}
      detail={addressLine(coach)}
      controls={buttons}
      onPress={isParent ? () => onEditCoach(id) : undefined}
    >
      {stopped !== undefined && (
        <Text variant="detail" tone="red">
          {stopped}
        </Text>
      )}
    </Row>
  );
  if (!isParent) return row;
  return (
    <SwipeToDelete id={id} label={`Delete ${name}`} onDelete={() => onDeleteCoach(id)}>
      {row}
    </SwipeToDelete>
  );
}
