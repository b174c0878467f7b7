import { isSupportedCountry, parsePhoneNumberFromString, type PhoneNumber } from 'libphonenumber-js/min';
import { z } from 'zod';

const EMAIL_PROBLEM = 'Email must be one address, like name@example.com.';
const PHONE_PROBLEM = 'Phone must be a whole number with its country code, like +1 201 555 0123.';

/** Address books wrap what they copy in direction marks that nobody can see. */
const visible = (typed: string): string => typed.replace(/[\u200B-\u200F\u202A-\u202E\u2066-\u2069]/g, '').trim();

function parsePhone(typed: string, region?: string | null): PhoneNumber | undefined {
  const defaultCountry = region && isSupportedCountry(region) ? region : undefined;
  const number = parsePhoneNumberFromString(visible(typed).replace(/^tel:/i, '').replace(/^\(\+/, '+('), {
    defaultCountry,
    extract: false,
  });
  return number?.isValid() && !number.ext ? number : undefined;
}

/**
 * A typed number as E.164. `region`, such as `US`, places one that has no country code. What is no number comes back
 * as it was, for `phoneNumber` to refuse.
 */
export function readPhone(typed: string, region?: string | null): string {
  return parsePhone(typed, region)?.number ?? visible(typed);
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
function readEmail(typed: string): string {
  return visible(typed)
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
  .overwrite((typed) => readPhone(typed))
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
