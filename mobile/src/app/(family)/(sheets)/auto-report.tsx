import { coachesOf } from '@cleatbook/domain/reports/recipients';
import { useLocalSearchParams } from 'expo-router';
import type { ReactNode } from 'react';
import { useSession } from '../../../hooks/context';
import { useEditor } from '../../../hooks/editor';
import { open } from '../../../hooks/navigation';
import { useBook, useFamily, useIsParent } from '../../../hooks/records';
import { WeeklyForm } from '../../../screens/reports/WeeklyForm';
import { putSchedule } from '../../../state/weekly-report';
import { Gone } from '../../../ui/Gone';

/** After the weekend's games, and before a coach plans the week. */
const SUNDAY_EVENING = { weekday: 0, hour: 18 };

export default function AutoReportRoute(): ReactNode {
  const { athleteId } = useLocalSearchParams<{ athleteId: string }>();
  const session = useSession();
  const family = useFamily();
  const isParent = useIsParent();
  const coaches = coachesOf(useBook(), athleteId);
  const defaults = { athleteId, enabled: true, ...SUNDAY_EVENING, recipientIds: coaches.map(({ id }) => id) };
  const editor = useEditor('reportSchedule', { noun: 'Auto-Report', derivedId: athleteId, defaults });
  if (!editor || !family || !isParent) return <Gone />;

  const onSave: typeof editor.onSave = (values, changes) => {
    void editor.onSave(values, changes);
    void putSchedule(session, athleteId);
  };
  return (
    <WeeklyForm
      editor={{ ...editor, onSave, remove: undefined }}
      coaches={coaches}
      timeZone={family.timeZone}
      onAddCoach={() => open('/coach', { athleteId })}
    />
  );
}
