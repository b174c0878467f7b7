import { getFeedTeamId } from '@cleatbook/domain/calendars/club-occurrences';
import { calendarFeed } from '@cleatbook/domain/calendars/records';
import { listEarlierFeeds } from '@cleatbook/domain/calendars/schedules';
import { createTitleContext, type TitleContext } from '@cleatbook/domain/calendars/titles/title-reader';
import { type Day, shiftDay } from '@cleatbook/domain/days';
import type { RecordSet } from '@cleatbook/domain/records/record-set';
import { useLocalSearchParams } from 'expo-router';
import { type ReactNode, useState } from 'react';
import { FormSheet, SelectField, useSheetForm } from '@/components/form';
import { confirm } from '@/components/overlay/dialog';
import { NotFoundScreen } from '@/components/page/not-found-screen';
import { useSession } from '@/features/app/context';
import { type Editor, useEditor } from '@/features/records/use-editor';
import { useIsParent, useUndoable } from '@/features/records/use-records';
import { useToday } from '@/services/use-clock';
import { getAnswerFields, labelCalendarNotes, saveCalendar } from './calendar-actions';
import { CalendarFields } from './calendar-fields';
import { formatLastUpdate } from './wording';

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
  const { recordSet } = session.recordStore;
  const feed = recordSet.get('calendarFeed', editor.id);
  const [titleContext] = useState(() => inferTitleContext(recordSet, editor.id, today));
  const [initial] = useState(() => ({ ...editor.initial, teamId: feed && getFeedTeamId(recordSet, feed) }));
  const originalOptions = (feed ? listEarlierFeeds(recordSet, feed) : []).map((original) => ({
    value: original.id,
    title: original.name,
    detail: formatLastUpdate(original, today),
  }));
  const confirmDelete = async (): Promise<boolean> => {
    if (!(await confirm(DELETE_QUESTION))) return false;
    await labelCalendarNotes(session, editor.id);
    runUndoable('Calendar deleted', () => session.records.remove('calendarFeed', editor.id));
    return true;
  };
  const form = useSheetForm(calendarFeed.fields, {
    ...editor,
    initial,
    onSave(values, input) {
      const answerFields = 'copyOfId' in input && getAnswerFields(recordSet, input.copyOfId ?? null, values);
      const changes = { ...answerFields, ...input };
      return saveCalendar(session, editor.id, changes, () => editor.onSave({ ...values, ...changes }, changes));
    },
    remove: { title: 'Delete calendar', run: confirmDelete },
  });
  return (
    <FormSheet form={form} title="Edit calendar" action="Save calendar">
      <CalendarFields form={form} titleContext={titleContext}>
        {originalOptions.length > 0 && (
          <SelectField
            form={form}
            name="copyOfId"
            label="Same schedule as"
            options={originalOptions}
            emptyText="No other"
          />
        )}
      </CalendarFields>
    </FormSheet>
  );
}

export function EditCalendarScreen(): ReactNode {
  const { id } = useLocalSearchParams<{ id: string }>();
  const editor = useEditor('calendarFeed', { noun: 'Calendar', id, defaults: {} });
  return useIsParent() && editor ? <CalendarForm editor={editor} /> : <NotFoundScreen />;
}
