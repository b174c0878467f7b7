import { listTests } from '@cleatbook/domain/fitness-tests/catalogue';
import { createGoalFormSchema, type GoalInput, type GoalOutput } from '@cleatbook/domain/goals/planning';
import type { GoalProgress } from '@cleatbook/domain/goals/progress';
import { capitalized } from '@cleatbook/domain/words';
import { type ReactNode, useState } from 'react';
import { useWatch } from 'react-hook-form';
import {
  DateField,
  FieldGroup,
  FormSheet,
  type FormSource,
  SegmentField,
  TextField,
  useSheetForm,
} from '@/components/form';
import { Row } from '@/components/page/row';
import { useRecordSet } from '@/features/records/use-records';
import { GoalTicket } from './goal-ticket';
import { SkillLevelFields, SkillLinkField } from './skill-target-fields';
import { StepsField } from './steps-field';
import { TestLinkField, TestValueFields } from './test-target-fields';

interface Props {
  source: FormSource<GoalInput, GoalOutput>;
  athleteId: string;
  /** How a stored goal stands unless it is abandoned. A new goal has none. */
  progress: GoalProgress | undefined;
}

export function GoalForm({ source, athleteId, progress }: Props): ReactNode {
  const form = useSheetForm(createGoalFormSchema(listTests(useRecordSet())), source);
  const [startDate, targetDate] = useWatch({ control: form.control, name: ['startDate', 'targetDate'] });
  const [isTicketOpen, setIsTicketOpen] = useState(false);
  return (
    <FormSheet form={form} title={progress ? 'Edit goal' : 'New goal'} action="Save goal">
      {progress && (
        <SegmentField
          form={form}
          name="status"
          label="Status"
          isLabelHidden
          options={[
            { value: 'active', title: capitalized(progress.status) },
            { value: 'abandoned', title: 'Abandoned' },
          ]}
        />
      )}
      {progress?.status === 'achieved' && <Row title="Show ticket" onPress={() => setIsTicketOpen(true)} />}
      {progress && isTicketOpen && <GoalTicket progress={progress} onClose={() => setIsTicketOpen(false)} />}
      <FieldGroup>
        <SkillLinkField form={form} athleteId={athleteId} />
        <TestLinkField form={form} athleteId={athleteId} />
        <TextField form={form} name="title" label="Title" placeholder="What to get better at" />
      </FieldGroup>
      <SkillLevelFields form={form} athleteId={athleteId} />
      <TestValueFields form={form} />
      <FieldGroup title="Dates">
        <DateField form={form} name="startDate" label="Start date" />
        <DateField
          form={form}
          name="targetDate"
          label="Target date"
          hint={targetDate < startDate ? 'That is before the start date, but you can still save.' : undefined}
        />
      </FieldGroup>
      <StepsField form={form} />
    </FormSheet>
  );
}
