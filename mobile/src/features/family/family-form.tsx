import { family } from '@cleatbook/domain/family/records';
import { isTimeZone, listTimeZones, tidyZone, zoneCity } from '@cleatbook/domain/family/time-zones';
import type { ReactNode } from 'react';
import { useWatch } from 'react-hook-form';
import type { Editor } from '@/features/records/use-editor';
import { FieldGroup, FormSheet, SelectField, type SelectOption, TextField, useSheetForm } from '@/components/form';

function createZoneOption(timeZone: string): SelectOption<string> {
  return { value: timeZone, title: zoneCity(timeZone), detail: timeZone.replaceAll('_', ' ') };
}

function parseZoneOption(query: string): SelectOption<string> | undefined {
  const timeZone = tidyZone(query);
  return isTimeZone(timeZone) ? createZoneOption(timeZone) : undefined;
}

export function FamilyForm({ editor, phoneZone }: { editor: Editor<'family'>; phoneZone: string }): ReactNode {
  const form = useSheetForm(family.fields, editor);
  const timeZone = useWatch({ control: form.control, name: 'timeZone' });
  return (
    <FormSheet form={form} title="Your family" action="Save family">
      <FieldGroup footer="Weekly reports go out by this clock.">
        <TextField form={form} name="name" label="Family name" autoCapitalize="words" />
        <SelectField
          form={form}
          name="timeZone"
          label="Time zone"
          options={listTimeZones(timeZone, phoneZone).map(createZoneOption)}
          createOption={parseZoneOption}
          noMatchText="Try a large city nearby, or a full name like Europe/Vienna."
        />
      </FieldGroup>
    </FormSheet>
  );
}
