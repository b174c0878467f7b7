import { compareText } from '@cleatbook/domain/lists';
import { hiddenOccurrences } from '@cleatbook/domain/schedule/occurrences';
import { useLocalSearchParams } from 'expo-router';
import type { ReactNode } from 'react';
import { useToday } from '../../hooks/clock';
import { useSession } from '../../hooks/context';
import { goBack, open } from '../../hooks/navigation';
import { useBook, useIsParent } from '../../hooks/records';
import { CalendarsScreen } from '../../screens/calendars/CalendarsScreen';
import { outcomeLine } from '../../screens/calendars/wording';
import { refreshCalendar } from '../../state/calendars';
import { Gone } from '../../ui/Gone';
import { showFailure, showToast } from '../../ui/Toast';

export default function CalendarsRoute(): ReactNode {
  const { athleteId } = useLocalSearchParams<{ athleteId: string }>();
  const session = useSession();
  const book = useBook();
  const today = useToday();
  const isParent = useIsParent();
  const athlete = book.get('athlete', athleteId);
  if (!athlete) return <Gone />;
  const actions = {
    onAdd: () => open('/add-calendar', { athleteId }),
    onEdit: (id: string) => open('/calendar', { id }),
    onRefresh: (id: string) => refreshCalendar(session, id).then(outcomeLine).then(showToast, showFailure),
  };
  return (
    <CalendarsScreen
      athleteName={athlete.name}
      feeds={[...book.list('calendarFeed', athleteId)].sort((a, b) => compareText(a.id, b.id))}
      hidden={hiddenOccurrences(book, athleteId)}
      today={today}
      actions={isParent ? actions : undefined}
      onShow={(id) => session.records.save('feedEventNote', id, { hidden: false })}
      onBack={goBack}
    />
  );
}
