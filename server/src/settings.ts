import { emailAddress } from '@cleatbook/domain/contacts';
import { isSupportedCountry } from 'libphonenumber-js/min';
import { z } from 'zod';

/** A fault in how the server was set up, which its message alone explains. */
export class SetupError extends Error {}

const address = (protocol: RegExp, example: string): z.ZodURL =>
  z.url({ protocol, error: `must be an address like ${example}` });

const schema = z.object({
  DATABASE_URL: z.string('must be set to the address of PostgreSQL, like postgres://user:password@localhost/cleatbook'),
  HOST: z.string().default('127.0.0.1'),
  PORT: z.coerce.number('must be a port number').int().min(0).max(65_535).default(4000),
  PUBLIC_URL: address(/^https?$/, 'https://cleatbook.example.com').optional(),
  CLIP_DIR: z.string().default('clips'),
  CLIP_QUOTA_GB: z.coerce.number('must be a number of gigabytes').positive('must be above 0').default(20),
  S3_ENDPOINT: address(/^https?$/, 'https://s3.example.com').optional(),
  S3_REGION: z.string().optional(),
  S3_BUCKET: z.string().optional(),
  S3_ACCESS_KEY_ID: z.string().optional(),
  S3_SECRET_ACCESS_KEY: z.string().optional(),
  SMTP_URL: address(/^smtps?$/, 'smtps://user:password@mail.example.com').optional(),
  MAIL_FROM: z
    .string()
    .refine((from) => emailAddress.safeParse(from).success, 'must be a sender like Cleatbook <hello@example.com>')
    .optional(),
  SMS_GATEWAY_URL: address(/^https?$/, 'http://localhost:13013/cgi-bin/sendsms?username=u&password=p').optional(),
  SMS_COUNTRIES: z
    .string()
    .transform((list): string[] => list.toUpperCase().match(/[^\s,;]+/g) ?? [])
    .refine(
      (codes) => codes.every((code) => isSupportedCountry(code)),
      'must be two-letter country codes, like US,CA,GB',
    )
    .default([]),
  TRUST_PROXY: z.string().default('loopback'),
});
export type Settings = z.infer<typeof schema>;

/** Every report carries a link by which its reader stops them, so a channel needs the server's public address. */
const NEEDS: [keyof Settings, keyof Settings][] = [
  ['SMTP_URL', 'MAIL_FROM'],
  ['SMTP_URL', 'PUBLIC_URL'],
  ['SMS_GATEWAY_URL', 'PUBLIC_URL'],
];

const S3_SETTINGS = ['S3_ENDPOINT', 'S3_REGION', 'S3_BUCKET', 'S3_ACCESS_KEY_ID', 'S3_SECRET_ACCESS_KEY'] as const;

export function readSettings(environment: Record<string, string | undefined>): Settings {
  const given = Object.entries(environment).flatMap(([name, value]) => (value?.trim() ? [[name, value.trim()]] : []));
  const { data, error } = schema.safeParse(Object.fromEntries(given));
  if (error) throw new SetupError(error.issues.map(({ path, message }) => `${path.join()} ${message}.`).join('\n'));
  const unmet = NEEDS.filter(([name, needed]) => data[name] && !data[needed]);
  if (unmet.length > 0)
    throw new SetupError(unmet.map(([name, needed]) => `${needed} must be set when ${name} is.`).join('\n'));
  const missingS3Settings = S3_SETTINGS.filter((name) => !data[name]);
  if (missingS3Settings.length > 0 && missingS3Settings.length < S3_SETTINGS.length)
    throw new SetupError(`${missingS3Settings.join(', ')} must be set when any other S3 setting is.`);
  return data;
}
