import { ageWarning } from '@cleatbook/domain/athletes/age';
import { athlete } from '@cleatbook/domain/athletes/records';
import type { Day } from '@cleatbook/domain/days';
import type { ReactNode } from 'react';
import { useWatch } from 'react-hook-form';
import type { Editor } from '@/features/records/use-editor';
import { FieldGroup, FormSheet, NumberField, TextField, useSheetForm } from '@/components/form';

const POSITIONS = ['Goalkeeper', 'Defender', 'Midfielder', 'Forward'];

export function AthleteForm({ editor, today }: { editor: Editor<'athlete'>; today: Day }): ReactNode {
  const form = useSheetForm(athlete.fields, editor);
  const birthYearInput = useWatch({ control: form.control, name: 'birthYear' });
  const birthYear = athlete.fields.shape.birthYear.safeParse(birthYearInput).data;
  const warning = birthYear === undefined ? undefined : ageWarning(today, birthYear);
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
