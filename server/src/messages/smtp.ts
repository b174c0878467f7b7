import { createTransport } from 'nodemailer';
import { type Channel, CONNECT_TIMEOUT_MS, type Mail, REPLY_TIMEOUT_MS, SendFailure } from './channels';

const LOOPBACK_HOSTS = ['localhost', '127.0.0.1', '[::1]'];

interface SmtpError {
  code?: string;
  /** The socket's or the TLS library's code, which nodemailer replaces with `ESOCKET`. */
  originalCode?: string;
  command?: string;
  response?: string;
  responseCode?: number;
}

/** The server's own response is never passed on, because it quotes the address. */
function describeRejection({ code, command, response = '', responseCode }: SmtpError): string {
  if (code === 'EAUTH') return 'The mail server refused this server’s login.';
  if (code === 'ETLS') return 'The mail server has no secure connection.';
  if (responseCode === 530 || /authentication (is )?required|not authenticated/i.test(response))
    return 'The mail server needs a login from this server.';
  if (/relay(ing)? (access )?(denied|not permitted)/i.test(response))
    return 'The mail server does not pass on mail from this server.';
  return command === 'RCPT TO' ? 'The mail server refused that address.' : 'The mail server refused the message.';
}

function toSendFailure(error: SmtpError, isTransmitted: boolean): SendFailure {
  const { responseCode, originalCode = error.code ?? '' } = error;
  const options = { cause: { code: responseCode ? `${originalCode} ${responseCode}` : originalCode } };
  if (responseCode && responseCode >= 500) return new SendFailure(describeRejection(error), 'permanent', options);
  if (responseCode) return new SendFailure('The mail server is busy.', 'transient', options);
  if (isTransmitted)
    return new SendFailure('The mail server did not answer. It may have arrived.', 'unconfirmed', options);
  if (/CERT|SSL|TLS|VERIFY/.test(originalCode))
    return new SendFailure('The secure connection to the mail server failed.', 'transient', options);
  return new SendFailure('The mail server could not be reached.', 'transient', options);
}

export function createSmtpChannel(url: string, from: string, replyTimeoutMs = REPLY_TIMEOUT_MS): Channel<Mail> {
  // A loopback server may require STARTTLS before a login, and its certificate names its public host.
  const isLoopback = LOOPBACK_HOSTS.includes(new URL(url).hostname);
  const transportOptions = {
    url,
    ...(isLoopback ? { tls: { rejectUnauthorized: false } } : { requireTLS: true }),
    dnsTimeout: CONNECT_TIMEOUT_MS,
    connectionTimeout: CONNECT_TIMEOUT_MS,
    greetingTimeout: CONNECT_TIMEOUT_MS,
    socketTimeout: replyTimeoutMs,
    disableFileAccess: true,
    disableUrlAccess: true,
  };
  return {
    async send({ to, replyTo, unsubscribeUrl, ...content }, signal) {
      const headers = {
        'Auto-Submitted': 'auto-generated',
        ...(unsubscribeUrl && {
          'List-Unsubscribe': { prepared: true, value: `<${unsubscribeUrl}>` },
          'List-Unsubscribe-Post': 'List-Unsubscribe=One-Click',
        }),
      };
      const addresses = { from, to: { name: '', address: to }, replyTo: replyTo && { name: '', address: replyTo } };

      // nodemailer reads the message stream only after the server has accepted the DATA command.
      let isTransmitted = false;
      const transport = createTransport(transportOptions);
      transport.use('stream', ({ message }, done) => {
        message.processFunc((stream) =>
          stream.once('end', () => {
            isTransmitted = true;
          }),
        );
        done();
      });
      await transport.sendMail({ ...content, ...addresses, headers, signal }).catch((error: SmtpError) => {
        throw toSendFailure(error, isTransmitted);
      });
    },
  };
}
