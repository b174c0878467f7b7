import { compareText } from '../lists';
import type { RecordSet } from '../records/record-set';
import type { ActiveRecord } from '../records/registry';
import { getCoachTeam } from '../teams/teams';

type Coach = ActiveRecord<'coachContact'>;

/** Each is named after the contact's field that holds its address. */
const REPORT_CHANNELS = ['email', 'phone'] as const;
export type ReportChannel = (typeof REPORT_CHANNELS)[number];

export interface Recipient {
  coach: Coach;
  channel: ReportChannel;
  address: string;
}

export function listCoaches(recordSet: RecordSet, athleteId: string): Coach[] {
  return [...recordSet.list('coachContact', athleteId)].sort((a, b) => compareText(a.name, b.name));
}

export function listAddresses(coach: Coach): Recipient[] {
  return REPORT_CHANNELS.flatMap((channel) => {
    const address = coach[channel];
    return address ? { coach, channel, address } : [];
  });
}

/** A stop at either address covers both. */
export function hasStopped({ emailStopped, phoneStopped }: Coach): boolean {
  return !!emailStopped || !!phoneStopped;
}

export function isReachable(coach: Coach): boolean {
  return listAddresses(coach).length > 0 && !hasStopped(coach);
}

/** The coaches whom a parent has chosen for the weekly report. */
export function listTickedCoaches(recordSet: RecordSet, athleteId: string): Coach[] {
  return (recordSet.get('reportSchedule', athleteId)?.recipientIds ?? [])
    .flatMap((id) => recordSet.get('coachContact', id) ?? [])
    .filter((coach) => coach.athleteId === athleteId && !coach.isUnticked);
}

function listScheduledAddresses(recordSet: RecordSet, athleteId: string): Recipient[] {
  return listTickedCoaches(recordSet, athleteId)
    .filter((coach) => !hasStopped(coach))
    .flatMap(listAddresses);
}

/** Where an athlete's weekly report goes: each address once, and none of a coach who has stopped it. */
export function listRecipients(recordSet: RecordSet, athleteId: string): Recipient[] {
  return listScheduledAddresses(recordSet, athleteId).filter(
    (recipient, _, all) => recipient === all.find(({ address }) => address === recipient.address),
  );
}

/** The ticked contacts that have the address of `recipient`. A coach of several teams has one for each. */
export function listAddressContacts(recordSet: RecordSet, { coach, address }: Recipient): Coach[] {
  return listScheduledAddresses(recordSet, coach.athleteId)
    .filter((other) => other.address === address)
    .map((other) => other.coach);
}

/** A coach of several teams gets one report that covers them all. */
export function listRecipientTeamIds(recordSet: RecordSet, recipient: Recipient): string[] {
  return listAddressContacts(recordSet, recipient).map((coach) => getCoachTeam(recordSet, coach).id);
}

/** Returns the parent's address once its owner has confirmed it. */
export function getReplyAddress(schedule: ActiveRecord<'reportSchedule'> | undefined): string | undefined {
  return schedule?.replyTo && schedule.replyTo === schedule.confirmedReplyTo ? schedule.replyTo : undefined;
}
