import { invite, inviteRequest, issuedKey } from '@cleatbook/domain/family/entry';
import { role } from '@cleatbook/domain/family/records';
import { recordId } from '@cleatbook/domain/records/fields';
import { envelope } from '@cleatbook/domain/sync/protocol';
import { z } from 'zod';
import type { Api, Context } from '../context';
import { HttpError } from '../http/refusal';
import type { FamilyWrite } from '../sync/write';
import { asParent } from './as-parent';
import { createInviter, voidInvites } from './invites';
import { changeRole, eraseFamily, removeMember } from './members';
import { issueRecoveryKey } from './recovery-key';

const config = { access: 'parent' } as const;
const params = z.object({ id: recordId });
const changed = z.object({ records: z.array(envelope.loose()).describe('The records that the call changed.') });
const response = { 200: changed };

/** A phone whose sync is off learns from the reply what its call did. */
function answering(
  work: (write: FamilyWrite) => Promise<void>,
): (write: FamilyWrite) => Promise<z.infer<typeof changed>> {
  return (write) => work(write).then(() => ({ records: write.stored }));
}

/** The calls by which members decide who is in their family. */
export function memberRoutes(api: Api, context: Context): void {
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
    ({ caller }) => asParent(context, caller, answering(voidInvites)),
  );

  api.post(
    '/families/recovery-key',
    { config, schema: { summary: 'Replace the recovery key', response: { 200: changed.extend(issuedKey.shape) } } },
    ({ caller }) =>
      asParent(context, caller, async (write) => ({
        recoveryKey: await issueRecoveryKey(write),
        records: write.stored,
      })),
  );

  api.put(
    '/members/:id/role',
    { config, schema: { summary: 'Change a member’s role', params, body: z.object({ role }), response } },
    ({ caller, params: { id }, body }) =>
      asParent(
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
      return id === caller.memberId ? context.write(caller.familyId, remove) : asParent(context, caller, remove);
    },
  );

  api.delete(
    '/families/:id',
    { config, schema: { summary: 'Erase the family and all its data', params, response } },
    ({ caller, params: { id } }) => {
      if (id !== caller.familyId) throw new HttpError(404, 'notFound', 'That is not your family.');
      return asParent(context, caller, answering(eraseFamily));
    },
  );
}
