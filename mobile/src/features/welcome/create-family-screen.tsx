import { type NewFamily, newFamily } from '@cleatbook/domain/family/entry';
import { getLocales } from 'expo-localization';
import type { ReactNode } from 'react';
import { FieldGroup, FormSheet, type FormSource, SegmentField, TextField, useSheetForm } from '@/components/form';
import { useSessionManager } from '@/features/app/context';
import { goBack, stay } from '@/features/app/navigation';
import { phoneZone } from '@/features/app/phone-zone';

const MILE_REGIONS = ['US', 'GB'];

const UNIT_OPTIONS = [
  { value: 'km', title: 'Kilometers' },
  { value: 'mi', title: 'Miles' },
];

export function CreateFamilyScreen(): ReactNode {
  const sessionManager = useSessionManager();
  const unit = MILE_REGIONS.includes(getLocales()[0].regionCode ?? '') ? 'mi' : 'km';
  const source: FormSource<NewFamily> = {
    initial: { unit, timeZone: phoneZone() },
    onSave: (family) => sessionManager.createFamily(family),
    onDone: stay,
    onClose: goBack,
  };
  const form = useSheetForm(newFamily, source);
  return (
    <FormSheet form={form} title="New family" subtitle="A parent sets this up" action="Create family">
      <FieldGroup>
        <TextField form={form} name="name" label="Family name" autoCapitalize="words" autoComplete="family-name" />
        <TextField form={form} name="displayName" label="Your name" autoCapitalize="words" autoComplete="given-name" />
      </FieldGroup>
      <SegmentField form={form} name="unit" label="Distances" options={UNIT_OPTIONS} />
    </FormSheet>
  );
}
