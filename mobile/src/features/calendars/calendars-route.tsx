import { compareText } from '@cleatbook/domain/lists';
import { listHiddenOccurrences } from '@cleatbook/domain/calendars/club-occurrences';
import { useLocalSearchParams } from 'expo-router';
import type { ReactNode } from 'react';
import { useToday } from '@/features/app/use-clock';
import { useSession } from '@/features/app/context';
import { goBack, open } from '@/features/app/navigation';
import { useRecordSet, useIsParent } from '@/features/records/use-records';
import { CalendarsScreen } from './calendars-screen';
import { outcomeLine } from './wording';
import { refreshCalendar } from '@/store/calendars';
import { NotFoundScreen } from '@/components/page/not-found-screen';
import { showFailure, showToast } from '@/components/overlay/toast';

export function CalendarsRoute(): ReactNode {
  const { athleteId } = useLocalSearchParams<{ athleteId: string }>();
  const session = useSession();
  const recordSet = useRecordSet();
  const today = useToday();
  const isParent = useIsParent();
  const athlete = recordSet.get('athlete', athleteId);
  if (!athlete) return <NotFoundScreen />;
  const actions = {
    onAdd: () => open('/add-calendar', { athleteId }),
    onEdit: (id: string) => open('/calendar', { id }),
    onRefresh: (id: string) => refreshCalendar(session, id).then(outcomeLine).then(showToast, showFailure),
  };
  return (
    <CalendarsScreen
      athleteName={athlete.name}
      feeds={[...recordSet.list('calendarFeed', athleteId)].sort((a, b) => compareText(a.id, b.id))}
      hidden={listHiddenOccurrences(recordSet, athleteId)}
      today={today}
      actions={isParent ? actions : undefined}
      onShow={(id) => session.records.save('feedEventNote', id, { hidden: false })}
      onBack={goBack}
    />
  );
}
