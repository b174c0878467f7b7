import { useLocalSearchParams } from 'expo-router';
import type { ReactNode } from 'react';
import { useEditor } from '../../../hooks/editor';
import { useIsParent } from '../../../hooks/records';
import { useReminderAccess } from '../../../hooks/reminders';
import { CalendarForm } from '../../../screens/calendars/CalendarForm';
import { Gone } from '../../../ui/Gone';

export default function CalendarRoute(): ReactNode {
  const { id } = useLocalSearchParams<{ id: string }>();
  const editor = useEditor('calendarFeed', { noun: 'Calendar', id, defaults: {} });
  const reminders = useReminderAccess();
  return useIsParent() && editor ? <CalendarForm editor={editor} reminders={reminders} /> : <Gone />;
}
