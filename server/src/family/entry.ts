import { randomUUID } from 'node:crypto';
import {
  type CreatedFamily,
  type Credentials,
  type JoinRequest,
  type NewFamily,
  tidyCode,
} from '@cleatbook/domain/family/entry';
import { CATALOGUE } from '@cleatbook/domain/skills/catalogue';
import { and, eq, gt } from 'drizzle-orm';
import type { Context } from '../context';
import { spaces } from '../db/tables';
import { Refusal } from '../http/refusal';
import { issueInvite } from './invites';
import { admit } from './members';
import { hashSecret, newRecoveryKey } from './secrets';
import { invites } from './tables';

export async function createFamily(context: Context, { displayName, ...family }: NewFamily): Promise<CreatedFamily> {
  const [id, recoveryKey, now] = [randomUUID(), newRecoveryKey(), context.now()];
  await context.db.insert(spaces).values({ id, recoveryKeyHash: hashSecret(tidyCode(recoveryKey)) });
  return context.write(id, async (write) => {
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
  });
}

export async function joinFamily(context: Context, { code, displayName }: JoinRequest): Promise<Credentials> {
  const wrongCode = new Refusal(404, 'wrongCode', 'That code is wrong, used or expired. Ask a parent for a new one.');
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
