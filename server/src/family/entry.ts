import { randomUUID } from 'node:crypto';
import type {
  CreatedFamily,
  Credentials,
  JoinRequest,
  NewFamily,
  ParentList,
  RecoveryRequest,
} from '@cleatbook/domain/family/entry';
import { CATALOGUE } from '@cleatbook/domain/skills/catalogue';
import { and, eq, gt } from 'drizzle-orm';
import type { Context } from '../context';
import type { FamilyTransaction } from '../db/family-transaction';
import { invites } from '../db/tables/family';
import { HttpError } from '../http/errors';
import { hashSecret } from '../lib/hash';
import { addDevice } from './devices';
import { type ReplyStore, skipStoringReply } from './idempotency';
import { issueInvite } from './invites';
import { addMember } from './members';
import { issueRecoveryKey, writeWithRecoveryKey } from './recovery-key';

export async function createFamily(
  context: Context,
  { displayName, ...family }: NewFamily,
  storeReply = skipStoringReply,
): Promise<CreatedFamily> {
  const [id, now] = [randomUUID(), context.now()];
  const initializeFamily = async (write: FamilyTransaction): Promise<CreatedFamily> => {
    const { recoveryKey } = await issueRecoveryKey(write);
    await write.create('family', [{ id, ...family, createdAt: new Date(now).toISOString(), hasRecoveryKey: true }]);
    await write.create(
      'skill',
      CATALOGUE.map(({ id, category, name, sortOrder }) => ({ id, category, name, sortOrder, isCustom: false })),
    );
    return storeReply(write, {
      ...(await addMember(write, displayName, 'parent')),
      ...(await issueInvite(write, 'athlete', now)),
      recoveryKey,
    });
  };
  return context.write(id, initializeFamily, { isNewFamily: true });
}

export async function joinFamily(
  context: Context,
  { code, displayName }: JoinRequest,
  storeReply: ReplyStore,
): Promise<Credentials> {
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
    return storeReply(write, await addMember(write, displayName, used.role));
  });
}

export function listParents(context: Context, recoveryKey: string): Promise<ParentList> {
  return writeWithRecoveryKey(context, recoveryKey, async (write) => {
    const parents = await write.listBy('member', 'role', 'parent');
    return { parents: parents.map(({ id, displayName }) => ({ id, displayName })) };
  });
}

export function recoverFamily(
  context: Context,
  { recoveryKey, memberId, displayName = '' }: RecoveryRequest,
  storeReply: ReplyStore,
): Promise<Credentials> {
  return writeWithRecoveryKey(context, recoveryKey, async (write) => {
    if (!memberId) return storeReply(write, await addMember(write, displayName, 'parent'));
    const member = await write.get('member', memberId);
    if (member?.role !== 'parent') throw new HttpError(404, 'notFound', 'That person is not a parent in this family.');
    return storeReply(write, await addDevice(write, member));
  });
}
