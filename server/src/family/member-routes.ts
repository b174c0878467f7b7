import { accessSnapshot } from '@cleatbook/domain/family/access-snapshot';
import { issuedKey } from '@cleatbook/domain/family/entry';
import { role } from '@cleatbook/domain/family/records';
import { recordId } from '@cleatbook/domain/records/fields';
import { z } from 'zod';
import type { Context } from '../context';
import type { Api } from '../http/api';
import { HttpError } from '../http/errors';
import { createRateLimiter } from '../http/rate-limit';
import { changeReply, returnChanges } from './change-reply';
import { changeRole, eraseFamily, removeMember } from './members';
import { reapplyRemovals } from './reapply-removals';
import { confirmRecoveryKey, issueRecoveryKey } from './recovery-key';
import { writeAsParent } from './write-as-parent';

const config = { access: 'parent' } as const;
const params = z.object({ id: recordId });
const response = { 200: changeReply };
const SNAPSHOT_BYTE_LIMIT = 1024 ** 2;

const keyRequest = z.object({
  needsConfirmation: z.boolean().optional().describe('The earlier key also works until the new one is confirmed.'),
});

function registerRecoveryKeyRoutes(api: Api, context: Context): void {
  const limiter = createRateLimiter(context.pool, {
    name: 'keys',
    points: 100,
    seconds: 24 * 3600,
    message: 'Too many new keys.',
  });

  api.post(
    '/families/recovery-key',
    {
      config,
      schema: {
        summary: 'Replace the recovery key',
        body: keyRequest.nullish(),
        response: { 200: changeReply.extend(issuedKey.shape) },
      },
    },
    async ({ caller, body }) => {
      await limiter.consume(caller.familyId);
      return writeAsParent(context, caller, async (write) => ({
        ...(await issueRecoveryKey(write, body?.needsConfirmation)),
        records: write.stored,
        cursor: write.cursor,
      }));
    },
  );

  api.post(
    '/families/recovery-key/confirm',
    {
      config,
      schema: { summary: 'Make a new recovery key the only one', body: z.object({ keyId: recordId }), response },
    },
    ({ caller, body }) =>
      writeAsParent(
        context,
        caller,
        returnChanges((write) => confirmRecoveryKey(write, body.keyId)),
      ),
  );
}

/** The calls by which members decide who is in their family. */
export function registerMemberRoutes(api: Api, context: Context): void {
  registerRecoveryKeyRoutes(api, context);
  const reapplyLimiter = createRateLimiter(context.pool, {
    name: 'reapply',
    points: 100,
    seconds: 3600,
    message: 'This phone has started its sync over too often.',
  });

  api.put(
    '/members/:id/role',
    { config, schema: { summary: 'Change a member’s role', params, body: z.object({ role }), response } },
    ({ caller, params: { id }, body }) =>
      writeAsParent(
        context,
        caller,
        returnChanges((write) => changeRole(write, id, body.role)),
      ),
  );

  api.delete(
    '/members/:id',
    { schema: { summary: 'Leave the family or, as a parent, remove a member', params, response } },
    ({ caller, params: { id } }) => {
      const remove = returnChanges((write) => removeMember(write, id));
      return id === caller.memberId ? context.write(caller.familyId, remove) : writeAsParent(context, caller, remove);
    },
  );

  api.post(
    '/families/reapply-removals',
    {
      config,
      bodyLimit: SNAPSHOT_BYTE_LIMIT,
      schema: { summary: 'Take away the access that a database restore gave back', body: accessSnapshot, response },
    },
    async ({ caller, body }) => {
      await reapplyLimiter.consume(caller.deviceId);
      return writeAsParent(
        context,
        caller,
        returnChanges((write) => reapplyRemovals(write, caller, body)),
      );
    },
  );

  api.delete(
    '/families/:id',
    { config, schema: { summary: 'Erase the family and all its data', params, response } },
    ({ caller, params: { id } }) => {
      if (id !== caller.familyId) throw new HttpError(404, 'notFound', 'That is not your family.');
      return writeAsParent(context, caller, returnChanges(eraseFamily));
    },
  );
}
