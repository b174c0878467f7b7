import { compareText } from '../lists';
import type { Book } from '../records/book';
import type { Live } from '../records/registry';

/** Each is named after the contact's field that holds its address. */
export const REPORT_CHANNELS = ['email', 'phone'] as const;
export type ReportChannel = (typeof REPORT_CHANNELS)[number];

export interface Recipient {
  coach: Live<'coachContact'>;
  channel: ReportChannel;
  address: string;
}

export function coachesOf(book: Book, athleteId: string): Live<'coachContact'>[] {
  return [...book.list('coachContact', athleteId)].sort((a, b) => compareText(a.name, b.name));
}

/** Where an athlete's weekly report goes: each address once, and none whose owner has stopped it. */
export function recipientsOf(book: Book, athleteId: string): Recipient[] {
  const chosen = book.get('reportSchedule', athleteId)?.recipientIds ?? [];
  return chosen
    .flatMap((id) => book.get('coachContact', id) ?? [])
    .filter((coach) => coach.athleteId === athleteId)
    .flatMap((coach) =>
      REPORT_CHANNELS.flatMap((channel) => {
        const address = coach[channel];
        return address && !coach[`${channel}Stopped`] ? [{ coach, channel, address }] : [];
      }),
    )
    .filter((recipient, _, all) => recipient === all.find(({ address }) => address === recipient.address));
}
