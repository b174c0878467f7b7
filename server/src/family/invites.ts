import type { Invite } from '@cleatbook/domain/family/entry';
import type { Role } from '@cleatbook/domain/family/records';
import type { FamilyWrite } from '../sync/write';
import { hashSecret, newInviteCode } from './secrets';
import { invites } from './tables';

const LIFETIME_MS = 60 * 60 * 1000;

export async function issueInvite({ db, familyId }: FamilyWrite, role: Role, now: number): Promise<Invite> {
  const expiresAt = new Date(now + LIFETIME_MS).toISOString();
  for (;;) {
    const inviteCode = newInviteCode();
    const { rowCount } = await db
      .insert(invites)
      .values({ codeHash: hashSecret(inviteCode), familyId, role, expiresAt })
      .onConflictDoNothing();
    if (rowCount) return { inviteCode, expiresAt };
  }
}
