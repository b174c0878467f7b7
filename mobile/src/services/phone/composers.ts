import { composeAsync } from 'expo-mail-composer';
import { sendSMSAsync } from 'expo-sms';
import type { Composers } from '@/services/composers';
import { sharing } from './sharing';

/** A composer throws on an iPhone with no account in Mail, or a tablet with no number. Those still have the share sheet. */
export const composers: Composers = {
  async mail({ to, subject, body }) {
    await composeAsync({ recipients: [to], subject, body }).catch(() => sharing.shareText(body, subject));
  },
  async text({ to, body }) {
    await sendSMSAsync(to, body).catch(() => sharing.shareText(body));
  },
};
