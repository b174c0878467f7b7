import type { Role } from './records';

export const A_ROLE: Record<Role, string> = { parent: 'a parent', athlete: 'an athlete' };

export const LAST_PARENT = 'A family needs a parent. Invite another parent first, or delete the family.';

/** Nothing that a user typed goes into an invite, so it cannot carry anyone's own message. */
export function formatInviteMessage(code: string, role: Role): string {
  return `Join your family on Cleatbook as ${A_ROLE[role]}. Open the app, tap Join family and enter ${code}. The code works once, for an hour.`;
}

export function formatRecoveryNote(key: string): string {
  return `Cleatbook recovery key: ${key}\n\nOn a new phone, open Cleatbook, tap "Lost phone" and enter it. Anyone who has it can join your family as a parent, so keep it private.`;
}

/** Phones capitalize and curl apostrophes as they please, so neither tells two names apart. */
export function isSameName(a: string, b: string): boolean {
  const normalizeName = (name: string): string =>
    name
      .normalize()
      .replace(/[\s'‘’]/g, '')
      .toLowerCase();
  return normalizeName(a) === normalizeName(b);
}
