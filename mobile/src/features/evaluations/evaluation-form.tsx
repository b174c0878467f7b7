import type { Day } from '@cleatbook/domain/days';
import { createEvaluationSchema, type EvaluationValues } from '@cleatbook/domain/evaluations/form';
import type { ActiveRecord } from '@cleatbook/domain/records/registry';
import type { ReactNode } from 'react';
import { DateField, FieldGroup, FormSheet, type FormSource, TextField, useSheetForm } from '@/components/form';
import { MarkFields } from './mark-fields';

interface Props {
  source: FormSource<EvaluationValues>;
  skills: readonly ActiveRecord<'skill'>[];
  coachNames: readonly string[];
  today: Day;
}

export function EvaluationForm({ source, skills, coachNames, today }: Props): ReactNode {
  // A phone in a later time zone can have stored a date that is still ahead here.
  const { date: initialDate = today } = source.initial;
  const form = useSheetForm(createEvaluationSchema(skills, initialDate > today ? initialDate : today), source);
  return (
    <FormSheet form={form} title="Coach evaluation" action="Save evaluation">
      <FieldGroup>
        <TextField
          form={form}
          name="coachName"
          label="Coach"
          placeholder="Name"
          autoCapitalize="words"
          suggestions={coachNames}
        />
        <DateField form={form} name="date" label="Date" />
      </FieldGroup>
      <MarkFields form={form} skills={skills} />
    </FormSheet>
  );
}
