import { randomBytes, randomInt } from 'node:crypto';
import { CODE_ALPHABET, CODE_LENGTH, KEY_LENGTH } from '@cleatbook/domain/family/entry';

function randomCharacters(length: number): string {
  return Array.from({ length }, () => CODE_ALPHABET[randomInt(CODE_ALPHABET.length)]).join('');
}

export function newToken(): string {
  return randomBytes(32).toString('base64url');
}

export function newInviteCode(): string {
  return randomCharacters(CODE_LENGTH);
}

/** In groups, to be copied by hand. It is read back like an invite code. */
export function newRecoveryKey(): string {
  return randomCharacters(KEY_LENGTH).replace(/.{5}(?=..)/g, '$&-');
}
