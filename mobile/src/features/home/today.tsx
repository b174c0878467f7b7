import { toDay } from '@cleatbook/domain/days';
import type { Occurrence } from '@cleatbook/domain/schedule/occurrences';
import { wallTimeOf } from '@cleatbook/domain/schedule/wall-time';
import { familyAgenda } from '@cleatbook/domain/today/agenda';
import { workoutFrom } from '@cleatbook/domain/today/logging';
import { pluralize } from '@cleatbook/domain/words';
import type { ReactNode } from 'react';
import { useNow } from '@/features/app/use-clock';
import { useSession } from '@/features/app/context';
import { open } from '@/features/app/navigation';
import { useRecordSet, useUndoable } from '@/features/records/use-records';
import { openOccurrence } from '@/features/schedule/use-schedule';
import { TodaySections } from './today-sections';
import { feel } from '@/components/haptics';

export function Today(): ReactNode {
  const { records } = useSession();
  const undoable = useUndoable();
  const now = useNow();
  const log = (event: Occurrence): void => {
    const defaults = workoutFrom(event);
    feel('save');
    undoable(`Logged ${pluralize(defaults.durationMin, 'minute')}`, () =>
      records.save('workout', event.id, {}, { defaults, isPrefilled: true }),
    );
  };
  return (
    <TodaySections
      agenda={familyAgenda(useRecordSet(), wallTimeOf(now))}
      today={toDay(now)}
      onOpenEvent={openOccurrence}
      onOpenLog={({ id, recordType }) => open(recordType === 'workout' ? '/workout' : '/review', { id })}
      onLog={log}
      onReview={({ id }) => open('/review', { id })}
    />
  );
}
