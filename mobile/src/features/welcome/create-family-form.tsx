import { type NewFamily, newFamily } from '@cleatbook/domain/family/entry';
import type { ReactNode } from 'react';
import { ChoiceField } from '@/components/form/choice-field';
import { FormSheet } from '@/components/form/form-sheet';
import { type FormSource, useSheetForm } from '@/components/form/sheet-form';
import { TextField } from '@/components/form/text-field';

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
