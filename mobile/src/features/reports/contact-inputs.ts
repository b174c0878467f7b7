import { phoneNumber, readPhone } from '@cleatbook/domain/contacts';
import { getLocales } from 'expo-localization';
import { z } from 'zod';

export const NAME_INPUT = { placeholder: 'Optional', autoCapitalize: 'words', autoCorrect: false } as const;
export const EMAIL_INPUT = {
  placeholder: 'Optional',
  inputMode: 'email',
  autoCapitalize: 'none',
  autoCorrect: false,
} as const;
export const PHONE_INPUT = { placeholder: 'Optional', inputMode: 'tel' } as const;

/** Reads a number that has no country code as one of the phone's region. */
export const localPhoneNumber = z
  .string()
  .overwrite((input) => readPhone(input, getLocales()[0].regionCode))
  .nullish()
  .pipe(phoneNumber);
