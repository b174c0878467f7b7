import { family } from '@cleatbook/domain/family/records';
import { type ReactNode, useState } from 'react';
import { FieldGroup, FormSheet, SelectField, TextField, useSheetForm } from '@/components/form';
import { NotFoundScreen } from '@/components/page/not-found-screen';
import { useSession } from '@/features/app/context';
import { getPhoneTimeZone } from '@/features/app/phone-zone';
import { type Editor, useEditor } from '@/features/records/use-editor';
import { useIsParent } from '@/features/records/use-records';
import { listTimeZoneOptions } from './time-zone-options';

function FamilyForm({ editor }: { editor: Editor<'family'> }): ReactNode {
  const form = useSheetForm(family.fields, editor);
  const isParent = useIsParent();
  const [timeZoneOptions] = useState(() => listTimeZoneOptions(form.getValues('timeZone'), getPhoneTimeZone()));
  return (
    <FormSheet form={form} title="Your family" action="Save family">
      <FieldGroup footer={isParent ? 'Weekly reports go out by this clock.' : undefined}>
        <TextField form={form} name="name" label="Family name" autoCapitalize="words" />
        {isParent && (
          <SelectField
            form={form}
            name="timeZone"
            label="Time zone"
            options={timeZoneOptions}
            noMatchText="Try your country, or a large city nearby."
          />
        )}
      </FieldGroup>
    </FormSheet>
  );
}

export function FamilyScreen(): ReactNode {
  const editor = useEditor('family', { noun: 'Family', id: useSession().familyId, defaults: {} });
  return editor ? <FamilyForm editor={{ ...editor, remove: undefined }} /> : <NotFoundScreen />;
}
