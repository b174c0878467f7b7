import { type NewFamily, newFamily } from '@cleatbook/domain/family/entry';
import type { ReactNode } from 'react';
import { ChoiceField } from '../../ui/form/ChoiceField';
import { FormSheet } from '../../ui/form/FormSheet';
import { type FormSource, useSheetForm } from '../../ui/form/sheet-form';
import { TextField } from '../../ui/form/TextField';

const UNITS = [
  { value: 'km', title: 'Kilometers' },
  { value: 'mi', title: 'Miles' },
];

export function CreateFamilyForm({ source }: { source: FormSource<NewFamily> }): ReactNode {
  const form = useSheetForm(newFamily, source);
  return (
    <FormSheet
      form={form}
      title="New Family"
      subtitle="A parent sets this up, then invites the others."
      action="Create Family"
    >
      <TextField form={form} name="name" label="Family name" autoCapitalize="words" autoComplete="family-name" />
      <TextField
        form={form}
        name="displayName"
        label="Your name"
        hint="Your family sees it beside what you rate."
        autoCapitalize="words"
        autoComplete="given-name"
      />
      <ChoiceField form={form} name="unit" label="Distances" options={UNITS} />
    </FormSheet>
  );
}
