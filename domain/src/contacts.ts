import { isSupportedCountry, parsePhoneNumberFromString, type PhoneNumber } from 'libphonenumber-js/min';
import { z } from 'zod';

const EMAIL_PROBLEM = 'Email must be one address, like name@example.com.';
const PHONE_PROBLEM = 'Phone must be a whole number with its country code, like +1 201 555 0123.';

/** Address books wrap what they copy in direction marks that nobody can see. */
function removeInvisible(input: string): string {
  return input.replace(/[\u200B-\u200F\u202A-\u202E\u2066-\u2069]/g, '').trim();
}

/** Removes what a signature or a list puts round a contact: a label such as "Mobile:" or "mailto:", and a separator. */
function unwrapContact(input: string): string {
  return removeInvisible(input)
    .replace(/^(?:[^\d+@<>:]{1,30}:){1,2}/, '')
    .replace(/[\s.,;]{1,4}$/, '')
    .trim();
}

function parsePhone(input: string, region?: string | null): PhoneNumber | undefined {
  const defaultCountry = region && isSupportedCountry(region) ? region : undefined;
  // A label may also have no colon, or follow the number, as in "Cell 201 555 0123" and "201 555 0123 (mobile)".
  const digits = unwrapContact(input)
    .replace(/^[^\d+(]{1,30}(?=[\d+(])| ?\([a-z ]{1,20}\)$/gi, '')
    .replace(/^\(\+/, '+(');
  const number = parsePhoneNumberFromString(digits, { defaultCountry, extract: false });
  return number?.isValid() && !number.ext ? number : undefined;
}

/**
 * A typed number as E.164. `region`, such as `US`, places one that has no country code. What is no number comes back
 * as it was, for `phoneNumber` to refuse.
 */
export function readPhone(input: string, region?: string | null): string {
  return parsePhone(input, region)?.number ?? removeInvisible(input);
}

/** "+1 201 555 0123". */
export function showPhone(number: string): string {
  return parsePhone(number)?.formatInternational() ?? number;
}

/** Countries that share a calling code, as twenty-five share +1, are told apart. */
export function countryOf(number: string): string | undefined {
  return parsePhone(number)?.country;
}

/** Mail programs copy an address as `Name <address>` or as a link. */
function readEmail(input: string): string {
  return unwrapContact(input)
    .replace(/^[^<>@]*<([^<>]*)>$/, '$1')
    .replace(/^mailto:/i, '')
    .toLowerCase();
}

const blankOrEmail = z
  .string(EMAIL_PROBLEM)
  .max(254, { error: EMAIL_PROBLEM, abort: true })
  .overwrite(readEmail)
  .refine((address) => !address || z.email().safeParse(address).success, EMAIL_PROBLEM);

const blankOrPhone = z
  .string(PHONE_PROBLEM)
  .overwrite((input) => readPhone(input))
  .refine((number) => !number || parsePhone(number), PHONE_PROBLEM);

/** In lower case. A blank is null. */
export const emailAddress = blankOrEmail
  .nullable()
  .overwrite((address) => address || null)
  .optional();

/** E.164, from any spelling that has its country code. A blank is null. */
export const phoneNumber = blankOrPhone
  .nullable()
  .overwrite((number) => number || null)
  .optional();
