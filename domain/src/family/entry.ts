import { z } from 'zod';
import { emailAddress, phoneNumber } from '../contacts';
import { family, member, role } from './records';

/** No 0, 1, I, L or O: they are mistaken for each other. */
export const CODE_ALPHABET = '23456789ABCDEFGHJKMNPQRSTUVWXYZ';
export const CODE_LENGTH = 6;
export const INVITE_LIFETIME_MS = 60 * 60 * 1000;
/** 26 characters out of 31 hold 128 bits. */
export const KEY_LENGTH = 26;

/** A code as it is stored, however it was typed or pasted. */
export function tidyCode(typed: string): string {
  return typed.replace(/[\s\u200B-\u2015-]/g, '').toUpperCase();
}

const CODE_IN_A_MESSAGE = new RegExp(`\\b[${CODE_ALPHABET}]{${CODE_LENGTH}}\\b`);

/** As much of a code as a text holds, which may be the whole message that it came in. */
export function codeIn(text: string): string {
  return (
    CODE_IN_A_MESSAGE.exec(text)?.[0] ??
    tidyCode(text)
      .replace(/[^A-Z\d]/g, '')
      .slice(0, CODE_LENGTH)
  );
}

const code = z
  .string('Enter the invite code.')
  .overwrite(tidyCode)
  .length(CODE_LENGTH, `An invite code has ${CODE_LENGTH} characters.`);

const KEY_IN_A_MESSAGE = /\b(\w{5}-){4}\w{6}\b/;

const recoveryKey = z
  .string('Enter the recovery key.')
  .overwrite((typed) => tidyCode(KEY_IN_A_MESSAGE.exec(typed)?.[0] ?? typed))
  .length(KEY_LENGTH, `A recovery key has ${KEY_LENGTH} letters and digits.`);

export const newFamily = z.object({ ...family.fields.shape, ...member.fields.shape });
export type NewFamily = z.infer<typeof newFamily>;

export const joinRequest = z.object({ code, ...member.fields.shape });
export type JoinRequest = z.infer<typeof joinRequest>;

export const recoveryRequest = z.object({ recoveryKey, ...member.fields.shape });
export type RecoveryRequest = z.infer<typeof recoveryRequest>;

export const inviteRequest = z.object({ role, email: emailAddress, phone: phoneNumber });
export type InviteRequest = z.infer<typeof inviteRequest>;

export const issuedKey = z.object({ recoveryKey: z.string() });

export const credentials = z.object({ familyId: z.string(), memberId: z.string(), token: z.string() });
export type Credentials = z.infer<typeof credentials>;

export const invite = z.object({ inviteCode: z.string(), expiresAt: z.string() });
export type Invite = z.infer<typeof invite>;

export const createdFamily = z.object({ ...credentials.shape, ...invite.shape, ...issuedKey.shape });
export type CreatedFamily = z.infer<typeof createdFamily>;
