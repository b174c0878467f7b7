import { formatAgeGroup, getAgeWarning } from '@cleatbook/domain/athletes/age';
import { athlete } from '@cleatbook/domain/athletes/records';
import type { Day } from '@cleatbook/domain/days';
import type { ReactNode } from 'react';
import { useWatch } from 'react-hook-form';
import type { Editor } from '@/features/records/use-editor';
import { FieldGroup, FormSheet, NumberField, SelectField, TextField, useSheetForm } from '@/components/form';
import { formatMonth } from '@/components/format';

const POSITIONS = ['Goalkeeper', 'Defender', 'Midfielder', 'Forward'];

function getMonthOptions(): { value: number; title: string }[] {
  const months = Array.from({ length: 12 }, (_, index) => index + 1);
  return months.map((month) => ({ value: month, title: formatMonth(`2000-${String(month).padStart(2, '0')}-15`) }));
}

export function AthleteForm({ editor, today }: { editor: Editor<'athlete'>; today: Day }): ReactNode {
  const form = useSheetForm(athlete.fields, editor);
  const [birthYearInput, birthMonth] = useWatch({ control: form.control, name: ['birthYear', 'birthMonth'] });
  const birthYear = athlete.fields.shape.birthYear.safeParse(birthYearInput).data;
  const birthDate = birthYear === undefined ? undefined : { birthYear, birthMonth };
  const warning = birthDate && getAgeWarning(birthDate, today);
  const ageGroup = birthDate && formatAgeGroup(birthDate, today);
  return (
    <FormSheet
      form={form}
      title={editor.isNew ? 'New athlete' : 'Edit athlete'}
      subtitle={editor.initial.name}
      action="Save athlete"
    >
      <FieldGroup>
        <TextField
          form={form}
          name="name"
          label="Name"
          placeholder="First name or nickname"
          autoCapitalize="words"
          autoCorrect={false}
        />
        <NumberField form={form} name="birthYear" label="Birth year" placeholder="YYYY" hint={warning} />
        <SelectField
          form={form}
          name="birthMonth"
          label="Birth month"
          emptyText="Optional"
          options={getMonthOptions()}
          hint={ageGroup && `Age group ${ageGroup}`}
        />
      </FieldGroup>
      <FieldGroup>
        <TextField
          form={form}
          name="position"
          label="Position"
          placeholder="Optional"
          autoCapitalize="words"
          suggestions={POSITIONS}
        />
        <TextField form={form} name="club" label="Club" placeholder="Optional" autoCapitalize="words" />
        <NumberField form={form} name="jerseyNumber" label="Jersey number" />
      </FieldGroup>
    </FormSheet>
  );
}
