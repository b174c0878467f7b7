import { z } from 'zod';
import { emailAddress, phoneNumber } from '../contacts';
import { recordId } from '../records/fields';
import { family, member, role } from './records';

/** No 0, 1, I, L or O: they are mistaken for each other. */
export const CODE_ALPHABET = '23456789ABCDEFGHJKMNPQRSTUVWXYZ';
export const CODE_LENGTH = 6;
export const INVITE_LIFETIME_MS = 60 * 60 * 1000;
/** 26 characters out of 31 hold 128 bits. */
export const KEY_LENGTH = 26;

/** A code or key as it is hashed, however it was typed or pasted. */
export function normalizeCode(input: string): string {
  return input.replace(/[\s\u200B-\u2015-]/g, '').toUpperCase();
}

const CODE_PATTERN = new RegExp(`\\b[${CODE_ALPHABET}]{${CODE_LENGTH}}\\b`);

/** As much of a code as `text` holds, which may be the whole message that it came in. */
export function extractCode(text: string): string {
  return (
    CODE_PATTERN.exec(text)?.[0] ??
    normalizeCode(text)
      .replace(/[^A-Z\d]/g, '')
      .slice(0, CODE_LENGTH)
  );
}

const code = z
  .string('Enter the invite code.')
  .overwrite(normalizeCode)
  .length(CODE_LENGTH, `An invite code has ${CODE_LENGTH} characters.`);

const KEY_PATTERN = /\b(\w{5}-){4}\w{6}\b/;

const recoveryKey = z
  .string('Enter the recovery key.')
  .overwrite((input) => normalizeCode(KEY_PATTERN.exec(input)?.[0] ?? input))
  .length(KEY_LENGTH, `A recovery key has ${KEY_LENGTH} letters and digits.`);

const { displayName } = member.fields.shape;

export const newFamily = z.object({ ...family.fields.shape, displayName });
export type NewFamily = z.infer<typeof newFamily>;

export const joinRequest = z.object({ code, displayName });
export type JoinRequest = z.infer<typeof joinRequest>;

export const parentsRequest = z.object({ recoveryKey });
export type ParentsRequest = z.infer<typeof parentsRequest>;

export const parentList = z.object({ parents: z.array(z.object({ id: z.string(), displayName: z.string() })) });
export type ParentList = z.infer<typeof parentList>;

export const recoveryRequest = z
  .object({
    recoveryKey,
    memberId: recordId.optional().describe('The current parent as whom the new phone continues.'),
    displayName: displayName.optional().describe('Without `memberId`: the name of a new parent.'),
  })
  .refine((request) => request.memberId ?? request.displayName, {
    path: ['displayName'],
    error: 'Your name is required.',
  });
export type RecoveryRequest = z.infer<typeof recoveryRequest>;

export const inviteRecipient = z.object({ email: emailAddress, phone: phoneNumber });
export type InviteRecipient = z.infer<typeof inviteRecipient>;

export const inviteRequest = z.object({ role, ...inviteRecipient.shape });

export const sendInviteRequest = z
  .object({ code, ...inviteRecipient.shape })
  .refine(({ email, phone }) => email ?? phone, 'An email or a phone number is required.');

export const issuedKey = z.object({ recoveryKey: z.string(), keyId: z.string().describe('Names the key to confirm.') });
export type IssuedKey = z.infer<typeof issuedKey>;

export const credentials = z.object({ familyId: z.string(), memberId: z.string(), token: z.string() });
export type Credentials = z.infer<typeof credentials>;

export const invite = z.object({ inviteId: z.string(), inviteCode: z.string(), expiresAt: z.string() });
export type Invite = z.infer<typeof invite>;

export const sentInvite = invite.extend({
  isDeliveryUnconfirmed: z.boolean().optional().describe('A message may or may not have arrived. The code is valid.'),
});

const openInvite = z.object({ id: z.string(), role, expiresAt: z.string() });
export type OpenInvite = z.infer<typeof openInvite>;
export const inviteList = z.object({ invites: z.array(openInvite) });

export const createdFamily = z.object({ ...credentials.shape, ...invite.shape, recoveryKey: z.string() });
export type CreatedFamily = z.infer<typeof createdFamily>;
