import { family } from '@cleatbook/domain/family/records';
import { suggestZones, zoneCity } from '@cleatbook/domain/family/time-zones';
import type { ReactNode } from 'react';
import { useWatch } from 'react-hook-form';
import type { Editor } from '@/features/records/use-editor';
import { Choices } from '@/components/page/chip';
import { FormSheet } from '@/components/form/form-sheet';
import { useSheetForm } from '@/components/form/sheet-form';
import { TextField } from '@/components/form/text-field';

export function FamilyForm({ editor, phoneZone }: { editor: Editor<'family'>; phoneZone: string }): ReactNode {
  const form = useSheetForm(family.fields, editor);
  const typed = useWatch({ control: form.control, name: 'timeZone' });
  return (
    <FormSheet form={form} title="Your Family" action="Save Family">
      <TextField form={form} name="name" label="Family name" autoCapitalize="words" />
      <TextField
        form={form}
        name="timeZone"
        label="Time zone"
        hint="Weekly reports go out by this clock."
        autoCorrect={false}
        selectTextOnFocus
      >
        <Choices
          label="Suggested time zones"
          options={suggestZones(typed, phoneZone).map((value) => ({ value, title: zoneCity(value) }))}
          value={typed}
          onChange={(zone) => form.setValue('timeZone', zone, { shouldValidate: true })}
        />
      </TextField>
    </FormSheet>
  );
}
