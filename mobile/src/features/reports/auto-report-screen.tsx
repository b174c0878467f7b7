import { getZoneCity } from '@cleatbook/domain/family/time-zones';
import { isReachable, listCoaches, listTickedCoaches } from '@cleatbook/domain/reports/recipients';
import { reportSchedule } from '@cleatbook/domain/reports/records';
import { listSharedGoalTitles } from '@cleatbook/domain/reports/weekly';
import { useLocalSearchParams } from 'expo-router';
import { type ReactNode, useState } from 'react';
import {
  Field,
  FieldGroup,
  FormSheet,
  SelectField,
  TextField,
  ToggleField,
  useField,
  useSheetForm,
} from '@/components/form';
import { showFailure } from '@/components/overlay/toast';
import { NotFoundScreen } from '@/components/page/not-found-screen';
import { WeekdayChips } from '@/components/page/weekday-chips';
import { useSession } from '@/features/app/context';
import { type Editor, useEditor } from '@/features/records/use-editor';
import { useFamily, useRecord, useRecordSet } from '@/features/records/use-records';
import { putSchedule, saveGoalSharing, saveTicks } from './auto-report-actions';
import { GoalTitlesField, RecipientsField } from './auto-report-fields';
import { EMAIL_INPUT, NAME_INPUT } from './contact-inputs';
import { sendConfirmationLink } from './reply-notice';
import { formatHour } from './wording';

/** After the weekend's games, and before a coach plans the week. */
const SUNDAY_EVENING = { weekday: 0, hour: 18 };
const HOURS = Array.from({ length: 24 }, (_, hour) => hour);

interface Props {
  editor: Editor<'reportSchedule'>;
  athleteId: string;
  timeZone: string;
  parentName: string;
}

function AutoReportForm({ editor, athleteId, timeZone, parentName }: Props): ReactNode {
  const reachableCoaches = listCoaches(useRecordSet(), athleteId).filter(isReachable);
  const schema = reportSchedule.fields.refine(
    ({ enabled, recipientIds }) => !enabled || reachableCoaches.some(({ id }) => recipientIds.includes(id)),
    { path: ['recipientIds'], error: 'Pick at least one coach who can get an email or a text.' },
  );
  const form = useSheetForm(schema, editor);
  const { value: weekday = SUNDAY_EVENING.weekday, setValue: setWeekday } = useField({ form, name: 'weekday' });
  return (
    <FormSheet form={form} title="Auto-report" action="Save settings">
      <FieldGroup footer={`In your family’s time zone, ${getZoneCity(timeZone)}.`}>
        <ToggleField form={form} name="enabled" label="Send every week" />
        <Field label="Day">
          <WeekdayChips label="Day" role="radio" selected={[weekday]} onPress={setWeekday} />
        </Field>
        <SelectField
          form={form}
          name="hour"
          label="Hour"
          options={HOURS.map((value) => ({ value, title: formatHour(value) }))}
        />
      </FieldGroup>
      <RecipientsField form={form} athleteId={athleteId} />
      <FieldGroup title="From you">
        <TextField form={form} name="signature" label="Your name" {...NAME_INPUT} placeholder={parentName} />
        <TextField form={form} name="replyTo" label="Email for replies" {...EMAIL_INPUT} />
        <TextField form={form} name="question" label="Question" placeholder="Goes with the next report only" />
      </FieldGroup>
      <FieldGroup title="Also share">
        <ToggleField form={form} name="sharesTimeOff" label="Dates of time off" />
        <ToggleField form={form} name="sharesOtherTeams" label="Hours with other teams" />
      </FieldGroup>
      <GoalTitlesField form={form} athleteId={athleteId} />
    </FormSheet>
  );
}

export function AutoReportScreen(): ReactNode {
  const { athleteId } = useLocalSearchParams<{ athleteId: string }>();
  const session = useSession();
  const family = useFamily();
  const member = useRecord('member', session.memberId);
  const recipientIds = listCoaches(session.recordStore.recordSet, athleteId)
    .filter(isReachable)
    .map(({ id }) => id);
  const [tickedIds] = useState(() => listTickedCoaches(session.recordStore.recordSet, athleteId).map(({ id }) => id));
  const [sharedGoalTitles] = useState(() => listSharedGoalTitles(session.recordStore.recordSet, athleteId));
  const defaults = { athleteId, enabled: true, ...SUNDAY_EVENING, recipientIds, signature: member?.displayName };
  const editor = useEditor('reportSchedule', { noun: 'Auto-report', derivedId: athleteId, defaults });
  if (!editor || !family || member?.role !== 'parent') return <NotFoundScreen />;

  const initial = editor.isNew ? editor.initial : { ...editor.initial, recipientIds: tickedIds, sharedGoalTitles };
  const onSave: typeof editor.onSave = (values, changes) => {
    session.records.transact(() => {
      void editor.onSave(values, changes);
      saveTicks(session, tickedIds, values.recipientIds);
      saveGoalSharing(session, athleteId, sharedGoalTitles, values.sharedGoalTitles ?? []);
    });
    void putSchedule(session, athleteId);
    if (changes.replyTo) sendConfirmationLink(session, athleteId).catch(showFailure);
  };
  return (
    <AutoReportForm
      editor={{ ...editor, initial, onSave, remove: undefined }}
      athleteId={athleteId}
      timeZone={family.timeZone}
      parentName={member.displayName}
    />
  );
}
