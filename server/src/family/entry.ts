import { randomUUID } from 'node:crypto';
import {
  type CreatedFamily,
  type Credentials,
  type JoinRequest,
  type NewFamily,
  type RecoveryRequest,
} from '@cleatbook/domain/family/entry';
import { CATALOGUE } from '@cleatbook/domain/skills/catalogue';
import { and, eq, gt } from 'drizzle-orm';
import type { Context } from '../context';
import type { FamilyTransaction } from '../db/family-transaction';
import { spaces } from '../db/tables/core';
import { invites } from '../db/tables/family';
import { HttpError } from '../http/errors';
import { hashSecret } from '../lib/hash';
import { issueInvite } from './invites';
import { admit } from './members';
import { issueRecoveryKey } from './recovery-key';

export async function createFamily(context: Context, { displayName, ...family }: NewFamily): Promise<CreatedFamily> {
  const [id, now] = [randomUUID(), context.now()];
  const initializeFamily = async (write: FamilyTransaction): Promise<CreatedFamily> => {
    const recoveryKey = await issueRecoveryKey(write);
    await write.create('family', [{ id, ...family, createdAt: new Date(now).toISOString(), hasRecoveryKey: true }]);
    await write.create(
      'skill',
      CATALOGUE.map(({ id, category, name, sortOrder }) => ({ id, category, name, sortOrder, isCustom: false })),
    );
    return {
      ...(await admit(write, displayName, 'parent')),
      ...(await issueInvite(write, 'athlete', now)),
      recoveryKey,
    };
  };
  return context.write(id, initializeFamily, { isNewFamily: true });
}

export async function joinFamily(context: Context, { code, displayName }: JoinRequest): Promise<Credentials> {
  const wrongCode = new HttpError(404, 'wrongCode', 'That code is wrong, used or expired. Ask a parent for a new one.');
  const isOpen = and(
    eq(invites.codeHash, hashSecret(code)),
    gt(invites.expiresAt, new Date(context.now()).toISOString()),
  );
  const [invite] = await context.db.select().from(invites).where(isOpen);
  if (!invite) throw wrongCode;
  return context.write(invite.familyId, async (write) => {
    const [used] = await write.db.delete(invites).where(isOpen).returning();
    if (used?.familyId !== invite.familyId) throw wrongCode;
    return admit(write, displayName, used.role);
  });
}

export async function recoverFamily(
  context: Context,
  { recoveryKey, displayName }: RecoveryRequest,
): Promise<Credentials> {
  const wrongKey = new HttpError(
    404,
    'wrongKey',
    'That key is wrong or no longer works. Check it, or ask a parent for an invite code.',
  );
  const hasKey = eq(spaces.recoveryKeyHash, hashSecret(recoveryKey));
  const [space] = await context.db.select().from(spaces).where(hasKey);
  if (!space) throw wrongKey;
  return context.write(space.id, async (write) => {
    if ((await write.db.$count(spaces, hasKey)) === 0) throw wrongKey;
    return admit(write, displayName, 'parent');
  });
}
