import { randomBytes, randomInt } from 'node:crypto';
import { CODE_ALPHABET, CODE_LENGTH, KEY_LENGTH } from '@cleatbook/domain/family/entry';

function getRandomCharacters(length: number): string {
  return Array.from({ length }, () => CODE_ALPHABET[randomInt(CODE_ALPHABET.length)]).join('');
}

export function createToken(): string {
  return randomBytes(32).toString('base64url');
}

export function createInviteCode(): string {
  return getRandomCharacters(CODE_LENGTH);
}

/** In groups, to be copied by hand. It is read back like an invite code. */
export function createRecoveryKey(): string {
  return getRandomCharacters(KEY_LENGTH).replace(/.{5}(?=..)/g, '$&-');
}
