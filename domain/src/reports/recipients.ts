import { compareText } from '../lists';
import type { RecordSet } from '../records/record-set';
import type { ActiveRecord } from '../records/registry';

/** Each is named after the contact's field that holds its address. */
export const REPORT_CHANNELS = ['email', 'phone'] as const;
export type ReportChannel = (typeof REPORT_CHANNELS)[number];

export interface Recipient {
  coach: ActiveRecord<'coachContact'>;
  channel: ReportChannel;
  address: string;
}

export function coachesOf(recordSet: RecordSet, athleteId: string): ActiveRecord<'coachContact'>[] {
  return [...recordSet.list('coachContact', athleteId)].sort((a, b) => compareText(a.name, b.name));
}

/** Where an athlete's weekly report goes: each address once, and none whose owner has stopped it. */
export function recipientsOf(recordSet: RecordSet, athleteId: string): Recipient[] {
  const chosen = recordSet.get('reportSchedule', athleteId)?.recipientIds ?? [];
  return chosen
    .flatMap((id) => recordSet.get('coachContact', id) ?? [])
    .filter((coach) => coach.athleteId === athleteId)
    .flatMap((coach) =>
      REPORT_CHANNELS.flatMap((channel) => {
        const address = coach[channel];
        return address && !coach[`${channel}Stopped`] ? [{ coach, channel, address }] : [];
      }),
    )
    .filter((recipient, _, all) => recipient === all.find(({ address }) => address === recipient.address));
}
