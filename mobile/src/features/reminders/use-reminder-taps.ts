import { useEffect } from 'react';
import { openOccurrence } from '@/features/schedule/use-schedule';
import { useServices } from '@/services/context';
import { parseReminderId } from '@/store/reminders';

/** Opens the event of a tapped reminder. It needs the router, so unlike the reminder worker it lives in React. */
export function useReminderTaps(isSignedIn: boolean): void {
  const { reminders } = useServices();
  useEffect(() => {
    if (!isSignedIn) return undefined;
    return reminders.onTap((reminderId) => {
      const occurrence = parseReminderId(reminderId);
      if (occurrence) openOccurrence(occurrence);
    });
  }, [reminders, isSignedIn]);
}
