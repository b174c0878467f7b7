import { invite, inviteRequest, issuedKey } from '@cleatbook/domain/family/entry';
import { role } from '@cleatbook/domain/family/records';
import { recordId } from '@cleatbook/domain/records/fields';
import { envelope } from '@cleatbook/domain/sync/protocol';
import { z } from 'zod';
import type { FamilyTransaction } from '../db/family-transaction';
import type { Api } from '../http/api';
import { HttpError } from '../http/errors';
import type { MessageContext } from '../messages/outgoing';
import { createInviter, voidInvites } from './invites';
import { changeRole, eraseFamily, removeMember } from './members';
import { issueRecoveryKey } from './recovery-key';
import { writeAsParent } from './write-as-parent';

const config = { access: 'parent' } as const;
const params = z.object({ id: recordId });
const changed = z.object({ records: z.array(envelope.loose()).describe('The records that the call changed.') });
const response = { 200: changed };

/** A phone whose sync is off learns from the reply what its call did. */
function answering(
  work: (write: FamilyTransaction) => Promise<void>,
): (write: FamilyTransaction) => Promise<z.infer<typeof changed>> {
  return (write) => work(write).then(() => ({ records: write.stored }));
}

/** The calls by which members decide who is in their family. */
export function registerMemberRoutes(api: Api, context: MessageContext): void {
  const inviter = createInviter(context);

  api.post(
    '/families/invites',
    {
      config,
      schema: { summary: 'Make an invite code, and send it if asked', body: inviteRequest, response: { 200: invite } },
    },
    ({ caller, body }) => inviter(caller, body),
  );

  api.delete(
    '/families/invites',
    { config, schema: { summary: 'Cancel every open invite code', response } },
    ({ caller }) => writeAsParent(context, caller, answering(voidInvites)),
  );

  api.post(
    '/families/recovery-key',
    { config, schema: { summary: 'Replace the recovery key', response: { 200: changed.extend(issuedKey.shape) } } },
    ({ caller }) =>
      writeAsParent(context, caller, async (write) => ({
        recoveryKey: await issueRecoveryKey(write),
        records: write.stored,
      })),
  );

  api.put(
    '/members/:id/role',
    { config, schema: { summary: 'Change a member’s role', params, body: z.object({ role }), response } },
    ({ caller, params: { id }, body }) =>
      writeAsParent(
        context,
        caller,
        answering((write) => changeRole(write, id, body.role)),
      ),
  );

  api.delete(
    '/members/:id',
    { schema: { summary: 'Leave the family or, as a parent, remove a member', params, response } },
    ({ caller, params: { id } }) => {
      const remove = answering((write) => removeMember(write, id, context.now()));
      return id === caller.memberId ? context.write(caller.familyId, remove) : writeAsParent(context, caller, remove);
    },
  );

  api.delete(
    '/families/:id',
    { config, schema: { summary: 'Erase the family and all its data', params, response } },
    ({ caller, params: { id } }) => {
      if (id !== caller.familyId) throw new HttpError(404, 'notFound', 'That is not your family.');
      return writeAsParent(context, caller, answering(eraseFamily));
    },
  );
}
