import { timeOff } from '@cleatbook/domain/time-off/records';
import { useLocalSearchParams } from 'expo-router';
import type { ReactNode } from 'react';
import { DateField, FieldGroup, FormSheet, LongTextField, SegmentField, useSheetForm } from '@/components/form';
import { NotFoundScreen } from '@/components/page/not-found-screen';
import { type Editor, useEditor } from '@/features/records/use-editor';
import { useToday } from '@/services/use-clock';
import { REASON_OPTIONS } from './wording';

function TimeOffForm({ editor }: { editor: Editor<'timeOff'> }): ReactNode {
  const form = useSheetForm(timeOff.fields, editor);
  return (
    <FormSheet form={form} title="Time off" action="Save time off">
      <SegmentField form={form} name="reason" label="Reason" options={REASON_OPTIONS} />
      <FieldGroup footer="Reminders and training pause for every team.">
        <DateField form={form} name="startDate" label="First day" />
        <DateField form={form} name="endDate" label="Last day" emptyText="Not known" />
      </FieldGroup>
      <FieldGroup footer="Only your family sees the reason and the notes.">
        <LongTextField form={form} name="notes" label="Notes" placeholder="Optional" />
      </FieldGroup>
    </FormSheet>
  );
}

export function TimeOffScreen(): ReactNode {
  const { id, athleteId } = useLocalSearchParams<{ id?: string; athleteId?: string }>();
  const today = useToday();
  const editor = useEditor('timeOff', { noun: 'Time off', id, defaults: { athleteId, startDate: today } });
  return editor ? <TimeOffForm editor={editor} /> : <NotFoundScreen />;
}
