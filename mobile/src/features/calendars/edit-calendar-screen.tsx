import { calendarFeed } from '@cleatbook/domain/calendars/records';
import { createTitleContext, type TitleContext } from '@cleatbook/domain/calendars/titles/title-reader';
import { type Day, shiftDay } from '@cleatbook/domain/days';
import type { RecordSet } from '@cleatbook/domain/records/record-set';
import { useLocalSearchParams } from 'expo-router';
import { type ReactNode, useState } from 'react';
import { FormSheet, useSheetForm } from '@/components/form';
import { confirm } from '@/components/overlay/dialog';
import { NotFoundScreen } from '@/components/page/not-found-screen';
import { useSession } from '@/features/app/context';
import { type Editor, useEditor } from '@/features/records/use-editor';
import { useIsParent, useUndoable } from '@/features/records/use-records';
import { useToday } from '@/services/use-clock';
import { deleteCalendar, saveCalendar } from './calendar-actions';
import { CalendarFields } from './calendar-fields';

/** Bounds the time to open the form. A season's games are enough to list the teams. */
const MAX_SAMPLE_SIZE = 80;
const SEASON_DAYS = 180;
const DELETE_QUESTION = {
  title: 'Delete this calendar?',
  message: 'Its events leave the schedule, unless another calendar has them. Notes, workouts and reviews stay.',
  action: 'Delete',
};

function inferTitleContext(recordSet: RecordSet, feedId: string, today: Day): TitleContext {
  const minDay = shiftDay(today, -SEASON_DAYS);
  const events = recordSet.listBy('feedEvent', 'feedId', feedId).filter(({ type }) => !type || type === 'game');
  const sample = events.filter(({ start }) => start >= minDay).slice(0, MAX_SAMPLE_SIZE);
  return createTitleContext(sample, { calendarName: recordSet.get('calendarFeed', feedId)?.name });
}

function CalendarForm({ editor }: { editor: Editor<'calendarFeed'> }): ReactNode {
  const session = useSession();
  const today = useToday();
  const runUndoable = useUndoable();
  const [titleContext] = useState(() => inferTitleContext(session.recordStore.recordSet, editor.id, today));
  const confirmDelete = async (): Promise<boolean> => {
    if (!(await confirm(DELETE_QUESTION))) return false;
    runUndoable('Calendar deleted', () => deleteCalendar(session, editor.id));
    return true;
  };
  const form = useSheetForm(calendarFeed.fields, {
    ...editor,
    onSave: (values, changes) => saveCalendar(session, editor.id, () => editor.onSave(values, changes)),
    remove: { title: 'Delete calendar', run: confirmDelete },
  });
  return (
    <FormSheet form={form} title="Edit calendar" action="Save calendar">
      <CalendarFields form={form} titleContext={titleContext} />
    </FormSheet>
  );
}

export function EditCalendarScreen(): ReactNode {
  const { id } = useLocalSearchParams<{ id: string }>();
  const editor = useEditor('calendarFeed', { noun: 'Calendar', id, defaults: {} });
  return useIsParent() && editor ? <CalendarForm editor={editor} /> : <NotFoundScreen />;
}
