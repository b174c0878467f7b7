import { coachesOf } from '@cleatbook/domain/reports/recipients';
import { useLocalSearchParams } from 'expo-router';
import type { ReactNode } from 'react';
import { useSession } from '@/features/app/context';
import { useEditor } from '@/features/records/use-editor';
import { open } from '@/features/app/navigation';
import { useRecordSet, useFamily, useIsParent } from '@/features/records/use-records';
import { WeeklyForm } from './weekly-form';
import { putSchedule } from '@/store/weekly-report';
import { NotFoundScreen } from '@/components/page/not-found-screen';

/** After the weekend's games, and before a coach plans the week. */
const SUNDAY_EVENING = { weekday: 0, hour: 18 };

export function AutoReportRoute(): ReactNode {
  const { athleteId } = useLocalSearchParams<{ athleteId: string }>();
  const session = useSession();
  const family = useFamily();
  const isParent = useIsParent();
  const coaches = coachesOf(useRecordSet(), athleteId);
  const defaults = { athleteId, enabled: true, ...SUNDAY_EVENING, recipientIds: coaches.map(({ id }) => id) };
  const editor = useEditor('reportSchedule', { noun: 'Auto-Report', derivedId: athleteId, defaults });
  if (!editor || !family || !isParent) return <NotFoundScreen />;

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
