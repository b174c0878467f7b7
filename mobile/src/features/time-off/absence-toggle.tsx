import type { Occurrence } from '@cleatbook/domain/schedule/occurrences';
import { wallTimeOf } from '@cleatbook/domain/schedule/wall-time';
import { getAbsenceLabel, isAbsent } from '@cleatbook/domain/time-off/attendance';
import { listTimeOff } from '@cleatbook/domain/time-off/time-off';
import { findEventLog } from '@cleatbook/domain/today/logging';
import type { ReactNode } from 'react';
import { Row } from '@/components/page/row';
import { Toggle } from '@/components/page/toggle';
import { useSession } from '@/features/app/context';
import { open } from '@/features/app/navigation';
import { useRecordSet } from '@/features/records/use-records';
import { useClock, useToday } from '@/services/use-clock';
import { setAbsent } from './time-off-actions';
import { formatTimeOff } from './wording';

/** The "Didn't go" switch of one event, which saves at once. During time off it shows that entry instead. */
export function AbsenceToggle({ event }: { event: Occurrence }): ReactNode {
  const session = useSession();
  const recordSet = useRecordSet();
  const today = useToday();
  const title = useClock((time) => getAbsenceLabel(event, wallTimeOf(time)));
  if (event.cancelled || event.type === 'rest' || findEventLog(recordSet, event)) return null;
  const [entry] = listTimeOff(recordSet, event.athleteId, event.day, event.day);
  if (entry) {
    const detail = formatTimeOff(entry, today);
    return <Row title="Time off" detail={detail} onPress={() => open('/time-off', { id: entry.id })} />;
  }
  return (
    <Toggle title={title} isOn={isAbsent(recordSet, event)} onChange={(isOn) => setAbsent(session, event, isOn)} />
  );
}
