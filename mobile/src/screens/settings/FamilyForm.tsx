import { family } from '@cleatbook/domain/family/records';
import { suggestZones, zoneCity } from '@cleatbook/domain/family/time-zones';
import type { ReactNode } from 'react';
import { useWatch } from 'react-hook-form';
import type { Editor } from '../../hooks/editor';
import { Choices } from '../../ui/Chip';
import { FormSheet } from '../../ui/form/FormSheet';
import { useSheetForm } from '../../ui/form/sheet-form';
import { TextField } from '../../ui/form/TextField';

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
