import { useEffect } from 'react';
import { useServices, useSession } from '../hooks/context';
import { openOccurrence } from '../hooks/schedule';
import { reminderWords } from '../screens/schedule/wording';
import { keepReminders } from '../state/reminders';

export function ReminderKeeper(): null {
  const session = useSession();
  const { reminders, device } = useServices();
  useEffect(
    () => keepReminders(session, { reminders, device, describe: reminderWords, onOpen: openOccurrence }),
    [session, reminders, device],
  );
  return null;
}
