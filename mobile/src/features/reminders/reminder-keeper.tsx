import { useEffect } from 'react';
import { useServices, useSession } from '@/features/app/context';
import { openOccurrence } from '@/features/schedule/use-schedule';
import { reminderWords } from '@/features/schedule/wording';
import { keepReminders } from '@/store/reminders';

export function ReminderKeeper(): null {
  const session = useSession();
  const { reminders, device } = useServices();
  useEffect(
    () => keepReminders(session, { reminders, device, describe: reminderWords, onOpen: openOccurrence }),
    [session, reminders, device],
  );
  return null;
}
