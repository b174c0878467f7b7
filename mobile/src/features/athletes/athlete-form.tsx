import { ageWarning } from '@cleatbook/domain/athletes/age';
import { athlete } from '@cleatbook/domain/athletes/records';
import type { Day } from '@cleatbook/domain/days';
import type { ReactNode } from 'react';
import { useWatch } from 'react-hook-form';
import type { Editor } from '@/features/records/use-editor';
import { Choices } from '@/components/page/chip';
import { FormSheet } from '@/components/form/form-sheet';
import { NumberField } from '@/components/form/number-field';
import { useSheetForm } from '@/components/form/sheet-form';
import { TextField } from '@/components/form/text-field';
import { Notice } from '@/components/page/notice';

const POSITIONS = ['Goalkeeper', 'Defender', 'Midfielder', 'Forward'].map((title) => ({ value: title, title }));

export function AthleteForm({ editor, today }: { editor: Editor<'athlete'>; today: Day }): ReactNode {
  const form = useSheetForm(athlete.fields, editor);
  const [typedYear, position] = useWatch({ control: form.control, name: ['birthYear', 'position'] });
  const birthYear = athlete.fields.shape.birthYear.safeParse(typedYear).data;
  const warning = birthYear === undefined ? undefined : ageWarning(today, birthYear);
  return (
    <FormSheet form={form} title={editor.isNew ? 'New Athlete' : 'Edit Athlete'} action="Save Athlete">
      <TextField form={form} name="name" label="Name" autoCapitalize="words" autoCorrect={false} />
      <NumberField form={form} name="birthYear" label="Birth year" placeholder="Four digits" />
      {warning !== undefined && <Notice text={warning} />}
      <TextField form={form} name="position" label="Position" placeholder="Optional" autoCapitalize="words">
        <Choices
          label="Common positions"
          options={POSITIONS}
          value={position ?? undefined}
          onChange={(value) => form.setValue('position', value)}
        />
      </TextField>
      <TextField form={form} name="club" label="Club" placeholder="Optional" autoCapitalize="words" />
      <NumberField form={form} name="jerseyNumber" label="Jersey number" placeholder="Optional" />
    </FormSheet>
  );
}
