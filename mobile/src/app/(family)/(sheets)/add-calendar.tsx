import { type CalendarPreview, type CalendarSource, EMPTY_CALENDAR } from '@cleatbook/domain/calendars/calls';
import { useLocalSearchParams } from 'expo-router';
import { type ReactNode, useState } from 'react';
import { useToday } from '../../../hooks/clock';
import { useServices, useSession } from '../../../hooks/context';
import { goBack, stay } from '../../../hooks/navigation';
import { useIsParent, useRecord } from '../../../hooks/records';
import { useReminderAccess } from '../../../hooks/reminders';
import { CalendarReview } from '../../../screens/calendars/CalendarReview';
import { CalendarSourceForm } from '../../../screens/calendars/CalendarSourceForm';
import { outcomeLine } from '../../../screens/calendars/wording';
import { addCalendar, previewCalendar, sourceIn } from '../../../state/calendars';
import { Problem } from '../../../state/problem';
import { Gone } from '../../../ui/Gone';
import { showToast } from '../../../ui/Toast';

/** Neither step keeps a draft: the link is a secret, and the phone stores it nowhere. */
export default function AddCalendarRoute(): ReactNode {
  const { athleteId } = useLocalSearchParams<{ athleteId: string }>();
  const session = useSession();
  const { sharing } = useServices();
  const today = useToday();
  const reminders = useReminderAccess();
  const athlete = useRecord('athlete', athleteId);
  const [found, setFound] = useState<{ source: CalendarSource; preview: CalendarPreview }>();
  if (!useIsParent() || !athlete) return <Gone />;

  if (found) {
    return (
      <CalendarReview
        source={{
          initial: { athleteId, name: found.preview.name ?? athlete.club ?? 'Club Calendar' },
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
    if (preview.events.length + preview.unreadable === 0) throw new Problem(EMPTY_CALENDAR);
    setFound({ source, preview });
  };
  const pickFile = async (): Promise<void> => {
    const file = await sharing.pickFile();
    if (file) await look(await sourceIn(file));
  };
  return (
    <CalendarSourceForm source={{ initial: {}, onSave: look, onDone: stay, onClose: goBack }} onPickFile={pickFile} />
  );
}
