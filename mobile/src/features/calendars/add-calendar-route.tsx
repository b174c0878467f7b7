import { type CalendarPreview, type CalendarSource, EMPTY_CALENDAR } from '@cleatbook/domain/calendars/calls';
import { useLocalSearchParams } from 'expo-router';
import { type ReactNode, useState } from 'react';
import { useToday } from '@/features/app/use-clock';
import { useServices, useSession } from '@/features/app/context';
import { goBack, stay } from '@/features/app/navigation';
import { useIsParent, useRecord } from '@/features/records/use-records';
import { useReminderAccess } from '@/features/reminders/use-reminders';
import { CalendarReview } from './calendar-review';
import { CalendarSourceForm } from './calendar-source-form';
import { outcomeLine } from './wording';
import { addCalendar, previewCalendar, sourceIn } from '@/store/calendars';
import { UserFacingError } from '@/services/user-facing-error';
import { NotFoundScreen } from '@/components/page/not-found-screen';
import { showToast } from '@/components/overlay/toast';

/** Neither step keeps a draft: the link is a secret, and the phone stores it nowhere. */
export function AddCalendarRoute(): ReactNode {
  const { athleteId } = useLocalSearchParams<{ athleteId: string }>();
  const session = useSession();
  const { sharing } = useServices();
  const today = useToday();
  const reminders = useReminderAccess();
  const athlete = useRecord('athlete', athleteId);
  const [found, setFound] = useState<{ source: CalendarSource; preview: CalendarPreview }>();
  if (!useIsParent() || !athlete) return <NotFoundScreen />;

  if (found) {
    return (
      <CalendarReview
        source={{
          initial: { athleteId, name: found.preview.name ?? athlete.club ?? 'Club calendar' },
          athleteName: athlete.name,
          onSave: async (fields) => showToast(outcomeLine(await addCalendar(session, fields, found.source))),
          onClose: goBack,
        }}
        preview={found.preview}
        today={today}
        reminders={reminders}
      />
    );
  }

  const look = async (source: CalendarSource): Promise<void> => {
    const preview = await previewCalendar(session, source);
    if (preview.events.length + preview.unreadable === 0) throw new UserFacingError(EMPTY_CALENDAR);
    setFound({ source, preview });
  };
  const pickFile = async (): Promise<void> => {
    const file = await sharing.pickFile();
    if (file) await look(await sourceIn(file));
  };
  return (
    <CalendarSourceForm
      source={{ initial: {}, athleteName: athlete.name, onSave: look, onDone: stay, onClose: goBack }}
      onPickFile={pickFile}
    />
  );
}
