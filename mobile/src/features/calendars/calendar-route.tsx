import { useLocalSearchParams } from 'expo-router';
import type { ReactNode } from 'react';
import { useEditor } from '@/features/records/use-editor';
import { useIsParent } from '@/features/records/use-records';
import { useReminderAccess } from '@/features/reminders/use-reminders';
import { CalendarForm } from './calendar-form';
import { NotFoundScreen } from '@/components/page/not-found-screen';

export function CalendarRoute(): ReactNode {
  const { id } = useLocalSearchParams<{ id: string }>();
  const editor = useEditor('calendarFeed', { noun: 'Calendar', id, defaults: {} });
  const reminders = useReminderAccess();
  return useIsParent() && editor ? <CalendarForm editor={editor} reminders={reminders} /> : <NotFoundScreen />;
}
