import { createTransport } from 'nodemailer';
import { type Channel, type Mail, SendFailure } from './channels';

const TIMEOUT_MS = 15_000;
const LOOPBACK = ['localhost', '127.0.0.1', '[::1]'];

/** The mail server's own words are left out, because they quote the address. */
function failureFor(cause: { code?: string; command?: string; responseCode?: number }): SendFailure {
  const { command, responseCode = 0 } = cause;
  if (responseCode === 0) return new SendFailure('The mail server could not be reached.', true, { cause });
  if (responseCode < 500) return new SendFailure('The mail server is busy.', true, { cause });
  const refused =
    command === 'RCPT TO' ? 'that address' : cause.code === 'EAUTH' ? 'this server’s login' : 'the message';
  return new SendFailure(`The mail server refused ${refused}.`, false, { cause });
}

export function smtpChannel(url: string, from: string): Channel<Mail> {
  const transport = createTransport({
    url,
    ...(LOOPBACK.includes(new URL(url).hostname) ? { ignoreTLS: true } : { requireTLS: true }),
    dnsTimeout: TIMEOUT_MS,
    connectionTimeout: TIMEOUT_MS,
    greetingTimeout: TIMEOUT_MS,
    socketTimeout: TIMEOUT_MS,
    disableFileAccess: true,
    disableUrlAccess: true,
  });
  return {
    async send({ to, unsubscribeUrl, ...content }) {
      const headers = {
        'Auto-Submitted': 'auto-generated',
        ...(unsubscribeUrl && {
          'List-Unsubscribe': { prepared: true, value: `<${unsubscribeUrl}>` },
          'List-Unsubscribe-Post': 'List-Unsubscribe=One-Click',
        }),
      };
      await transport.sendMail({ ...content, from, to: { name: '', address: to }, headers }).catch((error: object) => {
        throw failureFor(error);
      });
    },
  };
}
