import { readPhone } from '@cleatbook/domain/contacts';
import { type InviteRequest, inviteRequest } from '@cleatbook/domain/family/entry';
import { type Role, role } from '@cleatbook/domain/family/records';
import { firstProblem, textField } from '@cleatbook/domain/records/fields';
import type { ReactNode } from 'react';
import { z } from 'zod';
import { ChoiceField } from '@/components/form/choice-field';
import { FormSheet } from '@/components/form/form-sheet';
import { type FormSource, useSheetForm } from '@/components/form/sheet-form';
import { TextField } from '@/components/form/text-field';

const ROLES = [
  { value: 'parent', title: 'Parent' },
  { value: 'athlete', title: 'Athlete' },
];

interface Typed {
  role: Role;
  address: string;
}

function schemaFor(region: string | null): z.ZodType<InviteRequest, Typed> {
  return z
    .object({ role, address: textField('An email or a phone number', 254) })
    .transform(({ role, address }, context) => {
      const isEmail = address.includes('@') || !/\d/.test(address);
      const { data, error } = inviteRequest.safeParse(
        isEmail ? { role, email: address } : { role, phone: readPhone(address, region) },
      );
      if (error) context.addIssue({ code: 'custom', path: ['address'], message: firstProblem(error) });
      return data ?? z.NEVER;
    });
}

export function InviteForm({
  source,
  region,
}: {
  source: FormSource<Typed, InviteRequest>;
  region: string | null;
}): ReactNode {
  const form = useSheetForm(schemaFor(region), source);
  return (
    <FormSheet
      form={form}
      title="Send an Invite"
      subtitle="They get a code that works once, for an hour."
      action="Send Invite"
    >
      <ChoiceField form={form} name="role" label="They join as" options={ROLES} />
      <TextField
        form={form}
        name="address"
        label="Email or phone number"
        hint="Check it well: whoever gets the code can join. The message has no names in it."
        inputMode="email"
        autoCapitalize="none"
        autoCorrect={false}
      />
    </FormSheet>
  );
}
