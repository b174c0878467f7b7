import type { Occurrence } from '@cleatbook/domain/schedule/occurrences';
import type { ReactNode } from 'react';
import { OtherVersionMark } from '@/components/page/other-version-mark';
import { SwipeToDelete } from '@/components/page/swipe-to-delete';
import { EventRow } from './event-row';

interface Props {
  occurrence: Occurrence;
  date: string;
  hasOtherVersion: boolean;
  onOpen(id: string): void;
  onDelete(id: string): void;
}

export function ScheduleRow({ occurrence, date, hasOtherVersion, onOpen, onDelete }: Props): ReactNode {
  const { id, title } = occurrence;
  return (
    <SwipeToDelete id={id} label={`Delete ${title}`} onDelete={() => onDelete(id)}>
      <EventRow occurrence={occurrence} date={date} onPress={() => onOpen(id)}>
        {hasOtherVersion && <OtherVersionMark isShown />}
      </EventRow>
    </SwipeToDelete>
  );
}
