import { readPhone } from '@cleatbook/domain/contacts';
import { type InviteRequest, inviteRequest } from '@cleatbook/domain/family/entry';
import { type Role, role } from '@cleatbook/domain/family/records';
import { firstProblem, textField } from '@cleatbook/domain/records/fields';
import type { ReactNode } from 'react';
import { z } from 'zod';
import { FieldGroup, FormSheet, type FormSource, SegmentField, TextField, useSheetForm } from '@/components/form';

const ROLES = [
  { value: 'parent', title: 'Parent' },
  { value: 'athlete', title: 'Athlete' },
];

interface InviteInput {
  role: Role;
  address: string;
}

function createSchema(region: string | null): z.ZodType<InviteRequest, InviteInput> {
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
  source: FormSource<InviteInput, InviteRequest>;
  region: string | null;
}): ReactNode {
  const form = useSheetForm(createSchema(region), source);
  return (
    <FormSheet form={form} title="Send an invite" action="Send invite">
      <SegmentField form={form} name="role" label="They join as" options={ROLES} />
      <FieldGroup footer="Whoever gets the code can join. It works once, for an hour. The message has no names in it.">
        <TextField
          form={form}
          name="address"
          label="Email or phone number"
          inputMode="email"
          autoCapitalize="none"
          autoCorrect={false}
        />
      </FieldGroup>
    </FormSheet>
  );
}
