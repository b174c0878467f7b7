import { expect, test } from 'vitest';
import { countryOf, emailAddress, phoneNumber, readPhone } from './contacts';
import { fitsInText, isGsm7 } from './sms';

test.each([
  ['(201) 555-0123', 'US', '+12015550123'],
  ['Mobile: (201) 555-0123', 'US', '+12015550123'],
  ['Cell 201-555-0123;', 'US', '+12015550123'],
  ['📞 +1 201 555 0123 (mobile)', undefined, '+12015550123'],
  ['tel:+12015550123', undefined, '+12015550123'],
  ['201.555.0123', 'US', '+12015550123'],
  ['\u202A+1\u00A0(201) 555\u20110123\u202C', undefined, '+12015550123'],
  ['07400 123456', 'GB', '+447400123456'],
  ['+44 (0)7400 123456', 'US', '+447400123456'],
  ['(+45) 20 12 34 56', 'US', '+4520123456'],
  ['0045 20 12 34 56', 'DE', '+4520123456'],
])('%s, typed in %s, is %s', (typed, region, number) => {
  expect(phoneNumber.parse(readPhone(typed, region))).toBe(number);
});

test.each(['555-0123', '201 555 0123', '+12015550123 +12015550124', '+12015550123 ext. 4', 'call me'])(
  '%s is no number to text',
  (typed) => {
    expect(phoneNumber.safeParse(typed).error?.issues[0]?.message).toContain('country code');
  },
);

test('countries that share +1 are told apart', () => {
  expect(['+12015550123', '+18765550123'].map(countryOf)).toEqual(['US', 'JM']);
});

test.each([
  ' Kim@Example.com\n',
  'Kim Lee <kim@example.com>',
  'mailto:kim@example.com',
  'kim@example.com;',
  'Lee, Kim <kim@example.com>; ',
  'Email: kim@example.com.',
])('%j is one address', (typed) => {
  expect(emailAddress.parse(typed)).toBe('kim@example.com');
});

test.each(['kim', 'a@example.com, b@example.com', 'a@example.com\r\nBcc: b@example.com'])('%j is refused', (typed) => {
  expect(emailAddress.safeParse(typed).error?.issues[0]?.message).toContain('one address');
});

test('a blank is none', () => {
  expect([emailAddress.parse(' '), phoneNumber.parse(' '), phoneNumber.parse(undefined)]).toEqual([
    null,
    null,
    undefined,
  ]);
});

test.each([
  ['é', true, 612],
  ['€', true, 304],
  ['ë', false, 268],
  ['🥅', false, 132],
])('%s: GSM-7 is %s, and four parts hold %i', (character, isNarrow, most) => {
  expect(isGsm7(character)).toBe(isNarrow);
  expect([most, most + 1].map((count) => fitsInText(character.repeat(count)))).toEqual([true, false]);
});
