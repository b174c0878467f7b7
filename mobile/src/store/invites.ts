import { invite, inviteList, type InviteRecipient, sentInvite } from '@cleatbook/domain/family/entry';
import type { Role } from '@cleatbook/domain/family/records';
import { isSame } from '@cleatbook/domain/sync/equality';
import { z } from 'zod';
import { parseResponse } from './api';
import type { Session } from './session';
import { KNOWN_INVITES } from './settings/access';

export async function refreshInvites(session: Session, signal?: AbortSignal): Promise<void> {
  const { http, settings } = session;
  const knownInvites = settings.get(KNOWN_INVITES);
  const { invites } = parseResponse(inviteList, await http.get('/families/invites', { signal }));
  // The reply may be older than a change that was made meanwhile, and would drop its code.
  if (settings.get(KNOWN_INVITES) !== knownInvites) return refreshInvites(session, signal);
  const nextInvites = invites.map((openInvite) => ({
    ...openInvite,
    code: knownInvites.find(({ id }) => id === openInvite.id)?.code,
  }));
  if (!isSame(nextInvites, knownInvites)) settings.set(KNOWN_INVITES, nextInvites);
}

export async function createInvite({ http, settings }: Session, role: Role): Promise<void> {
  const { inviteId, inviteCode, expiresAt } = parseResponse(invite, await http.post('/families/invites', { role }));
  settings.update(KNOWN_INVITES, (knownInvites) => [
    { id: inviteId, code: inviteCode, role, expiresAt },
    ...knownInvites.filter(({ id }) => id !== inviteId),
  ]);
}

/** Resolves to false if the server could not confirm the delivery. The code stays valid either way. */
export async function sendInvite(
  { http, settings }: Session,
  code: string,
  recipient: InviteRecipient,
): Promise<boolean> {
  const response = await http.post('/families/invites/send', { code, ...recipient });
  const { inviteId, expiresAt, isDeliveryUnconfirmed } = parseResponse(sentInvite, response);
  settings.update(KNOWN_INVITES, (knownInvites) =>
    knownInvites.map((known) => (known.id === inviteId ? { ...known, expiresAt } : known)),
  );
  return !isDeliveryUnconfirmed;
}

export async function cancelInvite({ http, settings }: Session, inviteId: string): Promise<void> {
  parseResponse(z.object({}), await http.delete(`/families/invites/${inviteId}`));
  settings.update(KNOWN_INVITES, (knownInvites) => knownInvites.filter(({ id }) => id !== inviteId));
}
