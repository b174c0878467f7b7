import { type Invite, INVITE_LIFETIME_MS, type InviteRecipient, type OpenInvite } from '@cleatbook/domain/family/entry';
import type { Role } from '@cleatbook/domain/family/records';
import { formatInviteMessage } from '@cleatbook/domain/family/wording';
import { and, desc, eq, gt, type SQL } from 'drizzle-orm';
import type { Database } from '../db/database';
import type { FamilyTransaction } from '../db/family-transaction';
import { invites } from '../db/tables/family';
import { HttpError } from '../http/errors';
import { hashSecret } from '../lib/hash';
import { toHttpError, waitForDelivery } from '../messages/delivery';
import type { Outgoing } from '../messages/outgoing';
import { createInviteCode } from './secrets';

function getExpiry(now: number): string {
  return new Date(now + INVITE_LIFETIME_MS).toISOString();
}

function isOpenInvite(familyId: string, now: number): SQL | undefined {
  return and(eq(invites.familyId, familyId), gt(invites.expiresAt, new Date(now).toISOString()));
}

function createNoInviteError(): HttpError {
  return new HttpError(404, 'notFound', 'That code was already used, canceled or has expired.');
}

export async function issueInvite({ db, familyId }: FamilyTransaction, role: Role, now: number): Promise<Invite> {
  const expiresAt = getExpiry(now);
  for (;;) {
    const inviteCode = createInviteCode();
    const [inserted] = await db
      .insert(invites)
      .values({ codeHash: hashSecret(inviteCode), familyId, role, expiresAt })
      .onConflictDoNothing()
      .returning();
    if (inserted) return { inviteId: inserted.id, inviteCode, expiresAt };
  }
}

/** Gives an open code its full lifetime again, since the message that carries it promises that. */
export async function renewInvite(
  { db, familyId, now }: FamilyTransaction,
  inviteCode: string,
): Promise<Invite & { role: Role }> {
  const expiresAt = getExpiry(now);
  const [renewed] = await db
    .update(invites)
    .set({ expiresAt })
    .where(and(isOpenInvite(familyId, now), eq(invites.codeHash, hashSecret(inviteCode))))
    .returning();
  if (!renewed) throw createNoInviteError();
  return { inviteId: renewed.id, inviteCode, expiresAt, role: renewed.role };
}

export async function listInvites(db: Database, familyId: string, now: number): Promise<OpenInvite[]> {
  const rows = await db.select().from(invites).where(isOpenInvite(familyId, now)).orderBy(desc(invites.expiresAt));
  return rows.map(({ id, role, expiresAt }) => ({ id, role, expiresAt: new Date(expiresAt).toISOString() }));
}

export async function cancelInvite({ db, familyId }: FamilyTransaction, id: string): Promise<void> {
  const { rowCount } = await db.delete(invites).where(and(eq(invites.familyId, familyId), eq(invites.id, id)));
  if (!rowCount) throw createNoInviteError();
}

export async function voidInvites({ db, familyId }: FamilyTransaction): Promise<void> {
  await db.delete(invites).where(eq(invites.familyId, familyId));
}

/** Rejects only if no message can have arrived. Otherwise the code must stay valid. */
export async function sendInvite(
  outgoing: Outgoing,
  familyId: string,
  { inviteCode, role }: Invite & { role: Role },
  { email, phone }: InviteRecipient,
): Promise<{ isDeliveryUnconfirmed?: true }> {
  const text = formatInviteMessage(inviteCode, role);
  const sendings = [
    ...(phone ? [outgoing.text(familyId, { to: phone, text })] : []),
    ...(email ? [outgoing.mail(familyId, { to: email, subject: 'Your Cleatbook invite code', text })] : []),
  ];
  const results = await Promise.allSettled(sendings.map((sending) => waitForDelivery(sending)));
  const failures = results.filter((result) => result.status === 'rejected');
  if (failures[0] && failures.length === results.length)
    throw toHttpError(failures[0].reason, 'Share a code yourself instead.');
  const isConfirmed = results.every((result) => result.status === 'fulfilled' && result.value);
  return isConfirmed ? {} : { isDeliveryUnconfirmed: true };
}
