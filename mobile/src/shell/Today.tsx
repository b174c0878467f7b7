import { dayOf } from '@cleatbook/domain/days';
import type { Occurrence } from '@cleatbook/domain/schedule/occurrences';
import { wallTimeOf } from '@cleatbook/domain/schedule/wall-time';
import { familyAgenda } from '@cleatbook/domain/today/agenda';
import { workoutFrom } from '@cleatbook/domain/today/logging';
import { counted } from '@cleatbook/domain/words';
import type { ReactNode } from 'react';
import { useNow } from '../hooks/clock';
import { useSession } from '../hooks/context';
import { open } from '../hooks/navigation';
import { useBook, useUndoable } from '../hooks/records';
import { openOccurrence } from '../hooks/schedule';
import { TodaySections } from '../screens/today/TodaySections';
import { feel } from '../ui/haptics';

export function Today(): ReactNode {
  const { records } = useSession();
  const undoable = useUndoable();
  const now = useNow();
  const log = (event: Occurrence): void => {
    const defaults = workoutFrom(event);
    feel('save');
    undoable(`Logged ${counted(defaults.durationMin, 'minute')}`, () =>
      records.save('workout', event.id, {}, { defaults, isPrefilled: true }),
    );
  };
  return (
    <TodaySections
      agenda={familyAgenda(useBook(), wallTimeOf(now))}
      today={dayOf(now)}
      onOpenEvent={openOccurrence}
      onOpenLog={({ id, recordType }) => open(recordType === 'workout' ? '/workout' : '/review', { id })}
      onLog={log}
      onReview={({ id }) => open('/review', { id })}
    />
  );
}
