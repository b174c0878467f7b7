import { invite, INVITE_LIFETIME_MS, type InviteRequest, issuedKey } from '@cleatbook/domain/family/entry';
import type { Role } from '@cleatbook/domain/family/records';
import type { SyncRecord } from '@cleatbook/domain/records/registry';
import { z } from 'zod';
import { apiErrorFor } from './api';
import type { Session } from './session';
import { LAST_INVITE } from './settings/access';
import { SYNC_ENABLED } from './settings/sync';

export function lineupOf(members: readonly { id: string; role?: Role }[]): string {
  return members
    .map(({ id, role }) => `${id}:${role}`)
    .sort()
    .join();
}

const changeReply = z.looseObject({ records: z.array(z.custom<SyncRecord>()) });

/** A Wi-Fi sign-in page answers 200 to anything, and must not pass for the server. */
export function understood<Reply>(schema: z.ZodType<Reply>, { data }: { data: unknown }): Reply {
  const reply = schema.safeParse(data);
  if (!reply.success) throw apiErrorFor(undefined, undefined);
  return reply.data;
}

async function change(session: Session, method: string, url: string, data?: object): Promise<unknown> {
  const reply = understood(changeReply, await session.http.request({ method, url, data }));
  if (!session.settings.get(SYNC_ENABLED)) session.recordStore.receive(reply.records);
  return reply;
}

/** The server's `expiresAt` is not used, because a phone whose clock is wrong would hide a valid code. */
export function getLocalInviteExpiry(now: number): string {
  return new Date(now + INVITE_LIFETIME_MS).toISOString();
}

export async function makeInvite(
  { http, settings, recordStore }: Session,
  request: InviteRequest,
  now: number,
): Promise<void> {
  const { inviteCode } = understood(invite, await http.post('/families/invites', request));
  settings.set(LAST_INVITE, {
    inviteCode,
    expiresAt: getLocalInviteExpiry(now),
    role: request.role,
    lineup: lineupOf(recordStore.recordSet.list('member')),
  });
}

export async function cancelInvites(session: Session): Promise<void> {
  await change(session, 'DELETE', '/families/invites');
  session.settings.set(LAST_INVITE, undefined);
}

export async function replaceRecoveryKey(session: Session): Promise<string> {
  return issuedKey.parse(await change(session, 'POST', '/families/recovery-key', {})).recoveryKey;
}

export async function setRole(session: Session, memberId: string, role: Role): Promise<void> {
  await change(session, 'PUT', `/members/${memberId}/role`, { role });
}

export async function removeMember(session: Session, memberId: string): Promise<void> {
  await change(session, 'DELETE', `/members/${memberId}`);
}

export async function eraseFamily(session: Session): Promise<void> {
  await change(session, 'DELETE', `/families/${session.familyId}`);
}
