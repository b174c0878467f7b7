import { type Invite, INVITE_LIFETIME_MS, type InviteRequest } from '@cleatbook/domain/family/entry';
import type { Role } from '@cleatbook/domain/family/records';
import { inviteText } from '@cleatbook/domain/family/wording';
import type { Author } from '@cleatbook/domain/sync/permission';
import { eq } from 'drizzle-orm';
import type { FamilyTransaction } from '../db/family-transaction';
import { invites } from '../db/tables/family';
import { HttpError } from '../http/errors';
import { createRateLimiter } from '../http/rate-limit';
import { hashSecret } from '../lib/hash';
import { SendFailure } from '../messages/channels';
import { createOutgoing, type MessageContext } from '../messages/outgoing';
import { newInviteCode } from './secrets';
import { writeAsParent } from './write-as-parent';

export async function issueInvite({ db, familyId }: FamilyTransaction, role: Role, now: number): Promise<Invite> {
  const expiresAt = new Date(now + INVITE_LIFETIME_MS).toISOString();
  for (;;) {
    const inviteCode = newInviteCode();
    const { rowCount } = await db
      .insert(invites)
      .values({ codeHash: hashSecret(inviteCode), familyId, role, expiresAt })
      .onConflictDoNothing();
    if (rowCount) return { inviteCode, expiresAt };
  }
}

export async function voidInvites({ db, familyId }: FamilyTransaction): Promise<void> {
  await db.delete(invites).where(eq(invites.familyId, familyId));
}

/** Makes a code and sends it wherever it was asked to go. A code that could not be sent is withdrawn. */
export function createInviter(context: MessageContext): (parent: Author, request: InviteRequest) => Promise<Invite> {
  const outgoing = createOutgoing(context, 'invite');
  const codes = createRateLimiter(context.pool, {
    name: 'codes',
    points: 100,
    seconds: 3600,
    message: 'Too many new codes.',
  });
  return async (parent, { role, email, phone }) => {
    const { familyId } = parent;
    await codes.consume(familyId);
    const invite = await writeAsParent(context, parent, (write) => issueInvite(write, role, context.now()));
    const text = inviteText(invite.inviteCode, role);
    try {
      if (phone) await outgoing.text(familyId, { to: phone, text });
      if (email) await outgoing.mail(familyId, { to: email, subject: 'Your Cleatbook invite code', text });
    } catch (error) {
      await context.db.delete(invites).where(eq(invites.codeHash, hashSecret(invite.inviteCode)));
      if (!(error instanceof SendFailure)) throw error;
      throw error.cause instanceof HttpError
        ? error.cause
        : new HttpError(422, 'notSent', `${error.message} Share a code yourself instead.`);
    }
    return invite;
  };
}
