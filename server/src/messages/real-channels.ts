import type { Settings } from '../settings';
import type { Channels } from './channels';
import { kannelChannel } from './kannel';
import { smtpChannel } from './smtp';

/** The channels that the settings name, and no others. */
export function realChannels({ SMTP_URL, MAIL_FROM, SMS_GATEWAY_URL }: Settings): Channels {
  return {
    ...(SMTP_URL && MAIL_FROM && { mail: smtpChannel(SMTP_URL, MAIL_FROM) }),
    ...(SMS_GATEWAY_URL && { sms: kannelChannel(SMS_GATEWAY_URL) }),
  };
}
