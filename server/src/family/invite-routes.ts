import { inviteList, inviteRequest, sendInviteRequest, sentInvite } from '@cleatbook/domain/family/entry';
import { recordId } from '@cleatbook/domain/records/fields';
import { eq } from 'drizzle-orm';
import { z } from 'zod';
import { invites } from '../db/tables/family';
import type { Api } from '../http/api';
import { createRateLimiter } from '../http/rate-limit';
import { createOutgoing, type MessageContext } from '../messages/outgoing';
import { changeReply, returnChanges } from './change-reply';
import { cancelInvite, issueInvite, listInvites, renewInvite, sendInvite, voidInvites } from './invites';
import { writeAsParent } from './write-as-parent';

const config = { access: 'parent' } as const;

export function registerInviteRoutes(api: Api, context: MessageContext): void {
  const { db, pool, now } = context;
  const outgoing = createOutgoing(context, 'invite');
  const limiter = createRateLimiter(pool, {
    name: 'codes',
    points: 100,
    seconds: 3600,
    message: 'Too many new codes.',
  });

  api.post(
    '/families/invites',
    {
      config,
      schema: {
        summary: 'Make an invite code, and send it if asked',
        body: inviteRequest,
        response: { 200: sentInvite },
      },
    },
    async ({ caller, body: { role, ...recipient } }) => {
      await limiter.consume(caller.familyId);
      const issued = await writeAsParent(context, caller, (write) => issueInvite(write, role, write.now));
      try {
        return { ...issued, ...(await sendInvite(outgoing, caller.familyId, { ...issued, role }, recipient)) };
      } catch (error) {
        await db.delete(invites).where(eq(invites.id, issued.inviteId));
        throw error;
      }
    },
  );

  api.post(
    '/families/invites/send',
    { config, schema: { summary: 'Send an open invite code', body: sendInviteRequest, response: { 200: sentInvite } } },
    async ({ caller, body: { code, ...recipient } }) => {
      const renewed = await writeAsParent(context, caller, (write) => renewInvite(write, code));
      return { ...renewed, ...(await sendInvite(outgoing, caller.familyId, renewed, recipient)) };
    },
  );

  api.get(
    '/families/invites',
    { config, schema: { summary: 'List the open invites, without their codes', response: { 200: inviteList } } },
    async ({ caller }) => ({ invites: await listInvites(db, caller.familyId, now()) }),
  );

  api.delete(
    '/families/invites/:id',
    {
      config,
      schema: { summary: 'Cancel one invite code', params: z.object({ id: recordId }), response: { 200: changeReply } },
    },
    ({ caller, params }) =>
      writeAsParent(
        context,
        caller,
        returnChanges((write) => cancelInvite(write, params.id)),
      ),
  );

  api.delete(
    '/families/invites',
    { config, schema: { summary: 'Cancel every open invite code', response: { 200: changeReply } } },
    ({ caller }) => writeAsParent(context, caller, returnChanges(voidInvites)),
  );
}
