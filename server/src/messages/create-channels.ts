import type { Settings } from '../settings';
import type { Channels } from './channels';
import { createKannelChannel } from './kannel';
import { createSmtpChannel } from './smtp';

/** The channels that the settings name, and no others. */
export function createChannels({ SMTP_URL, MAIL_FROM, SMS_GATEWAY_URL }: Settings): Channels {
  return {
    ...(SMTP_URL && MAIL_FROM && { mail: createSmtpChannel(SMTP_URL, MAIL_FROM) }),
    ...(SMS_GATEWAY_URL && { sms: createKannelChannel(SMS_GATEWAY_URL) }),
  };
}
