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
  SMTP_URL: address(/^smtps?$/, 'smtps://user:password@mail.example.com').optional(),
  MAIL_FROM: z.string().optional(),
  SMS_GATEWAY_URL: address(/^https?$/, 'http://localhost:13013/cgi-bin/sendsms?username=u&password=p').optional(),
  SMS_COUNTRIES: z.string().optional(),
  TRUST_PROXY: z.string().optional(),
});
export type Settings = z.infer<typeof schema>;

export function readSettings(environment: Record<string, string | undefined>): Settings {
  const given = Object.entries(environment).flatMap(([name, value]) => (value?.trim() ? [[name, value.trim()]] : []));
  const { data, error } = schema.safeParse(Object.fromEntries(given));
  if (error) throw new SetupError(error.issues.map(({ path, message }) => `${path.join()} ${message}.`).join('\n'));
  return data;
}
