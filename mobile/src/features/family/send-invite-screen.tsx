import { readPhone } from '@cleatbook/domain/contacts';
import { type InviteRecipient, inviteRecipient } from '@cleatbook/domain/family/entry';
import type { Role } from '@cleatbook/domain/family/records';
import { A_ROLE } from '@cleatbook/domain/family/wording';
import { firstProblem, textField } from '@cleatbook/domain/records/fields';
import { getLocales } from 'expo-localization';
import { useLocalSearchParams } from 'expo-router';
import type { ReactNode } from 'react';
import { z } from 'zod';
import { FieldGroup, FormSheet, TextField, useSheetForm } from '@/components/form';
import { showToast } from '@/components/overlay/toast';
import { NotFoundScreen } from '@/components/page/not-found-screen';
import { useSession } from '@/features/app/context';
import { goBack } from '@/features/app/navigation';
import { useSetting } from '@/features/records/use-records';
import { sendInvite } from '@/store/invites';
import { KNOWN_INVITES } from '@/store/settings/access';

const schema = z
  .object({ address: textField('An email or a phone number', 254) })
  .transform(({ address }, context): InviteRecipient => {
    const isEmail = address.includes('@') || !/\d/.test(address);
    const { data, error } = inviteRecipient.safeParse(
      isEmail ? { email: address } : { phone: readPhone(address, getLocales()[0].regionCode) },
    );
    if (error) context.addIssue({ code: 'custom', path: ['address'], message: firstProblem(error) });
    return data ?? z.NEVER;
  });

function SendInviteForm({ code, role }: { code: string; role: Role }): ReactNode {
  const session = useSession();
  const onSave = async (recipient: InviteRecipient): Promise<void> => {
    const isConfirmed = await sendInvite(session, code, recipient);
    showToast(
      isConfirmed ? 'The invite is on its way' : 'The invite may have arrived. If not, share the code yourself.',
    );
  };
  const form = useSheetForm(schema, { initial: {}, onSave, onClose: goBack });
  return (
    <FormSheet form={form} title="Send an invite" subtitle={`${code}, for ${A_ROLE[role]}`} action="Send invite">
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

export function SendInviteScreen(): ReactNode {
  const { id } = useLocalSearchParams<{ id?: string }>();
  const [invites] = useSetting(KNOWN_INVITES);
  const invite = invites.find((known) => known.id === id);
  return invite?.code ? <SendInviteForm code={invite.code} role={invite.role} /> : <NotFoundScreen />;
}
