import { countryOf } from '@cleatbook/domain/contacts';
import { fitsInText } from '@cleatbook/domain/sms';
import type { Context } from '../context';
import { HttpError } from '../http/errors';
import { createRateLimiter, type RateLimiter } from '../http/rate-limit';
import { type Channel, type Channels, type Mail, SendFailure, type Text } from './channels';

/** Messages a day. Each purpose is counted apart, so that nobody's invites can use up a coach's reports. */
const CAPS = {
  invite: { familyToAddress: 5, family: 20, address: 10, server: 2000 },
  confirmation: { familyToAddress: 3, family: 6, address: 6, server: 2000 },
  report: { familyToAddress: 12, family: 200, address: 200, server: 200_000 },
};

export interface MessageContext extends Context {
  channels: Channels;
}

/** Each rejects with a `SendFailure`. When a cap was the reason, its `cause` is the 429. */
export interface Outgoing {
  mail(familyId: string, mail: Mail): Promise<void>;
  text(familyId: string, text: Text): Promise<void>;
}

/** A tag after a plus sign reaches the same mailbox. A phone number stays as it is. */
export function normalizeMailbox(address: string): string {
  return address.toLowerCase().replace(/\+[^@]*@/, '@');
}

/** The one way out of the server. Anyone can make a family, so these rules are what keeps it from relaying spam. */
export function createOutgoing(
  { pool, channels, settings, log, shutdownSignal }: MessageContext,
  purpose: keyof typeof CAPS,
): Outgoing {
  const cap = (scope: keyof (typeof CAPS)['invite'], whose: string): RateLimiter =>
    createRateLimiter(pool, {
      name: `${purpose}.${scope}`,
      points: CAPS[purpose][scope],
      seconds: 24 * 3600,
      message: `Too many ${purpose}s were sent ${whose} today.`,
    });
  const fromFamilyToAddress = cap('familyToAddress', 'to this person');
  const fromFamily = cap('family', 'by this family');
  const toAddress = cap('address', 'to this person');
  const fromServer = cap('server', 'by this server');

  async function send<Message extends { to: string }>(
    familyId: string,
    channel: Channel<Message>,
    message: Message,
  ): Promise<void> {
    const address = normalizeMailbox(message.to);
    const counts: [RateLimiter, string][] = [
      [fromFamilyToAddress, `${familyId} ${address}`],
      [fromFamily, familyId],
      [toAddress, address],
      [fromServer, 'all'],
    ];
    try {
      for (const [limit, key] of counts) await limit.consume(key);
      await channel.send(message, shutdownSignal);
    } catch (error) {
      if (error instanceof HttpError) throw new SendFailure(error.message, 'permanent', { cause: error });
      log.warn({ err: error, purpose }, 'A message was not sent');
      // Otherwise the retries during an outage would use up the day's messages.
      if (error instanceof SendFailure && error.kind === 'transient')
        await Promise.allSettled(counts.map(([limit, key]) => limit.refund(key)));
      throw error;
    }
  }

  return {
    async mail(familyId, mail) {
      if (!channels.mail) throw new SendFailure('This server is not set up to send email.', 'permanent');
      await send(familyId, channels.mail, mail);
    },
    async text(familyId, text) {
      if (!channels.sms) throw new SendFailure('This server is not set up to send texts.', 'permanent');
      if (!settings.SMS_COUNTRIES.includes(countryOf(text.to) ?? ''))
        throw new SendFailure('This server does not send texts to that country.', 'permanent');
      if (!fitsInText(text.text)) throw new SendFailure('The message is too long for a text.', 'permanent');
      await send(familyId, channels.sms, text);
    },
  };
}
