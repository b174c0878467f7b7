import { LAST_DAY } from '@cleatbook/domain/schedule/occurrences';
import { listTimeOff } from '@cleatbook/domain/time-off/time-off';
import type { ReactNode } from 'react';
import { blockDoubleTap } from '@/components/overlay/touch-blocker';
import { Button } from '@/components/page/button';
import { AddRow, Row } from '@/components/page/row';
import { useSession } from '@/features/app/context';
import { open } from '@/features/app/navigation';
import { useRecordSet, useUndoable } from '@/features/records/use-records';
import { useToday } from '@/services/use-clock';
import { endTimeOff } from './time-off-actions';
import { formatTimeOff } from './wording';

/** An athlete's current and coming time off, and the row that adds more. It belongs in a `RowGroup`. */
export function TimeOffRows({ athleteId }: { athleteId: string }): ReactNode {
  const session = useSession();
  const today = useToday();
  const runUndoable = useUndoable();
  const entries = listTimeOff(useRecordSet(), athleteId, today, LAST_DAY);
  const handleEnd = (): void => {
    blockDoubleTap();
    runUndoable('Time off ended', () => endTimeOff(session, athleteId, today));
  };
  return (
    <>
      {entries.map((entry) => (
        <Row
          key={entry.id}
          title="Time off"
          detail={formatTimeOff(entry, today)}
          controls={
            entry.startDate <= today && (
              <Button kind="accent" shape="pill" title="End" label="End time off" onPress={handleEnd} />
            )
          }
          onPress={() => open('/time-off', { id: entry.id })}
        />
      ))}
      <AddRow title="Add time off" onPress={() => open('/time-off', { athleteId })} />
    </>
  );
}
